import { getSoundingChords } from "../../chart/suggest-capo";
import { type Chord, formatChord, parseChord } from "../../music/chord";
import { getChordNotes } from "../../music/chord-notes";
import { formatVoicing } from "../../music/fingering";
import { findVoicings } from "../../music/voicings";
import { createTextBlock } from "../answer";
import type { Request } from "../request";
import {
  arrangeSong,
  drawChords,
  formatChords,
  getInstrument,
  removeRepeatedChords,
} from "./chord-blocks";
import type { Skill } from "./skill";

/** For the common barre chords of a guitar, a chord that serves as well and needs no barre. */
const OPEN_SUBSTITUTES: Partial<Record<string, string>> = {
  F: "Fmaj7",
  B: "B7",
  Bm: "Bm7",
  "F#m": "F#m7",
  "C#m": "C#m7",
};

function describeChord(request: Request, chord: Chord): string {
  const { formatPhrase } = request;
  const instrument = getInstrument(request);
  const voicing = instrument === "piano" ? undefined : findVoicings(chord, instrument)[0];
  return [
    formatPhrase("chordNotes", {
      chord: formatChord(chord),
      instrument: formatPhrase(instrument),
      notes: getChordNotes(chord).join(" "),
    }),
    chord.bass && formatPhrase("chordBass", { bass: chord.bass }),
    voicing &&
      formatPhrase("chordFrets", {
        frets: formatVoicing(voicing),
      }),
  ]
    .filter(Boolean)
    .join(" ");
}

export const showChordDiagrams: Skill = {
  name: "showChordDiagrams",
  scoreRequest: ({ chords, song, hasConcept, contentTokens }) => {
    if (chords.length === 0) {
      if (!song || !hasConcept("chord") || contentTokens.length > 1) return 0;
      return hasConcept("play", "guitar", "piano", "ukulele", "mandolin", "bass") ? 72 : 56;
    }
    if (hasConcept("something") && !hasConcept("chord") && chords[0]!.role === "key") return 25;
    if (hasConcept("play", "shape", "note", "guitar", "piano", "ukulele", "mandolin", "bass"))
      return 68;
    return hasConcept("chord", "define", "explain") || contentTokens.length === 0
      ? 59
      : hasConcept("offTopic")
        ? 0
        : 25;
  },
  answerRequest: async (request) => {
    const { song, findBestMatch, sources, language } = request;
    const typed = request.chords.map(({ chord }) => chord);
    const chords = removeRepeatedChords(
      typed.length > 0 || !song ? typed : getSoundingChords(await arrangeSong(request, song)),
    );
    if (chords.length === 0) return null;
    const substitutes =
      request.hasConcept("easier") && getInstrument(request) === "guitar"
        ? chords.flatMap((chord) => parseChord(OPEN_SUBSTITUTES[formatChord(chord)] ?? "") ?? [])
        : [];
    const article = findBestMatch(sources.findMusicArticles)?.value;
    return [
      ...(article ? [createTextBlock(article[language])] : []),
      createTextBlock(chords.map((chord) => describeChord(request, chord)).join("\n")),
      ...(substitutes.length > 0
        ? [
            createTextBlock(
              request.formatPhrase("easierChords", { chords: formatChords(substitutes) }),
            ),
          ]
        : []),
      drawChords(request, [...chords, ...substitutes]),
    ];
  },
};
