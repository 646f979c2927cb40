import { expect, test } from "vitest";
import { convertChordsOverLyrics } from "./chords-over-lyrics";

test.each([
  [
    "N.C. among the chords",
    "N.C.   G      D7\nSilent night, holy night",
    "[N.C.]Silent [G]night, [D7]holy night",
  ],
  ["lyrics that start with note letters", "G      D7\nGod is love", "[G]God is [D7]love"],
  ["a single chord", "  Am\nI am", "I [Am]am"],
  ["a chord after the last word", "G       D\nAmen", "[G]Amen [D]"],
  ["tabs", "G\tC\nAmazing grace", "[G]Amazing [C]grace"],
  ["non-breaking spaces", "G\u00A0\u00A0\u00A0C\nHow sweet", "[G]How [C]sweet"],
  ["chords after a label", "Intro: A D", "Intro:\n[A] [D]"],
  ["bars and a repeat count", "| G | D | x2", "[|] [G] [|] [D] [|] [x2]"],
  [
    "tablature",
    "e|--3--2--|\nB|--0--3--|",
    "{start_of_tab}\ne|--3--2--|\nB|--0--3--|\n{end_of_tab}",
  ],
])("converts %s", (_, text, expected) => {
  expect(convertChordsOverLyrics(text)).toBe(expected);
});

test.each(["Am I a soldier of the cross", "A mighty fortress", "{sot}\nG  D\n{eot}"])(
  "leaves %j unchanged",
  (text) => {
    expect(convertChordsOverLyrics(text)).toBe(text);
  },
);

test.each([
  ["Em, C2, G", "[Em,] [C2,] [G]"],
  ["G Am add9 F2", "[G] [Am] [add9] [F2]"],
  ["A  Bm    I have decided", "[A] [Bm] I have decided"],
  ["a F C G", "[a] [F] [C] [G]"],
  ["G Gsus (4 times)", "[G] [Gsus] [(4 times)]"],
  ["Intro D A Bm", "Intro:\n[D] [A] [Bm]"],
])("reads the chord row %j", (line, expected) => {
  expect(convertChordsOverLyrics(line)).toBe(expected);
});

test.each(["As", "As a", "ABBA", "BE A FACE", "Chorus A x2"])(
  "does not read %j as a chord row",
  (line) => {
    expect(convertChordsOverLyrics(line)).toBe(line);
  },
);

test.each([
  ["code units", "G     C    D"],
  ["spacing characters", "G   C   D"],
  ["clusters", "G  C  D"],
])("places chords over Devanagari whose columns count %s", (_, chordRow) => {
  expect(convertChordsOverLyrics(`${chordRow}\nप्रभु मेरो गोठालो`)).toBe("[G]प्रभु [C]मेरो [D]गोठालो");
});
