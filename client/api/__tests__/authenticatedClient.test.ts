import { createDeferred } from "@test/createDeferred";
import { createFakeApi } from "@test/fakes/fakeApi";
import {
  buildErrorResponse,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";

import { AuthenticatedClient } from "../authenticatedClient";

const UNAUTHORIZED = buildErrorResponse(401, "unauthorized");

function createClientWithExpiredToken() {
  const api = createFakeApi();
  api.setRoute("GET /teams", ({ bearerToken }) =>
    bearerToken === "expired" ? UNAUTHORIZED : { data: { teams: [] } },
  );
  const onSessionExpired = jest.fn();
  const { http } = new AuthenticatedClient({
    apiUrl: "http://127.0.0.1",
    httpAdapter: api.httpAdapter,
    readTokens: async () => ({
      accessToken: "expired",
      refreshToken: "refresh",
    }),
    onSessionExpired,
  });
  const listRefreshes = () =>
    api.requests.filter(({ route }) => route === "POST /auth/refresh");
  return { api, http, onSessionExpired, listRefreshes };
}

it("shares one refresh between parallel 401s", async () => {
  const { http, listRefreshes } = createClientWithExpiredToken();

  const responses = await Promise.all([1, 2, 3].map(() => http.get("/teams")));

  expect(responses.map(({ data }) => data)).toEqual(
    Array(3).fill({ teams: [] }),
  );
  expect(listRefreshes()).toMatchObject([{ bearerToken: "refresh" }]);
});

it("reuses the new token for a 401 that arrives after the refresh", async () => {
  const { api, http, listRefreshes } = createClientWithExpiredToken();
  const slowResponse = createDeferred();
  api.setRoute("GET /slow", async ({ bearerToken }) => {
    await slowResponse.promise;
    return bearerToken === "expired" ? UNAUTHORIZED : {};
  });
  const slowRequest = http.get("/slow");
  await http.get("/teams");

  slowResponse.resolve();
  await slowRequest;

  expect(listRefreshes()).toHaveLength(1);
});

it("retries a request once, with the same body", async () => {
  const { api, http } = createClientWithExpiredToken();
  api.setRoute("POST /teams", UNAUTHORIZED);

  await expect(http.post("/teams", { name: "Main OR" })).rejects.toMatchObject({
    status: 401,
  });

  const bodies = api.requests
    .filter(({ route }) => route === "POST /teams")
    .map(({ body }) => body);
  expect(bodies).toEqual([{ name: "Main OR" }, { name: "Main OR" }]);
});

it("ends the session when the refresh gets a 401", async () => {
  const { api, http, onSessionExpired } = createClientWithExpiredToken();
  api.setRoute("POST /auth/refresh", UNAUTHORIZED);

  await expect(http.get("/teams")).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

it.each([NETWORK_FAILURE, buildErrorResponse(503, "service_unavailable")])(
  "keeps the session when the refresh fails with status $status",
  async (response) => {
    const { api, http, onSessionExpired } = createClientWithExpiredToken();
    api.setRoute("POST /auth/refresh", response);

    await expect(http.get("/teams")).rejects.toMatchObject({
      status: response.status,
    });

    expect(onSessionExpired).not.toHaveBeenCalled();
  },
);
