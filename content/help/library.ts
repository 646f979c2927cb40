import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "library-search",
    route: "/",
    title: { en: "Find a song", ne: "गीत खोज्ने", hi: "गीत खोजना" },
    body: {
      en: "In the Library, type part of a title, an artist, a line of the lyrics or a hymn number. Small typing slips are forgiven, and Nepali typed in English letters works: “dhanyabad” finds धन्यवाद.\n\nThe chips below the search box filter by tag, language and key. The button beside them sorts the list.",
      ne: "सङ्ग्रहमा शीर्षक, कलाकार, गीतको कुनै हरफ वा भजन नम्बर लेख्नुहोस्। सानातिना गल्ती भए पनि गीत भेटिन्छ, र रोमनमा लेखे पनि हुन्छ: “dhanyabad” ले धन्यवाद भेट्छ।\n\nखोज बाकसमुनिका बटनले ट्याग, भाषा र स्केलअनुसार छान्छन्। छेउको बटनले सूचीको क्रम मिलाउँछ।",
      hi: "संग्रह में शीर्षक, कलाकार, गीत की कोई पंक्ति या भजन संख्या लिखें। छोटी गलतियों के बावजूद गीत मिल जाता है, और रोमन में भी लिख सकते हैं: “dhanyavad” से धन्यवाद मिलता है।\n\nखोज के नीचे के बटन टैग, भाषा और स्केल से छाँटते हैं। बगल का बटन सूची का क्रम बदलता है।",
    },
    keywords: ["search", "filter", "sort", "tag", "number", "khojne", "khoj"],
  },
  {
    id: "library-selection",
    route: "/",
    title: {
      en: "Select several songs at once",
      ne: "एकैचोटि धेरै गीत छान्ने",
      hi: "एक साथ कई गीत चुनना",
    },
    body: {
      en: "In the Library, hold a song or tap “Select songs”, then tick the ones you want. Ticks stay while you search or filter, and “Select all” ticks everything listed.\n\nThe buttons at the top change their tags, delete them, or put them in a setlist in the order you ticked them. You can undo a tag change or a deletion for ten seconds.",
      ne: "सङ्ग्रहमा कुनै गीत थिचिराख्नुहोस् वा “गीतहरू छान्नुहोस्” थिच्नुहोस्, अनि चाहिएकामा टिक लगाउनुहोस्। खोज्दा वा फिल्टर गर्दा पनि टिक रहन्छ, र “सबै छान्नुहोस्” ले सूचीका सबैमा टिक लगाउँछ।\n\nमाथिका बटनले तिनका ट्याग बदल्छन्, तिनलाई मेट्छन्, वा टिक लगाएकै क्रममा सेटलिस्टमा राख्छन्। ट्याग बदलेको वा मेटेको दस सेकेन्डसम्म फर्काउन सकिन्छ।",
      hi: "संग्रह में किसी गीत को दबाए रखें या “कई गीत चुनें” दबाएँ, फिर जो चाहिए उन पर टिक लगाएँ। खोजने या छाँटने पर भी टिक बने रहते हैं, और “सभी चुनें” सूची में सब पर टिक लगाता है।\n\nऊपर के बटन उनके टैग बदलते हैं, उन्हें मिटाते हैं, या टिक लगाने के क्रम में सेटलिस्ट में रखते हैं। टैग बदलना या मिटाना दस सेकंड तक वापस लिया जा सकता है।",
    },
    keywords: ["multiple", "many", "bulk", "batch", "select all", "retag", "dherai", "ek saath"],
  },
  {
    id: "library-transpose",
    route: "/",
    title: {
      en: "Transpose a song or use a capo",
      ne: "स्केल बदल्ने वा क्यापो लगाउने",
      hi: "स्केल बदलना या कैपो लगाना",
    },
    body: {
      en: "Open a song and tap + or − beside its key. Each tap moves it one semitone. The app remembers your choice and never rewrites the song.\n\nUnder “Capo and text size”, choose a fret or take the easiest one suggested. The capo is yours alone: it changes the shapes you see, not the key the band hears.",
      ne: "गीत खोलेर स्केलको छेउमा + वा − थिच्नुहोस्। हरेक पटक आधा स्वर सर्छ। एपले तपाईंको रोजाइ सम्झन्छ, तर मूल गीत बदल्दैन।\n\n“क्यापो र अक्षरको आकार” मा फ्रेट छान्नुहोस् वा सुझाइएको सजिलो फ्रेट लिनुहोस्। क्यापोले तपाईंले देख्ने कर्ड मात्र बदल्छ, ब्यान्डको स्केल होइन।",
      hi: "गीत खोलकर स्केल के पास + या − दबाएँ। हर बार आधा स्वर बदलता है। ऐप आपकी पसंद याद रखता है, पर मूल गीत नहीं बदलता।\n\n“कैपो और अक्षरों का आकार” में फ़्रेट चुनें या सुझाया गया आसान फ़्रेट लें। कैपो केवल आपको दिखने वाले कॉर्ड बदलता है, बैंड का स्केल नहीं।",
    },
    keywords: ["change key", "scale", "higher", "lower", "semitone", "fret", "badalne"],
  },
  {
    id: "library-views",
    route: "/",
    title: {
      en: "Nashville numbers, bass and piano views",
      ne: "न्यासभिल, बेस र पियानो दृश्य",
      hi: "नैशविल, बेस और पियानो दृश्य",
    },
    body: {
      en: "Above every chart, choose Standard for chord names, Nashville for numbers counted from the key, Bass for the note to play, or Piano for a small keyboard over each chord.\n\nTap any chord to see how to play it on your instrument.",
      ne: "हरेक चार्टमाथि दृश्य छान्नुहोस्: कर्डको नामका लागि सामान्य, स्केलबाट गनिएका अङ्कका लागि न्यासभिल, बजाउने स्वरका लागि बेस, वा सानो किबोर्डका लागि पियानो।\n\nआफ्नो बाजामा कसरी बजाउने भनी हेर्न कुनै पनि कर्ड थिच्नुहोस्।",
      hi: "हर चार्ट के ऊपर दृश्य चुनें: कॉर्ड के नाम के लिए सामान्य, स्केल से गिने अंकों के लिए नैशविल, बजाने वाले स्वर के लिए बेस, या छोटे कीबोर्ड के लिए पियानो।\n\nअपने वाद्य पर बजाने का तरीका देखने के लिए कोई भी कॉर्ड दबाएँ।",
    },
    keywords: ["view", "chord diagram", "fingering", "keyboard", "degrees"],
  },
  {
    id: "library-edit",
    route: "/song/new",
    title: {
      en: "Write, edit or delete a song",
      ne: "गीत लेख्ने, सच्याउने वा मेट्ने",
      hi: "गीत लिखना, बदलना या मिटाना",
    },
    body: {
      en: "Tap + in the Library to write a song, or the pencil on a song to edit it. Put each chord in square brackets before its syllable, and write headings such as “Verse 1” or “Chorus” on their own lines. If you paste chords above lyrics, the editor offers to convert them.\n\nDeleting a song also takes it out of your setlists. Tap Undo right afterwards to bring everything back.",
      ne: "गीत लेख्न सङ्ग्रहमा + थिच्नुहोस्, सच्याउन गीतमा पेन्सिल थिच्नुहोस्। हरेक कर्डलाई अक्षरअगाडि ठूलो कोष्ठकमा राख्नुहोस्, र “अन्तरा १” वा “कोरस” जस्ता शीर्षक छुट्टै हरफमा लेख्नुहोस्। शब्दमाथि कर्ड भएको पाठ टाँस्नुभयो भने एपले मिलाइदिन्छ।\n\nगीत मेट्दा त्यो सेटलिस्टबाट पनि हट्छ। तुरुन्तै “फर्काउनुहोस्” थिचे सबै फिर्ता आउँछ।",
      hi: "गीत लिखने के लिए संग्रह में + दबाएँ, बदलने के लिए गीत पर पेंसिल दबाएँ। हर कॉर्ड को अक्षर से पहले बड़े कोष्ठक में रखें, और “अंतरा 1” या “कोरस” जैसे शीर्षक अलग पंक्ति में लिखें। बोल के ऊपर कॉर्ड वाला पाठ चिपकाने पर ऐप उसे बदल देता है।\n\nगीत मिटाने पर वह सेटलिस्ट से भी हट जाता है। तुरंत “वापस लाएँ” दबाने से सब लौट आता है।",
    },
    keywords: ["new song", "type", "chordpro", "remove", "undo", "lekhne"],
  },
];
