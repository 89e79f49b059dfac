import { act, screen } from "@testing-library/react-native";

import { syncNow } from "@/stores/syncStore";
import { buildCase } from "@test/factories/cases";
import { pressButton } from "@test/interactions";
import { renderAccount } from "@test/renderAccount";

async function renderUpgrade() {
  const device = await renderAccount();
  await pressButton(/^Free plan/);
  return { api: device.api, billing: device.services.billing };
}

it("shows the new plan after a purchase", async () => {
  await renderUpgrade();

  await pressButton("Upgrade to Premium");

  expect(await screen.findByText("Welcome to Premium")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Premium" })).toBeOnTheScreen();
});

it("disables both buttons while purchasing", async () => {
  const { billing } = await renderUpgrade();
  billing.onPurchase = () => new Promise(() => undefined);

  await pressButton("Upgrade to Premium");

  expect(screen.getByRole("button", { name: "Upgrade to Premium" })).toBeBusy();
  expect(
    screen.getByRole("button", { name: "Restore purchases" }),
  ).toBeDisabled();
});

it.each([
  ["cancelled", "Purchase cancelled"],
  ["unavailable", "Buying in the app isn’t available yet"],
] as const)("explains a purchase that is %s", async (result, expectedText) => {
  const { billing } = await renderUpgrade();
  billing.onPurchase = () => result;

  await pressButton("Upgrade to Premium");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("allows another attempt after a failure", async () => {
  const { billing } = await renderUpgrade();
  billing.onPurchase = () => Promise.reject(new Error("Payment declined"));

  await pressButton("Upgrade to Premium");

  expect(
    await screen.findByText("The upgrade didn’t finish"),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole("button", { name: "Upgrade to Premium" }),
  ).toBeEnabled();
});

it("restores a plan that the server has", async () => {
  const { api, billing } = await renderUpgrade();
  api.user = { ...api.user, plan: "enterprise" };
  billing.planStatus = api.user;

  await pressButton("Restore purchases");

  expect(await screen.findByText("Your plan is restored")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Enterprise" })).toBeOnTheScreen();
});

it("does not restore a plan that only Billing reports", async () => {
  const { billing } = await renderUpgrade();
  billing.planStatus = { plan: "premium", planExpiresAt: null };

  await pressButton("Restore purchases");

  expect(await screen.findByText(/No active plan was found/)).toBeOnTheScreen();
});

describe("a reminder tapped during an upgrade", () => {
  async function grantPlanWhileCaseIsOpen() {
    const surgicalCase = buildCase({ procedure: "Appendectomy" });
    const { api, services } = await renderAccount({ cases: [surgicalCase] });
    await pressButton("Teams");
    await pressButton("Join a team");
    await screen.findByText("Scrubset Premium");

    await act(async () => services.reminders.emitTap(surgicalCase.id));
    api.user = { ...api.user, plan: "premium" };
    await act(syncNow);
  }

  it("keeps its case open when the plan arrives", async () => {
    await grantPlanWhileCaseIsOpen();

    expect(
      screen.getByRole("heading", { name: "Appendectomy" }),
    ).toBeOnTheScreen();
  });

  it("continues the paid action once its case is closed", async () => {
    await grantPlanWhileCaseIsOpen();

    await pressButton("Back");

    expect(await screen.findByLabelText("Invite code")).toBeOnTheScreen();
  });
});
