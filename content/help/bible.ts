import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "bible-read",
    route: "/bible",
    title: { en: "Read the Bible", ne: "बाइबल पढ्ने", hi: "बाइबल पढ़ना" },
    body: {
      en: "The Bible tab opens at the verse you last read, and needs no connection. Tap the chapter's name to choose a book and chapter, or the letters beside it to change translation. Swipe sideways for the next chapter.\n\nText settings, in the bar at the bottom, changes the size, line spacing and typeface.",
      ne: "बाइबल ट्याब तपाईंले पछिल्लो पटक पढेको पदमा खुल्छ, र यसलाई इन्टरनेट चाहिँदैन। पुस्तक र अध्याय छान्न अध्यायको नाम छुनुहोस्, अनुवाद बदल्न त्यसको छेउका अक्षर छुनुहोस्। अर्को अध्यायका लागि छेउतिर स्वाइप गर्नुहोस्।\n\nतलको पट्टीमा भएको “अक्षरको सेटिङ” बाट आकार, हरफबीचको दूरी र शैली बदल्न सकिन्छ।",
      hi: "बाइबल टैब उसी पद पर खुलता है जो आपने आख़िरी बार पढ़ा था, और इसे इंटरनेट नहीं चाहिए। पुस्तक और अध्याय चुनने के लिए अध्याय का नाम छुएँ, और अनुवाद बदलने के लिए उसके पास के अक्षर। अगले अध्याय के लिए बगल में स्वाइप करें।\n\nनीचे की पट्टी में “अक्षर की सेटिंग” से आकार, पंक्तियों की दूरी और शैली बदलें।",
    },
    keywords: ["scripture", "offline", "font", "version", "baibal", "padhne"],
  },
  {
    id: "bible-parallel",
    route: "/bible",
    title: {
      en: "Read two translations side by side",
      ne: "दुई अनुवाद सँगै पढ्ने",
      hi: "दो अनुवाद साथ-साथ पढ़ना",
    },
    body: {
      en: "In the Bible tab, tap the open book in the bar at the bottom and choose a second translation, such as Nepali beside English. The verses line up in a parallel view. To go back to one, tap it again and choose Turn off.\n\nTo see a verse in every translation on the device, press and hold it and choose Compare translations.",
      ne: "बाइबल ट्याबको तलको पट्टीमा खुला किताब छुनुहोस् र दोस्रो अनुवाद छान्नुहोस्, जस्तै नेपालीको छेउमा अङ्ग्रेजी। पदहरू आमनेसामने देखिन्छन्। एउटै अनुवादमा फर्कन त्यही बटन फेरि छोएर बन्द गर्नुहोस्।\n\nएउटा पद उपकरणका सबै अनुवादमा हेर्न त्यसलाई थिचिराखेर “अनुवादहरू दाँज्नुहोस्” छान्नुहोस्।",
      hi: "बाइबल टैब की नीचे की पट्टी में खुली किताब छुएँ और दूसरा अनुवाद चुनें, जैसे अंग्रेज़ी के साथ नेपाली। पद आमने-सामने दिखते हैं। एक अनुवाद पर लौटने के लिए वही बटन फिर छूकर बंद करें।\n\nकिसी पद को डिवाइस के हर अनुवाद में देखने के लिए उसे दबाए रखें और “अनुवादों की तुलना करें” चुनें।",
    },
    keywords: ["parallel", "compare", "split", "bilingual", "bible"],
  },
  {
    id: "bible-search",
    route: "/bible",
    title: { en: "Search the Bible", ne: "बाइबलमा खोज्ने", hi: "बाइबल में खोजना" },
    body: {
      en: "Tap the magnifier in the Bible tab. Type words, a passage's name such as “prodigal son”, or a reference such as 1 cor 13, in English, Nepali or Hindi. Small spelling mistakes are fine, and prem finds प्रेम. Put a phrase in quotation marks to find only that phrase.\n\nDownload an online translation before you search it.",
      ne: "बाइबल ट्याबमा खोज्ने बटन छुनुहोस्। शब्द, “उडन्ते छोरो” जस्तो खण्डको नाम, वा यूहन्ना ३:१६ जस्तो सन्दर्भ नेपाली, अङ्ग्रेजी वा हिन्दीमा लेख्नुहोस्। सानातिना हिज्जे गल्तीले फरक पर्दैन, र prem लेख्दा प्रेम भेटिन्छ। ठ्याक्कै त्यही वाक्यांश मात्र खोज्न उद्धरण चिह्नभित्र लेख्नुहोस्।\n\nअनलाइन अनुवादमा खोज्न पहिले त्यसलाई डाउनलोड गर्नुहोस्।",
      hi: "बाइबल टैब में खोज का बटन छुएँ। शब्द, “उड़ाऊ पुत्र” जैसा अंश का नाम, या यूहन्ना 3:16 जैसा संदर्भ हिन्दी, नेपाली या अंग्रेज़ी में लिखें। वर्तनी की छोटी गलतियाँ चल जाती हैं, और prem लिखने पर प्रेम मिलता है। ठीक वही वाक्यांश खोजने के लिए उसे उद्धरण चिह्नों में लिखें।\n\nऑनलाइन अनुवाद में खोजने से पहले उसे डाउनलोड करें।",
    },
    keywords: ["find", "verse", "look up", "concordance", "khojne"],
  },
  {
    id: "bible-annotate",
    route: "/bible-notes",
    title: {
      en: "Highlight, bookmark or note a verse",
      ne: "पदमा हाइलाइट, बुकमार्क वा टिपोट गर्ने",
      hi: "पद पर हाइलाइट, बुकमार्क या नोट लगाना",
    },
    body: {
      en: "Press and hold a verse, or tap the first and last verse of a range. Then choose one of five colours, or bookmark, note, copy or share it. Your marks show in every translation.\n\nNotes, at the top of the Bible tab, lists and searches them all.",
      ne: "पदलाई थिचिराख्नुहोस्, वा खण्डको पहिलो र अन्तिम पद छुनुहोस्। अनि पाँचमध्ये एउटा रङ छान्नुहोस्, वा बुकमार्क, टिपोट, कपी वा सेयर गर्नुहोस्। तपाईंका चिनो सबै अनुवादमा देखिन्छन्।\n\nबाइबल ट्याबको सिरानको “टिपोट” मा ती सबै हेर्न र खोज्न सकिन्छ।",
      hi: "पद को दबाए रखें, या अंश का पहला और अंतिम पद छुएँ। फिर पाँच में से एक रंग चुनें, या बुकमार्क, नोट, कॉपी या शेयर करें। आपके चिह्न हर अनुवाद में दिखते हैं।\n\nबाइबल टैब में ऊपर “नोट” में इन सबको देख और खोज सकते हैं।",
    },
    keywords: ["mark", "color", "underline", "annotation", "save", "tipot"],
  },
  {
    id: "bible-listen",
    route: "/bible",
    title: {
      en: "Listen to the Bible with a sleep timer",
      ne: "निद्रा टाइमरसहित बाइबल सुन्ने",
      hi: "स्लीप टाइमर के साथ बाइबल सुनना",
    },
    body: {
      en: "Tap the play button in the Bible tab to hear it read aloud from the top verse, on into the next chapter. The timer button then sets the voice, the speed and a sleep timer of 15, 30 or 60 minutes or the end of the chapter.\n\nThe voices are your device's own. On Android, install Nepali under “Text-to-speech” in the phone's Settings. Where there is no Nepali voice, you can choose a Hindi one.",
      ne: "बाइबल ट्याबमा प्ले बटन छोएपछि सिरानको पदबाट पढेर सुनाउँछ र अर्को अध्यायमा पनि बढ्छ। त्यसपछि टाइमर बटनबाट आवाज, गति र १५, ३० वा ६० मिनेट वा अध्यायको अन्त्यसम्मको निद्रा टाइमर राख्नुहोस्।\n\nआवाज तपाईंकै उपकरणका हुन्। Android मा फोनको सेटिङको “Text-to-speech” बाट नेपाली राख्नुहोस्। नेपाली आवाज नभए हिन्दी आवाज छान्न सकिन्छ।",
      hi: "बाइबल टैब में प्ले बटन छूने पर सबसे ऊपर के पद से पढ़कर सुनाया जाता है, और अगला अध्याय भी। फिर टाइमर बटन से आवाज़, गति और 15, 30 या 60 मिनट या अध्याय के अंत तक का स्लीप टाइमर चुनें।\n\nआवाज़ें आपके डिवाइस की हैं। Android में फ़ोन की सेटिंग के “Text-to-speech” से भाषा इंस्टॉल करें। नेपाली आवाज़ न हो तो हिन्दी आवाज़ चुन सकते हैं।",
    },
    keywords: ["audio", "speak", "read aloud", "tts", "sunne"],
  },
  {
    id: "bible-translations",
    route: "/translations",
    title: {
      en: "Add a Bible translation or the ESV",
      ne: "बाइबलको अनुवाद वा ESV थप्ने",
      hi: "बाइबल का अनुवाद या ESV जोड़ना",
    },
    body: {
      en: "Open More translations from the translation list or from Settings, and search by language. Read one online, pin it, or download it to read and search without a connection. Tap a downloaded one to remove it.\n\nFor the ESV, create a free key at api.esv.org and enter it under ESV key in Settings. The ESV always needs a connection.",
      ne: "अनुवादको सूची वा सेटिङबाट “थप अनुवादहरू” खोलेर भाषाअनुसार खोज्नुहोस्। अनलाइन पढ्नुहोस्, पिन गर्नुहोस्, वा इन्टरनेटविना पढ्न र खोज्न डाउनलोड गर्नुहोस्। डाउनलोड गरेको अनुवाद हटाउन त्यसलाई छुनुहोस्।\n\nESV का लागि api.esv.org मा निःशुल्क कुञ्जी बनाएर सेटिङको “ESV कुञ्जी” मा राख्नुहोस्। ESV लाई सधैँ इन्टरनेट चाहिन्छ।",
      hi: "अनुवादों की सूची या सेटिंग से “और अनुवाद” खोलकर भाषा से खोजें। ऑनलाइन पढ़ें, पिन करें, या बिना इंटरनेट पढ़ने और खोजने के लिए डाउनलोड करें। डाउनलोड किया हुआ अनुवाद हटाने के लिए उसे छुएँ।\n\nESV के लिए api.esv.org पर मुफ़्त कुंजी बनाकर सेटिंग की “ESV कुंजी” में डालें। ESV को हमेशा इंटरनेट चाहिए।",
    },
    keywords: ["hindi", "version", "language", "install", "anuwad"],
  },
  {
    id: "bible-service",
    route: "/setlists",
    title: {
      en: "Add a verse to a setlist or a song",
      ne: "सङ्गति वा गीतमा पद थप्ने",
      hi: "सभा या गीत में पद जोड़ना",
    },
    body: {
      en: "In a service, tap Add verse, then type a reference or browse to it. You can also select verses in the Bible and choose Add to setlist. Under a song's chart, tap Link a verse.\n\nA verse added from the Bible keeps the translation you were reading. Tap it in the service to choose another. Other verses show in the default translation from Settings.",
      ne: "सङ्गतिमा “पद थप्नुहोस्” छोएर सन्दर्भ लेख्नुहोस् वा खोज्नुहोस्। बाइबलमा पद छानेर पनि सङ्गतिमा थप्न सकिन्छ। गीतको मुनि “पद जोड्नुहोस्” छुनुहोस्।\n\nबाइबलबाट थपेको पद तपाईंले पढिरहेकै अनुवादमा रहन्छ। अर्को अनुवाद छान्न सङ्गतिमा त्यसलाई छुनुहोस्। अरू पद सेटिङमा छानिएको मुख्य अनुवादमा देखिन्छन्।",
      hi: "सभा में “पद जोड़ें” छूकर संदर्भ लिखें या खोजें। बाइबल में पद चुनकर भी सभा में जोड़ सकते हैं। गीत के नीचे “गीत से पद जोड़ें” छुएँ।\n\nबाइबल से जोड़ा गया पद उसी अनुवाद में रहता है जो आप पढ़ रहे थे। दूसरा चुनने के लिए सभा में उसे छुएँ। बाकी पद सेटिंग में चुने गए मुख्य अनुवाद में दिखते हैं।",
    },
    keywords: ["scripture reading", "passage", "linked verses", "default translation"],
  },
];
