import { printDirective } from "../../chart/print-chart";
import { expandSectionCode } from "../parsers/section-codes";
import {
  findElement,
  findElements,
  findText,
  findTexts,
  getRootName,
  parseXml,
  type XmlElement,
} from "../parsers/xml";
import { parseCredit } from "../sheet/sheet-fields";
import { formatHymnNumber, joinValues, type SongFormat, type SourceSong } from "../song-format";

/** A slide lists its lines and then their translations. */
function readSlideLines(slide: XmlElement): string[] {
  const lines = findTexts(slide, "line");
  const translations = findTexts(slide, "translation").map(
    (value) => value && printDirective({ name: "x_translation", value }),
  );
  return [
    ...lines.flatMap((line, index) => [line, translations[index] ?? ""]),
    ...translations.slice(lines.length),
  ].filter(Boolean);
}

function readSong(text: string): SourceSong {
  const song = parseXml(text);
  const copyrightLines = findTexts(findElement(song, "copyright"), "line");
  return {
    metadata: {
      title: findText(song, "title"),
      artist: joinValues(
        copyrightLines.map((line) => parseCredit(line) ?? ""),
        "|",
      ),
      copyright: joinValues(
        copyrightLines.filter((line) => !parseCredit(line)),
        " ",
      ),
      ccli: findText(song, "ccli"),
      tag: findText(song, "category"),
      x_hymn_number: formatHymnNumber("", findText(findElement(song, "source"), "line")),
      x_order: findTexts(findElement(song, "order"), "item").map(expandSectionCode).join(", "),
    },
    sections: findElements(song, "part").map((part) => ({
      label: expandSectionCode(part.attributes.caption ?? ""),
      text: findElements(part, "slide").flatMap(readSlideLines).join("\n"),
    })),
  };
}

export const powerPraiseFormat: SongFormat<string> = {
  name: "PowerPraise",
  matchesContent: (text) => getRootName(text) === "ppl",
  readSongs: (text) => [readSong(text)],
};
