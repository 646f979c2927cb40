import { AMAZING_GRACE, createService, DHANYABAD, importCharts } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { startService } from "./support/live";
import { test as setup } from "./support/test";

async function saveStorageState(page, path) {
  // An open page holds the database file.
  await page.close();
  await page.context().storageState({ path, opfs: true });
}

setup("create the library with one song", async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE]);
  await saveStorageState(page, LIBRARIES.oneSong);
});

setup("create the library with a service", async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE, DHANYABAD]);
  await createService(page, "Morning", ["Amazing Grace", "धन्यवाद"]);
  await saveStorageState(page, LIBRARIES.service);
});

setup("create the library with a performance", async ({ page }) => {
  await startService(page);
  await saveStorageState(page, LIBRARIES.performance);
});
