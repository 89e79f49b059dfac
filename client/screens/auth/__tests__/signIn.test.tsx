import { act, screen } from "@testing-library/react-native";

import { syncNow } from "@/stores/syncStore";
import { buildCard } from "@test/factories/cards";
import { FAKE_SIGN_IN_CODE } from "@test/fakes/fakeApi";
import { buildErrorResponse } from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton } from "@test/interactions";
import { renderApp, renderSignedOutApp, restartApp } from "@test/renderApp";

async function requestCode(email = "sam@example.com") {
  await fillField("Email", email);
  await pressButton("Email me a code");
}

it("rejects a malformed address without a request", async () => {
  const { api } = await renderSignedOutApp();

  await requestCode("sam@example");

  expect(await screen.findByText(/Enter an email address/)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

it("explains that a code needs a connection", async () => {
  const { api } = await renderSignedOutApp();
  api.isOffline = true;

  await requestCode();

  expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
});

it.each([
  [401, "invalid_code", /That code isn.t right/],
  [401, "expired_code", /That code has expired/],
  [429, "rate_limited", /Too many attempts/],
])("explains the response %i %s", async (status, code, expectedMessage) => {
  const { api } = await renderSignedOutApp();
  api.setRoute("POST /auth/verify", buildErrorResponse(status, code));
  await requestCode();

  await fillField("Sign-in code", "00000000");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it("requests another code", async () => {
  const { api } = await renderSignedOutApp();
  await requestCode();

  await pressButton("Send a new code");

  await screen.findByText("A new code is on its way.");
  expect(api.requests.map(({ route }) => route)).toEqual([
    "POST /auth/code",
    "POST /auth/code",
  ]);
});

it("signs in with a pasted code and shows the notice", async () => {
  await renderSignedOutApp();
  await requestCode();

  await fillField("Sign-in code", `Your code is ${FAKE_SIGN_IN_CODE}.`);

  expect(await screen.findByText("No patient information")).toBeOnTheScreen();
});

it("shows the notice only once", async () => {
  const { services } = await renderSignedOutApp();
  await requestCode();
  await fillField("Sign-in code", FAKE_SIGN_IN_CODE);
  await pressButton("I understand");
  await screen.findByText("No cards yet");

  await restartApp(services);

  expect(screen.queryByText("No patient information")).not.toBeOnTheScreen();
});

it("keeps the cards readable after the session expires", async () => {
  const card = buildCard();
  const { api } = await renderApp({ cards: [card] });
  api.setRoute("GET /sync/pull", buildErrorResponse(401, "invalid_token"));
  api.setRoute("POST /auth/refresh", buildErrorResponse(401, "invalid_token"));
  await act(syncNow);

  await pressButton("Keep working offline");

  expect(await screen.findByText(card.procedure)).toBeOnTheScreen();
});
