import { getButton, getVisibleByTestId, getVisibleText } from "../support/app";
import { getLatestReply, openAssistant, sendMessage } from "../support/assistant";
import { expect, test } from "../support/journey-test";
import { installToneMicrophone } from "../support/microphone";
import { addHymnal, expectHeading, goBack, openTab, tapButtons } from "../support/navigation";

test("a learner tunes, studies, drills, asks for help and writes a song", async ({ page }) => {
  await installToneMicrophone(page, 110);
  await page.goto("/");
  await addHymnal(page);
  await openTab(page, "Learn");

  await test.step("tune the A string", async () => {
    await tapButtons(page, "Start tuning");
    await expect(page.getByText("In tune", { exact: true })).toBeVisible();
    await tapButtons(page, "Play the tone D3");
    await page.getByRole("radio", { name: "Chords" }).click();
    await goBack(page);
  });

  await test.step("look up a term and a chord", async () => {
    await tapButtons(page, /^Glossary/);
    await page.getByLabel("Search the glossary").fill("barre");
    await getVisibleByTestId(page, "glossary-row")
      .filter({ hasText: /^Barre chord/ })
      .click();
    await expect(page.getByRole("img", { name: "Frets: 1 3 3 2 1 1" })).toBeVisible();
    await goBack(page, 2);
    await tapButtons(page, /^Chord library/);
    await page.getByRole("radio", { name: "G", exact: true }).click();
    await expect(page.getByRole("img", { name: "Frets: 3 2 0 0 0 3" })).toBeVisible();
    await tapButtons(page, "Hear it");
    await goBack(page);
  });

  await test.step("review a flashcard and build a chord", async () => {
    await tapButtons(page, /^Flashcards/, /^Key signatures/, "Show answer", /^Good/);
    await expectHeading(page, "G major");
    await goBack(page, 2);
    await tapButtons(page, /^Chord trainer/);
    for (const name of ["C", "E", "G"])
      await page.getByRole("checkbox", { name, exact: true }).getByText(name).click();
    await expect(page.getByTestId("played-chord")).toHaveText("You are playing C");
    await goBack(page);
  });

  await test.step("open a drill from the assistant's ear-training plan", async () => {
    await openAssistant(page);
    await sendMessage(page, "how do i play Bm");
    await expect(page.getByTestId("assistant-diagram")).toBeVisible();
    await sendMessage(page, "make me an ear training plan");
    await getLatestReply(page).getByRole("link").first().click();
    await tapButtons(page, "Start");
    await getButton(page, /^(Minor|Major|Perfect) \d/)
      .first()
      .click();
    await expect(page.getByRole("img", { name: /% correct/ })).toBeVisible();
    await goBack(page);
  });

  await test.step("save a practice set from the assistant", async () => {
    await openAssistant(page);
    await sendMessage(page, "10 minute set in G");
    await tapButtons(page, "Save as setlist");
    await expect(page.getByTestId("service-total")).toHaveText(/(9|10|11) min/);
    await goBack(page);
  });

  await test.step("write a first song", async () => {
    await openTab(page, "Library");
    await tapButtons(page, "Add songs", "Write a song");
    await page.getByLabel("Title", { exact: true }).fill("Morning Song");
    await page.getByLabel("Lyrics and chords").fill("[G]Thank you for the [C]morning");
    await tapButtons(page, "Save");
    await expectHeading(page, "Morning Song");
    await goBack(page);
  });

  await test.step("read the help, privacy and credits, then switch to Nepali", async () => {
    await tapButtons(page, "Settings");
    for (const title of ["Help", "Privacy", "Credits"]) {
      await tapButtons(page, title);
      await expectHeading(page, title);
      await goBack(page);
    }
    await page.getByRole("radio", { name: "Dark" }).click();
    await page.getByRole("radio", { name: "नेपाली" }).click();
    await expect(getVisibleText(page, "भाषा").first()).toBeVisible();
  });
});
