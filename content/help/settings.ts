import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "settings-appearance",
    route: "/settings",
    title: {
      en: "Change the language, theme or text size",
      ne: "भाषा, थिम वा अक्षरको आकार बदल्ने",
      hi: "भाषा, थीम या अक्षरों का आकार बदलना",
    },
    body: {
      en: "Tap the cog at the top of a tab to open Settings. Choose English, Nepali or Hindi, a light or dark theme, your instrument and the size of chart text.",
      ne: "सेटिङ खोल्न ट्याबको माथि रहेको गियर थिच्नुहोस्। अङ्ग्रेजी, नेपाली वा हिन्दी, उज्यालो वा अँध्यारो थिम, आफ्नो बाजा र गीतको अक्षरको आकार छान्नुहोस्।",
      hi: "सेटिंग खोलने के लिए टैब के ऊपर गियर दबाएँ। अंग्रेज़ी, नेपाली या हिन्दी, हल्की या गहरी थीम, अपना वाद्य और गीत के अक्षरों का आकार चुनें।",
    },
    keywords: ["dark mode", "font", "bigger", "instrument", "bhasa", "bhasha"],
  },
];
