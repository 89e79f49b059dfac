const mockPlatform = { OS: "ios" };
const mockRegisterApp = jest.fn();
const mockLoadedModules = [];

jest.mock("react-native", () => ({ Platform: mockPlatform }));
jest.mock("@/registerApp", () => ({ registerApp: mockRegisterApp }));
jest.mock("../browser/browserServices", () => {
  mockLoadedModules.push("browser");
  return { createBrowserServices: () => "browser" };
});
jest.mock("../phoneServices", () => {
  mockLoadedModules.push("phone");
  return { createPhoneServices: () => "phone" };
});

it.each([
  ["ios", "phone"],
  ["android", "phone"],
  ["web", "browser"],
])("on %s loads and registers only the %s services", (platform, expected) => {
  mockPlatform.OS = platform;
  mockLoadedModules.length = 0;

  jest.isolateModules(() => jest.requireActual("../index"));

  expect(mockRegisterApp).toHaveBeenLastCalledWith(expected);
  expect(mockLoadedModules).toEqual([expected]);
});
