import { getButton, getVisibleText, importCharts, openSong } from "./support/app";
import { toggleSwitch } from "./support/live";
import { tapButtons } from "./support/navigation";
import { expect, test } from "./support/test";

const HYMN = `{title: Short Hymn}
{key: G}
{x_order: V1 V3}
${[1, 2, 3].map((number) => `{sov: Verse ${number}}\n[G]Stanza ${number}\n{eov}`).join("\n")}`;

test.beforeEach(async ({ page }) => {
  await importCharts(page, [HYMN]);
  await openSong(page, "Short Hymn");
  await getButton(page, "Perform").click();
});

test("a verse outside the sung order is projected only from its button", async ({ page }) => {
  const words = page.getByTestId("slide-words");
  await toggleSwitch(page, "Audience display", "Show the words");
  await tapButtons(page, "Close", "Verse 2, not in the sung order");
  await expect(words).toHaveText("Stanza 2");
  await tapButtons(page, "Next slide", "Next slide");
  await expect(words).toHaveText("Stanza 3");
  await expect(page.getByTestId("performance-section")).toHaveText([/Verse 1/, /Verse 3/]);
});

test("a relaunched performance never shows the key without its capo", async ({ page }) => {
  await tapButtons(page, "Key and view", "Move capo up");
  // This read queues behind the capo's write, which must end before the reload.
  await tapButtons(page, "Audience display");
  await page.getByRole("radio", { name: /WEB/ }).first().waitFor();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      const screen = document.querySelector('[data-testid="performance-scroll"]')?.parentElement;
      window.hasShownPlainKey ||= Boolean(screen?.textContent.includes("Key of G"));
    }).observe(document, { childList: true, characterData: true, subtree: true });
  });
  await page.goto("/perform");
  await expect(getVisibleText(page, "Sounds in G · capo 1")).toBeVisible();
  expect(await page.evaluate(() => window.hasShownPlainKey)).toBe(false);
});
