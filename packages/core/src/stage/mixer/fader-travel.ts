import { addOffPosition, createPiecewiseScale } from "./scales";

/** Maps dB to a position from 0 to 1, with 0 dB at three quarters. The X32 uses it on the wire. */
// oxfmt-ignore
export const FADER_TRAVEL = addOffPosition(
  createPiecewiseScale([[-90, 0], [-60, 0.0625], [-30, 0.25], [-10, 0.5], [10, 1]]),
);
