import { expect, test } from "vitest";
import { importDrafts } from "@/dev/import/run-import";
import { EMPTY_SONG_FIELDS } from "../songs/song";
import { deriveCorrections } from "./corrections";

const deriveFromEdit = (name, before, after) =>
  deriveCorrections(
    { ...EMPTY_SONG_FIELDS, [name]: before },
    { ...EMPTY_SONG_FIELDS, [name]: after },
  );

test.each([
  ["body", "Praise the Lcrd, my soul", "Praise the Lord, my soul", "word", "Lcrd", "Lord"],
  ["body", "मेरो येसू राजा", "मेरो येशू राजा", "word", "येसू", "येशू"],
  ["body", "[G]Praise [Enn]Him", "[G]Praise [Em]Him", "chord", "Enn", "Em"],
  ["body", "Refrain 1\nPraise Him", "Chorus 1\nPraise Him", "label", "Refrain", "Chorus"],
  ["body", "Praise Him\n\nHill Church songbook", "Praise Him", "line", "Hill Church songbook", ""],
  ["artist", "J. Newton", "John Newton", "artist", "J. Newton", "John Newton"],
  ["hymnNumber", "Bh 12", "Bhajan 12", "hymnSeries", "Bh", "Bhajan"],
])("learns from the %s edit of %j to %j", (name, draftValue, savedValue, field, before, after) => {
  expect(deriveFromEdit(name, draftValue, savedValue)).toEqual([{ field, before, after }]);
});

test.each([
  ["another chord", "body", "[G]Praise [C]Him", "[G]Praise [Am]Him"],
  ["another real word", "body", "I will love for You", "I will live for You"],
  ["another inflection", "body", "The rivers flow", "The river flow"],
  [
    "a word that stays elsewhere",
    "body",
    "Hosana in the highest Hosana",
    "Hosanna in the highest Hosana",
  ],
  ["another kind of section", "body", "Verse\nPraise Him", "Chorus\nPraise Him"],
  ["a removed inner line", "body", "Praise Him\nAll creatures\nAmen", "Praise Him\nAmen"],
  ["another artist", "artist", "Traditional", "John Newton"],
  ["another series", "hymnNumber", "Bhajan 12", "Chorus 12"],
])("learns nothing from %s", (_, name, draftValue, savedValue) => {
  expect(deriveFromEdit(name, draftValue, savedValue)).toEqual([]);
});

test("corrects a whole word across a chord and records the change", async () => {
  const corrections = [{ field: "word", before: "Arnazing", after: "Amazing" }];
  const [draft] = await importDrafts({ song: "A[G]rnazing grace, Arnazingly" }, { corrections });
  expect(draft).toMatchObject({
    fields: { body: "A[G]mazing grace, Arnazingly" },
    changes: [{ reason: "correction", before: "Arnazing", after: "Amazing" }],
  });
});
