import * as Key from "@tonaljs/key";

/** Returns a major key's sharps or flats in signature order, and the tonic of its relative minor. */
export function getKeySignature(tonic: string): { accidentals: string[]; relativeMinor: string } {
  const { alteration, minorRelative } = Key.majorKey(tonic);
  const order = alteration > 0 ? "F# C# G# D# A# E# B#" : "Bb Eb Ab Db Gb Cb Fb";
  return {
    accidentals: order.split(" ").slice(0, Math.abs(alteration)),
    relativeMinor: minorRelative,
  };
}
