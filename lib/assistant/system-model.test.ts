import { beforeEach, expect, test, vi } from "vitest";
import { appleAi } from "@/dev/libraries/apple-models";
import { askSystemModel as askAppleModel } from "./system-model.ios";
import { askSystemModel as askChromeModel } from "./system-model.web";

vi.mock("../device/linked-library", () => ({ requireLinkedLibrary: () => library }));

const MESSAGES = [
  { role: "system", content: "Rules" },
  { role: "user", content: "Hi" },
];
let library;

beforeEach(() => {
  vi.restoreAllMocks().unstubAllGlobals();
  library = appleAi;
});

test("Apple's model answers with its text", async () => {
  expect(await askAppleModel(MESSAGES)).toBe("Hello");
});

test("a prompt that Apple's model refuses rejects", async () => {
  vi.spyOn(appleAi.AppleFoundationModels, "generateText").mockRejectedValue(
    new Error("guardrailViolation"),
  );
  await expect(askAppleModel(MESSAGES)).rejects.toThrow("guardrailViolation");
});

test("a device without Apple Intelligence gives no answer", async () => {
  vi.spyOn(appleAi.AppleFoundationModels, "isAvailable").mockReturnValue(false);
  expect(await askAppleModel(MESSAGES)).toBeNull();
});

test("a build without Apple's library gives no answer", async () => {
  library = null;
  expect(await askAppleModel(MESSAGES)).toBeNull();
});

test("Chrome's model is never downloaded", async () => {
  const create = vi.fn();
  vi.stubGlobal("LanguageModel", { availability: async () => "downloadable", create });
  expect(await askChromeModel(MESSAGES)).toBeNull();
  expect(create).not.toHaveBeenCalled();
});

test("Chrome's session is destroyed after it answers", async () => {
  const session = { prompt: async () => "Hello", destroy: vi.fn() };
  vi.stubGlobal("LanguageModel", {
    availability: async () => "available",
    create: async () => session,
  });
  expect(await askChromeModel(MESSAGES)).toBe("Hello");
  expect(session.destroy).toHaveBeenCalled();
});
