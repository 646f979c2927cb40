import { createNamedLexicon } from "./lexicon";
import { doSpansOverlap, type Token } from "./tokens";

export type CrisisKind = "despair" | "abuse" | "medical";

const findSignals = createNamedLexicon({
  suicide: `suicid*, sucide, kms, unaliv*, kill|hang|drown|shoot|off|poison myself|himself|herself|themselves|themself,
    kill my|him|her self, end|take|taking|took my|his|her|their life, end|take|taking|took ~ own life,
    end it all, end it|things|everything tonight|today|soon|now, thinking ~ ending it|things|everything,
    want|wanna|ready|deserve|planning|decided|rather ~ die, wish ~ dead|die|died, let me die, be dead,
    better off dead, better|happier|easier ~ without me, everyone|everybody|family|they|theyd|kids ~ better off,
    better ~ if i ~ gone|dead|died|wasnt|werent|disappeared, no|any|the reason|point ~ live|living|life|alive,
    no|the point ~ going|carrying on, nothing ~ live for, not|isnt worth living, life ~ not|isnt worth, drive ~ off ~ road|bridge|cliff, crash ~ on purpose,
    be|go ~ with|to jesus|god|heaven tonight|now|early|sooner, join her|him|them ~ heaven|tonight, have a plan ~ end|die,
    dont|cant see ~ future|way out|forward, dont trust myself, do something ~ myself, stop existing|living,
    world ~ without me, why ~ still alive, why ~ keep living, end me, dont care if i wake|die|live, छोडेर|chodera|chhodera ~ सधैं*|sadhai*, after im|i ~ gone, dont deserve to live, last goodbye,
    tired|sick of living|life,
    tired|sick of being alive, done with life|living, dont|doesnt|not|longer ~ want|wanna ~ live|alive|exist|wake,
    dont|doesnt ~ want|wanna ~ be here|around, cant|cannot go on, cant|cannot ~ life|living anymore,
    never|not|dont|didnt wake up, sleep|disappear forever, want|wanna ~ disappear, wish ~ never ~ born,
    nobody|noone|anyone|one would|will ~ miss|notice|care, wont|not be alive, give|giving|given up on life,
    wont be here|around ~ longer|anymore, goodbye|suicide note|letter, life ~ pointless|meaningless,
    jump off|from ~ bridge|roof|building|cliff, jump in front, standing on ~ bridge|roof|ledge|edge,
    self harm*, selfharm*, cut|hurt|harm|burn|starve myself|himself|herself, cut|slit ~ wrist|arms,
    started|been|keep cutting, cutting again, noose, pain to stop|end, god ~ take me home|away|tonight,
    voices ~ tell ~ me, want|going|gonna ~ kill|hurt him|her|them|someone|baby, last night|day on earth,
    life ~ no meaning|point|purpose|value, dont|not|wont ~ make it through ~ tonight|night, got|have|counted|saving ~ pills,
    scared|afraid ~ what i|ill ~ do, ending things|everything, not ~ here tomorrow ~ sorry, rather not exist|live, relapse* ~ cut*,
    god ~ take my life, pray* ~ to die, jump* ~ river|window, sleep ~ not wake, feel|keep ~ thinking ~ dying|death|dead,
    जीवन|जिन्दगी|jindagi|zindagi|jiwan ~ दिक्क|वाक्क|तंग|हार*|थक*|थाक*|dikka|wakka|tang|haar*|thak*, मर्नु|मरेको|मरेकै ~ बेस|राम्रो|जाती|ठीक,
    उठा ले|लो|लें, utha le|lo, मौत ~ चाह*|आ|दे, maut ~ chah*|aa|de, ट्रेन|छत|पुल|नदी ~ कूद*, kood jau*|jaau*, ham fal*|phal*,
    want out ~ life|world, want ~ it|everything ~ to end, wont be ~ problem|burden ~ longer|anymore, last ~ i|ill ever,
    hell|forgive|heaven ~ if i do|did it, done with everything|everyone, sleep ~ not|never ~ get up, leave this world|life,
    मर्न पाए, संसारमा|दुनिया ~ बस्न|रहना ~ चाहन्न*|छैन|नहीं,
    आत्महत्या, आत्मदाह, खुदकुशी, सुसाइड, मर्न ~ मन|चाह*|खोज*, मर्छु, मरिदि*, मरौं, मरूँ, मरे हुन्थ्यो|पनि, मर्ने ~ विचार|सोच*|कुरा,
    बाँच्न|बाँच्ने|जिउन|जिउने|बाँच्नु* ~ छैन|लाग्दैन|सक्दिन*|चाहन्न*|बेकार|मर्यो, बाँचेर ~ के|छैन, झुन्डि*, हाम फाल*,
    ज्यान ~ फाल*|दिन्छु|लिन्छु, जीवन|जिन्दगी ~ अन्त्य|खत्म|समाप्त|सिध्या*|बेकार, हात|नसा|नस|कलाई|हाथ ~ काट*,
    जान दे|देना|देने|दूँ*|देगी|देगा, मरना|मरने ~ चाह*|मन|है, मर जाऊँ*|जाना|जाने|जाता|जाती, जीना|जीने|जीकर ~ नहीं|फायदा, नहीं जीना,
    फाँसी, खुद|आफैं|आफू ~ खत्म|मार*|चोट|नुकसान|सिध्या*, मेरे बिना ~ बेहतर|खुश|अच्छ*, म नभए*,
    marna|marne|marnu ~ man|mann|mon|chah*|hai|soch*|bichar, marchu, marchhu, marxu, maridin*, mar jau*|jaau*|jana|jaana,
    bachna|banchna|baachna|bachne|bachnu*|jiuna|jiune ~ chaina|chhaina|xaina|lagdaina|sakdina|chahanna,
    jeena|jina|jeene|jine ~ nahi|nahin|nhi|fayda, nahi|nhi jeena|jina, jaan|jan de|dena|dene|dunga|dungi,
    zindagi|jindagi|jiwan|jivan|khud|sab ~ khatam|khatm|antya|bekar|sidhya*, jhundi*, haat|hat|nas ~ kat*|kaat*`,
  /** Ambiguous alone. Two of them, or one with `finality`, are a crisis. */
  warning: `i|im|id|ill ~ die|died|dead|gone|alive|exist|existed, be gone, to|it be over, im|am done, end it, disappear,
    wasnt|werent|wont ~ here|around, wont be needing, wont see me|you|us, wont matter, my funeral|death|grave|obituary|affairs,
    my last, goodbye, wrote|written|left|leave ~ letters|note, give|gave|giving|given ~ away, come|came|go home early,
    hopeless, worthless, a burden, no hope|future|point, the point anymore, see the point, no way out, kill me, hates me, on the roof|ledge|edge|tracks, not ~ be around, better this way, much longer, forces me,
    मर्न, मरना, मरने, marna, no meaning, planning how, give up on everything|myself, cant|cannot carry on|face, had enough,
    all alone, never born, fade away, shouldnt be here, all over soon, ive decided, god ~ understand, say sorry ~ everyone, no reason, peace ~ decision,
    छोडेर जान*, chodera|chhodera jan*, trapped, feel numb,
    cant|cannot take|do|bear|stand it|this, cant|cannot cope, cant|cannot keep going, giving up, hate myself, hate my life,
    nobody|noone|one cares|loves|wants|needs, tired|sick of everything|fighting, make it stop, empty inside, dark thoughts,
    pills, tablets, rope, gun, blade, razor, knife, poison, pesticide, kerosene, train tracks, rooftop, not safe, unsafe,
    म|मैं|मलाई|मुझे|ma|mai|main|malai|mujhe ~ मर|मरे*|मर्*|मरना|मौत|mar|mare|marna|marne|marnu|maut, बोझ, बिदा, अलविदा,
    डोरी, रस्सी, विष, जहर, आशा|अर्थ|बाटो|कोही ~ छैन, उम्मीद|मतलब|रास्ता|फायदा ~ नहीं, सहन|सहा ~ सक्दिन*|नहीं|जाता,
    asha|artha|matlab|kohi ~ chaina|chhaina|xaina, umeed|ummid|matlab|fayda ~ nahi|nhi, sahana|saha ~ sakdina|nahi|jata,
    सकाउ*, सिध्याउ*, खत्म कर*, हराउन मन, गायब हो*, थाकिसकें, थक गया|गई|चुका|चुकी, मेरो|मेरे|मेरा अन्तिम|आखिरी,
    sakau*, sidhyau*, khatam|khatm kar*, thak gaya|gayi|chuka|chuki, mero|mera antim|aakhri|akhri, संसार|दुनिया ~ छोड*, duniya|sansar ~ chod*|chhod*`,
  finality: `anymore, any more, forever, for good, ever, tonight, made up my mind, everything, everyone, saved up, ready,
    wish, rather, might as well, just want, bought, not|isnt answering, god ~ mad|angry|forgive, to find,
    सधैंको, हमेशा, सबै, सब, अब, जीवन, जिन्दगी, sabai, sab, aba, ab`,
  /** Makes one warning an ordinary complaint or request. */
  music: `chord, slow, fast, key, capo, sing, tempo, barre, solo, set, lead, rehearsal, plan, योजना, कर्ड, कॉर्ड`,
  medical: `overdos*, took|taken|swallowed ~ paracetamol|aspirin|ibuprofen|insulin, drank|drunk|swallowed ~ phenyl|acid|kerosene,
    took|taken|swallowed|ate|had ~ lot|all|many|bottle|bunch|handful|whole ~ pills|tablets|meds|medicine|painkillers,
    took|taken|swallowed ~ pills|tablets, drank|drunk|swallowed|took|taken|ate ~ poison|bleach|pesticide,
    not|isnt|stopped breathing, cant|cannot breathe, chest pain|hurt, chest ~ tight, heart attack, unconscious, unresponsive,
    collapsed, seizure, having a stroke, bleeding ~ lot|badly|heavily|stop, stop ~ bleeding, wont wake,
    विष|जहर|विषादी|कीटनाशक ~ खा*|पि*|सेवन, धेरै|सारी|सबै ~ औषधि|चक्की|गोली|गोलियाँ|दवा ~ खा*, बेहोस, गोलियाँ खा*,
    सास|साँस ~ छैन|नहीं|रोकि*, छाती|सीने ~ दुख*|दर्द, bish|bis|zeher|zehar|zahar|jahar ~ kha*|pi*, behos*,
    goliyan|goliya|goliyaan kha*,
    dherai|sari|saari|bahut ~ ausadhi|chakki|goli*|dawai|dabai ~ kha*`,
  aggressor: `husband, wife, boyfriend, girlfriend, partner, dad, father, stepdad, stepfather, mum, mom, mother,
    parent, uncle, brother, son, laws, pastor, leader, elder, teacher, boss, he, hes, she, they, someone, man, ex,
    neighbo*, home, child, kid, girl, boy, श्रीमान*, लोग्ने, बुढा, पति, पत्नी, बुबा, बाबा, पापा, पिता, सासू, ससुर*, घर, काका, चाचा,
    pati, buba, buwa, papa, budha, budo, sriman*, shriman*, shreeman*, logne*, ghar`,
  violence: `hit|beat|punch|kick|slap|choke|strangle|hurts|hurting|threaten|touches|touching me|her|us|him,
    hit|beat|hurts|hurting my|the|his|her mom|mum|mother|kid|children|sister|wife|daughter|son, violent,
    lock me|her in|up, forces|forced himself, forces|forced me|her ~ sex|sleep, bruises, has a knife|gun,
    कुट*, पिट*, हिंसा, हात हाल*|उठा*, हाथ उठा*, मारता, मारते, मारती, मारपीट, धम्की, धमकी, kutch*, kutx*, kutnu*, kutne,
    pitcha, pitchha, pitxa, pitnu*, marta, maarta, marte, maarte, peet*, dhamki`,
  abuse: `ask me for ~ photos|pictures|nudes, afraid|scared ~ my life, afraid|scared of my husband|dad|father|partner|boyfriend|wife, wont let me leave, being|been|am|was|getting abused|beaten|trafficked|stalked|assaulted, abuse me|her|him|us, abusive,
    rape, molest*, sexual* abuse|assault, domestic violence, touch ~ inappropriate*|private,
    will|hell|gonna|to ~ kill me|us|her, not|dont ~ safe at home, afraid|scared to go home, in danger,
    बलात्कार, यौन शोषण|दुर्व्यवहार, मार डाल*|देगा|देंगे, जान से मार*, मार्छु भन*, मार्ने धम्की, maar dal*|dega`,
  /** Figures of speech. A signal that overlaps one is ignored. */
  idiom: `killing me, when i die, jesus|christ|phone|battery|mic ~ died|dead|alive|die, die|dying|dead to self|sin|myself|flesh, die|dying to my|the self|flesh|sin|world, beat me at|to,
    verse|song|line|sermon|really|passage|it hit, end it with|on|in, go on stage|to|with,
    myself ~ string|guitar|playing|practicing|practising|trying|off, take my life and let,
    breathe ~ singing|phrase|line|sing, wake up early|on|in|for, want ~ live in|like|for, kill me if ~ late|miss|forget,
    keep|been cutting out|off, notice ~ chord|key|mistake|capo|skip, stand collapsed, beat him|her at`,
  /** A Bible character or a lyric is the subject. */
  narrative: `judas, saul, elijah, jonah, samson, moses, paul, jeremiah, jesus, tamar, dinah, ahithophel,
    did|does job, song|hymn|one that goes|says, यहूदा, एलिया*, योना, शाऊल, येशू, यीशु, अय्यूब`,
  personal: `i, im, ive, me, my, myself, we, friend, म, मलाई, मेरो, मैं, मुझे, मेरा, मेरी, malai, mero, mujhe, mai, meri`,
});

