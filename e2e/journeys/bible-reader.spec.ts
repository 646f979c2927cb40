import { getSearchIndexPath } from "@worship/core/bible/bundled-bible";
import { generatedContent } from "../../scripts/content/generated-content";
import { getButton, getVisibleByTestId, getVisibleText } from "../support/app";
import { getLatestReply, openAssistant, sendMessage } from "../support/assistant";
import { expect, test } from "../support/journey-test";
import {
  chooseVerseAction,
  closeSheet,
  expectHeading,
  goBack,
  openPassage,
  openTab,
  tapButtons,
} from "../support/navigation";
import { getSpeechState, installFakeSpeech } from "../support/speech";

test.use({ permissions: ["clipboard-read", "clipboard-write"] });

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());

test.beforeEach(async ({ page }) => {
  await installFakeSpeech(page, ["en-US"]);
  await page.goto("/");
  await openTab(page, "Bible");
});

test("a Bible reader reads, marks, asks, follows a plan, prays and listens", async ({ page }) => {
  await test.step("read a psalm with its summary and commentary", async () => {
    await openPassage(page, "Psalm 117");
    await expect(getVisibleByTestId(page, "chapter-summary")).toContainText("Source:");
    await tapButtons(page, "Study this chapter");
    await page.getByRole("radio", { name: "Commentary" }).click();
    await expect(getVisibleText(page, /Source: Matthew Henry/)).toBeVisible();
    await goBack(page);
  });

  await test.step("highlight, bookmark and write a note", async () => {
    await chooseVerseAction(page, 1, "Green highlight");
    await chooseVerseAction(page, 1, "Bookmark");
    await chooseVerseAction(page, 2, "Add note");
    await page.getByLabel("Your note").fill("For every nation");
    await tapButtons(page, "Save", "Notes");
    await expect(page.getByTestId("annotation")).toHaveCount(3);
    await goBack(page);
  });

  await test.step("copy a verse, and share one from a browser with no share sheet", async () => {
    await chooseVerseAction(page, 1, "Copy");
    await expect.poll(() => readClipboard(page)).toMatch(/^Praise Yahweh.*\nPsalm 117:1 \(WEB\)$/);
    await page.evaluate(() => delete Navigator.prototype.share);
    await chooseVerseAction(page, 2, "Share");
    await expect.poll(() => readClipboard(page)).toContain("Psalm 117:2 (WEB)");
  });

  await test.step("ask about a verse, and open a quotation from an answer", async () => {
    await chooseVerseAction(page, 1, "Ask the assistant");
    await sendMessage(page, "what does this mean");
    await expect(getLatestReply(page)).toContainText("Psalm 117:1 (WEB)");
    await sendMessage(page, "verses about hope");
    await getLatestReply(page)
      .getByRole("link", { name: /Romans 15:13 \(WEB\)/ })
      .click();
    await expect(getVisibleByTestId(page, "verse-13")).toContainText("God of hope");
    await goBack(page);
  });

  await test.step("start the assistant's plan, and read its first day", async () => {
    await openAssistant(page);
    await sendMessage(page, "3 day plan on peace");
    await tapButtons(page, "Start this plan");
    await expect(getVisibleText(page, "Days read: 0 of 3")).toBeVisible();
    await goBack(page);
    await tapButtons(page, "Plans");
    await page.getByRole("checkbox", { name: "Mark as read" }).click();
    await expect(getVisibleByTestId(page, "plan-card")).toContainText("Days read: 1 of 3");
    await goBack(page);
  });

  await test.step("reflect on the verse of the day", async () => {
    await tapButtons(page, "Today", /^Verse of the day/);
    await expect(getButton(page, /^Reflection/)).toBeVisible();
    await goBack(page);
  });

  await test.step("pray with a Manna verse in Lampstand", async () => {
    await tapButtons(page, "Manna", "Anxiety", /^Philippians 4:6-7/);
    await tapButtons(page, "Hold the flame to pray", "Start prayer");
    await expectHeading(page, "Be still");
    await expect(getButton(page, "Open the assistant")).toBeHidden();
    await tapButtons(page, ...Array(5).fill("Next"), "Amen");
    await goBack(page, 3);
  });

  await test.step("listen until a verse is projected", async () => {
    await tapButtons(page, "Read aloud", "Sleep timer, speed and voice");
    await page.getByRole("radio", { name: "30 min" }).click();
    await closeSheet(page);
    await expect.poll(() => getSpeechState(page)).toMatchObject({ isSpeaking: true });
    await chooseVerseAction(page, 2, "Project");
    await expect(getButton(page, "Black screen")).toBeVisible();
    await expect.poll(() => getSpeechState(page)).toMatchObject({ isSpeaking: false });
  });
});

test("a Bible reader reads Nepali beside English", async ({ page }) => {
  test.skip(
    !generatedContent.hasFile(getSearchIndexPath("NPIULB")),
    "This build has no Nepali Bible",
  );
  await tapButtons(page, "Parallel translation");
  await page.getByTestId("translation-row").filter({ hasText: "नेपाली" }).click();
  await expect(getVisibleText(page, "In the beginning was the Word")).toBeInViewport();
  await expect(getVisibleText(page, /वचन/).first()).toBeInViewport();
});
