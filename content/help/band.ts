import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "band-host",
    route: "/setlists",
    title: {
      en: "Keep the band on the same chart",
      ne: "ब्यान्डलाई एउटै चार्टमा राख्ने",
      hi: "बैंड को एक ही चार्ट पर रखना",
    },
    body: {
      en: "Turn on your hotspot and let the band join it; no internet is needed. While performing, open Band sync, turn on Host on Wi-Fi or hotspot and show them the code. Their phones receive the set and follow your item, place and key. Bluetooth also works for a few phones. If you host over the internet, tap Share the set too.",
      ne: "आफ्नो हटस्पट खोलेर ब्यान्डलाई जोडिन दिनुहोस्; इन्टरनेट चाहिँदैन। प्रस्तुतिमा “ब्यान्ड सिङ्क” मा गएर “वाइफाइ वा हटस्पटमा होस्ट” खोल्नुहोस् र कोड देखाउनुहोस्। उनीहरूको फोनले सेट पाउँछ र तपाईंको भाग, ठाउँ र स्केल पछ्याउँछ। थोरै फोनका लागि ब्लुटुथ पनि चल्छ। इन्टरनेटबाट होस्ट गर्दा “सेट पठाउनुहोस्” पनि थिच्नुहोस्।",
      hi: "अपना हॉटस्पॉट चालू करके बैंड को जुड़ने दें; इंटरनेट की ज़रूरत नहीं। प्रस्तुति में “बैंड सिंक” खोलकर “वाई-फ़ाई या हॉटस्पॉट पर होस्ट” चालू करें और कोड दिखाएँ। उनके फ़ोन को सेट मिलता है और वे आपके भाग, जगह और स्केल के साथ चलते हैं। थोड़े फ़ोनों के लिए ब्लूटूथ भी चलता है। इंटरनेट से होस्ट करें तो “सेट भेजें” भी दबाएँ।",
    },
    keywords: ["band sync", "host", "hotspot", "room code", "bluetooth", "remote"],
  },
  {
    id: "band-join",
    route: "/band/join",
    title: {
      en: "Join a band",
      ne: "ब्यान्डमा जोडिने",
      hi: "बैंड से जुड़ना",
    },
    body: {
      en: "Join the leader's hotspot or Wi-Fi. Scan their QR code with your camera, or tap Join a band in Setlists and type the room code. Your capo and view stay your own. Scroll to look ahead, then tap Follow the leader. If the link drops, the chart stays and the app rejoins by itself. To save the songs, open Band sync and tap Keep a copy of this set.",
      ne: "अगुवाको हटस्पट वा वाइफाइमा जोडिनुहोस्। क्यामेराले QR कोड स्क्यान गर्नुहोस्, वा सेटलिस्टमा “ब्यान्डमा जोडिनुहोस्” थिचेर कोठाको कोड लेख्नुहोस्। क्यापो र दृश्य तपाईंकै रहन्छ। अगाडि हेर्न स्क्रोल गर्नुहोस्, अनि “अगुवालाई पछ्याउनुहोस्” थिच्नुहोस्। सम्पर्क टुटे पनि चार्ट रहन्छ र एप आफैँ फेरि जोडिन्छ। गीतहरू राख्न “ब्यान्ड सिङ्क” मा “यो सेटको प्रति राख्नुहोस्” थिच्नुहोस्।",
      hi: "अगुवे के हॉटस्पॉट या वाई-फ़ाई से जुड़ें। कैमरे से QR कोड स्कैन करें, या सेटलिस्ट में “बैंड से जुड़ें” दबाकर रूम कोड लिखें। कैपो और दृश्य आपके अपने रहते हैं। आगे देखने के लिए स्क्रॉल करें, फिर “अगुवे के साथ चलें” दबाएँ। संपर्क टूटने पर भी चार्ट रहता है और ऐप अपने आप फिर जुड़ता है। गीत रखने के लिए “बैंड सिंक” में “इस सेट की कॉपी रखें” दबाएँ।",
    },
    keywords: ["band sync", "follow", "QR code", "reconnecting", "member"],
  },
];
