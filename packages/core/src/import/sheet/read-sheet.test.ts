import { expect, test } from "vitest";
import { nodeReaders } from "@/dev/import/node-readers";
import { getDraftLabels, getDraftLines, importDraft, importDrafts } from "@/dev/import/run-import";
import {
  CHORDED_LINE,
  CHORDED_VERSE,
  FIRST_LINE,
  SECOND_LINE,
  SHEET_LINES,
  VERSE,
} from "@/dev/import/text-fixtures";

function importPages(text, isRecognized = false) {
  const readers = { ...nodeReaders, readPdf: async () => ({ text, isRecognized }) };
  return importDrafts({ "scan.pdf": "%PDF-1.7" }, { readers });
}

test.each([
  ["Key - G | Tempo - 72 | Time - 3/4", { key: "G", tempo: 72, timeSig: "3/4" }],
  ["Key of Em · 84 BPM · Bhajan 397", { key: "Em", tempo: 84, hymnNumber: "Bhajan 397" }],
  ["72 BPM in 3/4", { artist: null, tempo: 72, timeSig: "3/4" }],
  ["John Newton - Key of G", { artist: "John Newton", key: "G" }],
  ["Scale: D   Beat: 6/8", { key: "D", timeSig: "6/8" }],
  ["Capo on 2nd fret", { body: `{capo: 2}\n\n${VERSE}` }],
  ["Capo II", { body: `{capo: 2}\n\n${VERSE}` }],
  ["Key:", { body: VERSE }],
  ["John Newton (1725-1807)", { artist: "John Newton (1725-1807)" }],
  ["Words by John Newton, Music by William Walker", { artist: "John Newton, William Walker" }],
])("reads the header line %j", async (line, expected) => {
  expect((await importDraft(`Amazing Grace\n${line}\n\n${VERSE}`)).fields).toMatchObject({
    title: "Amazing Grace",
    ...expected,
  });
});

test.each([
  "By Your grace I stand",
  "Written by the hand of God",
  "Time is in His hands",
  "Key of David, come",
  "A mighty fortress",
  "Am I a soldier of the cross",
  "Chorus of the angels",
  "10,000 reasons for my heart",
])("keeps the lyric %j", async (line) => {
  expect(getDraftLines(await importDraft(`Song\n\n${VERSE}\n${line}`))).toContain(line);
});

test("a two-line first stanza is not a title and artist", async () => {
  const draft = await importDraft(
    `${VERSE}\n\nI once was lost\nbut now am found`,
    "Be_Still.cho.txt",
  );
  expect([draft.fields.title, getDraftLines(draft)[0]]).toEqual(["Be Still", FIRST_LINE]);
});

test("a sung phrase after 'by' stays in the title", async () => {
  const draft = await importDraft("Saved by Grace\n\nAnd tell the story,\nsaved by grace");
  expect(draft.fields).toMatchObject({ title: "Saved by Grace", artist: null });
});

test("double-spaced chord rows are merged with their lyrics", async () => {
  expect(getDraftLines(await importDraft(SHEET_LINES.join("\n\n")))).toEqual([
    CHORDED_LINE,
    SECOND_LINE,
  ]);
});

test.each([
  "~Verse 1:",
  "**Verse 1**",
  "V1",
  "[Verse 1] - softly",
  "Verse 1: (softly)",
  "[Verse 1: Choir]",
])("reads %j as a label", async (heading) => {
  expect(getDraftLabels(await importDraft(`${heading}\n${CHORDED_VERSE}`))).toEqual(["Verse 1"]);
});

test("a key line inside the song is a key change", async () => {
  const draft = await importDraft("Key: G\n\n[G]Praise God\nKey: A\n[A]Praise Him");
  expect(draft.fields).toMatchObject({ key: "G", body: "[G]Praise God\n{key: A}\n[A]Praise Him" });
});

test("records each dropped page header and footer", async () => {
  const [draft] = await importPages(
    `Amazing Grace\n\n${CHORDED_VERSE}\nPage 1 of 2\fAmazing Grace - 2\n\n${CHORDED_VERSE}\nwww.example.org`,
  );
  expect(draft.changes.map(({ before }) => before)).toEqual([
    "Page 1 of 2",
    "Amazing Grace - 2",
    "www.example.org",
  ]);
});

