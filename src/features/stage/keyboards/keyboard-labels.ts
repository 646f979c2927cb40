import type { I18n, MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { KeyboardPreset } from "@worship/core/stage/devices";
import {
  KEYBOARD_MODELS,
  type KeyboardModel,
  type SoundFieldName,
} from "@worship/core/stage/keyboard/keyboard-models";

export const SOUND_FIELD_LABELS: Record<SoundFieldName, MessageDescriptor> = {
  bank: msg`Bank (A is 1)`,
  page: msg`Live Set page`,
  slot: msg`Slot`,
  scene: msg`Scene`,
  setList: msg`Set List number`,
  bankMsb: msg`Bank MSB`,
  bankLsb: msg`Bank LSB`,
  program: msg`MIDI program`,
};

export function describeKeyboardModel(i18n: I18n, model: KeyboardModel): string {
  return KEYBOARD_MODELS[model].label ?? i18n._(msg`Any other keyboard`);
}

export function describeKeyboardPreset(i18n: I18n, { model, sound }: KeyboardPreset): string {
  const numbers = KEYBOARD_MODELS[model].fields.map(({ name }) => sound[name]);
  return `${describeKeyboardModel(i18n, model)} · ${numbers.join("-")}`;
}
