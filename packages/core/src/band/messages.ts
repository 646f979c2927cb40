import * as v from "valibot";
import { liveItemSchema, liveSetSchema, positionSchema } from "../performance/live-set";
import { textFrameSchema } from "../slides/audience-frame";

export const PROTOCOL_VERSION = 2;
export const CONTACT_TIMEOUT_MS = 10_000;
export const MAX_NAME_LENGTH = 40;
export const MAX_MEMBER_MESSAGE_BYTES = 1024;
export const MAX_HOST_MESSAGE_BYTES = 4_000_000;

export const MEMBER_ROLES = ["musician", "display"] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

const shortTextSchema = v.pipe(v.string(), v.maxLength(MAX_NAME_LENGTH));
const hexSchema = v.pipe(v.string(), v.hexadecimal());
const revisionSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));
const memberSchema = v.object({ name: shortTextSchema, role: v.picklist(MEMBER_ROLES) });

const updateEntries = { type: v.literal("update"), revision: revisionSchema };

/** The whole value of one topic. A higher revision replaces a lower one. */
const updateSchema = v.variant("topic", [
  v.object({ ...updateEntries, topic: v.literal("position"), value: positionSchema }),
  v.object({ ...updateEntries, topic: v.literal("set"), value: v.nullable(liveSetSchema) }),
  v.object({
    ...updateEntries,
    topic: v.literal("unplannedItem"),
    value: v.nullable(liveItemSchema),
  }),
  v.object({ ...updateEntries, topic: v.literal("frame"), value: textFrameSchema }),
  v.object({ ...updateEntries, topic: v.literal("members"), value: v.array(memberSchema) }),
]);

export const hostMessageSchema = v.variant("type", [
  updateSchema,
  v.object({ type: v.literal("ack") }),
  v.object({ type: v.literal("ended") }),
  v.object({
    type: v.literal("rejected"),
    reason: v.picklist(["wrong-code", "incompatible"]),
  }),
]);

/**
 * The plaintext message with which each side opens a connection. Its framing, its `version` field
 * and the "incompatible" rejection must be the same in every version of the protocol.
 */
export const helloSchema = v.object({
  version: v.literal(PROTOCOL_VERSION),
  publicKey: hexSchema,
  salt: hexSchema,
});

/** A member's only other message. It joins the room, proves liveness and reports what has arrived. */
export const heartbeatSchema = v.object({
  deviceId: shortTextSchema,
  ...memberSchema.entries,
  /** The address that the member dialled, from which a hotspot host learns its own. */
  dialedHost: v.pipe(v.string(), v.maxLength(253)),
  revisions: v.record(v.string(), revisionSchema),
});

export type Member = v.InferOutput<typeof memberSchema>;
export type Update = v.InferOutput<typeof updateSchema>;
export type HostMessage = v.InferOutput<typeof hostMessageSchema>;
export type RejectionReason = Extract<HostMessage, { type: "rejected" }>["reason"];
export type Hello = v.InferOutput<typeof helloSchema>;
export type Heartbeat = v.InferOutput<typeof heartbeatSchema>;
export type MemberIdentity = Pick<Heartbeat, "deviceId" | "name" | "role">;

export type Topic = Update["topic"];
/** A room's shared state. A topic is absent until it has been published. */
export type RoomTopics = { readonly [Entry in Update as Entry["topic"]]?: Entry["value"] };
