import { createSamplePhoto } from "../dev/import/sample-photos";
import { openMemoryConnection } from "../dev/testing/memory-database";
import {
  importCharts,
  openSong,
  AMAZING_GRACE,
  chooseFiles,
  chooseImportFiles,
  createTextFile,
  getButton,
  getVisibleText,
} from "./support/app";
import { expect, test } from "./support/test";

test("acceptance check 1: empty library import", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Import songs").click();
  await chooseImportFiles(page, [createTextFile("song.cho", AMAZING_GRACE)]);
  await getButton(page, "Save all clean drafts").click();
  await getButton(page, "Open the Library").click();
  await expect(page.getByTestId("song-row")).toHaveText([/^Amazing Grace.*G$/]);
});

test("acceptance check 3: bulk import limit", async ({ page }) => {
  await page.goto("/import");
  await chooseImportFiles(
    page,
    Array.from({ length: 101 }, (_, index) => createTextFile(`${index}.cho`, AMAZING_GRACE)),
  );
  await expect(page.getByRole("alert")).toContainText(
    "You chose 101 files. Import at most 100 at a time.",
  );
  await expect(page.getByText("Nothing to review yet")).toBeVisible();
});

test("a failed file does not stop the batch", async ({ page }) => {
  await page.goto("/import");
  await chooseImportFiles(page, [
    createTextFile("empty.cho", "\n"),
    createTextFile("song.cho", AMAZING_GRACE),
  ]);
  await expect(page.getByText("There are no lyrics or chords in this file.")).toBeVisible();
  await expect(getButton(page, "Save all clean drafts")).toBeEnabled();
});

test("pasted text can be edited in review before it is saved", async ({ page }) => {
  await page.goto("/import");
  await getButton(page, "Paste text").click();
  await page.getByLabel("Chord sheet").fill("G      D7\nSilent night");
  await getButton(page, "Continue").click();
  await getButton(page, /Silent night/).click();
  await page.getByLabel("Title", { exact: true }).fill("Stille Nacht");
  await getButton(page, "Save").click();
  await getButton(page, "Open the Library").click();
  await expect(getVisibleText(page, "Stille Nacht")).toBeVisible();
});

test("drafts survive a restart", async ({ page }) => {
  await page.goto("/import");
  await chooseImportFiles(page, [createTextFile("song.cho", AMAZING_GRACE)]);
  await expect(getButton(page, "Save all clean drafts")).toBeVisible();
  await page.reload();
  await expect(getButton(page, /^Amazing Grace/)).toBeVisible();
});

test("a duplicate can replace the library's song", async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE]);
  await page.goto("/import");
  await chooseImportFiles(page, [
    createTextFile("song.cho", AMAZING_GRACE.replace("[Em]", "[Em9]")),
  ]);
  await getButton(page, "Decide on duplicates").click();
  await getButton(page, /^Replace/).click();
  await getButton(page, "Replace").click();
  await getButton(page, "Open the Library").click();
  await openSong(page, "Amazing Grace");
  await expect(getVisibleText(page, "Em9").first()).toBeVisible();
});

test("a correction applies to the next import until it is forgotten", async ({ page }) => {
  const createFile = (title, lyric) =>
    createTextFile("song.cho", `{title: ${title}}\n[G]Halelujah ${lyric}`);
  const body = page.getByLabel("Lyrics and chords");
  await page.goto("/import");
  await chooseImportFiles(page, [createFile("First", "to the King")]);
  await getButton(page, /^First/).click();
  await body.fill((await body.inputValue()).replace("Halelujah", "Hallelujah"));
  await getButton(page, "Save").click();
  await chooseImportFiles(page, [createFile("Second", "sing every nation")]);
  await getButton(page, /^Second/).click();
  await expect(page.getByText("Halelujah → Hallelujah")).toBeVisible();
  await page.goto("/import/corrections");
  await getButton(page, /^Forget/).click();
  await expect(page.getByText("No corrections yet")).toBeVisible();
});

test("an SQLite song database is read in the app", async ({ page }) => {
  const connection = await openMemoryConnection();
  await connection.execAsync(`
    CREATE TABLE songs (id, title, lyrics, verse_order);
    CREATE TABLE authors (id, display_name);
    CREATE TABLE authors_songs (author_id, song_id);
    INSERT INTO songs VALUES (1, 'Doxology', '<song><lyrics><verse type="v" label="1">Praise God</verse></lyrics></song>', '')`);
  await connection.saveSnapshot();
  await page.goto("/import");
  await chooseImportFiles(page, [
    {
      name: "songs.sqlite",
      mimeType: "application/octet-stream",
      buffer: Buffer.from(connection.snapshots[0]),
    },
  ]);
  await expect(getButton(page, /^Doxology/)).toBeVisible();
});

test("a photo is read with the app's own files", async ({ page }) => {
  const { jpegBytes, expectedChords } = createSamplePhoto(1, 4);
  await page.goto("/import");
  await getButton(page, "Scan a page").click();
  await chooseFiles(page, "Take a photo", {
    name: "page.jpg",
    mimeType: "image/jpeg",
    buffer: jpegBytes,
  });
  await getButton(page, "Read the page").click();
  await getButton(page, /Photo\.jpg/).click({ timeout: 40_000 });
  const body = await page.getByLabel("Lyrics and chords").inputValue();
  expect(body.match(/(?<=\[)[^\]]+/g)).toEqual(expectedChords);
});
