import type { MidiMessage } from "./midi-parser";

export interface KeyboardState {
  readonly pressedNotes: readonly number[];
  /** The pressed notes, and the released ones that the sustain pedal holds. */
  readonly soundingNotes: readonly number[];
  readonly isPedalDown: boolean;
}

export const IDLE_KEYBOARD: KeyboardState = {
  pressedNotes: [],
  soundingNotes: [],
  isPedalDown: false,
};

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const CONTROL_CHANGE = 0xb0;
/** An arranger keyboard sends its drum pattern on MIDI channel 10. */
const PERCUSSION_CHANNEL_INDEX = 9;
const CONTROLLERS = { sustainPedal: 64, allSoundOff: 120, allNotesOff: 123 };
const PEDAL_DOWN_THRESHOLD = 64;

export function setKeyPressed(
  state: KeyboardState,
  note: number,
  isPressed: boolean,
): KeyboardState {
  const updateNotes = (notes: readonly number[]): number[] => [
    ...notes.filter((other) => other !== note),
    ...(isPressed ? [note] : []),
  ];
  const isSustained = !isPressed && state.isPedalDown;
  return {
    ...state,
    pressedNotes: updateNotes(state.pressedNotes),
    soundingNotes: isSustained ? state.soundingNotes : updateNotes(state.soundingNotes),
  };
}

/** Returns the state after `message`, or `state` itself when the message does not affect it. */
export function applyMidiMessage(state: KeyboardState, message: MidiMessage): KeyboardState {
  const [status = 0, number = 0, value = 0] = message;
  const type = status & 0xf0;
  if ((status & 0x0f) === PERCUSSION_CHANNEL_INDEX) return state;
  if (type === NOTE_ON || type === NOTE_OFF)
    return setKeyPressed(state, number, type === NOTE_ON && value > 0);
  if (type !== CONTROL_CHANGE) return state;
  if (number === CONTROLLERS.allSoundOff || number === CONTROLLERS.allNotesOff)
    return IDLE_KEYBOARD;
  if (number !== CONTROLLERS.sustainPedal) return state;
  const isPedalDown = value >= PEDAL_DOWN_THRESHOLD;
  return {
    ...state,
    isPedalDown,
    soundingNotes: isPedalDown ? state.soundingNotes : state.pressedNotes,
  };
}
