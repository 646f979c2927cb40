/* eslint-disable @typescript-eslint/no-require-imports -- See requireLinkedLibrary. */
import { requireLinkedLibrary } from "../device/linked-library";
import type { WatchLink } from "./system-types";

type WatchLibrary = typeof import("react-native-watch-connectivity");

function createWatchLink(watch: WatchLibrary): WatchLink {
  let latestMessage: { stateJson: string } | undefined;

  async function sendLatestState(): Promise<void> {
    if (!latestMessage) return;
    // The context always arrives, but at a time that the system chooses. A message arrives at once.
    watch.updateApplicationContext(latestMessage);
    if (await watch.getReachability()) watch.sendMessage(latestMessage, undefined, () => undefined);
  }

  return {
    sendState: (message) => {
      latestMessage = message;
      void sendLatestState();
    },
    subscribe: (onMessage) =>
      watch.watchEvents.addListener("message", (message, reply) => {
        onMessage(message);
        reply?.({});
        void sendLatestState();
      }),
  };
}

const library = requireLinkedLibrary<WatchLibrary>("WatchConnectivity", () =>
  require("react-native-watch-connectivity"),
);

export const watchLink: WatchLink | null = library && createWatchLink(library);
