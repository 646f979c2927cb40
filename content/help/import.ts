import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "import-files",
    route: "/import",
    title: { en: "Import songs", ne: "गीत भित्र्याउने", hi: "गीत आयात करना" },
    body: {
      en: "In the Library, tap + and then Import songs. Choose up to 100 files or paste a chord sheet. Tap a song to check it, then save.",
      ne: "सङ्ग्रहमा + अनि “गीत भित्र्याउनुहोस्” थिच्नुहोस्। १०० वटासम्म फाइल छान्नुहोस् वा कर्ड सिट टाँस्नुहोस्। गीतमा थिचेर जाँच्नुहोस्, अनि सेभ गर्नुहोस्।",
      hi: "संग्रह में + और फिर “गीत आयात करें” दबाएँ। 100 तक फ़ाइलें चुनें या कॉर्ड शीट चिपकाएँ। गीत पर दबाकर जाँचें, फिर सहेजें।",
    },
    keywords: ["chordpro", "file", "paste", "add songs"],
  },
];
