import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { BOOKS } from "./books";
import { findReferences } from "./find-references";
import { parseReference, parseReferenceList } from "./parse-reference";
import { createReference, decodeReference, encodeReference, formatReference } from "./reference";

const referenceArbitrary = fc
  .tuple(fc.constantFrom(...BOOKS), fc.nat(), fc.nat(), fc.nat())
  .map(([book, chapterSeed, verseSeed, lengthSeed]) => {
    const chapterIndex = chapterSeed % book.verseCounts.length;
    const verseCount = book.verseCounts[chapterIndex];
    const verse = (verseSeed % verseCount) + 1;
    return createReference(
      book.code,
      chapterIndex + 1,
      verse,
      Math.min(verseCount, verse + (lengthSeed % 4)),
    );
  });

describe("parseReference", () => {
  it.each([
    ["John 3:16", "JHN 3:16"],
    ["jhon 3:16", "JHN 3:16"],
    ["jn3.16", "JHN 3:16"],
    ["john 3 16", "JHN 3:16"],
    ["John 3:16–18", "JHN 3:16-18"],
    ["John 7:53-8:11", "JHN 7:53-8:11"],
    ["John 3:16-99", "JHN 3:16-36"],
    ["John chapter 3 verse 16", "JHN 3:16"],
    ["John 3:", "JHN 3"],
    ["1 cor 13", "1CO 13"],
    ["1Cor. 13:4", "1CO 13:4"],
    ["II Timothy 3:16", "2TI 3:16"],
    ["first john 4", "1JN 4"],
    ["1CH 16", "1CH 16"],
    ["1 ch 16", "1CH 16"],
    ["zech 4:6", "ZEC 4:6"],
    ["Gen 1-3", "GEN 1-3"],
    ["Jude 3", "JUD 1:3"],
    ["Jude 1", "JUD 1"],
    ["Jude 24-25", "JUD 1:24-25"],
    ["phillipians 4:13", "PHP 4:13"],
    ["pslam 23", "PSA 23"],
    ["Isiah 53", "ISA 53"],
    ["Song of Solomon 2:1", "SNG 2:1"],
    ["Rom 14:24", "ROM 14:24"],
    ["Rev 12:18", "REV 12:18"],
    ["यूहन्\u200Dना ३:१६", "JHN 3:16"],
    ["१ यूहन्ना ४:७-८", "1JN 4:7-8"],
    ["यूहन्ना ३ः१६", "JHN 3:16"],
    ["यूहन्ना अध्याय ३ पद १६", "JHN 3:16"],
    ["यूहन्नाको ३ अध्यायको १६ पद", "JHN 3:16"],
    ["युहन्ना ३:१६ देखि १८ सम्म", "JHN 3:16-18"],
    ["भजन संहिता 23", "PSA 23"],
    ["प्रेरितों के काम 2:38", "ACT 2:38"],
    ["yuhanna 3:16", "JHN 3:16"],
    ["bhajan sangraha 23", "PSA 23"],
    ["matti 5", "MAT 5"],
    ["hitopadesh 3:5", "PRO 3:5"],
  ])("reads %s as %s", (text, expected) => {
    expect(encodeReference(parseReference(text))).toBe(expected);
  });

  it.each([
    "",
    "John",
    "John 22",
    "John 3:37",
    "John 0",
    "John 3:18-16",
    "Hezekiah 3:16",
    "love 3",
    "40 days",
  ])("rejects %j", (text) => expect(parseReference(text)).toBeNull());

  it.each(["en", "ne", "hi"])("reads every book's %s name", (language) => {
    const references = BOOKS.map(({ code }) => createReference(code, 1, 2));
    expect(
      references.map((reference) => parseReference(formatReference(reference, language))),
    ).toEqual(references);
  });

  it("reads back the stored form of any reference", () => {
    fc.assert(
      fc.property(referenceArbitrary, (reference) => {
        expect(decodeReference(encodeReference(reference))).toEqual(reference);
        expect(parseReference(encodeReference(reference))).toEqual(reference);
      }),
    );
  });
});

describe("parseReferenceList", () => {
  it("carries the book and chapter to later parts", () => {
    expect(parseReferenceList("John 3:16, 18; 4:1; Rom 8").map(encodeReference)).toEqual([
      "JHN 3:16",
      "JHN 3:18",
      "JHN 4:1",
      "ROM 8",
    ]);
  });

  it("reads a comma inside one reference", () => {
    expect(parseReferenceList("John 3, verse 16").map(encodeReference)).toEqual(["JHN 3:16"]);
  });
});

describe("findReferences", () => {
  it.each([
    ["Compare Romans 8:28 with 1 John 4:7-8.", ["ROM 8:28", "1JN 4:7-8"]],
    ["songs for psalm 23 and 1 cor 13", ["PSA 23", "1CO 13"]],
    ["what does jhon 3:16 mean?", ["JHN 3:16"]],
    ["read Song of Songs 2", ["SNG 2"]],
    ["कृपया यूहन्ना अध्याय ३ पद १६ को अर्थ", ["JHN 3:16"]],
    ["yuhanna 3:16 ko artha", ["JHN 3:16"]],
  ])("finds the references of %j", (text, expected) => {
    expect(findReferences(text).map(({ reference }) => encodeReference(reference))).toEqual(
      expected,
    );
  });

  it.each([
    "play Am7 then G",
    "move song 2 up",
    "it is 5 minutes",
    "start at like 4:30",
    "mark 3 songs",
    "I am 5",
    "join 10:30",
    "mic 2 is loud",
    "the root 3",
  ])("finds none in %j", (text) => expect(findReferences(text)).toEqual([]));

  it("reports the position of a passage that does not exist", () => {
    expect(findReferences("See John 30:1.")).toMatchObject([
      { exists: false, startIndex: 4, endIndex: 13 },
    ]);
  });
});
