import { type BookCode, BOOKS, getBook } from "@worship/core/bible/books";
import type { PlanDefinition } from "@worship/core/plans/plan-template";

function listWholeBooks(firstBook: BookCode, lastBook: BookCode): string[] {
  return BOOKS.slice(getBook(firstBook).number - 1, getBook(lastBook).number).map(
    ({ code, verseCounts }) => `${code} 1-${verseCounts.length}`,
  );
}

function listChapters(book: BookCode): string[] {
  return getBook(book).verseCounts.map((_, index) => `${book} ${index + 1}`);
}

export const PLAN_DEFINITIONS: readonly PlanDefinition[] = [
  {
    id: "peace",
    title: { en: "A week of peace", ne: "शान्तिको एक हप्ता", hi: "शान्ति का एक सप्ताह" },
    description: {
      en: "Seven short readings for anxious days.",
      ne: "चिन्ताका दिनका लागि सात छोटा खण्ड।",
      hi: "चिन्ता के दिनों के लिए सात छोटे पाठ।",
    },
    passages: [
      "PSA 23",
      "MAT 6:25-34",
      "PSA 46",
      "JHN 14:15-27",
      "ISA 43:1-7",
      "PHP 4:4-13",
      "ROM 8:31-39",
    ],
  },
  {
    id: "mark",
    title: { en: "Mark in a week", ne: "एक हप्तामा मर्कूस", hi: "एक सप्ताह में मरकुस" },
    description: {
      en: "The shortest Gospel, from the Jordan to the empty tomb.",
      ne: "यर्दनदेखि रित्तो चिहानसम्म, सबैभन्दा छोटो सुसमाचार।",
      hi: "यरदन से खाली कब्र तक, सबसे छोटा सुसमाचार।",
    },
    passages: ["MRK 1-16"],
    dayCount: 7,
  },
  {
    id: "holy-week",
    title: {
      en: "To the cross and the empty tomb",
      ne: "क्रूस र रित्तो चिहानसम्म",
      hi: "क्रूस और खाली कब्र तक",
    },
    description: {
      en: "Walk with Jesus from Palm Sunday to Easter morning.",
      ne: "खजूरको आइतबारदेखि पुनरुत्थानको बिहानसम्म येशूसँग हिँड्नुहोस्।",
      hi: "खजूर के रविवार से पुनरुत्थान की सुबह तक यीशु के साथ चलें।",
    },
    passages: [
      "LUK 19:28-48",
      "MRK 11:12-33",
      "MRK 12:28-44",
      "MRK 14:1-21",
      "MRK 14:22-50",
      "JHN 19:16-37",
      "MAT 27:55-66",
      "JHN 20:1-23",
    ],
  },
  {
    id: "christmas",
    title: { en: "The road to Bethlehem", ne: "बेथलेहेमको बाटो", hi: "बैतलहम की राह" },
    description: {
      en: "The prophets’ promises and the story of Jesus’ birth.",
      ne: "अगमवक्ताहरूका प्रतिज्ञा र येशूको जन्मको कथा।",
      hi: "भविष्यद्वक्ताओं की प्रतिज्ञाएँ और यीशु के जन्म की कहानी।",
    },
    passages: [
      "ISA 9:1-7",
      "ISA 11:1-10",
      "ISA 40:1-11",
      "LUK 1:5-25",
      "LUK 1:26-38",
      "LUK 1:39-56",
      "LUK 1:57-80",
      "MAT 1:18-25",
      "LUK 2:1-20",
      "LUK 2:21-38",
      "MAT 2:1-12",
      "JHN 1:1-18",
    ],
  },
  {
    id: "worship",
    title: { en: "The heart of a worshipper", ne: "आराधकको हृदय", hi: "आराधक का हृदय" },
    description: {
      en: "Two weeks on why and how God’s people sing, for a worship team to read together.",
      ne: "परमेश्वरका जन किन र कसरी गाउँछन् भन्नेबारे आराधना टोलीले सँगै पढ्ने दुई हप्ता।",
      hi: "परमेश्वर के लोग क्यों और कैसे गाते हैं, इस पर आराधना टीम के साथ पढ़ने के दो सप्ताह।",
    },
    passages: [
      "PSA 95",
      "EXO 15:1-13",
      "1CH 16:23-36",
      "2CH 5:7-14",
      "2CH 20:14-22",
      "PSA 51",
      "ISA 6:1-8",
      "AMO 5:14-24",
      "PSA 103",
      "JHN 4:13-26",
      "ACT 16:22-34",
      "ROM 12:1-13",
      "COL 3:5-17",
      "REV 5",
    ],
  },
  {
    id: "acts",
    title: { en: "The first church", ne: "पहिलो मण्डली", hi: "पहली कलीसिया" },
    description: {
      en: "Follow the good news from Jerusalem to Rome in the book of Acts.",
      ne: "प्रेरितको पुस्तकमा यरूशलेमदेखि रोमसम्म सुसमाचारको यात्रा।",
      hi: "प्रेरितों के काम में यरूशलेम से रोम तक सुसमाचार की यात्रा।",
    },
    passages: ["ACT 1-28"],
    dayCount: 14,
  },
  {
    id: "john",
    title: { en: "Meet Jesus in John", ne: "यूहन्नामा येशूलाई चिन्नुहोस्", hi: "यूहन्ना में यीशु से मिलें" },
    description: {
      en: "About a chapter a day. A good place to begin if the Bible is new to you.",
      ne: "दिनको करिब एक अध्याय। बाइबल नयाँ लाग्छ भने यहीँबाट सुरु गर्नुहोस्।",
      hi: "रोज़ लगभग एक अध्याय। बाइबल आपके लिए नई है तो यहीं से शुरू करें।",
    },
    passages: ["JHN 1-21"],
    dayCount: 21,
  },
  {
    id: "genesis",
    title: { en: "In the beginning", ne: "आदिमा", hi: "आदि में" },
    description: {
      en: "Genesis, from creation to Joseph in Egypt.",
      ne: "सृष्टिदेखि मिश्रमा योसेफसम्म, उत्पत्तिको पुस्तक।",
      hi: "सृष्टि से मिस्र में यूसुफ तक, उत्पत्ति की पुस्तक।",
    },
    passages: ["GEN 1-50"],
    dayCount: 21,
  },
  {
    id: "psalms",
    title: { en: "The Psalms in a month", ne: "एक महिनामा भजनसंग्रह", hi: "एक महीने में भजन संहिता" },
    description: {
      en: "All 150 songs of the Bible’s own hymnbook.",
      ne: "बाइबलकै भजन पुस्तकका सबै १५० गीत।",
      hi: "बाइबल की अपनी गीत-पुस्तक के सभी 150 भजन।",
    },
    passages: ["PSA 1-150"],
    dayCount: 30,
  },
  {
    id: "proverbs",
    title: { en: "A month of Proverbs", ne: "हितोपदेशको एक महिना", hi: "नीतिवचन का एक महीना" },
    description: {
      en: "A chapter a day of wisdom for words, work, money and family.",
      ne: "बोली, काम, पैसा र परिवारबारे बुद्धिको दिनको एक अध्याय।",
      hi: "बोली, काम, धन और परिवार के लिए बुद्धि का रोज़ एक अध्याय।",
    },
    passages: listChapters("PRO"),
  },
  {
    id: "gospels",
    title: { en: "The four Gospels", ne: "चार सुसमाचार", hi: "चार सुसमाचार" },
    description: {
      en: "The life of Jesus as Matthew, Mark, Luke and John tell it.",
      ne: "मत्ती, मर्कूस, लूका र यूहन्नाले बताएको येशूको जीवन।",
      hi: "मत्ती, मरकुस, लूका और यूहन्ना के शब्दों में यीशु का जीवन।",
    },
    passages: listWholeBooks("MAT", "JHN"),
    dayCount: 40,
  },
  {
    id: "new-testament",
    title: { en: "The New Testament", ne: "नयाँ करार", hi: "नया नियम" },
    description: {
      en: "From Matthew to Revelation in three months.",
      ne: "तीन महिनामा मत्तीदेखि प्रकाशसम्म।",
      hi: "तीन महीनों में मत्ती से प्रकाशितवाक्य तक।",
    },
    passages: listWholeBooks("MAT", "REV"),
    dayCount: 90,
  },
  {
    id: "whole-bible",
    title: { en: "The Bible in a year", ne: "एक वर्षमा बाइबल", hi: "एक साल में बाइबल" },
    description: {
      en: "From Genesis to Revelation, in days of about the same length.",
      ne: "उत्पत्तिदेखि प्रकाशसम्म, हरेक दिन लगभग उत्तिकै पढाइ।",
      hi: "उत्पत्ति से प्रकाशितवाक्य तक, हर दिन लगभग बराबर पाठ।",
    },
    passages: listWholeBooks("GEN", "REV"),
    dayCount: 365,
  },
];
