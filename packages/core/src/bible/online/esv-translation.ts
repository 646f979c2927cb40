import type { Translation } from "../bible";

export const ESV_TRANSLATION: Translation = {
  id: "ESV",
  name: "English Standard Version",
  abbreviation: "ESV",
  lang: "en",
  languageName: "English",
  direction: "ltr",
  storage: "keyed",
  notice:
    "Scripture quotations are from the ESV® Bible (The Holy Bible, English Standard Version®), © 2001 by Crossway, a publishing ministry of Good News Publishers. Used by permission. All rights reserved.",
  licenceUrl: "https://www.esv.org",
};
