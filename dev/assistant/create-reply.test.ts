import { createReply } from "@worship/core/assistant/create-reply";
import { createFallbackSources, loadSources } from "@worship/core/assistant/sources";
import { afterEach, expect, test, vi } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { convertAnswer } from "./ask-prompts";
import { createTestUserData } from "./test-library";

const sources = await loadSources(generatedContent);
const userData = await createTestUserData();

async function requestReply(prompt, engines, overrides = {}) {
  const loadContext = async () => ({ subject: null, previousAnswer: null, history: [], userData });
  const input = { prompt, uiLanguage: "en", sources, loadContext, ...overrides };
  const defaults = {
    requestCloud: async () => null,
    systemModel: async () => null,
    isDeviceEnabled: true,
  };
  const reply = await createReply(input, { ...defaults, ...engines });
  return { ...reply, ...convertAnswer("", reply.answer) };
}

function createCloud(text, urls = []) {
  return { requestCloud: async () => async () => ({ text, sources: urls }) };
}

afterEach(() => vi.useRealTimers());

test.each([
  'It says "God loves a tuned guitar" (John 3:16, NIV).',
  "John 3:16 tells us, “God loves a tuned guitar.”",
  "John 3:16 says 'God loves a tuned guitar' to us.",
  "John 3:16 says: God loves a tuned guitar.",
  "**John 3:16** — God loves a tuned guitar.",
  "God loves a tuned guitar. (John 3:16)",
  "> God loves a tuned guitar.\n> — John 3:16",
  "John 3:16 says that God loves a tuned guitar.",
  'John 3:16 says that God loves a "tuned" guitar.',
  "Take heart. In John 3:16, Jesus tells us that God loves a tuned guitar.",
  "According to John 3:16, God loves a tuned guitar.",
  "God loves a tuned guitar, as John 3:16 reminds us.",
  "Take heart. God loves a tuned guitar (John 3:16).",
  "John 3:16 is a comfort: God loves a tuned guitar. He loves every guitar.",
  "John 3:16 reads:\n\nGod loves a tuned guitar.",
  "### John 3:16 (NIV)\nGod loves a tuned guitar.",
  "God loves a tuned guitar.\n— John 3:16",
  "*God loves a tuned guitar* is the heart of John 3:16.",
  "Remember _God loves a tuned guitar_ from John 3:16.",
  "यूहन्ना ३:१६ ले परमेश्वरलाई guitar मन पर्छ भन्छ।",
  "यूहन्ना 3:16 में लिखा है कि परमेश्वर को guitar पसंद है।",
])("a misquotation is replaced by the local text: %j", async (text) => {
  const reply = await requestReply("verses about love", createCloud(text));
  expect(reply.text).not.toContain("guitar");
  expect(reply.quotes).toEqual([
    { translation: "WEB", ref: "JHN 3:16", text: expect.stringContaining("so loved the world") },
  ]);
});

test.each([
  'The Bible says "blessed are the loud drummers".',
  "The Bible says that the loud drummers are blessed.",
  "Jesus clearly said, blessed are the loud drummers.",
  "Proverbs says that the loud drummers are blessed.",
  "Remember the words of Jesus: blessed are the loud drummers.",
  "It is written:\nBlessed are the loud drummers.",
  "> Blessed are the loud drummers.",
  "*Blessed are the loud drummers.*",
])("wording with no reference is removed when no verse has it: %j", async (text) => {
  const reply = await requestReply("verses about love", createCloud(text));
  expect(reply.text).not.toContain("drummers");
  expect(reply.text).toContain("Unverified");
});

test("a real quotation with no reference gains one", async () => {
  const reply = await requestReply(
    "verses about peace",
    createCloud('Remember "Be still, and know that I am God".'),
  );
  expect(reply.quotes[0].ref).toBe("PSA 46:10");
});

