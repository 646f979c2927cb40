import { foldText } from "../search/fold-text";
import type { Chart, ChartSection } from "./chart";
import { getDirectiveValue } from "./chart-content";
import { getSectionName } from "./section-labels";

// oxfmt-ignore
const ORDER_ABBREVIATIONS = new Map(Object.entries({
  v: "verse", c: "chorus", ch: "chorus", b: "bridge", br: "bridge", p: "prechorus", pc: "prechorus",
  i: "intro", o: "outro", e: "ending", t: "tag",
}));

/** Bounds the length of a sung order. */
const MAX_SECTION_STANZA_COUNT = 20;

/** Returns a key under which `"Chorus"`, `"CHORUS 1 (2x)"` and `"C1"` are equal. */
function createLabelKey(label: string): string {
  const compactLabel = foldText(label).replace(/\([^()]*\)|[x×] ?\d$|[ -]\d[x×]$|[\s-]/g, "");
  const [, name = "", number = ""] = /^(\D*)([^]*)$/.exec(compactLabel)!;
  return (ORDER_ABBREVIATIONS.get(name) ?? name) + (number || "1");
}

export function hasPlayableLines(section: ChartSection): boolean {
  return section.lines.some(({ type }) => type === "lyric" || type === "literal");
}

/**
 * Returns, for each section, the index of the section that supplies its lines. A heading without
 * lines repeats the latest section with its label or, when unnumbered, the latest of its kind.
 */
export function resolveRepeats(sections: readonly ChartSection[]): number[] {
  const indexByLabel = new Map<string, number>();
  const indexByKind = new Map<string, number>();
  if (sections.every(hasPlayableLines)) return sections.map((_, index) => index);
  return sections.map((section, index) => {
    if (!section.kind) return index;
    const labelKey = createLabelKey(getSectionName(section));
    if (hasPlayableLines(section)) {
      indexByLabel.set(labelKey, index);
      indexByKind.set(section.kind, index);
      return index;
    }
    const latestOfKind = indexByKind.get(section.kind);
    if (!section.label) return latestOfKind ?? index;
    return (
      indexByLabel.get(labelKey) ??
      (section.kind === "chorus" && labelKey.endsWith("1") ? latestOfKind : null) ??
      index
    );
  });
}

/** Finds `name` by its label or, as OnSong abbreviates any label, by its first letters and number. */
function findLabelIndex(labelKeys: readonly string[], name: string): number {
  const index = labelKeys.indexOf(createLabelKey(name));
  const [, letters, number] = /^([a-z]{1,3})(\d*)$/.exec(foldText(name).trim()) ?? [];
  if (index >= 0 || !letters) return index;
  return labelKeys.findIndex(
    (key) => key.startsWith(letters) && key.replace(/^\D+/, "") === (number || "1"),
  );
}

/** Returns `index` and the unlabelled stanzas after it, which continue that section. */
function listSectionStanzas(sections: readonly ChartSection[], index: number): number[] {
  const indexes = [index];
  const endIndex = index + MAX_SECTION_STANZA_COUNT;
  for (
    let nextIndex = index + 1;
    nextIndex < endIndex && sections[nextIndex]?.kind === "";
    nextIndex++
  )
    if (hasPlayableLines(sections[nextIndex]!)) indexes.push(nextIndex);
  return indexes;
}

/**
 * Returns section indexes in the order of the `x_order` directive (`V1 C V2` or `Verse 1, Chorus`).
 * A name may also be a kind, as "Chorus" is for "Refrain". Unknown names are skipped. Without the
 * directive, or when most of its names are unknown, returns the written order.
 */
export function getSungOrder(chart: Pick<Chart, "directives" | "sections">): number[] {
  const order = getDirectiveValue(chart, "x_order") ?? "";
  const labelKeys = chart.sections.map((section) => createLabelKey(getSectionName(section)));
  const names = order.split(order.includes(",") ? "," : /\s+(?!\d)/).filter((name) => name.trim());
  const kindKeys = labelKeys.map((key, index) =>
    key.replace(/^\D+/, chart.sections[index]!.kind.replace("_", "")),
  );
  const indexes = names
    .map((name) => {
      const index = findLabelIndex(labelKeys, name);
      return index >= 0 ? index : kindKeys.indexOf(createLabelKey(name));
    })
    .filter((index) => index >= 0);
  const isUsable = indexes.length > 0 && indexes.length * 2 >= names.length;
  return isUsable
    ? indexes.flatMap((index) => listSectionStanzas(chart.sections, index))
    : chart.sections.map((_, index) => index);
}
