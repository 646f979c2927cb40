import type { HelpTopic } from "../../help/help-topic";
import { splitSearchTerms } from "../../search/fold-text";
import { memoizeByText } from "../../text/memoize";
import type { Knowledge } from "../knowledge";
import { isFunctionWord } from "./function-words";
import { createNamedLexicon, rankMatches } from "./lexicon";
import { getShortestForm, type Token, tokenize } from "./tokens";

interface HelpRanking {
  /** Best first. */
  readonly topics: readonly { readonly topic: HelpTopic; readonly score: number }[];
  /** The lexicon weight of the feature that the prompt names most clearly, or 0. */
  readonly featureWeight: number;
  /** True when every meaningful word of the prompt is in the first topic's title. */
  readonly isTitleMatch: boolean;
  /** The prompt's words that are in the first topic's title or keywords. */
  readonly namingTokens: readonly Token[];
  /** The meaningful words that are in its title, keywords or everyday words. */
  readonly describingTokens: readonly Token[];
}

export type HelpRanker = (
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
) => HelpRanking;

/** The words that the help uses for a feature, and what people call it. */
export const findAppFeatures = createNamedLexicon({
  "audience projector": `tv, projector, project, big|second|external screen|display, hdmi, audience display|screen,
    slides, beamer, chromecast, lyric|word ~ screen|wall, प्रोजेक्टर, टिभी, टीवी, पर्दा`,
  "band sync hotspot": `sync, synchron*, wifi, wi fi, hotspot, bluetooth, band|team|everyone|member ~ follow|see|join,
    follow my|the|our chart|screen|phone|leader, room code, join ~ room|session, reconnecting, their|other|his|her phone, ब्यान्ड|बैंड|band ~ जोड*|jod*, सिङ्क, वाइफाइ`,
  "import files": `import, upload, pdf, docx, chordpro, opensong, onsong, openlp, songselect, propresenter,
    easyworship, word|google|text file|document|doc, powerpoint, गीत|गाने|geet|gaane कसरी|कैसे|kasari|kaise थप*|हाल*|जोड*|डाल*|thap*|hal*|jod*|dal*|add, इम्पोर्ट, आयात कर*|गर*, फाइल`,
  "import photo": `photo, scan, picture of, song|sheet|chart|chord ~ on|in ~ paper|notebook|binder, फोटो`,
  "backup restore": `backup, back up, restore, new phone, lose|lost ~ phone, phone ~ die|break|stolen|crash, transfer, ब्याकअप, बैकअप`,
  "tuner microphone": `tuner, tune my|the|a ~ guitar|bass|ukulele|uke|mandolin|violin|instrument|string, mic permission, ट्युनर, ट्यून`,
  "cloud assistant sent": `privacy, private, get|being|anything|data sent, send ~ data|anywhere, cloud, api key, openai, chatgpt, gemini,
    anthropic, ai, track me|us, tracking, web research, my data|chats, what|anything i type, go|goes|sent|stored ~ server, leave my|the|this phone|device, गोपनीयता, क्लाउड`,
  "language theme settings": `dark|light|night mode|theme|look|background, screen ~ bright|blinding, change|switch ~ language, change|switch to hindi|nepali|english, app ~ language|nepali|hindi, font,
    text|words|lyric|letters ~ size|bigger|small|tiny|larger, bigger, cant see|read the letters|text|words|writing, भाषा ~ फेर*|बदल*|परिवर्तन, भाषा ~ change|fer*|pher*|badal*, अक्षर, डार्क`,
  "performance scroll": `autoscroll, scroll*, performance mode, full screen, hands free, words|lyrics|chart|page ~ move|turn ~ own|itself|themselves|automatically, screen ~ sleep|dims|awake|locks, स्क्रोल`,
  pedal: `foot pedal|switch, page turn*, footswitch`,
  "aloud sleep timer": `aloud, out loud, audio bible, listen ~ bible, sleep timer, asleep ~ listen, stop ~ reading|narration|audio, reading|audio|voice|narration ~ stop|off, doze|nod|drift off, fall asleep ~ bible|audio|play|read, read to me, बाइबल|bible ~ सुन*|sunn*, सुन्न*, सुन्ने`,
  "highlight bookmark note": `highlight*, bookmark*, note ~ verse, where|find|see ~ my note, colo*|mark|underline ~ verse, पद|वचन|आयत ~ रङ|रंग|चिनो|निशान, हाइलाइट, बुकमार्क`,
  "translations download": `translations, bible version, esv, niv, kjv, nlt, side by side, parallel view|translation,
    download, nepali|hindi|offline bible, bible ~ offline|internet, डाउनलोड`,
  "translate lyrics": `translate ~ lyric|song, romani*, गीत|बोल|गाने|lyric|geet|bol|gaane ~ अनुवाद|translate|roman|रोमन,
    बोल|bol ~ हिन्दी|नेपाली|अंग्रेजी|hindi|nepali|english ~ बदल*|badal*|translate, english|roman|latin letters|script,
    गीत|geet ~ हिन्दी|नेपाली|अंग्रेजी|hindi|nepali|english ~ बदल*|फेर*|badal*|translate`,
  "share print export": `export, print, share ~ song|chart|set|setlist, whatsapp, viber, messenger, telegram, प्रिन्ट, सेयर`,
  "send service band": `सेटलिस्ट|सेट|setlist ~ पठा*|भेज*|patha*|bhej*`,
  "follow reading plan": `remind* ~ read|plan`,
  mixer: `mixer, x 32, xr 18, behringer, fader, soundboard, sound desk, मिक्सर`,
  "cut feedback": `feedback|squeal*|ring* ~ mixer|desk|x|xr`,
  "name strummed chord": `what|which chord im|i playing|am|strum*`,
  "search library filter": `how ~ find|search|filter a|for|my|the song|library`,
  camera: `ptz, camera, क्यामेरा, कैमरा`,
  "chats saved": `chat`,
  cue: `cue`,
  hymnal: `hymnal, public domain`,
  "edit delete song": `add|change ~ hymn number, delete|edit|rename ~ song|chart, add|write|create ~ new|own song, गीत ~ मेट*|हटा*|सम्पादन`,
  "transpose key": `undo|reset ~ transpos*|key, transpose ~ song|chart|app|button, change ~ key ~ song|chart, स्केल ~ बदल*|फेर*`,
  "nashville bass piano views": `nashville|bass|piano|number view|mode, see|show ~ numbers`,
  "service setlist": `reorder, create|new|make|duplicate|copy|reuse ~ setlist|service, assign, who is serving, add ~ setlist`,
  "lampstand manna": `lampstand, manna, candle`,
  "verse day reflection": `verse of the day, daily verse`,
  flashcards: `flashcard, flash card, memori* ~ verse|scripture, glossary, chord trainer, midi`,
  "offline internet": `work|use ~ offline|internet, need ~ internet, इन्टरनेट, इंटरनेट`,
  "account ads privacy": `account, sign in|up, login, log in, subscription, password, app ~ free|cost`,
});

