/** The languages that phones commonly have a voice for. */
// oxfmt-ignore
const TWO_LETTER_CODES = new Map(Object.entries({
  afr: "af", amh: "am", ara: "ar", arb: "ar", asm: "as", ben: "bn", bod: "bo", bul: "bg", ces: "cs",
  cmn: "zh", dan: "da", deu: "de", ell: "el", eng: "en", fas: "fa", fin: "fi", fra: "fr", guj: "gu",
  heb: "he", hin: "hi", hrv: "hr", hun: "hu", ind: "id", ita: "it", jpn: "ja", kan: "kn", khm: "km",
  kor: "ko", mal: "ml", mar: "mr", mya: "my", nep: "ne", nld: "nl", nob: "nb", npi: "ne", ory: "or",
  pan: "pa", pes: "fa", pol: "pl", por: "pt", ron: "ro", rus: "ru", sin: "si", slk: "sk", spa: "es",
  srp: "sr", swe: "sv", swh: "sw", tam: "ta", tel: "te", tha: "th", tur: "tr", ukr: "uk", urd: "ur",
  vie: "vi", zho: "zh", zlm: "ms",
}));

/** Returns the BCP 47 language of an ISO 639-3 code or a locale: `"npi"` and `"ne_NP"` give `"ne"`. */
export function normalizeLanguageCode(code: string): string {
  const [language = ""] = code.toLowerCase().split(/[-_]/);
  return TWO_LETTER_CODES.get(language) ?? language;
}
