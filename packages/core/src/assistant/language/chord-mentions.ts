import { type Chord, parseChord } from "../../music/chord";
import { getTriadQuality } from "../../music/chord-notes";
import type { MusicalKey } from "../../music/key";
import { containsDevanagari } from "../../text/devanagari";
import { createTermSet, isInsideSpans, normalizeTerm, type Span, type Token } from "./tokens";

export interface ChordMention extends Span {
  readonly chord: Chord;
  /** True when the previous word is a chord of the same list. */
  readonly continuesList: boolean;
  /** The key that has this chord as its tonic. */
  readonly key: MusicalKey;
  /** What the neighbouring words make of it: "in G", "G shapes", "from G", "to G". */
  readonly role: "key" | "shape" | "origin" | "target" | "chord";
}

// oxfmt-ignore
const SPOKEN_SUFFIXES = new Map(Object.entries({
  sharp: "#", शार्प: "#", flat: "b", फ्ल्याट: "b", फ्लैट: "b", minor: "m", min: "m", माइनर: "m",
  major: "maj", maj: "maj", मेजर: "maj", diminished: "dim", dim: "dim", augmented: "aug", aug: "aug",
  sus: "sus", add: "add", seventh: "7", seven: "7",
}).map(([word, suffix]) => [normalizeTerm(word), suffix]));

const SHAPE_FOLLOWERS = createTermSet(
  "shape shapes form position family fingerings शेप शेपमा शेपबाट शेपले आकार आकारमा shapema",
);
const KEY_LEADERS = createTermSet("in key scale of");
const KEY_FOLLOWERS = createTermSet(
  "key scale keyma keyko scalema scaleko ma me mein मा में स्केल स्केलमा स्केलको स्केलका",
);
const ORIGIN_FOLLOWERS = createTermSet("bata se dekhi बाट से देखि");
const POSTPOSITIONS = createTermSet(
  "ko ka ki ke ma me mein se bata lai pe par को का की के मा में से बाट लाई पर",
);
const TARGET_LEADERS = createTermSet("to into");
const NOTE_LEADERS = createTermSet("in of to from key an the and or");
const NOTE_FOLLOWERS = createTermSet(`
  shape shapes to and or on in what with but ma me mein ko ka ki lai bata se hai मा में को का की लाई बाट से
  कर्ड कॉर्ड स्केल स्केलमा शेप only please pls for`);

/** Reads a chord and the words that continue it: "B flat minor", "D sus 4". */
function readChord(tokens: readonly Token[], start: number): (Span & { chord: Chord }) | null {
  let symbol = tokens[start]!.text;
  if (!/^[a-g]/i.test(symbol) || !parseChord(symbol)) return null;
  let end = start + 1;
  for (; tokens[end]?.clauseIndex === tokens[start]!.clauseIndex; end++) {
    const { term, forms } = tokens[end]!;
    const isExtension = /^[24679]$/.test(term) && end > start + 1;
    // A postposition may be attached, as in माइनरको, but "sharps" is a plural and no suffix.
    const spokenForm = forms.find((form) => SPOKEN_SUFFIXES.has(form) && `${form}s` !== term);
    const suffix = isExtension ? term : SPOKEN_SUFFIXES.get(spokenForm ?? "");
    if (!suffix || !parseChord(symbol + suffix)) break;
    symbol += suffix;
  }
  const chord = parseChord(symbol.replace(/maj(?:or)?$/i, "").replace(/min(?:or)?/i, "m"));
  return chord && { chord, start, end };
}

