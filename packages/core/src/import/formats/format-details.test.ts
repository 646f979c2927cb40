import { expect, test } from "vitest";
import { createDocx, createPptx, createZip } from "@/dev/import/binary-fixtures";
import { getDraftLabels, getDraftLines, importDraft, importDrafts } from "@/dev/import/run-import";
import {
  CHORD_TEXT_FIXTURES,
  CHORDED_VERSE,
  LYRIC_TEXT_FIXTURES,
  VERSE,
} from "@/dev/import/text-fixtures";
import { convertRtfToText } from "../parsers/rtf";
import { convertNotesToSections } from "../parsers/score-lyrics";
import { convertSlideGroup } from "../parsers/slide-groups";

test.each(["songselect-text", "songselect-text-2023", "songselect-usr"])(
  "%s keeps the copyright and the song number",
  async (name) => {
    const { body } = (await importDraft(LYRIC_TEXT_FIXTURES[name])).fields;
    expect(body.split("\n")).toEqual(
      expect.arrayContaining(["{ccli: 22025}", "{copyright: © Public Domain}"]),
    );
  },
);

test("a localised SongSelect footer in ChordPro is not lyrics", async () => {
  const draft = await importDraft(
    "{title: Lied}\n[G]Lobe den Herren\n\nCCLI-Liednummer 123\nCCLI-Lizenznummer 456",
  );
  expect(draft.fields.body).toBe("{ccli: 123}\n\n[G]Lobe den Herren");
});

test.each([
  ["ChordPro with new_song", CHORD_TEXT_FIXTURES.chordpro, "{new_song}\n"],
  ["ChordPro joined end to end", CHORD_TEXT_FIXTURES.chordpro, ""],
  ["ABC", CHORD_TEXT_FIXTURES.abc, "\n"],
  ["SongPro", LYRIC_TEXT_FIXTURES["songpro-export"], ""],
  ["Lyrix", LYRIC_TEXT_FIXTURES.lyrix, ""],
  ["ZionWorx", LYRIC_TEXT_FIXTURES.zionworx, ""],
])("reads each song of %s", async (_, text, separator) => {
  expect(await importDrafts({ songs: text + separator + text })).toHaveLength(2);
});

test("an ABC block inside ChordPro is not lyrics", async () => {
  const draft = await importDraft(
    "{title: Tune}\n{start_of_abc}\nX: 1\nK: G\nG A B\n{end_of_abc}\n[G]Sing",
  );
  expect(getDraftLines(draft)).toEqual(["[G]Sing"]);
});

test("OpenSong padding is removed and a bar breaks the line", async () => {
  const draft = await importDraft(
    "<song><lyrics>.    G       C\n A___mazing|How sweet</lyrics></song>",
  );
  expect(getDraftLines(draft)).toEqual(["A[G]mazing", "H[C]ow sweet"]);
});

test("OpenLyrics 0.9 chords are built from root, structure and bass", async () => {
  const text = CHORD_TEXT_FIXTURES.openlyrics.replace(
    'root="G"',
    'root="E" structure="m3-5-m7" bass="B"',
  );
  expect(getDraftLines(await importDraft(text))[0]).toContain("[Em7/B]");
});

test("SongBeamer flats and naturals become chord accidentals", async () => {
  const draft = await importDraft(
    `#Title=Lied\n#Chords=${btoa("0,0,B=m7\r5,0,Gm/B<\r")}\n---\nLobe den Herren`,
  );
  expect(getDraftLines(draft)).toEqual(["[Bm7]Lobe [Gm/Bb]den Herren"]);
});

test("a second SongBeamer language becomes the translation", async () => {
  const draft = await importDraft("#LangCount=2\n#Title=Lied\n---\nStille Nacht\nSilent night");
  expect(draft.fields.body).toBe("Stille Nacht\n{x_translation: Silent night}");
});

const SINGING_THE_FAITH_TEXT =
  "\n1   To God be the glory,\n    so loved he the world\n\n      Praise the Lord\n\nFanny Crosby\n\nReproduced from Singing the Faith Electronic Words Edition, number 94";

test("Singing the Faith takes its fields from the first line and the footer", async () => {
  expect((await importDraft(SINGING_THE_FAITH_TEXT)).fields).toMatchObject({
    title: "To God be the glory",
    artist: "Fanny Crosby",
    hymnNumber: "Singing the Faith 94",
  });
});

