import { beforeAll, describe, expect, test } from "vitest";
import { CHORD_BINARY_FIXTURES, createLyricBinaryFixtures } from "@/dev/import/binary-fixtures";
import { getDraftLines, importDraft, importDrafts, importFiles } from "@/dev/import/run-import";
import {
  CHORD_TEXT_FIXTURES,
  CHORDED_LINE,
  FIRST_LINE,
  LYRIC_TEXT_FIXTURES,
  SECOND_LINE,
} from "@/dev/import/text-fixtures";
import { createRandom, pickRandom } from "@/dev/testing/seeded-random";

const listFixtures = (contents) => Object.entries(contents).map(([name, song]) => [name, { song }]);
const chordFixtures = listFixtures({ ...CHORD_TEXT_FIXTURES, ...CHORD_BINARY_FIXTURES });
const lyricFixtures = [
  ...listFixtures(LYRIC_TEXT_FIXTURES),
  ...Object.entries(await createLyricBinaryFixtures()),
];
const textFixtures = Object.entries({ ...CHORD_TEXT_FIXTURES, ...LYRIC_TEXT_FIXTURES });

const summarizeDraft = (draft) => [
  draft.fields.title,
  draft.fields.artist,
  draft.fields.key,
  getDraftLines(draft),
  draft.warnings,
];

test.each(chordFixtures)("reads the words and chords of %s", async (_, files) => {
  expect((await importDrafts(files)).map(summarizeDraft)).toEqual([
    ["Amazing Grace", "John Newton", "G", [CHORDED_LINE, SECOND_LINE], []],
  ]);
});

test.each(lyricFixtures)("reads the words of %s", async (_, files) => {
  expect((await importDrafts(files)).map(summarizeDraft)).toEqual([
    ["Amazing Grace", "John Newton", "", [FIRST_LINE, SECOND_LINE], []],
  ]);
});

describe.each(textFixtures)("%s", (_, fixture) => {
  const text = fixture.replace("saved", "savèd");
  let expectedFields;

  beforeAll(async () => {
    expectedFields = (await importDraft(text)).fields;
  });

  test.each([
    ["a byte-order mark", `\uFEFF${text}`],
    ["UTF-16LE", Buffer.from(`\uFEFF${text}`, "utf16le")],
    ["UTF-16BE", Buffer.from(`\uFEFF${text}`, "utf16le").swap16()],
    ["Windows-1252", Buffer.from(text, "latin1")],
    ["CRLF", text.replaceAll("\n", "\r\n")],
    ["CR", text.replaceAll("\n", "\r")],
  ])("with %s gives the clean file's song", async (_, content) => {
    expect((await importDraft(content)).fields).toEqual(expectedFields);
  });
});

test.each([
  ["non-breaking spaces", CHORD_TEXT_FIXTURES["chords-over-lyrics"], / /g, () => "\u00A0"],
  ["tabs", "Song\n\nG       C\nSilent night, holy night", / {7}/g, () => "\t"],
  ["upper-case directives", CHORD_TEXT_FIXTURES.chordpro, /\{\w+/g, (name) => name.toUpperCase()],
  ["semicolons under a CSV header", CHORD_TEXT_FIXTURES["worship-assistant"], /,(?! )/g, () => ";"],
  ["semicolons in a headerless CSV", LYRIC_TEXT_FIXTURES.zionworx, /,(?! )/g, () => ";"],
  [
    "a title row above a CSV header",
    CHORD_TEXT_FIXTURES["worship-assistant"],
    /^/g,
    () => "Our songs\n\n",
  ],
])("a file with %s gives the clean file's song", async (_, text, pattern, replaceMatch) => {
  expect((await importDraft(text.replace(pattern, replaceMatch))).fields).toEqual(
    (await importDraft(text)).fields,
  );
});

function mutateBytes(content, random) {
  const bytes = Buffer.from(content);
  const [start, end] = [random(), random()].sort().map((ratio) => Math.floor(ratio * bytes.length));
  const mutations = [
    () => bytes.subarray(0, end),
    () => Buffer.concat([bytes.subarray(0, start), bytes.subarray(end)]),
    () => Buffer.concat([bytes.subarray(0, end), bytes.subarray(start)]),
    () => bytes.fill(0xff, start, Math.min(start + 4, end)),
    () => bytes.map((byte) => (random() < 0.01 ? Math.floor(random() * 256) : byte)),
  ];
  return pickRandom(mutations, random)();
}

test.each([...chordFixtures, ...lyricFixtures])(
  "each mutated %s file gives a song or a failure that is no programming error",
  async (_, files) => {
    const random = createRandom(4);
    for (let round = 0; round < 30; round++) {
      const entries = Object.entries(files).map(([name, content]) => [
        name,
        mutateBytes(content, random),
      ]);
      const results = await importFiles(Object.fromEntries(entries));
      expect(new Set(results.map(({ sourceIndex }) => sourceIndex)).size).toBe(entries.length);
      expect(
        results.filter(({ message }) => /TypeError|ReferenceError|call stack/.test(message)),
      ).toEqual([]);
    }
  },
);
