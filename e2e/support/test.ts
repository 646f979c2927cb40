import { type BrowserContext, test as base, expect, type Page } from "@playwright/test";
import { BRIDGE_PORT } from "../../dev/sockets/bridge-protocol";

const BRIDGE_HOST = `127.0.0.1:${BRIDGE_PORT}`;

/** Calls `onConnect` with the URL of each request and WebSocket of `context`. */
function watchConnections(context: BrowserContext, onConnect: (url: URL) => void): void {
  const watchSockets = (page: Page) =>
    page.on("websocket", (socket) => onConnect(new URL(socket.url())));
  context.pages().forEach(watchSockets);
  context.on("page", watchSockets);
  context.on("request", (request) => onConnect(new URL(request.url())));
}

/** Playwright's `test`, extended to fail on an uncaught error or a connection to another origin. */
export const test = base.extend({
  allowsOtherOrigins: [false, { option: true }],
  allowsSocketBridge: [true, { option: true }],
  allowsConsoleErrors: [true, { option: true }],
  watchContext: async (
    { baseURL, allowsOtherOrigins, allowsSocketBridge, allowsConsoleErrors },
    runTest,
  ) => {
    // A blob: or data: URL has an empty host.
    const allowedHosts = ["", new URL(baseURL).host, ...(allowsSocketBridge ? [BRIDGE_HOST] : [])];
    const violations = [];
    await runTest((context: BrowserContext) => {
      watchConnections(context, (url) => {
        if (!allowsOtherOrigins && !allowedHosts.includes(url.host))
          violations.push(`Connection to ${url}`);
      });
      context.on("weberror", (webError) => violations.push(`Uncaught ${webError.error().message}`));
      context.on("console", (message) => {
        if (!allowsConsoleErrors && message.type() === "error")
          violations.push(`Console error: ${message.text()}`);
      });
    });
    expect(violations).toEqual([]);
  },
  context: async ({ context, watchContext }, runTest) => {
    watchContext(context);
    await runTest(context);
  },
});

export { expect };
