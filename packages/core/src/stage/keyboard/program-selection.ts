/** The three numbers that select a sound, each from 0 to 127 as on the wire. */
export interface ProgramSelection {
  readonly bankMsb: number;
  readonly bankLsb: number;
  readonly program: number;
}

/** Returns bank select MSB, bank select LSB and program change. `midiChannel` counts from 1. */
export function encodeProgramSelection(
  midiChannel: number,
  { bankMsb, bankLsb, program }: ProgramSelection,
): Uint8Array[] {
  const channel = midiChannel - 1;
  return [
    Uint8Array.of(0xb0 | channel, 0x00, bankMsb),
    Uint8Array.of(0xb0 | channel, 0x20, bankLsb),
    Uint8Array.of(0xc0 | channel, program),
  ];
}