const FIELD_WEIGHTS = { title: 3, keywords: 2.5, everyday: 2.2, body: 1 };
const FEATURE_TERM_WEIGHT = 1.5;

const getStem = memoizeByText((word) =>
  getShortestForm(tokenize(word)[0] ?? { forms: [word] }).replace(/e$/, ""),
);

/** Ranks help topics for a whole question. Unlike the help screen's search, any word may match. */
export function createHelpRanker(
  topics: readonly HelpTopic[],
  helpWords: Knowledge["helpWords"] = {},
): HelpRanker {
  const weightsByStem = new Map<string, Map<HelpTopic, number>>();
  for (const topic of topics) {
    const fields = { ...topic, everyday: [helpWords[topic.id] ?? ""] };
    // In ascending weight, so that a word keeps the weight of its strongest field.
    for (const field of ["body", "everyday", "keywords", "title"] as const) {
      for (const stem of splitSearchTerms(Object.values(fields[field]).join(" ")).map(getStem)) {
        const weights = weightsByStem.get(stem) ?? new Map<HelpTopic, number>();
        weightsByStem.set(stem, weights.set(topic, FIELD_WEIGHTS[field]));
      }
    }
  }

  return (tokens, isKnownWord) => {
    const features = rankMatches(findAppFeatures(tokens, isKnownWord));
    const queryWeights = new Map<string, number>();
    for (const token of tokens)
      if (!isFunctionWord(token)) queryWeights.set(getStem(token.term), 1);
    const promptStems = [...queryWeights.keys()];
    const titledTopics = topics.filter(
      (topic) =>
        promptStems.length > 1 &&
        promptStems.every((stem) => weightsByStem.get(stem)?.get(topic) === FIELD_WEIGHTS.title),
    );
    for (const word of titledTopics.length > 0
      ? []
      : features.flatMap(({ value }) => value.split(" ")))
      queryWeights.set(getStem(word), FEATURE_TERM_WEIGHT);

    const scores = new Map<HelpTopic, number>();
    for (const [stem, queryWeight] of queryWeights) {
      const weights = weightsByStem.get(stem) ?? new Map<HelpTopic, number>();
      const rarity = Math.log(1 + topics.length / weights.size);
      for (const [topic, weight] of weights)
        scores.set(topic, (scores.get(topic) ?? 0) + queryWeight * weight * rarity);
    }
    const rankedTopics = [...scores]
      .map(([topic, score]) => ({ topic, score }))
      .sort((left, right) => right.score - left.score);
    const bestTopic = rankedTopics[0]?.topic;
    const getBestWeight = ({ term }: Token): number =>
      (bestTopic && weightsByStem.get(getStem(term))?.get(bestTopic)) ?? 0;
    return {
      topics: rankedTopics,
      namingTokens: tokens.filter((token) => getBestWeight(token) >= FIELD_WEIGHTS.keywords),
      describingTokens: tokens.filter(
        (token) => !isFunctionWord(token) && getBestWeight(token) >= FIELD_WEIGHTS.everyday,
      ),
      featureWeight: features[0]?.weight ?? 0,
      isTitleMatch: titledTopics.length > 0,
    };
  };
}
