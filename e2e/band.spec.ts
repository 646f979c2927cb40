import { getButton, getVisibleByTestId, presetSettings } from "./support/app";
import { LIBRARIES } from "./support/libraries";
import {
  expectBadge,
  expectItem,
  hostLocalRoom,
  resumePerformance,
  submitInvitation,
  toggleSwitch,
} from "./support/live";
import { expect, test } from "./support/multi-device-test";
import { chooseVerseAction, openTab, tapButtons } from "./support/navigation";
import { addCueAction } from "./support/stage";

// Only one host at a time can hold the discovery port on loopback.
test.describe.configure({ mode: "default" });

test("a verse sent before any room exists shows the new room's code", async ({ page }) => {
  await page.goto("/bible");
  await chooseVerseAction(page, 1, "Send to the band");
  await expect(page.getByTestId("room-code")).toBeVisible();
});

test("selecting another transport cancels the unfinished join", async ({ page }) => {
  await page.clock.install();
  await submitInvitation(page, { code: "AAAAAA" });
  const notice = page.getByText("Still looking");
  await expect(async () => {
    await page.clock.runFor(11_000);
    expect(await notice.isVisible()).toBe(true);
  }).toPass();
  await page.getByRole("radio", { name: "Internet" }).click();
  await expect(notice).toBeHidden();
});

test.describe("in a local room", () => {
  test.use({ storageState: LIBRARIES.performance });

  let invitation;
  let member;

  test.beforeEach(async ({ page, openDevice }) => {
    await resumePerformance(page);
    invitation = await hostLocalRoom(page);
    member = await openDevice();
  });

  async function joinRoom() {
    await submitInvitation(member, invitation);
    await expectItem(member, "Amazing Grace");
  }

  test("acceptance check 7: a member with an empty library follows the host's next item", async ({
    page,
  }) => {
    await joinRoom();
    await getButton(page, "Next item").click();
    await expectItem(member, "धन्यवाद येशू");
  });

  test("a member follows the key and section with their own capo and text size", async ({
    page,
  }) => {
    await presetSettings(member, { chartTextPercent: 150 });
    await joinRoom();
    await getButton(member, "Key and view").click();
    await getButton(member, "Move capo up").click();
    await getButton(page, "Verse 3").click();
    await getButton(page, "Key and view").click();
    await getButton(page, "Transpose up").click();
    await expect(member.getByText("Sounds in Ab · capo 1 · G shapes")).toBeVisible();
    await expect(member.getByRole("heading", { name: "Verse 3" })).toBeInViewport();
  });

  test("a member who looks ahead does not steer the host, and can follow again", async ({
    page,
  }) => {
    await joinRoom();
    await getButton(member, "Next item").click();
    await expectItem(member, "धन्यवाद येशू");
    await getButton(member, "Follow the leader").click();
    await expectItem(member, "Amazing Grace");
    await expectItem(page, "Amazing Grace");
  });

  test("a member who looks ahead still gets the host's key change", async ({ page }) => {
    await joinRoom();
    await getButton(member, "Verse 3").click();
    await tapButtons(page, "Key and view", "Transpose up");
    await expect(member.getByText("Key of Ab")).toBeVisible();
  });

  test("a member rejoins by itself after the host's app is killed", async ({ page }) => {
    await member.clock.install();
    await joinRoom();
    await page.goto("about:blank");
    await member.clock.runFor(11_000);
    await expectBadge(member, "Reconnecting");
    await expect(getVisibleByTestId(member, "chord").first()).toBeVisible();
    await page.goto("/");
    await getButton(page, "Next item").click();
    await expectItem(member, "धन्यवाद येशू");
  });

  test("a slide cue on a member's device leaves it in the band", async ({ page }) => {
    await joinRoom();
    await tapButtons(member, "Band sync", /^Keep a copy of this set/, "Back");
    await openTab(member, "Setlists");
    await tapButtons(
      member,
      /Morning.*2 items/,
      "More actions",
      "Cue list",
      "Add cue to Amazing Grace",
    );
    await addCueAction(member, "Audience slide");
    await tapButtons(member, "Save", "Unlock", /^Go: /);
    await expect(member.getByTestId("cue")).toContainText("The leader chooses the slide");
    await expectBadge(page, "1 joined");
  });

  test("a wrong code is reported beside its field", async () => {
    await submitInvitation(member, { ...invitation, code: "AAAAAA" });
    await expect(member.getByText("No room has this code")).toBeVisible();
  });

  test.describe("without the internet", () => {
    test.use({ allowsOtherOrigins: true });

    test("a remote room needs connection and the local one is still found", async ({ page }) => {
      await page.route("**/accounts:signUp*", (route) => route.abort());
      await toggleSwitch(page, "Band sync", "Host over the internet");
      await expect(page.getByText("Needs connection")).toBeVisible();
      await submitInvitation(member, { code: invitation.code });
      await expectItem(member, "Amazing Grace");
    });

    test("a room that could not open offers no code", async ({ page }) => {
      await page.route("**/accounts:signUp*", (route) => route.abort());
      await toggleSwitch(page, "Band sync", "Host over the internet");
      await page.getByRole("switch", { name: "Host on Wi-Fi or hotspot" }).click();
      await expectBadge(page, "Needs connection");
      await expect(page.getByTestId("room-code")).toBeHidden();
    });
  });

  test("a joined display shows the words, and holds them when the host is lost", async ({
    page,
  }) => {
    await submitInvitation(member, invitation, { isDisplay: true });
    await toggleSwitch(page, "Audience display", "Show the words");
    await expect(member.getByTestId("slide-words")).toContainText("Stanza 1");
    await page.goto("about:blank");
    await expect(member.getByTestId("slide-words")).toContainText("Stanza 1");
  });
});
