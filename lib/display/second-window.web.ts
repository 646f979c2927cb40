import type { SecondWindow } from "./second-window-api";

const CHANNEL_NAME = "audience";
const FRAME_REQUEST = "request-frame";

let senderChannel: BroadcastChannel | undefined;
let openedWindow: Window | null = null;

export const secondWindow: SecondWindow | null = {
  open: (path) => {
    // Opening it again would reload it and end its full-screen mode.
    if (!openedWindow || openedWindow.closed)
      openedWindow = window.open(path, CHANNEL_NAME, "popup,width=960,height=540");
  },
  sendFrame: (frame) => {
    const channel = (senderChannel ??= new BroadcastChannel(CHANNEL_NAME));
    channel.onmessage = ({ data }) => {
      if (data === FRAME_REQUEST) channel.postMessage(frame);
    };
    channel.postMessage(frame);
  },
  subscribeToFrames: (listener) => {
    const channel = new BroadcastChannel(CHANNEL_NAME);
    channel.onmessage = ({ data }) => {
      if (data !== FRAME_REQUEST) listener(data);
    };
    channel.postMessage(FRAME_REQUEST);
    return () => channel.close();
  },
  enterFullScreen: () => void document.documentElement.requestFullscreen?.().catch(() => undefined),
};
