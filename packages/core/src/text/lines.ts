/** Splits text at LF, CRLF, CR and the Unicode line and paragraph separators. */
export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\u2028\u2029]/);
}
