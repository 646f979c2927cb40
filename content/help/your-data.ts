import type { HelpTopic } from "@worship/core/help/help-topic";

export const topics: HelpTopic[] = [
  {
    id: "backup-restore",
    route: "/settings/backup",
    title: {
      en: "Back up, restore or move to a new phone",
      ne: "ब्याकअप, पुनर्स्थापना वा नयाँ फोनमा सार्ने",
      hi: "बैकअप, बहाली या नए फ़ोन में ले जाना",
    },
    body: {
      en: "In Settings, open Backup and restore and tap Back up now. Choose a folder in your own cloud storage, such as Google Drive or iCloud Drive, and the app backs up there daily while it has access. A passphrase is optional.\n\nOn the new phone, choose the backup file on the same screen. You see what is inside first. Restoring deletes nothing, and if a song differs, both versions are kept.",
      ne: "सेटिङमा “ब्याकअप र पुनर्स्थापना” खोलेर “अहिले ब्याकअप गर्नुहोस्” थिच्नुहोस्। Google Drive वा iCloud Drive जस्तो आफ्नै भण्डारको फोल्डर छान्नुभयो भने पहुँच भएसम्म दैनिक ब्याकअप हुन्छ। पासफ्रेज ऐच्छिक हो।\n\nनयाँ फोनमा त्यही स्क्रिनबाट ब्याकअप फाइल छान्नुहोस्। पहिले भित्र के छ देखिन्छ। पुनर्स्थापनाले केही मेट्दैन, र गीत फरक भए दुवै संस्करण राखिन्छन्।",
      hi: "सेटिंग में “बैकअप और बहाली” खोलकर “अभी बैकअप लें” दबाएँ। Google Drive या iCloud Drive जैसे अपने भंडार का फ़ोल्डर चुनने पर, पहुँच रहने तक रोज़ बैकअप होता है। पासफ़्रेज़ वैकल्पिक है।\n\nनए फ़ोन में उसी स्क्रीन से बैकअप फ़ाइल चुनें। पहले दिखता है कि उसमें क्या है। बहाली कुछ नहीं मिटाती, और गीत अलग हो तो दोनों रूप रखे जाते हैं।",
    },
    keywords: ["backup", "transfer", "lost phone", "drive", "icloud", "password", "save library"],
  },
  {
    id: "privacy-delete",
    route: "/settings/privacy",
    title: {
      en: "Privacy and deleting your data",
      ne: "गोपनीयता र डेटा मेट्ने",
      hi: "निजता और डेटा मिटाना",
    },
    body: {
      en: "The app needs no account, and has no ads or tracking. It works offline, and what you make stays on your device. The Privacy page lists each time that it uses the internet.\n\n“Delete my data” in Settings removes everything except your backup files.",
      ne: "एपलाई खाता चाहिँदैन, र यसमा विज्ञापन वा ट्र्याकिङ छैन। यो इन्टरनेटबिना चल्छ, र तपाईंले बनाएका कुरा उपकरणमै रहन्छन्। इन्टरनेट कहिले चल्छ भन्ने गोपनीयता पेजमा छ।\n\nसेटिङको “मेरो डेटा मेट्नुहोस्” ले ब्याकअप फाइलबाहेक सबै हटाउँछ।",
      hi: "ऐप को खाते की ज़रूरत नहीं, और इसमें विज्ञापन या ट्रैकिंग नहीं है। यह बिना इंटरनेट चलता है, और आपकी बनाई चीज़ें डिवाइस पर रहती हैं। इंटरनेट कब इस्तेमाल होता है, यह निजता पेज पर है।\n\nसेटिंग का “मेरा डेटा मिटाएँ” बैकअप फ़ाइलों को छोड़कर सब हटा देता है।",
    },
    keywords: ["sign in", "login", "erase", "reset", "private"],
  },
  {
    id: "translate-lyrics",
    route: "/",
    title: {
      en: "Translate or romanise lyrics",
      ne: "गीत अनुवाद गर्ने वा रोमनमा लेख्ने",
      hi: "बोल का अनुवाद या रोमन लिपि",
    },
    body: {
      en: "In a song's menu, choose Translate lyrics. Your device translates into up to 20 languages, and each shows whether it is ready or needs a download. No device translates Nepali: type it in, or ask the cloud assistant. Paste all lines fills every box from text that you copied. Devanagari can always be romanised.\n\nCheck the lines and save. They appear under the original, and can be projected as the second language.",
      ne: "गीतको मेनुमा “गीत अनुवाद गर्नुहोस्” छान्नुहोस्। उपकरणले २० भाषासम्म अनुवाद गर्छ, र कुन तयार छ वा डाउनलोड चाहिन्छ देखाउँछ। नेपाली कुनै उपकरणले अनुवाद गर्दैन: आफैँ लेख्नुहोस् वा क्लाउड सहायकलाई सोध्नुहोस्। “सबै हरफ टाँस्नुहोस्” ले कपी गरेको पाठबाट सबै कोठा भर्छ। देवनागरीलाई सधैँ रोमनमा देखाउन सकिन्छ।\n\nहरफ जाँचेर सेभ गर्नुहोस्। ती मूल हरफमुनि देखिन्छन् र दोस्रो भाषाका रूपमा पर्दामा देखाउन मिल्छ।",
      hi: "गीत के मेनू में “बोल का अनुवाद” चुनें। डिवाइस 20 भाषाओं तक अनुवाद करता है, और दिखाता है कि कौन तैयार है या किसे डाउनलोड करना है। नेपाली का अनुवाद कोई डिवाइस नहीं करता: खुद लिखें या क्लाउड सहायक से पूछें। “सभी पंक्तियाँ चिपकाएँ” कॉपी किए पाठ से सारे खाने भरता है। देवनागरी को हमेशा रोमन में दिखाया जा सकता है।\n\nपंक्तियाँ जाँचकर सहेजें। वे मूल के नीचे दिखती हैं और दूसरी भाषा के रूप में पर्दे पर दिखाई जा सकती हैं।",
    },
    keywords: ["translation", "bilingual", "roman", "transliterate", "anuwad", "anuvad"],
  },
  {
    id: "song-usage",
    route: "/settings/usage",
    title: {
      en: "Song history and licence reports",
      ne: "गीतको इतिहास र इजाजतपत्र प्रतिवेदन",
      hi: "गीत का इतिहास और लाइसेंस रिपोर्ट",
    },
    body: {
      en: "Below a song's chart you can see when it was last sung and how often, counted from your dated services. For a CCLI report, open Song usage in Settings, choose the dates and tap Export CSV.",
      ne: "गीतको चार्टमुनि त्यो पछिल्लो पटक कहिले र कति पटक गाइयो देखिन्छ; यो मिति भएका सङ्गतिबाट गनिन्छ। CCLI प्रतिवेदनका लागि सेटिङमा “गीतको प्रयोग” खोलेर मिति छान्नुहोस् र CSV निकाल्नुहोस्।",
      hi: "गीत के चार्ट के नीचे दिखता है कि वह पिछली बार कब और कितनी बार गाया गया; यह तारीख़ वाली सभाओं से गिना जाता है। CCLI रिपोर्ट के लिए सेटिंग में “गीतों का उपयोग” खोलकर तारीख़ें चुनें और CSV निर्यात करें।",
    },
    keywords: ["license", "copyright", "spreadsheet", "statistics"],
  },
];
