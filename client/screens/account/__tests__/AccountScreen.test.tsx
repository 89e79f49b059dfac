import { act, screen, waitFor } from "@testing-library/react-native";

import { writeRecords } from "@/stores/recordStore";
import { buildCard } from "@test/factories/cards";
import { fillField, pressButton } from "@test/interactions";
import { renderAccount } from "@test/renderAccount";

describe("profile", () => {
  it("saves the name and the role", async () => {
    const { api, user } = await renderAccount();
    await pressButton(/Sam Okafor/);

    await fillField("Name", " Sam Lee ");
    await user.press(screen.getByRole("radio", { name: "Surgeon" }));
    await pressButton("Save profile");

    expect(
      await screen.findByRole("button", { name: /Sam Lee/ }),
    ).toHaveTextContent(/Surgeon/);
    expect(api.user).toMatchObject({ displayName: "Sam Lee", role: "surgeon" });
  });

  it("keeps the input when the save fails", async () => {
    const { api } = await renderAccount();
    await pressButton(/Sam Okafor/);
    api.isOffline = true;

    await fillField("Name", "Sam Lee");
    await pressButton("Save profile");

    expect(await screen.findByText(/No connection/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Sam Lee");
  });

  it("names the limit of a name that is too long", async () => {
    await renderAccount();
    await pressButton(/Sam Okafor/);

    await fillField("Name", "a".repeat(121));
    await pressButton("Save profile");

    expect(
      await screen.findByText("Use at most 120 characters."),
    ).toBeOnTheScreen();
  });
});

it("applies the chosen appearance", async () => {
  const setNativeAppearance = jest.fn();
  await renderAccount({ services: { setNativeAppearance } });

  await pressButton(/^Appearance/);
  await pressButton("Dark");

  await waitFor(() =>
    expect(setNativeAppearance).toHaveBeenLastCalledWith("dark"),
  );
});

it("shows the plan's expiry", async () => {
  await renderAccount({
    user: {
      plan: "premium",
      planExpiresAt: new Date(2099, 2, 4).toISOString(),
    },
  });

  expect(screen.getByText("Until Mar 4, 2099")).toBeOnTheScreen();
});

describe("sign-out", () => {
  it("returns to sign-in after the confirmation", async () => {
    await renderAccount();

    await pressButton(/^Sign out/);
    await pressButton("Sign out");

    expect(
      await screen.findByRole("button", { name: "Email me a code" }),
    ).toBeOnTheScreen();
  });

  it("says that an unsynced change stays on the phone", async () => {
    const card = buildCard();
    const { api } = await renderAccount({ cards: [card] });
    api.isOffline = true;
    await act(() =>
      writeRecords([
        { type: "card", id: card.id, update: () => ({ music: "Jazz" }) },
      ]),
    );

    await pressButton(/^Sign out/);

    expect(
      screen.getByText(/1 change hasn’t synced yet. It stays on this phone/),
    ).toBeOnTheScreen();
  });
});
