import { BOOKS, getBook, getBookName } from "../../bible/books";
import { createReference, formatReference } from "../../bible/reference";
import { createTextBlock } from "../answer";
import type { Skill } from "./skill";

const COUNT_QUESTION_PATTERN =
  /(?:how many|number of|कति|कितन[ेी]|kati|kitn[ei]) ?(?:वटा |ota )?(?:books|chapters|verses|psalms|पुस्तक|किताब|अध्याय|पद|pustak|adhyay)/i;

/** Counts the Bible's books, a book's chapters or a chapter's verses. */
export const countBibleParts: Skill = {
  name: "countBibleParts",
  scoreRequest: ({ prompt, quantities, song }) =>
    COUNT_QUESTION_PATTERN.test(prompt) && quantities.dayCount === null && !song ? 90 : 0,
  answerRequest: ({ books, passage, language, formatPhrase, hasConcept }) => {
    const book = books[0] ?? passage?.book;
    if (
      !book ||
      books.length > 2 ||
      (books.length === 0 && hasConcept("book") && !hasConcept("chapter"))
    ) {
      const oldCount = BOOKS.filter(({ testament }) => testament === "old").length;
      return [
        createTextBlock(
          formatPhrase("bookCount", {
            count: BOOKS.length,
            oldCount,
            newCount: BOOKS.length - oldCount,
          }),
        ),
      ];
    }
    const { verseCounts } = getBook(book);
    const sentences = [
      formatPhrase("chapterCount", {
        book: getBookName(book, language),
        count: verseCounts.length,
      }),
    ];
    if (passage?.book === book) {
      const chapter = formatReference(createReference(book, passage.chapter), language);
      sentences.push(
        formatPhrase("verseCount", { chapter, count: verseCounts[passage.chapter - 1]! }),
      );
    }
    return [createTextBlock(sentences.join(" "))];
  },
};
