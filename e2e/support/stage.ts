import type { Locator, Page } from "@playwright/test";
import { CAMERA_PROTOCOLS, type CameraProtocol } from "@worship/core/stage/camera/camera-protocols";
import { MIXER_BRANDS, type MixerBrand } from "@worship/core/stage/mixer/brands";
import { getButton } from "./app";

export function getTopSheet(page: Page): Locator {
  return page.getByRole("dialog").last();
}

export function getSlider(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("slider", { name, exact: true });
}

export function selectRadio(scope: Page | Locator, name: string): Promise<void> {
  return scope.getByRole("radio", { name, exact: true }).click();
}

export async function chooseOption(page: Page, fieldLabel: string, option: string): Promise<void> {
  await getButton(page, new RegExp(`^${fieldLabel}: `)).click();
  await selectRadio(page, option);
}

export async function fillFields(
  page: Page,
  valuesByLabel: Record<string, string | number>,
): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel))
    await getTopSheet(page).getByRole("textbox", { name: label, exact: true }).fill(String(value));
}

/** Saves a mixer on 127.0.0.1 from the Mixer section, which then connects to it. */
export async function addMixer(page: Page, brand: MixerBrand, port: number): Promise<void> {
  await getButton(page, "Add mixer").click();
  if (brand !== "x32") await chooseOption(page, "Make and model", MIXER_BRANDS[brand].label);
  await fillFields(page, { "IP address": "127.0.0.1", Port: port });
  await getButton(page, "Save and connect").click();
}

export async function addCamera(page: Page, protocol: CameraProtocol, port: number): Promise<void> {
  await selectRadio(page, "Cameras");
  await getButton(page, "Add camera").click();
  await chooseOption(page, "Protocol", CAMERA_PROTOCOLS[protocol].label);
  await fillFields(page, { Name: "Centre", "IP address": "127.0.0.1", Port: port });
  await getButton(page, "Save").click();
}

export async function addPreset(
  page: Page,
  valuesByLabel: Record<string, string | number>,
): Promise<void> {
  await getButton(page, "Add preset").click();
  await fillFields(page, valuesByLabel);
  await getButton(page, "Save").click();
}

export async function addCueAction(
  page: Page,
  type: string,
  valuesByLabel: Record<string, string | number> = {},
): Promise<void> {
  await getButton(page, type).click();
  await getButton(page, "Done").waitFor();
  await fillFields(page, valuesByLabel);
  await getButton(page, "Done").click();
}

/** Drags from the centre of `target`. */
export async function dragBy(target: Locator, deltaX: number, deltaY = 0): Promise<void> {
  const { mouse } = target.page();
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + deltaX, y + height / 2 + deltaY, { steps: 5 });
  await mouse.up();
}

/** Gives the page a Web MIDI output named "Stage piano", which records in `window.sentMidiBytes`. */
export function installMidiOutput(page: Page): Promise<unknown> {
  return page.addInitScript(`
    window.sentMidiBytes = [];
    const output = {
      id: "piano", name: "Stage piano", type: "output", state: "connected",
      open: async () => {}, send: (bytes) => sentMidiBytes.push(...bytes),
    };
    navigator.requestMIDIAccess = async () =>
      Object.assign(new EventTarget(), { inputs: new Map(), outputs: new Map([["piano", output]]) });
  `);
}
