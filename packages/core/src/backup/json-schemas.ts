import * as v from "valibot";
import type { Answer, AnswerBlock } from "../assistant/answer";
import type { FallbackReason, Reply } from "../assistant/reply";
import type { Subject } from "../assistant/subject";
import type { CardSchedule, CardSubject } from "../learn/flashcards";
import { INSTRUMENTS } from "../music/instruments";
import type { CueAction } from "../stage/cues/cue";
import { STRIP_KINDS, type StripId } from "../stage/mixer/model";
import { UI_LANGUAGES } from "../text/ui-language";

// The values that JSON columns hold. A field added after a release must be optional here.

type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Unlike v.variant, this is a type error when `schemas` lacks a member of `Union`. */
function createUnionSchema<Key extends string, Union extends Record<Key, string>>(
  key: Key,
  schemas: { [Member in Union as Member[Key]]: Schema<Omit<Member, Key>> },
): Schema<Union> {
  const schemasByTag = new Map<unknown, v.GenericSchema>(Object.entries(schemas));
  return v.custom<Union>((value) =>
    v.is(schemasByTag.get((value as Union | null)?.[key]) ?? v.never(), value),
  );
}

const STRIP_ID_PATTERN = new RegExp(`^(?:${STRIP_KINDS.join("|")})/\\d+$`);

const text = v.string();
const number = v.number();
const instrument = v.picklist(INSTRUMENTS);
const strip = v.custom<StripId>((id) => typeof id === "string" && STRIP_ID_PATTERN.test(id));
const routeLink = v.object({ label: text, route: text });

export const timestampSchema = v.pipe(text, v.isoTimestamp());

export const chatSubjectSchema = createUnionSchema<"type", Subject>("type", {
  song: v.object({ id: text }),
  setlist: v.object({ id: text }),
  passage: v.object({ id: text }),
});

const answerBlockSchema = createUnionSchema<"type", AnswerBlock>("type", {
  text: v.object({ text, credit: v.optional(text) }),
  quote: v.object({ reference: text, translationId: text, citation: text, text }),
  references: v.object({ references: v.array(text) }),
  outline: v.object({ entries: v.array(v.object({ reference: text, text })), credit: text }),
  unverified: v.object({ label: text, text }),
  songs: v.object({
    songs: v.array(v.object({ id: text, title: text, detail: text })),
    setName: v.optional(text),
  }),
  plan: v.object({ title: text, days: v.array(v.array(text)) }),
  chords: v.object({ instrument, chords: v.array(text) }),
  drills: v.object({ days: v.array(routeLink) }),
  link: routeLink,
  suggestions: v.object({ prompts: v.array(text) }),
});

const answerSchema: Schema<Answer> = v.object({
  skill: text,
  language: v.picklist(UI_LANGUAGES),
  blocks: v.array(answerBlockSchema),
  prompt: text,
  subject: v.nullable(chatSubjectSchema),
  skippedIds: v.optional(v.array(text)),
});

const FALLBACK_REASONS: { [Reason in FallbackReason]: Reason } = {
  key: "key",
  limit: "limit",
  refusal: "refusal",
  timeout: "timeout",
  connection: "connection",
  unverified: "unverified",
};

export const replyDetailsSchema: Schema<Omit<Reply, "engine" | "sources">> = v.object({
  answer: answerSchema,
  fallbackReason: v.optional(v.enum(FALLBACK_REASONS)),
});

export const cardSubjectSchema = createUnionSchema<"deck", CardSubject>("deck", {
  terms: v.object({ termId: text }),
  chords: v.object({ instrument, symbol: text }),
  keys: v.object({ tonic: text }),
  nashville: v.object({ tonic: text, degree: number }),
  verses: v.object({
    translationId: text,
    reference: text,
    numbering: v.optional(v.literal("standard")),
  }),
});

export const cardScheduleSchema: Schema<CardSchedule> = v.object({
  dueAt: timestampSchema,
  reviewedAt: timestampSchema,
  intervalDays: number,
  stability: number,
  difficulty: number,
});

export const cueActionSchema = createUnionSchema<"type", CueAction>("type", {
  scene: v.object({ mixerId: text, scene: text }),
  mute: v.object({ mixerId: text, strip, isMuted: v.boolean() }),
  fade: v.object({ mixerId: text, strip, levelDb: v.nullable(number), durationSec: number }),
  keyboard: v.object({ presetId: text }),
  camera: v.object({ presetId: text }),
  slide: v.object({ slideNumber: number }),
  black: v.object({}),
  video: v.object({ videoId: text, fileName: text }),
  wait: v.object({ durationSec: number }),
});
