import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "assistant-ask",
    route: "/assistant",
    title: { en: "Ask the assistant", ne: "सहायकलाई सोध्ने", hi: "सहायक से पूछना" },
    body: {
      en: "Tap the round bubble, beside the tabs or at the top of the screen, and ask about the Bible, your songs, music or this app, in English, Nepali or Hindi. It works offline and knows the song, service or passage that is open; tap that chip to remove it.\n\nFollow up with “more”, “swap the second song” or “in Nepali”. Chats are kept on this device. Reopen or delete them under Saved chats.",
      ne: "ट्याबहरूको छेउमा वा स्क्रिनको माथि रहेको गोलो बटन थिचेर बाइबल, आफ्ना गीत, सङ्गीत वा यो एपबारे अङ्ग्रेजी, नेपाली वा हिन्दीमा सोध्नुहोस्। यो इन्टरनेटबिना चल्छ र खुला रहेको गीत, सङ्गति वा खण्ड चिन्छ; हटाउन त्यसको चिप थिच्नुहोस्।\n\nजवाफपछि “अरू” वा “दोस्रो गीत हटाऊ” भन्न सक्नुहुन्छ। कुराकानी यही उपकरणमा रहन्छ। सुरक्षित कुराकानीबाट फेरि खोल्न वा मेटाउन सकिन्छ।",
      hi: "टैब के पास या स्क्रीन के ऊपर का गोल बटन दबाकर बाइबल, अपने गीतों, संगीत या इस ऐप के बारे में अंग्रेज़ी, नेपाली या हिन्दी में पूछें। यह बिना इंटरनेट चलता है और खुले हुए गीत, सभा या अंश को पहचानता है; हटाने के लिए उसकी चिप दबाएँ।\n\nउत्तर के बाद “और” या “पहला गीत हटाओ” कह सकते हैं। बातचीत इसी डिवाइस पर रहती है। सहेजी गई बातचीत में उसे फिर खोल या मिटा सकते हैं।",
    },
    keywords: ["chat", "history", "bubble", "sahayak"],
  },
  {
    id: "assistant-sets",
    route: "/assistant",
    title: {
      en: "Flow ratings and underlined chords",
      ne: "फ्लोको अङ्क र रेखाङ्कित कर्ड",
      hi: "फ्लो के अंक और रेखांकित कॉर्ड",
    },
    body: {
      en: "Ask the assistant for “20 minutes, start fast” and tap Save as setlist. Each service shows a flow rating and its weakest join, judged by key and tempo.\n\nAfter you transpose a song, a doubtful chord is underlined, with the reason above the chart. It is never corrected for you.",
      ne: "सहायकलाई “२० मिनेटको सेट” भन्नुहोस् र सेटलिस्टका रूपमा सुरक्षित गर्नुहोस्। हरेक सङ्गतिमा स्केल र टेम्पोका आधारमा फ्लोको अङ्क र सबैभन्दा कमजोर जोड देखिन्छ।\n\nस्केल सारेपछि शङ्कास्पद कर्डमुनि रेखा लाग्छ र कारण माथि देखिन्छ। कर्ड आफैँ सच्याइँदैन।",
      hi: "सहायक से “20 मिनट का सेट” माँगें और उसे सेटलिस्ट के रूप में सहेजें। हर सभा में स्केल और टेम्पो के आधार पर फ्लो के अंक और सबसे कमज़ोर जोड़ दिखता है।\n\nस्केल बदलने के बाद संदिग्ध कॉर्ड रेखांकित होता है और कारण ऊपर दिखता है। कॉर्ड अपने आप नहीं सुधारा जाता।",
    },
    keywords: ["red chord", "doubtful"],
  },
  {
    id: "assistant-cloud",
    route: "/settings",
    title: {
      en: "The cloud assistant, and what is sent",
      ne: "क्लाउड सहायक, र के पठाइन्छ",
      hi: "क्लाउड सहायक, और क्या भेजा जाता है",
    },
    body: {
      en: "The cloud assistant is off by default, and then what you type stays on this device. To use it, turn it on in Settings and enter your own OpenAI, Anthropic or Gemini key. Each chat asks first and lists what will be sent. If the cloud fails or takes 20 seconds, this device answers instead.\n\nWeb research is a separate switch, for OpenAI and Anthropic, and lists its sources.",
      ne: "क्लाउड सहायक सुरुमा बन्द हुन्छ, र त्यति बेला तपाईंले लेखेको कुरा यही उपकरणमा रहन्छ। चलाउन सेटिङमा खोलेर आफ्नै OpenAI, Anthropic वा Gemini कुञ्जी राख्नुहोस्। हरेक कुराकानीमा के पठाइने हो, पहिले सोधिन्छ। क्लाउड असफल भए वा २० सेकेन्ड लागे यही उपकरणले जवाफ दिन्छ।\n\nवेब खोज OpenAI र Anthropic का लागि छुट्टै स्विच हो, र यसले स्रोत देखाउँछ।",
      hi: "क्लाउड सहायक शुरू में बंद रहता है, और तब आपका लिखा इसी डिवाइस पर रहता है। इसे सेटिंग में चालू करके अपनी OpenAI, Anthropic या Gemini कुंजी डालें। हर बातचीत में पहले पूछा जाता है कि क्या भेजा जाएगा। क्लाउड विफल हो या 20 सेकंड ले, तो यही डिवाइस उत्तर देता है।\n\nवेब खोज OpenAI और Anthropic के लिए अलग स्विच है, और यह स्रोत दिखाती है।",
    },
    keywords: ["ai", "api", "chatgpt", "claude", "private", "consent"],
  },
];
