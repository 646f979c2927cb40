import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "widgets",
    route: "/today",
    title: { en: "Add a widget", ne: "विजेट थप्ने", hi: "विजेट जोड़ना" },
    body: {
      en: "Touch and hold your phone's home screen, choose to add a widget, and pick “Verse of the day” or “Next service”. On an iPhone they also fit the lock screen.\n\nThe verse changes every day for at least seven weeks without opening the app, and needs no connection. It follows your default Bible.",
      ne: "फोनको होम स्क्रिनमा थिचिराख्नुहोस्, विजेट थप्ने विकल्प छान्नुहोस्, अनि “आजको वचन” वा “अर्को सङ्गति” रोज्नुहोस्। आइफोनमा यी लक स्क्रिनमा पनि राख्न मिल्छ।\n\nएप नखोले पनि कम्तीमा सात हप्तासम्म वचन दिनहुँ बदलिन्छ र इन्टरनेट चाहिँदैन। यसले तपाईंले रोज्नुभएको बाइबल प्रयोग गर्छ।",
      hi: "फ़ोन की होम स्क्रीन को दबाकर रखें, विजेट जोड़ने का विकल्प चुनें, फिर “आज का वचन” या “अगली सभा” चुनें। आइफ़ोन पर ये लॉक स्क्रीन पर भी लगते हैं।\n\nऐप खोले बिना भी कम से कम सात हफ़्ते तक वचन रोज़ बदलता है और इंटरनेट नहीं चाहिए। यह आपकी चुनी हुई बाइबल से आता है।",
    },
    keywords: ["widget", "widgets", "home screen", "विजेट"],
  },
  {
    id: "watch",
    route: "/setlists",
    title: { en: "Use a smartwatch", ne: "स्मार्ट घडी प्रयोग गर्ने", hi: "स्मार्ट घड़ी का उपयोग" },
    body: {
      en: "During a performance, the Apple Watch app shows the current and next item with key, capo and tempo, and has Next and Previous. “Haptic click” taps the tempo while the watch screen is awake. Swipe sideways for the verse of the day. Keep the app open on your iPhone.\n\nOn Android, switch on “Performance notification” in Settings. It shows the same items and buttons on the lock screen and on a paired watch.",
      ne: "प्रस्तुति चलिरहँदा एप्पल वाचको एपले अहिलेको र अर्को भागलाई स्केल, क्यापो र गतिसहित देखाउँछ, र त्यहीँबाट अघि वा पछि जान मिल्छ। घडीको स्क्रिन बलिरहँदा “कम्पनको ताल” ले ताल दिन्छ। आजको वचनका लागि छेउतिर सार्नुहोस्। आइफोनमा एप खुला राख्नुहोस्।\n\nएन्ड्रोइडमा सेटिङबाट “प्रस्तुतिको सूचना” खोल्नुहोस्। यसले उही भाग र बटनहरू लक स्क्रिन र जोडिएको घडीमा देखाउँछ।",
      hi: "प्रस्तुति के दौरान ऐप्पल वॉच का ऐप मौजूदा और अगला भाग स्केल, कैपो और गति के साथ दिखाता है, और वहीं से आगे या पीछे जा सकते हैं। घड़ी की स्क्रीन चालू रहने तक “कंपन की ताल” ताल देती है। आज के वचन के लिए बगल में स्वाइप करें। आइफ़ोन पर ऐप खुला रखें।\n\nएंड्रॉइड पर सेटिंग में “प्रस्तुति की सूचना” चालू करें। यह वही भाग और बटन लॉक स्क्रीन और जुड़ी हुई घड़ी पर दिखाती है।",
    },
    keywords: ["apple watch", "smartwatch", "wear os", "notification", "घडी", "घड़ी"],
  },
  {
    id: "lock-screen-pitch",
    route: "/tuner",
    title: {
      en: "See the pitch on the lock screen",
      ne: "लक स्क्रिनमा स्वर हेर्ने",
      hi: "लॉक स्क्रीन पर सुर देखना",
    },
    body: {
      en: "In the phone's tuner, tap “Show on lock screen”. The microphone then stays on until you tap Stop or leave that screen, for at most 15 minutes. Nothing is recorded.\n\nTo start it in one tap, add its control to the iPhone's Control Centre or its tile to Android's Quick Settings.",
      ne: "फोनको ट्युनरमा “लक स्क्रिनमा देखाउनुहोस्” थिच्नुहोस्। “रोक्नुहोस्” नथिचेसम्म वा त्यो स्क्रिन नछोडेसम्म बढीमा १५ मिनेट माइक्रोफोन खुला रहन्छ। केही पनि रेकर्ड हुँदैन।\n\nएकै थिचाइमा सुरु गर्न यसलाई आइफोनको कन्ट्रोल सेन्टर वा एन्ड्रोइडको क्विक सेटिङमा थप्नुहोस्।",
      hi: "फ़ोन के ट्यूनर में “लॉक स्क्रीन पर दिखाएँ” दबाएँ। “रोकें” दबाने या वह स्क्रीन छोड़ने तक माइक्रोफ़ोन अधिकतम 15 मिनट चालू रहता है। कुछ भी रिकॉर्ड नहीं होता।\n\nएक टैप में शुरू करने के लिए इसे आइफ़ोन के कंट्रोल सेंटर या एंड्रॉइड की क्विक सेटिंग में जोड़ें।",
    },
    keywords: [
      "lock screen",
      "control centre",
      "control center",
      "quick settings",
      "live activity",
    ],
  },
  {
    id: "voice-shortcuts",
    route: "/",
    title: { en: "Siri and shortcuts", ne: "सिरी र सर्टकटहरू", hi: "सिरी और शॉर्टकट" },
    body: {
      en: "Tell Siri “Next item in Worship Music Bible” or “Open a song in Worship Music Bible”. The Shortcuts app lists all ten actions. Siri understands them in English and Hindi.\n\nOn Android, touch and hold the app's icon for shortcuts. No shortcut or link deletes, sends or joins anything without asking.",
      ne: "सिरीलाई “Next item in Worship Music Bible” वा “Open a song in Worship Music Bible” भन्नुहोस्। सर्टकट्स एपमा दसै वटा काम भेटिन्छन्। सिरीले यी अङ्ग्रेजी र हिन्दीमा बुझ्छ।\n\nएन्ड्रोइडमा सर्टकटका लागि एपको आइकनमा थिचिराख्नुहोस्। कुनै सर्टकट वा लिङ्कले नसोधी केही मेटाउँदैन, पठाउँदैन वा कतै जोड्दैन।",
      hi: "सिरी से कहें “आराधना संगीत बाइबल में अगला भाग” या “आराधना संगीत बाइबल में गीत खोलो”। शॉर्टकट ऐप में सभी दस काम मिलते हैं। सिरी इन्हें अंग्रेज़ी और हिन्दी में समझती है।\n\nएंड्रॉइड पर शॉर्टकट के लिए ऐप के आइकन को दबाकर रखें। कोई शॉर्टकट या लिंक बिना पूछे न कुछ मिटाता है, न भेजता है, न कहीं जोड़ता है।",
    },
    keywords: ["siri", "shortcut", "shortcuts", "voice command", "automation", "सिरी"],
  },
  {
    id: "open-with",
    route: "/import",
    title: {
      en: "Open a file from a chat or email",
      ne: "च्याट वा इमेलबाट फाइल खोल्ने",
      hi: "चैट या ईमेल से फ़ाइल खोलना",
    },
    body: {
      en: "Tap Share or “Open with” on the file and choose Worship Music Bible. On a computer, drop the files on the app's window. Charts, photos and set files open for review. A backup, sent by itself, shows what it holds before anything is restored.",
      ne: "फाइलमा सेयर वा “Open with” थिचेर यो एप छान्नुहोस्। कम्प्युटरमा फाइलहरू तानेर एपको झ्यालमा छोड्नुहोस्। गीत, फोटो र सेट फाइल जाँचका लागि खुल्छन्। एक्लै पठाइएको ब्याकअपले केही फर्काउनुअघि त्यसमा के छ भनी देखाउँछ।",
      hi: "फ़ाइल पर शेयर या “Open with” दबाकर यह ऐप चुनें। कंप्यूटर पर फ़ाइलें खींचकर ऐप की विंडो में छोड़ें। गीत, फ़ोटो और सेट फ़ाइलें जाँच के लिए खुलती हैं। अकेले भेजा गया बैकअप कुछ भी वापस लाने से पहले दिखाता है कि उसमें क्या है।",
    },
    keywords: [
      "open with",
      "share sheet",
      "drag and drop",
      "attachment",
      "whatsapp",
      "viber",
      "messenger",
    ],
  },
];
