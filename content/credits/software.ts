import type { Credit } from "@worship/core/content/credit";

export const credits: Credit[] = [
  {
    name: "Lora, Inter, Noto Sans Devanagari",
    licence: "SIL Open Font License 1.1",
    notice: "© The Lora Project Authors, The Inter Project Authors and The Noto Project Authors.",
    description: {
      en: "The app's typefaces.",
      ne: "एपका फन्टहरू।",
      hi: "ऐप के फ़ॉन्ट।",
    },
    url: "https://openfontlicense.org",
  },
  {
    name: "Material Design Icons",
    licence: "Apache License 2.0",
    description: {
      en: "By Pictogrammers.",
      ne: "Pictogrammers ले बनाएको।",
      hi: "Pictogrammers की रचना।",
    },
    url: "https://pictogrammers.com",
  },
  {
    name: "Tesseract",
    licence: "Apache License 2.0",
    description: {
      en: "Text recognition and its English, Nepali and Hindi language data.",
      ne: "फोटोबाट अक्षर चिन्ने प्रविधि र त्यसको अङ्ग्रेजी, नेपाली र हिन्दी भाषाको डाटा।",
      hi: "फ़ोटो से अक्षर पहचानने की तकनीक और उसका अंग्रेज़ी, नेपाली और हिन्दी भाषा का डेटा।",
    },
    url: "https://github.com/tesseract-ocr",
  },
  {
    name: "PDF.js",
    licence: "Apache License 2.0",
    description: {
      en: "By Mozilla and its contributors.",
      ne: "Mozilla र त्यसका योगदानकर्ताले बनाएको।",
      hi: "Mozilla और उसके योगदानकर्ताओं की रचना।",
    },
    url: "https://mozilla.github.io/pdf.js",
  },
  {
    name: "Worship Music Bible",
    licence: "MIT License",
    description: {
      en: "The Nepali and Hindi interface text, the help and the glossary are model-written and unreviewed.",
      ne: "एपका नेपाली र हिन्दी शब्द, सहायता र शब्दावली AI मोडेलले लेखेको हो, र कसैले जाँचेको छैन।",
      hi: "ऐप के नेपाली और हिन्दी शब्द, सहायता और शब्दावली AI मॉडल ने लिखे हैं, और किसी ने जाँचे नहीं हैं।",
    },
  },
];
