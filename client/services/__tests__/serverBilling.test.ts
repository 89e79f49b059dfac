import { createServerBilling } from "../serverBilling";

const planStatus = { plan: "enterprise", planExpiresAt: null } as const;
const billing = createServerBilling(async () => planStatus);

it.each(["getPlan", "restore"] as const)(
  "%s returns the server's plan",
  async (method) => {
    expect(await billing[method]()).toEqual(planStatus);
  },
);

it("reports that purchasing is unavailable", async () => {
  expect(await billing.purchase("premium")).toBe("unavailable");
});
