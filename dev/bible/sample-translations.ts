import type { Bible, BookListing } from "@worship/core/bible/bible";
import { createBundledBible } from "@worship/core/bible/bundled-bible";
import { generatedContent } from "@/scripts/content/generated-content";

export type SampleText = Pick<Bible, "listBooks" | "readChapter">;

export interface SampleTranslation {
  readonly id: string;
  readonly name: string;
  readonly shortName: string;
  readonly language: string;
  readonly languageName: string;
  readonly languageEnglishName: string;
  readonly textDirection: "ltr" | "rtl";
  readonly text: SampleText;
  /** How the server fails for this translation. */
  readonly fault?: "html-page" | "dropped-connection" | "missing-book";
}

const ENGLISH = {
  language: "eng",
  languageName: "English",
  languageEnglishName: "English",
  textDirection: "ltr",
} as const;

/** A partial Bible that holds only Psalm 117, so its chapters do not start at 1. */
function createPsalm117(bookName: string, texts: readonly string[]): SampleText {
  const listing: BookListing = { code: "PSA", name: bookName, firstChapter: 117, lastChapter: 117 };
  return {
    listBooks: async () => [listing],
    readChapter: async () => texts.map((text, index) => ({ verse: index + 1, text })),
  };
}

/** Psalms 117 to 146 of `source`, which the Septuagint numbers 116 to 145. */
function createSeptuagintPsalms(source: Bible): SampleText {
  return {
    listBooks: async () => [{ code: "PSA", name: "Psalms", firstChapter: 116, lastChapter: 145 }],
    readChapter: ({ book, chapter }) => source.readChapter({ book, chapter: chapter + 1 }),
  };
}

export function createSampleTranslations(): SampleTranslation[] {
  const asv = createBundledBible(generatedContent, "ASV");
  const gospels: SampleText = {
    ...asv,
    listBooks: async () =>
      (await asv.listBooks()).filter(({ code }) => code === "MRK" || code === "JHN"),
  };
  return [
    { ...ENGLISH, id: "eng_whole", shortName: "WHL", name: "Whole sample (ASV text)", text: asv },
    { ...ENGLISH, id: "eng_gospels", shortName: "GSP", name: "Two Gospels sample", text: gospels },
    {
      ...ENGLISH,
      id: "eng_septuagint",
      shortName: "SEP",
      name: "Septuagint numbering sample",
      text: createSeptuagintPsalms(asv),
    },
    {
      ...ENGLISH,
      id: "eng_html",
      shortName: "HTM",
      name: "Error page sample",
      text: gospels,
      fault: "html-page",
    },
    {
      ...ENGLISH,
      id: "eng_dropped",
      shortName: "DRP",
      name: "Dropped connection sample",
      text: gospels,
      fault: "dropped-connection",
    },
    {
      ...ENGLISH,
      id: "eng_incomplete",
      shortName: "INC",
      name: "Missing book sample",
      text: gospels,
      fault: "missing-book",
    },
    {
      id: "hin_sample",
      shortName: "HIN",
      name: "हिन्दी नमूना",
      language: "hin",
      languageName: "हिन्दी",
      languageEnglishName: "Hindi",
      textDirection: "ltr",
      text: createPsalm117("भजन संहिता", [
        "हे जाति जाति के सब लोगो, यहोवा की स्तुति करो!",
        "क्योंकि उसकी करुणा हमारे ऊपर प्रबल हुई है।",
      ]),
    },
    {
      id: "heb_sample",
      shortName: "HEB",
      name: "דוגמה בעברית",
      language: "heb",
      languageName: "עברית",
      languageEnglishName: "Hebrew",
      textDirection: "rtl",
      text: createPsalm117("תהילים", [
        "הללו את יהוה כל גוים, שבחוהו כל האמים.",
        "כי גבר עלינו חסדו, ואמת יהוה לעולם, הללו יה.",
      ]),
    },
  ];
}
