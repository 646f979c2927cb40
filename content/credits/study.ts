const CC_BY_SA = {
  licence: "CC BY-SA 4.0",
  url: "https://creativecommons.org/licenses/by-sa/4.0/",
};
const CHANGES = "Converted to plain text, which is shared under the same licence.";

export const credits: { name: string; notice: string; licence: string; url: string }[] = [
  {
    name: "Chapter summaries, reflections and Manna topics",
    notice:
      "Written for Worship Music Bible by an AI model, in English, Nepali and Hindi. No pastor or native speaker has reviewed them.",
    licence: "MIT",
    url: "https://opensource.org/license/mit",
  },
  {
    name: "OpenBible.info cross-references",
    notice:
      "Cross references from www.openbible.info. The ten highest-voted links of each verse are kept.",
    licence: "CC BY",
    url: "https://www.openbible.info",
  },
  {
    name: "OpenBible.info topics",
    notice:
      "Topics from www.openbible.info/topics. The highest-ranked passages of each topic are kept.",
    licence: "CC BY",
    url: "https://www.openbible.info/topics",
  },
  {
    name: "Tyndale Open Study Notes",
    notice: `Tyndale Open Study Notes © 2019 Tyndale House Publishers. ${CHANGES}`,
    ...CC_BY_SA,
  },
  {
    name: "Aquifer Open Study Notes (Book Intro Summaries)",
    notice: `© 2026 Mission Mutual, adapted from Tyndale Open Study Notes © 2023 Tyndale House Publishers. ${CHANGES}`,
    ...CC_BY_SA,
  },
  {
    name: "Biblica Study Notes",
    notice: `Biblica Study Notes © 2023 Biblica Inc.; Hindi adaptation by Mission Mutual. Book introductions are abridged. ${CHANGES}`,
    ...CC_BY_SA,
  },
  {
    name: "Biblica Bible Dictionary",
    notice: `Biblica Bible Dictionary © 2023 Biblica, Inc.; Hindi adaptation by Mission Mutual. ${CHANGES}`,
    ...CC_BY_SA,
  },
  {
    name: "Matthew Henry’s Concise Commentary",
    notice: "By Matthew Henry. Converted from the CrossWire Bible Society’s module.",
    licence: "Public domain",
    url: "https://ccel.org/ccel/h/henry/mhcc/cache/mhcc.txt",
  },
  {
    name: "Nave’s Topical Bible",
    notice: "By Orville J. Nave. Converted from the CrossWire Bible Society’s module.",
    licence: "Public domain",
    url: "https://ccel.org/ccel/n/nave/bible.xml",
  },
];
