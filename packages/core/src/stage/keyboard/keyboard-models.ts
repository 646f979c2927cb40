import { isIntegerInRange, type NumberRange } from "../numbers";
import type { ProgramSelection } from "./program-selection";

export type SoundFieldName =
  | "bank"
  | "page"
  | "slot"
  | "scene"
  | "setList"
  | keyof ProgramSelection;

/** One of the numbers by which a keyboard's own panel names a sound. A `bank` of 1 is bank A. */
interface SoundField extends NumberRange {
  readonly name: SoundFieldName;
}

export type SoundNumbers = Partial<Record<SoundFieldName, number>>;

interface KeyboardFacts {
  /** Null for the generic model, whose label the UI translates. */
  readonly label: string | null;
  readonly fields: readonly SoundField[];
  readonly selectProgram: (sound: Record<SoundFieldName, number>) => ProgramSelection;
}

const PROGRAM_FIELD: SoundField = { name: "program", min: 0, max: 127 };

/** Nord's mapping from panel locations to program numbers is unconfirmed, so the user types them. */
function describeNordStage(label: string): KeyboardFacts {
  return {
    label,
    fields: [{ name: "bankLsb", min: 0, max: 3 }, PROGRAM_FIELD],
    selectProgram: ({ bankLsb, program }) => ({ bankMsb: 0, bankLsb, program }),
  };
}

function describeLiveSet(
  label: string,
  bankMsb: number,
  pageCount: number,
  slotCount: number,
): KeyboardFacts {
  return {
    label,
    fields: [
      { name: "page", min: 1, max: pageCount },
      { name: "slot", min: 1, max: slotCount },
    ],
    selectProgram: ({ page, slot }) => ({ bankMsb, bankLsb: page - 1, program: slot - 1 }),
  };
}

export const KEYBOARD_MODEL_IDS = [
  "nord-stage3",
  "nord-stage4",
  "nord-stage4-live",
  "yamaha-cp",
  "yamaha-modx",
  "roland-rd88",
  "roland-fantom",
  "korg-kronos",
  "generic",
] as const;

export type KeyboardModel = (typeof KEYBOARD_MODEL_IDS)[number];

export const KEYBOARD_MODELS: Record<KeyboardModel, KeyboardFacts> = {
  "nord-stage3": describeNordStage("Nord Stage 3"),
  "nord-stage4": describeNordStage("Nord Stage 4"),
  "nord-stage4-live": {
    label: "Nord Stage 4 (Live)",
    fields: [{ name: "slot", min: 1, max: 8 }],
    selectProgram: ({ slot }) => ({ bankMsb: 1, bankLsb: 0, program: slot - 1 }),
  },
  "yamaha-cp": describeLiveSet("Yamaha CP73 / CP88", 63, 20, 8),
  "yamaha-modx": describeLiveSet("Yamaha MODX", 62, 16, 16),
  "roland-rd88": {
    label: "Roland RD-88",
    fields: [{ name: "scene", min: 1, max: 400 }],
    selectProgram: ({ scene }) => ({
      bankMsb: 85,
      bankLsb: (scene - 1) >> 7,
      program: (scene - 1) & 0x7f,
    }),
  },
  "roland-fantom": {
    label: "Roland Fantom 6 / 7 / 8",
    fields: [
      { name: "bank", min: 1, max: 2 },
      { name: "scene", min: 1, max: 128 },
    ],
    selectProgram: ({ bank, scene }) => ({ bankMsb: 85, bankLsb: bank - 1, program: scene - 1 }),
  },
  "korg-kronos": {
    label: "Korg Kronos / Nautilus",
    fields: [
      { name: "setList", min: 0, max: 127 },
      { name: "slot", min: 0, max: 127 },
    ],
    selectProgram: ({ setList, slot }) => ({ bankMsb: 0, bankLsb: setList, program: slot }),
  },
  generic: {
    label: null,
    fields: [
      { name: "bankMsb", min: 0, max: 127 },
      { name: "bankLsb", min: 0, max: 127 },
      PROGRAM_FIELD,
    ],
    selectProgram: ({ bankMsb, bankLsb, program }) => ({ bankMsb, bankLsb, program }),
  },
};

/** Throws when a number that `model` needs is missing or out of range. */
export function selectProgram(model: KeyboardModel, sound: SoundNumbers): ProgramSelection {
  const facts = KEYBOARD_MODELS[model];
  for (const field of facts.fields) {
    const { name, min, max } = field;
    if (!isIntegerInRange(sound[name] ?? NaN, field))
      throw new RangeError(`${name} of ${model} must be ${min} to ${max}, but is ${sound[name]}`);
  }
  return facts.selectProgram(sound as Record<SoundFieldName, number>);
}
