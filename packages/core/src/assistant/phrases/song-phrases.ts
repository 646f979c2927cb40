export const SONG_PHRASES = {
  emptyLibrary: {
    en: "Your library has no songs yet. Import some, or add the public-domain hymnal.",
    ne: "तपाईंको सङ्ग्रहमा अझै गीत छैन। गीत आयात गर्नुहोस् वा सार्वजनिक भजन थप्नुहोस्।",
    hi: "आपके संग्रह में अभी कोई गीत नहीं है। गीत आयात करें या सार्वजनिक भजन जोड़ें।",
  },
  openLibrary: { en: "Open the Library", ne: "सङ्ग्रह खोल्नुहोस्", hi: "संग्रह खोलें" },
  importSongs: { en: "Import songs", ne: "गीत आयात गर्नुहोस्", hi: "गीत आयात करें" },
  noSong: {
    en: "Your library has no song that matches.",
    ne: "तपाईंको सङ्ग्रहमा मिल्ने गीत छैन।",
    hi: "आपके संग्रह में ऐसा कोई गीत नहीं है।",
  },
  removedSong: {
    en: "Unverified: a song was left out because it is not in your library.",
    ne: "अप्रमाणित: तपाईंको सङ्ग्रहमा नभएकाले एउटा गीत हटाइयो।",
    hi: "असत्यापित: एक गीत हटा दिया गया, क्योंकि वह आपके संग्रह में नहीं है।",
  },
  foundSongs: { en: "From your library:", ne: "तपाईंको सङ्ग्रहबाट:", hi: "आपके संग्रह से:" },
  foundManySongs: {
    en: "The first {count} of {total} matches in your library:",
    ne: "सङ्ग्रहमा मिलेका {total} गीतमध्ये पहिलो {count}:",
    hi: "संग्रह में मिले {total} गीतों में से पहले {count}:",
  },
  whichSong: {
    en: "Which song? Type its title, or open it and ask again.",
    ne: "कुन गीत? शीर्षक लेख्नुहोस्, वा गीत खोलेर फेरि सोध्नुहोस्।",
    hi: "कौन सा गीत? उसका शीर्षक लिखें, या उसे खोलकर फिर पूछें।",
  },
  setName: { en: "Worship set", ne: "आराधना सेट", hi: "आराधना सेट" },
  builtSet: {
    en: "Here is a set from your library. It runs {duration}.",
    ne: "तपाईंको सङ्ग्रहबाट बनेको सेट। जम्मा समय {duration}।",
    hi: "आपके संग्रह से बना सेट। कुल समय {duration}।",
  },
  timeShortfall: {
    en: "Your library cannot fill {minutes} minutes with songs that match. This is the nearest set, at {duration}. Allow more kinds of song, or change the time.",
    ne: "मिल्ने गीतहरूले {minutes} मिनेट पुर्‍याउन सकिएन। सबैभन्दा नजिकको सेट {duration} को छ। अरू किसिमका गीत पनि राख्नुहोस् वा समय बदल्नुहोस्।",
    hi: "मेल खाने वाले गीतों से {minutes} मिनट पूरे नहीं हो सकते। सबसे नज़दीकी सेट {duration} का है। दूसरे तरह के गीत भी लें या समय बदलें।",
  },
  countShortfall: {
    en: "You asked for {requested} songs, but the library cannot fill that. This set has {count} and runs {duration}.",
    ne: "तपाईंले {requested} गीत माग्नुभयो, तर सङ्ग्रहबाट मिलेन। यो सेटमा {count} गीत छन्, समय {duration}।",
    hi: "आपने {requested} गीत माँगे, पर संग्रह से यह नहीं हो सका। इस सेट में {count} गीत हैं, समय {duration}।",
  },
  estimatedDurations: {
    en: "Lengths marked ~ are estimates.",
    ne: "~ चिन्ह भएका समय अनुमानित हुन्।",
    hi: "~ वाले समय अनुमानित हैं।",
  },
  nextSongs: {
    en: "After “{title}”, these fit best by key, tempo and theme:",
    ne: "“{title}” पछि स्केल, टेम्पो र विषयअनुसार यी गीत मिल्छन्:",
    hi: "“{title}” के बाद स्केल, टेम्पो और विषय के अनुसार ये गीत जमेंगे:",
  },
  flowScore: {
    en: "Flow: {score}/10, judged by key and tempo.",
    ne: "फ्लो: {score}/10 (स्केल र टेम्पोका आधारमा)।",
    hi: "फ्लो: {score}/10 (स्केल और टेम्पो के आधार पर)।",
  },
  weakestTransition: {
    en: "The weakest join is “{from}” → “{to}”.",
    ne: "सबैभन्दा कमजोर जोड: “{from}” → “{to}”।",
    hi: "सबसे कमज़ोर जोड़: “{from}” → “{to}”।",
  },
  bridgeTransition: {
    en: "Put a prayer or reading there, or play {chord} to lead into the new key.",
    ne: "त्यहाँ प्रार्थना वा वचन राख्नुहोस्, वा नयाँ स्केलमा जान {chord} बजाउनुहोस्।",
    hi: "वहाँ प्रार्थना या वचन रखें, या नए स्केल में जाने के लिए {chord} बजाएँ।",
  },
  allSlow: {
    en: "Every song is slow, so the set is quiet and reflective throughout. One brighter song would give it shape.",
    ne: "सबै गीत ढिलो छन्, त्यसैले सेट सुरुदेखि अन्त्यसम्म शान्त छ। एउटा छिटो गीतले उतारचढाव दिन्छ।",
    hi: "सभी गीत धीमे हैं, इसलिए पूरा सेट शांत है। एक तेज़ गीत इसमें उतार-चढ़ाव लाएगा।",
  },
  allFast: {
    en: "Every song is fast. One slower song would give people room to breathe.",
    ne: "सबै गीत छिटो छन्। एउटा ढिलो गीतले सास फेर्ने ठाउँ दिन्छ।",
    hi: "सभी गीत तेज़ हैं। एक धीमा गीत साँस लेने की जगह देगा।",
  },
  cannotRate: {
    en: "To rate a set I need two or more songs with a key or tempo. Open a service, or name the songs.",
    ne: "मूल्याङ्कन गर्न स्केल वा टेम्पो भएका कम्तीमा दुई गीत चाहिन्छ। सेटलिस्ट खोल्नुहोस् वा गीतका नाम लेख्नुहोस्।",
    hi: "आँकने के लिए स्केल या टेम्पो वाले कम से कम दो गीत चाहिए। कोई सेटलिस्ट खोलें या गीतों के नाम लिखें।",
  },
  sameKey: { en: "same key", ne: "उही स्केल", hi: "वही स्केल" },
  closeKey: { en: "closely related key", ne: "नजिकको स्केल", hi: "नज़दीकी स्केल" },
  stepKey: { en: "key moves by a step", ne: "स्केल एक पाइला सर्छ", hi: "स्केल एक कदम खिसकता है" },
  distantKey: { en: "distant key", ne: "टाढाको स्केल", hi: "दूर का स्केल" },
  unknownKey: { en: "key unknown", ne: "स्केल थाहा छैन", hi: "स्केल अज्ञात" },
  tempoJump: { en: "big tempo jump", ne: "टेम्पोमा ठूलो फरक", hi: "टेम्पो में बड़ा अंतर" },
  suggestThemeSongs: {
    en: "Songs about {topic}",
    ne: "{topic} बारे गीतहरू",
    hi: "{topic} के बारे में गीत",
  },
  previousSongs: {
    en: "Before “{title}”, these fit best by key, tempo and theme:",
    ne: "“{title}” अघि स्केल, गति र विषयअनुसार यी सबैभन्दा मिल्छन्:",
    hi: "“{title}” से पहले स्केल, गति और विषय के अनुसार ये सबसे अच्छे बैठते हैं:",
  },
  setForPassage: {
    en: "Songs that suit {reference} were chosen first.",
    ne: "{reference} सँग मिल्ने गीत पहिले छानिए।",
    hi: "{reference} से मेल खाते गीत पहले चुने गए।",
  },
  unmetRequirement: {
    en: "I know no song or theme called “{words}”, so the set leaves that out.",
    ne: "“{words}” नामको गीत वा विषय भेटिएन, त्यसैले सेटमा त्यो परेको छैन।",
    hi: "“{words}” नाम का कोई गीत या विषय नहीं मिला, इसलिए सेट में वह नहीं है।",
  },
  betterOrder: {
    en: "This order would flow better: {titles}.",
    ne: "यो क्रम अझ सहज हुन्छ: {titles}।",
    hi: "यह क्रम ज़्यादा सहज रहेगा: {titles}।",
  },
  setDuration: {
    en: "The songs run {duration} in all.",
    ne: "गीतहरूको जम्मा समय {duration} छ।",
    hi: "गीतों का कुल समय {duration} है।",
  },
  setPassages: {
    en: "Passages behind the songs of “{title}”:",
    ne: "“{title}” का गीतका आधार खण्डहरू:",
    hi: "“{title}” के गीतों के आधार वचन:",
  },
  pastServices: {
    en: "From your past services:",
    ne: "तपाईंका अघिल्ला सङ्गतिबाट:",
    hi: "आपकी पिछली सभाओं से:",
  },
  noPastServices: {
    en: "No past service has songs yet. Give each service a date, and I can tell you what you sang and when.",
    ne: "अघिल्लो कुनै सङ्गतिमा गीत छैन। हरेक सङ्गतिमा मिति राख्नुहोस्, अनि कहिले के गाइयो भन्न सक्छु।",
    hi: "किसी पिछली सभा में अभी गीत नहीं हैं। हर सभा में तारीख़ डालें, फिर पता चलेगा कि कब क्या गाया गया।",
  },
  lastSung: {
    en: "last sung {date} · {count}×",
    ne: "पछिल्लो पटक {date} · {count}×",
    hi: "पिछली बार {date} · {count}×",
  },
  neverSung: { en: "not sung yet", ne: "अहिलेसम्म गाइएको छैन", hi: "अभी तक नहीं गाया गया" },
  openUsage: { en: "Open song usage", ne: "गीतको प्रयोग खोल्नुहोस्", hi: "गीतों का उपयोग खोलें" },
  noMoreResults: {
    en: "I have no others that match. Try another theme or fewer conditions.",
    ne: "मिल्ने अरू छैनन्। अर्को विषय वा कम सर्त राखेर हेर्नुहोस्।",
    hi: "और कोई मेल नहीं खाता। दूसरा विषय या कम शर्तें आज़माएँ।",
  },
};
