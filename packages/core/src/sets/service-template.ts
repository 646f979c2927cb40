import type { LocalizedText, UiLanguage } from "../text/ui-language";
import { createSetItemFields, type SetItemFields, type SetItemType } from "./setlist";

type LabelledItem = Pick<SetItemFields, "type" | "label">;

// Stored services are recognised by these labels, so they must not change.
const OPENING_PRAYER = { en: "Opening prayer", ne: "सुरुको प्रार्थना", hi: "आरंभिक प्रार्थना" };
const SCRIPTURE_READING = { en: "Scripture reading", ne: "बाइबल पाठ", hi: "बाइबल पाठ" };
const CLOSING_PRAYER = { en: "Closing prayer", ne: "समापन प्रार्थना", hi: "समापन प्रार्थना" };

const TEMPLATE_SEGMENTS: readonly { label: LocalizedText; minutes: number }[] = [
  { label: { en: "Welcome", ne: "स्वागत", hi: "स्वागत" }, minutes: 3 },
  { label: OPENING_PRAYER, minutes: 3 },
  { label: { en: "Testimonies", ne: "गवाही", hi: "गवाहियाँ" }, minutes: 10 },
  { label: { en: "Announcements", ne: "सूचना", hi: "सूचनाएँ" }, minutes: 4 },
  { label: { en: "Offering", ne: "भेटी", hi: "भेंट" }, minutes: 5 },
  { label: SCRIPTURE_READING, minutes: 5 },
  { label: { en: "Sermon", ne: "वचन", hi: "उपदेश" }, minutes: 35 },
  { label: CLOSING_PRAYER, minutes: 3 },
];

/** Returns the segments of a service from welcome to sermon, labelled in `language`. */
export function createTemplateItems(language: UiLanguage): SetItemFields[] {
  return TEMPLATE_SEGMENTS.map(({ label, minutes }) =>
    createSetItemFields({ type: "segment", label: label[language], durationSec: minutes * 60 }),
  );
}

function findSegmentIndex(items: readonly LabelledItem[], segmentLabel: LocalizedText): number {
  const labels = Object.values(segmentLabel);
  return items.findIndex(({ type, label }) => type === "segment" && labels.includes(label));
}

/**
 * Returns the default index for a new item of `type`. When `items` has the template's closing
 * prayer, songs follow the opening prayer, verses follow the scripture reading, and anything else
 * precedes the closing prayer. In any other service the item is last.
 */
export function findInsertionIndex(items: readonly LabelledItem[], type: SetItemType): number {
  const closingIndex = findSegmentIndex(items, CLOSING_PRAYER);
  if (closingIndex < 0) return items.length;
  if (type === "segment") return closingIndex;
  const segmentIndex = findSegmentIndex(
    items,
    type === "song" ? OPENING_PRAYER : SCRIPTURE_READING,
  );
  if (segmentIndex < 0) return closingIndex;
  const nextSegmentIndex = items.findIndex(
    (item, index) => index > segmentIndex && item.type === "segment",
  );
  return nextSegmentIndex < 0 ? items.length : nextSegmentIndex;
}

/** Returns `items` with `newItems` inserted together at `index`, or at the first one's default index. */
export function insertItems<Item extends LabelledItem>(
  items: readonly Item[],
  newItems: readonly Item[],
  index?: number,
): Item[] {
  const insertionIndex = index ?? findInsertionIndex(items, newItems[0]?.type ?? "segment");
  return [...items.slice(0, insertionIndex), ...newItems, ...items.slice(insertionIndex)];
}
