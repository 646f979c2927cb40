// A second lazy screen that imports this module would move @tonaljs/key into the first load.
import * as Key from "@tonaljs/key";
import { listSignatureAccidentals } from "../music/key";

/** Returns a major key's sharps or flats in signature order, and the tonic of its relative minor. */
export function getKeySignature(tonic: string): { accidentals: string[]; relativeMinor: string } {
  const { alteration, minorRelative } = Key.majorKey(tonic);
  return {
    accidentals: listSignatureAccidentals(alteration),
    relativeMinor: minorRelative,
  };
}
