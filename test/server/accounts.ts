import { randomUUID } from "node:crypto";

import { type AxiosInstance, create as createAxios } from "axios";

type Plan = "free" | "premium" | "enterprise";

export interface TestAccount {
  email: string;
  user: { id: string };
  accessToken: string;
  refreshToken: string;
  /** Sends requests as this account. */
  api: AxiosInstance;
}

export interface AccountOptions {
  plan?: Plan;
  displayName?: string;
}

function createApi(apiUrl: string, accessToken?: string): AxiosInstance {
  return createAxios({
    baseURL: apiUrl,
    headers: accessToken ? { Authorization: `Bearer ${accessToken}` } : {},
    proxy: false,
  });
}

function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns the latest code that the development SMTP sink received for `email`. */
export async function readSignInCode(
  apiUrl: string,
  email: string,
): Promise<string> {
  const response = await createApi(apiUrl).get("/dev/sign-in-code", {
    params: { email },
  });
  return response.data.code;
}

/** Starts a session through the development route, which has no code and no rate limit. */
export async function signIn(
  apiUrl: string,
  email: string,
): Promise<TestAccount> {
  const { data } = await createApi(apiUrl).post("/dev/sessions", { email });
  return { ...data, email, api: createApi(apiUrl, data.accessToken) };
}

export async function createAccount(
  apiUrl: string,
  { plan, displayName }: AccountOptions = {},
): Promise<TestAccount> {
  const account = await signIn(apiUrl, createUniqueEmail());
  if (plan) await setPlan(account, plan);
  if (displayName) await account.api.patch("/account", { displayName });
  return account;
}

/** `expiresAt` defaults to a year from now; a past date expires the plan. */
export async function setPlan(
  account: TestAccount,
  plan: Plan,
  expiresAt?: Date,
): Promise<void> {
  await account.api.post("/dev/purchases", { plan, expiresAt });
}
