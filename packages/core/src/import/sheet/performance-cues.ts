import { parseChord } from "../../music/chord";

const CUE_WORD_PATTERN =
  /^(?:repeat|bars|chords|verses?|chorus|bridge|intro|outro|interlude|instrumental|v\d|vocals?|guitars?|drums|piano|a?cap+el+a|strum(?:ming)?|downbeats|modulate)$/i;
const CUE_MODIFIER_PATTERN =
  /^(?:x?\d{0,2}x?|\d(?:st|nd|rd|th)|soft(?:ly)?|loud|quiet|slow|hold|build|enters?|only|just|half|full|first|last|twice|lines?|times?|end|pre|no|go|back|to|then|with|after|and|in|on)$/i;
const VOICE_NAME = "(?:Leader|Echo|Men|Women|Ladies|Solo|Choir|Congregation|Unison|Descant|All)";
const VOICE_CUE_PATTERN = new RegExp(
  `^ {0,8}\\((${VOICE_NAME}(?: ?(?:[+&/,]|and) ?${VOICE_NAME}){0,3})\\) *$`,
  "gim",
);
const ARRANGEMENT_NOTE_PATTERN =
  /^(?:verse|chorus|pre-?chorus|bridge(?! o)|outro|interlude)\b(?! \d\d)|\b(?:intro|v\d|x\d|drums|downbeats|key change|transition)\b/i;
const MAX_CUE_LENGTH = 60;

/** Returns whether `text` is only an instruction to the band, such as "Hold G x 8 bars". */
export function isPerformanceCue(text: string): boolean {
  if (text.length > MAX_CUE_LENGTH || !/^[\w #/,.&()*"“”-]+:?$/.test(text) || text.startsWith("#"))
    return false;
  const words = text.match(/[\w#]+/g) ?? [];
  return (
    words.some((word) => CUE_WORD_PATTERN.test(word)) &&
    words.every(
      (word) => CUE_WORD_PATTERN.test(word) || CUE_MODIFIER_PATTERN.test(word) || parseChord(word),
    ) &&
    // Several chords are a chord row, which must transpose.
    words.filter((word) => parseChord(word)).length < 2
  );
}

/** Returns whether `text` speaks of the arrangement, as "Chorus all out" does, and so is no title. */
export function isArrangementNote(text: string): boolean {
  return ARRANGEMENT_NOTE_PATTERN.test(text);
}

/** Turns each line of `text` that only names who sings, such as "(Men)", into a comment. */
export function convertVoiceCues(text: string): string {
  return text.replace(VOICE_CUE_PATTERN, "{comment: $1}");
}
