import { createPhoneServices } from "../phoneServices";

jest.mock("expo-constants", () => ({ expoConfig: {} }));
jest.mock("@/services/deviceServices", () => ({
  createDeviceServices: (options: unknown) => options,
}));

function getApiUrl(hostUri: string | undefined, configuredUrl = "") {
  jest.requireMock("expo-constants").expoConfig.hostUri = hostUri;
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: configuredUrl });
  return createPhoneServices().apiUrl;
}

it("addresses the API on the computer that serves the bundle", () => {
  expect(getApiUrl("192.0.2.7:8081")).toBe("http://192.0.2.7:5050");
});

it("falls back to localhost without a hostUri", () => {
  expect(getApiUrl(undefined)).toBe("http://localhost:5050");
});

it("prefers EXPO_PUBLIC_API_URL", () => {
  expect(getApiUrl("192.0.2.7:8081", "https://api.example.com")).toBe(
    "https://api.example.com",
  );
});
