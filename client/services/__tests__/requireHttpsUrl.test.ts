import { requireHttpsUrl } from "../requireHttpsUrl";

it("returns an HTTPS URL", () => {
  expect(requireHttpsUrl("https://api.example.com/v1")).toBe(
    "https://api.example.com/v1",
  );
});

it.each([
  undefined,
  "",
  "https://",
  "api.example.com",
  "http://api.example.com",
  "http://example.com/https://",
])("throws for %p", (apiUrl) => {
  expect(() => requireHttpsUrl(apiUrl)).toThrow(
    "EXPO_PUBLIC_API_URL must be an https:// URL",
  );
});
