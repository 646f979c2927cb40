import { getButton, getVisibleByTestId, getVisibleText, openSong } from "../support/app";
import { expect, test } from "../support/journey-test";
import { expectBadge, expectItem, getScrollTop, hostLocalRoom } from "../support/live";
import {
  addHymnal,
  addSongs,
  addVerse,
  chooseVerseAction,
  goBack,
  openTab,
  startNewService,
  tapButtons,
} from "../support/navigation";

test.use({ allowsSocketBridge: true });

test("a band member with an empty phone follows the leader, keeps the set and practises", async ({
  page,
  openDevice,
}) => {
  const leader = await openDevice();
  await Promise.all([page.goto("/"), leader.goto("/")]);

  const { code, address } = await test.step("the leader hosts a rehearsal", async () => {
    await addHymnal(leader);
    await startNewService(leader, "Rehearsal");
    await addSongs(leader, ["Abide with Me"]);
    await addVerse(leader, "Psalm 23:1");
    await tapButtons(leader, "Perform");
    return hostLocalRoom(leader);
  });

  await test.step("join, and follow the chart in Nashville numbers", async () => {
    await openTab(page, "Setlists");
    await tapButtons(page, "Join a band");
    await page.getByLabel("Room code").fill(code.toLowerCase());
    await page.getByLabel("Your name").fill("Bass");
    await page.getByLabel("Leader's address").fill(address);
    await tapButtons(page, "Join");
    await expectItem(page, "Abide with Me");
    await tapButtons(page, "Key and view");
    await page.getByRole("radio", { name: "Nashville" }).click();
    await tapButtons(page, "Close");
    await expect(getVisibleByTestId(page, "chord").first()).toHaveText("1");
    await expect(getVisibleByTestId(leader, "chord").first()).toHaveText("D");
    await tapButtons(leader, "Start auto-scroll");
    await expect.poll(() => getScrollTop(page)).toBeGreaterThan(5);
  });

  await test.step("play to the metronome", async () => {
    await tapButtons(page, "Metronome", "Start the click", "Faster tempo", "Stop the click");
    await expect(getButton(page, "Start the click")).toBeVisible();
  });

  await test.step("follow a planned reading, then a verse sent from the Bible", async () => {
    await tapButtons(leader, "Next item");
    await expect(getVisibleText(page, "Yahweh is my shepherd")).toBeVisible();
    await goBack(leader, 2);
    await openTab(leader, "Bible");
    await chooseVerseAction(leader, 1, "Send to the band");
    await expect(getVisibleText(page, "In the beginning was the Word")).toBeVisible();
  });

  await test.step("keep the set after the room ends", async () => {
    await tapButtons(leader, "Key and view", /^End the performance/);
    await expectBadge(page, "Room ended");
    await tapButtons(page, "Band sync", /^Keep a copy of this set/);
    await expect(page.getByText("Saved in your Setlists")).toBeVisible();
    await tapButtons(page, "Leave the band");
    await expect(getButton(page, /Rehearsal.*2 items/)).toBeVisible();
  });

  await test.step("practise at home", async () => {
    await openTab(page, "Library");
    await openSong(page, "Abide with Me");
    await page.getByRole("radio", { name: "Bass" }).click();
    await tapButtons(page, "Transpose up", "Transpose up");
    await expect(getVisibleByTestId(page, "chord").first()).toHaveText("E");
    await page.getByRole("radio", { name: "Piano" }).click();
    await tapButtons(page, "More actions", "Practise", /^Verse 1/, "Play the loop");
    await expect(page.getByTestId("sounding-chord")).toHaveText("E");
  });
});
