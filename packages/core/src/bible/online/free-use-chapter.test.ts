import { expect, it } from "vitest";
import { convertChapter } from "./free-use-chapter";

function convertVerse(content) {
  return convertChapter({
    number: 1,
    content: [{ type: "verse", number: 1, content }],
    footnotes: [{ noteId: 0, text: "Or wind" }],
  })[0];
}

it.each([
  [["He said,", { text: "“Come.”", wordsOfJesus: true }], "He said, “Come.”"],
  [["the Spirit", { noteId: 0 }, ", who gives life"], "the Spirit, who gives life"],
  [
    [
      { text: "First line;", poem: 1 },
      { text: "second line.", poem: 2 },
    ],
    "First line;\nsecond line.",
  ],
  [[{ text: "One", poem: 1 }, { noteId: 0 }, { text: "line", poem: 1 }], "One line"],
  [["Before", { lineBreak: true }, "after"], "Before\nafter"],
  [["神爱", { noteId: 0 }, "世人"], "神爱世人"],
])("joins %j", (content, expected) => {
  expect(convertVerse(content).text).toBe(expected);
});

it("attaches a footnote to its verse", () => {
  expect(convertVerse(["Spirit", { noteId: 0 }]).note).toBe("Or wind");
});
