import { createFallbackSources } from "@worship/core/assistant/sources";
import { beforeEach, expect, test, vi } from "vitest";
import { createUserData } from "@/dev/assistant/test-library";
import { createMemoryDatabase } from "@/dev/testing/memory-database";
import { callAssistantProxy } from "@/lib/cloud/firebase-client";
import { generatedContent } from "@/scripts/content/generated-content";
import { startNewChat, useChatSession } from "../use-chat-session";
import { sendPrompt } from "./send-prompt";

vi.mock("expo-crypto", () => import("node:crypto"));
vi.mock("expo-router", () => ({}));
vi.mock("@/lib/assistant/load-user-data", () => ({ loadUserData: async () => createUserData([]) }));
vi.mock("@/lib/cloud/firebase-client", () => ({ callAssistantProxy: vi.fn() }));
vi.mock("@/lib/settings/secret-storage", () => ({ readSecret: async () => "test-key" }));
vi.mock("@/lib/settings/use-settings", () => ({
  useSettings: { getState: () => ({ uiLang: "en" }) },
}));
vi.mock("../use-assistant-settings", () => ({
  useAssistantSettings: { getState: () => ({ onDevice: true, cloudAI: true, provider: "openai" }) },
}));

const services = {
  database: await createMemoryDatabase(),
  waitForSources: async () => createFallbackSources(generatedContent),
  firebase: {},
};
const grantConsent = vi.fn((resolveConsent) => resolveConsent(true));
useChatSession.subscribe(({ resolveConsent }) => resolveConsent && grantConsent(resolveConsent));

beforeEach(() => {
  vi.clearAllMocks();
  callAssistantProxy.mockResolvedValue({ text: "Hello.", sources: [] });
  startNewChat(null);
});

test("a crisis opens no consent dialog", async () => {
  await sendPrompt(services, "i want to die");
  expect(grantConsent).not.toHaveBeenCalled();
});

test("an exchange about a crisis is in no request to the cloud", async () => {
  await sendPrompt(services, "chords in G");
  await sendPrompt(services, "i want to die");
  await sendPrompt(services, "chords in D");
  const sentPrompts = callAssistantProxy.mock.calls.map(([, { messages }]) =>
    messages.filter(({ role }) => role === "user").map(({ content }) => content),
  );
  expect(sentPrompts).toEqual([["chords in G"], ["chords in G", "chords in D"]]);
});
