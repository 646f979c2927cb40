import { Parser } from "htmlparser2";

const BLOCK_TAGS = new Set(["p", "li", "br", "h1", "h2", "div", "row", "title"]);

/** Returns the text of each block element of HTML or OSIS `markup`, without empty blocks. */
export function extractParagraphs(markup: string): string[] {
  let text = "";
  const separateBlock = (tagName: string): void => {
    if (BLOCK_TAGS.has(tagName)) text += "\n";
  };
  new Parser(
    {
      onopentagname: separateBlock,
      onclosetag: separateBlock,
      ontext: (chunk) => {
        text += chunk.replaceAll("\n", " ");
      },
    },
    { recognizeSelfClosing: true },
  ).end(markup);
  return text
    .replaceAll("\u00AD", "")
    .split("\n")
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter(Boolean);
}
