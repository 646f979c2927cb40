import type { Credit } from "@worship/core/content/credit";

export const credits: Credit[] = [
  {
    name: "Lora, Inter and Noto Sans Devanagari",
    notice: "© The Lora Project Authors, The Inter Project Authors and The Noto Project Authors.",
    licence: "SIL Open Font License 1.1",
    url: "https://openfontlicense.org",
  },
  {
    name: "Material Design Icons",
    notice: "By Pictogrammers.",
    licence: "Apache License 2.0",
    url: "https://pictogrammers.com",
  },
  {
    name: "Tesseract",
    notice: "Text recognition and its English, Nepali and Hindi language data.",
    licence: "Apache License 2.0",
    url: "https://github.com/tesseract-ocr",
  },
  {
    name: "PDF.js",
    notice: "By Mozilla and its contributors.",
    licence: "Apache License 2.0",
    url: "https://mozilla.github.io/pdf.js",
  },
  {
    name: "Worship Music Bible",
    notice:
      "The Nepali and Hindi interface text, the help and the glossary are model-written and unreviewed.",
    licence: "MIT License",
    url: "",
  },
];
