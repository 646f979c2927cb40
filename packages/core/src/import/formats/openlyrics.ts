import { groupByField } from "../parsers/json";
import { expandSectionCode, expandSectionOrder } from "../parsers/section-codes";
import {
  findElement,
  findElements,
  findText,
  findTexts,
  getNodeText,
  getRootName,
  parseXml,
  type XmlElement,
  type XmlNode,
} from "../parsers/xml";
import { printComment } from "../sheet/sheet-lines";
import {
  formatHymnNumber,
  joinValues,
  type SongFormat,
  type SourceSection,
  type SourceSong,
} from "../song-format";

/** Chord suffixes, each with its version 0.9 `structure` by name and by intervals. */
// oxfmt-ignore
const CHORD_STRUCTURES: Record<string, readonly string[]> = {
  "": ["maj", "3-5"], "5": ["power"], m: ["min", "m3-5"], aug: ["3-a5"], dim: ["m3-d5"],
  "7": ["dom7", "3-5-m7"], maj7: ["3-5-7"], m7: ["min7", "m3-5-m7"], dim7: ["m3-d5-d7"],
  m7b5: ["halfdim7", "m3-d5-m7"], mMaj7: ["minmaj7", "m3-5-7"], "maj7#5": ["augmaj7", "3-a5-7"],
  aug7: ["3-a5-m7"], "6": ["maj6", "3-5-6"], m6: ["min6", "m3-5-6"], "9": ["dom9", "3-5-m7-9"],
  "7b9": ["dom9b", "3-5-m7-m9"], maj9: ["3-5-7-9"], m9: ["min9", "m3-5-m7-9"], add9: ["3-5-9"],
  sus2: ["2-5"], sus4: ["4-5"], "7sus4": ["4-5-m7"],
};

const SUFFIX_BY_STRUCTURE = new Map(
  Object.entries(CHORD_STRUCTURES).flatMap(([suffix, structures]) =>
    structures.map((structure) => [structure, suffix] as const),
  ),
);

function printChord({ name, root = "", structure = "", bass }: XmlElement["attributes"]): string {
  const suffix = SUFFIX_BY_STRUCTURE.get(structure.toLowerCase()) ?? structure;
  const symbol = name ?? root + suffix + (bass ? `/${bass}` : "");
  return symbol && `[${symbol}]`;
}

function printNode(node: XmlNode, keepsNewlines: boolean): string {
  if (typeof node === "string") return keepsNewlines ? node : node.replace(/\s+/g, " ");
  if (node.name === "comment") return `\n${printComment(getNodeText(node))}\n`;
  const content = node.children.map((child) => printNode(child, keepsNewlines)).join("");
  if (node.name === "chord") return printChord(node.attributes) + content;
  if (node.name === "beat") return `${content} `;
  const repeat = node.attributes.repeat ? `${printComment(`x${node.attributes.repeat}`)}\n` : "";
  return ["br", "line", "lines"].includes(node.name) ? `${content}\n${repeat}` : content;
}

/** The translations of a verse, and parts such as "v1a" that the order does not name, are joined. */
function readSections(song: XmlElement, order: string): SourceSection[] {
  const orderNames = new Set(order.toLowerCase().split(/\s/));
  // Newlines in the source are not line breaks, unless the writer used no other kind.
  const keepsNewlines = findElements(song, "br", "line", "beat", "chord").length === 0;
  const verses = findElements(song, "verse", "instrument").map((verse) => {
    const name = (verse.attributes.name ?? "").toLowerCase();
    return {
      name: orderNames.has(name) ? name : name.replace(/(?<=\d)[a-z]$/, ""),
      lines: printNode(verse, keepsNewlines)
        .split("\n")
        .map((line) => line.trim())
        .filter(Boolean),
    };
  });
  return [...groupByField(verses, "name")].map(([name, parts]) => ({
    label: expandSectionCode(name),
    text: parts.map(({ lines }) => lines.join("\n")).join("\n\n"),
  }));
}

export function readOpenLyricsSong(text: string): SourceSong {
  const song = findElement(parseXml(text), "song");
  if (!song) throw new Error("XML has no <song> element");
  const properties = findElement(song, "properties");
  const songbook = findElements(properties, "songbook").find(({ attributes }) => attributes.entry);
  const order = findText(properties, "verseorder");
  return {
    metadata: {
      title: findText(properties, "title"),
      artist: joinValues(findTexts(properties, "author"), " | "),
      key: findText(properties, "key"),
      tempo: findText(properties, "tempo"),
      time: findText(properties, "timesignature"),
      copyright: findText(properties, "copyright"),
      ccli: findText(properties, "cclino"),
      tag: joinValues(findTexts(properties, "theme")),
      x_hymn_number: formatHymnNumber(
        songbook?.attributes.name ?? "",
        songbook?.attributes.entry ?? "",
      ),
      x_language: (
        findElement(song, "verse")?.attributes.lang ?? song.attributes["xml:lang"]
      )?.split("-")[0],
      x_order: expandSectionOrder(order),
    },
    sections: readSections(song, order),
  };
}

export const openLyricsFormat: SongFormat<string> = {
  name: "OpenLyrics",
  matchesContent: (text) => getRootName(text) === "song" && /openlyrics\.info|<titles>/i.test(text),
  readSongs: (text) => [readOpenLyricsSong(text)],
};
