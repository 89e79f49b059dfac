/** Returns `apiUrl` if a release build may send tokens to it, and throws otherwise. */
export function requireHttpsUrl(apiUrl: string | undefined): string {
  if (!apiUrl || !/^https:\/\/[^\s/]\S*$/i.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https:// URL, got ${JSON.stringify(apiUrl)}`,
    );
  }
  return apiUrl;
}
