import { beforeEach, describe, expect, test, vi } from "vitest";
import { expoTranslateText } from "@/dev/libraries/apple-models";
import { expo, linkedModules } from "@/dev/libraries/expo";
import { lyricTranslation } from "@/dev/libraries/local-modules";

vi.mock("expo", () => expo);
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));

const PAIR = { source: "en", target: "es" };
let library;

beforeEach(() => {
  vi.restoreAllMocks().resetModules();
  linkedModules.set("LyricTranslation", lyricTranslation);
  library = expoTranslateText;
});

describe.each([
  {
    platform: "iOS",
    loadTranslator: async () => (await import("./device-translator.ios")).deviceTranslator,
    spyOnTranslation: () => vi.spyOn(expoTranslateText, "onTranslateTask"),
  },
  {
    platform: "Android",
    loadTranslator: async () => (await import("./module-translator")).moduleTranslator,
    spyOnTranslation: () => vi.spyOn(lyricTranslation, "translateLines"),
  },
])("$platform", ({ loadTranslator, spyOnTranslation }) => {
  test("translates each line from the source to the target", async () => {
    const translator = await loadTranslator();
    expect(await translator.translateLines(["one", "two"], PAIR)).toEqual([
      "en>es one",
      "en>es two",
    ]);
  });

  test("reports the system's availability", async () => {
    expect(await (await loadTranslator()).getAvailability(PAIR)).toBe("available");
  });

  test("rejects when the user declines the download", async () => {
    spyOnTranslation().mockRejectedValue(new Error("Download required"));
    const translator = await loadTranslator();
    await expect(translator.translateLines(["one"], PAIR)).rejects.toThrow("Download required");
  });

  test("has no languages in a build without the module", async () => {
    linkedModules.clear();
    expect(await (await loadTranslator()).getAvailability(PAIR)).toBe("unavailable");
  });
});
