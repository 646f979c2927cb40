import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "import-files",
    route: "/import",
    title: { en: "Import songs", ne: "गीत भित्र्याउने", hi: "गीत आयात करना" },
    body: {
      en: "In the Library, tap + and then Import songs. Choose up to 100 files or paste a chord sheet; a ZIP counts as one file. Tap “Save all clean drafts”, then open each song marked “Needs a check”. If the app closes midway, open Import songs again and tap Continue.",
      ne: "सङ्ग्रहमा + अनि “गीत भित्र्याउनुहोस्” थिच्नुहोस्। १०० वटासम्म फाइल छान्नुहोस् वा कर्ड सिट टाँस्नुहोस्; ZIP एउटै फाइल मानिन्छ। “तयार भएका सबै सेभ गर्नुहोस्” थिचेपछि “जाँच्नुपर्ने” भनिएका गीत खोल्नुहोस्। एप बीचमै बन्द भए फेरि खोलेर जारी राख्न सकिन्छ।",
      hi: "संग्रह में + और फिर “गीत आयात करें” दबाएँ। 100 तक फ़ाइलें चुनें या कॉर्ड शीट चिपकाएँ; ZIP एक फ़ाइल गिनी जाती है। “सभी तैयार मसौदे सहेजें” दबाएँ, फिर “जाँचना है” वाले गीत खोलें। ऐप बीच में बंद हो जाए तो फिर खोलकर जारी रख सकते हैं।",
    },
    keywords: ["chordpro", "file", "paste", "add songs", "zip"],
  },
  {
    id: "import-photo",
    route: "/import",
    title: { en: "Import a photo or PDF", ne: "फोटो वा PDF भित्र्याउने", hi: "फ़ोटो या PDF आयात करना" },
    body: {
      en: "In Import songs, tap “Scan a page”, take or choose a photo, and crop it to one song. For a PDF, tap “Choose files”. Printed English, Nepali and Hindi are read on the device; handwriting is not, and older iPhones cannot read Devanagari. Compare the draft with its source before you save.",
      ne: "“गीत भित्र्याउनुहोस्” मा “पाना स्क्यान” थिचेर फोटो खिच्नुहोस् वा छान्नुहोस्, अनि एउटा गीत मात्र राख्नुहोस्। PDF लाई अरू फाइलजस्तै छान्नुहोस्। छापिएको अङ्ग्रेजी, नेपाली र हिन्दी उपकरणमै पढिन्छ; हातले लेखेको पढिँदैन, र पुराना iPhone ले देवनागरी पढ्दैनन्। सेभ गर्नुअघि स्रोतसँग दाँज्नुहोस्।",
      hi: "“गीत आयात करें” में “पन्ना स्कैन करें” दबाकर फ़ोटो लें या चुनें, और केवल एक गीत रखें। PDF को दूसरी फ़ाइलों की तरह चुनें। छपी हुई अंग्रेज़ी, नेपाली और हिंदी डिवाइस पर ही पढ़ी जाती है; हाथ की लिखावट नहीं, और पुराने iPhone देवनागरी नहीं पढ़ते। सहेजने से पहले स्रोत से मिलाएँ।",
    },
    keywords: ["camera", "scan", "ocr", "picture", "paper"],
  },
  {
    id: "import-duplicate-songs",
    route: "/import",
    title: {
      en: "Duplicate songs in an import",
      ne: "भित्र्याउँदा दोहोरिएका गीत",
      hi: "आयात में दोहराए गए गीत",
    },
    body: {
      en: "A song that you already have is marked Duplicate and is never saved by itself. After saving the clean drafts, tap “Decide on duplicates” and choose Skip, Replace or Keep both. A replaced song stays in its setlists.",
      ne: "पहिल्यै भएको गीत “दोहोरिएको” देखिन्छ र आफैँ सेभ हुँदैन। तयार गीत सेभ गरेपछि “दोहोरिएका गीत टुङ्ग्याउनुहोस्” थिचेर छोड्ने, बदल्ने वा दुवै राख्ने छान्नुहोस्। बदलिएको गीत सेटलिस्टमै रहन्छ।",
      hi: "पहले से मौजूद गीत “दोहराया गया” दिखता है और अपने आप नहीं सहेजा जाता। तैयार मसौदे सहेजने के बाद “दोहराए गए गीतों पर फ़ैसला करें” दबाकर छोड़ें, बदलें या दोनों रखें। बदला गया गीत सेटलिस्ट में बना रहता है।",
    },
    keywords: ["twice", "replace", "skip", "keep both"],
  },
  {
    id: "import-learned-corrections",
    route: "/import/corrections",
    title: { en: "Learned corrections", ne: "सिकेका सुधार", hi: "सीखे हुए सुधार" },
    body: {
      en: "When you fix a spelling, chord or name in a draft, other drafts and later imports get the same fix, listed in their review. To stop one, tap the spelling icon at the top of Import songs and delete it.",
      ne: "मस्यौदामा हिज्जे, कर्ड वा नाम सच्याउँदा अरू मस्यौदा र पछि भित्र्याइने गीतमा पनि त्यही सुधार हुन्छ, र जाँच्दा देखिन्छ। कुनै सुधार रोक्न “गीत भित्र्याउनुहोस्” को माथि रहेको हिज्जेको आइकन थिचेर त्यसलाई मेट्नुहोस्।",
      hi: "मसौदे में वर्तनी, कॉर्ड या नाम सुधारने पर दूसरे मसौदों और आगे के आयात में भी वही सुधार होता है, और जाँचते समय दिखता है। किसी सुधार को रोकने के लिए “गीत आयात करें” में ऊपर वर्तनी का आइकन दबाकर उसे हटाएँ।",
    },
    keywords: ["forget", "typo", "learn"],
  },
];
