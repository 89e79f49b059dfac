import type { AxiosInstance } from "axios";
import isDeepEqual from "fast-deep-equal";
import { create } from "zustand";

import {
  deleteUser,
  fetchUser,
  type ProfileUpdate,
  updateUser,
} from "@/api/account";
import { createSession, revokeSession, sendSignInCode } from "@/api/auth";
import { createHttpClient } from "@/api/httpClient";
import type { Account, Membership, User } from "@/api/types";
import type { KeyValueStore } from "@/services/types";
import {
  readAccount,
  readTokens,
  removeAccount,
  removeTokens,
  writeAccount,
  writeTokens,
} from "@/storage/sessionStorage";
import { removeAllUserData, removeSyncedData } from "@/storage/userDataRemoval";

import { startAccountRuntime } from "./accountRuntime";
import { useRecordStore } from "./recordStore";
import {
  findAccountRuntime,
  getAccountRuntime,
  getServices,
  setAccountRuntime,
} from "./runtime";
import { syncNow, useSyncStore } from "./syncStore";

interface SessionState {
  /** While "expired", the user's local records stay readable and editable but do not sync. */
  status: "loading" | "signedOut" | "signedIn" | "expired";
  user: User | null;
  memberships: Membership[];
}

export const useSessionStore = create<SessionState>(() => ({
  status: "loading",
  user: null,
  memberships: [],
}));

/** Returns the signed-in account's HTTP client. Its requests reject with `ApiError`. */
export function getApiClient(): AxiosInstance {
  return getAccountRuntime().http;
}

/** Opens the account that was last signed in, unless `signal` aborts first. */
export async function restoreSession(signal: AbortSignal): Promise<void> {
  const services = getServices();
  // Signing in again recovers from an unreadable account, and finds the records untouched.
  const account = await readAccount(services).catch(() => null);
  // A locked keychain is not an expired session: the next request reads the tokens again.
  const tokens =
    account &&
    (await readTokens(services, account.user.id).catch(() => "unreadable"));
  if (signal.aborted) return;
  if (account) openAccount(account, tokens ? "signedIn" : "expired");
  else useSessionStore.setState({ status: "signedOut" });
}

export function requestSignInCode(email: string): Promise<void> {
  return sendSignInCode(createHttpClient(getServices()), email.trim());
}

export async function verifySignInCode(
  email: string,
  code: string,
): Promise<void> {
  const services = getServices();
  const { user, ...tokens } = await createSession(createHttpClient(services), {
    email: email.trim(),
    code,
  });
  const previous = useSessionStore.getState();
  const account = {
    user,
    memberships: previous.user?.id === user.id ? previous.memberships : [],
  };

  await runWithAccountClosed(async () => {
    await writeTokens(services, { userId: user.id, ...tokens });
    await writeAccount(services, account);
  });
  openAccount(account, "signedIn");
}

export async function updateProfile(update: ProfileUpdate): Promise<void> {
  await saveUser(await updateUser(getApiClient(), update));
}

/** Resolves once `user` is current. The memberships follow with the sync that this starts. */
export async function refreshAccount(): Promise<void> {
  await saveUser(await fetchUser(getApiClient()));
}

/** Removes synced data from the device. Unsynced changes stay for this account's return. */
export async function signOut(): Promise<void> {
  const services = getServices();
  // An unreadable keychain must not keep the user signed in.
  const tokens = await readTokens(services, getAccountRuntime().userId).catch(
    () => null,
  );
  await endSession(removeSyncedData);
  // Signing out has to work offline. The server expires a session that is never used again.
  if (tokens)
    void Promise.allSettled([
      revokeSession(createHttpClient(services), tokens.refreshToken),
    ]);
}

export async function deleteAccount(): Promise<void> {
  await deleteUser(getApiClient());
  await endSession(removeAllUserData);
}

/** Empties the stores that hold one account's data. */
export function resetAccountStores(): void {
  const { isOnline } = useSyncStore.getState();
  useRecordStore.setState(useRecordStore.getInitialState());
  useSyncStore.setState({ ...useSyncStore.getInitialState(), isOnline });
}

function openAccount(account: Account, status: SessionState["status"]): void {
  resetAccountStores();
  const runtime = startAccountRuntime(getServices(), account.user.id, {
    onAccountPulled: saveAccount,
    async onSessionExpired() {
      // A late response to a closed account must not end the current account's session.
      if (findAccountRuntime() !== runtime) return;
      useSessionStore.setState({ status: "expired" });
      await removeTokens(getServices());
    },
  });
  setAccountRuntime(runtime);
  useSessionStore.setState({ ...account, status });
}

/** Stops the open account's sync before `operation`, and reopens the account if that fails. */
async function runWithAccountClosed(
  operation: () => Promise<void>,
): Promise<void> {
  const { status, user, memberships } = useSessionStore.getState();
  const runtime = findAccountRuntime();
  setAccountRuntime(null);
  await runtime?.closeAccount();
  try {
    await operation();
  } catch (error) {
    if (user) openAccount({ user, memberships }, status);
    throw error;
  }
}

async function endSession(
  removeUserData: (store: KeyValueStore, userId: string) => Promise<void>,
): Promise<void> {
  const services = getServices();
  const { userId } = getAccountRuntime();
  await runWithAccountClosed(async () => {
    await removeUserData(services.keyValueStore, userId);
    services.deleteCachedFiles();
    await removeTokens(services);
    await removeAccount(services);
  });
  useSessionStore.setState({
    status: "signedOut",
    user: null,
    memberships: [],
  });
  resetAccountStores();
}

async function saveUser(user: User): Promise<void> {
  await saveAccount({
    user,
    memberships: useSessionStore.getState().memberships,
  });
  // A pull that was already in flight can still deliver the previous user.
  void syncNow();
}

async function saveAccount(account: Account): Promise<void> {
  const runtime = findAccountRuntime();
  const { user, memberships } = useSessionStore.getState();
  if (
    runtime?.userId !== account.user.id ||
    isDeepEqual(account, { user, memberships })
  )
    return;

  await writeAccount(getServices(), account);
  if (findAccountRuntime() !== runtime) return;
  useSessionStore.setState(account);
  useSyncStore.setState({ readOnlyCardIds: new Set() });
}
