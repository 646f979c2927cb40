import fc from "fast-check";
import { expect, test } from "vitest";
import { buildSongSlides, buildVerseSlides } from "./build-slides";
import { countRows, MAX_ROW_COUNT } from "./paginate-lines";

const ESTHER_8_9 =
  "Then were the king's scribes called at that time in the third month, that is, the month Sivan, on the three and twentieth day thereof; and it was written according to all that Mordecai commanded unto the Jews, and to the lieutenants, and the deputies and rulers of the provinces which are from India unto Ethiopia, an hundred twenty and seven provinces, unto every province according to the writing thereof, and unto every people after their language, and to the Jews according to their writing, and according to their language.";

function buildSlides(body) {
  return buildSongSlides({ title: "Amazing Grace", artist: "John Newton", hymnNumber: null, body });
}

function listSlideLines(body) {
  return buildSlides(body).map(({ slide }) => slide.lines);
}

test("a slide has no chords, comments, labels or bar lines", () => {
  const body =
    "{start_of_verse: Verse 1}\n{comment: Drums out}\n| [G] / / | [C] x2\nA[G]mazing [C]grace\n# remark\n{end_of_verse}";
  expect(listSlideLines(body)).toEqual([["Amazing grace"]]);
});

test.each([
  ["(1.) [G]Sing praise (To Ch. 1a)", "Sing praise"],
  ["[G]Sing praise (Key Change)", "Sing praise"],
  ["[G]Sing praise x3", "Sing praise"],
  ["[G]Sing praise (2x)", "Sing praise"],
  ["[G]Sing praise (to Christ)", "Sing praise (to Christ)"],
  ["[G]Repeat the sounding joy", "Repeat the sounding joy"],
])("the line %j is projected as %j", (line, expected) => {
  expect(listSlideLines(line)).toEqual([[expected]]);
});

test("slides follow the sung order", () => {
  const body =
    "{x_order: V1 C V2 C}\n{sov: Verse 1}\nOne\n{eov}\n{sov: Verse 2}\nTwo\n{eov}\n{soc}\nSing\n{eoc}";
  expect(listSlideLines(body).flat()).toEqual(["One", "Sing", "Two", "Sing"]);
});

test("a chorus recall shows the chorus again", () => {
  const body = "{soc}\nSing praise\n{eoc}\n{sov}\nOne\n{eov}\n{chorus}";
  expect(listSlideLines(body).flat()).toEqual(["Sing praise", "One", "Sing praise"]);
});

test("an instrumental section has one slide without words", () => {
  expect(listSlideLines("[G] [C] [D]\n\nOne")).toEqual([[], ["One"]]);
});

test("a translated line stays on the slide of its original", () => {
  expect(buildSlides("Thank you Jesus\n{x_translation: धन्यवाद येशू}")[0].slide).toMatchObject({
    lines: ["Thank you Jesus"],
    secondaryLines: ["धन्यवाद येशू"],
  });
});

test("the credit names the song, its author and its licence", () => {
  expect(buildSlides("{copyright: Public domain}\n{ccli: 22025}\nOne")[0].slide.credit).toBe(
    "Amazing Grace · John Newton · Public domain · CCLI 22025",
  );
});

test("an eight-line stanza splits four and four", () => {
  expect(listSlideLines("Sing praise\n".repeat(8)).map(({ length }) => length)).toEqual([4, 4]);
});

test("Esther 8:9 splits at the ends of clauses", () => {
  const slides = buildVerseSlides([{ primary: ESTHER_8_9, secondary: "", credit: "" }]);
  expect(slides.map(({ slide }) => slide.lines[0].at(-1))).toEqual([";", ",", ",", "."]);
});

test("a danda never starts a row or a slide", () => {
  const primary = "तपाईंको महिमा सदासर्वदा होस् । ".repeat(20);
  const slides = buildVerseSlides([{ primary, secondary: "", credit: "" }]);
  expect(slides.flatMap(({ slide }) => slide.lines).join("\n")).not.toMatch(/[ \n]।/);
});

test("any text in two languages fits its slides and loses no character", () => {
  const word = fc.stringMatching(/^[a-zक-हा्,.।]{1,50}$/);
  const text = fc.array(word, { maxLength: 80, size: "max" }).map((words) => words.join(" "));
  const joinWithoutSpaces = (lines) => lines.join("").replace(/\s/g, "");
  fc.assert(
    fc.property(text, text, (primary, secondary) => {
      const slides = buildVerseSlides([{ primary, secondary, credit: "" }]).map(
        ({ slide }) => slide,
      );
      for (const { lines, secondaryLines } of slides) {
        const rowCount = [...lines, ...secondaryLines].reduce(
          (total, line) => total + countRows(line),
          0,
        );
        expect(rowCount).toBeLessThanOrEqual(MAX_ROW_COUNT);
      }
      const allLines = [
        ...slides.flatMap(({ lines }) => lines),
        ...slides.flatMap(({ secondaryLines }) => secondaryLines),
      ];
      expect(joinWithoutSpaces(allLines)).toBe(joinWithoutSpaces([primary, secondary]));
    }),
  );
});
