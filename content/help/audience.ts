import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "audience-display",
    route: "/setlists",
    title: {
      en: "Show lyrics on a TV or projector",
      ne: "टिभी वा प्रोजेक्टरमा शब्द देखाउने",
      hi: "टीवी या प्रोजेक्टर पर बोल दिखाना",
    },
    body: {
      en: "While performing, open Audience display and turn on Show the words. Connect a cable, open the audience window on a laptop, or turn on Any browser on this Wi-Fi and open its address on the TV. The slide follows your place in the song. The eye button beside the preview makes the screen black.",
      ne: "प्रस्तुतिमा “दर्शक स्क्रिन” खोलेर “शब्दहरू देखाउनुहोस्” खोल्नुहोस्। केबल जोड्नुहोस्, ल्यापटपमा दर्शक विन्डो खोल्नुहोस्, वा “यो वाइफाइको कुनै पनि ब्राउजर” खोलेर त्यसको ठेगाना टिभीमा खोल्नुहोस्। तपाईं गीतको जहाँ हुनुहुन्छ, स्लाइड त्यहीँ पुग्छ। आँखाको बटनले पर्दा कालो बनाउँछ।",
      hi: "प्रस्तुति में “दर्शक स्क्रीन” खोलकर “बोल दिखाएँ” चालू करें। केबल लगाएँ, लैपटॉप पर दर्शक विंडो खोलें, या “इस वाई-फ़ाई का कोई भी ब्राउज़र” चालू करके उसका पता टीवी पर खोलें। आप गीत में जहाँ हैं, स्लाइड वहीं पहुँचती है। आँख वाला बटन पर्दा काला करता है।",
    },
    keywords: ["projector", "HDMI", "slides", "black screen", "congregation", "external display"],
  },
  {
    id: "audience-verse",
    route: "/bible",
    title: {
      en: "Project a verse or send it to the band",
      ne: "पद पर्दामा देखाउने वा ब्यान्डलाई पठाउने",
      hi: "पद पर्दे पर दिखाना या बैंड को भेजना",
    },
    body: {
      en: "Long-press a verse in the Bible and tap Project or Send to the band. A long verse is split over several slides. For two languages together, choose a second Bible translation under Audience display. Only translations stored on this device are projected.",
      ne: "बाइबलमा पदलाई केही बेर थिचेर “पर्दामा देखाउनुहोस्” वा “ब्यान्डलाई पठाउनुहोस्” छान्नुहोस्। लामो पद धेरै स्लाइडमा बाँडिन्छ। दुई भाषा सँगै देखाउन “दर्शक स्क्रिन” मा बाइबलको दोस्रो अनुवाद छान्नुहोस्। यो उपकरणमा भएका अनुवाद मात्र पर्दामा देखिन्छन्।",
      hi: "बाइबल में पद को देर तक दबाकर “पर्दे पर दिखाएँ” या “बैंड को भेजें” चुनें। लंबा पद कई स्लाइडों में बँट जाता है। दो भाषाएँ साथ दिखाने के लिए “दर्शक स्क्रीन” में बाइबल का दूसरा अनुवाद चुनें। केवल इस डिवाइस पर मौजूद अनुवाद पर्दे पर दिखते हैं।",
    },
    keywords: ["scripture", "bilingual", "two languages", "sermon"],
  },
];
