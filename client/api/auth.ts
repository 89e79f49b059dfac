import type { AxiosInstance } from "axios";

import { buildBearerHeader } from "./httpClient";
import type { Schemas } from "./types";

export async function sendSignInCode(
  http: AxiosInstance,
  email: string,
): Promise<void> {
  await http.post("/auth/code", { email });
}

export async function createSession(
  http: AxiosInstance,
  request: Schemas["VerifyCodeRequest"],
): Promise<Schemas["SignInResponse"]> {
  const { data } = await http.post<Schemas["SignInResponse"]>(
    "/auth/verify",
    request,
  );
  return data;
}

export async function refreshAccessToken(
  http: AxiosInstance,
  refreshToken: string,
): Promise<string> {
  const { data } = await http.post<Schemas["RefreshResponse"]>(
    "/auth/refresh",
    undefined,
    {
      headers: buildBearerHeader(refreshToken),
    },
  );
  return data.accessToken;
}

export async function revokeSession(
  http: AxiosInstance,
  refreshToken: string,
): Promise<void> {
  await http.post("/auth/logout", undefined, {
    headers: buildBearerHeader(refreshToken),
  });
}
