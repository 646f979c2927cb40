/** Splits a comma- or semicolon-separated list, dropping blanks and case-insensitive duplicates. */
export function parseCommaList(text: string): string[] {
  const entries = new Map<string, string>();
  for (const rawEntry of text.split(/[,;\n]/)) {
    const entry = rawEntry.trim();
    if (entry && !entries.has(entry.toLowerCase())) entries.set(entry.toLowerCase(), entry);
  }
  return [...entries.values()];
}
