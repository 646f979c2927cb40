import { chooseImportFiles, getButton, openService, openSong } from "./support/app";
import { downloadFile } from "./support/download";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/multi-device-test";

test.use({ storageState: LIBRARIES.service });

async function openShareSheet(page) {
  await getButton(page, "More actions").click();
  await getButton(page, "Share or print").click();
}

/** Prints the song's frame to a PDF, as the print dialog's "Save as PDF" does. */
async function printSongToPdf(page, title) {
  await openSong(page, title);
  await openShareSheet(page);
  await getButton(page, "Print").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  // The app's page has the frame's fonts, so the frame's content is printed from there.
  await page.evaluate(() => {
    const { head, body } = document.querySelector("iframe").contentDocument;
    document.body.replaceChildren(head.querySelector("style"), ...body.children);
  });
  return { name: "song.pdf", mimeType: "application/pdf", buffer: await page.pdf() };
}

async function readImportedBody(page, file) {
  await page.goto("/import");
  await chooseImportFiles(page, [file]);
  await getButton(page, /song\.pdf/).click({ timeout: 40_000 });
  return page.getByLabel("Lyrics and chords").inputValue();
}

test("a chart is shared in the key that is shown", async ({ page }) => {
  await page.goto("/");
  await openSong(page, "Amazing Grace");
  await getButton(page, "Transpose up").click();
  await openShareSheet(page);
  const { buffer } = await downloadFile(page, /^ChordPro/);
  expect(buffer.toString()).toContain("A[Ab]mazing [Ab7]grace");
});

test("a printed chart imports back with each chord on its syllable", async ({ page }) => {
  await page.goto("/");
  const body = await readImportedBody(page, await printSongToPdf(page, "Amazing Grace"));
  expect(body).toContain("A[G]mazing [G7]grace, how [C]sweet the [G]sound");
});

test("printed Devanagari is legible to text recognition", async ({ page }) => {
  await page.goto("/");
  const body = await readImportedBody(page, await printSongToPdf(page, "धन्यवाद"));
  expect(body).toContain("[A]महिमा");
});

test("a set file opens on another device under the same service id", async ({
  page,
  openDevice,
}) => {
  await openService(page, "Morning");
  await openShareSheet(page);
  const setFile = await downloadFile(page, /^Set file/);

  const memberPage = await openDevice();
  await memberPage.goto("/import");
  await chooseImportFiles(memberPage, [setFile]);
  await getButton(memberPage, /^Morning/).click();
  await expect(memberPage.getByTestId("set-item")).toHaveText([/Amazing Grace/, /धन्यवाद/]);
  expect(memberPage.url()).toBe(page.url());
});

test("the library's ZIP imports back as exact duplicates", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Add songs").click();
  const archive = await downloadFile(page, /^Export all songs/);
  await page.goto("/import");
  await chooseImportFiles(page, [archive]);
  await expect(page.getByText(/^Exact duplicate/)).toHaveCount(2);
});
