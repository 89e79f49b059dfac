import { once } from "node:events";
import { createServer } from "node:http";

import {
  createFakeHttpAdapter,
  NETWORK_FAILURE,
} from "@test/fakes/fakeHttpAdapter";

import { createHttpClient } from "../httpClient";

function sendRequest(response) {
  const httpAdapter = createFakeHttpAdapter(() => response);
  return createHttpClient({ apiUrl: "http://127.0.0.1", httpAdapter }).get(
    "/account",
  );
}

it("reports the code and fields of an API error", async () => {
  const error = {
    code: "validation_failed",
    message: "name: Too long",
    fields: { name: "Too long" },
  };

  await expect(
    sendRequest({ status: 422, data: { error } }),
  ).rejects.toMatchObject({ status: 422, ...error });
});

it("reports Retry-After in seconds", async () => {
  await expect(
    sendRequest({ status: 429, headers: { "retry-after": "90" } }),
  ).rejects.toMatchObject({
    retryAfterSeconds: 90,
  });
});

it("reports the status of a proxy's HTML error page", async () => {
  await expect(
    sendRequest({ status: 502, data: "<h1>Bad Gateway</h1>" }),
  ).rejects.toMatchObject({
    status: 502,
    code: "http_error",
    retryAfterSeconds: null,
  });
});

it("reports a network failure without a status", async () => {
  await expect(sendRequest(NETWORK_FAILURE)).rejects.toMatchObject({
    status: null,
    code: "network_error",
  });
});

it("reports a timeout when the server never answers", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const client = createHttpClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
  });

  const request = client
    .get("/account", { timeout: 20, proxy: false })
    .finally(() => server.close());

  await expect(request).rejects.toMatchObject({
    status: null,
    code: "timeout",
  });
});
