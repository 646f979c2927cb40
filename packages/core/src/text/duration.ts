import { convertDigitsToAscii } from "./devanagari";

/** Parses `"4:30"`, `"1:05:00"` or whole minutes such as `"5"` to seconds. Returns null otherwise. */
export function parseDuration(text: string): number | null {
  const asciiText = convertDigitsToAscii(text.trim());
  if (!/^\d{1,4}(:[0-5]\d){0,2}$/.test(asciiText)) return null;
  if (!asciiText.includes(":")) return Number(asciiText) * 60;
  return asciiText.split(":").reduce((seconds, part) => seconds * 60 + Number(part), 0);
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

/** Formats seconds as `"4:30"`, or as `"1:05:00"` from one hour. */
export function formatDuration(totalSeconds: number): string {
  const roundedSeconds = Math.round(totalSeconds);
  const hours = Math.floor(roundedSeconds / 3600);
  const minutes = Math.floor(roundedSeconds / 60) % 60;
  const seconds = padTwoDigits(roundedSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
