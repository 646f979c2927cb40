import { expect, test } from "vitest";
import { createPptx } from "@/dev/import/binary-fixtures";
import { getDraftLabels, importDraft } from "@/dev/import/run-import";
import { VERSE } from "@/dev/import/text-fixtures";

test("a PowerPoint footer labels its own slide", async () => {
  const draft = await importDraft(
    createPptx([`${VERSE}\nVerse 1\nCCLI: 22025`, "Praise the Lord\nChorus"]),
  );
  expect(getDraftLabels(draft)).toEqual(["Verse 1", "Chorus"]);
});

test("a title and artist above a slide's lyrics are not sung", async () => {
  const draft = await importDraft(
    createPptx([`Amazing Grace\nJohn Newton\n${VERSE}`]),
    "amazing grace.pptx",
  );
  expect(draft.fields).toMatchObject({
    title: "Amazing Grace",
    artist: "John Newton",
    body: VERSE,
  });
});

test("a SongBeamer label holds across slides", async () => {
  const draft = await importDraft(
    `#Title=Grace\n---\nChorus\n${VERSE}\n---\nPraise the Lord\nPraise His name`,
  );
  expect(getDraftLabels(draft)).toEqual(["Chorus"]);
});

test("an indented SongBeamer header line is not a slide", async () => {
  const draft = await importDraft(`#Title=Grace\n #Author=John Newton\n---\n${VERSE}`);
  expect(draft.fields).toMatchObject({ artist: "John Newton", body: VERSE });
});
