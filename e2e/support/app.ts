import { expect, type Locator, type Page } from "@playwright/test";

type Scope = Page | Locator;

interface UploadedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export const AMAZING_GRACE = `{title: Amazing Grace}
{artist: John Newton}
{key: G}
{tempo: 84}
{time: 3/4}
{tag: Hymn}
{duration: 4:00}

{start_of_verse: Verse 1}
A[G]mazing [G7]grace, how [C]sweet the [G]sound
That saved a [Em]wretch like [D/F#]me
{end_of_verse}`;

export const DHANYABAD = `{title: धन्यवाद येशू}
{key: D}
{x_hymn_number: Bhajan 397}

ध[D]न्यवाद येशू, [G]तपाईंको [A]महिमा होस्`;

export function createTextFile(name: string, text: string): UploadedFile {
  return { name, mimeType: "text/plain", buffer: Buffer.from(text) };
}

export function getButton(scope: Scope, name: string | RegExp): Locator {
  return scope.getByRole("button", { name, exact: true });
}

export function getVisibleText(scope: Scope, text: string | RegExp): Locator {
  return scope.getByText(text).filter({ visible: true });
}

export function getVisibleByTestId(scope: Scope, testId: string): Locator {
  return scope.getByTestId(testId).filter({ visible: true });
}

/** Stores settings before the app loads, unless the store `name` already has values. */
export async function presetSettings(page: Page, state: object, name = "general"): Promise<void> {
  await page.addInitScript(
    ([key, value]) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
    [`settings/${name}`, JSON.stringify({ state, version: 1 })] as const,
  );
}

/** Taps `buttonName` and answers its file picker with `files`, given as contents or as paths. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: UploadedFile | UploadedFile[] | string[],
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(files);
}

export function chooseImportFiles(page: Page, files: UploadedFile[]): Promise<void> {
  return chooseFiles(page, "Choose files", files);
}

/** Saves the clean drafts, then those that need a check, and keeps both of any duplicate. */
export async function saveAllDrafts(page: Page): Promise<void> {
  const nextButton = getButton(page, /^(Save |Decide on duplicates|Open the Library)/).first();
  for (
    let label = await nextButton.innerText();
    label !== "Open the Library";
    label = await nextButton.innerText()
  ) {
    await getButton(page, label).click();
    if (label === "Decide on duplicates") await getButton(page, /^Keep both/).click();
    await getButton(page, label).waitFor({ state: "hidden" });
  }
}

/** Imports ChordPro texts through the Import screen and returns to the Library. */
export async function importCharts(page: Page, charts: string[]): Promise<void> {
  await page.goto("/import");
  await chooseImportFiles(page, [createTextFile("songs.cho", charts.join("\n{new_song}\n"))]);
  await saveAllDrafts(page);
  await getButton(page, "Open the Library").click();
  await expect(page.getByTestId("song-row").first()).toBeVisible();
}

export async function openSong(page: Page, title: string): Promise<void> {
  await getVisibleByTestId(page, "song-row").filter({ hasText: title }).click();
  await expect(page.getByRole("heading", { name: title })).toBeVisible();
}

export async function openService(page: Page, name: string): Promise<void> {
  await page.goto("/setlists");
  await getButton(page, new RegExp(name)).click();
  await expect(page.getByTestId("set-item").first()).toBeVisible();
}

/** Creates a service with the given library songs and stays in its editor. */
export async function createService(
  page: Page,
  name: string,
  songTitles: string[] = [],
): Promise<void> {
  await page.goto("/setlists");
  await getButton(page, "New service").click();
  await page.getByLabel("Service name").fill(name);
  await getButton(page, "Create").click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
  if (songTitles.length === 0) return;
  await getButton(page, "Add song").click();
  for (const title of songTitles)
    await page.getByRole("dialog").getByTestId("song-row").filter({ hasText: title }).click();
  await getButton(page, "Done").click();
  await expect(page.getByTestId("set-item")).toHaveCount(songTitles.length);
}
