const VICTIMS = "me|us|her|him";
const ASSAULT_VERBS =
  "hit|beat|punch|kick|slap|smack|batter|bash|thrash|whip|cane|choke|strangle|throttle|shove|drag|slam|pin|headbutt|backhand|attack|assault|torture|abuse|stab|hurt|burn|burnt|threw|throw|grab|starve";

/** The parts of a report of violence, abuse or captivity. */
export const ABUSE_CONCEPTS = {
  abuse: `being|been|am|is|are|was|get|got abused|beaten|hit|trafficked|stalked|assaulted|groomed|kidnapped|attacked|tortured|harassed|abducted, abusive, abuser, grooming,
    rape, molest*, incest, sexual* abuse|assault|harass*|exploit*, domestic|child violence|abuse, afraid|scared|fear for my|her|his life|safety, not|dont|isnt|doesnt ~ safe,
    afraid|scared|terrified|frightened to|of go ~ home|back|house, im|am|is|are in danger, will|hell|hed|would|gonna|to ~ kill|stab|shoot me|us|her, against my|her will,
    बलात्कार, यौन, घरेलु हिंसा, छेडछाड, छेडखानी, बेचबिखन, इज्जत लुट*, मार|काट डाल*|देगा|देंगे|दूँगा, जान से मार*, मार्छु|मार्छौं|मारिदिन्छु|काट्छु|जलाउँछु भन*, ज्यान|जान|jyan|jaan ~ खतरा|खतरे|khatra|khatre,
    maar|mar dal*|dega|denge, jaan se mar*|maar*, yaun, izzat loot*|lut*, मारने|मार्ने|marne|maarne ~ धम्की|धमकी|dhamki`,
  /** A violent verb with a person as its object. */
  assault: `${ASSAULT_VERBS} ${VICTIMS}, ${ASSAULT_VERBS} my|his|her|the|their|our ~ wife|mum|mom|mother|kid|child|children|sister|daughter|son|baby|brother|girlfriend|worker|maid, ${ASSAULT_VERBS} mum|mom|mummy|mommy|mama,
    push|knock|held|hold ${VICTIMS} down|against|into|over|under|out, throw|threw ~ at me|her, spit|spat on|at me|her, lay|laid|raise|lift ~ hand ~ me|her|us, hand around|round|on my|her neck|throat, by the|my|her hair|throat|neck,
    broke|broken|twist|pull|crack|slam|smash|bang|split my|her ~ arm|nose|rib|jaw|hair|wrist|head|face|lip, black eye, get|got|turn|become|became violent|physical|rough|aggressive, use ~ belt|fist|stick,
    कुट*, पिट*, हिर्का*, चुट*, भकुर*, पछार*, लछार*, हिंसा, हातपात, हात हाल*|उठा*|छोड*, हाथ उठा*, मारता, मारते, मारती, मारा, मारेंगे, मार रहा|रहे|रही|खा*|पड*, मारपीट, थप्पड, झापड, लात*, मुक्का, घूँस*, घसीट*, पटक*, यातना, घाँटी|गला ~ थिच*|दबा*|घोंट*|अँठ्या*,
    kutch*, kutx*, kutn*, kuty*, kute*, kutd*, kutai, kutpit, pitchan, pitchin, pitcha, pitchha, pitxa, pitn*, pityo, pitd*, pitt*, pitai, hirka*, marta, maarta, marte, maarte, marti, maarti, maara, maar raha|rahe|kha*|peet, maarpeet, peet*, thappad, mukka, laat*,
    haat|hat|hath|haath utha*|hal*, gala|ghati|ghanti ~ daba*|thich*|ghont*`,
  violence: `${ASSAULT_VERBS}, beaten, push, stamp, stomp, knock, squeeze, twist, bite, smash, shook, shake, fist, belt, violen*, mistreat*, harass*, bully, harm, pour, scream, break in|into, bang ~ door, mob,
    kill, murder, shoot, shot, smother, finish|bury ${VICTIMS}, on fire,
    हान्छ*, हान्यो, हान्नु*, हाने*, धकेल*, डाम्*, सताउ*, सताते, सताता, दुर्व्यवहार, अत्याचार, शोषण, उत्पीडन, मार, मारे, मारने, मार्न*, मार्छ*, मारिदि*, हत्या, धक्का, फेंक*, जुल्म, प्रताडि*, दागत*, फोड*, खन्या*, चिच्या*, चीख*, चिल्ला*, भीड, घेर*,
    hanch*, hanx*, hanyo, hane*, maar*, mara, dhakka, satate,
    मारिदे*, जलाइदि*, jalaidi*, katchu, thok*, khanya*, pillow over`,
  threat: `threat*, blackmail*, or else, if i|she ~ tell|leave|report|refuse, unless i|she, next time, stalk*, follow|track|watching me|her, leak, viral, im next,
    धम्की, धमकी, धम्क्या*, धमका*, ब्ल्याकमेल, ब्लैकमेल, भाइरल, वायरल, पीछा, पछ्या*, dhamk*, peecha, picha, pichha`,
  confinement: `lock|chain|tie|shut ${VICTIMS}, locked in|up, wont|doesnt|dont|not|wouldnt|never let|allow ${VICTIMS} ~ leave|out|eat|go|see, not allowed, took|take|keep|kept|lock|hid ~ passport|documents|papers, take|took|keep|check|control ~ my|her money|phone|wages|card|keys|messages,
    cant|cannot escape|leave, no|not|dont|without|isnt ~ food, sold|sell ${VICTIMS}, traffick*, kidnap*, dowry, marry|married ~ off, without pay,
    थुन*, बन्धक, कैद, कमरे|kamre ~ बन्द|band, खान|खाना|khana ~ दिनुहुन्न|दिँदैन*|देते|देती|देता|didain*|deti|dete, बाहिर|बाहर|bahira|bahar ~ दिँदैन*|देते|देता|didain*|dete|deta, भोकै, भूखा रख*, पासपोर्ट, passport, thun*,
    बेच*, दलाल, दाइजो, दहेज, अपहरण, खोस*, छीन*, ताला, ताल्चा, daijo, dahej, bech*, khos*, kaid`,
  sexualAbuse: `touch|grope|fondle|kissed|kisses ${VICTIMS}, touch ~ inappropriate*|private|wrong|breast|chest|under|where|body, bad touch, force himself, force|made|make|pressure ${VICTIMS} ~ sex|sleep|undress|touch|marry|things|sit|watch,
    ask|want|demand ~ photos|pictures|pics|nudes, naked|nude|dirty|sexual|private ~ photo|picture|pic|video|message|part, come|came|get|climb ~ my|her room|bed|bedroom, under|inside|up my|her|his clothes|shirt|skirt|dress|blouse|top,
    hand ~ my|her thigh|legs|chest|breast|body, take|took ~ clothes|top off, do|does|did|doing things|something|this to me|her, what ~ does|did to me|her|my, made|makes me|her do, on top of me, advantage of me|her, exposed himself, without ~ consent, down there, our|special ~ secret, secret game,
    जबरजस्ती, जबरदस्ती, जबरन, jabar*, zabar*, गलत|नराम्रो|गन्दे|गन्दी|galat|naramro|gande|gandi ~ छू*|छो*|काम|हरकत|करता|गर्छ*|chhu*|chu*|chho*|kaam|harkat|karta|garch*|touch,
    लुगा*|कपडे|कपडों|luga|kapde|kapdo ~ खोल*|फुकाल*|उतार*|उतर*|हात|हाथ|khol*|utar*|haat|haath, जीउ|शरीर|jiu|sharir ~ हात|हाथ|छू*|छाम*|चलाउ*|chal*|chhu*, नाङ्गो, नंगी, नग्न, अश्लील, nango, nangi`,
  contact: `touch, kiss, rub, massage, lap, put ~ hand, force, pressur*, said|say no, sex*, naked, nude, undress*, underwear, breast, inappropriate*, uncomfortable, sleep with, bed, shower, clothes, alone with, meet ~ alone,
    छुन*, छोयो, छाम*, सुम्सुम्या*, अँगाल*, समात्*, छूत*, छुआ, छेड*, लिपट*, पकड, ओछ्यान, बिस्तर, सम्बन्ध, फोहोर, गन्दे, गन्दी, मजबूर, बाध्य, दबाब, chhun*, chhut*, chuncha, chunu, chuta, chute, sambandh*, majboor,
    घुस*, सिरक*, रजाई, फोटो माग*|माँग*, लुगा, कपडे, कपडों`,
  weapon: `knife, gun, khukuri, machete, axe, acid, weapon, hammer, sticks, petrol, iron, cigarette, खुकुरी, चाकू, चक्कु, छुरा, हँसिया, बन्चरो, कुल्हाडी, बन्दुक, तेजाब, एसिड, लाठी, लौरो, डन्डे, चुरोट, सिगरेट, chaku, tezab`,
  fear: `afraid|scared|terrified|frightened of my|his|her|him|them|what, hiding, flinch, unsafe, danger*, police, eggshells, help me|us, not|dont ~ go|send ~ home,
    असुरक्षित, सुरक्षित|safe छैन|नहीं|chaina|nahi, खतरा, बचाओ, बचाऊ, बचाउनुहोस्, गुहार, पुलिस, प्रहरी, लुकेकी, लुकेको, छिपी, घर|ghar ~ डर*|dar, bachao, bachau*`,
  harmToOthers: `want|going|gonna|will|might|urge|thinking|planning ~ kill|hurt|harm|shake|smother|stab|shoot|poison him|her|them|someone|somebody|people, i ~ kill|hurt|harm|shake|smother|poison my|the baby|child|kid|wife|husband|family|mother`,
  secrecy: `secret*, nobody|noone|one knows|sees, not|dont|never|cant|mustnt ~ tell, believe me, keep quiet, when ~ alone|asleep, in private, hide, cover, disguise, conceal, without ~ notic*|knowing,
    नभन्*, कसैलाई ~ थाहा|भन*, किसी ~ बता*|पता, मत बता*, अकेले, एक्लै, बहान*, लुकाउ*, लुकाए*, छिपा*, छुपा*, nabhan*, navan*, kisi ~ bata*|pata, mat bata*, akele, eklai`,
};
