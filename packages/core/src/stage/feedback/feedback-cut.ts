import { type ParameterChange, runWithValues } from "../mixer/mixer-commands";
import type { MixerSession } from "../mixer/mixer-session";
import {
  createParameterKey,
  type ParameterKey,
  type ParameterName,
  type StripId,
} from "../mixer/model";
import { listParameterIndexes } from "../mixer/parameter-map";
import { StageError } from "../stage-error";
import type { Howl } from "./feedback-detector";

const CUT_Q = 8;
const FLAT_GAIN_DB = 0.3;
/** An existing cut this close to the howl is deepened instead of using another band. */
const SAME_CUT_OCTAVES = 1 / 12;
const BAND_PARAMETERS = ["eqType", "eqFrequency", "eqQ", "eqGain", "eqBandOn"] as const;

interface FeedbackCut {
  readonly changes: readonly ParameterChange[];
  /** Restores the values that `changes` replaces. */
  readonly undoChanges: readonly ParameterChange[];
}

/** Returns the depth of the suggested cut, in positive dB. */
export function suggestCutDb({ prominenceDb }: Howl): number {
  return prominenceDb >= 20 ? 6 : 3;
}

function isWritable(session: MixerSession, key: ParameterKey): boolean {
  const parameter = session.driver.parameters.byKey.get(key);
  return parameter !== undefined && !parameter.scale.isUnconfirmed;
}

export function canCutStrip(session: MixerSession, strip: StripId): boolean {
  return isWritable(session, createParameterKey(strip, "eqGain", 1));
}

function chooseChanges(
  session: MixerSession,
  strip: StripId,
  bands: readonly number[],
  howl: Howl,
): ParameterChange[] {
  const getKey = (name: ParameterName, band = 0): ParameterKey =>
    createParameterKey(strip, name, band);
  const getGainDb = (band: number): number => Number(session.getValue(getKey("eqGain", band)));
  const getType = (band: number): string =>
    String(session.getValue(getKey("eqType", band)) ?? "peq");
  const isFlat = (band: number): boolean =>
    Math.abs(getGainDb(band)) < FLAT_GAIN_DB && !getType(band).endsWith("Cut");
  const isSameCut = (band: number): boolean => {
    const octaves = Math.log2(
      Number(session.getValue(getKey("eqFrequency", band))) / howl.frequencyHz,
    );
    return (
      getType(band) === "peq" &&
      getGainDb(band) <= -FLAT_GAIN_DB &&
      Math.abs(octaves) <= SAME_CUT_OCTAVES
    );
  };

  // Switching on a bypassed EQ would also switch on whatever its other bands hold.
  if (session.getValue(getKey("eqOn")) === false && !bands.every(isFlat))
    throw new StageError("no-free-band");
  const bellBands = bands.filter((band) => !session.driver.possibleShelfBands?.includes(band));
  const cutBand = bellBands.find(isSameCut);
  if (cutBand)
    return [
      [getKey("eqGain", cutBand), getGainDb(cutBand) - suggestCutDb(howl)],
      [getKey("eqBandOn", cutBand), true],
    ];
  const flatBands = bellBands.filter(isFlat);
  const band = flatBands.find((candidate) => getType(candidate) === "peq") ?? flatBands[0];
  if (!band) throw new StageError("no-free-band");
  return [
    [getKey("eqType", band), "peq"],
    [getKey("eqFrequency", band), Math.round(howl.frequencyHz)],
    [getKey("eqQ", band), CUT_Q],
    [getKey("eqGain", band), -suggestCutDb(howl)],
    [getKey("eqBandOn", band), true],
    [getKey("eqOn"), true],
  ];
}

/** Reads the EQ of `strip` and works out a narrow cut that leaves every band in use alone. Writes nothing. */
export function planFeedbackCut(
  session: MixerSession,
  strip: StripId,
  howl: Howl,
): Promise<FeedbackCut> {
  if (!canCutStrip(session, strip)) return Promise.reject(new StageError("unsupported"));
  const bands = listParameterIndexes(session.driver.parameters, strip, "eqGain");
  const keys = [
    createParameterKey(strip, "eqOn"),
    ...bands.flatMap((band) =>
      BAND_PARAMETERS.map((name) => createParameterKey(strip, name, band)),
    ),
  ].filter((key) => isWritable(session, key));

  return runWithValues(session, keys, async () => {
    const changes = chooseChanges(session, strip, bands, howl).filter(
      ([key, value]) => isWritable(session, key) && session.getValue(key) !== value,
    );
    const undoChanges = changes
      .map(([key]): ParameterChange => [key, session.getValue(key)!])
      .reverse();
    return { changes, undoChanges };
  });
}
