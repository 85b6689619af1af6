import { parseApiUrl } from "@/shared/device/parseApiUrl";

it("accepts http in a development build", () => {
  expect(parseApiUrl("http://localhost:8080", { isHttpAllowed: true })).toBe(
    "http://localhost:8080",
  );
});

it.each(["http://api.example.com", undefined])("rejects %s in a release build", (url) => {
  expect(() => parseApiUrl(url, { isHttpAllowed: false })).toThrow(
    /EXPO_PUBLIC_API_URL .* must start with https:/,
  );
});
