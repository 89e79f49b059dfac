import { setItemAsync } from "expo-secure-store";

import { deviceSecureStore } from "../deviceSecureStore";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "this-device-only",
  setItemAsync: jest.fn(),
}));

it("stores a value for this device only", async () => {
  await deviceSecureStore.setItem("tokens", "secret");

  expect(setItemAsync).toHaveBeenCalledWith("tokens", "secret", {
    keychainAccessible: "this-device-only",
  });
});
