import type { I18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { createSetItemFields, type SetItemFields } from "@worship/core/sets/setlist";

const TEMPLATE_SEGMENTS = [
  { label: msg`Welcome`, minutes: 3 },
  { label: msg`Opening prayer`, minutes: 3 },
  { label: msg`Testimonies`, minutes: 10 },
  { label: msg`Announcements`, minutes: 4 },
  { label: msg`Offering`, minutes: 5 },
  { label: msg`Scripture reading`, minutes: 5 },
  { label: msg`Sermon`, minutes: 35 },
  { label: msg`Closing prayer`, minutes: 3 },
];

/** Returns the segments of a service from welcome to sermon, labelled in the interface language. */
export function createTemplateItems(i18n: I18n): SetItemFields[] {
  return TEMPLATE_SEGMENTS.map(({ label, minutes }) =>
    createSetItemFields({ type: "segment", label: i18n._(label), durationSec: minutes * 60 }),
  );
}
