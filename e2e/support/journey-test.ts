import { type BrowserContext, mergeTests, type Page } from "@playwright/test";
import { BRIDGE_PORT } from "../../dev/sockets/bridge-protocol";
import { test as multiDeviceTest } from "./multi-device-test";
import { expect, test as stageTest } from "./stage-test";

const BRIDGE_HOST = `127.0.0.1:${BRIDGE_PORT}`;

/** Appends to `violations` each console error, and each connection outside `allowedHosts`. */
function recordViolations(context: BrowserContext, allowedHosts: string[], violations: string[]) {
  const checkUrl = (url: string) => {
    // A blob: or data: URL has no host.
    const { host } = new URL(url);
    if (host && !allowedHosts.includes(host)) violations.push(`Connection to ${url}`);
  };
  const watchSockets = (page: Page) => page.on("websocket", (socket) => checkUrl(socket.url()));
  context.pages().forEach(watchSockets);
  context.on("page", watchSockets);
  context.on("request", (request) => checkUrl(request.url()));
  context.on("weberror", (webError) => violations.push(`Uncaught ${webError.error().message}`));
  context.on("console", (message) => {
    if (message.type() === "error") violations.push(`Console error: ${message.text()}`);
  });
}

/** Fails on any console error, and on any request or WebSocket that leaves the app's origin. */
export const test = mergeTests(multiDeviceTest, stageTest).extend({
  allowsSocketBridge: [false, { option: true }],
  watchContext: async ({ baseURL, allowsSocketBridge }, runTest) => {
    const allowedHosts = [new URL(baseURL).host, ...(allowsSocketBridge ? [BRIDGE_HOST] : [])];
    const violations = [];
    await runTest((context) => recordViolations(context, allowedHosts, violations));
    expect(violations).toEqual([]);
  },
  context: async ({ context, watchContext }, runTest) => {
    watchContext(context);
    await runTest(context);
  },
  openDevice: async ({ openDevice, watchContext }, runTest) => {
    await runTest(async () => {
      const page = await openDevice();
      watchContext(page.context());
      return page;
    });
  },
});

export { expect };
