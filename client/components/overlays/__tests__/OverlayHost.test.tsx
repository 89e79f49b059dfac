import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  DeviceEventEmitter,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import { closeAllOverlays, showToast } from "@/stores/overlayStore";
import { fillField, pressButton } from "@test/interactions";
import { renderApp } from "@test/renderApp";
import { recordAnnouncements } from "@test/screenReader";

const DISCARD_TITLE = "Discard changes?";

/** Android's Back button, or on iOS VoiceOver's escape gesture on `focusedText`. */
async function sendSystemBack(focusedText) {
  const focusedElement = await screen.findByText(focusedText);
  await act(async () => {
    if (Platform.OS === "android") DeviceEventEmitter.emit("hardwareBackPress");
    else fireEvent(focusedElement, "accessibilityEscape");
  });
}

function setKeyboardHeight(height) {
  jest
    .mocked(useKeyboardState)
    .mockImplementation((selector) => selector({ height }));
}

function getBottomOffset(element) {
  const style = StyleSheet.flatten(element.props.style);
  return style?.bottom ?? getBottomOffset(element.parent);
}

beforeEach(async () => {
  setKeyboardHeight(0);
  await renderApp();
  await pressButton("New card");
  await screen.findByLabelText("General notes");
});

describe("system Back", () => {
  it("closes a sheet and keeps its screen", async () => {
    await pressButton("Add medication");

    await sendSystemBack("New medication");

    expect(screen.queryByText("New medication")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Procedure")).toBeOnTheScreen();
  });

  it("cancels a dialog and keeps its screen", async () => {
    await fillField("Procedure", "Whipple");
    await pressButton("Cancel");

    await sendSystemBack(DISCARD_TITLE);

    expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Procedure")).toHaveDisplayValue("Whipple");
  });

  it("cancels a dialog before the sheet under it", async () => {
    await pressButton("Add medication");
    await fillField("Name", "Heparin");
    await pressButton("Close");

    await sendSystemBack(DISCARD_TITLE);

    expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Heparin");
  });

  it("closes only the upper of two sheets", async () => {
    await pressButton("Add medication");
    await pressButton("Look up label");
    await screen.findByRole("searchbox");

    await sendSystemBack("Look up label");

    expect(screen.queryByRole("searchbox")).not.toBeOnTheScreen();
    expect(screen.getByLabelText("Dose")).toBeOnTheScreen();
  });
});

describe("closeAllOverlays", () => {
  it("closes a picker", async () => {
    await pressButton("Add items");

    act(closeAllOverlays);

    expect(screen.queryByRole("searchbox")).not.toBeOnTheScreen();
  });

  it("keeps a form", async () => {
    await pressButton("Add medication");

    await act(async () => closeAllOverlays());

    expect(screen.getByText("New medication")).toBeOnTheScreen();
  });
});

it("dismisses a toast when a sheet opens", async () => {
  act(() => showToast({ message: "Step removed" }));

  await pressButton("Add medication");

  expect(screen.queryByText("Step removed")).not.toBeOnTheScreen();
});

describe("the supply picker's bottom bar", () => {
  const BAR_HEIGHT = 80;

  beforeEach(async () => {
    const button = await screen.findByText("Custom item", {
      includeHiddenElements: true,
    });
    fireEvent(button, "layout", {
      nativeEvent: { layout: { height: BAR_HEIGHT } },
    });
  });

  it("does not raise a toast while the picker is hidden", () => {
    act(() => showToast({ message: "Step removed" }));

    expect(getBottomOffset(screen.getByText("Step removed"))).toBeLessThan(
      BAR_HEIGHT,
    );
  });

  it("raises a toast while the picker is open", async () => {
    await pressButton("Add items");

    act(() => showToast({ message: "Step removed" }));

    expect(getBottomOffset(screen.getByText("Step removed"))).toBeGreaterThan(
      BAR_HEIGHT,
    );
  });
});

describe("a screen reader", () => {
  it("hears each field error", async () => {
    const announcements = recordAnnouncements();

    await pressButton("Save");

    await waitFor(() =>
      expect(announcements).toEqual([
        "Procedure: Enter the procedure.",
        "Surgeon: Enter the surgeon.",
      ]),
    );
  });

  it("hears a toast again when it repeats", () => {
    const announcements = recordAnnouncements();

    act(() => showToast({ message: "Step removed" }));
    act(() => showToast({ message: "Step removed" }));

    expect(announcements).toEqual(["Step removed", "Step removed"]);
  });

  it("hears a dialog's question", async () => {
    await fillField("Procedure", "Whipple");
    const announcements = recordAnnouncements();

    await pressButton("Cancel");

    expect(announcements).toEqual([
      `${DISCARD_TITLE} This new card will be lost.`,
    ]);
  });

  it("hears a stepper's new value", async () => {
    await pressButton("Add medication");
    const announcements = recordAnnouncements();

    await pressButton("Increase quantity");

    expect(announcements).toEqual(["quantity 2"]);
  });

  it("cannot reach a sheet that another sheet covers", async () => {
    await pressButton("Add medication");

    await pressButton("Look up label");

    expect(screen.queryByLabelText("Dose")).not.toBeOnTheScreen();
  });
});

describe("an open keyboard", () => {
  it("does not cover a toast", () => {
    setKeyboardHeight(336);

    act(() => showToast({ message: "Step removed" }));

    expect(getBottomOffset(screen.getByText("Step removed"))).toBeGreaterThan(
      336,
    );
  });

  it("does not cover the focused input of a tall sheet", async () => {
    await pressButton("Add medication");
    const noteInput = await screen.findByLabelText("Note");
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValueOnce({
      measureLayout: (_parent, onSuccess) => onSuccess(0, 400, 300, 48),
    });

    fireEvent(noteInput, "layout", {
      nativeEvent: { layout: { height: 250 } },
    });

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({
      y: 230,
      animated: false,
    });
  });
});
