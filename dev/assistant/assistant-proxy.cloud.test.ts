import { afterAll, describe, expect, test } from "vitest";
import { callAssistantProxy } from "@/lib/assistant/call-assistant-proxy";
import { EMULATOR_SETTINGS } from "../firebase-emulators";
import { TEST_KEYS } from "./provider-settings";
import { STAND_IN_SOURCE, STAND_IN_TEXT, startStandInProvider } from "./stand-in-provider";

const server = await startStandInProvider();
afterAll(() => server.close().closeAllConnections());

const MESSAGE = { role: "user", content: "Hello" };

function callProxy(overrides) {
  const messages = [{ role: "system", content: "Be brief." }, MESSAGE];
  return callAssistantProxy(EMULATOR_SETTINGS, {
    messages,
    webResearch: false,
    provider: "openai",
    apiKey: TEST_KEYS.success,
    ...overrides,
  });
}

// Started first and awaited last, so that the other tests run during its 18 s.
const hangingCall = callProxy({ apiKey: TEST_KEYS.hang });

describe.each(["openai", "anthropic", "gemini"])("%s", (provider) => {
  test("returns the provider's text", async () => {
    expect(await callProxy({ provider })).toEqual({ text: STAND_IN_TEXT, sources: [] });
  });

  test.each([
    ["wrong-key", "key"],
    [TEST_KEYS.rateLimit, "limit"],
    [TEST_KEYS.refusal, "refusal"],
  ])("reports %s as %s", async (apiKey, expected) => {
    expect(await callProxy({ provider, apiKey })).toBe(expected);
  });
});

test.each(["openai", "anthropic"])(
  "web research through %s lists each http(s) source once",
  async (provider) => {
    expect((await callProxy({ provider, webResearch: true })).sources).toEqual([STAND_IN_SOURCE]);
  },
);

test.each([
  ["an address", { baseURL: "http://127.0.0.1:9" }],
  ["a path in the model id", { provider: "gemini", model: "../other" }],
  ["an unknown provider", { provider: "other" }],
  ["web research through Gemini", { provider: "gemini", webResearch: true }],
  ["no messages", { messages: [] }],
  ["17 messages", { messages: Array(17).fill(MESSAGE) }],
  ["an overlong message", { messages: [{ role: "user", content: "a".repeat(16_001) }] }],
])("a request with %s is rejected although its key is valid", async (_, overrides) => {
  expect(await callProxy(overrides)).toBe("key");
});

test("a provider that hangs times out", async () => {
  expect(await hangingCall).toBe("timeout");
});
