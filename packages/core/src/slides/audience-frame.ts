import * as v from "valibot";

const slideSchema = v.object({
  type: v.literal("slide"),
  lines: v.array(v.string()),
  /** The same words in a second language. */
  secondaryLines: v.array(v.string()),
  credit: v.string(),
});

export const textFrameSchema = v.variant("type", [
  slideSchema,
  v.object({ type: v.literal("black") }),
]);

export type Slide = v.InferOutput<typeof slideSchema>;
/** A frame that can be sent to another device. */
export type TextFrame = v.InferOutput<typeof textFrameSchema>;
/** Everything that the audience sees at one moment. */
export type AudienceFrame = TextFrame | { readonly type: "video"; readonly uri: string };

export const BLACK_FRAME: TextFrame = { type: "black" };

/** A video's URI means nothing on another device, which shows black instead. */
export function convertToTextFrame(frame: AudienceFrame): TextFrame {
  return frame.type === "video" ? BLACK_FRAME : frame;
}

/** Every output sizes its text so that the screen measures at least this many ems. */
export const SLIDE_METRICS = {
  widthEm: 22,
  heightEm: 12.4,
  lineHeightEm: 1.5,
  secondaryScale: 0.85,
  creditScale: 0.36,
} as const;
