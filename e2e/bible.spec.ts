import {
  createService,
  getButton,
  getVisibleByTestId,
  openSong,
  presetSettings,
} from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { getSpeechState, installFakeSpeech, UTTERANCE_MS } from "./support/speech";
import { expect, test } from "./support/test";

const getVerse = (page, verse) => getVisibleByTestId(page, `verse-${verse}`);

async function chooseTranslation(page, name) {
  await getButton(page, /, choose a translation$/).click();
  await getButton(page.getByRole("dialog"), name).click();
}

async function searchBible(page, query) {
  await getButton(page, "Search the Bible").click();
  await page.getByRole("searchbox").fill(query);
}

test("acceptance check 11: read-aloud stops after a 15-minute sleep timer", async ({ page }) => {
  await installFakeSpeech(page, ["en-US"]);
  await page.clock.install();
  await page.goto("/bible?ref=JHN 3");
  await getButton(page, "Read aloud").click();
  await getButton(page, "Sleep timer, speed and voice").click();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await page.getByRole("radio", { name: "15 min" }).dispatchEvent("click");
  await page.clock.fastForward("14:59");
  await expect.poll(() => getSpeechState(page)).toMatchObject({ isSpeaking: true });
  await page.clock.fastForward("00:01");
  expect(await getSpeechState(page)).toMatchObject({ isSpeaking: false });
  await page.clock.resume();
  await expect(getButton(page, "Start reading")).toBeVisible();
});

test("the reader follows read-aloud into the next chapter", async ({ page }) => {
  await installFakeSpeech(page, ["en-US"]);
  await page.clock.install();
  await page.goto("/passage?ref=PSA 22:31&autoplay=1");
  await expect(getVerse(page, 31)).toHaveAttribute("aria-current", "true");
  await page.clock.fastForward(UTTERANCE_MS);
  await expect(page.getByRole("heading", { name: "Psalm 23" })).toBeVisible();
  await expect(getVerse(page, 1)).toHaveAttribute("aria-current", "true");
  expect((await getSpeechState(page)).lastUtterance.text).toContain("Yahweh is my shepherd");
});

test("read-aloud without a voice says how to get one", async ({ page }) => {
  await installFakeSpeech(page, ["fr-FR"]);
  await page.goto("/bible?autoplay=1");
  await expect(page.getByText(/no offline voice for English\. To add one/)).toBeVisible();
});

test("a search result opens at its verse, which is kept across screens and translations", async ({
  page,
}) => {
  await page.goto("/bible");
  await searchBible(page, "lamp to my feet");
  await expect(page.getByTestId("match").first()).toHaveText("lamp");
  await page.getByTestId("search-result").filter({ hasText: "Psalm 119:105" }).click();
  await expect(getVerse(page, 105)).toBeInViewport();
  await chooseTranslation(page, /King James/);
  await getButton(page, "Notes").click();
  await getButton(page, "Back").click();
  await expect(getVerse(page, 105)).toContainText("a lamp unto my feet");
  await expect(getVerse(page, 105)).toBeInViewport();
});

test("a reload opens the last chapter read, not the link that opened the tab", async ({ page }) => {
  await page.goto("/bible?ref=JHN 3");
  await getButton(page, "Next chapter").click();
  await expect(page).toHaveURL("/bible");
  await page.reload();
  await expect(page.getByRole("heading", { name: "John 4" })).toBeVisible();
});

test("a swipe turns the chapter", async ({ page }) => {
  await page.goto("/bible?ref=MAL 4");
  await expect(getVerse(page, 1)).toBeVisible();
  await page.mouse.move(300, 300);
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole("heading", { name: "Matthew 1" })).toBeVisible();
  await expect(getButton(page, "Read aloud")).toBeVisible();
});

