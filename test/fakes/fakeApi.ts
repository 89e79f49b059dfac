import type { AxiosAdapter } from "axios";

import type { Membership, PushChange, User } from "@/api/types";
import type { Services } from "@/services/types";
import { writeCheckpoint } from "@/storage/checkpointStorage";
import { RecordRepository } from "@/storage/recordRepository";
import { writeAccount, writeTokens } from "@/storage/sessionStorage";
import { storeFeedPage } from "@/sync/feedPage";
import { buildUser } from "@test/factories/users";

import { FakeFeed, type FakeRecords } from "./fakeFeed";
import {
  buildErrorResponse,
  createFakeHttpAdapter,
  type FakeHandler,
  type FakeRequest,
  type FakeResponse,
  NETWORK_FAILURE,
} from "./fakeHttpAdapter";

export const FAKE_SIGN_IN_CODE = "12345678";

const TOKENS = { accessToken: "access-token", refreshToken: "refresh-token" };

export interface FakeApiOptions extends FakeRecords {
  user?: Partial<User>;
  memberships?: Membership[];
}

export interface FakeApi {
  /** Pass it as `Services.httpAdapter`. */
  readonly httpAdapter: AxiosAdapter;
  readonly feed: FakeFeed;
  readonly requests: FakeRequest[];
  user: User;
  memberships: Membership[];
  isOffline: boolean;
  /** Scripts `route`, such as "GET /teams". A path segment of "*" matches any value. */
  setRoute(route: string, response: FakeHandler | FakeResponse): void;
  /** Returns the bodies of the requests that matched `route`. */
  listRequestBodies(route: string): FakeRequest["body"][];
}

/** Serves sign-in, the account and sync for one user. Other routes answer 404 until they are scripted. */
export function createFakeApi({
  user,
  memberships = [],
  ...records
}: FakeApiOptions = {}): FakeApi {
  const routes: { pattern: RegExp; handleRequest: FakeHandler }[] = [];
  const api: FakeApi = {
    feed: new FakeFeed(),
    requests: [],
    user: buildUser(user),
    memberships,
    isOffline: false,
    setRoute(route, response) {
      routes.unshift({
        pattern: toRoutePattern(route),
        handleRequest:
          typeof response === "function" ? response : () => response,
      });
    },
    listRequestBodies: (route) =>
      api.requests
        .filter((request) => toRoutePattern(route).test(request.route))
        .map(({ body }) => body),
    httpAdapter: createFakeHttpAdapter((request) => {
      if (api.isOffline) return NETWORK_FAILURE;
      api.requests.push(request);
      const route = routes.find(({ pattern }) => pattern.test(request.route));
      return (
        route?.handleRequest(request) ?? buildErrorResponse(404, "not_found")
      );
    }),
  };
  api.feed.putRecords(records);
  addAccountRoutes(api);
  addSyncRoutes(api);
  return api;
}

/** Fills the device's storage as if `api.user` had signed in and synced. Call it before `startApp`. */
export async function storeSignedInState(
  services: Pick<Services, "keyValueStore" | "secureStore">,
  { user, memberships, feed }: FakeApi,
): Promise<void> {
  const now = new Date();
  const page = { ...feed.readPage(), user, memberships };
  const repository = new RecordRepository(services.keyValueStore, user.id);
  await repository.writeBatch((batch) => storeFeedPage(batch, page, now));
  await writeCheckpoint(services.keyValueStore, user.id, {
    cursor: page.cursor,
    lastSyncedAt: now.toISOString(),
  });
  await writeTokens(services, { userId: user.id, ...TOKENS });
  await writeAccount(services, { user, memberships });
}

function toRoutePattern(route: string): RegExp {
  return new RegExp(`^${route.replaceAll("*", "[^/]+")}$`);
}

function addAccountRoutes(api: FakeApi): void {
  api.setRoute("POST /auth/code", { status: 204 });
  api.setRoute("POST /auth/verify", ({ body }) =>
    body.code === FAKE_SIGN_IN_CODE
      ? { data: { ...TOKENS, user: api.user } }
      : buildErrorResponse(401, "invalid_code"),
  );
  api.setRoute("POST /auth/refresh", {
    data: { accessToken: TOKENS.accessToken },
  });
  api.setRoute("POST /auth/logout", { status: 204 });
  api.setRoute("GET /account", () => ({ data: api.user }));
  api.setRoute("PATCH /account", ({ body }) => {
    api.user = { ...api.user, ...body };
    return { data: api.user };
  });
  api.setRoute("DELETE /account", { status: 204 });
}

function addSyncRoutes(api: FakeApi): void {
  const readPage = (cursor: unknown) => ({
    ...api.feed.readPage(cursor),
    user: api.user,
    memberships: api.memberships,
  });
  api.setRoute("POST /sync/push", ({ body }) => {
    const results = body.changes.map((change: PushChange) =>
      api.feed.applyChange(change, api.user.id),
    );
    const page = body.includePage ? readPage(body.cursor) : undefined;
    return { data: { results, page } };
  });
  api.setRoute("GET /sync/pull", ({ params }) => ({
    data: readPage(params.since),
  }));
}
