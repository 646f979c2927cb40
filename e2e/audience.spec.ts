import { getButton } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import { resumePerformance, toggleSwitch } from "./support/live";
import { expect, test } from "./support/multi-device-test";
import { chooseVerseAction } from "./support/navigation";

const FIRST_SLIDE = "Stanza 1 <b>begins</b> How sweet the sound That saved a wretch like me";

test.use({ storageState: LIBRARIES.performance });

test.beforeEach(async ({ page }) => {
  await resumePerformance(page);
  await toggleSwitch(page, "Audience display", "Show the words");
});

async function openAudienceWindow(page) {
  const popup = page.waitForEvent("popup");
  await getButton(page, /Open the audience window/).click();
  await getButton(page, "Close").click();
  await (await popup).setViewportSize({ width: 1280, height: 720 });
  return popup;
}

test("the second window shows only the words and their credit, until one tap blacks it", async ({
  page,
}) => {
  const view = (await openAudienceWindow(page)).getByTestId("audience-view");
  await expect(view).toHaveText(`${FIRST_SLIDE} Amazing Grace · John Newton`, {
    useInnerText: true,
  });
  await getButton(page, "Black screen").click();
  await expect(view).toHaveText("");
});

test("Esther 8:9, projected from the Bible, splits instead of shrinking", async ({ page }) => {
  const words = (await openAudienceWindow(page)).getByTestId("slide-words").locator("div");
  const lyricFontSize = await words.evaluate((element) => getComputedStyle(element).fontSize);
  await page.goto("/bible?ref=EST 8:9");
  await chooseVerseAction(page, 9, "Project");
  for (const phrase of ["scribes were called", "Mordecai", "in their language."]) {
    await expect(words).toContainText(phrase);
    await expect(words).toBeInViewport({ ratio: 1 });
    await expect(words).toHaveCSS("font-size", lyricFontSize);
    await getButton(page, "Next slide").click();
  }
});

test.describe("the page served on the local network", () => {
  test.use({ allowsOtherOrigins: true });

  test("a plain browser shows markup as text, and follows the slides", async ({
    page,
    openDevice,
  }) => {
    await page.getByRole("switch", { name: "Any browser on this Wi-Fi" }).click();
    const [pageUrl] = (await page.getByText(/^Open http/).innerText()).match(/http\S+/);
    await getButton(page, "Close").click();
    const television = await openDevice();
    await television.goto(pageUrl);
    await expect(television.locator("#lines")).toHaveText(FIRST_SLIDE);
    await page.keyboard.press("PageDown");
    await expect(television.locator("#lines")).toContainText("Stanza 2");
  });
});
