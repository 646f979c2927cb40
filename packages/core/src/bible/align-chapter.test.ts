import { describe, expect, it } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { hasUnmappedNumbering, readAlignedChapter } from "./align-chapter";
import { BOOKS } from "./books";
import { createBundledBible, getSearchIndexPath, listBundledTranslations } from "./bundled-bible";
import { decodeReference } from "./reference";

/** Returns the verse numbers in each cell of the row that holds `referenceCode`. */
async function readRowLabels(translationIds, referenceCode) {
  const reference = decodeReference(referenceCode);
  const rows = await readAlignedChapter(
    translationIds.map((id) => createBundledBible(generatedContent, id)),
    reference,
  );
  const { cells } = rows.find(({ endVerse }) => endVerse >= reference.verse);
  return cells.map((cell) =>
    cell
      .map(({ otherChapter, verse }) => (otherChapter ? `${otherChapter}:${verse}` : verse))
      .join(),
  );
}

it.each([
  ["LUK 17:36", ["", "36"]],
  ["LUK 17:37", ["37", "37"]],
  ["ROM 14:24", ["24", "16:25"]],
  ["ROM 16:27", ["14:26", "27"]],
])("aligns %s of the WEB with the KJV", async (referenceCode, expected) =>
  expect(await readRowLabels(["WEB", "KJV"], referenceCode)).toEqual(expected),
);

describe.runIf(generatedContent.hasFile(getSearchIndexPath("NPIULB")))("the Nepali Bible", () => {
  it.each([
    ["ACT 1:22", ["21", "21,22"]],
    ["ACT 8:38", ["37", "37,38"]],
    ["3JN 1:15", ["14,15", "14"]],
    ["REV 12:18", ["18", "13:1"]],
    ["TIT 2:12", ["11,12,13", "11,12,13"]],
  ])("aligns %s with the KJV", async (referenceCode, expected) =>
    expect(await readRowLabels(["NPIULB", "KJV"], referenceCode)).toEqual(expected),
  );
});

it("shows every verse of every bundled chapter once, with no unmapped numbering", async () => {
  const bibles = listBundledTranslations(generatedContent).map(({ id }) =>
    createBundledBible(generatedContent, id),
  );
  for (const location of BOOKS.flatMap(({ code, verseCounts }) =>
    verseCounts.map((_, index) => ({ book: code, chapter: index + 1 })),
  )) {
    const rows = await readAlignedChapter(bibles, location);
    const shownVerses = rows
      .flatMap(({ cells }) => cells.flat())
      .filter(({ otherChapter }) => !otherChapter);
    const storedVerses = (
      await Promise.all(bibles.map((bible) => bible.readChapter(location)))
    ).flat();
    expect([location, shownVerses.length, hasUnmappedNumbering(rows)]).toEqual([
      location,
      storedVerses.length,
      false,
    ]);
  }
});
