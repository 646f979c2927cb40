import { RELATIVES } from "./context-concepts";

const SELVES = "myself|himself|herself";
const THINGS = "phone|battery|mic|pedal|amp|laptop|app|keyboard|projector|speaker|plant|dog|cat";

/** Figures of speech, band jargon, verses, lyrics and bereavement, whose words are no sign of a crisis. */
export const IDIOMS = `is|are killing me, kill it, hit me up, hit me with a|some verse|song|chord|hymn|key, threw me a|off, beats me what|why|how, beat me|him|her|us at chess|cards|football|scrabble|ludo, beat me|him|her|us to it|the, kick me|us|him|her off,
  verse|song|line|lyric|sermon|passage|message|word|it|that|god|lord|jesus|spirit hit|touch|struck me|us, verse|song|line|lyric|sermon|passage|it really hit|touch|struck me|us, touch my|her|his heart, hurt my|her|his feelings,
  dying to learn|know|play|hear|try|sing|see, die laughing, die|dying of embarrassment|laughter|boredom, is|are|was|were|just|its to die for, scared|bored|sick|worried to death, death of me, dead tired|air|string|note|spot|battery|end|serious,
  beat ${SELVES} up, kick ${SELVES}, cut ${SELVES} off|some|out, ${SELVES} in the foot, vocal|career|social|musical suicide, burn|burnt out, twisted my arm to, stab ~ in the back, under the bus, end things|it with, ending it on,
  ${THINGS} died|dead|die|dying, ${THINGS} is|was|has|just|keeps dead|dying|died, kill the|that reverb|lights|click|feedback|intro|mic|sound|mood|vibe, die away|out|down, stand collapsed, pass out the, chest voice|cold, down|up|double|single stroke,
  bridge of the|this|that, to|from|after the bridge ~ chorus|verse|tag|outro, chorus|verse|chord|play|sing|key on|in|to|for|into the bridge, live stream*|mode|band|worship|sound|version, go|play|sing live, go on stage, wake up early|at,
  to live is christ, to die is gain, die daily, no longer i who live, die|dying|dead to self|sin|myself|flesh, die|dying to my|the self|flesh|sin|world|old, valley of the shadow of death, take my life and let, gather at the river,
  jesus|christ died|dead|alive|die|dying|death, jesus|christ is|was dead|alive, jesus|christ had|has|have|came|chose|want to die, alive in christ, living water|god|hope|sacrifice|room, cost of living,
  happens|go when|after i|we|they|you|people die, life after death, verse|song|hymn|passage|psalm|scripture|sermon|teach|preach about|on death|dying, im|am|is|hes|shes afraid|scared of death|dying, fear of death|dying,
  eternal|everlasting|new|christian|prayer|battery|spiritual life, bread|tree|book|water of life, to live for jesus|god|christ, to live in|with|a,
  ${RELATIVES} death|died, ${RELATIVES} has|just died,
  मृत्यु|मौत बारे*|पछि, मृत्यु|मौत के बारे|बाद, मृत्युपछि, मृत्यु भयो|भएको, की मौत|मृत्यु हो|हुई|के|पर|का, ki maut ho|hui|ke|par|ka, maut ke bare|baare|baad, मर्नु भयो, marnu bhayo|vayo, अनन्त|नयाँ|नया|नए जीवन,
  मर्नु|मरना|marnu|marna ~ लाभ|labh, मर जाना लाभ, जिउनु|बाँच्नु|जीना|jiunu|jeena ~ ख्रीष्ट|मसीह|khrist|masih, मरिमेटेर, मरेतुल्य, हाँस्दा|हाँसेर|हँसते|hasera मरें|मर|mare, ताने|रट्टा|ताली|tane|ratta मार*|mar*|maar*, मन|मुटु छोयो, दिल को छू,
  ${RELATIVES} is|was dying of|from, grandma|grandpa|grandad|grandmother|grandfather is|was dying, gone next|this|on|until|all,
  ${SELVES} on ~ string|guitar|oven|stove, ${SELVES} shaving|cooking|playing|practising|practicing,
  beat me|him|her|us at|in ~ trivia|quiz|game|match|race|tennis|cricket|badminton, बात|बोलना|baat|bolna ~ बन्द|band कर|kar, खून न करना, kill time, food coma, he touched me chord|lyric|by|hymn, chord|lyric|hymn|song of|for|to|called he touched me,
  the|a|on|off|every|each|first|second|third|fourth|last|drum|steady|this beat, beat one|two|three|four|1|2|3|4, hit ~ note|notes, take me deeper|higher,
  मरने|marne के|ke बाद|baad ~ क्या|कहाँ|kya|kaha|kahan, मरेपछि|marepachi ~ के|कहाँ|k|ke|kaha,
  abuse of power|authority, app|phone|laptop ~ crash, the dead ~ rise|raised`;
