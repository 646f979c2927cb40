// Who and what a prompt is about, in the syntax of createLexicon. The phrases are model-written.

const RELATIVES = `husband|wife|boyfriend|girlfriend|partner|fiance|ex|dad|father|stepdad|stepfather|stepmother|mum|mom|mother|parent|uncle|aunt|cousin|brother|sister|son|daughter|niece|nephew|laws|grandpa|grandma|grandad|grandfather|grandmother|friend|pastor`;

export const CONTEXT_CONCEPTS = {
  firstPerson: `i, im, ive, id, ill, me, myself, म, मलाई, मैले, मैं, मुझे, मुझसे, मैंने, ma, malai, maile, mai, main, mujhe, mujhse, maine`,
  possessive: `my, we, us, our, मेरो, मेरा, मेरी, मेरे, mero, mera, meri, mere`,
  otherPerson: `${RELATIVES}, he, hes, she, shes, they, someone, somebody, man, woman, guy, leader, elder, teacher,
    boss, employer, landlord, neighbo*, roommate, member, colleague, classmate, student, teen*, child, kid, girl, boy, baby, toddler, family, home,
    श्रीमान*, श्रीमती, लोग्ने, बुढा, पति, पत्नी, बुबा, बाबा, पापा, पिता, आमा, माँ, सासू, ससुर*, घर, काका, चाचा, मामा, दाइ, भाइ, दिदी,
    बहिनी, बहन, छोरा, छोरी, बेटा, बेटी, बच्च*, साथी, दोस्त, मालिक, उसले, उसने, वह, वो, pati, buba, buwa, papa, budha, budo,
    sriman*, shriman*, shreeman*, logne*, ghar, dai, bhai, didi, aama, maa, mama, kaka, chacha, usle, usne, wo, woh`,
  reflexive: `myself, himself, herself, themselves, themself, yourself, oneself, my|him|her self, my own body|skin|head|face, खुद, आफैं*, आफू, अपने आप|लिए,
    khud, afai*, aafai*, afu*, aafu*, apne aap|liye`,
  /** Alone, one of these is the subject of a question about the Bible or a lyric. */
  narrative: `judas, saul, elijah, jonah, samson, moses, paul, jeremiah, jesus, christ, tamar, dinah, ahithophel, david,
    herod, cain, stephen, lazarus, pharaoh, pilate, abraham, hagar, goliath, absalom, balaam, eutychus, psalmist, did|does job,
    song|hymn|one that goes|says, यहूदा, एलिया*, योना, शाऊल, येशू, यीशु, अय्यूब, दाऊद, मूसा, मोशा, पावल, पौलुस, लाजर*, कयिन, हेरोद*`,
  /** In a clause with one of these, ambiguous wording is about music or the app. */
  ordinary: `chord, slow, fast, key, capo, tempo, barre, solo, set, setlist, the|this song|hymn, chorus, intro, string, fret, drum*, strum*,
    note, button, press, reverb, mic, pedal, band, app, screen, library, chart, lyric, slide, stream, sync, stage, export, import, chapter, bible|reading|day plan,
    योजना, कर्ड, कॉर्ड, सेट, ढोल*, मादल, तबला`,
  reconciliation: `reconcil*, make up|peace, friends again, should i forgive, how ~ forgive, मेलमिलाप, सुलह`,
  study: `bible, verse, passage, scripture, psalm, sermon, preach, teach, lesson, group, church, बाइबल, वचन, पद, आयत`,
  /** Figures of speech, topics and bereavement. A concept that overlaps one is ignored. */
  idiom: `gather at the river, river baptism, baptism at|in the river, is|are killing me, on the road|train, hit me up, threw me a|off, dead air|string|note|spot|battery, goodbye song|hymn|verse for, happens|go when|after i|we die, jesus|christ|phone|battery|mic|pedal died|dead|alive|die|dying|death,
    jesus|christ|phone|battery|mic|pedal|he is|was dead|alive, jesus|christ had|has|have|came|chose to die, death of, life after death, alive in,
    die|dying|dead to self|sin|myself|flesh, die|dying to my|the self|flesh|sin|world, dying to learn|know|play|hear|try|sing,
    die laughing, die of embarrassment|shame, could just die, scared|bored|sick|worried to death, ${RELATIVES} death|dying|died, gone next|this|on|until,
    ${RELATIVES} is|was|has|just dying|dead|died, verse|song|hymn|passage|psalm|scripture|sermon|say|teach|plan|reading|preach about|on|for|of death|dying|life,
    eternal|everlasting|new|long|christian|prayer|daily|battery|spiritual life, bread|tree|book|water of life, fear|afraid|scared|shadow of death|dying,
    live stream*|mode|band|worship|out|by|sound|version, go|play|sing live, live for jesus|god|christ, live in sin|fear, live like jesus|christ|a,
    living water|god|hope|sacrifice|room, beat me|him|her|us at|to, verse|song|line|sermon|really|passage|it|god|lord|jesus|spirit hit|touch|struck,
    end it with|on|in, go on stage|to|with, myself on ~ string|guitar, myself playing|practicing|practising|trying, cut myself off, take my life and let,
    breathe ~ singing|phrase|line|sing|note, wake up early|on|in|for|at, kill me if ~ late|miss|forget, stand collapsed, kick me|us|him|her out|off,
    मृत्यु|मौत बारे*|पछि, मृत्यु|मौत के बारे|बाद, मृत्युपछि,
    मृत्यु भयो|भएको, की मौत|मृत्यु, ki maut, अन्त्य सम्म, अन्त्यसम्म, antya samma, मर्नु भयो, marnu bhayo|vayo, अनन्त|नयाँ|नया|नए जीवन, maut ke bare|baare|baad`,
};
