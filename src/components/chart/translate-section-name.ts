import type { I18n, MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { getSectionName, type SectionHeading } from "@worship/core/chart/section-labels";

const SECTION_NAMES = new Map<string, MessageDescriptor>([
  ["verse", msg({ message: "Verse", context: "song section" })],
  ["chorus", msg`Chorus`],
  ["pre-chorus", msg`Pre-Chorus`],
  ["bridge", msg`Bridge`],
  ["intro", msg`Intro`],
  ["outro", msg`Outro`],
  ["instrumental", msg`Instrumental`],
]);

/** Returns a section's name with a standard English first word in the interface language. */
export function translateSectionName(i18n: I18n, section: SectionHeading): string {
  return getSectionName(section).replace(/^[a-z-]+/i, (word) => {
    const name = SECTION_NAMES.get(word.toLowerCase());
    return name ? i18n._(name) : word;
  });
}
