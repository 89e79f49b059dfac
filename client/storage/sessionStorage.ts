import { z } from "zod";

import type { Services } from "@/services/types";

import { readJsonValue, removeValue, writeJsonValue } from "./jsonValues";
import { ACCOUNT_KEY, TOKENS_KEY } from "./keys";

type SessionStores = Pick<Services, "keyValueStore" | "secureStore">;

const accountSchema = z.object({
  user: z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(["surgeon", "nurse", "tech", "other"]),
    plan: z.enum(["free", "premium", "enterprise"]),
    planExpiresAt: z.string().nullable(),
  }),
  memberships: z.array(
    z.object({
      teamId: z.string(),
      teamName: z.string(),
      role: z.enum(["owner", "editor", "viewer"]),
    }),
  ),
});

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

type StoredAccount = z.infer<typeof accountSchema>;
type StoredTokens = z.infer<typeof tokensSchema>;

export function readAccount({
  keyValueStore,
}: SessionStores): Promise<StoredAccount | null> {
  return readJsonValue(keyValueStore, ACCOUNT_KEY, accountSchema);
}

export function writeAccount(
  { keyValueStore }: SessionStores,
  account: StoredAccount,
): Promise<void> {
  return writeJsonValue(keyValueStore, ACCOUNT_KEY, account);
}

export function removeAccount({ keyValueStore }: SessionStores): Promise<void> {
  return removeValue(keyValueStore, ACCOUNT_KEY);
}

/** Ignores another user's tokens, which a kill during an account switch leaves behind. */
export async function readTokens(
  { secureStore }: SessionStores,
  userId: string,
): Promise<StoredTokens | null> {
  const tokens = await readJsonValue(secureStore, TOKENS_KEY, tokensSchema);
  return tokens?.userId === userId ? tokens : null;
}

export function writeTokens(
  { secureStore }: SessionStores,
  tokens: StoredTokens,
): Promise<void> {
  return writeJsonValue(secureStore, TOKENS_KEY, tokens);
}

export function removeTokens({ secureStore }: SessionStores): Promise<void> {
  return removeValue(secureStore, TOKENS_KEY);
}
