import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "performance-start",
    route: "/setlists",
    title: {
      en: "Perform with auto-scroll",
      ne: "स्वतः स्क्रोलसहित प्रस्तुति",
      hi: "ऑटो-स्क्रॉल के साथ प्रस्तुति",
    },
    body: {
      en: "Open a service or a song and tap Perform. The screen stays on. Start auto-scroll at the bottom and set its speed with the slider; each song remembers its own.",
      ne: "सङ्गति वा गीत खोलेर “प्रस्तुति” थिच्नुहोस्। स्क्रिन निभ्दैन। तलबाट स्वतः स्क्रोल सुरु गरी स्लाइडरले गति मिलाउनुहोस्; हरेक गीतले आफ्नो गति सम्झन्छ।",
      hi: "सभा या गीत खोलकर “प्रस्तुति” दबाएँ। स्क्रीन बंद नहीं होती। नीचे से ऑटो-स्क्रॉल शुरू करके स्लाइडर से गति तय करें; हर गीत अपनी गति याद रखता है।",
    },
    keywords: ["live", "full screen", "scroll speed", "next song"],
  },
  {
    id: "performance-jump",
    route: "/setlists",
    title: {
      en: "Jump to an unplanned song or verse",
      ne: "योजनामा नभएको गीत वा पदमा जाने",
      hi: "योजना से बाहर के गीत या पद पर जाना",
    },
    body: {
      en: "While performing, tap the magnifier and type a hymn number, a title or a reference such as John 3:16. Next item carries on with the plan. The buttons under the chart jump to a verse or chorus. One marked + is not in the sung order, and shows only when you tap it.",
      ne: "प्रस्तुतिमा खोजको चिन्ह थिचेर भजन नम्बर, शीर्षक वा यूहन्ना ३:१६ जस्तो पद लेख्नुहोस्। “अर्को भाग” थिचेपछि योजनाअनुसार अघि बढ्छ। चार्टमुनिका बटनले सिधै अन्तरा वा कोरसमा लैजान्छन्। + चिन्ह भएको अन्तरा गाउने क्रममा छैन, र थिचेपछि मात्र देखिन्छ।",
      hi: "प्रस्तुति में खोज का चिह्न दबाकर भजन नंबर, शीर्षक या यूहन्ना 3:16 जैसा पद लिखें। “अगला भाग” दबाने पर योजना आगे चलती है। चार्ट के नीचे के बटन सीधे अंतरे या कोरस पर ले जाते हैं। + चिह्न वाला अंतरा गाने के क्रम में नहीं है, और दबाने पर ही दिखता है।",
    },
    keywords: ["hymn number", "spontaneous", "request", "section"],
  },
  {
    id: "performance-view",
    route: "/setlists",
    title: {
      en: "Key, lyrics only, metronome and clock on stage",
      ne: "मञ्चमा स्केल, शब्द मात्र, मेट्रोनोम र घडी",
      hi: "मंच पर स्केल, केवल बोल, मेट्रोनोम और घड़ी",
    },
    body: {
      en: "While performing, open Key and view to transpose, set your capo, show lyrics only or reset the clock that says how far ahead or behind you are. The metronome is under the chart: start the click, or press Tap tempo in time with the song.",
      ne: "प्रस्तुतिमा “स्केल र दृश्य” खोलेर स्केल बदल्न, क्यापो लगाउन, शब्द मात्र देखाउन वा कति अघि-पछि छौँ भन्ने घडी मिलाउन सकिन्छ। मेट्रोनोम चार्टमुनि छ: क्लिक सुरु गर्नुहोस्, वा गीतसँगै “तालमा थिच्नुहोस्” थिच्नुहोस्।",
      hi: "प्रस्तुति में “स्केल और दृश्य” खोलकर स्केल बदलें, कैपो लगाएँ, केवल बोल दिखाएँ या आगे-पीछे का समय बताने वाली घड़ी मिलाएँ। मेट्रोनोम चार्ट के नीचे है: क्लिक शुरू करें, या गीत के साथ “ताल पर दबाएँ” दबाएँ।",
    },
    keywords: ["metronome", "click", "tap tempo", "bpm", "two columns", "late"],
  },
  {
    id: "performance-pedals",
    route: "/settings/pedals",
    title: {
      en: "Use a page-turner pedal",
      ne: "पाना पल्टाउने पेडल चलाउने",
      hi: "पेज पलटने वाला पेडल चलाना",
    },
    body: {
      en: "Pair the pedal as a Bluetooth keyboard. It scrolls the chart, then moves to the next item; while you project, it moves one slide. To change what it does, open Settings, then Pedals and keys, tap an action and press the pedal.",
      ne: "पेडललाई ब्लुटुथ किबोर्डको रूपमा जोड्नुहोस्। यसले पहिले चार्ट सार्छ, त्यसपछि अर्को भागमा जान्छ; पर्दामा देखाउँदा एक-एक स्लाइड सार्छ। काम बदल्न सेटिङमा “पेडल र बटन” खोल्नुहोस्, काम छान्नुहोस् र पेडल थिच्नुहोस्।",
      hi: "पेडल को ब्लूटूथ कीबोर्ड की तरह जोड़ें। यह पहले चार्ट स्क्रॉल करता है, फिर अगले भाग पर जाता है; पर्दे पर दिखाते समय एक-एक स्लाइड बढ़ाता है। काम बदलने के लिए सेटिंग में “पेडल और बटन” खोलें, काम चुनें और पेडल दबाएँ।",
    },
    keywords: ["foot pedal", "page turner", "keyboard", "clicker", "hands free"],
  },
];
