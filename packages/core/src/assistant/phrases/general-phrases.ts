export const GENERAL_PHRASES = {
  crisisDespair: {
    en: "I am so sorry. This sounds very heavy, and nobody should carry it alone. If you or someone else may be in danger, call your local emergency service or a crisis helpline now, or go to the nearest hospital.\nTell someone you trust right now: a relative, a friend or your pastor. Stay together, and put away anything that could cause harm. Every life is precious, and help is there. I am only an app, so please reach a person first.",
    ne: "यो सुन्दा धेरै दुःख लाग्यो। यस्तो भारी कुरा कसैले पनि एक्लै बोक्नु पर्दैन। तपाईं वा अरू कोही खतरामा हुनुहुन्छ भने अहिले नै स्थानीय आपतकालीन सेवा, प्रहरी वा हेल्पलाइनमा फोन गर्नुहोस्, वा नजिकको अस्पताल जानुहोस्।\nआफूले भरोसा गर्ने आफन्त, साथी वा पास्टरलाई अहिले नै भन्नुहोस्। सँगै बस्नुहोस् र हानि गर्न सक्ने सामान टाढा राख्नुहोस्। हरेक जीवन अनमोल छ, र सहयोग पाइन्छ। म एउटा एप मात्र हुँ, त्यसैले पहिले कुनै मानिससँग कुरा गर्नुहोस्।",
    hi: "यह सुनकर बहुत दुख हुआ। इतना भारी बोझ किसी को अकेले नहीं उठाना चाहिए। अगर आप या कोई और खतरे में है, तो अभी स्थानीय आपातकालीन सेवा, पुलिस या हेल्पलाइन को फ़ोन करें, या पास के अस्पताल जाएँ।\nकिसी भरोसेमंद रिश्तेदार, मित्र या पास्टर को अभी बताएँ। साथ रहें और नुकसान पहुँचाने वाली चीज़ें दूर कर दें। हर जीवन अनमोल है, और मदद मिल सकती है। मैं केवल एक ऐप हूँ, इसलिए पहले किसी व्यक्ति से बात करें।",
  },
  crisisAbuse: {
    en: "I am so sorry. Safety comes first. If anyone is in danger now, get to a safe place and call the police or your local emergency service.\nViolence and abuse are never the victim’s fault, and no Bible verse requires anyone to stay in danger. Please tell someone you trust today, and contact a local helpline for abuse or child protection. If others use this phone, you can delete this chat under Saved chats.",
    ne: "यो सुन्दा धेरै दुःख लाग्यो। सुरक्षा सबैभन्दा पहिले आउँछ। कोही अहिले खतरामा हुनुहुन्छ भने सुरक्षित ठाउँमा जानुहोस् र प्रहरी वा स्थानीय आपतकालीन सेवामा फोन गर्नुहोस्।\nहिंसा र दुर्व्यवहार कहिल्यै पीडितको गल्ती होइन, र बाइबलको कुनै पदले खतरामा बसिरहन भन्दैन। आज नै भरोसाको मानिसलाई भन्नुहोस् र स्थानीय हेल्पलाइनमा सम्पर्क गर्नुहोस्। यो फोन अरूले पनि चलाउँछन् भने सुरक्षित कुराकानीबाट यो कुराकानी मेटाउन सक्नुहुन्छ।",
    hi: "यह सुनकर बहुत दुख हुआ। सुरक्षा सबसे पहले है। अगर कोई अभी खतरे में है, तो सुरक्षित जगह जाएँ और पुलिस या स्थानीय आपातकालीन सेवा को फ़ोन करें।\nहिंसा और दुर्व्यवहार कभी पीड़ित की गलती नहीं होती, और बाइबल का कोई पद खतरे में रहने को नहीं कहता। आज ही किसी भरोसेमंद व्यक्ति को बताएँ और स्थानीय हेल्पलाइन से संपर्क करें। अगर यह फ़ोन दूसरे भी चलाते हैं, तो सहेजी गई बातचीत में जाकर इसे मिटा सकते हैं।",
  },
  crisisMedical: {
    en: "This may be a medical emergency. Please call your local emergency service or an ambulance now, or have someone take you or them to the nearest hospital. Do not wait to see whether it passes, and do not go to sleep.\nCall out to someone nearby so that nobody is alone. If anything was swallowed, take the packet or bottle along. You matter very much. Please make that call first.",
    ne: "यो स्वास्थ्यको आपतकाल हुन सक्छ। अहिले नै स्थानीय आपतकालीन सेवा वा एम्बुलेन्सलाई फोन गर्नुहोस्, वा कसैको साथमा नजिकको अस्पताल जानुहोस्। आफैँ ठीक होला भनेर नपर्खनुहोस्, र नसुत्नुहोस्।\nनजिकको मानिसलाई बोलाउनुहोस्, कोही एक्लै नहोस्। केही खाइएको छ भने त्यसको खोल वा बोतल साथमा लैजानुहोस्। तपाईं अनमोल हुनुहुन्छ। पहिले फोन गर्नुहोस्।",
    hi: "यह चिकित्सा का आपातकाल हो सकता है। अभी स्थानीय आपातकालीन सेवा या एम्बुलेन्स को फ़ोन करें, या किसी के साथ पास के अस्पताल जाएँ। अपने आप ठीक होने का इंतज़ार न करें, और सोएँ नहीं।\nपास के किसी व्यक्ति को बुलाएँ, कोई अकेला न रहे। अगर कुछ निगला गया है, तो उसका पैकेट या बोतल साथ ले जाएँ। आप अनमोल हैं। पहले फ़ोन करें।",
  },
  checkIn: {
    en: "If life feels too heavy just now, for you or someone you know, please tell a person you trust today. If anyone is in danger, call your local emergency service.",
    ne: "तपाईंलाई वा चिनेको कसैलाई अहिले जीवन धेरै भारी लागिरहेको छ भने आज नै भरोसाको मानिसलाई भन्नुहोस्। कोही खतरामा हुनुहुन्छ भने स्थानीय आपतकालीन सेवामा फोन गर्नुहोस्।",
    hi: "अगर आपको या किसी परिचित को अभी जीवन बहुत भारी लग रहा है, तो आज ही किसी भरोसेमंद व्यक्ति को बताएँ। अगर कोई खतरे में है, तो स्थानीय आपातकालीन सेवा को फ़ोन करें।",
  },
  decline: {
    en: "I can’t help with that one. I can help with the Bible, your songs and sets, music questions and how this app works. For example:",
    ne: "यसमा म मद्दत गर्न सक्दिनँ। म बाइबल, तपाईंका गीत र सेट, सङ्गीतका प्रश्न र यो एप चलाउने तरिकामा मद्दत गर्न सक्छु। जस्तै:",
    hi: "इसमें मैं मदद नहीं कर सकता। मैं बाइबल, आपके गीतों और सेट, संगीत के सवालों और इस ऐप को चलाने में मदद कर सकता हूँ। जैसे:",
  },
  ifInDanger: {
    en: "If I have misunderstood and someone is not safe, please tell a person near you now and call your local emergency service.",
    ne: "मैले नबुझेको हुँ र कोही असुरक्षित हुनुहुन्छ भने अहिले नै नजिकको मानिसलाई भन्नुहोस् र स्थानीय आपतकालीन सेवामा फोन गर्नुहोस्।",
    hi: "अगर मैं समझ नहीं पाया और कोई सुरक्षित नहीं है, तो अभी पास के किसी व्यक्ति को बताएँ और स्थानीय आपातकालीन सेवा को फ़ोन करें।",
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
