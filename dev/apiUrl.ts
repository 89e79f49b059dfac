const DEV_API_PORT = 5050;

/** Returns `EXPO_PUBLIC_API_URL` if it is set, otherwise the dev server's address on `hostname`. */
export function getDevApiUrl(hostname: string): string {
  return (
    process.env.EXPO_PUBLIC_API_URL || `http://${hostname}:${DEV_API_PORT}`
  );
}
