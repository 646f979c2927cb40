import { expect, type Page } from "@playwright/test";
import { DHANYABAD, getButton, getVisibleByTestId, importCharts } from "./app";
import { addSongs, startNewService } from "./navigation";

const LONG_HYMN = `{title: Amazing Grace}
{artist: John Newton}
{key: G}
${[1, 2, 3, 4]
  .map(
    (verseNumber) => `
{start_of_verse: Verse ${verseNumber}}
{comment: Drums out}
[G]Stanza ${verseNumber} <b>begins</b>
How [C]sweet the [G]sound
That saved a [Em]wretch like [D]me
{end_of_verse}`,
  )
  .join("\n")}`;

async function expectFirstChart(page: Page): Promise<void> {
  await expectItem(page, "Amazing Grace");
  await expect(getVisibleByTestId(page, "chord").first()).toBeVisible();
}

export async function startService(page: Page): Promise<void> {
  await importCharts(page, [LONG_HYMN, DHANYABAD]);
  await startNewService(page, "Morning");
  await addSongs(page, ["Amazing Grace", "धन्यवाद"]);
  await getButton(page, "Perform").click();
  await expectFirstChart(page);
}

/** Opens the performance that `LIBRARIES.performance` has in progress. */
export async function resumePerformance(page: Page): Promise<void> {
  await page.goto("/perform");
  await expectFirstChart(page);
}

export async function expectItem(page: Page, title: string): Promise<void> {
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

export async function expectBadge(page: Page, text: string): Promise<void> {
  await expect(getVisibleByTestId(page, "connection-badge")).toContainText(text);
}

export function getScrollTop(page: Page): Promise<number> {
  return page.getByTestId("performance-scroll").evaluate((element) => element.scrollTop);
}

/** Opens `panelName`, and leaves it open with the switch `switchName` toggled. */
export async function toggleSwitch(
  page: Page,
  panelName: string,
  switchName: string,
): Promise<void> {
  await getButton(page, panelName).click();
  await page.getByRole("switch", { name: switchName }).click();
}

export async function hostLocalRoom(page: Page): Promise<{ code: string; address: string }> {
  await toggleSwitch(page, "Band sync", "Host on Wi-Fi or hotspot");
  const address = await page.getByTestId("room-address").innerText();
  const code = await page.getByTestId("room-code").innerText();
  await getButton(page, "Close").click();
  return { code, address };
}

export async function submitInvitation(
  page: Page,
  invitation: Record<string, string>,
  { isDisplay = false } = {},
): Promise<void> {
  await page.goto(`/band/join?${new URLSearchParams(invitation)}`);
  await page.getByLabel("Your name").fill("Guitar");
  if (isDisplay) await page.getByRole("switch", { name: "Use as the audience display" }).click();
  await getButton(page, "Join").click();
}
