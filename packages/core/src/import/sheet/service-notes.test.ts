import { describe, expect, test } from "vitest";
import { getDraftLines, importDraft, importDrafts } from "@/dev/import/run-import";
import { CHORDED_VERSE } from "@/dev/import/text-fixtures";

const FIRST_SONG = `Amazing Grace\n\nVerse 1\n${CHORDED_VERSE}`;
const SECOND_SONG = "Silent Night\n\nVerse 1\n[C]Silent night, holy night\n[G]All is calm";
const LONG_LINE =
  "Grace is not earned by anything that we have done, and so we come this morning with empty hands and with thankful hearts.";

function importSheet(textBetweenSongs) {
  return importDrafts({ "set.txt": `${FIRST_SONG}\n\n${textBetweenSongs}\n\f${SECOND_SONG}` });
}

describe.each([
  ["a reading", "Eph 2:8-9\nFor by grace are ye saved through faith"],
  ["a Nepali reading", "यूहन्ना ३:१६\nपरमेश्वरले संसारलाई प्रेम गर्नुभयो"],
  ["a prayer", "Prayer:\nFor the sick"],
  ["a paragraph", LONG_LINE],
])("%s between two songs", (_, notes) => {
  test("is no part of the song above it", async () => {
    const [song] = await importSheet(notes);
    expect(getDraftLines(song).join("\n")).toBe(CHORDED_VERSE);
  });

  test("is held for review in a draft of its own", async () => {
    expect((await importSheet(notes))[2]).toMatchObject({
      sourceText: notes,
      warnings: [{ code: "unlikely-song" }],
    });
  });
});

test.each(["Verse 2\n", "2. "])("a long line after %j stays in its song", async (label) => {
  const [song] = await importSheet(label + LONG_LINE);
  expect(getDraftLines(song)).toContain(LONG_LINE);
});

test("a psalm with numbered verses is held for review", async () => {
  const { warnings } = await importDraft(
    "PSALM 23\n\nThe Lord is my shepherd\n2 He maketh me to lie down\n3 He restoreth my soul\n4 I will fear no evil",
  );
  expect(warnings).toMatchObject([{ code: "unlikely-song" }]);
});
