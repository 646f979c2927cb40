export const credits: { name: string; notice: string; licence: string; url: string }[] = [
  {
    name: "Public-domain hymnal",
    notice:
      "The words and tunes were published before 1927, and every known author, translator and composer died more than 70 years ago. Each hymn names them below its chart. The words and dates were written down by an AI model and have not been checked against a printed hymnal.",
    licence: "Public domain",
    url: "",
  },
  {
    name: "Hymnal chords",
    notice:
      "The chords, keys, tempos, themes and scripture references are model-written for this app. No musician has reviewed them.",
    licence: "MIT",
    url: "",
  },
];