test("a note on a range is found by the words of its verses", async ({ page }) => {
  await page.goto("/bible?ref=JHN 3:16");
  await getVerse(page, 16).click();
  await getVerse(page, 17).click();
  await getButton(page, "Add note").click();
  await page.getByLabel("Your note").fill("For the sermon");
  await getButton(page, "Save").click();
  await getButton(page, "Notes").click();
  await page.getByRole("searchbox").fill("leviathan");
  await expect(page.getByText("Nothing matches")).toBeVisible();
  await page.getByRole("searchbox").fill("loved");
  await expect(page.getByTestId("annotation")).toContainText(/John 3:16-17.*For the sermon/);
});

test("a typed reference becomes a verse item of a service", async ({ page }) => {
  await createService(page, "Saturday");
  await getButton(page, "Add verse").click();
  await page.getByRole("searchbox", { name: "Reference or words" }).fill("ps 23:1-3");
  await getButton(page, "Add Psalm 23:1-3").click();
  await expect(page.getByTestId("set-item")).toContainText("Psalm 23:1-3");
});

test("a verse item is performed in the translation it was added from", async ({ page }) => {
  await createService(page, "Youth night");
  const serviceUrl = page.url();
  await page.goto("/bible?ref=PSA 23&translation=KJV");
  await getVerse(page, 1).click();
  await getButton(page, "Add to setlist").click();
  await getButton(page.getByRole("dialog"), /Youth night/).click();
  await expect(page.getByRole("status")).toContainText("Youth night");
  await page.goto(serviceUrl);
  await getButton(page, "Perform").click();
  await expect(page.getByText("I shall not want")).toBeVisible();
});

test.describe("online translations", () => {
  test.use({ allowsOtherOrigins: true });

  test("a downloaded translation is searched without the service", async ({ page }) => {
    await page.goto("/translations");
    await getButton(page, "Download Two Gospels sample").click();
    await getButton(page, /Two Gospels sample Works offline/).click();
    await page.route("**/api/**", (route) => route.abort());
    await getButton(page, "Read now").click();
    await searchBible(page, "only begotten son");
    await expect(page.getByText(/verses in GSP/)).toBeVisible();
    await page.goto("/translations");
    await expect(page.getByRole("alert")).toContainText("Needs connection");
  });

  test("a link opens the same psalm in a translation with Septuagint numbering", async ({
    page,
  }) => {
    await page.goto("/translations");
    await page.getByRole("searchbox").fill("septuagint");
    await getButton(page, /SEP Septuagint/).click();
    await getButton(page, "Read online").click();
    await page.goto("/bible?ref=PSA 121");
    await expect(getVerse(page, 1)).toContainText(/\(120:1\)\s+I will lift up mine eyes/);
  });

  test("a Hindi interface offers a Hindi Bible", async ({ page }) => {
    await presetSettings(page, { uiLang: "hi" });
    await page.goto("/bible");
    await getButton(page, "हिन्दी बाइबल डाउनलोड करें").click();
    await expect(page.getByTestId("translation-row")).toHaveText([/हिन्दी नमूना/]);
  });

  for (const [key, expectedText] of [
    ["dev-esv-key", "In the beginning was the Word"],
    ["wrong-key", "The ESV key was refused"],
  ]) {
    test(`the ESV with the key ${key} shows "${expectedText}"`, async ({ page }) => {
      await page.goto("/bible");
      await getButton(page, "Settings").click();
      await getButton(page, /^ESV key/).click();
      await page.getByLabel("Your key").fill(key);
      await getButton(page, "Save").click();
      await getButton(page, "Back").click();
      const response = page.waitForResponse("**/v3/passage/text/**");
      await chooseTranslation(page, /English Standard/);
      await response;
      await expect(page.getByText(expectedText)).toBeVisible();
    });
  }
});

test.describe("with a song", () => {
  test.use({ storageState: LIBRARIES.oneSong });

  test("a song shows the verse linked to it", async ({ page }) => {
    await page.goto("/");
    await openSong(page, "Amazing Grace");
    await getButton(page, "Link a verse").click();
    await getButton(page, "Ephesians").click();
    await getButton(page, "2").click();
    await page.getByRole("checkbox", { name: /You were made alive/ }).click();
    await getButton(page, "Add Ephesians 2:1").click();
    await expect(page.getByTestId("passage")).toContainText("You were made alive");
  });
});
