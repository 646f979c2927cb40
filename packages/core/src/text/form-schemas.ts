import * as v from "valibot";

/** Schemas report these codes as their message; the UI translates them. */
export type FormErrorCode =
  | "required"
  | "too-long"
  | "notes-too-long"
  | "body-too-long"
  | "invalid-tempo"
  | "invalid-time-signature"
  | "invalid-duration"
  | "invalid-date";

export const MAX_FIELD_LENGTH = 1000;
export const MAX_NOTES_LENGTH = 20_000;

export const textSchema = v.pipe(v.string(), v.trim(), v.maxLength(MAX_FIELD_LENGTH, "too-long"));
export const notesSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(MAX_NOTES_LENGTH, "notes-too-long"),
);
export const requiredTextSchema = v.pipe(textSchema, v.nonEmpty("required"));
export const optionalTextSchema = v.pipe(
  textSchema,
  v.transform((text) => text || null),
);

/** Accepts blank input as null, and reports `errorCode` when `parseValue` returns null otherwise. */
export function createOptionalSchema<Value>(
  parseValue: (text: string) => Value | null,
  errorCode: FormErrorCode,
): v.GenericSchema<string, Value | null> {
  return v.pipe(
    textSchema,
    v.check((text) => text === "" || parseValue(text) !== null, errorCode),
    v.transform(parseValue),
  );
}
