export const MUSIC_PHRASES = {
  guitar: { en: "guitar", ne: "गितार", hi: "गिटार" },
  ukulele: { en: "ukulele", ne: "युकुलेले", hi: "युकुलेले" },
  bass: { en: "bass", ne: "बेस", hi: "बेस" },
  mandolin: { en: "mandolin", ne: "म्यान्डोलिन", hi: "मैंडोलिन" },
  piano: { en: "piano", ne: "पियानो", hi: "पियानो" },
  chordNotes: {
    en: "{chord} on {instrument} has the notes {notes}.",
    ne: "{instrument}मा {chord} का नोट: {notes}।",
    hi: "{instrument} पर {chord} के नोट: {notes}।",
  },
  chordBass: {
    en: "The note after the slash, {bass}, is the bass: the lowest note.",
    ne: "स्ल्यासपछिको नोट {bass} बेस (सबैभन्दा तल्लो नोट) हो।",
    hi: "स्लैश के बाद का नोट {bass} बेस (सबसे नीचे का नोट) है।",
  },
  chordFrets: {
    en: "Frets, left to right: {frets}.",
    ne: "फ्रेट, बायाँदेखि दायाँ: {frets}।",
    hi: "फ्रेट, बाएँ से दाएँ: {frets}।",
  },
  notesMakeChord: {
    en: "{notes} make {chord}.",
    ne: "{notes} मिलेर {chord} बन्छ।",
    hi: "{notes} मिलकर {chord} बनाते हैं।",
  },
  keyChords: {
    en: "The chords in the key of {key}: {chords}.",
    ne: "{key} स्केलका कर्ड: {chords}।",
    hi: "{key} स्केल के कॉर्ड: {chords}।",
  },
  scaleNotes: {
    en: "The notes of the {key} scale: {notes}.",
    ne: "{key} स्केलका नोट: {notes}।",
    hi: "{key} स्केल के नोट: {notes}।",
  },
  sharps: {
    en: "Sharps in {key}: {count} ({notes}).",
    ne: "{key} मा {count} शार्प: {notes}।",
    hi: "{key} में {count} शार्प: {notes}।",
  },
  flats: {
    en: "Flats in {key}: {count} ({notes}).",
    ne: "{key} मा {count} फ्ल्याट: {notes}।",
    hi: "{key} में {count} फ़्लैट: {notes}।",
  },
  noAccidentals: {
    en: "{key} has no sharps or flats.",
    ne: "{key} मा शार्प वा फ्ल्याट छैन।",
    hi: "{key} में कोई शार्प या फ़्लैट नहीं है।",
  },
  relativeKey: {
    en: "{relative} is the relative key of {key}. They share the same notes.",
    ne: "{relative} नै {key} को रिलेटिभ स्केल हो। दुवैमा उही नोट हुन्छन्।",
    hi: "{relative} ही {key} का रिलेटिव स्केल है। दोनों में वही नोट होते हैं।",
  },
  parallelKey: {
    en: "{parallel} is the parallel key of {key}. They share the same home note.",
    ne: "{parallel} नै {key} को प्यारालल स्केल हो। दुवैको पहिलो नोट एउटै हुन्छ।",
    hi: "{parallel} ही {key} का पैरेलल स्केल है। दोनों का पहला नोट एक ही होता है।",
  },
  inKey: {
    en: "In {key}, {source} is {result}.",
    ne: "{key} स्केलमा {source} भनेको {result} हो।",
    hi: "{key} स्केल में {source} का मतलब {result} है।",
  },
  enharmonic: {
    en: "{from} and {to} sound the same: they are enharmonic. The key decides the spelling.",
    ne: "{from} र {to} उस्तै सुनिन्छन्। कुन लेख्ने भन्ने स्केलले तय गर्छ।",
    hi: "{from} और {to} एक जैसे सुनाई देते हैं। कौन सा लिखना है, यह स्केल तय करता है।",
  },
  diatonicChord: {
    en: "{chord} is the {degree} chord of the key of {key}.",
    ne: "{chord} चाहिँ {key} स्केलको {degree} कर्ड हो।",
    hi: "{chord}, {key} स्केल का {degree} कॉर्ड है।",
  },
  borrowedChord: {
    en: "{chord} is the {degree} chord. It is outside the key of {key}, but is a common borrowed chord or secondary dominant, not a mistake.",
    ne: "{chord} चाहिँ {degree} कर्ड हो। यो {key} स्केलबाहिरको भए पनि चलनको सापटी कर्ड हो, गल्ती होइन।",
    hi: "{chord}, {degree} कॉर्ड है। यह {key} स्केल से बाहर है, पर आम उधार का कॉर्ड है, गलती नहीं।",
  },
  likelyKey: {
    en: "The key is most likely {key}.",
    ne: "स्केल सम्भवतः {key} हो।",
    hi: "स्केल संभवतः {key} है।",
  },
  transposed: {
    en: "In the key of {to} (from {from}): {chords}.",
    ne: "{to} स्केलमा ({from} बाट): {chords}।",
    hi: "{to} स्केल में ({from} से): {chords}।",
  },
  shiftedKey: {
    en: "The new key is {to} (from {from}).",
    ne: "नयाँ स्केल {to} हुन्छ ({from} बाट)।",
    hi: "नया स्केल {to} होगा ({from} से)।",
  },
  interval: {
    en: "{from} up to {to}: {name}. Semitones: {count} up, or {inverse} down.",
    ne: "{from} देखि माथि {to}: {name}। {count} सेमिटोन माथि, वा {inverse} तल।",
    hi: "{from} से ऊपर {to}: {name}। {count} सेमिटोन ऊपर, या {inverse} नीचे।",
  },
  intervalSize: {
    en: "{name}: {count} semitones. From {from}, it reaches {to}.",
    ne: "{name}: {count} सेमिटोन। {from} बाट {to} पुग्छ।",
    hi: "{name}: {count} सेमिटोन। {from} से {to} तक।",
  },
  modulation: {
    en: "To move from {from} to {to}, play {chords}. The last two are the 5 and 1 of the new key, which is enough on its own.",
    ne: "{from} बाट {to} मा जान {chords} बजाउनुहोस्। अन्तिम दुई नयाँ स्केलका 5 र 1 हुन्, ती मात्रले पनि पुग्छ।",
    hi: "{from} से {to} में जाने के लिए {chords} बजाएँ। आखिरी दो नए स्केल के 5 और 1 हैं, उतना भी काफ़ी है।",
  },
  capo: {
    en: "Capo {fret} with {shapes} shapes sounds in the key of {key}.",
    ne: "क्यापो {fret} मा {shapes} शेप बजाउँदा {key} स्केल हुन्छ।",
    hi: "कैपो {fret} पर {shapes} शेप बजाने से {key} स्केल बनता है।",
  },
  noCapo: {
    en: "With no capo, {shapes} shapes sound in the key of {key}.",
    ne: "क्यापोबिना {shapes} शेप बजाउँदा {key} स्केल हुन्छ।",
    hi: "बिना कैपो {shapes} शेप बजाने से {key} स्केल बनता है।",
  },
  capoChords: {
    en: "You play {shapes}, and the band hears {sounding}.",
    ne: "तपाईं {shapes} बजाउनुहुन्छ, ब्यान्डले {sounding} सुन्छ।",
    hi: "आप {shapes} बजाते हैं, और बैंड {sounding} सुनता है।",
  },
  chordsAreFine: {
    en: "I see no likely mistakes: every chord is an ordinary choice in {key}.",
    ne: "गल्ती देखिएन: {key} स्केलमा सबै कर्ड ठीक छन्।",
    hi: "कोई गलती नहीं दिखी: {key} स्केल में सभी कॉर्ड ठीक हैं।",
  },
  transpositionIsRight: {
    en: "That is right: {chords}.",
    ne: "मिल्यो: {chords}।",
    hi: "सही है: {chords}।",
  },
  wrongChord: {
    en: "{chord} should be {expected}.",
    ne: "{chord} होइन, {expected} हुनुपर्छ।",
    hi: "{chord} नहीं, {expected} होना चाहिए।",
  },
  outsideKey: {
    en: "{chord} is doubtful: it is not in the key of {key}, nor a usual borrowed chord.",
    ne: "{chord} शङ्कास्पद छ: यो {key} स्केलमा पर्दैन, र चलनको सापटी कर्ड पनि होइन।",
    hi: "{chord} संदिग्ध है: यह {key} स्केल में नहीं आता, और आम उधार का कॉर्ड भी नहीं है।",
  },
  bassClash: {
    en: "{chord} is doubtful: its bass note is in neither the chord nor the key of {key}.",
    ne: "{chord} शङ्कास्पद छ: यसको बेस नोट न कर्डमा छ, न {key} स्केलमा।",
    hi: "{chord} संदिग्ध है: इसका बेस नोट न कॉर्ड में है, न {key} स्केल में।",
  },
  didYouMean: { en: "Did you mean {chord}?", ne: "{chord} हो कि?", hi: "क्या यह {chord} है?" },
  noChords: {
    en: "“{title}” has no chords to check.",
    ne: "“{title}” मा जाँच्ने कर्ड छैन।",
    hi: "“{title}” में जाँचने के लिए कोई कॉर्ड नहीं है।",
  },
  nothingChanged: {
    en: "Nothing was changed.",
    ne: "केही पनि बदलिएको छैन।",
    hi: "कुछ भी बदला नहीं गया है।",
  },
  generalPractice: {
    en: "I have no note on exactly that. In general: isolate the hard bar, practise it slowly with a metronome, stay relaxed, and record yourself. I know more about barre chords, strumming, timing, the voice, harmony and playing as a band.",
    ne: "ठ्याक्कै त्यसबारे मसँग टिप्पणी छैन। सामान्यतया: गाह्रो भाग छुट्याएर मेट्रोनोमसँग बिस्तारै अभ्यास गर्नुहोस् र रेकर्ड गरेर सुन्नुहोस्। बार कर्ड, स्ट्रमिङ, ताल, स्वर र हार्मोनीबारे म थप बताउन सक्छु।",
    hi: "ठीक इस पर मेरे पास कोई टिप्पणी नहीं है। आम तौर पर: कठिन हिस्सा अलग करके मेट्रोनोम के साथ धीरे अभ्यास करें और रिकॉर्ड करके सुनें। बार कॉर्ड, स्ट्रमिंग, ताल, आवाज़ और हार्मोनी पर मैं और बता सकता हूँ।",
  },
  earMisses: {
    en: "You miss these most: {prompts}.",
    ne: "तपाईंले सबैभन्दा धेरै बिगार्ने: {prompts}।",
    hi: "आप इनमें सबसे ज़्यादा चूकते हैं: {prompts}।",
  },
  noEarMisses: {
    en: "Your results show no weak spots there yet, so this plan starts with the basics.",
    ne: "तपाईंको नतिजामा अझै कमजोरी देखिएको छैन, त्यसैले यो योजना आधारभूत कुराबाट सुरु हुन्छ।",
    hi: "आपके नतीजों में अभी कोई कमज़ोरी नहीं दिखती, इसलिए यह योजना बुनियादी बातों से शुरू होती है।",
  },
  namedIntervals: {
    en: "This plan drills the intervals that you named.",
    ne: "यो योजनाले तपाईंले भनेका अन्तरालको अभ्यास गराउँछ।",
    hi: "यह योजना आपके बताए अंतरालों का अभ्यास कराती है।",
  },
  earDay: {
    en: "Day {day} · {minutes} min · {prompts}",
    ne: "दिन {day} · {minutes} मिनेट · {prompts}",
    hi: "दिन {day} · {minutes} मिनट · {prompts}",
  },
  writtenKey: {
    en: "When the band plays in {key}, that instrument reads in {written}.",
    ne: "ब्यान्डले {key} मा बजाउँदा त्यो बाजाले {written} मा पढ्छ।",
    hi: "जब बैंड {key} में बजाता है, तो वह वाद्य {written} में पढ़ता है।",
  },
  harmoniumKey: {
    en: "That harmonium key is {key}.",
    ne: "हार्मोनियमको त्यो स्केल {key} हो।",
    hi: "हारमोनियम का वह स्केल {key} है।",
  },
  easierChords: {
    en: "With no barre, try {chords}.",
    ne: "बार नलगाई {chords} बजाएर हेर्नुहोस्।",
    hi: "बिना बार के {chords} आज़माएँ।",
  },
};
