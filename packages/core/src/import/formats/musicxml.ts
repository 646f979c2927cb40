import { extractChords } from "../../music/chord-text";
import { detectKey } from "../../music/detect-key";
import { formatKey } from "../../music/key";
import { convertNotesToSections, MAX_VERSE_COUNT, type ScoreNote } from "../parsers/score-lyrics";
import {
  findElement,
  findElements,
  findText,
  findTexts,
  getRootName,
  parseDocument,
  type XmlElement,
} from "../parsers/xml";
import { readZipXml, type ZipArchive } from "../parsers/zip";
import { joinValues, type SongFormat, type SourceSong } from "../song-format";

/** Tonics in fifths, from the major key with seven flats to the minor key with seven sharps. */
const TONICS = "Cb Gb Db Ab Eb Bb F C G D A E B F# C# G# D# A#".split(" ");
const C_MAJOR_INDEX = 7;
const A_MINOR_INDEX = 10;

// oxfmt-ignore
const SUFFIX_BY_KIND = new Map(Object.entries({
  major: "", minor: "m", augmented: "aug", diminished: "dim", dominant: "7", power: "5",
  "major-seventh": "maj7", "minor-seventh": "m7", "diminished-seventh": "dim7",
  "augmented-seventh": "aug7", "half-diminished": "m7b5", "major-minor": "mMaj7",
  "major-sixth": "6", "minor-sixth": "m6", "dominant-ninth": "9", "major-ninth": "maj9",
  "minor-ninth": "m9", "dominant-11th": "11", "major-11th": "maj11", "minor-11th": "m11",
  "dominant-13th": "13", "major-13th": "maj13", "minor-13th": "m13",
  "suspended-second": "sus2", "suspended-fourth": "sus4", "dominant-seventh": "7",
}));

function readAccidental(parent: XmlElement, name: string): string {
  const semitones = Number(findText(parent, name));
  if (semitones > 0) return "#";
  return semitones < 0 ? "b" : "";
}

function printDegree(degree: XmlElement): string {
  const prefix =
    findText(degree, "degree-type") === "subtract"
      ? "no"
      : readAccidental(degree, "degree-alter") || "add";
  return prefix + findText(degree, "degree-value");
}

function printHarmony(harmony: XmlElement): string {
  const [root, bass] = ["root", "bass"].map(
    (name) => findText(harmony, `${name}-step`) + readAccidental(harmony, `${name}-alter`),
  );
  const kind = findText(harmony, "kind");
  if (kind === "none") return "[N.C.]";
  const suffix = SUFFIX_BY_KIND.get(kind) ?? findElement(harmony, "kind")?.attributes.text ?? "";
  const degrees = findElements(harmony, "degree").map(printDegree).join("");
  return root ? `[${root}${suffix}${degrees}${bass ? `/${bass}` : ""}]` : "";
}

function readSyllables(note: XmlElement): ScoreNote["syllables"] {
  const syllables: ScoreNote["syllables"] = [];
  findElements(note, "lyric").forEach((lyric, index) => {
    const verseNumber = Number(/\d{1,2}$/.exec(lyric.attributes.number ?? "")?.[0]) || index + 1;
    const text = findTexts(lyric, "text")
      .join(" ")
      .replace(/^\d+\.\s*/, "");
    const endsWord = !/^(?:begin|middle)$/.test(findTexts(lyric, "syllabic").pop() ?? "");
    if (text && verseNumber <= MAX_VERSE_COUNT)
      syllables[verseNumber - 1] = endsWord ? `${text} ` : text;
  });
  return syllables;
}

function readNotes(part: XmlElement | undefined): ScoreNote[] {
  const notes: ScoreNote[] = [];
  let chords = "";
  for (const element of findElements(part, "harmony", "note")) {
    if (element.name === "harmony") {
      chords += printHarmony(element);
    } else {
      notes.push({ chords, syllables: readSyllables(element) });
      chords = "";
    }
  }
  return notes;
}

/** A key signature without a mode is major, unless the chords are in its relative minor. */
function readKey(score: XmlElement, notes: readonly ScoreNote[]): string | undefined {
  const fifths = parseInt(findText(score, "fifths"), 10);
  const minorKey = `${TONICS[A_MINOR_INDEX + fifths]}m`;
  const mode = findText(score, "mode");
  const chords = notes.flatMap((note) => extractChords(note.chords.replace(/[[\]]/g, " ")));
  const isMinor = mode ? mode === "minor" : formatKey(detectKey(chords)) === minorKey;
  return isMinor ? minorKey : TONICS[C_MAJOR_INDEX + fifths];
}

function readScore(score: XmlElement): SourceSong {
  const parts = findElements(score, "part");
  const notes = readNotes(
    parts.find((part) => findElement(part, "lyric")) ??
      parts.find((part) => findElement(part, "harmony")),
  );
  return {
    metadata: {
      title:
        findText(score, "work-title") ||
        findText(score, "movement-title") ||
        findText(score, "credit-words"),
      artist: joinValues(findTexts(score, "creator")),
      key: readKey(score, notes),
      tempo:
        findElements(score, "sound").find(({ attributes }) => attributes.tempo)?.attributes.tempo ??
        findText(score, "per-minute"),
      time: `${findText(score, "beats")}/${findText(score, "beat-type")}`,
      copyright: findText(score, "rights"),
    },
    sections: convertNotesToSections(notes),
  };
}

export const musicXmlFormat: SongFormat<string> = {
  name: "MusicXML",
  matchesContent: (text) => getRootName(text) === "score-partwise",
  readSongs: async (text) => [readScore(await parseDocument(text, "xml"))],
};

async function findScorePath(archive: ZipArchive): Promise<string> {
  const container = await readZipXml(archive, "META-INF/container.xml");
  return findElement(container, "rootfile")?.attributes["full-path"] ?? "";
}

export const compressedMusicXmlFormat: SongFormat<ZipArchive> = {
  name: "MusicXML (.mxl)",
  matchesContent: async (archive) => (await findScorePath(archive)).endsWith("xml"),
  readSongs: async (archive) => [
    readScore(await readZipXml(archive, await findScorePath(archive))),
  ],
};
