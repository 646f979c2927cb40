import type { CameraAddress } from "./camera/visca-link";
import type { KeyboardModel, SoundNumbers } from "./keyboard/keyboard-models";
import type { MixerBrand } from "./mixer/brands";
import type { DriverOptions } from "./mixer/driver";

export interface MixerProfile extends DriverOptions {
  readonly id: string;
  readonly name: string;
  readonly brand: MixerBrand;
  readonly host: string;
  readonly port: number;
  /** An ISO timestamp, or null when the desk has never answered. */
  readonly lastSeen: string | null;
}

export interface Camera extends CameraAddress {
  readonly id: string;
  readonly name: string;
}

export interface CameraPreset {
  readonly id: string;
  readonly cameraId: string;
  readonly name: string;
  /** As the camera's own remote shows it. */
  readonly presetNumber: number;
}

export interface KeyboardPreset {
  readonly id: string;
  readonly name: string;
  readonly model: KeyboardModel;
  /** From 1. */
  readonly midiChannel: number;
  readonly sound: SoundNumbers;
}

/** Everything saved on the Stage tab, each list in display order. */
export interface StageDevices {
  readonly mixers: readonly MixerProfile[];
  readonly cameras: readonly Camera[];
  readonly cameraPresets: readonly CameraPreset[];
  readonly keyboardPresets: readonly KeyboardPreset[];
}
