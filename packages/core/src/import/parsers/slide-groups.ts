import { parseSectionHeading } from "../../chart/section-labels";
import type { SourceSection } from "../song-format";
import { expandSectionCode } from "./section-codes";

/** Group names that say nothing about the part of the song. */
const GENERIC_GROUP_PATTERN = /^(?:|song|lyrics|group|blank|default|slides?|background)$/i;

/** Drops lines of punctuation alone, which slide authors use as spacers. */
function removeSpacerLines(text: string): string {
  return text.replace(/^ *['’`,._-][ '’`,._-]*$\n?/gm, "").trim();
}

/**
 * Converts one group of ProPresenter slides. Without a group name, a slide's label starts a section,
 * and a blank slide or a slide of more than two lines ends a stanza.
 */
export function convertSlideGroup(
  groupName: string,
  slides: readonly SourceSection[],
): SourceSection[] {
  if (!GENERIC_GROUP_PATTERN.test(groupName.trim())) {
    const text = slides
      .map((slide) => removeSpacerLines(slide.text))
      .filter(Boolean)
      .join("\n");
    return text ? [{ label: expandSectionCode(groupName), text }] : [];
  }
  const sections = [{ label: "", text: "" }];
  for (const slide of slides) {
    const label = expandSectionCode(slide.label);
    const text = removeSpacerLines(slide.text);
    if (text && parseSectionHeading(label)) sections.push({ label, text: "" });
    sections[sections.length - 1]!.text +=
      text.split("\n").length > 2 ? `${text}\n\n` : `${text}\n`;
  }
  return sections;
}
