import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "setlists-plan",
    route: "/setlists",
    title: { en: "Plan a service", ne: "सङ्गतिको योजना बनाउने", hi: "सभा की योजना बनाना" },
    body: {
      en: "In Setlists, tap + and give the service a name, date and start time. Start empty or from the welcome-to-sermon template, then add songs and segments. In the template, songs go after the opening prayer. To put one elsewhere, tap the position under the song list first.\n\nDrag an item by its handle, or tap Reorder for buttons. Tap an item to set its duration, notes, who is serving and a key for this service only. Duplicate, in the menu, copies it to the next week.",
      ne: "सेटलिस्टमा + थिचेर सङ्गतिको नाम, मिति र समय दिनुहोस्। खाली वा स्वागतदेखि वचनसम्मको नमुनाबाट सुरु गरी गीत र अरू भाग थप्नुहोस्। नमुनामा गीतहरू सुरुको प्रार्थनापछि थपिन्छन्। अन्तै राख्न पहिले गीतको सूचीमुनिको स्थान थिच्नुहोस्।\n\nक्रम बदल्न भागलाई तान्नुहोस् वा “क्रम बदल्नुहोस्” थिच्नुहोस्। अवधि, टिपोट, सेवा गर्ने र यो सङ्गतिको स्केल तोक्न भागमा थिच्नुहोस्। मेनुको “प्रतिलिपि बनाउनुहोस्” ले अर्को हप्ताका लागि सार्छ।",
      hi: "सेटलिस्ट में + दबाकर सभा का नाम, तारीख़ और समय दें। खाली या स्वागत से उपदेश तक के नमूने से शुरू करके गीत और दूसरे भाग जोड़ें। नमूने में गीत आरंभिक प्रार्थना के बाद जुड़ते हैं। कहीं और रखने के लिए पहले गीतों की सूची के नीचे स्थान दबाएँ।\n\nक्रम बदलने के लिए भाग को खींचें या “क्रम बदलें” दबाएँ। अवधि, नोट्स, सेवा करने वाले और इस सभा का स्केल तय करने के लिए भाग पर दबाएँ। मेनू का “प्रतिलिपि बनाएँ” इसे अगले सप्ताह के लिए कॉपी करता है।",
    },
    keywords: ["setlist", "order", "timing", "people", "duplicate", "template", "sangati"],
  },
];
