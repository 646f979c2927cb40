import { readFile } from "node:fs/promises";
import { chooseImportFiles, createTextFile, getButton } from "../support/app";
import {
  expectBadge,
  expectItem,
  startService,
  submitInvitation,
  toggleSwitch,
} from "../support/live";
import { expect, test } from "../support/multi-device-test";

test.use({ allowsOtherOrigins: true });

let member;

test.beforeEach(async ({ page, openDevice }) => {
  await startService(page);
  await toggleSwitch(page, "Band sync", "Host over the internet");
  await expectBadge(page, "Hosting");
  const code = await page.getByTestId("room-code").innerText();
  member = await openDevice();
  await submitInvitation(member, { code, transport: "remote" });
  await expect(member.getByText("Ask the leader for the set")).toBeVisible();
});

test("a remote member who opens the shared set follows a restarted host", async ({ page }) => {
  const download = page.waitForEvent("download");
  await getButton(page, /Share the set/).click();
  const setFile = await readFile(await (await download).path(), "utf8");
  await getButton(member, "Open the set file").click();
  await chooseImportFiles(member, [createTextFile("Morning.worshipset", setFile)]);
  await expect(member.getByText("Added to Setlists")).toBeVisible();
  await getButton(member, "Back").click();
  await expectItem(member, "Amazing Grace");
  await page.goto("/");
  await getButton(page, "Next item").click();
  await expectItem(member, "धन्यवाद येशू");
});

test("a remote member without the set sees an unplanned verse", async ({ page }) => {
  await getButton(page, "Jump to").click();
  await page.getByLabel("Find a song or verse").fill("John 3:16");
  await getButton(page, /John 3:16/).click();
  await expect(member.getByText("For God so loved the world")).toBeVisible();
});

test("ending the performance deletes the room", async ({ page }) => {
  await getButton(page, "Key and view").click();
  await getButton(page, /End the performance/).click();
  await expectBadge(member, "Room ended");
});
