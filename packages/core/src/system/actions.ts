import * as v from "valibot";
import { parseRoomCode } from "../band/room-code";
import { parseReference } from "../bible/parse-reference";
import { encodeReference } from "../bible/reference";

const MAX_PARAMETER_LENGTH = 200;

const text = v.pipe(v.string(), v.trim(), v.nonEmpty(), v.maxLength(MAX_PARAMETER_LENGTH));
const roomCode = v.pipe(text, v.transform(parseRoomCode), v.string());
const referenceCode = v.pipe(
  text,
  v.transform((typedReference) => {
    const reference = parseReference(typedReference);
    return reference && encodeReference(reference);
  }),
  v.string(),
);

/** Everything that a link, a widget, a shortcut or a voice command can request. */
const actionSchema = v.variant("name", [
  v.object({ name: v.literal("open-song"), song: text }),
  v.object({ name: v.literal("open-passage"), ref: referenceCode }),
  v.object({ name: v.literal("open-next-service") }),
  v.object({ name: v.literal("start-performance") }),
  v.object({ name: v.literal("next-item") }),
  v.object({ name: v.literal("previous-item") }),
  v.object({ name: v.literal("start-tuner") }),
  v.object({ name: v.literal("read-aloud"), ref: v.optional(referenceCode) }),
  v.object({ name: v.literal("open-daily-verse") }),
  v.object({ name: v.literal("join-room"), code: v.optional(roomCode) }),
]);

export type Action = v.InferOutput<typeof actionSchema>;

export const ACTION_NAMES: readonly Action["name"][] = actionSchema.options.map(
  ({ entries }) => entries.name.literal,
);

/** Returns null when `parameters.name` is unknown or another parameter is missing or invalid. */
export function parseAction(parameters: Readonly<Record<string, unknown>>): Action | null {
  const result = v.safeParse(actionSchema, parameters, { abortEarly: true });
  return result.success ? result.output : null;
}
