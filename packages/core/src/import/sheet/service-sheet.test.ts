import { expect, test } from "vitest";
import { getDraftLines, importDraft, importDrafts } from "@/dev/import/run-import";
import { CHORDED_VERSE } from "@/dev/import/text-fixtures";

const VERSES = [1, 2, 3, 4, 5].map((number) => `Verse ${number}\n${CHORDED_VERSE}`);
const FIRST_SONG = `Amazing Grace\n${VERSES.join("\n\n")}`;
const SECOND_VERSE = "[C]Silent night, holy night\n[G]All is calm, [C]all is bright";

async function importTitles(text) {
  return (await importDrafts({ "set.txt": text })).map(({ fields }) => fields.title);
}

test.each([
  ["a new first verse", "\n\nSilent night\nVerse 1", "Silent night"],
  ["an intro", "\n\nSilent Night\nIntro: C G", "Silent Night"],
  ["its key", "\nSilent Night (C)", "Silent Night"],
  ["a service label", "\nClosing song: Silent Night\nVerse 1", "Silent Night"],
  ["a cue below it", "\n\nSilent night\nKeys intro\nVerse 1", "Silent night"],
  ["no blank line above it", "\nSilent night\nVerse 1", "Silent night"],
  ["a repetition", "\n\nSilent night\n\fSILENT NIGHT\nVerse 1", "Silent night"],
  ["capitals", "\nSILENT NIGHT\n\nVerse 1", "SILENT NIGHT"],
])("a title with %s starts a song on the same page", async (_, opening, expected) => {
  expect(await importTitles(`${FIRST_SONG}${opening}\n${SECOND_VERSE}`)).toEqual([
    "Amazing Grace",
    expected,
  ]);
});

test("a note above a repeated first verse does not start a song", async () => {
  expect(await importTitles(`${FIRST_SONG}\n\nLadies Only\n${VERSES[0]}`)).toEqual([
    "Amazing Grace",
  ]);
});

test.each(["Hold G X 8 BARS", "CHORUS ALL OUT", "KEY CHANGE AT 3"])(
  "the cue %j at the top of a page does not start a song",
  async (cue) => {
    expect(await importTitles(`${FIRST_SONG}\n\f${cue}\nBridge\n${SECOND_VERSE}`)).toEqual([
      "Amazing Grace",
    ]);
  },
);

test("a cue is not a lyric", async () => {
  expect(getDraftLines(await importDraft(`${FIRST_SONG}\n(Repeat x2)`))).not.toContain(
    "(Repeat x2)",
  );
});

test("the date of a service is not the first song's title", async () => {
  expect(await importTitles(`17 Nov 2024\n\n${FIRST_SONG}`)).toEqual(["Amazing Grace"]);
});

test("notes under the date of a service are held for review", async () => {
  const [notes] = await importDrafts({
    "set.txt": `17 Nov 2024\n\nWelcome\nRead the psalm\nPray together\n\n${FIRST_SONG}`,
  });
  expect(notes.warnings).toEqual([{ code: "unlikely-song", lineNumber: 0 }]);
});
