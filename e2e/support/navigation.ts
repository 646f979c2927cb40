import { expect, type Page } from "@playwright/test";
import { getButton, getVisibleByTestId, openSong } from "./app";

// The journeys move only by tapping, so nothing here calls `page.goto`.

export async function tapButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await getButton(page, name).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole("tab", { name }).click();
}

/** Taps Back `screenCount` times, and waits after each tap until that screen has closed. */
export async function goBack(page: Page, screenCount = 1): Promise<void> {
  for (let index = 0; index < screenCount; index++) {
    const button = await getButton(page, "Back").elementHandle();
    await button.click();
    await button.waitForElementState("hidden");
  }
}

export async function closeSheet(page: Page): Promise<void> {
  await getButton(page.getByRole("dialog"), "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

export async function expectHeading(page: Page, name: string | RegExp): Promise<void> {
  await expect(page.getByRole("heading", { name }).first()).toBeVisible();
}

/** Adds the hymnal from the empty Library. */
export async function addHymnal(page: Page): Promise<void> {
  await getButton(page, "Add public-domain hymnal").click();
  await expect(page.getByTestId("song-row").first()).toBeVisible();
}

export async function searchAndOpenSong(page: Page, title: string, query = title): Promise<void> {
  await page.getByRole("searchbox", { name: "Search songs" }).fill(query);
  await openSong(page, title);
}

/** Adds library songs to the open service. */
export async function addSongs(page: Page, titles: string[]): Promise<void> {
  await getButton(page, "Add song").click();
  const sheet = page.getByRole("dialog");
  for (const title of titles) {
    await sheet.getByRole("searchbox").fill(title);
    await sheet.getByTestId("song-row").filter({ hasText: title }).click();
    await expect(sheet.getByText(`Added “${title}`)).toBeVisible();
  }
  await getButton(sheet, "Done").click();
}

/** Adds a reading to the open service. `passageName` is written in full, like `"Psalm 23:1"`. */
export async function addVerse(page: Page, passageName: string): Promise<void> {
  await getButton(page, "Add verse").click();
  await page.getByRole("searchbox", { name: "Reference or words" }).fill(passageName);
  await getButton(page, `Add ${passageName}`).click();
  await expect(getVisibleByTestId(page, "set-item").last()).toContainText(passageName);
}

/** Creates an empty service from any tab, and stays in its editor. */
export async function startNewService(page: Page, name: string): Promise<void> {
  await openTab(page, "Setlists");
  await getButton(page, "New service").click();
  await page.getByLabel("Service name").fill(name);
  await getButton(page, "Create").click();
  await expectHeading(page, name);
}

/** Opens `passageName` in the reader through its search box. */
export async function openPassage(page: Page, passageName: string): Promise<void> {
  await getButton(page, "Search the Bible").click();
  await page.getByRole("dialog").getByRole("searchbox").fill(passageName);
  await page.getByTestId("search-result").filter({ hasText: passageName }).first().click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

/** Long-presses a verse of the open chapter, then taps `actionName` in its menu. */
export async function chooseVerseAction(
  page: Page,
  verseNumber: number,
  actionName: string | RegExp,
): Promise<void> {
  const action = getButton(page.getByRole("dialog"), actionName);
  await getVisibleByTestId(page, `verse-${verseNumber}`).hover();
  await page.mouse.down();
  await action.waitFor();
  await page.mouse.up();
  await action.click();
}
