import type { Page } from "@playwright/test";

/** Gives the page a microphone that hears a steady sine tone. Call it before the page loads. */
export function installToneMicrophone(page: Page, frequencyHz: number): Promise<unknown> {
  return page.addInitScript((frequency) => {
    MediaDevices.prototype.getUserMedia = async () => {
      const context = new AudioContext();
      const destination = context.createMediaStreamDestination();
      const oscillator = new OscillatorNode(context, { frequency });
      oscillator.connect(new GainNode(context, { gain: 0.3 })).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  }, frequencyHz);
}