/** Decides whether "a", "am" or "em" is a chord or an English word. */
function isChordInContext(tokens: readonly Token[], span: Span, spans: readonly Span[]): boolean {
  const { text, term, clauseIndex } = tokens[span.start]!;
  const previous = tokens[span.start - 1];
  // The last letter of an abbreviation such as "N.C." is not a chord.
  if (previous?.term === "n" && tokens[span.start]!.followsBreak) return false;
  if (!/^(?:a|am|em|ab)$/.test(term)) return true;
  const next = tokens[span.end];
  if (term === "am" && (/^(?:i|\d.*)$/.test(previous?.term ?? "") || next?.term === "i"))
    return text === "Am" && next?.term !== "i";
  if (term === "am" || term === "em") return true;

  const isFollowedByChord = spans.some(({ start }) => start === span.end);
  if (spans.some(({ end }) => end === span.start))
    return !/^(?:whole|half|step|tone|semi|good|m[ai])/.test(next?.term ?? "");
  if (isFollowedByChord && spans.some(({ start }) => start === span.end + 1)) return true;
  if (/^A/.test(text) && (previous?.clauseIndex === clauseIndex || term === "ab")) return true;
  // In "A key ko geet", the postposition shows that the A is no English article.
  const isKeyOrShape = next && (KEY_FOLLOWERS.has(next.term) || SHAPE_FOLLOWERS.has(next.term));
  if (
    term === "a" &&
    isKeyOrShape &&
    (containsDevanagari(next.term) || POSTPOSITIONS.has(tokens[span.end + 1]?.term ?? ""))
  )
    return true;
  if (span.end - span.start > 1)
    return (
      !previous ||
      (NOTE_LEADERS.has(previous.term) && !/^(?:key|scale|chord)/.test(next?.term ?? ""))
    );
  return (
    next?.clauseIndex !== clauseIndex ||
    NOTE_FOLLOWERS.has(next.term) ||
    (next.term === "chord" && (!previous || /^(?:an|the)$/.test(previous.term)))
  );
}

function getRole(tokens: readonly Token[], { start, end }: Span): ChordMention["role"] {
  const previousTerm = tokens[start - 1]?.term ?? "";
  const nextTerm = tokens[end]?.term ?? "";
  if (SHAPE_FOLLOWERS.has(nextTerm)) return "shape";
  if (
    tokens[start - 2]?.term === "instead" &&
    /^(?:play|use|chord)$/.test(tokens[start - 3]?.term ?? "")
  )
    return "chord";
  if (previousTerm === "from" || ORIGIN_FOLLOWERS.has(nextTerm)) return "origin";
  if (TARGET_LEADERS.has(previousTerm)) return "target";
  return KEY_LEADERS.has(previousTerm) || KEY_FOLLOWERS.has(nextTerm) ? "key" : "chord";
}

/** Finds chord and key names in any letter case, outside `ignoredSpans`. */
export function findChordMentions(
  tokens: readonly Token[],
  ignoredSpans: readonly Span[],
): ChordMention[] {
  const candidates = tokens.flatMap((_, index) =>
    isInsideSpans(index, ignoredSpans) ? [] : (readChord(tokens, index) ?? []),
  );
  const chords = candidates
    .filter((candidate) => isChordInContext(tokens, candidate, candidates))
    .map((candidate, index, all) => ({
      ...candidate,
      continuesList:
        all[index - 1]?.end === candidate.start && !tokens[candidate.start]!.followsBreak,
    }));
  const isJoinedToPrevious = (index: number): boolean => {
    const { continuesList, start = 0, chord } = chords[index] ?? {};
    return (
      Boolean(continuesList) &&
      chord !== chords[index - 1]!.chord &&
      tokens[start]!.clauseIndex === tokens[start - 1]!.clauseIndex
    );
  };
  return chords.map((candidate, index) => {
    const { root, suffix, bass } = candidate.chord;
    const role = !bass && (suffix === "" || suffix === "m") ? getRole(tokens, candidate) : "chord";
    // In "to A D E", the A starts a progression and is not a key.
    const isInProgression = isJoinedToPrevious(index) || isJoinedToPrevious(index + 1);
    return {
      ...candidate,
      key: { tonic: root, isMinor: getTriadQuality(suffix) === "minor" },
      role: isInProgression ? "chord" : role,
    };
  });
}

/** Groups the mentions that have no role into runs of adjacent chords. */
export function listProgressions(mentions: readonly ChordMention[]): Chord[][] {
  const progressions: Chord[][] = [];
  mentions.forEach(({ chord, role, continuesList }, index) => {
    if (role !== "chord") return;
    if (continuesList && mentions[index - 1]!.role === "chord") progressions.at(-1)!.push(chord);
    else progressions.push([chord]);
  });
  return progressions;
}
