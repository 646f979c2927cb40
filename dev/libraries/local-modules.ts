import type { externalDisplayModule } from "@/modules/external-display";
import type { localNetworkModule } from "@/modules/local-network";
import type { lyricTranslationModule } from "@/modules/lyric-translation";
import type { SystemControlsModule } from "@/modules/system-controls";
import type { getTextRecognition } from "@/modules/text-recognition";
import type { UsbMidiModule } from "@/modules/usb-midi";
import { createEmitter, createStandIn } from "./stand-in";

export const externalDisplay = createStandIn<NonNullable<typeof externalDisplayModule>>({
  ...createEmitter(),
  getDisplay: async () => null,
});

export const localNetwork = createStandIn<NonNullable<typeof localNetworkModule>>({
  bindProcessToWifi() {},
  unbindProcess() {},
});

export const lyricTranslation = createStandIn<NonNullable<typeof lyricTranslationModule>>({
  getAvailability: async () => "available",
  translateLines: async (lines, source, target) =>
    lines.map((line) => `${source}>${target} ${line}`),
});

export const systemControls = createStandIn<SystemControlsModule>({
  ...createEmitter(),
  areNotificationsEnabled: () => true,
  async startTunerService() {},
  updateTunerNotification() {},
  stopTunerService() {},
  showPerformanceNotification() {},
  hidePerformanceNotification() {},
  getDisplayName: async () => null,
});

const WHITE_PIXEL = { width: 1, height: 1, pixels: Uint8Array.of(255, 255, 255, 255) };

export const textRecognition = createStandIn<ReturnType<typeof getTextRecognition>>({
  decodeImage: async () => WHITE_PIXEL,
  renderPdfPage: async () => WHITE_PIXEL,
  recognizeLine: async () => [],
  async releaseModels() {},
});

export const usbMidi = createStandIn<UsbMidiModule>({
  ...createEmitter(),
  listPorts: () => [{ id: "keys", name: "Stage piano", direction: "input" }],
  async openPort() {},
  closePort() {},
  async sendBytes() {},
});
