import { containsDevanagari } from "../text/devanagari";
import { transliterateDevanagari } from "../text/romanize";

// oxfmt-ignore
const SPELLING_VARIANTS: Record<string, string> = {
  ee: "i", oo: "u", ou: "au", v: "b", w: "b", f: "p", z: "j", q: "k", x: "c",
};

/**
 * Returns a loose sound key shared by a Devanagari term and its usual romanisations:
 * धन्यवाद, `dhanyabad` and `dhanyawaad` all give `"dnybd"`. `term` must be folded.
 */
export function createPhoneticKey(term: string): string {
  const latinTerm = containsDevanagari(term) ? transliterateDevanagari(term) : term;
  return latinTerm
    .replace(/ee|oo|ou|[vwfzqx]/g, (variant) => SPELLING_VARIANTS[variant]!)
    // Aspiration, nasalisation before a consonant and the vowel "a" are typed inconsistently.
    .replace(/([^aeiou])h+/g, "$1")
    .replace(/(?!^)(?:n(?=[bcdgjklmpst])|m(?=[bp])|a)/g, "")
    .replace(/([a-z])\1+/g, "$1");
}
