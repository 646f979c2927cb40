/** Trims each line of `text` and removes the blank ones. */
export function trimLines(text: string): string {
  return text
    .split("\n")
    .map((line) => line.trim())
    .filter(Boolean)
    .join("\n");
}
