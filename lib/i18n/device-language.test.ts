import { expect, test, vi } from "vitest";
import { createLocale, expoLocalization } from "@/dev/libraries/device";
import { getDeviceLanguage } from "./device-language";

vi.mock("expo-localization", () => expoLocalization);

test.each([
  [["mai", "ne", "en"], "ne"],
  [["ko"], "en"],
  [[null], "en"],
])("the device languages %j select %s", (codes, expected) => {
  vi.spyOn(expoLocalization, "getLocales").mockReturnValue(codes.map(createLocale));
  expect(getDeviceLanguage()).toBe(expected);
});
