import { getLocales } from "expo-localization";
import { expect, test, vi } from "vitest";
import { getDeviceLanguage } from "./device-language";

vi.mock("expo-localization", () => ({ getLocales: vi.fn() }));

test.each([
  [["mai", "ne", "en"], "ne"],
  [["ko"], "en"],
  [[null], "en"],
])("the device languages %j select %s", (codes, expected) => {
  getLocales.mockReturnValue(codes.map((languageCode) => ({ languageCode })));
  expect(getDeviceLanguage()).toBe(expected);
});
