/** Rewrites a hymnbook's repeat marks, "[: words :]", as "/: words :/", because brackets hold chords. */
export function replaceRepeatBrackets(text: string): string {
  if (!text.includes("[:") || !text.includes(":]")) return text;
  return text.replace(/\[:(?![|\]])/g, "/:").replace(/:\](?<!\[[^\]\n]{0,40}:\])/g, ":/");
}
