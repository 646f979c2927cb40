import { expect, test } from "vitest";
import { getDraftLabels, getDraftLines, importDraft } from "@/dev/import/run-import";
import { CHORDED_VERSE, VERSE } from "@/dev/import/text-fixtures";

const NEPALI_STANZA = "येशू मेरो मित्र हुन्\nम उहाँलाई भज्छु";
const CHORUS = "Praise the Lord\nPraise His name";

test("marks only the values that the file does not state", async () => {
  const { guessedFields } = await importDraft(`{title: Song}\n{tempo: 72}\n${CHORDED_VERSE}`);
  expect(guessedFields).toEqual(["key", "language"]);
});

test("warns when the chords are not in the stated key", async () => {
  const { warnings } = await importDraft("{key: Eb}\n[G]Praise [C]God [D]from [G]whom");
  expect(warnings).toEqual([{ code: "key-mismatch", lineNumber: 0 }]);
});

test("a sounding key above a capo is replaced by the key of the written chords", async () => {
  const draft = await importDraft("{key: Bb}\n{capo: 3}\n[G]Praise [C]God [D]from [G]whom");
  expect(draft).toMatchObject({ fields: { key: "G" }, warnings: [] });
});

test.each([
  ["Bhajan 397(Yeshu Mitra)", "Yeshu Mitra", "Bhajan 397"],
  ["C064 - yogye", "yogye", "Chorus 64"],
  ["yeshu (Blessed) - B281", "yeshu (Blessed)", "Bhajan 281"],
  ["भजन नं. १२ धन्यवाद", "धन्यवाद", "Bhajan 12"],
  ["Bal Chorus 7: Sano", "Sano", "Bal Chorus 7"],
  ["12. Stuti", "Stuti", "12"],
  ["10000 Reasons", "10000 Reasons", null],
  ["Psalm 23", "Psalm 23", null],
])("splits the title %j", async (text, title, hymnNumber) => {
  expect((await importDraft(`{title: ${text}}\n${NEPALI_STANZA}`)).fields).toMatchObject({
    title,
    hymnNumber,
  });
});

test("a file named by its number is titled by its first line", async () => {
  expect((await importDraft(NEPALI_STANZA, "B503.txt")).fields).toMatchObject({
    title: "येशू मेरो मित्र हुन्",
    hymnNumber: "Bhajan 503",
  });
});

test.each([
  [NEPALI_STANZA, "ne"],
  ["yeshu mero mitra, timro naam sadhai", "ne"],
  ["यीशु तू मेरा है", "hi"],
  ["Lobe den Herren, mein Gott, und ich will dir singen", "de"],
  [VERSE, "en"],
])("guesses the language of %j", async (text, expected) => {
  expect((await importDraft(text)).fields.language).toBe(expected);
});

test("Nepali marks become labels and leave the lyrics", async () => {
  const draft = await importDraft("१. [G]येशू मेरो\nमित्र हुन्\nको. धन्यवाद (२)\n२. उहाँको नाम");
  expect([getDraftLabels(draft), getDraftLines(draft)]).toEqual([
    ["Verse 1", "Chorus", "Verse 2"],
    ["[G]येशू मेरो", "मित्र हुन्", "धन्यवाद (२)", "उहाँको नाम"],
  ]);
});

test("the sung order follows a verse that a chorus mark renames", async () => {
  const draft = await importDraft(
    "{x_order: V1 V2 V3 V2}\nVerse 1\n१. एक\nVerse 2\nकोः दुई\nVerse 3\n२. तीन",
  );
  expect(draft.fields.body).toContain("{x_order: Verse 1, Chorus, Verse 2, Chorus}");
});

test("the one unnumbered stanza of a hymn is its chorus", async () => {
  expect(getDraftLabels(await importDraft(`1. ${VERSE}\n\n${CHORUS}\n\n2. ${VERSE}`))).toEqual([
    "Verse 1",
    "Chorus",
    "Verse 2",
  ]);
});

test("a repeated stanza is the chorus", async () => {
  const draft = await importDraft([VERSE, CHORUS, NEPALI_STANZA, CHORUS].join("\n\n"));
  expect(getDraftLabels(draft)).toEqual(["Verse 1", "Chorus", "Verse 2", "Chorus"]);
});

test.each(["[G}", "{G]", "[[G]", "[G]]"])("repairs and records the bracket %j", async (before) => {
  const draft = await importDraft(`{title: Song}\nA${before}mazing [C]grace`);
  expect(draft.changes).toEqual([{ reason: "bracket", before, after: "[G]" }]);
});

test("warns of text that was decoded wrongly before it was saved", async () => {
  expect((await importDraft("[G]Itâ€™s grace")).warnings).toEqual([
    { code: "garbled-text", lineNumber: 1 },
  ]);
});

test("offers a Preeti song in Unicode with its chords and labels", async () => {
  const { preetiFields } = await importDraft(
    "wGojfb k|e'\n\n!= [G]o]z\" d]/f] [C]ldq\nsf]= :t'lt dlxdf xfdL\n#= k|fy{gf u/f}+",
  );
  expect([
    preetiFields.title,
    preetiFields.language,
    getDraftLabels({ fields: preetiFields }),
    getDraftLines({ fields: preetiFields }),
  ]).toEqual([
    "धन्यवाद प्रभु",
    "ne",
    ["Verse 1", "Chorus", "Verse 3"],
    ["[G]येशू मेरो [C]मित्र", "स्तुति महिमा हामी", "प्रार्थना गरौं"],
  ]);
});

