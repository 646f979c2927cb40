import { AMAZING_GRACE, getButton, getVisibleByTestId, importCharts } from "./support/app";
import { expect, test as base } from "./support/test";

const YELLOW_FILL = "rgb(242, 229, 182)";
const INSTALL_TIMEOUT_MS = 90_000;

/** The service worker precaches the whole export, so these tests share one installation. */
const test = base.extend({
  installedContext: [
    async ({ browser }, runTests) => {
      const context = await browser.newContext({ serviceWorkers: "allow" });
      const page = await context.newPage();
      await page.goto("/");
      await page.waitForFunction(() => navigator.serviceWorker.controller, null, {
        timeout: INSTALL_TIMEOUT_MS,
      });
      await page.close();
      await runTests(context);
      await context.close();
    },
    { scope: "worker" },
  ],
  context: async ({ installedContext, watchContext }, runTest) => {
    watchContext(installedContext);
    await runTest(installedContext);
    await Promise.all(installedContext.pages().map((page) => page.close()));
    await installedContext.setOffline(false);
  },
});

test.describe.configure({ mode: "default" });

test("acceptance check 4: a highlight made offline survives a restart", async ({
  page,
  context,
}) => {
  const verse = getVisibleByTestId(page, "verse-16");
  await context.setOffline(true);
  await page.goto("/bible");
  await getButton(page, /, choose a chapter$/).click();
  await getButton(page, "John").click();
  await getButton(page, "3").click();
  await expect(page.getByRole("heading", { name: "John 3" })).toBeVisible();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(verse).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await verse.click({ delay: 600 });
  await getButton(page.getByRole("dialog"), "Yellow highlight").click();
  await expect(verse).toHaveCSS("background-color", YELLOW_FILL);
  await page.reload();
  await expect(verse).toContainText("For God so loved the world");
  await expect(verse).toHaveCSS("background-color", YELLOW_FILL);
});

test("a song imported offline survives a restart", async ({ page, context }) => {
  await context.setOffline(true);
  await importCharts(page, [AMAZING_GRACE]);
  await page.reload();
  await expect(page.getByTestId("song-row")).toHaveCount(1);
});

test("an update waits without reloading the open page", async ({ page }) => {
  await page.goto("/song/new");
  await page.getByLabel("Title", { exact: true }).fill("Unsaved song");
  // A different script URL installs as an update of the same registration.
  const registration = await page.evaluateHandle(() =>
    navigator.serviceWorker.register("/service-worker.js?version=2"),
  );
  await page.waitForFunction(({ waiting }) => waiting?.state === "installed", registration);
  await expect(page.getByLabel("Title", { exact: true })).toHaveValue("Unsaved song");
});
