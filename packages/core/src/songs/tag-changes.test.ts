import fc from "fast-check";
import * as v from "valibot";
import { expect, test } from "vitest";
import { applyTagChanges, tagChangesFormSchema } from "./tag-changes";

test.each([
  ["appends a new tag", ["बडादिन"], [], ["Hymn", "Easter", "बडादिन"]],
  ["does not repeat a tag in another case", ["hymn"], [], ["Hymn", "Easter"]],
  ["removes a tag in any case", [], ["EASTER"], ["Hymn"]],
  ["respells a tag that is both removed and added", ["HYMN"], ["Hymn"], ["Easter", "HYMN"]],
])("applyTagChanges %s", (_name, addedTags, removedTags, expected) => {
  expect(applyTagChanges(["Hymn", "Easter"], { addedTags, removedTags })).toEqual(expected);
});

test("typed tags never give a song a blank or repeated tag", () => {
  const typedText = fc.string({ unit: fc.constantFrom("a", "A", "क", " ", ",", ";") });
  fc.assert(
    fc.property(typedText, (addedTags) => {
      const changes = v.parse(tagChangesFormSchema, { addedTags, removedTags: [] });
      const tags = applyTagChanges(["a"], changes).map((tag) => tag.trim().toLowerCase());
      expect(tags).toEqual([...new Set(tags)].filter(Boolean));
    }),
  );
});
