import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "learn-tuner",
    route: "/tuner",
    title: { en: "Tune an instrument", ne: "बाजाको सुर मिलाउने", hi: "वाद्य का सुर मिलाना" },
    body: {
      en: "Open Learn, tap Start tuning and allow the microphone. Play one string, then tighten or loosen it as the tuner says. The stripes slow down as you get closer, and the screen turns green when the string is in tune.\n\nTap the instrument's name to choose another instrument, another tuning or the pitch of A4. Tap a string to hear its tone.",
      ne: "सिकाइ खोलेर सुर मिलाउनुहोस् थिच्नुहोस् र माइकलाई अनुमति दिनुहोस्। एउटा तार बजाएर ट्युनरले भनेअनुसार कस्नुहोस् वा खुकुलो पार्नुहोस्। सुर नजिकिँदा धर्का सुस्त हुन्छन् र मिलेपछि स्क्रिन हरियो हुन्छ।\n\nअर्को बाजा, ट्युनिङ वा A4 को पिच छान्न बाजाको नाम थिच्नुहोस्। तारको स्वर सुन्न त्यो तार थिच्नुहोस्।",
      hi: "सीखें खोलकर सुर मिलाएँ दबाएँ और माइक की अनुमति दें। एक तार बजाएँ और ट्यूनर के कहे अनुसार कसें या ढीला करें। सुर पास आने पर धारियाँ धीमी होती हैं और मिलने पर स्क्रीन हरी हो जाती है।\n\nदूसरा वाद्य, ट्यूनिंग या A4 की पिच चुनने के लिए वाद्य का नाम दबाएँ। तार का स्वर सुनने के लिए वह तार दबाएँ।",
    },
    keywords: [
      "tuner",
      "guitar",
      "bass",
      "ukulele",
      "violin",
      "drop D",
      "strobe",
      "reference tone",
      "sur milaune",
    ],
  },
  {
    id: "learn-name-chord",
    route: "/tuner",
    title: { en: "Name a strummed chord", ne: "बजाएको कर्ड चिन्ने", hi: "बजाया हुआ कॉर्ड पहचानना" },
    body: {
      en: "In the tuner, choose Chords and strum once. The chord's name and diagram appear. It knows major, minor, 7, m7, maj7 and sus4 chords.",
      ne: "ट्युनरमा कर्ड छानेर एकचोटि बजाउनुहोस्। कर्डको नाम र चित्र देखिन्छ। यसले मेजर, माइनर, 7, m7, maj7 र sus4 कर्ड चिन्छ।",
      hi: "ट्यूनर में कॉर्ड चुनकर एक बार बजाएँ। कॉर्ड का नाम और चित्र दिखता है। यह मेजर, माइनर, 7, m7, maj7 और sus4 कॉर्ड पहचानता है।",
    },
    keywords: ["chords mode", "detect", "recognise", "identify"],
  },
  {
    id: "learn-chord-library",
    route: "/chords",
    title: { en: "Look up a chord diagram", ne: "कर्डको चित्र हेर्ने", hi: "कॉर्ड का चित्र देखना" },
    body: {
      en: "Open Learn, then Chord library. Type a chord or pick its root and kind. The arrows show other voicings, and Hear it plays one. Below, choose your instrument and switch on left-handed diagrams for the whole app.",
      ne: "सिकाइमा कर्ड सङ्ग्रह खोल्नुहोस्। कर्ड लेख्नुहोस् वा त्यसको मूल स्वर र प्रकार छान्नुहोस्। तीरले बजाउने अरू तरिका देखाउँछन् र सुन्नुहोस् थिच्दा कर्ड बज्छ। तल आफ्नो बाजा र पूरै एपका लागि देब्रे हातको चित्र छान्न सकिन्छ।",
      hi: "सीखें में कॉर्ड संग्रह खोलें। कॉर्ड लिखें या उसका मूल स्वर और प्रकार चुनें। तीर बजाने के दूसरे तरीके दिखाते हैं और सुनें दबाने पर कॉर्ड बजता है। नीचे अपना वाद्य और पूरे ऐप के लिए बाएँ हाथ के चित्र चुन सकते हैं।",
    },
    keywords: ["left-handed", "voicing", "fingering", "shape"],
  },
  {
    id: "learn-practice",
    route: "/learn",
    title: { en: "Practise a song", ne: "गीतको अभ्यास गर्ने", hi: "गीत का अभ्यास करना" },
    body: {
      en: "Open a song's menu and tap Practise. You see its chords and its hardest changes, in your key and with your capo. Tap a change or a section to loop it with a click and chord backing. Set the speed and how many beats each chord lasts.",
      ne: "गीतको मेनु खोलेर अभ्यास थिच्नुहोस्। तपाईंकै स्केल र क्यापोमा गीतका कर्ड र सबैभन्दा गाह्रा फेरबदल देखिन्छन्। क्लिक र कर्डको साथमा दोहोर्‍याउन कुनै फेरबदल वा खण्ड थिच्नुहोस्। गति र हरेक कर्ड कति बिट बज्ने मिलाउनुहोस्।",
      hi: "गीत का मेनू खोलकर अभ्यास दबाएँ। आपके स्केल और कैपो में गीत के कॉर्ड और सबसे कठिन बदलाव दिखते हैं। क्लिक और कॉर्ड की संगत के साथ दोहराने के लिए कोई बदलाव या खंड दबाएँ। गति और हर कॉर्ड की बीट संख्या चुनें।",
    },
    keywords: ["practice", "loop", "slow down", "backing", "abhyas"],
  },
  {
    id: "learn-ear-training",
    route: "/ear-training",
    title: { en: "Train your ear", ne: "कानको तालिम गर्ने", hi: "कान का अभ्यास करना" },
    body: {
      en: "Open Learn, then Ear training, and choose intervals, chords, scale degrees or progressions. Listen and tap your answer; afterwards, tap any answer to compare its sound. What you miss comes back more often, and the chart shows your progress.",
      ne: "सिकाइमा कानको तालिम खोलेर इन्टरभल, कर्ड, स्केलका स्वर वा प्रोग्रेसन छान्नुहोस्। सुनेर उत्तर थिच्नुहोस्; त्यसपछि आवाज दाँज्न जुनसुकै उत्तर थिच्नुहोस्। नमिलेका प्रश्न धेरैपटक आउँछन् र चार्टले प्रगति देखाउँछ।",
      hi: "सीखें में कान का अभ्यास खोलकर इंटरवल, कॉर्ड, स्केल के स्वर या प्रोग्रेशन चुनें। सुनकर उत्तर दबाएँ; फिर आवाज़ की तुलना के लिए कोई भी उत्तर दबाएँ। ग़लत हुए प्रश्न ज़्यादा बार आते हैं और चार्ट प्रगति दिखाता है।",
    },
    keywords: ["ear training", "interval", "drill", "quiz"],
  },
  {
    id: "learn-flashcards",
    route: "/flashcards",
    title: {
      en: "Use flashcards and memorise verses",
      ne: "फ्ल्यासकार्ड चलाउने र पद कण्ठ गर्ने",
      hi: "फ़्लैशकार्ड से सीखना और पद याद करना",
    },
    body: {
      en: "Open Learn, then Flashcards, and choose a deck. Think of the answer, show it, and say how well you knew it. Each card comes back just before you would forget it.\n\nTo learn a verse, tap Add a verse to learn, or hold a verse in the Bible and choose Memorise.",
      ne: "सिकाइमा फ्ल्यासकार्ड खोलेर एउटा समूह छान्नुहोस्। उत्तर सम्झनुहोस्, हेर्नुहोस् र कत्तिको आयो भन्नुहोस्। हरेक कार्ड बिर्सन लाग्दा फेरि आउँछ।\n\nपद सिक्न कण्ठ गर्ने पद थप्नुहोस् थिच्नुहोस्, वा बाइबलमा पद थिचिराखेर कण्ठ गर्नुहोस् छान्नुहोस्।",
      hi: "सीखें में फ़्लैशकार्ड खोलकर एक समूह चुनें। उत्तर सोचें, देखें और बताएँ कि कितना याद था। हर कार्ड भूलने से ठीक पहले लौटता है।\n\nपद सीखने के लिए याद करने का पद जोड़ें दबाएँ, या बाइबल में पद दबाए रखकर याद करें चुनें।",
    },
    keywords: ["memory verse", "memorize", "spaced repetition", "key signature", "kantha"],
  },
  {
    id: "learn-chord-trainer",
    route: "/chord-trainer",
    title: {
      en: "Use the chord trainer with a MIDI keyboard",
      ne: "MIDI किबोर्डसँग कर्ड तालिम गर्ने",
      hi: "MIDI कीबोर्ड के साथ कॉर्ड अभ्यास करना",
    },
    body: {
      en: "Open Learn, then Chord trainer. Tap Connect a MIDI keyboard to use one over USB or Bluetooth, or tap the keys on the screen. The trainer names what you play. Tap Start for ten chords: any inversion counts, and faster answers score more.",
      ne: "सिकाइमा कर्ड तालिम खोल्नुहोस्। USB वा ब्लुटुथबाट चलाउन MIDI किबोर्ड जोड्नुहोस् थिच्नुहोस्, वा स्क्रिनका की थिच्नुहोस्। तपाईंले बजाएको कर्डको नाम देखिन्छ। दस कर्डको चरणका लागि सुरु गर्नुहोस्: जुनसुकै इन्भर्सन मान्य हुन्छ र छिटो बजाउँदा धेरै अङ्क आउँछ।",
      hi: "सीखें में कॉर्ड अभ्यास खोलें। USB या ब्लूटूथ के लिए MIDI कीबोर्ड जोड़ें दबाएँ, या स्क्रीन की कुंजियाँ दबाएँ। आपके बजाए कॉर्ड का नाम दिखता है। दस कॉर्ड के दौर के लिए शुरू करें दबाएँ: हर इन्वर्ज़न मान्य है और जल्दी बजाने पर ज़्यादा अंक मिलते हैं।",
    },
    keywords: ["piano", "midi", "bluetooth", "usb", "inversion"],
  },
  {
    id: "learn-glossary",
    route: "/glossary",
    title: {
      en: "Look up a term in the glossary",
      ne: "शब्दावलीमा शब्द खोज्ने",
      hi: "शब्दावली में शब्द खोजना",
    },
    body: {
      en: "Open Learn, then Glossary, and search in English, Nepali or Hindi. It explains music, worship and sound terms, many with a diagram and a sound.",
      ne: "सिकाइमा शब्दावली खोलेर अङ्ग्रेजी, नेपाली वा हिन्दीमा खोज्नुहोस्। यसमा सङ्गीत, आराधना र साउन्डका शब्दको अर्थ छ, धेरैमा चित्र र आवाज पनि।",
      hi: "सीखें में शब्दावली खोलकर अंग्रेज़ी, नेपाली या हिन्दी में खोजें। इसमें संगीत, आराधना और साउंड के शब्दों का अर्थ है, कई में चित्र और आवाज़ भी।",
    },
    keywords: ["dictionary", "definition", "shabdawali"],
  },
];