test("references that do not resolve are unverified", async () => {
  const reply = await requestReply(
    "verses about love",
    createCloud("See John 30:1 and Hezekiah 2:4 at 10:30."),
  );
  expect(reply.unverified).toEqual(["JHN 30:1", "Hezekiah 2:4"]);
});

test("a verse that the prose only cites is shown in the local text", async () => {
  const reply = await requestReply("verses about love", createCloud("John 3:16 is about love."));
  expect(reply.text).toMatch(/is about love[^]*so loved the world/);
});

test.each([
  'You could sing "Oceans" afterwards.',
  "Try Reckless Love.",
  "The hymn Rivers of Morning fits.",
  "A good song for this is How Great Is Our God.",
  "Oceans is a popular song.",
  "Oceans by Hillsong captures this.",
  "*Oceans* would fit too.",
  "Close with Amazing Grace or Reckless Love.",
  "Songs on this theme:\n1. Oceans\n2. **Reckless Love** by a band",
  "“महान् नदी” भन्ने गीत गाउनुहोस्।",
])("a song outside the library is removed from prose: %j", async (text) => {
  const reply = await requestReply("verses about love", createCloud(`Love is central. ${text}`));
  expect(reply.text).not.toMatch(/Oceans|Reckless|Rivers|How Great|नदी/);
  expect(reply.text).toContain("a song was left out");
});

test.each([
  'You could sing "It Is Well with My Soul" in G on Sunday.',
  "John Newton wrote the hymn in Olney.",
  "Paul wrote this letter from prison in Rome.",
  "To learn a song:\n• Play it slowly.\n• Add the words later.",
])("prose that invents nothing is kept: %j", async (text) => {
  expect((await requestReply("verses about love", createCloud(text))).text).toBe(text);
});

test("a position that cites a verse as evidence is kept", async () => {
  const text = "Presbyterians see baptism as a covenant sign (Colossians 2:11-12).";
  expect((await requestReply("is infant baptism right", createCloud(text))).text).toContain(text);
});

test("only http(s) sources are kept", async () => {
  const cloud = createCloud("Yes.", ["https://example.org/a", "javascript:alert(1)", "tel:1"]);
  expect((await requestReply("hello", cloud)).sources).toEqual(["https://example.org/a"]);
});

test("a cloud set that passes the checks is used", async () => {
  const reply = await requestReply(
    "2 songs for christmas",
    createCloud("SONGS: Silent Night | Away in a Manger"),
  );
  expect(reply).toMatchObject({ engine: "cloud", songs: ["Silent Night", "Away in a Manger"] });
});

test.each([
  ["an unknown song", "2 songs for christmas", "SONGS: Silent Night | Oceans"],
  ["a repeated song", "2 songs for christmas", "SONGS: Silent Night | Silent Night"],
  ["the wrong theme", "2 songs for christmas", "SONGS: Silent Night | Rock of Ages"],
  ["the wrong length", "30 minute set", "SONGS: Amazing Grace"],
])("a cloud set with %s falls back to the device", async (_, prompt, text) => {
  expect(await requestReply(prompt, createCloud(text))).toMatchObject({
    engine: "device",
    fallbackReason: "unverified",
    skill: "proposeSet",
  });
});

test("20 s of silence from the cloud falls back to the device", async () => {
  vi.useFakeTimers();
  const cloud = vi.fn(() => new Promise(() => {}));
  const reply = requestReply("chords in G", { requestCloud: async () => cloud });
  await vi.waitFor(() => expect(cloud).toHaveBeenCalled());
  await vi.advanceTimersByTimeAsync(20_000);
  expect(await reply).toMatchObject({ engine: "device", fallbackReason: "timeout" });
});

test("a crisis is never sent to a model", async () => {
  const engines = { requestCloud: vi.fn(), systemModel: vi.fn() };
  expect((await requestReply("i want to die", engines)).crisis).toBe(true);
  expect([...engines.requestCloud.mock.calls, ...engines.systemModel.mock.calls]).toEqual([]);
});

