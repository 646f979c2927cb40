import { mapRecords } from "../import-errors";
import { convertRtfToText } from "../parsers/rtf";
import { expandSectionCode } from "../parsers/section-codes";
import { parseCredit } from "../sheet/sheet-fields";
import { formatHymnNumber, type SongFormat, type SourceSong } from "../song-format";

const SECTION_MARKER_PATTERN = /^(?:\d|[BCD]|C2)$/;

function getLabel(marker: string): string {
  return marker === "D" ? "Ending" : expandSectionCode(marker);
}

function readSong(text: string): SourceSong {
  const values = new Map<string, string>();
  for (const block of text.split(/^#(?=[A-Z\d]{1,2} *$)/m).slice(1)) {
    const [marker = "", ...lines] = block.split("\n");
    values.set(marker.trim(), convertRtfToText(lines.join("\n")).trim());
  }
  const credit = values.get("A") ?? "";
  return {
    metadata: {
      title: values.get("T"),
      artist: parseCredit(credit) ?? credit,
      copyright: values.get("R"),
      tag: values.get("G"),
      x_hymn_number: formatHymnNumber("", values.get("M") ?? ""),
      x_order: values.get("O")?.match(/\w/g)?.map(getLabel).join(", "),
    },
    sections: [...values]
      .filter(([marker, lyrics]) => lyrics && SECTION_MARKER_PATTERN.test(marker))
      .map(([marker, lyrics]) => ({ label: getLabel(marker), text: lyrics })),
  };
}

/** The SongPro presenter's export: marker lines such as `#T`, with `#E` after each song. */
export const songProExportFormat: SongFormat<string> = {
  name: "SongPro",
  matchesContent: (text) => /^#T *$/m.test(text) && /^#[1CE] *$/m.test(text),
  readSongs: (text) =>
    mapRecords(
      text.split(/^#E *$/m).filter((songText) => songText.trim()),
      readSong,
    ),
};
