import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";

import { showMenu } from "@/stores/overlayStore";
import { setUpClock } from "@test/clock";
import { buildCase } from "@test/factories/cases";
import { findButton, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";

setUpClock("2027-01-12T07:00");

describe("a menu over a sheet", () => {
  beforeEach(async () => {
    await renderApp();
    await pressButton("New card");
    await pressButton("Add items");
    await pressButton("Absorbable · Vicryl. Jump to a group");
  });

  it("hides the sheet from a screen reader", () => {
    expect(screen.queryByRole("searchbox")).not.toBeOnTheScreen();
  });

  it("closes alone on system Back", async () => {
    const title = screen.getByText("Jump to");

    await act(async () => {
      if (Platform.OS === "android")
        DeviceEventEmitter.emit("hardwareBackPress");
      else fireEvent(title, "accessibilityEscape");
    });

    expect(screen.queryByText("Jump to")).not.toBeOnTheScreen();
    expect(screen.getByRole("searchbox")).toBeOnTheScreen();
  });
});

it("closes a menu when a reminder is tapped", async () => {
  const surgicalCase = buildCase();
  const { services } = await renderApp({ cases: [surgicalCase] });
  act(() => showMenu({ title: "Menu title", actions: [] }));

  act(() => services.reminders.emitTap(surgicalCase.id));

  expect(await findButton("Case actions")).toBeOnTheScreen();
  expect(screen.queryByText("Menu title")).not.toBeOnTheScreen();
});
