// Import faults that users reported in other programs, each with an input of our own.
import { expect, test } from "vitest";
import { getDraftLabels, getDraftLines, importDraft } from "@/dev/import/run-import";
import { parseChart } from "../chart/parse-chart";
import { getSungOrder } from "../chart/section-order";

test("a chord row with N.C. is not lyrics", async () => {
  const draft = await importDraft("N.C.   G      D7\nSilent night, holy night");
  expect(getDraftLines(draft)).toEqual(["[N.C.]Silent [G]night, [D7]holy night"]);
});

test("a lyric whose words start with note letters is not chords", async () => {
  const draft = await importDraft("[Verse 1]\nG      D7\nGod is love");
  expect([getDraftLabels(draft), getDraftLines(draft)]).toEqual([
    ["Verse 1"],
    ["[G]God is [D7]love"],
  ]);
});

test("SongBeamer umlauts in Windows-1252 are kept", async () => {
  const draft = await importDraft(
    Buffer.from("#Title=Näher, mein Gott\r\n---\r\nNäher, mein Gott, zu dir\r\n", "latin1"),
  );
  expect(draft.fields).toMatchObject({
    title: "Näher, mein Gott",
    body: "Näher, mein Gott, zu dir",
  });
});

test("the OpenLyrics order name c finds the verse c1", async () => {
  const { fields } = await importDraft(
    '<song xmlns="http://openlyrics.info/namespace/2009/song"><properties><verseOrder>c v1 c</verseOrder></properties><lyrics><verse name="v1"><lines>When peace like a river</lines></verse><verse name="c1"><lines>It is well with my soul</lines></verse></lyrics></song>',
  );
  expect(getSungOrder(parseChart(fields.body))).toEqual([1, 0, 1]);
});

test("OpenSong verses stacked under one chord row each get its chords", async () => {
  const draft = await importDraft(
    "<song><title>Hymn</title><lyrics>[V]\n.G      C\n1Holy,  holy, holy\n2Only   Thou art holy</lyrics></song>",
  );
  expect([getDraftLabels(draft), getDraftLines(draft)]).toEqual([
    ["Verse 1", "Verse 2"],
    ["[G]Holy, [C]holy, holy", "[G]Only [C]Thou art holy"],
  ]);
});

test("RTF Unicode escapes become letters", async () => {
  const draft = await importDraft(
    "{\\rtf1\\ansi\\uc1 Sveta no\\u269?, bla\\u382?ena no\\u269?\\par}",
  );
  expect(getDraftLines(draft)).toEqual(["Sveta noč, blažena noč"]);
});
