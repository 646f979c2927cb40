import { AMAZING_GRACE, createService, DHANYABAD, getButton, importCharts } from "./support/app";
import { expect, test } from "./support/test";

test.beforeEach(async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE + "\n[G]Praise God".repeat(40), DHANYABAD]);
  await createService(page, "Morning", ["Amazing Grace", "धन्यवाद"]);
  await getButton(page, "Perform").click();
});

test("next and previous step through the service", async ({ page }) => {
  await getButton(page, "Next item").click();
  await expect(page.getByRole("heading", { name: "धन्यवाद येशू" })).toBeVisible();
  await getButton(page, "Previous item").click();
  await expect(page.getByRole("heading", { name: "Amazing Grace" })).toBeVisible();
});

test("auto-scroll moves the chart", async ({ page }) => {
  await getButton(page, "Start auto-scroll").click();
  await expect
    .poll(() => page.getByTestId("performance-scroll").evaluate((element) => element.scrollTop))
    .toBeGreaterThan(15);
});
