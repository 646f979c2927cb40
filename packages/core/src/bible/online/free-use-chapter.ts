import * as v from "valibot";
import type { Verse } from "../bible";
import { UNSPACED_SCRIPT_RANGES } from "../search/verse-index";
import { trimLines } from "./trim-lines";

/** A chapter or verse number that fits a BBCCCVVV verse id. */
export const numberSchema = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(999));

const pieceSchema = v.union([
  v.string(),
  v.object({
    text: v.optional(v.string()),
    poem: v.optional(v.number()),
    lineBreak: v.optional(v.boolean()),
    noteId: v.optional(v.number()),
  }),
]);

export const chapterSchema = v.object({
  number: numberSchema,
  content: v.array(
    v.object({
      type: v.string(),
      number: v.optional(numberSchema),
      content: v.optional(v.array(pieceSchema), []),
    }),
  ),
  footnotes: v.optional(v.array(v.object({ noteId: v.number(), text: v.string() })), []),
});

type Piece = v.InferOutput<typeof pieceSchema>;

const NO_SPACE_AFTER_PATTERN = new RegExp(`[\\s“‘(\\[¿¡—${UNSPACED_SCRIPT_RANGES}]`);
const NO_SPACE_BEFORE_PATTERN = new RegExp(`^[\\s.,;:!?”’)\\]—،؟${UNSPACED_SCRIPT_RANGES}]`);

/** The service omits the spaces between pieces. Each piece of poetry starts a line. */
function joinPieces(pieces: readonly Piece[]): string {
  let text = "";
  let followsNote = false;
  let previousPoemLevel: number | undefined;
  for (const rawPiece of pieces) {
    const piece = typeof rawPiece === "string" ? { text: rawPiece } : rawPiece;
    if (piece.lineBreak) text += "\n";
    if (piece.text) {
      const continuesLine = followsNote && piece.poem === previousPoemLevel;
      if (piece.poem !== undefined && !continuesLine) text += "\n";
      else if (
        !NO_SPACE_AFTER_PATTERN.test(text.slice(-1)) &&
        !NO_SPACE_BEFORE_PATTERN.test(piece.text)
      )
        text += " ";
      text += piece.text;
      previousPoemLevel = piece.poem;
    }
    followsNote = piece.noteId !== undefined;
  }
  return trimLines(text);
}

/** Converts a chapter of the Free Use Bible API. Item types that it does not know are skipped. */
export function convertChapter({
  content,
  footnotes,
}: v.InferOutput<typeof chapterSchema>): Verse[] {
  const notesById = new Map(footnotes.map(({ noteId, text }) => [noteId, text]));
  const verses: Verse[] = [];
  let layout: Partial<Verse> = {};
  for (const item of content) {
    const text = joinPieces(item.content);
    if (item.type === "heading")
      layout = { ...layout, heading: layout.heading ? `${layout.heading}\n${text}` : text };
    if (item.type === "hebrew_subtitle") layout = { ...layout, title: text };
    if (item.type === "line_break") layout = { ...layout, startsParagraph: true };
    if (item.type !== "verse" || !item.number || !text) continue;
    const notes = item.content.flatMap((piece) =>
      typeof piece === "string" ? [] : (notesById.get(piece.noteId ?? -1) ?? []),
    );
    // Verses such as 4a and 4b arrive as two items with one number.
    const earlierPart = verses.at(-1)?.verse === item.number ? verses.pop() : undefined;
    verses.push(
      earlierPart
        ? { ...earlierPart, text: `${earlierPart.text}\n${text}` }
        : { verse: item.number, text, note: notes.join(" ") || undefined, ...layout },
    );
    layout = {};
  }
  return verses;
}
