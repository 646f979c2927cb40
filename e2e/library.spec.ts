import { TABLET_VIEWPORT } from "../dev/testing/chromium";
import { AMAZING_GRACE, getButton, importCharts, openSong } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { tapButtons } from "./support/navigation";
import { expect, test } from "./support/test";

test("a long list mounts only the rows near the screen", async ({ page }) => {
  await importCharts(
    page,
    Array.from({ length: 500 }, (_, index) => `{title: Song ${index}}\n[G]Sing ${index}`),
  );
  await expect(page.getByText("500 songs", { exact: true })).toBeVisible();
  expect(await page.getByTestId("song-row").count()).toBeLessThan(40);
});

test("the list keeps its scroll position after a song is opened", async ({ page }) => {
  await importCharts(
    page,
    Array.from({ length: 100 }, (_, index) => `{title: Song ${index}}\n[G]Sing ${index}`),
  );
  await page.getByTestId("song-row").first().hover();
  await page.mouse.wheel(0, 3400);
  await openSong(page, "Song 52");
  await getButton(page, "Back").click();
  await expect(getButton(page, /^Song 52/)).toBeInViewport();
});

test("a new song takes its language from its lyrics", async ({ page }) => {
  await page.goto("/song/new");
  await page.getByLabel("Lyrics and chords").fill("[D]मेरो प्रभु येशू");
  await expect(page.getByRole("radio", { name: "नेपाली" })).toBeChecked();
});

test("a new song takes its title from pasted ChordPro", async ({ page }) => {
  await page.goto("/song/new");
  await page.getByLabel("Lyrics and chords").fill(AMAZING_GRACE);
  await expect(page.getByLabel("Title", { exact: true })).toHaveValue("Amazing Grace");
});

test.describe("with an English and a Nepali song", () => {
  test.use({ storageState: LIBRARIES.service });

  test("romanised Nepali finds a Devanagari title", async ({ page }) => {
    await page.goto("/");
    await page.getByRole("searchbox").fill("dhanyabad");
    await expect(page.getByTestId("song-row")).toHaveText([/धन्यवाद येशू/]);
  });

  test("the language filter narrows the list", async ({ page }) => {
    await page.goto("/");
    await getButton(page, "Language").click();
    await page.getByRole("radio", { name: "नेपाली (1)" }).click();
    await expect(page.getByTestId("song-row")).toHaveText([/धन्यवाद येशू/]);
  });

  test("selected songs are deleted together, and Undo restores them", async ({ page }) => {
    await page.goto("/");
    await page.getByTestId("song-row").first().hover();
    await page.mouse.down();
    await getButton(page, "Select all").waitFor();
    await page.mouse.up();
    await tapButtons(page, "Select all", "Delete the selected songs");
    await expect(page.getByText("will also be removed from 1 setlist")).toBeVisible();
    await getButton(page, "Delete").click();
    await expect(page.getByTestId("song-row")).toHaveCount(0);
    await getButton(page, "Undo").click();
    await expect(page.getByTestId("song-row")).toHaveCount(2);
  });

  test("a wide screen shows the song beside the list", async ({ page }) => {
    await page.setViewportSize(TABLET_VIEWPORT);
    await page.goto("/");
    await openSong(page, "धन्यवाद येशू");
    await expect(page.getByRole("searchbox")).toBeVisible();
  });
});
