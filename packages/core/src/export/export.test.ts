import { readFileSync } from "node:fs";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, test } from "vitest";
import { createTestSong } from "@/dev/testing/sample-songs";
import { arrangeChart } from "../chart/arrange-chart";
import { parseChart } from "../chart/parse-chart";
import { parseKey } from "../music/key";
import { printSong } from "../songs/song-chart";
import { createLibraryArchive } from "./library-archive";
import { renderChordPro } from "./render-chordpro";
import { renderHtml } from "./render-html";
import { renderText } from "./render-text";
import { isSetFile, parseSetFile, serializeSetFile } from "./set-file";

const VERSION_1 = readFileSync(`${__dirname}/fixtures/version-1.worshipset`, "utf8");

function createDocument(body, label = "Song") {
  const { sections } = arrangeChart(parseChart(body), { songKey: "G" });
  const page = {
    title: label,
    headerLines: [label],
    sections: sections.map(({ lines }) => ({ name: label, isChorus: false, lines })),
    footerLines: [label],
  };
  return { title: label, pages: [page] };
}

describe("renderChordPro", () => {
  test("writes the chords and the key directive in the sounding key", () => {
    const text = renderChordPro(createTestSong({ body: "[G]Holy [D/F#]Lord" }), parseKey("Bb"));
    expect(text).toMatch(/\{key: Bb\}[^]*\[Bb\]Holy \[F\/A\]Lord/);
  });

  test("keeps a flipped enharmonic spelling", () => {
    expect(renderChordPro(createTestSong({ body: "[G]Holy" }), parseKey("Gb"))).toContain("[Gb]");
  });

  test("drops the capo of the written key when it transposes", () => {
    const song = createTestSong({ body: "{capo: 2}\n\n[G]Holy" });
    expect(renderChordPro(song, parseKey("C"))).not.toContain("capo");
  });
});

test("text keeps a wide chord above its own syllable", () => {
  expect(renderText(createDocument("[Gmaj7]A[C]men, [D]amen"))).toContain(
    "Gmaj7 C    D\nA-----men, amen",
  );
});

test("HTML escapes every text of the user", () => {
  const markup = "<img src=x>";
  const body = `[${markup}]${markup}\n${markup}\n{c: ${markup}}\n{sot}\n${markup}\n{eot}`;
  expect(renderHtml(createDocument(body, markup), "en")).not.toContain("<img");
});

test("HTML does not split a conjunct at a chord", () => {
  expect(renderHtml(createDocument("धन्[G]यवाद"), "ne")).toContain("<span>न्यवाद</span>");
});

test("the library archive gives songs with one title separate entries", async () => {
  const pages = [[createTestSong({ title: "A/B" })], [createTestSong({ title: "a:b" })]];
  const entries = unzipSync(await createLibraryArchive(async (index) => pages[index] ?? []));
  expect(Object.entries(entries).map(([name, bytes]) => [name, strFromU8(bytes)])).toEqual([
    ["A B.cho", printSong(pages[0][0])],
    ["a b (2).cho", printSong(pages[1][0])],
  ]);
});

describe("set file", () => {
  test("version 1 is recognised by its content", () => {
    expect(isSetFile(Buffer.from(VERSION_1))).toBe(true);
  });

  test("version 1 is read and written without loss", () => {
    expect(JSON.parse(serializeSetFile(parseSetFile(VERSION_1)))).toMatchObject(
      JSON.parse(VERSION_1),
    );
  });

  test.each([
    ["truncated JSON", VERSION_1.slice(0, 400), "set-file-damaged"],
    [
      "a missing song",
      VERSION_1.replace('"songId": "song-1"', '"songId": "x"'),
      "set-file-damaged",
    ],
    ["a repeated id", VERSION_1.replace("item-2", "item-1"), "set-file-damaged"],
    ["an invalid date", VERSION_1.replace("2027-01-09", "2027-13-40"), "set-file-damaged"],
    ["a newer version", VERSION_1.replace('"version": 1', '"version": 2'), "set-file-too-new"],
  ])("%s is refused", (_, text, code) => {
    expect(() => parseSetFile(text)).toThrow(expect.objectContaining({ code }));
  });
});
