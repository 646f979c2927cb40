import { selectBlocks } from "@worship/core/assistant/answer";
import { loadSources } from "@worship/core/assistant/sources";
import fc from "fast-check";
import { expect, test } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { createTestSong } from "../testing/sample-songs";
import { answerOffline } from "./answer-offline";
import { createTestUserData, createUserData } from "./test-library";

const sources = await loadSources(generatedContent);
const testUserData = await createTestUserData();

async function requestSet(prompt, userData = testUserData) {
  const { answer } = await answerOffline(prompt, { sources, userData });
  const entries = selectBlocks(answer.blocks, "songs")[0]?.songs ?? [];
  return {
    text: answer.blocks[0].text,
    songs: entries.map(({ id }) => userData.songsById.get(id)),
  };
}

test("a set is within 10% of the time exactly when some choice of songs is", async () => {
  const song = fc.record({
    durationSec: fc.integer({ min: 30, max: 900 }),
    tempo: fc.integer({ min: 50, max: 150 }),
  });
  const shape = fc.constantFrom("", "start fast end slow", "3 songs");
  await fc.assert(
    fc.asyncProperty(
      fc.array(song, { maxLength: 9 }),
      fc.integer({ min: 1, max: 45 }),
      shape,
      async (library, minutes, condition) => {
        const isFit = (totalSec) => Math.abs(totalSec - minutes * 60) <= minutes * 6;
        const subsetTotals = library.reduce(
          (totals, { durationSec }) => [...totals, ...totals.map((total) => total + durationSec)],
          [0],
        );
        const userData = createUserData(
          library.map(({ durationSec, tempo }, index) =>
            createTestSong({
              id: `${index}`,
              title: `Tune ${index}`,
              tempo,
              body: `{duration: ${durationSec}}`,
            }),
          ),
        );
        const { songs } = await requestSet(`${minutes} minute set, ${condition}`, userData);
        expect(new Set(songs).size).toBe(songs.length);
        expect(isFit(songs.reduce((sum, { durationSec }) => sum + durationSec, 0))).toBe(
          subsetTotals.some(isFit),
        );
      },
    ),
  );
});

test("a time that the library cannot fill is reported", async () => {
  expect((await requestSet("30 minutes of nepali songs")).text).toContain("cannot fill 30 minutes");
});

test("a set that is too short takes no song outside the conditions", async () => {
  const { songs } = await requestSet("30 minutes of nepali songs");
  expect(songs.map(({ language }) => language)).toEqual(["ne", "ne", "ne"]);
});

test.each(["start fast end slow", "fast start, slow ending", "upbeat then quiet"])(
  "%s sets the tempo shape",
  async (shape) => {
    const { songs } = await requestSet(`20 min set ${shape}`);
    expect(songs[0].tempo).toBeGreaterThanOrEqual(108);
    expect(songs.at(-1).tempo).toBeLessThanOrEqual(80);
  },
);

test("named songs take the positions asked for", async () => {
  const { songs } = await requestSet(
    "5 songs, open with abide with me and close with joy to the world",
  );
  expect([songs[0].title, songs.at(-1).title]).toEqual(["Abide with Me", "Joy to the World"]);
});

test.each(["8 christmas songs without silent night", "8 christmas geet, silent night bahek"])(
  "%s leaves the song out",
  async (prompt) => {
    const titles = (await requestSet(prompt)).songs.map(({ title }) => title);
    expect(titles).toContain("Joy to the World");
    expect(titles).not.toContain("Silent Night");
  },
);

test.each([
  ["2 nepali and 2 english songs", "en en ne ne"],
  ["3 songs, 1 hindi and 2 nepali", "hi ne ne"],
])("%s has that many of each language", async (prompt, expected) => {
  const { songs } = await requestSet(prompt);
  expect(
    songs
      .map(({ language }) => language)
      .sort()
      .join(" "),
  ).toBe(expected);
});

test.each([
  ["15 min, nothing above 90 bpm", 0, 90],
  ["15 mins high energy", 108, Infinity],
])("%s keeps every tempo from %d to %d", async (prompt, minTempo, maxTempo) => {
  const { songs } = await requestSet(prompt);
  expect(songs).not.toEqual([]);
  expect(songs.filter(({ tempo }) => tempo < minTempo || tempo > maxTempo)).toEqual([]);
});

test("a negation covers each key of a list", async () => {
  const { songs } = await requestSet("30 min, nothing in G or F");
  expect(songs).not.toEqual([]);
  expect(songs.filter(({ key }) => key === "G" || key === "F")).toEqual([]);
});
