import { expect, it } from "vitest";
import { createAnnotationLookup } from "./annotations";
import { decodeReference } from "./reference";

it.each([
  ["KJV", "JHN 3:16-18", "WEB", "JHN 3:17", 1],
  ["KJV", "JHN 3:16-18", "WEB", "JHN 3:19", 0],
  ["KJV", "ROM 16:25", "WEB", "ROM 14:24", 1],
  ["NPIULB", "3JN 1:15", "KJV", "3JN 1:14", 1],
  ["NPIULB", "3JN 1:15", "NPIULB", "3JN 1:14", 0],
])(
  "finds an annotation on %s %s at %s %s %i times",
  (translationId, ref, openTranslationId, verse, expectedCount) => {
    const findAnnotations = createAnnotationLookup([{ translationId, ref }], openTranslationId);
    expect(findAnnotations(decodeReference(verse))).toHaveLength(expectedCount);
  },
);
