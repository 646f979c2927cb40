import { convertRtfToText, isRtf } from "../parsers/rtf";
import { convertDocumentToText } from "../sheet/document-text";
import { readSheet } from "../sheet/read-sheet";
import type { SongFormat } from "../song-format";

function assertGroupsClosed(rtf: string): void {
  const braces = rtf.replace(/\\[^]|[^\\{}]+/g, "");
  const openCount = braces.replaceAll("}", "").length;
  if (openCount * 2 > braces.length) throw new Error("RTF ends inside a group");
}

export const rtfFormat: SongFormat<string> = {
  name: "RTF",
  matchesContent: isRtf,
  readSongs: async (rtf, { fileStem }) => {
    assertGroupsClosed(rtf);
    const fontName = /\\fonttbl[^;]{0,200}?([\w ]{1,40});/.exec(rtf)?.[1];
    return readSheet(await convertDocumentToText([{ text: convertRtfToText(rtf), fontName }]), {
      fileStem,
    });
  },
};
