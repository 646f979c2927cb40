import { TEST_KEYS } from "../../dev/assistant/provider-settings";
import { AMAZING_GRACE, getButton, importCharts, openSong } from "../support/app";
import { enableCloud, getLatestReply, openAssistant, sendMessage } from "../support/assistant";
import { expect, test } from "../support/test";

test.use({ allowsOtherOrigins: true });

async function askCloud(page, prompt) {
  await openAssistant(page);
  await sendMessage(page, prompt);
  await getButton(page, "Agree and send").click();
}

test("web research lists its sources", async ({ page }) => {
  await page.goto("/settings");
  await enableCloud(page, TEST_KEYS.success);
  await page.getByRole("switch", { name: /Web research/ }).click();
  await askCloud(page, "verses about hope");
  await expect(getLatestReply(page)).toContainText("Answered by the cloud");
  await expect(page.getByRole("link", { name: /example.org/ })).toHaveCount(1);
});

test("consent lasts for a chat until its context changes", async ({ page }) => {
  await importCharts(page, [AMAZING_GRACE]);
  await getButton(page, "Settings").click();
  await enableCloud(page, TEST_KEYS.success);
  await getButton(page, "Back").click();
  await openSong(page, "Amazing Grace");
  await askCloud(page, "hello");
  await sendMessage(page, "thanks");
  await expect(page.getByText("Answered by the cloud")).toHaveCount(2);
  await getButton(page, /Remove the context/).click();
  await sendMessage(page, "hello");
  await expect(page.getByText("Send to OpenAI?")).toBeVisible();
});

test("a made-up quotation from the cloud is caught", async ({ page }) => {
  await page.goto("/settings");
  await enableCloud(page, TEST_KEYS.misquotation);
  await askCloud(page, "verses about hope");
  await expect(getLatestReply(page)).toContainText("For God so loved the world");
  await expect(getLatestReply(page)).toContainText("Hezekiah 4:2 is unverified");
  await expect(getLatestReply(page)).not.toContainText(/guitars|drummers/);
});

test("a cloud error falls back to the device and marks the message", async ({ page }) => {
  await page.goto("/settings");
  await enableCloud(page, TEST_KEYS.rateLimit);
  await askCloud(page, "verses about hope");
  await expect(getLatestReply(page)).toContainText("Romans 15:13");
  await expect(getLatestReply(page)).toContainText("Answered on this device instead");
});

test("the cloud answers when the on-device engine cannot load", async ({ page }) => {
  await page.route("**/assistant/knowledge*", (route) => route.abort());
  await page.goto("/settings");
  await enableCloud(page, TEST_KEYS.success);
  await askCloud(page, "verses about hope");
  await expect(getLatestReply(page)).toContainText("Answered by the cloud");
});
