/** Only a browser takes dropped files. */
export function DropIndicator(): null {
  return null;
}
