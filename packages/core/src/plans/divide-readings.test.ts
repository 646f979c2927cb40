import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { PLAN_DEFINITIONS } from "@/content/plans/plan-definitions";
import { generatedContent } from "@/scripts/content/generated-content";
import { createBundledBible } from "../bible/bundled-bible";
import { clampReference } from "../bible/parse-reference";
import { readPassage } from "../bible/passage";
import { decodeReference, encodeReference, encodeVerseId } from "../bible/reference";
import { divideReadings } from "./divide-readings";
import { partitionEvenly } from "./partition-evenly";
import { loadPlanTemplates } from "./plan-template";

const bible = createBundledBible(generatedContent, "WEB");
const templates = await loadPlanTemplates(generatedContent);
const dividedPlans = PLAN_DEFINITIONS.filter(({ dayCount }) => dayCount).map((definition) => ({
  ...definition,
  days: templates.find(({ id }) => id === definition.id).days,
}));

async function readVerses(codes) {
  const passages = [];
  for (const code of codes) passages.push(await readPassage(bible, decodeReference(code)));
  return passages.flat();
}

describe("partitionEvenly", () => {
  it("keeps every item in order, in non-empty parts", () => {
    const item = fc.record({
      weight: fc.integer({ min: 1, max: 10_000 }),
      cutPenalty: fc.constantFrom(0, 0.3),
    });
    fc.assert(
      fc.property(
        fc.array(item, { maxLength: 300, size: "max" }),
        fc.integer({ min: 1, max: 200 }),
        (items, partCount) => {
          const parts = partitionEvenly(items, partCount);
          expect(parts.flat()).toEqual(items);
          expect(parts.filter((part) => part.length > 0)).toHaveLength(
            Math.min(partCount, items.length),
          );
        },
      ),
    );
  });

  it.each([0, 1.5, NaN])("rejects a partCount of %d", (partCount) => {
    expect(() => partitionEvenly([], partCount)).toThrow(RangeError);
  });
});

describe("divideReadings", () => {
  it("keeps chapters of similar length whole", async () => {
    expect(await divideReadings(bible, [decodeReference("PHP 1-4")], 4)).toEqual([
      ["PHP 1"],
      ["PHP 2"],
      ["PHP 3"],
      ["PHP 4"],
    ]);
  });

  it("divides Psalm 119 between its stanzas", async () => {
    expect(await divideReadings(bible, [decodeReference("PSA 119")], 2)).toEqual([
      ["PSA 119:1-88"],
      ["PSA 119:89-176"],
    ]);
  });
});

describe("plan templates", () => {
  it("offers at least eight plans, from a week to a year", () => {
    const dayCounts = templates.map(({ days }) => days.length);
    expect(dayCounts.length).toBeGreaterThanOrEqual(8);
    expect([Math.min(...dayCounts), Math.max(...dayCounts)]).toEqual([7, 365]);
  });

  it("holds only passages that exist", () => {
    const codes = templates.flatMap(({ days }) => days.flat());
    expect(codes.map((code) => encodeReference(clampReference(decodeReference(code))))).toEqual(
      codes,
    );
  });

  it.each(dividedPlans)("reads every verse of $id once, in order", async ({ passages, days }) => {
    const expectedIds = (await readVerses(passages)).map(encodeVerseId);
    expect((await readVerses(days.flat())).map(encodeVerseId)).toEqual(expectedIds);
  });

  it.each(dividedPlans)("keeps each day of $id within 25% of the mean length", async ({ days }) => {
    const lengths = [];
    for (const readings of days)
      lengths.push((await readVerses(readings)).map(({ text }) => text).join("").length);
    const meanLength = lengths.reduce((sum, length) => sum + length) / lengths.length;
    expect(Math.min(...lengths) / meanLength).toBeGreaterThan(0.75);
    expect(Math.max(...lengths) / meanLength).toBeLessThan(1.25);
  });
});
