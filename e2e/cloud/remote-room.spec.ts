import { chooseImportFiles, createTextFile, getButton } from "../support/app";
import { downloadFile } from "../support/download";
import {
  expectBadge,
  expectItem,
  startService,
  submitInvitation,
  toggleSwitch,
} from "../support/live";
import { expect, test } from "../support/multi-device-test";
import { tapButtons } from "../support/navigation";

test.use({ allowsOtherOrigins: true });

test("a member with an empty library follows a remote room until it ends", async ({
  page,
  openDevice,
}) => {
  const member = await openDevice();

  await test.step("a member without the set is told to ask for it", async () => {
    await startService(page);
    await toggleSwitch(page, "Band sync", "Host over the internet");
    await expectBadge(page, "Hosting");
    const code = await page.getByTestId("room-code").innerText();
    await submitInvitation(member, { code, transport: "remote" });
    await expect(member.getByText("Ask the leader for the set")).toBeVisible();
  });

  await test.step("an unplanned verse needs no set", async () => {
    await getButton(page, "Jump to").click();
    await page.getByLabel("Find a song or verse").fill("John 3:16");
    await getButton(page, /John 3:16/).click();
    await expect(member.getByText("For God so loved the world")).toBeVisible();
  });

  await test.step("the shared set file gives the member the chart", async () => {
    await tapButtons(page, "Previous item", "Band sync");
    const { buffer } = await downloadFile(page, /Share the set/);
    await getButton(member, "Open the set file").click();
    await chooseImportFiles(member, [createTextFile("Morning.worshipset", buffer.toString())]);
    await expect(member.getByText("Added to Setlists")).toBeVisible();
    await getButton(member, "Back").click();
    await expectItem(member, "Amazing Grace");
  });

  await test.step("the member follows a restarted host", async () => {
    await page.goto("/");
    await getButton(page, "Next item").click();
    await expectItem(member, "धन्यवाद येशू");
  });

  await test.step("ending the performance deletes the room", async () => {
    await tapButtons(page, "Key and view", /End the performance/);
    await expectBadge(member, "Room ended");
  });
});
