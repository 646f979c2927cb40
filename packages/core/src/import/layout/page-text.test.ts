import fc from "fast-check";
import { expect, test } from "vitest";
import { convertPagesToText } from "./page-text";
import { splitIntoWords } from "./positioned-word";

function createRun(text, left, baseline, fontSize = 10) {
  const right = left + text.length * 0.5 * fontSize;
  return splitIntoWords({ text, left, right, baseline, fontSize, endsWithSpace: false }, true);
}

function createLines(lines, left = 0, top = 60) {
  return lines.flatMap((text, index) => createRun(text, left, top + 12 * index));
}

function createPage(words, title = "Title") {
  return { words: [...createRun(title, 0, 20, 18), ...words], isRecognized: false };
}

function convertBody(words, isRecognized = false) {
  return convertPagesToText([{ ...createPage(words), isRecognized }]).text.replace(/^Title\n+/, "");
}

test("a chord goes on the syllable below it", () => {
  expect(convertBody(createLines([" G      C", "Amazing grace"]))).toBe("A[G]mazing [C]grace");
});

test("a chord over a gap or past the end stands alone", () => {
  expect(convertBody(createLines(["G        D", "    Holy"]))).toBe("[G] Holy [D]");
});

test("a raised suffix joins its chord", () => {
  const words = [...createLines(["Bb", "Holy Lord"]), ...createRun("2", 10, 56, 8)];
  expect(convertBody(words)).toBe("[Bb2]Holy Lord");
});

test("two columns are read one after the other", () => {
  const words = [
    ...createLines(["G", "first line here", "C", "second line here"]),
    ...createLines(["D", "third line here", "E", "fourth line here"], 200, 65),
  ];
  expect(convertBody(words)).toBe(
    "[G]first line here\n[C]second line here\n\n[D]third line here\n[E]fourth line here",
  );
});

test("names of chord diagrams are not the song's first chords", () => {
  const words = [...createLines(["A7    Bm"]), ...createLines(["Verse 1", "G", "Holy"], 0, 140)];
  expect(convertBody(words)).toBe("Verse 1\n[G]Holy");
});

test("a heading in the margin moves above its line", () => {
  expect(convertBody(createLines(["          G", "Chorus    Holy Lord"]))).toBe(
    "Chorus\n[G]Holy Lord",
  );
});

test("a misread chord keeps its text for the review", () => {
  expect(convertBody(createLines(["Ern  8b", "Holy Lord"]), true)).toBe("[Ern]Holy [8b]Lord");
});

test("a Preeti lyric gets no brackets inserted", () => {
  expect(convertBody(createLines(["G", "d]/f] /fhf"]))).toBe("G\nd]/f] /fhf");
});

test.each([
  ["Another", true],
  ["Title - 2", false],
])("a second page titled %s starts a song: %s", (title, expected) => {
  const words = createLines(["G", "Holy holy holy Lord"]);
  const { text } = convertPagesToText([createPage(words), createPage(words, title)]);
  expect(text.includes("{new_song}")).toBe(expected);
});

test("no lyric word is lost, wherever the words lie", () => {
  const position = fc.tuple(fc.nat(30), fc.nat(40), fc.constantFrom("G", "Am", "holy"));
  fc.assert(
    fc.property(fc.uniqueArray(position, { selector: ([x, y]) => `${x} ${y}` }), (positions) => {
      const words = positions.flatMap(([x, y, text]) => createRun(text, 25 * x, 60 + 12 * y));
      const lyricCount = words.filter(({ text }) => text === "holy").length;
      expect(convertBody(words).split("holy")).toHaveLength(lyricCount + 1);
    }),
  );
});

test("a raised Nashville number before a chord is dropped", () => {
  const words = [...createLines(["G    C", "Holy Lord"]), ...createRun("4", 22, 57, 6)];
  expect(convertBody(words)).toBe("[G]Holy [C]Lord");
});

test("a chord that touches the lyric below it stays a chord", () => {
  const words = [...createRun("G", 0, 60), ...createRun("Holy Lord", 0, 65)];
  expect(convertBody(words)).toBe("[G]Holy Lord");
});

test("aligned lines make a column beside a narrow gutter", () => {
  const leftLines = Array(6).fill("left column line");
  const rightLines = Array(6).fill("right column line");
  const words = [...createLines(leftLines), ...createLines(rightLines, 83, 66)];
  expect(convertBody(words).split("\n")).toEqual([...leftLines, "", ...rightLines]);
});

test("a column that starts beside the title follows the first column", () => {
  const words = [
    ...createLines(["Verse 1", "first line here", "second line here"]),
    ...createLines(["Chorus", "third line here", "fourth line here"], 200, 8),
  ];
  expect(convertBody(words)).toBe(
    "Verse 1\nfirst line here\nsecond line here\n\nChorus\nthird line here\nfourth line here",
  );
});

test("a wrapped title is one line", () => {
  const words = [
    ...createRun("My Soul", 0, 40, 18),
    ...createLines(["G", "When peace like a river attendeth"]),
  ];
  const { text } = convertPagesToText([createPage(words, "It Is Well With")]);
  expect(text.split("\n")[0]).toBe("It Is Well With My Soul");
});

test("a footer is not divided where one of its spaces meets the gutter", () => {
  const words = [
    ...createLines(Array(6).fill("left column line")),
    ...createLines(Array(6).fill("right column line"), 200),
    ...createRun("Public Domain", 167, 200),
  ];
  expect(convertBody(words)).toMatch(/\nPublic Domain$/);
});
