import type { User } from "@/api/types";
import { useRecordStore, writeRecords } from "@/stores/recordStore";
import { verifySignInCode } from "@/stores/sessionStore";
import { syncNow } from "@/stores/syncStore";

import { buildCard } from "./factories/cards";
import { buildUser } from "./factories/users";
import { buildCreateWrite } from "./factories/writes";
import { FAKE_SIGN_IN_CODE, type FakeApi } from "./fakes/fakeApi";

export const OTHER_USER = buildUser({
  id: "00000000-0000-4000-8000-000000000002",
  email: "kim@example.com",
});

export async function signInAs(api: FakeApi, user: User) {
  api.isOffline = false;
  api.user = user;
  await verifySignInCode(user.email, FAKE_SIGN_IN_CODE);
  await syncNow();
}

export async function createCardOffline(api: FakeApi) {
  const card = buildCard();
  api.isOffline = true;
  await writeRecords([buildCreateWrite("card", card)]);
  await syncNow();
  return card;
}

export function listCardIds() {
  return [...useRecordStore.getState().cards.keys()];
}
