import { afterEach, expect, test, vi } from "vitest";
import { askSystemModel as askAppleModel } from "./system-model.ios";
import { askSystemModel as askChromeModel } from "./system-model.web";

const AppleFoundationModels = {
  isAvailable: vi.fn(),
  generateText: async () => [{ type: "text", text: "Hello" }],
};
vi.mock("../device/linked-library", () => ({
  requireLinkedLibrary: () => ({ AppleFoundationModels }),
}));

const MESSAGES = [
  { role: "system", content: "Rules" },
  { role: "user", content: "Hi" },
];

afterEach(() => vi.unstubAllGlobals());

test.each([
  [true, "Hello"],
  [false, null],
])("Apple's model with availability %s gives %j", async (isAvailable, expected) => {
  AppleFoundationModels.isAvailable.mockReturnValue(isAvailable);
  expect(await askAppleModel(MESSAGES)).toBe(expected);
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
