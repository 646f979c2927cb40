// oxfmt-ignore
const CONSONANTS: Record<string, string> = {
  क: "k", ख: "kh", ग: "g", घ: "gh", ङ: "n", च: "ch", छ: "chh", ज: "j", झ: "jh", ञ: "n",
  ट: "t", ठ: "th", ड: "d", ढ: "dh", ण: "n", त: "t", थ: "th", द: "d", ध: "dh", न: "n",
  प: "p", फ: "ph", ब: "b", भ: "bh", म: "m", य: "y", र: "r", ऱ: "r", ल: "l", ळ: "l", व: "v",
  श: "sh", ष: "sh", स: "s", ह: "h",
};

// oxfmt-ignore
const VOWEL_SIGNS: Record<string, string> = {
  "ा": "aa", "ि": "i", "ी": "i", "ु": "u", "ू": "u", "ृ": "ri", "े": "e", "ै": "ai",
  "ो": "o", "ौ": "au", "ॅ": "e", "ॉ": "o", "्": "",
};

// oxfmt-ignore
const OTHER_CHARACTERS: Record<string, string> = {
  अ: "a", आ: "aa", इ: "i", ई: "i", उ: "u", ऊ: "u", ऋ: "ri", ए: "e", ऐ: "ai", ओ: "o", औ: "au",
  ऑ: "o", "ं": "n", "ँ": "n", "ः": "", "।": ".", "॥": ".", "ऽ": "",
};

/** Transliterates Devanagari letter by letter, keeping every inherent vowel: `"dhanyavaada"`. */
export function transliterateDevanagari(text: string): string {
  const letters = text
    .normalize("NFC")
    .replace(/\u093C|\u200C|\u200D/g, "")
    .replace(/ज्ञ/g, "ग्य");
  let result = "";
  for (let index = 0; index < letters.length; index++) {
    const letter = letters.charAt(index);
    const consonant = CONSONANTS[letter];
    if (consonant === undefined) {
      result += VOWEL_SIGNS[letter] ?? OTHER_CHARACTERS[letter] ?? letter;
    } else {
      result += letters.charAt(index + 1) in VOWEL_SIGNS ? consonant : `${consonant}a`;
    }
  }
  return result;
}