test("warns of a misspelled chord, which would not transpose", async () => {
  const draft = await importDraft("{title: Grace}\n[G]Amazing grace\nHow [Camj7]sweet [End]");
  expect(draft.warnings).toEqual([{ code: "unknown-chord", lineNumber: 2 }]);
});

test("warns of a short memo", async () => {
  const draft = await importDraft("Hello team\n\nWe start at 7pm\nBring your own stand");
  expect(draft.warnings).toEqual([{ code: "unlikely-song", lineNumber: 0 }]);
});

test.each([
  ["ChordPro", "{title: Grace}\n[: Amazing grace :] x2"],
  ["OpenSong", "<song><title>Grace</title><lyrics>[V1]\n [: Amazing grace :] x2</lyrics></song>"],
])("keeps the words between repeat brackets in %s", async (_, text) => {
  expect(getDraftLines(await importDraft(text))).toEqual(["/: Amazing grace :/ x2"]);
});

test("separates adjacent chords in an OpenSong chord row", async () => {
  const draft = await importDraft("<song><lyrics>.GCD\n Amazing grace</lyrics></song>");
  expect(getDraftLines(draft)).toEqual(["[G C D]Amazing grace"]);
});

test("reads text with one stray control character", async () => {
  const draft = await importDraft(`${"[G]Amazing grace, how sweet the sound\n".repeat(4)}\x19`);
  expect(getDraftLines(draft)).toHaveLength(4);
});

test.each([
  ["Verse: 1", "Verse 1"],
  ["2 Verse:", "Verse 2"],
  ["Verse one:", "Verse one"],
  ["INTRO: x2", "INTRO x2"],
  ["CHORUSx2", "CHORUSx2"],
  ["Chorus soft", "Chorus soft"],
])("reads the heading %j", async (heading, expected) => {
  expect(getDraftLabels(await importDraft(`Grace\n\n${heading}\n[G]Amazing grace`))).toEqual([
    expected,
  ]);
});

test.each([
  ["Amazing Grace - John Newton.txt", "Amazing Grace", "John Newton"],
  ["Amazing Grace - Acoustic.txt", "Amazing Grace - Acoustic", null],
  ["Amazing Grace in G.txt", "Amazing Grace", null],
  ["Plan B.txt", "Plan B", null],
])("reads the title and artist of the file name %j", async (name, title, artist) => {
  expect((await importDraft(CHORDED_VERSE, name)).fields).toMatchObject({ title, artist });
});

test("warns of a chord row that stayed text", async () => {
  const draft = await importDraft(`${CHORDED_VERSE}\nsoft G D then stop Em C`);
  expect(draft.warnings).toEqual([{ code: "unknown-chord", lineNumber: 3 }]);
});

test("warns of a file with one untitled line", async () => {
  expect((await importDraft("Ask about the projector")).warnings).toEqual([
    { code: "unlikely-song", lineNumber: 0 },
  ]);
});

test("an OpenSong chord row without its dot is not the lyric of the row above", async () => {
  const draft = await importDraft("<song><lyrics>.G D\n Em C</lyrics></song>");
  expect(getDraftLines(draft)).toEqual(["[G] [D]", "[Em] [C]"]);
});

test("a decomposed accent takes no column", async () => {
  const draft = await importDraft("G     C\nKönig Jesus".normalize("NFD"));
  expect(getDraftLines(draft)).toEqual(["[G]König [C]Jesus"]);
});

test.each(["Praise Him all creatures Em here below", "Praise Him all creatures 4C here below"])(
  "warns of the chord among the words of %j",
  async (line) => {
    const { warnings } = await importDraft(`{title: Song}\n[G]Praise God\n${line}`);
    expect(warnings).toEqual([{ code: "unknown-chord", lineNumber: 2 }]);
  },
);

test.each(["A mighty fortress", "The great I Am", "Em nome de Jesus", "Es ist ein Ros"])(
  "%j holds no stray chord",
  async (line) => {
    const { warnings } = await importDraft(`{title: Song}\n[G]Praise God\n${line}`);
    expect(warnings).toEqual([]);
  },
);

test.each([
  [
    "a Bible reading",
    "Psalm 150\n1 Praise the Lord\n2 Praise Him for His acts\n3 Praise Him with harp",
  ],
  ["a heading of another column", "Praise Him all creatures here below Verse 2:"],
])("warns of %s among the lyrics", async (_, text) => {
  const { warnings } = await importDraft(`{title: Song}\n${CHORDED_VERSE}\n\n${text}`);
  expect(warnings).toEqual([{ code: "unlikely-song", lineNumber: 0 }]);
});

test("a line that names the singers is a comment", async () => {
  const { fields } = await importDraft(`{title: Song}\n(Men + Women)\n${VERSE}`);
  expect(fields.body).toBe(`{comment: Men + Women}\n${VERSE}`);
});
