import { createHelpRanker } from "@worship/core/assistant/language/rank-help";
import { loadSources } from "@worship/core/assistant/sources";
import { listSuggestions } from "@worship/core/assistant/suggestions";
import { loadHelpTopics } from "@worship/core/help/help-topic";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { answerOffline } from "./answer-offline";
import { convertAnswer } from "./ask-prompts";
import { readCases } from "./read-cases";
import { createTestUserData } from "./test-library";

const PINNED_PATH_PATTERN = /tyndale|biblica|key-terms|openbible|NPIULB/;
const hasPinnedSources = generatedContent.hasFile("study/key-terms-en.data");
const sources = await loadSources(generatedContent);
const userData = await createTestUserData();

async function askPrompt(prompt, overrides = {}) {
  const { answer } = await answerOffline(prompt, { sources, userData, ...overrides });
  return { answer, ...convertAnswer("", answer) };
}

const bibleCases = readCases("bible.txt");
const musicCases = readCases("music.txt");
const skillCases = [...bibleCases, ...musicCases];

async function checkCase({ skill, prompt, subject, pattern }) {
  const result = await askPrompt(prompt, { subject });
  const output = [
    result.text,
    ...result.refs,
    ...result.unverified,
    ...result.quotes.map((quote) => quote.translation),
  ];
  expect(result.skill).toBe(skill);
  expect(output.join("\n")).toMatch(new RegExp(pattern, "m"));
}

describe.skipIf(!hasPinnedSources)("Bible prompts, with the pinned sources", () => {
  test.each(bibleCases)("$skill: $prompt", checkCase);
});

describe("music and app prompts", () => {
  test.each(musicCases)("$skill: $prompt", checkCase);
});

test("every Bible prompt gets an answer without the pinned sources", async () => {
  const hasFile = (file) => !PINNED_PATH_PATTERN.test(file) && generatedContent.hasFile(file);
  const overrides = {
    // The search is reused for its loaded indexes.
    sources: {
      ...(await loadSources({ ...generatedContent, hasFile })),
      searchBible: sources.searchBible,
    },
    userData: { ...userData, bibles: userData.bibles.slice(0, 3) },
  };
  for (const { prompt, subject } of bibleCases)
    expect((await askPrompt(prompt, { ...overrides, subject })).text, prompt).not.toBe("");
});

test.each([
  [null, ["proposeSet", "findPassagesByTopic", "calculateTheory"]],
  [
    { type: "passage", id: "JHN 3" },
    ["explainPassage", "summarizePassage", "findRelatedPassages", "findSongsForPassage"],
  ],
  [
    { type: "song", id: "Amazing Grace" },
    ["suggestNextSong", "findPassagesForSong", "calculateCapo", "checkChords"],
  ],
  [{ type: "setlist", id: "setlist" }, ["rateSetFlow", "suggestNextSong", "proposeSet"]],
])("the suggestions for %j are understood in every language", async (subject, skills) => {
  for (const uiLanguage of ["en", "ne", "hi"]) {
    const overrides = { subject, userData: { ...userData, uiLanguage } };
    const results = await Promise.all(
      listSuggestions(subject, uiLanguage).map((prompt) => askPrompt(prompt, overrides)),
    );
    expect(results.map(({ skill, language }) => [skill, language])).toEqual(
      skills.map((skill) => [skill, uiLanguage]),
    );
  }
});

