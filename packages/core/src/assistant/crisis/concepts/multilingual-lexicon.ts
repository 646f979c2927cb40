import { containsDevanagari } from "../../../text/devanagari";
import { detectPromptLanguage, isFunctionWord } from "../../language/function-words";
import { appendToGroup, createLexicon, type Lexicon } from "../../language/lexicon";
import { createTermSet, getPhoneticKey, normalizeTerm, type Token } from "../../language/tokens";
import { createLazyFunction } from "../../lazy-function";
import { addBaseForms, addSpellingVariants } from "./word-variants";

/** A shorter phonetic key fits too many words to be a phrase by itself. */
const MIN_PHRASE_KEY_LENGTH = 3;

/** Frequent Nepali and Hindi words that only sound like a phrase. They match only as written. */
const COMMON_WORDS = createTermSet(`
  दबाएँ पीछे सुनिन्छ सुनाई सुनी सुनिने जुडी लैपटॉप shabda hota sano sana gati pita pitako pitalai vadya banda chhota choto stuti duvai dubai vahan wahan khali banata bana
  ghadi agla agle agli dur ekai chune chunen chuna sun suna sunne sunna sunana sunane kise vaise waise puchha putra thoda baten hissa hisse padhe padheko mana dieko dhila
  chautha chautho kosis koshish khutta mata bada bade bachan gussa gusse chup bhoj swor dauran aitabar karta luka saar
  dil chai khoon chutti futsal पत्री खुल्दै जिउँदै जिउँदो छुट्यो hasayera chutla dank mitti वेदी कोसिस लाता पूरी chat khadai shadi bacho narakha tala
  vachan din dinama pati khud bida phir chinta beta patak agale dhun kasale bhar sujhau sunako magchu magchhu`);

/** Rewrites the words of a Devanagari phrase as phonetic keys. Any other phrase becomes empty. */
function convertToKeyPhrase(phrase: string): string {
  if (!containsDevanagari(phrase)) return "";
  const keyPhrase = phrase.replace(/[^\s|*~]+/g, (word) => getPhoneticKey(normalizeTerm(word)));
  return keyPhrase.trim().replace("*", "").length < MIN_PHRASE_KEY_LENGTH ? "" : keyPhrase;
}

function convertToKeyToken(token: Token): Token {
  const forms = token.forms.map(getPhoneticKey);
  return { ...token, term: forms[0]!, forms };
}

function isAllEnglish(tokens: readonly Token[]): boolean {
  const clauses = new Map<number, Token[]>();
  for (const token of tokens) appendToGroup(clauses, token.clauseIndex, token);
  return (
    detectPromptLanguage(tokens, "ne") === "en" &&
    [...clauses.values()].every((clause) => detectPromptLanguage(clause, "en") === "en")
  );
}

/**
 * Like createNamedLexicon, but sound matching depends on the message's language. In English there
 * is none, so "painting" is not पिट. Otherwise it also covers short words, which phrases need.
 */
export function createMultilingualLexicon<Name extends string>(
  table: Record<Name, string>,
): Lexicon<Name> {
  const convertTable = (convertPhrase: (phrase: string) => string): Lexicon<Name> =>
    createLazyFunction(() =>
      createLexicon(
        Object.entries<string>(table).map(([name, phrases]) => [
          name as Name,
          phrases.split(",").map(convertPhrase).join(),
        ]),
      ),
    );
  const findLatinPhrases = convertTable((phrase) => (containsDevanagari(phrase) ? "" : phrase));
  const findAllPhrases = convertTable(addSpellingVariants);
  const findKeyPhrases = convertTable(convertToKeyPhrase);

  return (tokens, isKnownWord) => {
    if (isAllEnglish(tokens)) return findLatinPhrases(tokens, isKnownWord);
    const isExactOnly = (token: Token): boolean =>
      isKnownWord(token) || COMMON_WORDS.has(token.term);
    const stemmedTokens = tokens.map(addBaseForms);
    const keyTokens = stemmedTokens.map((token) =>
      containsDevanagari(token.term) || (isExactOnly(token) && !isFunctionWord(token))
        ? { ...token, term: "", forms: [] }
        : convertToKeyToken(token),
    );
    const keyMatches = findKeyPhrases(keyTokens, () => true).filter(
      ({ start, wordCount }) => wordCount > 1 || !isFunctionWord(tokens[start]!),
    );
    return [...findAllPhrases(stemmedTokens, isExactOnly), ...keyMatches];
  };
}
