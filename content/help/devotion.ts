import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "devotion-daily-verse",
    route: "/today",
    title: { en: "Read the verse of the day", ne: "आजको वचन पढ्ने", hi: "आज का वचन पढ़ना" },
    body: {
      en: "Open the verse of the day from the Bible tab. Tap the card to turn it over for a short reflection. The verse is shown in your own translation, changes at midnight and needs no connection.",
      ne: "बाइबल ट्याबबाट आजको वचन खोल्नुहोस्। छोटो मनन पढ्न कार्ड थिचेर पल्टाउनुहोस्। पद तपाईंकै अनुवादमा देखिन्छ, मध्यरातमा फेरिन्छ र इन्टरनेट चाहिँदैन।",
      hi: "बाइबल टैब से आज का वचन खोलें। छोटा मनन पढ़ने के लिए कार्ड दबाकर पलटें। पद आपके अनुवाद में दिखता है, आधी रात को बदलता है और इंटरनेट नहीं चाहिए।",
    },
    keywords: ["daily verse", "today", "devotion", "devotional", "reflection", "aajako bachan"],
  },
  {
    id: "devotion-prayer",
    route: "/today",
    title: {
      en: "Pray by holding the flame",
      ne: "ज्योति थिचेर प्रार्थना गर्ने",
      hi: "लौ दबाकर प्रार्थना करना",
    },
    body: {
      en: "Hold the candle flame under the verse of the day, or in Lampstand, for about a second. A quiet prayer leads you through six short steps at your own pace. If holding is hard, tap the flame and choose Start prayer.",
      ne: "आजको वचनमुनि वा सामदानमा मैनबत्तीको ज्योति करिब एक सेकेन्ड थिचिराख्नुहोस्। शान्त प्रार्थनाले तपाईंकै गतिमा छ छोटा चरणमा डोर्‍याउँछ। थिचिराख्न गाह्रो भए ज्योति छोएर “प्रार्थना सुरु” छान्नुहोस्।",
      hi: "आज के वचन के नीचे या दीवट में मोमबत्ती की लौ लगभग एक सेकंड दबाए रखें। शान्त प्रार्थना आपकी गति से छह छोटे चरणों में ले चलती है। दबाए रखना कठिन हो तो लौ छूकर “प्रार्थना शुरू करें” चुनें।",
    },
    keywords: ["guided prayer", "flame", "quiet time", "prarthana"],
  },
  {
    id: "devotion-manna",
    route: "/manna",
    title: {
      en: "Find verses by topic in Manna",
      ne: "मन्नमा विषयअनुसार पद खोज्ने",
      hi: "मन्ना में विषय के अनुसार पद खोजना",
    },
    body: {
      en: "Open Manna from the Bible tab. Choose a topic such as hope, grief or Christmas, or type how you feel in English, Nepali or Hindi. Tap a verse to open it in Lampstand.",
      ne: "बाइबल ट्याबबाट मन्न खोल्नुहोस्। आशा, शोक वा ख्रीष्टमसजस्तो विषय छान्नुहोस्, वा मनको कुरा अङ्ग्रेजी, नेपाली वा हिन्दीमा लेख्नुहोस्। सामदानमा खोल्न पद थिच्नुहोस्।",
      hi: "बाइबल टैब से मन्ना खोलें। आशा, शोक या क्रिसमस जैसा विषय चुनें, या मन की बात अंग्रेज़ी, नेपाली या हिन्दी में लिखें। दीवट में खोलने के लिए पद दबाएँ।",
    },
    keywords: ["manna", "topics", "topical", "feelings"],
  },
  {
    id: "devotion-lampstand",
    route: "/lampstand",
    title: { en: "Read slowly in Lampstand", ne: "सामदानमा बिस्तारै पढ्ने", hi: "दीवट में धीरे-धीरे पढ़ना" },
    body: {
      en: "Lampstand shows a verse by candlelight, one word at a time. Open it from Manna, the verse of the day or the menu of a selected verse. Tap the words to see them all. If your phone is set to reduce motion, the verse appears at once.",
      ne: "सामदानले मैनबत्तीको उज्यालोमा पद एक-एक शब्द गरी देखाउँछ। मन्न, आजको वचन वा छानिएको पदको मेनुबाट खोल्नुहोस्। पूरै हेर्न शब्दहरू थिच्नुहोस्। फोनमा एनिमेसन घटाइएको भए पद एकै पटक देखिन्छ।",
      hi: "दीवट मोमबत्ती की रोशनी में पद को एक-एक शब्द करके दिखाता है। इसे मन्ना, आज के वचन या चुने पद के मेन्यू से खोलें। पूरा देखने के लिए शब्द दबाएँ। फ़ोन में एनिमेशन कम किया हो तो पद एक साथ दिखता है।",
    },
    keywords: ["lampstand", "candle", "meditate", "word by word", "samdan"],
  },
  {
    id: "devotion-plans",
    route: "/plans",
    title: { en: "Follow a reading plan", ne: "पढ्ने योजना पछ्याउने", hi: "पठन योजना पर चलना" },
    body: {
      en: "Open Reading plans from the Bible tab, choose a plan and tap Start today. Tap a reading to open it or the headphones to listen, then tap Mark as read. Tap the plan’s name to see every day or to remove it.",
      ne: "बाइबल ट्याबबाट पढ्ने योजना खोल्नुहोस्, एउटा छानेर “आजै सुरु गर्नुहोस्” थिच्नुहोस्। पढ्न खण्ड र सुन्न हेडफोन थिच्नुहोस्, अनि “पढिसकेँ” थिच्नुहोस्। सबै दिन हेर्न वा हटाउन योजनाको नाम थिच्नुहोस्।",
      hi: "बाइबल टैब से पठन योजनाएँ खोलें, एक चुनकर “आज से शुरू करें” दबाएँ। पढ़ने के लिए पाठ और सुनने के लिए हेडफ़ोन दबाएँ, फिर “पढ़ लिया” दबाएँ। सारे दिन देखने या हटाने के लिए योजना का नाम दबाएँ।",
    },
    keywords: ["bible in a year", "daily reading", "progress", "yojana"],
  },
  {
    id: "devotion-shift-plan",
    route: "/plans",
    title: {
      en: "Catch up after missed days of a plan",
      ne: "योजनाका छुटेका दिन मिलाउने",
      hi: "योजना के छूटे दिन पूरे करना",
    },
    body: {
      en: "When you have missed days, the plan offers Shift my plan. It moves your first unread day to today and the rest after it. Nothing is skipped, and the days you have read stay read.",
      ne: "दिन छुटेको बेला “योजना सार्नुहोस्” देखिन्छ। त्यसले नपढेको पहिलो दिनलाई आज र बाँकीलाई त्यसपछि राख्छ। केही छुट्दैन, र पढिसकेका दिन पढिएकै रहन्छन्।",
      hi: "दिन छूटने पर “योजना खिसकाएँ” दिखता है। वह पहले बिना पढ़े दिन को आज और बाकी को उसके बाद रखता है। कुछ नहीं छूटता, और पढ़े हुए दिन पढ़े ही रहते हैं।",
    },
    keywords: ["behind", "catch up", "shift", "missed", "reschedule"],
  },
  {
    id: "devotion-study",
    route: "/bible",
    title: {
      en: "Use chapter summaries and study notes",
      ne: "अध्यायको सारांश र टिप्पणी पढ्ने",
      hi: "अध्याय का सारांश और टिप्पणियाँ पढ़ना",
    },
    body: {
      en: "Every chapter ends with a short summary. Tap Study this chapter, or choose Study this passage in a selected verse’s menu, for verse notes, commentary and related passages. Each names its source. Most notes are in English.",
      ne: "हरेक अध्यायको अन्त्यमा छोटो सारांश छ। पदका टिप्पणी, टीका र सम्बन्धित खण्डका लागि “यो अध्याय अध्ययन गर्नुहोस्” थिच्नुहोस्, वा छानिएको पदको मेनुमा “यो खण्ड अध्ययन गर्नुहोस्” छान्नुहोस्। हरेकमा स्रोत लेखिएको छ। धेरैजसो टिप्पणी अङ्ग्रेजीमा छन्।",
      hi: "हर अध्याय के अन्त में छोटा सारांश है। टिप्पणी, टीका और सम्बन्धित अंशों के लिए “इस अध्याय का अध्ययन करें” दबाएँ, या चुने पद के मेन्यू में “इस अंश का अध्ययन करें” चुनें। हर एक का स्रोत लिखा है। अधिकतर टिप्पणियाँ अंग्रेज़ी में हैं।",
    },
    keywords: ["commentary", "cross-references", "matthew henry", "tyndale", "saransh"],
  },
];
