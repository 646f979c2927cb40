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

function createJsonSchema(valueSchema: v.GenericSchema): v.GenericSchema {
  return v.pipe(v.string(), v.parseJson(), valueSchema);
}

function createRangeSchema(min: number, max: number): v.GenericSchema {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

const text = v.string();
const id = v.pipe(text, v.nonEmpty());
const number = v.number();
const nullableText = v.nullable(text);
const textList = createJsonSchema(v.array(text));
const isoDate = v.pipe(text, v.check(isIsoDate));
const port = createRangeSchema(1, 65535);
const midiChannel = createRangeSchema(1, 16);

/** The state of one settings store, whose own schema gives each invalid value its default. */
export const storedSettingsSchema = createJsonSchema(v.object({ state: v.object({}) }));

/** What the app's screens and the database's constraints require of a row, parents before children. */
export const ROW_SCHEMAS: Readonly<Record<string, v.GenericSchema>> = {
  songs: v.object({
    id,
    title: text,
    artist: nullableText,
    key: text,
    tempo: v.nullable(number),
    timeSig: nullableText,
    language: text,
    hymnNumber: nullableText,
    tags: textList,
    source: v.picklist(["import", "manual", "hymnal"]),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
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
    serviceDate: v.nullable(isoDate),
    startTime: v.nullable(v.pipe(text, v.isoTime())),
    notes: text,
    createdAt: timestampSchema,
  }),
  setItems: v.object({
    id,
    setlistId: id,
    position: number,
    type: v.picklist(["song", "verse", "segment"]),
    songId: v.nullable(id),
    verseRef: nullableText,
    label: text,
    durationSec: createRangeSchema(0, Infinity),
    isDurationEstimated: number,
    keyOverride: nullableText,
    notes: text,
    servingPeople: textList,
  }),
  setFileReceipts: v.object({ recordId: id, contentHash: text, exportedAt: timestampSchema }),
  annotations: v.object({
    id,
    translationId: text,
    ref: text,
    kind: v.picklist(["highlight", "bookmark", "note"]),
    color: nullableText,
    text: nullableText,
    createdAt: timestampSchema,
  }),
  readingPlans: v.object({
    id,
    title: text,
    days: createJsonSchema(v.array(v.array(text))),
    startDate: isoDate,
    completedDays: createJsonSchema(v.array(number)),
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
    at: timestampSchema,
  }),
  flashcards: v.object({
    id,
    subject: createJsonSchema(cardSubjectSchema),
    schedule: v.nullable(createJsonSchema(cardScheduleSchema)),
  }),
  chats: v.object({
    id,
    context: v.nullable(createJsonSchema(chatSubjectSchema)),
    createdAt: timestampSchema,
  }),
  messages: v.object({
    id,
    chatId: id,
    role: v.picklist(["user", "assistant"]),
    text,
    engine: text,
    sources: textList,
    details: v.nullable(createJsonSchema(replyDetailsSchema)),
    createdAt: timestampSchema,
  }),
  mixerProfiles: v.object({
    id,
    name: text,
    brand: v.picklist(MIXER_BRAND_IDS),
    host: text,
    port,
    midiChannel,
    faderLaw: v.picklist(["linear", "audio"]),
    lastSeen: v.nullable(timestampSchema),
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
    sound: v.pipe(text, v.startsWith("{"), v.parseJson(), v.record(text, number)),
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
