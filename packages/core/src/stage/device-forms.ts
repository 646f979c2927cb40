import * as v from "valibot";
import { convertDigitsToAscii } from "../text/devanagari";
import { requiredTextSchema } from "../text/form-schemas";
import { CAMERA_PROTOCOL_IDS } from "./camera/camera-protocols";
import type { Camera, CameraPreset, KeyboardPreset, MixerProfile } from "./devices";
import {
  KEYBOARD_MODEL_IDS,
  KEYBOARD_MODELS,
  type SoundFieldName,
} from "./keyboard/keyboard-models";
import { MIXER_BRAND_IDS } from "./mixer/brands";
import type { SceneFormat } from "./mixer/scenes";
import type { NumberRange } from "./numbers";

/** Translated error texts. */
export interface StageFormMessages {
  readonly invalidHost: string;
  readonly missingVideo: string;
  readonly unavailablePreset: string;
  readonly describeRange: (range: NumberRange) => string;
  readonly describeInvalidScene: (format: SceneFormat) => string;
}

/** A record as its form holds it, with numbers as typed text. */
type FormInput<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends number ? string : Fields[Name];
};
type FormSchema<Fields> = v.GenericSchema<FormInput<Fields>, Fields>;

const PORT_RANGE = { min: 1, max: 65535 };
const MIDI_CHANNEL_RANGE = { min: 1, max: 16 };

/** Accepts Devanagari digits, and the comma that some decimal keypads offer instead of a point. */
function normalizeNumericText(text: string): string {
  return convertDigitsToAscii(text).replaceAll(",", ".").trim();
}

export function createNumberSchema(
  range: NumberRange,
  messages: StageFormMessages,
): v.GenericSchema<string, number> {
  const message = messages.describeRange(range);
  return v.pipe(
    v.string(message),
    v.transform(normalizeNumericText),
    v.nonEmpty(message),
    v.transform(Number),
    v.check((value) => value >= range.min && value <= range.max, message),
  );
}

export function createIntegerSchema(
  range: NumberRange,
  messages: StageFormMessages,
): v.GenericSchema<string, number> {
  return v.pipe(createNumberSchema(range, messages), v.integer(messages.describeRange(range)));
}

/** Desks print addresses such as 192.168.001.020, which a socket library would read as octal. */
function createHostSchema({ invalidHost }: StageFormMessages): v.GenericSchema<string, string> {
  return v.pipe(
    v.string(),
    v.transform((text) =>
      normalizeNumericText(text)
        .replace(/\s/g, "")
        .replace(/\b0+(?=\d)/g, ""),
    ),
    v.ipv4(invalidHost),
  );
}

export function createMixerFormSchema(
  messages: StageFormMessages,
): FormSchema<Omit<MixerProfile, "id" | "lastSeen">> {
  return v.object({
    name: requiredTextSchema,
    brand: v.picklist(MIXER_BRAND_IDS),
    host: createHostSchema(messages),
    port: createIntegerSchema(PORT_RANGE, messages),
    midiChannel: createIntegerSchema(MIDI_CHANNEL_RANGE, messages),
    faderLaw: v.picklist(["linear", "audio"]),
  });
}

export function createCameraFormSchema(
  messages: StageFormMessages,
): FormSchema<Omit<Camera, "id">> {
  return v.object({
    name: requiredTextSchema,
    protocol: v.picklist(CAMERA_PROTOCOL_IDS),
    host: createHostSchema(messages),
    port: createIntegerSchema(PORT_RANGE, messages),
  });
}

export function createCameraPresetFormSchema(
  availableNumbers: readonly number[],
  messages: StageFormMessages,
): FormSchema<Pick<CameraPreset, "name" | "presetNumber"> & { storesView: boolean }> {
  return v.object({
    name: requiredTextSchema,
    presetNumber: v.pipe(
      createIntegerSchema({ min: 0, max: 254 }, messages),
      v.values(availableNumbers, messages.unavailablePreset),
    ),
    storesView: v.boolean(),
  });
}

type KeyboardPresetFields = Omit<KeyboardPreset, "id">;
type KeyboardPresetInput = FormInput<Omit<KeyboardPresetFields, "sound">> & {
  sound: Record<SoundFieldName, string>;
};

export function createKeyboardPresetFormSchema(
  messages: StageFormMessages,
): v.GenericSchema<KeyboardPresetInput, KeyboardPresetFields> {
  const modelSchemas = KEYBOARD_MODEL_IDS.map((model) => {
    const soundEntries = KEYBOARD_MODELS[model].fields.map((field) => [
      field.name,
      createIntegerSchema(field, messages),
    ]);
    return v.object({
      name: requiredTextSchema,
      model: v.literal(model),
      midiChannel: createIntegerSchema(MIDI_CHANNEL_RANGE, messages),
      sound: v.object(
        Object.fromEntries(soundEntries) as Record<SoundFieldName, v.GenericSchema<string, number>>,
      ),
    });
  });
  return v.variant("model", modelSchemas);
}
