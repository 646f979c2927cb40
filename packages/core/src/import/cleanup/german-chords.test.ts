import { expect, test } from "vitest";
import { getDraftLines, importDraft } from "@/dev/import/run-import";

function printChords(chords) {
  return chords.replace(/\S+/g, "[$&]la");
}

test.each([
  ["F B C F", "F Bb C F"],
  ["Es As B7 Es", "Es As Bb7 Es"],
  ["C a d7 G", "C Am Dm7 G"],
  ["D h fis A", "D Hm Fism A"],
])("reads the German chords %j as %j", async (chords, expected) => {
  expect(getDraftLines(await importDraft(printChords(chords)))).toEqual([printChords(expected)]);
});

test.each(["E A B E", "C F B7 Em G", "E H7 A B", "G G/B C Hm D", "g c d g", "G c D Em"])(
  "keeps the chords %j",
  async (chords) => {
    expect(getDraftLines(await importDraft(printChords(chords)))).toEqual([printChords(chords)]);
  },
);

test("converts the stated key with the chords", async () => {
  expect((await importDraft(`{key: B}\n${printChords("B Es F B")}`)).fields.key).toBe("Bb");
});

test("lists each converted chord once", async () => {
  expect((await importDraft(printChords("F B C B F"))).changes).toEqual([
    { reason: "chord-name", before: "B", after: "Bb" },
  ]);
});
