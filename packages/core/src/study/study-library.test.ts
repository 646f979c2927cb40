import { describe, expect, it, vi } from "vitest";
import { generatedContent } from "@/scripts/content/generated-content";
import { BOOKS } from "../bible/books";
import { createReference, decodeReference } from "../bible/reference";
import { STUDY_PATHS } from "./study-files";
import { createStudyLibrary } from "./study-library";

const PINNED_PATH_PATTERN = /^study\/(tyndale|biblica|key-terms|topics-openbible)/;
const hasPinnedSources = generatedContent.hasFile(STUDY_PATHS.getKeyTermsPath("en"));
const library = createStudyLibrary(generatedContent);
const libraryWithoutPinnedSources = createStudyLibrary({
  ...generatedContent,
  hasFile: (path) => !PINNED_PATH_PATTERN.test(path) && generatedContent.hasFile(path),
});
const JOHN_3_16 = createReference("JHN", 3, 16);

function getWholeBook({ code, verseCounts }) {
  return decodeReference(`${code} 1-${verseCounts.length}`);
}

async function listChaptersWithoutNotes(source) {
  const chapterCodes = [];
  for (const { code, verseCounts } of BOOKS) {
    for (let chapter = 1; chapter <= verseCounts.length; chapter++) {
      const notes = await library.getNotes(source, createReference(code, chapter), "en");
      if (notes.length === 0) chapterCodes.push(`${code} ${chapter}`);
    }
  }
  return chapterCodes;
}

describe("in every build", () => {
  it("has Matthew Henry on every chapter", async () => {
    expect(await listChaptersWithoutNotes("henry")).toEqual([]);
  });

  it("separates Matthew Henry's outline from his comments", async () => {
    const outline = await library.getChapterOutline("GEN", 23);
    const notes = await library.getNotes("henry", createReference("GEN", 23), "en");
    expect(outline.entries[1]).toEqual({
      reference: "GEN 23:14-20",
      text: "Sarah's burying-place.",
    });
    expect(notes.map(({ reference }) => reference)).toEqual(["GEN 23:1-13", "GEN 23:14-20"]);
  });

  it("extends a comment whose verse label is too short", async () => {
    const notes = await library.getNotes("henry", JOHN_3_16, "en");
    expect(notes.map(({ reference }) => reference)).toEqual(["JHN 3:1-21"]);
  });

  it.each(["henry", "tyndale", "biblica"])("leaves no markup in the %s notes", async (source) => {
    for (const book of BOOKS) {
      const notes = await library.getNotes(source, getWholeBook(book), "en");
      expect(notes.filter(({ text }) => !text || /<\/?\w+[ >]|&\w+;/.test(text))).toEqual([]);
    }
  });

  it("has an overview and an outline of all 66 books", async () => {
    for (const { code } of BOOKS) {
      const { sections, outline } = await library.getBookGuide(code, "ne");
      expect(sections[0].kind, code).toBe("overview");
      expect(
        sections.filter(({ text }) => !text),
        code,
      ).toEqual([]);
      expect(outline.entries.length, code).toBeGreaterThan(1);
    }
  });

  it("gives related passages outside the chapter", async () => {
    const { references } = await library.getCrossReferences(createReference("JHN", 3), 5);
    expect(references).toHaveLength(5);
    expect(references.filter((code) => code.startsWith("JHN 3:"))).toEqual([]);
  });

  it.each(["ROM 8:28", "PSA 23:1", "PHP 4:6"])("gives related passages for %s", async (code) => {
    expect((await library.getCrossReferences(decodeReference(code), 3)).references).toHaveLength(3);
  });

  it.each(["", "constructor", "no such topic", "आशा"])("finds no topic named %j", async (name) => {
    expect(await library.findTopic(name)).toBeNull();
  });

  it("reads a file again after a failed read", async () => {
    const readJson = vi
      .fn(generatedContent.readJson)
      .mockRejectedValueOnce(new Error("read failed"));
    const failingLibrary = createStudyLibrary({ ...generatedContent, readJson });
    await expect(failingLibrary.getNotes("henry", JOHN_3_16, "en")).rejects.toThrow("read failed");
    await expect(
      failingLibrary.getNotes("henry", createReference("JHN", 3), "en"),
    ).resolves.not.toEqual([]);
  });
});

describe.each([
  ["this build", library],
  ["a build without the pinned sources", libraryWithoutPinnedSources],
])("chapter summaries in %s", (_, { getChapterSummary }) => {
  it.each([
    ["en", /^[A-Z].+[.?] [A-Z].+[.?]$/],
    ["ne", /^[^a-z]+[।?] [^a-z]+[।?]$/],
    ["hi", /^[^a-z]+[।?] [^a-z]+[।?]$/],
  ])("give each of the 1,189 chapters its own sentences in %s", async (language, pattern) => {
    const texts = [];
    for (const { code, verseCounts } of BOOKS)
      for (let chapter = 1; chapter <= verseCounts.length; chapter++)
        texts.push((await getChapterSummary(code, chapter, language)).text);
    expect(new Set(texts).size).toBe(1189);
    expect(texts.filter((text) => !pattern.test(text))).toEqual([]);
  });
});

describe("without the pinned sources", () => {
  it("follows Nave's redirect from anxiety to care", async () => {
    const topic = await libraryWithoutPinnedSources.findTopic("Anxiety");
    expect(topic).toEqual({ source: "nave", references: expect.arrayContaining(["PHP 4:6"]) });
  });

  it("returns no verse notes", async () => {
    expect(await libraryWithoutPinnedSources.getNotes("tyndale", JOHN_3_16, "en")).toEqual([]);
  });

  it("returns no key term", async () => {
    expect(await libraryWithoutPinnedSources.findKeyTerm("grace", "en")).toBeNull();
  });
});

describe.skipIf(!hasPinnedSources)("with the pinned study sources", () => {
  it("has Tyndale's notes on every chapter", async () => {
    expect(await listChaptersWithoutNotes("tyndale")).toEqual([]);
  });

  it("ranks cross-references by votes", async () => {
    expect(await library.getCrossReferences(JOHN_3_16, 1)).toEqual({
      source: "openBible",
      references: ["ROM 5:8"],
    });
  });

  it("prefers OpenBible's ranked topics", async () => {
    const { source, references } = await library.findTopic("anxiety");
    expect(source).toBe("openBible");
    expect(references.slice(0, 3)).toContain("PHP 4:6-7");
  });

  it.each([
    ["hi", "hi"],
    ["ne", "en"],
  ])("gives a reader of %s the passage summary in %s", async (language, expectedLanguage) => {
    const [note] = await library.getNotes("biblica", JOHN_3_16, language);
    expect(note.language).toBe(expectedLanguage);
  });

  it("gives a book's author in Hindi", async () => {
    const { sections } = await library.getBookGuide("JHN", "hi");
    expect(sections.find(({ kind }) => kind === "author").text).toContain("यूहन्ना");
  });

  it.each([
    ["GRACE", "hi", "अनुग्रह"],
    ["अनुग्रह", "en", "Grace"],
  ])("finds the key term %s in %s", async (headword, language, expectedTerm) => {
    expect((await library.findKeyTerm(headword, language)).term).toBe(expectedTerm);
  });
});
