import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "hymnal",
    route: "/",
    title: {
      en: "Add or remove the hymnal",
      ne: "भजन पुस्तक थप्ने वा हटाउने",
      hi: "भजन पुस्तक जोड़ना या हटाना",
    },
    body: {
      en: "In the Library, tap + and then “Add public-domain hymnal”. You get well-known English hymns with chords on every verse, and need no connection. They are out of copyright, so you may sing, project and print them. Find one by its title, by a tag such as Communion, or by a number such as “Hymnal 12”.\n\nAn AI model wrote the chords and no musician has checked them, so play a hymn through before you lead it. You can edit it like any song. Adding the hymnal again brings back only the missing hymns and keeps your edits.\n\nTo take it out, tap + and then “Remove public-domain hymnal”. The app first tells you how many hymns will go and how many setlists use them. Hymns that you edited stay. Transposing or setting a capo is not an edit.",
      ne: "सङ्ग्रहमा + थिचेर “सार्वजनिक भजन पुस्तक थप्नुहोस्” छान्नुहोस्। हरेक पदमा कर्ड भएका चर्चित अङ्ग्रेजी भजनहरू इन्टरनेटबिनै थपिन्छन्। यिनमा प्रतिलिपि अधिकार लाग्दैन, त्यसैले गाउन, पर्दामा देखाउन र छाप्न पाइन्छ। शीर्षक, Communion जस्तो ट्याग वा “Hymnal 12” जस्तो नम्बरले खोज्नुहोस्।\n\nकर्डहरू एआई मोडेलले लेखेको हो र कुनै सङ्गीतकारले जाँचेका छैनन्, त्यसैले अगुवाइ गर्नुअघि एक पटक बजाएर हेर्नुहोस्। अरू गीतजस्तै सम्पादन गर्न मिल्छ। भजन पुस्तक फेरि थप्दा छुटेका भजन मात्र आउँछन् र तपाईंको सम्पादन रहन्छ।\n\nहटाउन + थिचेर “सार्वजनिक भजन पुस्तक हटाउनुहोस्” छान्नुहोस्। कति भजन हट्छन् र ती कति सेटलिस्टमा छन् भनी एपले पहिल्यै बताउँछ। तपाईंले सम्पादन गरेका भजन रहन्छन्। स्केल बदल्नु वा क्यापो लगाउनु सम्पादन होइन।",
      hi: "संग्रह में + दबाकर “सार्वजनिक भजन पुस्तक जोड़ें” चुनें। हर पद पर कॉर्ड वाले प्रसिद्ध अंग्रेज़ी भजन बिना इंटरनेट के जुड़ जाते हैं। इन पर कॉपीराइट नहीं है, इसलिए इन्हें गा सकते हैं, परदे पर दिखा सकते हैं और छाप सकते हैं। शीर्षक, Communion जैसे टैग या “Hymnal 12” जैसी संख्या से खोजें।\n\nकॉर्ड एआई मॉडल ने लिखे हैं और किसी संगीतकार ने नहीं जाँचे, इसलिए अगुवाई से पहले एक बार बजाकर देखें। दूसरे गीतों की तरह इन्हें संपादित कर सकते हैं। भजन पुस्तक दोबारा जोड़ने पर केवल छूटे हुए भजन आते हैं और आपके बदलाव बने रहते हैं।\n\nहटाने के लिए + दबाकर “सार्वजनिक भजन पुस्तक हटाएँ” चुनें। ऐप पहले बताता है कि कितने भजन हटेंगे और वे कितनी सेटलिस्ट में हैं। आपके संपादित भजन बने रहते हैं। स्केल बदलना या कैपो लगाना संपादन नहीं है।",
    },
    keywords: [
      "hymn",
      "hymnbook",
      "public domain",
      "copyright",
      "carol",
      "bhajan",
      "bhajan pustak",
    ],
  },
];