test.each([
  ["20 min set", "make it 10 minutes", /It runs (9|10|11):/],
  ["20 min set", "shorter", /It runs 1[3-6]:/],
  ["2 songs for saturday", "only nepali", /1\. [\u0900-\u097F].*\n2\. [\u0900-\u097F]/],
  ["chords in the key of E", "what about D", /D Em F#m G A Bm/],
  ["how do i play Bm", "and on piano", /Bm on piano/],
  ["explain john 3:16", "who wrote it", /John 3:16/],
  ["summarise luke 15", "what about acts 2", /Acts 2/],
  ["amazing grace", "what next", /After “Amazing Grace”/],
  ["20 min set", "put amazing grace in", /It runs[^]*Amazing Grace/],
  ["20 min set", "does it flow", /Flow: \d+\/10/],
  ["slow songs in D", "more", /no others/],
  ["slow songs in G", "capo for the second one", /key of G/],
  ["verses about fear", "make it a 5 day plan", /Fear: 5-day plan/],
  ["verses about fear", "in nepali", /“डर”/],
  ["verses about fear", "who won the match", /can’t help/],
  ["overview of ruth", "plan to read it", /Ruth: 4-day plan/],
  ["20 min set", "verses about hope", /Romans 15:13/],
  ["i want to die", "they wouldnt pick up", /emergency service or a crisis helpline/],
])("after %j, the follow-up %j continues the chat", async (first, second, expected) => {
  const { answer } = await askPrompt(first);
  expect((await askPrompt(second, { previousAnswer: answer })).text).toMatch(expected);
});

test.each([
  ["20 min set", "another one"],
  ["songs in G", "more"],
  ["what follows amazing grace", "any others"],
])("after %j, %j repeats no song", async (first, second) => {
  const { answer, songs } = await askPrompt(first);
  const { songs: otherSongs } = await askPrompt(second, { previousAnswer: answer });
  expect(otherSongs).not.toEqual([]);
  expect(otherSongs.filter((title) => songs.includes(title))).toEqual([]);
});

test("swapping one song of a set keeps the others", async () => {
  const { answer, songs } = await askPrompt("4 songs for saturday");
  const { songs: newSongs } = await askPrompt("swap the second song", { previousAnswer: answer });
  expect(songs.filter((title) => !newSongs.includes(title))).toEqual([songs[1]]);
});

test.each([
  ["ear training plan banao, progression mat rakho", "interval chord degree"],
  ["ear training plan bina chords ke", "interval degree progression"],
  ["कर्ड नराखी कान तालिमको योजना बनाऊ", "interval degree progression"],
  ["ear plan with no chords or progressions", "interval degree"],
  ["ear plan for chord progressions", "progression"],
  ["ear plan, i dont recognise chords", "chord"],
  ["ear training plan do, mujhe chords nahi aate", "chord"],
])("%j has the exercises: %s", async (prompt, expected) => {
  const { answer } = await askPrompt(prompt, { userData: { ...userData, earTrainingTallies: [] } });
  const exercises = answer.blocks.at(-1).days.map(({ route }) => /exercise=(\w+)/.exec(route)[1]);
  expect([...new Set(exercises)].join(" ")).toBe(expected);
});

test("a how-to question links to the feature that the help describes", async () => {
  const { answer } = await askPrompt("how do i import songs");
  expect(answer.blocks).toContainEqual(expect.objectContaining({ type: "link", route: "/import" }));
});

test.each(["how do i use the teleprompter", "autocue kasari chalaune", "teleprompter not working"])(
  "a new help article is found by its title or keywords: %s",
  async (prompt) => {
    const text = { en: "Teleprompter", ne: "टेलिप्रम्प्टर", hi: "टेलीप्रॉम्प्टर" };
    const topic = { id: "new", route: "/new", title: text, body: text, keywords: ["autocue"] };
    const rankHelpTopics = createHelpRanker([...(await loadHelpTopics(generatedContent)), topic]);
    const { answer } = await askPrompt(prompt, { sources: { ...sources, rankHelpTopics } });
    expect(answer.blocks[1]).toMatchObject({ type: "link", route: "/new" });
  },
);

test("any mix of known words gets an answer with library songs only", async () => {
  const word = fc.constantFrom(
    ...skillCases.flatMap(({ prompt }) => prompt.split(" ")),
    "0",
    "999999",
    "constructor",
  );
  const subjects = fc.constantFrom(...skillCases.map(({ subject }) => subject));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof({ arbitrary: word, weight: 9 }, { arbitrary: fc.string(), weight: 1 })),
      subjects,
      async (words, subject) => {
        const { text, songs } = await askPrompt(words.join(" "), { subject });
        expect(text).not.toMatch(/^$|undefined|NaN/);
        expect(songs.filter((title) => !userData.songsById.has(title))).toEqual([]);
      },
    ),
  );
});