test("a page with another title starts a song", async () => {
  const drafts = await importPages(
    `First Song\n\nVerse 1\n${CHORDED_VERSE}\fSecond Song\n\nVerse 1\n${CHORDED_VERSE}`,
  );
  expect(drafts.map(({ fields }) => fields.title)).toEqual(["First Song", "Second Song"]);
});

test("the header block of a printed page is not lyrics", async () => {
  const [draft] = await importPages(`अनुग्रह\nan old hymn\nsung slowly\n\n${CHORDED_VERSE}`);
  expect([draft.fields.title, getDraftLines(draft)[0]]).toEqual(["अनुग्रह", CHORDED_LINE]);
});

test("repairs scan errors in recognised text", async () => {
  const [draft] = await importPages("Ern    8b\nPraise the L0rd", true);
  expect(getDraftLines(draft)).toEqual(["[Em]Praise [Bb]the Lord"]);
});

test("records each repaired scan error", async () => {
  const [{ changes }] = await importPages("Ern    8b\nPraise the L0rd", true);
  expect(changes).toMatchObject([
    { before: "Ern", after: "Em" },
    { before: "8b", after: "Bb" },
    { before: "L0rd", after: "Lord" },
  ]);
});

test("leaves the same text alone when it was not recognised", async () => {
  const [draft] = await importPages("[Ern]Praise the [G]L0rd");
  expect(draft.fields.body).toBe("[Ern]Praise the [G]L0rd");
});

test("a first lyric line without chords is not the title", async () => {
  expect(getDraftLines(await importDraft(`${FIRST_LINE}\nG\n${SECOND_LINE}`))[0]).toBe(FIRST_LINE);
});

test("a cue among chords does not make the row a lyric", async () => {
  expect(getDraftLines(await importDraft("G   C   D   hold\nOne two six ten"))).toEqual([
    "[G]One [C]two [D]six [hold]ten",
  ]);
});

test("a list of fingerings is not part of the song", async () => {
  const draft = await importDraft(`Song\n\nChords used:\nG 320003\nC x32010\n\n${CHORDED_VERSE}`);
  expect(getDraftLines(draft)).toEqual([CHORDED_LINE, SECOND_LINE]);
});

test("bare verse numbers leave the lyrics", async () => {
  expect(getDraftLines(await importDraft(`Song\n\n1  ${FIRST_LINE}\n\n2  ${SECOND_LINE}`))).toEqual(
    [FIRST_LINE, SECOND_LINE],
  );
});

test("a rule divides the songs of one text file", async () => {
  const songs = ["First Song", "Second Song"].map((title) => `${title}\n\nVerse 1\n${VERSE}`);
  expect(await importDrafts({ set: songs.join(`\n\n${"=".repeat(32)}\n\n`) })).toHaveLength(2);
});

test("songs that nothing divides get a warning", async () => {
  const { warnings } = await importDraft(`Verse 1\n${CHORDED_VERSE}\n\nVerse 1\n[G]Silent night`);
  expect(warnings).toEqual([{ code: "unlikely-song", lineNumber: 0 }]);
});

test.each(["Amazing Grace By: John Newton", "Amazing Grace      John Newton"])(
  "splits the artist from %j",
  async (line) => {
    expect((await importDraft(`${line}\n\n${VERSE}`)).fields).toMatchObject({
      title: "Amazing Grace",
      artist: "John Newton",
    });
  },
);

test("joins a capital W that a PDF sets apart from its word", async () => {
  const [draft] = await importPages("Verse 1\nW hen I survey the wondrous cross");
  expect(getDraftLines(draft)).toEqual(["When I survey the wondrous cross"]);
});

test("chords beside the title become the first chord row", async () => {
  const draft = await importDraft(`AMAZING GRACE    G C D\n\nVerse 1\n${CHORDED_VERSE}`);
  expect(draft.fields.title).toBe("AMAZING GRACE");
  expect(getDraftLines(draft)[0]).toBe("[G] [C] [D]");
});

test("an artist on the second line leaves the title", async () => {
  const { fields } = await importDraft(`Amazing Grace - John Newton\nJohn Newton\n\n${VERSE}`);
  expect(fields).toMatchObject({ title: "Amazing Grace", artist: "John Newton" });
});
