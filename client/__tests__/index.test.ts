import type { Services } from "@/services/types";

const mockRegisterApp = jest.fn<void, [Services]>();

jest.mock("../registerApp", () => ({ registerApp: mockRegisterApp }));
jest.mock("../services/deviceServices", () => ({
  createDeviceServices: (options) => options,
}));

function runEntry(apiUrl) {
  jest.replaceProperty(process, "env", {
    ...process.env,
    EXPO_PUBLIC_API_URL: apiUrl,
  });
  jest.isolateModules(() => jest.requireActual("../index"));
  return mockRegisterApp.mock.lastCall?.[0];
}

afterEach(() => jest.restoreAllMocks());

it("starts the app on the configured API", () => {
  expect(runEntry("https://api.example.com")?.apiUrl).toBe(
    "https://api.example.com",
  );
});

it("refuses to start on an unencrypted API", () => {
  expect(() => runEntry("http://api.example.com")).toThrow(
    "EXPO_PUBLIC_API_URL",
  );
});

it("completes no purchase", async () => {
  const services = runEntry("https://api.example.com");

  expect(await services?.billing.purchase("premium")).toBe("unavailable");
});
