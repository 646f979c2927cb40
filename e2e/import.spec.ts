import {
  AMAZING_GRACE,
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
  await getButton(page, "Save 1 song").click();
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
  await expect(getButton(page, "Save 1 song")).toBeEnabled();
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
