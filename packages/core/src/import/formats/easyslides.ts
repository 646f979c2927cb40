import { mapRecords } from "../import-errors";
import { expandSectionCode } from "../parsers/section-codes";
import { findText, findTexts, getRootName, parseXml, splitRecords } from "../parsers/xml";
import {
  formatHymnNumber,
  joinValues,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

const SEQUENCE_LABELS = new Map([
  ["t", "Chorus 2"],
  ["w", "Bridge 2"],
  ["q", "Pre-Chorus 2"],
]);

/** "[region 2]" starts the second language of a section, which stays in that section. */
function readSections(contents: string): SourceSection[] {
  const [preamble = "", ...blocks] = contents
    .replace(/^ *\[region ?\d\] *\n?/gim, "")
    .split(/^ *\[(?=[^[\]\n]+\] *$)/m);
  const sections = blocks.map((block) => ({
    label: expandSectionCode(block.slice(0, block.indexOf("]"))),
    text: block.slice(block.indexOf("]") + 1),
  }));
  return [{ label: "", text: preamble }, ...sections];
}

function readSong(record: string): SourceSong {
  const item = parseXml(record);
  return {
    metadata: {
      title: findText(item, "title1"),
      artist: findText(item, "writer"),
      key: findText(item, "musickey"),
      time: findText(item, "timing"),
      capo: findText(item, "capo"),
      copyright: joinValues(findTexts(item, "copyright", "licenceadmin1", "licenceadmin2")),
      tag: findText(item, "category"),
      x_hymn_number: formatHymnNumber("", findText(item, "songnumber")),
      x_order: findText(item, "sequence")
        .split(",")
        .map((code) => SEQUENCE_LABELS.get(code.trim()) ?? expandSectionCode(code))
        .join(", "),
    },
    sections: readSections(findText(item, "contents")),
  };
}

export const easySlidesFormat: SongFormat<string> = {
  name: "EasySlides",
  matchesContent: (text) => /^eas[iy]slides$/.test(getRootName(text)),
  *readSongs(text) {
    const completeRecords = splitRecords(text, "Item").filter((record) => /<\/Item>/i.test(record));
    yield* mapRecords(completeRecords, readSong);
    if (/<Item>/i.test(text) && !/<\/Eas[iy]Slides>/i.test(text))
      throw new Error("XML ends inside its root element");
  },
};
