import { screen, waitFor } from "@testing-library/react-native";

import { buildCard } from "@test/factories/cards";
import { FAKE_SIGN_IN_CODE } from "@test/fakes/fakeApi";
import { NETWORK_FAILURE } from "@test/fakes/fakeHttpAdapter";
import { fillField, pressButton } from "@test/interactions";
import { renderApp, renderSignedOutApp } from "@test/renderApp";

const generalCard = buildCard({ specialty: "General", gloveSize: "7.5" });
const orthopedicCard = buildCard({
  procedure: "Knee arthroscopy",
  specialty: "Orthopedics",
  surgeonName: "Dr. Tanaka",
});
const cards = [generalCard, orthopedicCard];

async function signInWithPullResponse(response) {
  const { api } = await renderSignedOutApp();
  api.setRoute("GET /sync/pull", () => response);
  await fillField("Email", "sam@example.com");
  await pressButton("Email me a code");
  await fillField("Sign-in code", FAKE_SIGN_IN_CODE);
  await pressButton("I understand");
}

it("offers a new card in an empty account", async () => {
  await renderApp();

  expect(await screen.findByText("No cards yet")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "New card" })).toBeOnTheScreen();
});

it("shows progress instead of the empty state during the first sync", async () => {
  await signInWithPullResponse(new Promise(() => {}));

  expect(
    await screen.findByText("Getting your cards and cases"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("No cards yet")).not.toBeOnTheScreen();
});

it("does not call the account empty after a failed first sync", async () => {
  await signInWithPullResponse(NETWORK_FAILURE);

  expect(await screen.findByText("Waiting for a connection")).toBeOnTheScreen();
});

it("groups cards under their surgeon", async () => {
  await renderApp({ cards });

  expect(
    screen.getByRole("heading", { name: "Dr. Rivera · Gloves 7.5" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Dr. Tanaka" })).toBeOnTheScreen();
});

it("searches by word prefix", async () => {
  await renderApp({ cards });

  await fillField("Search cards", "lap chole");

  await waitFor(() =>
    expect(screen.queryByText(orthopedicCard.procedure)).not.toBeOnTheScreen(),
  );
  expect(screen.getByText(generalCard.procedure)).toBeOnTheScreen();
});

it("filters by specialty", async () => {
  const { user } = await renderApp({ cards });

  await user.press(screen.getByRole("radio", { name: "Orthopedics 1" }));

  expect(screen.queryByText(generalCard.procedure)).not.toBeOnTheScreen();
  expect(screen.getByText(orthopedicCard.procedure)).toBeOnTheScreen();
});

it("leads from no results back to all cards", async () => {
  await renderApp({ cards });
  await fillField("Search cards", "whipple");

  await pressButton("Show all cards");

  expect(await screen.findByText(generalCard.procedure)).toBeOnTheScreen();
});

it("leads from no results to a new card", async () => {
  await renderApp({ cards });
  await fillField("Search cards", "whipple");
  await screen.findByText("No matching cards");

  await pressButton("New card");

  expect(await screen.findByLabelText("Procedure")).toBeOnTheScreen();
});