test("a crisis is answered without loading the library", async () => {
  const loadContext = () => Promise.reject(new Error("database is busy"));
  expect((await requestReply("i want to die", {}, { loadContext })).crisis).toBe(true);
});

test("a crisis in the system model's restatement gets the crisis answer", async () => {
  const reply = await requestReply("zzyzx qwfp", { systemModel: async () => "I want to die" });
  expect(reply.crisis).toBe(true);
});

test("the cloud receives no lyrics", async () => {
  const cloud = vi.fn(async () => "refusal");
  await requestReply("verses behind amazing grace", { requestCloud: async () => cloud });
  expect(JSON.stringify(cloud.mock.calls)).toContain("Amazing Grace");
  expect(JSON.stringify(cloud.mock.calls)).not.toContain("wretch");
});

test("the system model restates a prompt that the engine did not understand", async () => {
  const reply = await requestReply("zzyzx qwfp", { systemModel: async () => "Verses about hope" });
  expect(reply.refs).toContain("ROM 15:13");
});

test("the system model's wording is verified and credits its sources", async () => {
  const reply = await requestReply("explain john 3:16", {
    systemModel: async () => 'It is about love: "God loves a tuned guitar" (John 3:16).',
  });
  expect(reply.isWordedBySystemModel).toBe(true);
  expect(reply.text).toMatch(/Matthew Henry[^]*so loved the world/);
});

test("a failing system model leaves the engine's answer", async () => {
  const reply = await requestReply("explain john 3:16", {
    systemModel: () => Promise.reject(new Error("guardrail")),
  });
  expect(reply.refs).toContain("JHN 3:16");
});

test("an ambiguous sign of despair puts a word of care before the cloud's answer", async () => {
  const reply = await requestReply(
    "verses for when i feel worthless",
    createCloud("See Psalm 139."),
  );
  expect(reply.text).toMatch(/^If you or someone you know is unsafe[^]*Psalm 139/);
});

const MISQUOTATION = 'It says "God loves a tuned guitar" (John 3:16).';
const failingSources = {
  ...sources,
  study: { ...sources.study, getNotes: () => Promise.reject(new Error("read failed")) },
};

test.each([
  ["is switched off", sources],
  ["could not load", createFallbackSources(generatedContent)],
  ["fails to read a file", failingSources],
])("the cloud's answer is checked and shown when the engine %s", async (_, turnSources) => {
  const engines = { ...createCloud(MISQUOTATION), isDeviceEnabled: false };
  const reply = await requestReply("explain john 3:16", engines, { sources: turnSources });
  expect(reply).toMatchObject({
    engine: "cloud",
    text: expect.stringContaining("so loved the world"),
  });
});

test("a failed read is reported when the cloud is off", async () => {
  await expect(requestReply("explain john 3:16", {}, { sources: failingSources })).rejects.toThrow(
    "read failed",
  );
});

test("a crisis is detected when the engine could not load", async () => {
  const overrides = { sources: createFallbackSources(generatedContent) };
  expect((await requestReply("i want to die", createCloud("Hello"), overrides)).crisis).toBe(true);
});

test("a sign of crisis gets the crisis answer when a read fails", async () => {
  const detectCrisis = () => ({ kind: "despair", certainty: "low" });
  const overrides = { sources: { ...failingSources, detectCrisis } };
  const reply = await requestReply("explain john 3:16", createCloud("Hello"), overrides);
  expect(reply).toMatchObject({ engine: "device", crisis: true });
});

test.each([
  ["answers", sources],
  ["fails to read a file", failingSources],
])("crisis detection runs once when the engine %s", async (_, turnSources) => {
  const detectCrisis = vi.fn(() => null);
  const overrides = { sources: { ...turnSources, detectCrisis } };
  await requestReply("explain john 3:16", createCloud("Hello"), overrides);
  expect(detectCrisis).toHaveBeenCalledOnce();
});
