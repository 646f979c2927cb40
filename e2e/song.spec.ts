import { createService, getButton, getVisibleByTestId, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { expect, test } from "./support/test";

test.use({ storageState: LIBRARIES.oneSong });

test.beforeEach(async ({ page }) => {
  await page.goto("/");
  await openSong(page, "Amazing Grace");
});

async function transposeUp(page, semitones) {
  for (let step = 1; step <= semitones; step++) {
    await getButton(page, "Transpose up").click();
    await expect(page.getByText(`+${step}`)).toBeVisible();
  }
}

async function requestDeletion(page) {
  await getButton(page, "More actions").click();
  await getButton(page, "Delete song").click();
}

test("acceptance check 2: transposition", async ({ page }) => {
  const degrees = ["1", "1(7)", "4", "1", "6m", "5/7"];
  await page.getByRole("radio", { name: "Nashville" }).click();
  await expect(page.getByTestId("chord")).toHaveText(degrees);
  await transposeUp(page, 2);
  await expect(page.getByText("Key of A", { exact: true })).toBeVisible();
  await expect(page.getByTestId("chord")).toHaveText(degrees);
  await page.getByRole("radio", { name: "Standard" }).click();
  await expect(page.getByTestId("chord")).toHaveText(["A", "A7", "D", "A", "F#m", "E/G#"]);
});

test("acceptance check 10: deleting a used song", async ({ page }) => {
  await createService(page, "Morning", ["Amazing Grace"]);
  await createService(page, "Evening", ["Amazing Grace"]);
  await page.goto("/");
  await openSong(page, "Amazing Grace");
  await requestDeletion(page);
  await expect(page.getByText("2 setlists use this song.")).toBeVisible();
  await getButton(page, "Delete").click();
  await page.getByRole("tab", { name: "Setlists" }).click();
  await expect(getButton(page, /0 items/)).toHaveCount(2);
});

test("a deletion can be undone", async ({ page }) => {
  await requestDeletion(page);
  await getButton(page, "Delete").click();
  await expect(page.getByText("Bring your songs")).toBeVisible();
  await getButton(page, "Undo").click();
  await expect(page.getByTestId("song-row")).toHaveCount(1);
});

test("the suggested capo is stated in full in the header", async ({ page }) => {
  await transposeUp(page, 3);
  await getButton(page, "Capo and text size").click();
  await getButton(page, "Easiest: capo 3, G shapes").click();
  await expect(page.getByText("Sounds in Bb · capo 3 · G shapes")).toBeVisible();
});

test("tapping a chord shows its diagram for the chosen instrument", async ({ page }) => {
  await page.getByTestId("chord").first().click();
  await page.getByRole("radio", { name: "Ukulele" }).click();
  await expect(page.getByRole("img", { name: "Frets: 0 2 3 2" })).toBeVisible();
});

test.describe("editor", () => {
  test.beforeEach(({ page }) => getButton(page, "Edit song").click());

  test("converts pasted chords over lyrics and previews them", async ({ page }) => {
    await page.getByLabel("Lyrics and chords").fill("G      D7\nSilent night");
    await getButton(page, "Put chords in the lyrics").click();
    await expect(getVisibleByTestId(page, "chord")).toHaveText(["G", "D7"]);
  });

  test("keeps an edit when the discard question is declined", async ({ page }) => {
    await page.getByLabel("Artist").fill("Traditional");
    await getButton(page, "Back").click();
    await getButton(page, "Keep editing").click();
    await expect(page.getByLabel("Artist")).toHaveValue("Traditional");
  });

  test("leaves the song unchanged when an edit is discarded", async ({ page }) => {
    await page.getByLabel("Title", { exact: true }).fill("New Britain");
    await getButton(page, "Back").click();
    await getButton(page, "Discard").click();
    await expect(page.getByRole("heading", { name: "Amazing Grace" })).toBeVisible();
  });

  test("explains an invalid tempo beside the field", async ({ page }) => {
    await page.getByLabel("Tempo (BPM)").fill("fast");
    await getButton(page, "Save").click();
    await expect(page.getByRole("alert")).toHaveText("Use a number from 20 to 400.");
  });

  test("keeps a saved edit after a restart", async ({ page }) => {
    await page.getByLabel("Title", { exact: true }).fill("New Britain");
    await getButton(page, "Save").click();
    await expect(page.getByRole("heading", { name: "New Britain" })).toBeVisible();
    await page.reload();
    await expect(page.getByRole("heading", { name: "New Britain" })).toBeVisible();
  });

  test("deletes an edited song without a discard question", async ({ page }) => {
    await page.getByLabel("Artist").fill("Traditional");
    await getButton(page, "Delete song").click();
    await getButton(page, "Delete").click();
    await expect(page.getByText("Bring your songs")).toBeVisible();
  });
});
