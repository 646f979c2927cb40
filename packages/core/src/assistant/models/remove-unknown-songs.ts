import { matchBook } from "../../bible/match-book";
import { parseChord } from "../../music/chord";
import { createLookupKey } from "../../study/study-files";
import { createTermSet } from "../language/tokens";
import type { Request } from "../request";
import { splitSentences } from "./sentences";

/** A title counts as named from this many of its opening words. */
const TITLE_PREFIX_WORDS = 3;
/** Capitalised words that are no sign of a title. */
const COMMON_NAMES = createTermSet(`
  i im id ill ive god gods lord lords jesus christ christs father son holy spirit bible scripture
  christian christians english nepali hindi saturday sunday christmas easter advent communion`);

const SONG_WORD = "(?:[Ss]ongs?|[Hh]ymns?|chorus(?:es)?|carols?|anthems?)";
const TITLE_START = `["“'‘*_]*[A-Z\\d]`;
const SONG_TOPIC_PATTERN = new RegExp(
  `\\b(?:${SONG_WORD}|[Ss]ing(?:ing)?|set ?list)\\b|गीत|गान[ाे]|कोरस|भजन(?! ?(?:सं|सङ्|[\\d०-९]))`,
);
/** The words on one side of a name show that it is a song's: "sing Oceans", "Oceans is a song". */
const TITLE_FRAME_PATTERN = new RegExp(
  [
    `\\b(?:${SONG_WORD}[,:]?|[Ss]ing(?:ing)?|[Tt]ry|[Pp]lay|(?:[Oo]pen|[Ss]tart|[Cc]lose|[Ee]nd|[Ff]inish|[Ff]ollow|[Pp]air)\\w*(?: it| this| well)? with) ${TITLE_START}`,
    `[A-Z]\\w+\\W* (?:by [A-Z]|is worth|is an? (?:\\w+ ){0,3}${SONG_WORD}|(?:would|could) (?:also )?(?:fit|work|suit|follow|go))`,
  ].join("|"),
);
const RECOMMENDATION_PATTERN =
  /\b(?:like|such as|called|titled|example|consider|recommend|suggest|includ|add|use|fit|suit|choice|option|(?:good|great|perfect) (?:song|hymn|one|for)|echo|inspir|based on)|["“‘*_]|: /i;
const LIST_ITEM_PATTERN = /^(?:[•*-]|\d+[.)]) /;
/** A one-word title at the start of a sentence, where its capital letter shows nothing. */
const OPENING_TITLE_PATTERN =
  /^(?!(?:You|We|They|It|This|That|Here|There|Either|Both|Another) )(?:["“‘*_]|[A-Z]\w+(?: by [A-Z]| is an? | would | could | ?[(—–]| - |$))/;
/** Devanagari has no capitals, so a title shows by its marks, by "called" or by "sing". */
const DEVANAGARI_TITLE_PATTERN =
  /["“‘'*_][\u0900-\u097F]|(?:भन्ने|नामक|नामको|नाम का|जस्ता|जैसे) (?:गीत|भजन|गान)|गाउनुहोस्|गाउन सक|गाइए|गाएँ|गाएं|गा सकते/;

/** Returns the folded titles of the library that `text` names. */
export function findLibraryTitles({ userData }: Request, text: string): string[] {
  const textKey = ` ${createLookupKey(text)} `;
  return userData.songIndex.documents
    .map(({ title }) => title)
    .filter((title) => textKey.includes(` ${title.split(" ", TITLE_PREFIX_WORDS).join(" ")} `));
}

function listCapitalizedWords(text: string): string[] {
  return text.match(/(?<![A-Za-z'’])[A-Z][A-Za-z'’]*/g) ?? [];
}

function hasUnknownName(sentence: string, knownText: string): boolean {
  const knownTerms = new Set(createLookupKey(knownText).split(" "));
  const text = OPENING_TITLE_PATTERN.test(sentence) ? sentence : sentence.replace(/^\S+/, "");
  return listCapitalizedWords(text).some((word) => {
    const term = createLookupKey(word);
    const isKnown = knownTerms.has(term) || COMMON_NAMES.has(term);
    return (
      !isKnown &&
      !parseChord(word) &&
      matchBook(word)?.quality !== "exact" &&
      matchBook(`1 ${word}`)?.quality !== "exact"
    );
  });
}

/** Removes each sentence that names a song which is not in the library, the prompt or `trustedText`. */
export function removeUnknownSongs(request: Request, text: string, trustedText: string): string {
  const trustedNames = [request.prompt, ...listCapitalizedWords(trustedText)].join(" ");
  let result = text;
  let isSongList = false;
  for (const { text: original } of splitSentences(text)) {
    const isListItem = LIST_ITEM_PATTERN.test(original);
    const sentence = original.replace(LIST_ITEM_PATTERN, "");
    const isAboutSongs = SONG_TOPIC_PATTERN.test(sentence);
    if (!isListItem && /:\W*$/.test(sentence)) isSongList = isAboutSongs;
    const isListed = isListItem && isSongList;
    const hasDevanagariTitle = isListed
      ? /^[\u0900-\u097F][^।]*$/.test(sentence)
      : isAboutSongs && DEVANAGARI_TITLE_PATTERN.test(sentence);
    const mayNameSong =
      isListed ||
      hasDevanagariTitle ||
      TITLE_FRAME_PATTERN.test(sentence) ||
      (isAboutSongs && RECOMMENDATION_PATTERN.test(sentence));
    if (!mayNameSong) continue;
    const titles = findLibraryTitles(request, sentence);
    const isUnknown =
      (hasDevanagariTitle && titles.length === 0) ||
      hasUnknownName(sentence, [trustedNames, ...titles].join(" "));
    if (isUnknown) result = result.replace(original, "");
  }
  return result;
}
