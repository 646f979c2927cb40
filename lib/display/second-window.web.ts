import type { SecondWindow } from "./second-window-api";

const CHANNEL_NAME = "audience";

/** What the second window posts. The first window posts frames. */
type WindowSignal = "opened" | "frame-received" | "closed";

let senderChannel: BroadcastChannel | undefined;
let isWindowOpen = false;

export const secondWindow: SecondWindow | null = {
  open: (path) => void window.open(path, CHANNEL_NAME, "popup,width=960,height=540"),
  isOpen: () => isWindowOpen,
  sendFrame: (frame) => {
    const channel = (senderChannel ??= new BroadcastChannel(CHANNEL_NAME));
    channel.onmessage = ({ data: signal }: MessageEvent<WindowSignal>) => {
      isWindowOpen = signal !== "closed";
      if (signal === "opened") channel.postMessage(frame);
    };
    channel.postMessage(frame);
  },
  subscribeToFrames: (listener) => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    const postSignal = (signal: WindowSignal): void => channel.postMessage(signal);
    const reportClosed = (): void => postSignal("closed");
    channel.onmessage = ({ data }) => {
      if (typeof data === "string") return;
      listener(data);
      postSignal("frame-received");
    };
    window.addEventListener("pagehide", reportClosed);
    postSignal("opened");
    return () => {
      window.removeEventListener("pagehide", reportClosed);
      channel.close();
    };
  },
  enterFullScreen: () => void document.documentElement.requestFullscreen?.().catch(() => undefined),
};
