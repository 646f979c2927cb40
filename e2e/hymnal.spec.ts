import {
  createService,
  getButton,
  getVisibleByTestId,
  getVisibleText,
  openSong,
} from "./support/app";
import { expect, test } from "./support/test";

test("a hymn is performed three taps after first launch", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Add public-domain hymnal").click();
  await openSong(page, "Abide with Me");
  await getButton(page, "Perform").click();
  const chart = getVisibleByTestId(page, "performance-scroll");
  await expect(chart).toContainText("darkness");
  await expect(chart.getByTestId("chord").first()).toHaveText("D");
});

test("removing the hymnal first counts the hymns and setlists", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Add songs").click();
  await getButton(page.getByRole("dialog"), /^Add public-domain hymnal/).click();
  await expect(getVisibleText(page, "Added 64 hymns")).toBeVisible();
  await createService(page, "Morning", ["Abide with Me"]);
  await page.goto("/");
  await getButton(page, "Add songs").click();
  await getButton(page, /^Remove public-domain hymnal/).click();
  await expect(getVisibleText(page, /64 hymns will be removed[^]*1 setlist uses/)).toBeVisible();
  await getButton(page, "Remove hymns").click();
  await expect(getVisibleText(page, "Bring your songs")).toBeVisible();
});
