import { AMAZING_GRACE, getButton, importCharts } from "./support/app";
import { MAX_FIRST_LOAD_KILOBYTES, measureFirstLoadKilobytes } from "./support/first-load";
import { tapButtons } from "./support/navigation";
import { expect, test } from "./support/test";

test("the first JavaScript load is under 1 MB gzipped", async ({ page }) => {
  expect(await measureFirstLoadKilobytes(page)).toBeLessThan(MAX_FIRST_LOAD_KILOBYTES);
});

test("the interface language survives a restart", async ({ page }) => {
  await page.goto("/settings");
  await page.getByRole("radio", { name: "नेपाली" }).click();
  await page.goto("/");
  await expect(page.getByRole("heading", { name: "सङ्ग्रह" })).toBeVisible();
});

test("a second tab explains itself and opens once the first is closed", async ({
  page,
  context,
}) => {
  await importCharts(page, [AMAZING_GRACE]);
  const secondPage = await context.newPage();
  await secondPage.goto("/");
  await expect(secondPage.getByText("Already open in another tab")).toBeVisible();
  await page.close();
  await getButton(secondPage, "Try again").click();
  await expect(secondPage.getByTestId("song-row")).toHaveCount(1);
});

test("a failed save is reported and keeps the input", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "Write a song").click();
  await page.getByLabel("Title", { exact: true }).fill("Unsaved song");
  await page.evaluate(() => {
    // Every SQLite call is a message to a worker; a statement that cannot be sent fails the write.
    Worker.prototype.postMessage = () => {
      throw new DOMException("Simulated full disk", "QuotaExceededError");
    };
  });
  await getButton(page, "Save").click();
  await expect(page.getByRole("status")).toContainText("That was not saved.");
  await expect(page.getByLabel("Title", { exact: true })).toHaveValue("Unsaved song");
});

test("an unknown link offers the way back", async ({ page }) => {
  await page.goto("/no/such/page");
  await getButton(page, "Open the Library").click();
  await expect(page.getByRole("heading", { name: "Library" })).toBeVisible();
});

test("help is searchable and links to the feature", async ({ page }) => {
  await page.goto("/help");
  await page.getByRole("searchbox", { name: "Search help" }).fill("template");
  await getButton(page, "Plan a service").click();
  await getButton(page, "Take me there").click();
  await expect(page.getByRole("heading", { name: "Setlists" })).toBeVisible();
});

test("a help link to a tab returns to the open tabs", async ({ page }) => {
  await page.goto("/");
  await tapButtons(page, "Settings", "Help");
  await page.getByRole("searchbox", { name: "Search help" }).fill("template");
  await tapButtons(page, "Plan a service", "Take me there");
  await expect(page.getByRole("heading", { name: "Setlists" })).toBeVisible();
  await expect(page.getByRole("tablist", { includeHidden: true })).toHaveCount(1);
});
