import fc from "fast-check";
import { expect, test } from "vitest";
import { readTranslation, writeTranslation } from "./lyric-translation";
import { romanizeLyrics } from "./romanize-lyrics";

const BODY = "A[G]mazing grace\n[C] [D]\nA[Em]mazing grace";

function translateBody(translation) {
  return writeTranslation(BODY, {
    language: "es",
    isMachineMade: true,
    lines: [{ original: "Amazing grace", translation }],
  });
}

test("a repeated line is listed once and a chord-only line never", () => {
  expect(readTranslation(BODY).lines).toEqual([{ original: "Amazing grace", translation: "" }]);
});

test("a translation is written under every occurrence of its line", () => {
  expect(
    translateBody("Sublime gracia").match(/grace\n\{x_translation: Sublime gracia\}/g),
  ).toHaveLength(2);
});

test("a written translation reads back with its language and origin", () => {
  expect(readTranslation(translateBody("Sublime gracia"))).toEqual({
    language: "es",
    isMachineMade: true,
    lines: [{ original: "Amazing grace", translation: "Sublime gracia" }],
  });
});

test("removing any translation gives back the original body", () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom("a", "\n", "{", "}", "[G]", " ") }),
      (translation) => {
        expect(
          writeTranslation(translateBody(translation), {
            language: "",
            isMachineMade: false,
            lines: [],
          }),
        ).toBe(BODY);
      },
    ),
  );
});

test.each([
  ["ne", "धन्यवाद येशू", "dhanyawaad yeshu"],
  ["ne", "म पवित्र नामको गीत गाउँछु (२)", "ma pawitra naamko git gaaunchhu (2)"],
  ["hi", "प्यार करता है", "pyaar kartaa hai"],
])("romanises %s %s", (language, text, expected) => {
  expect(romanizeLyrics(text, language)).toBe(expected);
});
