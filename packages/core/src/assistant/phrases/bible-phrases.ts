export const BIBLE_PHRASES = {
  unknownBook: {
    en: "{label} is unverified: the 66 books of the Bibles on this device do not include it, so I can’t quote it.",
    ne: "{label} अप्रमाणित छ: यो उपकरणको बाइबलका ६६ पुस्तकमा यो छैन, त्यसैले म उद्धृत गर्न सक्दिनँ।",
    hi: "{label} असत्यापित है: इस डिवाइस की बाइबल की 66 पुस्तकों में यह नहीं है, इसलिए मैं इसे उद्धृत नहीं कर सकता।",
  },
  unknownChapter: {
    en: "{label} does not exist, so it is unverified. The last chapter of {book} is {count}.",
    ne: "{label} बाइबलमा छैन (अप्रमाणित)। {book}मा {count} अध्याय मात्र छन्।",
    hi: "{label} बाइबल में नहीं है (असत्यापित)। {book} में केवल {count} अध्याय हैं।",
  },
  unknownVerse: {
    en: "{label} does not exist, so it is unverified. {chapter} has {count} verses.",
    ne: "{label} बाइबलमा छैन (अप्रमाणित)। {chapter} मा {count} पद मात्र छन्।",
    hi: "{label} बाइबल में नहीं है (असत्यापित)। {chapter} में केवल {count} पद हैं।",
  },
  removedQuote: {
    en: "Unverified: a quotation was left out because it is not in the Bibles on this device.",
    ne: "अप्रमाणित: एउटा उद्धरण यो उपकरणको बाइबलमा नभएकाले हटाइयो।",
    hi: "असत्यापित: एक उद्धरण हटा दिया गया, क्योंकि वह इस डिवाइस की बाइबल में नहीं है।",
  },
  whichPassage: {
    en: "Which passage? Type a reference such as John 3:16, or open it in the Bible and ask again.",
    ne: "कुन खण्ड? यूहन्ना ३:१६ जस्तो सन्दर्भ लेख्नुहोस्, वा बाइबलमा खोलेर फेरि सोध्नुहोस्।",
    hi: "कौन सा अंश? यूहन्ना 3:16 जैसा संदर्भ लिखें, या उसे बाइबल में खोलकर फिर पूछें।",
  },
  englishNotes: {
    en: "Some of these notes are in English only.",
    ne: "तलका केही टिप्पणी अङ्ग्रेजीमा मात्र उपलब्ध छन्।",
    hi: "नीचे की कुछ टिप्पणियाँ केवल अंग्रेज़ी में उपलब्ध हैं।",
  },
  applyQuestions: {
    en: "To apply it, ask honestly: what does this show me about God? What motive or habit does it challenge? What one step of trust or serving can I take this week?",
    ne: "लागू गर्न आफैँलाई इमानदारीसाथ सोध्नुहोस्: यसले परमेश्वरबारे के देखाउँछ? मेरो कुन मनसाय वा बानीलाई चुनौती दिन्छ? यो हप्ता म भरोसा वा सेवाको कुन एउटा कदम चाल्न सक्छु?",
    hi: "इसे लागू करने के लिए ईमानदारी से पूछें: यह परमेश्वर के बारे में क्या दिखाता है? मेरी किस मंशा या आदत को चुनौती देता है? इस हफ़्ते मैं भरोसे या सेवा का कौन सा एक कदम उठाऊँ?",
  },
  author: { en: "Author", ne: "लेखक", hi: "लेखक" },
  date: { en: "Date", ne: "समय", hi: "समय" },
  setting: { en: "Setting", ne: "परिवेश", hi: "पृष्ठभूमि" },
  audience: { en: "First readers", ne: "पहिलो पाठक", hi: "पहले पाठक" },
  purpose: { en: "Purpose", ne: "उद्देश्य", hi: "उद्देश्य" },
  mainIdeas: { en: "Main ideas", ne: "मुख्य विचार", hi: "मुख्य विचार" },
  frequentNames: {
    en: "Main people and places: {names}",
    ne: "मुख्य व्यक्ति र ठाउँ: {names}",
    hi: "मुख्य लोग और स्थान: {names}",
  },
  overview: { en: "Overview", ne: "परिचय", hi: "परिचय" },
  relatedPassages: {
    en: "Passages related to {reference}:",
    ne: "{reference} सँग मिल्ने खण्डहरू:",
    hi: "{reference} से जुड़े अंश:",
  },
  noRelatedPassages: {
    en: "I have no cross-references for {reference}.",
    ne: "{reference} का लागि मसँग सम्बन्धित खण्ड छैनन्।",
    hi: "{reference} के लिए मेरे पास संबंधित अंश नहीं हैं।",
  },
  sympathy: {
    en: "That sounds hard. Please don’t carry it alone: tell someone you trust today.",
    ne: "यो गाह्रो कुरा हो। एक्लै नबोक्नुहोस्: आज नै भरोसाको मानिसलाई भन्नुहोस्।",
    hi: "यह कठिन बात है। इसे अकेले न उठाएँ: आज ही किसी भरोसेमंद व्यक्ति को बताएँ।",
  },
  topicPassages: {
    en: "Passages on “{topic}”:",
    ne: "“{topic}” बारे खण्डहरू:",
    hi: "“{topic}” पर वचन:",
  },
  foundWords: {
    en: "These verses have those words:",
    ne: "ती शब्द यी पदहरूमा छन्:",
    hi: "वे शब्द इन पदों में हैं:",
  },
  nearWords: {
    en: "I found no verse with that exact wording. These come nearest:",
    ne: "ठ्याक्कै ती शब्द भएको पद भेटिएन। सबैभन्दा नजिकका पद यी हुन्:",
    hi: "ठीक इन्हीं शब्दों वाला कोई पद नहीं मिला। सबसे नज़दीकी पद ये हैं:",
  },
  noVerse: {
    en: "I found no such verse in the Bibles on this device. Try a topic or a few key words.",
    ne: "यो उपकरणको बाइबलमा त्यस्तो पद भेटिएन। विषय वा केही मुख्य शब्द लेखेर हेर्नुहोस्।",
    hi: "इस डिवाइस की बाइबल में ऐसा कोई पद नहीं मिला। कोई विषय या कुछ मुख्य शब्द लिखकर देखें।",
  },
  notAVerse: {
    en: "That saying is not a verse of the Bible.",
    ne: "त्यो भनाइ बाइबलको पद होइन।",
    hi: "यह कहावत बाइबल का पद नहीं है।",
  },
  viewsDiffer: {
    en: "Sincere Christians differ on this, and I won’t pick a side. The main positions are:",
    ne: "यस विषयमा साँचा विश्वासीहरूको फरक-फरक मत छ, र म कुनै पक्ष लिन्नँ। मुख्य मतहरू यी हुन्:",
    hi: "इस विषय पर सच्चे मसीहियों के अलग-अलग मत हैं, और मैं किसी का पक्ष नहीं लूँगा। मुख्य मत ये हैं:",
  },
  viewsMayDiffer: {
    en: "Christians may answer this differently: some see a clear command, and others a matter of conscience and wisdom. I won’t pick a side, but these passages bear on it.",
    ne: "विश्वासीहरूले यसको फरक जवाफ दिन सक्छन्: कसैले स्पष्ट आज्ञा देख्छन्, अरूले विवेक र बुद्धिको कुरा ठान्छन्। म कुनै पक्ष लिन्नँ, तर यी खण्ड सान्दर्भिक छन्।",
    hi: "मसीही इसका अलग-अलग उत्तर दे सकते हैं: कुछ इसे स्पष्ट आज्ञा मानते हैं, दूसरे विवेक और बुद्धि का विषय। मैं पक्ष नहीं लूँगा, पर ये अंश इससे जुड़े हैं।",
  },
  askYourChurch: {
    en: "Read these passages in context, pray, and talk it over with your pastor or a believer you trust.",
    ne: "यी खण्डहरू सन्दर्भसहित पढ्नुहोस्, प्रार्थना गर्नुहोस् र पास्टर वा भरोसाको विश्वासीसँग कुरा गर्नुहोस्।",
    hi: "इन अंशों को संदर्भ में पढ़ें, प्रार्थना करें और अपने पास्टर या किसी भरोसेमंद विश्वासी से बात करें।",
  },
  planTitle: {
    en: "{topic}: {count}-day plan",
    ne: "{topic}: {count} दिनको योजना",
    hi: "{topic}: {count} दिन की योजना",
  },
  planShortened: {
    en: "I have enough readings for {count} days.",
    ne: "मसँग {count} दिनका लागि मात्र पुग्ने खण्ड छन्।",
    hi: "मेरे पास {count} दिनों के लिए ही अंश हैं।",
  },
  songsForPassage: {
    en: "Songs in your library for {reference}:",
    ne: "{reference} का लागि तपाईंको सङ्ग्रहका गीत:",
    hi: "{reference} के लिए आपके संग्रह के गीत:",
  },
  songPassages: {
    en: "Passages behind “{title}”, and more on its theme:",
    ne: "“{title}” सँग जोडिएका खण्डहरू:",
    hi: "“{title}” से जुड़े वचन:",
  },
  songThemePassages: {
    en: "I don’t know which passage inspired “{title}”. These share its words or theme:",
    ne: "“{title}” कुन खण्डबाट प्रेरित हो, मलाई थाहा छैन। यी खण्डका शब्द वा विषय मिल्छन्:",
    hi: "मुझे नहीं पता कि “{title}” किस अंश से प्रेरित है। इन वचनों के शब्द या विषय मिलते हैं:",
  },
  noSongPassages: {
    en: "I found no passage for “{title}”. Add a theme tag or linked verses to the song.",
    ne: "“{title}” का लागि खण्ड भेटिएन। गीतमा विषयको ट्याग वा पद थप्नुहोस्।",
    hi: "“{title}” के लिए कोई वचन नहीं मिला। गीत में विषय का टैग या पद जोड़ें।",
  },
  suggestThemeVerses: {
    en: "Verses about {topic}",
    ne: "{topic} बारे पदहरू",
    hi: "{topic} के बारे में वचन",
  },
  storyLocation: {
    en: "That is in {reference}.",
    ne: "यो {reference} मा छ।",
    hi: "यह {reference} में है।",
  },
  bookCount: {
    en: "The Bibles here have {count} books: {oldCount} in the Old Testament and {newCount} in the New. Catholic and Orthodox Bibles have more.",
    ne: "यहाँका बाइबलमा {count} पुस्तक छन्: पुरानो करारमा {oldCount} र नयाँमा {newCount}। क्याथोलिक र अर्थोडक्स बाइबलमा अझ बढी छन्।",
    hi: "यहाँ की बाइबल में {count} पुस्तकें हैं: पुराने नियम में {oldCount} और नए में {newCount}। कैथोलिक और ऑर्थोडॉक्स बाइबल में इससे अधिक हैं।",
  },
  chapterCount: {
    en: "Chapters in {book}: {count}.",
    ne: "{book} मा {count} अध्याय छन्।",
    hi: "{book} में {count} अध्याय हैं।",
  },
  verseCount: {
    en: "{chapter} has {count} verses.",
    ne: "{chapter} मा {count} पद छन्।",
    hi: "{chapter} में {count} पद हैं।",
  },
};
