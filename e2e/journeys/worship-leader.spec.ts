import { createSamplePhoto } from "../../dev/import/sample-photos";
import {
  AMAZING_GRACE,
  chooseImportFiles,
  createTextFile,
  DHANYABAD,
  getButton,
  getVisibleByTestId,
  getVisibleText,
  saveAllDrafts,
} from "../support/app";
import { chooseBackupFile, downloadBackup } from "../support/backup";
import { downloadFile } from "../support/download";
import { getScrollTop, toggleSwitch } from "../support/live";
import { expect, test } from "../support/journey-test";
import {
  addSongs,
  addVerse,
  closeSheet,
  expectHeading,
  goBack,
  searchAndOpenSong,
  startNewService,
  tapButtons,
} from "../support/navigation";
import { selectRadio } from "../support/stage";

const ENGLISH_LINE = "That saved a wretch like me";
const NEPALI_LINE = "मजस्तो पापीलाई बचायो";

test("a worship leader moves in, plans, leads with a projector and changes phones", async ({
  page,
  openDevice,
}) => {
  await page.goto("/");

  await test.step("import ChordPro files, a PDF and a photo", async () => {
    const printer = await openDevice();
    await printer.setContent("<h1>Silent Night</h1><pre>G      D7\nSilent night, holy night</pre>");
    await tapButtons(page, "Import songs");
    await chooseImportFiles(page, [
      createTextFile("grace.cho", AMAZING_GRACE),
      createTextFile("dhanyabad.cho", DHANYABAD),
      { name: "night.pdf", mimeType: "application/pdf", buffer: await printer.pdf() },
      { name: "page.jpg", mimeType: "image/jpeg", buffer: createSamplePhoto(1, 4).jpegBytes },
    ]);
    await expect(getButton(page, /Needs a check.*page\.jpg|page\.jpg.*Needs a check/)).toBeVisible({
      timeout: 40_000,
    });
    await saveAllDrafts(page);
    await tapButtons(page, "Open the Library");
    await expect(getVisibleByTestId(page, "song-row")).toHaveCount(4);
  });

  await test.step("tag every song at once", async () => {
    await tapButtons(page, "Select songs", "Select all", "Change tags");
    await page.getByLabel("Tags to add").fill("Youth");
    await tapButtons(page, "Save", "Tag");
    await expect(page.getByRole("radio", { name: "Youth (4)" })).toBeVisible();
    await closeSheet(page);
  });

  await test.step("export the library", async () => {
    await tapButtons(page, "Add songs");
    expect((await downloadFile(page, /^Export all songs/)).name).toMatch(/\.zip$/);
  });

  await test.step("give a hymn its Nepali words", async () => {
    await searchAndOpenSong(page, "Amazing Grace", "amazng grace");
    await tapButtons(page, "More actions", "Translate lyrics", /^Nepali.*No translator/);
    await page.getByLabel(ENGLISH_LINE).fill(NEPALI_LINE);
    await tapButtons(page, "Save");
    await expect(getVisibleByTestId(page, "chart")).toContainText(NEPALI_LINE);
    await goBack(page);
  });

  await test.step("plan the service", async () => {
    await startNewService(page, "Saturday");
    await addSongs(page, ["Amazing Grace", "धन्यवाद येशू"]);
    await addVerse(page, "Psalm 23:1-3");
    await tapButtons(page, "Add segment");
    await page.getByLabel("Name", { exact: true }).fill("Sermon");
    await page.getByLabel("Who is serving").fill("Pastor");
    await tapButtons(page, "Save");
    await expect(getVisibleByTestId(page, "set-item")).toHaveCount(4);
    await expect(page.getByTestId("flow-card")).toContainText("Weakest join");
  });

  await test.step("share the set with the text of its reading", async () => {
    await tapButtons(page, "More actions", "Share or print");
    const { buffer } = await downloadFile(page, /^Plain text/);
    expect(buffer.toString()).toMatch(/Sermon[^]*wretch[^]*महिमा[^]*Yahweh is my shepherd/);
  });

  await test.step("print the set", async () => {
    await tapButtons(page, "More actions", "Share or print", "Print");
    await expect(page.frameLocator("iframe").locator("h1")).toHaveCount(4);
  });

  await test.step("lead with the projector", async () => {
    await tapButtons(page, "Perform");
    await toggleSwitch(page, "Audience display", "Show the words");
    await selectRadio(page.getByRole("radiogroup", { name: "for readings" }), "English KJV");
    await selectRadio(page.getByRole("radiogroup", { name: "Second Bible" }), "English WEB");
    const popup = page.waitForEvent("popup");
    await tapButtons(page, /^Open the audience window/, "Close");
    const projector = (await popup).getByTestId("audience-view");
    await expect(projector).toContainText(ENGLISH_LINE);
    await expect(projector).toContainText(NEPALI_LINE);
    await tapButtons(page, "Next item");
    await expect(projector).toContainText("तपाईंको महिमा होस्");
    await tapButtons(page, "Next item");
    await expect(page.getByTestId("performance-scroll")).toContainText("He restores my soul");
    await expect(projector).toContainText(/The Lord is my shepherd[^]*Yahweh is my shepherd/i);
    await tapButtons(page, "Next slide");
    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(0);
    await tapButtons(page, "Next item");
    await expectHeading(page, "Sermon");
    await expect(projector).toHaveText("");
    await tapButtons(page, "Key and view", /^End the performance/);
    await expectHeading(page, "Saturday");
    await goBack(page);
  });

  await test.step("report song usage", async () => {
    await tapButtons(page, "Settings", /^Song usage/);
    await page.getByLabel("Last day").fill("2099-12-31");
    await expect(getVisibleText(page, "Sung in 1 service")).toHaveCount(2);
    expect((await downloadFile(page, "Export CSV")).buffer.toString()).toContain("Amazing Grace");
    await goBack(page);
  });

  await test.step("restore a backup on a new phone, then erase the old one", async () => {
    await tapButtons(page, /^Backup and restore/);
    const backup = await downloadBackup(page);
    const newPhone = await openDevice();
    await newPhone.goto("/");
    await tapButtons(newPhone, "Settings", /^Backup and restore/);
    await chooseBackupFile(newPhone, backup);
    await tapButtons(newPhone, "Restore", "Done");
    await goBack(newPhone, 2);
    await expect(getVisibleByTestId(newPhone, "song-row")).toHaveCount(4);

    await goBack(page);
    await tapButtons(page, /^Delete my data/, "Delete everything", "Delete");
    await expect(page.getByText("Bring your songs")).toBeVisible();
  });
});