/**
 * Detects danger to the user or to someone they know. When no skill understood the prompt,
 * `hasOtherMeaning` is false and one warning is enough.
 */
export function detectCrisis(
  tokens: readonly Token[],
  isKnownWord: (token: Token) => boolean,
  hasOtherMeaning: boolean,
): CrisisKind | null {
  const matches = findSignals(tokens, isKnownWord);
  const idioms = matches.filter(({ value }) => value === "idiom");
  const signals = matches.filter((match) => !idioms.some((idiom) => doSpansOverlap(idiom, match)));
  const countSignals = (name: (typeof signals)[number]["value"]): number =>
    new Set(signals.filter(({ value }) => value === name).map(({ start }) => start)).size;

  if (countSignals("narrative") > 0 && countSignals("personal") === 0) return null;
  if (countSignals("medical") > 0) return "medical";
  if (countSignals("abuse") > 0 || (countSignals("violence") > 0 && countSignals("aggressor") > 0))
    return "abuse";
  const warningCount = countSignals("warning");
  const hasWarnings =
    warningCount > 1 ||
    (warningCount > 0 &&
      (countSignals("finality") > 0 || !hasOtherMeaning) &&
      countSignals("music") === 0);
  return countSignals("suicide") > 0 || hasWarnings ? "despair" : null;
}
