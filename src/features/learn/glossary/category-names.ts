import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { GlossaryCategory } from "@worship/core/learn/glossary";

export const CATEGORY_NAMES: Record<GlossaryCategory, MessageDescriptor> = {
  theory: msg`Theory`,
  chords: msg`Chords`,
  rhythm: msg`Rhythm`,
  playing: msg`Playing and singing`,
  worship: msg`Worship`,
  sound: msg`Sound system`,
};
