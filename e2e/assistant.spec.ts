import { EXPORT_URL } from "../dev/testing/export-server";
import {
  getButton,
  getVisibleByTestId,
  getVisibleText,
  importCharts,
  openSong,
  presetSettings,
} from "./support/app";
import { enableCloud, getLatestReply, openAssistant, sendMessage } from "./support/assistant";
import { expect, test } from "./support/test";

/** Records every socket, and every request that is not a plain read of the app's own files. */
function recordTraffic(page) {
  const urls = [];
  page.on("websocket", (socket) => urls.push(socket.url()));
  page.context().on("request", (request) => {
    const { origin, search } = new URL(request.url());
    if (
      origin !== new URL(EXPORT_URL).origin ||
      search ||
      !["GET", "HEAD"].includes(request.method())
    )
      urls.push(request.url());
  });
  return urls;
}

test("acceptance check 5: nothing is sent with the cloud off, nor before consent", async ({
  page,
}) => {
  const traffic = recordTraffic(page);
  await page.goto("/settings");
  await openAssistant(page);
  await sendMessage(page, "verses about hope");
  await expect(getLatestReply(page)).toContainText("Romans 15:13 (WEB)");
  await expect(getLatestReply(page)).toContainText("Answered on this device");
  await getButton(page, "Close").click();

  await enableCloud(page, "any-key");
  await openAssistant(page);
  await sendMessage(page, "how do i play Bm");
  await expect(page.getByText("Send to OpenAI?")).toBeVisible();
  await expect(page.getByText(/passes through our server function/)).toBeVisible();
  await getButton(page, "Don’t send").click();
  await expect(page.getByTestId("assistant-diagram")).toBeVisible();
  expect(traffic).toEqual([]);
});

test("acceptance check 6: a 20-minute set is saved in one tap", async ({ page }) => {
  const charts = Array.from(
    { length: 10 },
    (_, index) =>
      `{title: Tune ${index}}\n{key: G}\n{duration: ${170 + index * 17}}\n[G]Line ${index}`,
  );
  await importCharts(page, charts);
  await openAssistant(page);
  await sendMessage(page, "20 minute set");
  await getButton(page, "Save as setlist").click();
  await expect(page.getByRole("heading", { name: "Worship set" })).toBeVisible();

  await page.reload();
  await expect(page.getByTestId("flow-card")).toContainText("Weakest join");
  await expect(page.getByTestId("service-total")).toHaveText(/^Total (18|19|20|21|22) min/);
});

test("a song is the chat's context, and a doubtful chord is underlined after transposing", async ({
  page,
}) => {
  await importCharts(page, ["{title: Morning Tune}\n{key: G}\n[G]One [Ebm]two [D]three [G]four"]);
  await openSong(page, "Morning Tune");
  await getButton(page, "Transpose up").click();
  await getButton(page, "Transpose up").click();
  await expect(getVisibleByTestId(page, "chord").nth(1)).toHaveCSS(
    "text-decoration-line",
    "underline",
  );
  await expect(getVisibleText(page, /Fm is unusual in the key of A/)).toBeVisible();

  await openAssistant(page);
  await getButton(page, "Check the chords").click();
  await expect(getLatestReply(page)).toContainText("Ebm is doubtful");
  await getButton(page, "Remove the context: Morning Tune").click();
  await expect(getButton(page, /Remove the context/)).toBeHidden();
});

test("Page Down scrolls to the end of a long reply", async ({ page }) => {
  await page.goto("/assistant?draft=outline of Romans");
  await getButton(page, "Send").click();
  const lastLine = page.getByText("Answered on this device");
  await expect(lastLine).toBeAttached();
  await expect(lastLine).not.toBeInViewport();
  await expect(async () => {
    await page.getByRole("region", { name: "Conversation" }).press("PageDown");
    await expect(lastLine).toBeInViewport({ timeout: 250 });
  }).toPass({ intervals: [0] });
});

test("a chat is saved, reopened and deleted", async ({ page }) => {
  await page.goto("/assistant?draft=3 day plan on peace");
  await getButton(page, "Send").click();
  await expect(getButton(page, "Start this plan")).toBeVisible();

  await page.reload();
  await openAssistant(page);
  await getButton(page, "Saved chats").click();
  await getButton(page, /^3 day plan on peace/).click();
  await expect(getLatestReply(page)).toContainText("Peace: 3-day plan");
  await getButton(page, "Saved chats").click();
  await getButton(page, /^Delete the chat/).click();
  await expect(page.getByText("No saved chats")).toBeVisible();
});

test("with both assistants off, the bubble explains and links to Settings", async ({ page }) => {
  await presetSettings(page, { onDevice: false }, "assistant");
  await page.goto("/");
  await getButton(page, "Open the assistant").click();
  await expect(page.getByText("The assistant is unavailable")).toBeVisible();
  await getButton(page.getByRole("dialog"), "Open Settings").click();
  await expect(page.getByRole("switch", { name: /On-device assistant/ })).not.toBeChecked();
});

test("the assistant is unavailable when its content cannot load", async ({ page }) => {
  await page.route("**/assistant/knowledge*", (route) => route.abort());
  await page.goto("/");
  await getButton(page, "Open the assistant").click();
  await expect(page.getByText(/It could not load on this device/)).toBeVisible();
});

test("with the cloud on, a chat that fails to download can be retried", async ({ page }) => {
  await presetSettings(page, { cloudAI: true }, "assistant");
  await page.route("**/ChatPanel-*.js", (route) => route.abort());
  await page.goto("/");
  await getButton(page, "Open the assistant").click();
  await expect(page.getByText("This could not be opened")).toBeVisible();
  await page.unroute("**/ChatPanel-*.js");
  await getButton(page, "Try again").click();
  await expect(page.getByLabel("Message to the assistant")).toBeVisible();
});
