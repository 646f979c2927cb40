import { type Credit, PUBLIC_DOMAIN } from "@worship/core/content/credit";

export const credits: Credit[] = [
  {
    name: {
      en: "Public-domain hymnal",
      ne: "सार्वजनिक भजन पुस्तक",
      hi: "सार्वजनिक भजन पुस्तक",
    },
    licence: PUBLIC_DOMAIN,
    description: {
      en: "The words and tunes were published before 1927, and every known author, translator and composer died more than 70 years ago. Each hymn names them below its chart. The words and dates were written down by an AI model and have not been checked against a printed hymnal.",
      ne: "शब्द र धुन सन् १९२७ भन्दा पहिले प्रकाशित भएका हुन्, र थाहा भएका सबै लेखक, अनुवादक र सङ्गीतकारको निधन भएको ७० वर्षभन्दा बढी भयो। हरेक भजनको मुनि उनीहरूको नाम छ। शब्द र मिति AI मोडेलले लेखेको हो, र छापिएको भजन पुस्तकसँग भिडाइएको छैन।",
      hi: "बोल और धुनें सन् 1927 से पहले प्रकाशित हुई थीं, और हर ज्ञात लेखक, अनुवादक और संगीतकार के निधन को 70 साल से अधिक हो चुके हैं। हर भजन के नीचे उनके नाम हैं। बोल और तारीख़ें AI मॉडल ने लिखी हैं, और छपी हुई भजन-पुस्तक से मिलाई नहीं गई हैं।",
    },
  },
  {
    name: {
      en: "Hymnal chords",
      ne: "भजनका कर्ड",
      hi: "भजनों के कॉर्ड",
    },
    licence: "MIT",
    description: {
      en: "The chords, keys, tempos, themes and scripture references are model-written for this app. No musician has reviewed them.",
      ne: "कर्ड, स्केल, टेम्पो, विषय र बाइबलका सन्दर्भ यस एपका लागि AI मोडेलले लेखेको हो। कुनै सङ्गीतकारले जाँचेको छैन।",
      hi: "कॉर्ड, स्केल, टेम्पो, विषय और बाइबल के संदर्भ इस ऐप के लिए AI मॉडल ने लिखे हैं। किसी संगीतकार ने इन्हें जाँचा नहीं है।",
    },
  },
];
