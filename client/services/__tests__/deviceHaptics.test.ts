import { waitFor } from "@testing-library/react-native";
import { notificationAsync, selectionAsync } from "expo-haptics";

import { deviceHaptics } from "../deviceHaptics";

jest.mock("expo-haptics");

it("plays the system's success feedback", () => {
  jest.mocked(notificationAsync).mockResolvedValue();

  deviceHaptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith("success");
});

it("logs a failed haptic", async () => {
  const error = new Error("No vibrator");
  jest.mocked(selectionAsync).mockRejectedValue(error);
  const warn = jest.spyOn(console, "warn").mockImplementation();

  deviceHaptics.playSelection();

  await waitFor(() =>
    expect(warn).toHaveBeenCalledWith("Haptic feedback failed", error),
  );
});
