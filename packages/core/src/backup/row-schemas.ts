import * as v from "valibot";
import { CORRECTION_FIELDS } from "../import/correction-fields";
import { isIsoDate } from "../sets/service-dates";
import { CAMERA_PROTOCOL_IDS } from "../stage/camera/camera-protocols";
import { KEYBOARD_MODEL_IDS } from "../stage/keyboard/keyboard-models";
import { MIXER_BRAND_IDS } from "../stage/mixer/brands";
import {
  cardScheduleSchema,
  cardSubjectSchema,
  chatSubjectSchema,
  cueActionSchema,
  replyDetailsSchema,
  timestampSchema,
} from "./json-schemas";

/** Accepts JSON text whose value passes `valueSchema`, and leaves it as text. */
function createJsonSchema(valueSchema: v.GenericSchema): v.GenericSchema {
  const parsingSchema = v.pipe(v.string(), v.parseJson(), valueSchema);
  return v.custom((json) => v.is(parsingSchema, json));
}

/** A value that fails `schema` becomes null. */
function createNullableSchema(schema: v.GenericSchema): v.GenericSchema {
  return v.fallback(v.nullable(schema), null);
}

function createRangeSchema(min: number, max: number): v.GenericSchema {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const text = v.string();
const id = v.pipe(text, v.nonEmpty());
const number = v.number();
const isoDate = v.pipe(text, v.check(isIsoDate));
const port = createRangeSchema(1, 65535);
const midiChannel = createRangeSchema(1, 16);

// An invalid secondary column takes a default, so that it does not cost the user the row's text.
const nullableText = createNullableSchema(text);
const textOrEmpty = v.fallback(text, "");
const textList = v.fallback(createJsonSchema(v.array(text)), "[]");
const timestamp = v.fallback(timestampSchema, new Date(0).toISOString());

/** The state of one settings store, whose own schema gives each invalid value its default. */
export const storedSettingsSchema = createJsonSchema(v.object({ state: v.object({}) }));

/** What the app's screens and the database's constraints require of a row, parents before children. */
export const ROW_SCHEMAS: Readonly<Record<string, v.GenericSchema>> = {
  songs: v.object({
    id,
    title: textOrEmpty,
    artist: nullableText,
    key: textOrEmpty,
    tempo: createNullableSchema(number),
    timeSig: nullableText,
    language: v.fallback(text, "en"),
    hymnNumber: nullableText,
    tags: textList,
    source: v.fallback(v.picklist(["import", "manual", "hymnal"]), "import"),
    createdAt: timestamp,
    updatedAt: timestamp,
    body: text,
  }),
  songPreferences: v.object({
    songId: id,
    transposeSemis: createRangeSchema(-11, 11),
    capoFret: createRangeSchema(0, 11),
    flipEnharmonic: number,
    scrollSpeed: number,
  }),
  setlists: v.object({
    id,
    name: text,
    serviceDate: createNullableSchema(isoDate),
    startTime: createNullableSchema(v.pipe(text, v.isoTime())),
    notes: textOrEmpty,
    createdAt: timestamp,
  }),
  setItems: v.object({
    id,
    setlistId: id,
    position: number,
    type: v.picklist(["song", "verse", "segment"]),
    songId: createNullableSchema(id),
    verseRef: nullableText,
    translationId: v.optional(nullableText),
    label: textOrEmpty,
    durationSec: v.fallback(createRangeSchema(0, Infinity), 0),
    isDurationEstimated: number,
    keyOverride: nullableText,
    notes: textOrEmpty,
    servingPeople: textList,
  }),
  setFileReceipts: v.object({ recordId: id, contentHash: text, exportedAt: timestamp }),
  annotations: v.object({
    id,
    translationId: text,
    ref: text,
    kind: v.fallback(v.picklist(["highlight", "bookmark", "note"]), "note"),
    color: nullableText,
    text: nullableText,
    createdAt: timestamp,
  }),
  readingPlans: v.object({
    id,
    title: textOrEmpty,
    days: createJsonSchema(v.array(v.array(text))),
    startDate: isoDate,
    completedDays: v.fallback(createJsonSchema(v.array(number)), "[]"),
  }),
  importCorrections: v.object({
    id,
    before: text,
    after: text,
    field: v.picklist(CORRECTION_FIELDS),
  }),
  earTrainingResults: v.object({
    id,
    exercise: text,
    prompt: text,
    correct: number,
    at: timestamp,
  }),
  flashcards: v.object({
    id,
    subject: createJsonSchema(cardSubjectSchema),
    schedule: createNullableSchema(createJsonSchema(cardScheduleSchema)),
  }),
  chats: v.object({
    id,
    context: createNullableSchema(createJsonSchema(chatSubjectSchema)),
    createdAt: timestamp,
  }),
  messages: v.object({
    id,
    chatId: id,
    role: v.picklist(["user", "assistant"]),
    text,
    engine: text,
    sources: textList,
    details: createNullableSchema(createJsonSchema(replyDetailsSchema)),
    createdAt: timestamp,
  }),
  mixerProfiles: v.object({
    id,
    name: text,
    brand: v.picklist(MIXER_BRAND_IDS),
    host: text,
    port,
    midiChannel,
    faderLaw: v.picklist(["linear", "audio"]),
    lastSeen: createNullableSchema(timestampSchema),
  }),
  cameras: v.object({
    id,
    name: text,
    protocol: v.picklist(CAMERA_PROTOCOL_IDS),
    host: text,
    port,
  }),
  cameraPresets: v.object({ id, cameraId: id, name: text, presetNumber: number }),
  keyboardPresets: v.object({
    id,
    name: text,
    model: v.picklist(KEYBOARD_MODEL_IDS),
    midiChannel,
    // v.record also accepts an array.
    sound: v.intersect([v.pipe(text, v.startsWith("{")), createJsonSchema(v.record(text, number))]),
  }),
  songKeyboardPresets: v.object({ songId: id, presetId: id }),
  cues: v.object({
    id,
    setlistId: id,
    setItemId: id,
    position: number,
    name: text,
    action: createJsonSchema(v.array(cueActionSchema)),
  }),
};
