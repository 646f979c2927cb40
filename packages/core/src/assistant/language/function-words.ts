import { containsDevanagari } from "../../text/devanagari";
import type { UiLanguage } from "../../text/ui-language";
import { expandChatSpelling } from "./chat-spellings";
import { createTermSet, type Token } from "./tokens";

const ENGLISH_WORDS = createTermSet(`
  a an the i im ive id me my we our us you your u ur he she his her him hes it its they them their
  this that these those there here is are am was were be been being do does did dont doesnt didnt
  isnt arent cant can could should shud would will wont have has had got get to of in on at for with
  w from by about abt as into and or but if so than then too also just only really very please pls
  plz ok okay what whats wat wht which who whos when where wheres why how hows any anything some
  something one ones all give gimme show tell find need want wanna looking look like know say says
  said go goes going good best few other more much many out up again actually kind lets make thing
  not no yes hey today tomorrow tmrw now already still someone help list suggest recommend use
  feel feeling feels keep keeps thru even ever yet gonna gotta maybe`);

const NEPALI_WORDS = createTermSet(`
  छ छन् छु छौं छैन हुन्छ हुँदैन होइन भयो थियो लागि लाई मा बाट सँग यो त्यो यस यसको यसमा यसपछि कुन कुनै
  कसरी कति कसले किन कस्तो कता मेरो मलाई हाम्रो हामी म अनि पनि र अरू बारे बारेमा भन्ने भनेको भन्छ देऊ दिनुस्
  दिनुहोस् दिनु चाहियो गर्ने गर्नु गर्न गर्दा गरेर लाग्छ लाग्यो केही एउटा वटा होला भन भन्नुस् देखाऊ खोज भएको मात्र
  cha chha xa chan chhan xan chu chhu xu chaina chhaina xaina huncha hunchha hunxa hudaina bhayo vayo
  thiyo lagi lai ma bata sanga yo tyo yesko yasko esko kun kunai kasari kati kasle kaslai kasko kina kasto kata
  mero malai hamro hami ani pani ra aru barema bhanne vanne bhaneko vaneko bhancha bhanchha bhanxa
  vanxa deu dinu dinus dinuhos chahiyo chaiyo garne garnu garna garda lagcha lagxa lagyo kehi euta
  wata ota hola dekhau khoja banaideu banaidinu bajaune gaune milyo milcha milne pachi paxi matra le
  मैले maile चलाउने chalaune आउँछ aaucha aauchha auxa`);

const HINDI_WORDS = createTermSet(`
  है हैं हूँ था थी थे में से और क्या कौन कौनसा कैसे कितना कितने किसने किस क्यों मुझे मेरा मेरी मेरे मैं हम यह ये
  इस इसका इसके इसमें कोई कुछ लिए बताओ बताइए बताएं दो दीजिए चाहिए नहीं करें करूँ करो करना ने पर वाला वाले वाली
  भी रहा रही होता कहती कहता दिखाओ बनाओ सा सी लिखा बहुत हुआ सकते
  hai hain hu hoon tha thi mein mai se aur kya kaun kaunsa konsa kaunse kaise kitna kitne kisne kis
  kyu kyun mujhe mera meri mere hum ye yeh iska iske isme koi kuch liye batao bataiye chahiye nahi
  nahin kare karu karo karna ne pe wala wale wali bhi raha rahi hota kehti kehta dikhao banao bahut
  hua jab samjha samjhao gaana gaane sakte par चलाएँ मैंने हमने किया maine humne kiya`);

const SHARED_WORDS = createTermSet(`
  को का की के हो कहाँ न त कि या एक आज ko ka ki ke k ho kaha kahan na ta ya ek bare baare aaj aaja`);

const FUNCTION_WORDS = new Set([
  ...ENGLISH_WORDS,
  ...NEPALI_WORDS,
  ...HINDI_WORDS,
  ...SHARED_WORDS,
]);

const ENGLISH_AND_HINDI_WORDS = createTermSet("me is do to he");

const HINDI_ENDING_PATTERN = /.(?:ाओ|िए|इए|ों|ेगा|ेगि|ुंगा|ुंगि)$/;
const NEPALI_ENDING_PATTERN = /.(?:को|मा|लाइ|हरु|नुस|नुहोस|छ|छु|्ने|्नु|देउ|यो|ैन)$/;

export function isFunctionWord(token: Pick<Token, "term">): boolean {
  return FUNCTION_WORDS.has(expandChatSpelling(token).term);
}

/** Detects English, Nepali or Hindi in either script. `fallback` settles a prompt with no clue. */
export function detectPromptLanguage(tokens: readonly Token[], fallback: UiLanguage): UiLanguage {
  const terms = tokens.map(({ term }) => term);
  const countWords = (words: ReadonlySet<string>): number =>
    terms.filter((term) => words.has(term) && !/^[a-z]$/.test(term)).length;
  const countEndings = (pattern: RegExp): number =>
    terms.filter((term) => pattern.test(term)).length / 2;
  const hindiCount = countWords(HINDI_WORDS) + countEndings(HINDI_ENDING_PATTERN);
  const nepaliCount = countWords(NEPALI_WORDS) + countEndings(NEPALI_ENDING_PATTERN);
  const southAsianCount = Math.max(hindiCount, nepaliCount) + countWords(SHARED_WORDS) / 2;
  const ambiguousCount = hindiCount > 0 ? countWords(ENGLISH_AND_HINDI_WORDS) : 0;
  // Romanised prompts borrow English words, so an English word counts for less.
  const englishCount = (countWords(ENGLISH_WORDS) - ambiguousCount) * 0.6;

  if (!terms.some(containsDevanagari)) {
    if (southAsianCount === 0 && englishCount === 0) return fallback;
    if (englishCount > southAsianCount) return "en";
  }
  if (hindiCount !== nepaliCount) return hindiCount > nepaliCount ? "hi" : "ne";
  const hasHindiGenitive = terms.some((term) => /^(?:का|कि|ka|ki)$/.test(term));
  return fallback === "hi" || hasHindiGenitive ? "hi" : "ne";
}
