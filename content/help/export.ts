import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "share-or-print",
    route: "/",
    title: {
      en: "Share or print a song or service",
      ne: "गीत वा सङ्गति सेयर र प्रिन्ट गर्ने",
      hi: "गीत या सभा शेयर और प्रिंट करना",
    },
    body: {
      en: "Open a song or a service, tap ⋮ and then “Share or print”. Choose PDF, plain text, ChordPro or Print. The chords come out in the key that you see.",
      ne: "गीत वा सङ्गति खोलेर ⋮ अनि “सेयर वा प्रिन्ट गर्नुहोस्” थिच्नुहोस्। PDF, सादा पाठ, ChordPro वा प्रिन्ट छान्नुहोस्। कर्डहरू तपाईंले देखेकै स्केलमा आउँछन्।",
      hi: "गीत या सभा खोलकर ⋮ और फिर “शेयर या प्रिंट करें” दबाएँ। PDF, सादा पाठ, ChordPro या प्रिंट चुनें। कॉर्ड उसी स्केल में आते हैं जो आप देख रहे हैं।",
    },
    keywords: ["export", "send", "pdf", "whatsapp", "paper"],
  },
  {
    id: "set-file",
    route: "/setlists",
    title: { en: "Send a service to the band", ne: "ब्यान्डलाई सङ्गति पठाउने", hi: "बैंड को सभा भेजना" },
    body: {
      en: "Open the service, tap ⋮, “Share or print” and “Set file”. A band member opens the file in Import songs and gets the service with all its songs. Send it again after a change: it updates their copy and keeps whatever they edited themselves.",
      ne: "सङ्गति खोलेर ⋮, “सेयर वा प्रिन्ट गर्नुहोस्” अनि “सेट फाइल” थिच्नुहोस्। सदस्यले “गीत भित्र्याउनुहोस्” बाट फाइल खोल्दा सबै गीतसहित सङ्गति पाउँछन्। बदलेपछि फेरि पठाउनुहोस्: उनीहरूको प्रति अद्यावधिक हुन्छ र आफैँले गरेका सम्पादन रहन्छन्।",
      hi: "सभा खोलकर ⋮, “शेयर या प्रिंट करें” और “सेट फ़ाइल” दबाएँ। सदस्य “गीत आयात करें” से फ़ाइल खोलकर सभी गीतों समेत सभा पाते हैं। बदलाव के बाद फिर भेजें: उनकी प्रति अपडेट होती है और उनके अपने बदलाव बने रहते हैं।",
    },
    keywords: ["set file", "share setlist", "team"],
  },
  {
    id: "export-library",
    route: "/",
    title: { en: "Export all songs", ne: "सबै गीत निर्यात गर्ने", hi: "सभी गीत निर्यात करना" },
    body: {
      en: "In the Library, tap + and then “Export all songs”. You get one ZIP of ChordPro files, which this app and other chord chart apps can import.",
      ne: "सङ्ग्रहमा + अनि “सबै गीत निर्यात गर्नुहोस्” थिच्नुहोस्। ChordPro फाइलहरूको एउटा ZIP बन्छ, जुन यो एप र अरू कर्ड एपमा भित्र्याउन मिल्छ।",
      hi: "संग्रह में + और फिर “सभी गीत निर्यात करें” दबाएँ। ChordPro फ़ाइलों की एक ZIP बनती है, जिसे यह ऐप और दूसरे कॉर्ड ऐप आयात कर सकते हैं।",
    },
    keywords: ["zip", "chordpro", "move", "library"],
  },
];
