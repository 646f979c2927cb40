import * as v from "valibot";
import { parseCommaList } from "../text/comma-list";
import { parseDuration } from "../text/duration";
import {
  createOptionalSchema,
  notesSchema,
  optionalTextSchema,
  requiredTextSchema,
  textSchema,
} from "../text/form-schemas";
import { isIsoDate } from "./service-dates";

const MAX_ITEM_DURATION_SEC = 24 * 60 * 60;

export const setlistFormSchema = v.object({
  name: requiredTextSchema,
  serviceDate: createOptionalSchema((text) => (isIsoDate(text) ? text : null), "invalid-date"),
  startTime: optionalTextSchema,
  notes: notesSchema,
});

export const setItemFormSchema = v.object({
  label: requiredTextSchema,
  durationSec: v.pipe(
    v.string(),
    v.transform(parseDuration),
    v.number("invalid-duration"),
    v.maxValue(MAX_ITEM_DURATION_SEC, "invalid-duration"),
  ),
  keyOverride: optionalTextSchema,
  translationId: optionalTextSchema,
  servingPeople: v.pipe(textSchema, v.transform(parseCommaList)),
  notes: notesSchema,
});

export type SetlistDetails = v.InferOutput<typeof setlistFormSchema>;
