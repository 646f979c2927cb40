import { requireNativeModule } from "expo";
import { expect, test, vi } from "vitest";
import { moduleTranslator as androidTranslator } from "./module-translator";
import { deviceTranslator as iosTranslator } from "./device-translator.ios";

vi.mock("expo", () => ({ requireNativeModule: vi.fn() }));
vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => ({ onTranslateTask }) }));

const onTranslateTask = vi.fn();

const PAIR = { source: "en", target: "es" };

test("iOS sends all lines to Apple's translator in one task", async () => {
  onTranslateTask.mockResolvedValue({ translatedTexts: ["uno", "dos"] });
  await iosTranslator.translateLines(["one", "two"], PAIR);
  expect(onTranslateTask).toHaveBeenCalledWith({
    input: ["one", "two"],
    sourceLangCode: "en",
    targetLangCode: "es",
  });
});

test("iOS rejects when the user declines the download", async () => {
  onTranslateTask.mockRejectedValue(new Error("TRANSLATION_FAILED"));
  await expect(iosTranslator.translateLines(["one"], PAIR)).rejects.toThrow("TRANSLATION_FAILED");
});

test("Android passes lines, source and target in the native module's order", async () => {
  const translateLines = vi.fn();
  requireNativeModule.mockReturnValue({ translateLines });
  await androidTranslator.translateLines(["one"], PAIR);
  expect(translateLines).toHaveBeenCalledWith(["one"], "en", "es");
});

test("a missing native module rejects instead of throwing", async () => {
  requireNativeModule.mockImplementation(() => {
    throw new Error("Cannot find native module");
  });
  await expect(androidTranslator.getAvailability(PAIR)).rejects.toThrow(
    "Cannot find native module",
  );
});
