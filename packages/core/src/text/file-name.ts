/** Devanagari takes three bytes a character, and file systems allow 255 bytes. */
const MAX_STEM_LENGTH = 60;

/** Returns `name`, with its extension, in a form that every file system and file URI accepts. */
export function sanitizeFileName(name: string): string {
  const extension = /\.\w{1,10}$/.exec(name)?.[0] ?? "";
  const stem = name
    .slice(0, name.length - extension.length)
    .replace(/[\u0000-\u001F<>:"/\\|?*#%[\]{}^`]/g, " ")
    .replace(/^[\s.]+/, "")
    .replace(/\s+/g, " ");
  return ([...stem].slice(0, MAX_STEM_LENGTH).join("").trim() || "untitled") + extension;
}
