import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "performance-start",
    route: "/setlists",
    title: {
      en: "Perform with auto-scroll",
      ne: "स्वतः स्क्रोलसहित प्रस्तुति",
      hi: "ऑटो-स्क्रॉल के साथ प्रस्तुति",
    },
    body: {
      en: "Open a service or a song and tap Perform. The screen stays on. Start auto-scroll at the bottom and set its speed with the slider; each song remembers its own.",
      ne: "सङ्गति वा गीत खोलेर “प्रस्तुति” थिच्नुहोस्। स्क्रिन निभ्दैन। तलबाट स्वतः स्क्रोल सुरु गरी स्लाइडरले गति मिलाउनुहोस्; हरेक गीतले आफ्नो गति सम्झन्छ।",
      hi: "सभा या गीत खोलकर “प्रस्तुति” दबाएँ। स्क्रीन बंद नहीं होती। नीचे से ऑटो-स्क्रॉल शुरू करके स्लाइडर से गति तय करें; हर गीत अपनी गति याद रखता है।",
    },
    keywords: ["live", "full screen", "scroll speed", "next song"],
  },
];
