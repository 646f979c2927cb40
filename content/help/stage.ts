import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "stage-mixer",
    route: "/stage",
    title: {
      en: "Connect and control a mixer",
      ne: "मिक्सर जोड्ने र चलाउने",
      hi: "मिक्सर जोड़ना और चलाना",
    },
    body: {
      en: "Join the mixer's Wi-Fi. In Stage, open Mixer, tap Add mixer, and give its make and IP address. This needs the phone app; a browser cannot reach a mixer.\n\nThe controls open locked: tap Unlock. Drag a fader sideways; a tap never moves it. Tap Main mix to choose a monitor or FX mix. Tap a channel's name for pan, EQ, gate, compressor and sends. On an X32, M32, X Air or MR, choose FX returns and open one to set its reverb or delay. Scenes are in the ⋮ menu, and the app asks before it recalls one.\n\nIf the link drops, the mixer keeps playing. The app reconnects by itself and does not resend your changes.",
      ne: "मिक्सरको Wi-Fi मा जोडिनुहोस्। मञ्चमा “मिक्सर” खोलेर “मिक्सर थप्नुहोस्” थिच्नुहोस् र मोडल तथा IP ठेगाना दिनुहोस्। यसका लागि फोनको एप चाहिन्छ; ब्राउजरबाट मिक्सरमा जोडिन सकिँदैन।\n\nसुरुमा नियन्त्रण लक हुन्छ: “अनलक” थिच्नुहोस्। फेडरलाई दायाँबायाँ तान्नुहोस्; थिचेर मात्र सर्दैन। मनिटर वा FX मिक्स छान्न “मुख्य मिक्स” थिच्नुहोस्। प्यान, EQ, गेट, कम्प्रेसर र सेन्डका लागि च्यानलको नाममा थिच्नुहोस्। X32, M32, X Air वा MR मा रिभर्ब वा डिले मिलाउन “FX रिटर्नहरू” छानेर एउटा खोल्नुहोस्। सिन ⋮ मेनुमा छन्, र लगाउनुअघि एपले सोध्छ।\n\nसम्पर्क टुटे पनि मिक्सर चलिरहन्छ। एप आफैँ फेरि जोडिन्छ र पुराना परिवर्तन दोहोर्‍याउँदैन।",
      hi: "मिक्सर के Wi-Fi से जुड़ें। मंच में “मिक्सर” खोलकर “मिक्सर जोड़ें” दबाएँ और मॉडल तथा IP पता दें। इसके लिए फ़ोन का ऐप चाहिए; ब्राउज़र मिक्सर से नहीं जुड़ सकता।\n\nशुरू में नियंत्रण लॉक रहते हैं: “अनलॉक” दबाएँ। फ़ेडर को दाएँ-बाएँ खींचें; टैप से वह नहीं खिसकता। मॉनिटर या FX मिक्स चुनने के लिए “मुख्य मिक्स” दबाएँ। पैन, EQ, गेट, कंप्रेसर और सेंड के लिए चैनल के नाम पर टैप करें। X32, M32, X Air या MR पर रिवर्ब या डिले सेट करने के लिए “FX रिटर्न” चुनकर कोई एक खोलें। सीन ⋮ मेनू में हैं, और लगाने से पहले ऐप पूछता है।\n\nसंपर्क टूटने पर भी मिक्सर चलता रहता है। ऐप अपने आप फिर जुड़ता है और पुराने बदलाव दोबारा नहीं भेजता।",
    },
    // oxfmt-ignore
    keywords: [
      "desk", "console", "sound", "volume", "mute", "x32", "m32", "xr18", "wing", "behringer", "midas",
      "allen", "heath", "yamaha", "soundcraft", "presonus", "awaj", "fx", "effect",
    ],
  },
  {
    id: "stage-feedback",
    route: "/stage",
    title: {
      en: "Find and cut feedback",
      ne: "फिडब्याक पत्ता लगाएर घटाउने",
      hi: "फ़ीडबैक पहचानना और घटाना",
    },
    body: {
      en: "In Stage, open Feedback and turn on Listen for feedback. The app uses the mixer's analyser, or else this device's microphone while Stage is open.\n\nWhen a speaker howls, an alert names the frequency. One tap makes a narrow EQ cut on the channel or mix under Make cuts on, and Undo takes it back. The app never changes the mixer by itself. A long flute or organ note can raise a false alert.",
      ne: "मञ्चमा “फिडब्याक” खोलेर “फिडब्याक सुन्नुहोस्” चालु गर्नुहोस्। एपले मिक्सरको एनालाइजर, नभए मञ्च खुला रहँदा यो उपकरणको माइक्रोफोन चलाउँछ।\n\nस्पिकर कराउँदा चेतावनीले फ्रिक्वेन्सी बताउँछ। एक थिचाइले “कट गर्ने ठाउँ” मा छानिएको च्यानल वा मिक्सको EQ मा साँघुरो कट गर्छ, र “फर्काउनुहोस्” ले त्यो हटाउँछ। एपले मिक्सर आफैँ कहिल्यै बदल्दैन। बाँसुरी वा अर्गनको लामो सुरले गलत चेतावनी आउन सक्छ।",
      hi: "मंच में “फ़ीडबैक” खोलकर “फ़ीडबैक पर नज़र रखें” चालू करें। ऐप मिक्सर का एनालाइज़र, या मंच खुला रहने तक इस डिवाइस का माइक्रोफ़ोन इस्तेमाल करता है।\n\nस्पीकर से सीटी आने पर चेतावनी फ़्रीक्वेंसी बताती है। एक टैप “कट कहाँ करें” में चुने चैनल या मिक्स के EQ में संकरा कट करता है, और “वापस लाएँ” उसे हटा देता है। ऐप मिक्सर को अपने आप कभी नहीं बदलता। बाँसुरी या ऑर्गन के लंबे सुर से गलत चेतावनी आ सकती है।",
    },
    keywords: ["howl", "squeal", "ringing", "whistle", "spectrum", "rta", "notch", "siti"],
  },
  {
    id: "stage-cameras",
    route: "/stage",
    title: {
      en: "Move a camera and save its views",
      ne: "क्यामेरा घुमाउने र दृश्य राख्ने",
      hi: "कैमरा घुमाना और दृश्य सहेजना",
    },
    body: {
      en: "In Stage, open Cameras and add a PTZ camera by its protocol and IP address. Tap Unlock, then hold an arrow or zoom button. The camera stops when you let go or leave the screen.\n\nTap Add preset to name one of the camera's preset numbers. Turn on Store the current view to save what it sees now at that number. Tap a preset to move there.",
      ne: "मञ्चमा “क्यामेरा” खोलेर प्रोटोकल र IP ठेगानासहित PTZ क्यामेरा थप्नुहोस्। “अनलक” थिचेर तीर वा जुम बटन थिचिराख्नुहोस्। छोड्दा वा स्क्रिनबाट निस्कँदा क्यामेरा रोकिन्छ।\n\nक्यामेराको प्रिसेट नम्बरलाई नाम दिन “प्रिसेट थप्नुहोस्” थिच्नुहोस्। अहिलेको दृश्य त्यो नम्बरमा राख्न “अहिलेको दृश्य राख्नुहोस्” चालु गर्नुहोस्। प्रिसेटमा थिच्दा क्यामेरा त्यतै जान्छ।",
      hi: "मंच में “कैमरे” खोलकर प्रोटोकॉल और IP पते के साथ PTZ कैमरा जोड़ें। “अनलॉक” दबाकर तीर या ज़ूम बटन दबाए रखें। छोड़ने पर या स्क्रीन से हटने पर कैमरा रुक जाता है।\n\nकैमरे के प्रीसेट नंबर को नाम देने के लिए “प्रीसेट जोड़ें” दबाएँ। अभी का दृश्य उस नंबर पर रखने के लिए “अभी का दृश्य रखें” चालू करें। प्रीसेट पर टैप करने से कैमरा वहाँ चला जाता है।",
    },
    keywords: ["ptz", "visca", "pan", "tilt", "zoom", "sony", "ptzoptics", "livestream"],
  },
  {
    id: "stage-keyboards",
    route: "/stage",
    title: { en: "Recall a keyboard sound", ne: "किबोर्डको आवाज लगाउने", hi: "कीबोर्ड की आवाज़ लगाना" },
    body: {
      en: "In Stage, open Keys and tap Add preset. Choose your keyboard and type the sound's numbers; any other keyboard works by bank and program. Choose the MIDI output, then tap a preset. The keyboard must be set to receive program changes on that MIDI channel.\n\nGive a song its preset from the song's menu. Turn on Follow the performance to recall each song's preset as it comes up.",
      ne: "मञ्चमा “किबोर्ड” खोलेर “प्रिसेट थप्नुहोस्” थिच्नुहोस्। किबोर्ड छानेर आवाजका नम्बर लेख्नुहोस्; अरू किबोर्ड बैंक र प्रोग्रामबाट चल्छन्। MIDI आउटपुट छानेर प्रिसेटमा थिच्नुहोस्। किबोर्डमा त्यही MIDI च्यानलबाट प्रोग्राम चेन्ज लिने सेटिङ चालु हुनुपर्छ।\n\nगीतको मेनुबाट त्यसको प्रिसेट छान्नुहोस्। गीतको पालो आउँदा आफैँ लगाउन “प्रस्तुति पछ्याउनुहोस्” चालु गर्नुहोस्।",
      hi: "मंच में “कीबोर्ड” खोलकर “प्रीसेट जोड़ें” दबाएँ। कीबोर्ड चुनकर आवाज़ के नंबर लिखें; दूसरे कीबोर्ड बैंक और प्रोग्राम से चलते हैं। MIDI आउटपुट चुनकर प्रीसेट पर टैप करें। कीबोर्ड में उसी MIDI चैनल पर प्रोग्राम चेंज लेने की सेटिंग चालू होनी चाहिए।\n\nगीत के मेनू से उसका प्रीसेट चुनें। गीत की बारी आने पर अपने आप लगाने के लिए “प्रस्तुति के साथ चलें” चालू करें।",
    },
    keywords: ["stage piano", "patch", "program change", "nord", "roland", "korg", "modx"],
  },
  {
    id: "stage-cues",
    route: "/stage",
    title: { en: "Run a cue list", ne: "क्यु सूची चलाउने", hi: "क्यू सूची चलाना" },
    body: {
      en: "Open Cues in Stage, or Cue list in a service's menu. Tap Add cue beside an item and add actions: a mixer scene, mute or fade, a camera or keyboard preset, a slide, black, a video or a wait. A cue moves with its item when you reorder the service.\n\nTap Unlock, then Go to run the next cue. Each action shows its result, and a failed one does not stop the rest. Tap a cue to make it the next one. An empty cue list can copy another service's cues.",
      ne: "मञ्चमा “क्यु” वा सङ्गतिको मेनुमा “क्यु सूची” खोल्नुहोस्। भागको छेउमा “क्यु थप्नुहोस्” थिचेर काम थप्नुहोस्: मिक्सरको सिन, म्युट वा फेड, क्यामेरा वा किबोर्ड प्रिसेट, स्लाइड, कालो स्क्रिन, भिडियो वा पर्खाइ। सङ्गतिको क्रम बदल्दा क्यु आफ्नो भागसँगै सर्छ।\n\n“अनलक” थिचेर अर्को क्यु चलाउन “सुरु” थिच्नुहोस्। हरेक कामको नतिजा देखिन्छ, र एउटा नचले पनि अरू रोकिँदैनन्। कुनै क्युलाई अर्को बनाउन त्यसमा थिच्नुहोस्। खाली सूचीमा अर्को सङ्गतिका क्यु सार्न सकिन्छ।",
      hi: "मंच में “क्यू” या सभा के मेनू में “क्यू सूची” खोलें। भाग के पास “क्यू जोड़ें” दबाकर काम जोड़ें: मिक्सर का सीन, म्यूट या फ़ेड, कैमरा या कीबोर्ड प्रीसेट, स्लाइड, काली स्क्रीन, वीडियो या इंतज़ार। सभा का क्रम बदलने पर क्यू अपने भाग के साथ चलता है।\n\n“अनलॉक” दबाकर अगला क्यू चलाने के लिए “शुरू” दबाएँ। हर काम का नतीजा दिखता है, और एक के विफल होने पर बाकी नहीं रुकते। किसी क्यू को अगला बनाने के लिए उस पर टैप करें। खाली सूची में दूसरी सभा के क्यू कॉपी किए जा सकते हैं।",
    },
    keywords: ["go button", "automation", "fade", "video", "show control", "operator"],
  },
];
