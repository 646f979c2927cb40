export const GENERAL_PHRASES = {
  decline: {
    en: "I can’t help with that one. I can help with the Bible, your songs and sets, music questions and how this app works. For example:",
    ne: "यसमा म मद्दत गर्न सक्दिनँ। म बाइबल, तपाईंका गीत र सेट, सङ्गीतका प्रश्न र यो एप चलाउने तरिकामा मद्दत गर्न सक्छु। जस्तै:",
    hi: "इसमें मैं मदद नहीं कर सकता। मैं बाइबल, आपके गीतों और सेट, संगीत के सवालों और इस ऐप को चलाने में मदद कर सकता हूँ। जैसे:",
  },
  greeting: {
    en: "Glad to help with the Bible, your songs and sets, music questions and this app. Try:",
    ne: "जय मसीह! बाइबल, तपाईंका गीत र सेट, सङ्गीतका प्रश्न र यो एपबारे सोध्नुहोस्। जस्तै:",
    hi: "जय मसीह की! बाइबल, अपने गीतों और सेट, संगीत और इस ऐप के बारे में पूछिए। जैसे:",
  },
  needsCloud: {
    en: "I can’t translate on this device. That needs the cloud assistant, which you can turn on in Settings.",
    ne: "यो उपकरणमा म अनुवाद गर्न सक्दिनँ। त्यसका लागि क्लाउड सहायक चाहिन्छ, जुन सेटिङमा खोल्न सकिन्छ।",
    hi: "मैं इस डिवाइस पर अनुवाद नहीं कर सकता। इसके लिए क्लाउड सहायक चाहिए, जिसे आप सेटिंग में चालू कर सकते हैं।",
  },
  openSettings: { en: "Open Settings", ne: "सेटिङ खोल्नुहोस्", hi: "सेटिंग खोलें" },
  nearestHelp: {
    en: "I am not sure that the app can do that. This is the nearest help article:",
    ne: "एपले त्यो गर्न सक्छ कि सक्दैन, म निश्चित छैन। सबैभन्दा नजिकको मद्दत लेख यो हो:",
    hi: "मुझे पक्का नहीं कि ऐप यह कर सकता है। सबसे नज़दीकी सहायता लेख यह है:",
  },
  suggestSet: { en: "Build a 20-minute set", ne: "२० मिनेटको सेट बनाऊ", hi: "20 मिनट का सेट बनाओ" },
  suggestTopic: { en: "Verses about hope", ne: "आशाको बारेमा पदहरू", hi: "आशा के बारे में वचन" },
  suggestTheory: {
    en: "Chords in the key of G",
    ne: "G स्केलमा कुन कर्ड लाग्छ?",
    hi: "G स्केल में कौन से कॉर्ड हैं?",
  },
  suggestExplain: { en: "What does this mean?", ne: "यसको अर्थ के हो?", hi: "इसका क्या मतलब है?" },
  suggestSummary: { en: "Summarise this chapter", ne: "यो अध्यायको सारांश", hi: "इस अध्याय का सारांश" },
  suggestRelated: { en: "Related passages", ne: "यससँग मिल्ने अरू पद", hi: "इससे मिलते और वचन" },
  suggestSongs: { en: "Songs for this passage", ne: "यो खण्डको लागि गीत", hi: "इस वचन के लिए गीत" },
  suggestNext: {
    en: "What should we sing next?",
    ne: "यसपछि कुन गीत गाउने?",
    hi: "इसके बाद कौन सा गीत?",
  },
  suggestSources: { en: "Verses behind this song", ne: "यो गीतसँग मिल्ने पद", hi: "इस गीत से जुड़े वचन" },
  suggestCapo: { en: "Where should the capo go?", ne: "क्यापो कहाँ राख्ने?", hi: "कैपो कहाँ लगाना है?" },
  suggestCheck: { en: "Check the chords", ne: "कर्डहरू ठीक छन्?", hi: "क्या कॉर्ड सही हैं?" },
  suggestFlow: {
    en: "How does this set flow?",
    ne: "यो सेटको फ्लो कस्तो छ?",
    hi: "इस सेट का फ्लो कैसा है?",
  },
  welcome: {
    en: "Glad to help. Ask again any time.",
    ne: "मद्दत गर्न पाउँदा खुसी लाग्यो। जहिले पनि सोध्नुहोस्।",
    hi: "मदद करके खुशी हुई। जब चाहें पूछें।",
  },
  askAgain: {
    en: "Sorry about that. Try again in other words, with the passage, song title or chord in your message.",
    ne: "माफ गर्नुहोस्। खण्ड, गीतको शीर्षक वा कर्ड लेखेर अर्कै शब्दमा फेरि सोध्नुहोस्।",
    hi: "माफ़ कीजिए। अंश, गीत का नाम या कॉर्ड लिखकर दूसरे शब्दों में फिर पूछें।",
  },
};
