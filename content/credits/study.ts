import { type Credit, PUBLIC_DOMAIN } from "@worship/core/content/credit";

const CC_BY_SA_TEXT = {
  licence: "CC BY-SA 4.0",
  description: {
    en: "Converted to plain text, which is shared under the same licence.",
    ne: "सादा पाठमा रूपान्तर गरी उही इजाजतपत्रअन्तर्गत बाँडिएको।",
    hi: "सादे पाठ में बदलकर उसी लाइसेंस के अंतर्गत साझा किया गया।",
  },
  url: "https://creativecommons.org/licenses/by-sa/4.0/",
};

export const credits: Credit[] = [
  {
    name: {
      en: "Chapter summaries, reflections and Manna topics",
      ne: "अध्यायका सारांश, मनन र मन्नका विषय",
      hi: "अध्यायों के सारांश, मनन और मन्ना के विषय",
    },
    licence: "MIT",
    description: {
      en: "Written for Worship Music Bible by an AI model, in English, Nepali and Hindi. No pastor or native speaker has reviewed them.",
      ne: "Worship Music Bible का लागि AI मोडेलले अङ्ग्रेजी, नेपाली र हिन्दीमा लेखेको। कुनै पास्टर वा मातृभाषीले जाँचेको छैन।",
      hi: "Worship Music Bible के लिए AI मॉडल ने अंग्रेज़ी, नेपाली और हिन्दी में लिखे हैं। किसी पास्टर या मातृभाषी ने इन्हें जाँचा नहीं है।",
    },
    url: "https://opensource.org/license/mit",
  },
  {
    name: {
      en: "OpenBible.info cross-references",
      ne: "OpenBible.info का सम्बन्धित खण्ड",
      hi: "OpenBible.info के संबंधित अंश",
    },
    licence: "CC BY",
    description: {
      en: "Cross references from www.openbible.info. The ten highest-voted links of each verse are kept.",
      ne: "www.openbible.info बाट लिइएका सम्बन्धित खण्ड। हरेक पदका सबैभन्दा धेरै मत पाएका दस खण्ड राखिएका छन्।",
      hi: "www.openbible.info से लिए गए संबंधित अंश। हर पद के सबसे अधिक वोट वाले दस अंश रखे गए हैं।",
    },
    url: "https://www.openbible.info",
  },
  {
    name: {
      en: "OpenBible.info topics",
      ne: "OpenBible.info का विषय",
      hi: "OpenBible.info के विषय",
    },
    licence: "CC BY",
    description: {
      en: "Topics from www.openbible.info/topics. The highest-ranked passages of each topic are kept.",
      ne: "www.openbible.info/topics बाट लिइएका विषय। हरेक विषयका सबैभन्दा माथिका खण्ड राखिएका छन्।",
      hi: "www.openbible.info/topics से लिए गए विषय। हर विषय के सबसे ऊपर के अंश रखे गए हैं।",
    },
    url: "https://www.openbible.info/topics",
  },
  {
    ...CC_BY_SA_TEXT,
    name: "Tyndale Open Study Notes",
    notice: "Tyndale Open Study Notes © 2019 Tyndale House Publishers.",
  },
  {
    ...CC_BY_SA_TEXT,
    name: "Aquifer Open Study Notes (Book Intro Summaries)",
    notice:
      "© 2026 Mission Mutual, adapted from Tyndale Open Study Notes © 2023 Tyndale House Publishers.",
  },
  {
    ...CC_BY_SA_TEXT,
    name: "Biblica Study Notes",
    notice: "Biblica Study Notes © 2023 Biblica Inc.; Hindi adaptation by Mission Mutual.",
    description: {
      en: "Book introductions are abridged. Converted to plain text, which is shared under the same licence.",
      ne: "पुस्तकका परिचय छोट्याइएका छन्। सादा पाठमा रूपान्तर गरी उही इजाजतपत्रअन्तर्गत बाँडिएको।",
      hi: "पुस्तकों के परिचय संक्षिप्त किए गए हैं। सादे पाठ में बदलकर उसी लाइसेंस के अंतर्गत साझा किया गया।",
    },
  },
  {
    ...CC_BY_SA_TEXT,
    name: "Biblica Bible Dictionary",
    notice: "Biblica Bible Dictionary © 2023 Biblica, Inc.; Hindi adaptation by Mission Mutual.",
  },
  {
    name: "Matthew Henry’s Concise Commentary",
    licence: PUBLIC_DOMAIN,
    description: {
      en: "By Matthew Henry. Converted from the CrossWire Bible Society’s module.",
      ne: "लेखक Matthew Henry। CrossWire Bible Society को मोड्युलबाट रूपान्तर गरिएको।",
      hi: "लेखक Matthew Henry। CrossWire Bible Society के मॉड्यूल से रूपांतरित।",
    },
    url: "https://ccel.org/ccel/h/henry/mhcc/cache/mhcc.txt",
  },
  {
    name: "Nave’s Topical Bible",
    licence: PUBLIC_DOMAIN,
    description: {
      en: "By Orville J. Nave. Converted from the CrossWire Bible Society’s module.",
      ne: "लेखक Orville J. Nave। CrossWire Bible Society को मोड्युलबाट रूपान्तर गरिएको।",
      hi: "लेखक Orville J. Nave। CrossWire Bible Society के मॉड्यूल से रूपांतरित।",
    },
    url: "https://ccel.org/ccel/n/nave/bible.xml",
  },
];