test("an indented stanza of Singing the Faith is the chorus", async () => {
  expect(getDraftLabels(await importDraft(SINGING_THE_FAITH_TEXT))).toEqual(["Verse 1", "Chorus"]);
});

test("a SongbookPro song in a minor key takes its mode from the chords", async () => {
  const songs = [{ name: "Song", key: 10, content: "[Em]O [Am]come, [B7]O [Em]come" }];
  expect(
    (await importDraft(createZip({ "dataFile.txt": JSON.stringify({ songs }) }))).fields.key,
  ).toBe("Em");
});

test("RTF bytes are decoded in the character set of their font", () => {
  expect(
    convertRtfToText(
      String.raw`{\rtf1{\fonttbl{\f0 Arial;}{\f1\fcharset204 Arial;}}\f0 \'e4 \f1 \'e4}`,
    ),
  ).toBe("ä д");
});

test("Word chords that were aligned by eye land on the syllables below them", async () => {
  const docx = createDocx(
    [`  G${" ".repeat(31)}C${" ".repeat(15)}G`, "Amazing grace, how sweet the sound"],
    "Arial",
  );
  expect(getDraftLines(await importDraft(docx))).toEqual([
    "A[G]mazing grace, how [C]sweet the [G]sound",
  ]);
});

test("a Word service sheet gives its songs without the running order", async () => {
  const songLines = ["", "Verse 1", ...CHORDED_VERSE.split("\n"), ""];
  const docx = createDocx(
    [
      "*Order of Service",
      "Welcome",
      "Sermon",
      "",
      "*First Song",
      ...songLines,
      "*Second Song",
      ...songLines,
    ],
    "Arial",
  );
  expect((await importDrafts({ docx })).map(({ fields }) => fields.title)).toEqual([
    "First Song",
    "Second Song",
  ]);
});

test("each numbered title slide starts a song", async () => {
  const drafts = await importDrafts({
    pptx: createPptx(["B 12:\nधन्यवाद", VERSE, "C064\nस्तुति", VERSE]),
  });
  expect(drafts.map(({ fields }) => [fields.hymnNumber, fields.title])).toEqual([
    ["Bhajan 12", "धन्यवाद"],
    ["Chorus 64", "स्तुति"],
  ]);
});

test("an HTML table of chords above syllables is one line", async () => {
  const html =
    "<html><title>Song</title><table><tr><td></td><td>G</td></tr><tr><td>A</td><td>mazing</td></tr></table></html>";
  expect((await importDraft(html)).fields).toMatchObject({ title: "Song", body: "A[G]mazing" });
});

test("stacked ABC lyrics become verses that share the chords", async () => {
  const draft = await importDraft(
    'X:1\nT:Hymn\nK:Em\n"Em"E F "B7"G A|\nw:1.~Ho-ly, ho-ly\nw:2.~On-ly Thou art',
  );
  expect(getDraftLines(draft)).toEqual(["[Em]Holy, [B7]holy", "[Em]Only [B7]Thou art"]);
});

test("ChordPro settings in a subtitle or a plain line become fields", async () => {
  const draft = await importDraft("{t: Song}\n{st: Key of A}\nTempo: 72\n[A]Sing");
  expect(draft.fields).toMatchObject({ artist: null, key: "A", tempo: 72, body: "[A]Sing" });
});

test("the chords of a ChordPro intro comment can be transposed", async () => {
  expect(getDraftLines(await importDraft("{c: Intro: G C}\n\n[G]Sing"))).toEqual([
    "[G] [C]",
    "[G]Sing",
  ]);
});

test("an HTML title element takes precedence over the site's heading", async () => {
  const { fields } = await importDraft(
    `<html><head><title>Amazing Grace | Our Church</title></head><body><h1>Song Sheets</h1><pre>Amazing Grace\n\n${CHORDED_VERSE}</pre></body></html>`,
  );
  expect(fields.title).toBe("Amazing Grace");
});

test("a slide's line of punctuation is dropped", () => {
  expect(convertSlideGroup("Verse 1", [{ label: "", text: `.\n${VERSE}` }])).toEqual([
    { label: "Verse 1", text: VERSE },
  ]);
});

test("a German noun does not start a line of a score's lyrics", () => {
  const lines = ["Nun danket alle unserem guten Gott,", "mit Herzen und mit Mund und Händen"];
  const notes = lines
    .join(" ")
    .split(" ")
    .map((word) => ({ chords: "", syllables: [`${word} `] }));
  expect(convertNotesToSections(notes)[0].text).toBe(lines.join("\n"));
});
