import type { UiLanguage } from "../text/ui-language";
import { type Answer, selectBlocks } from "./answer";
import { answerPrompt, createEmptyAnswer, type GroundedAnswer, type Turn } from "./answer-prompt";
import { answerCrisis } from "./crisis/answer-crisis";
import {
  CLOUD_LIMITS,
  CLOUD_TIMEOUT_MS,
  isWebUrl,
  type ModelMessage,
  type ProxyResponse,
} from "./models/cloud-contract";
import { createGroundedMessages, createRestatementMessages } from "./models/model-messages";
import { verifyModelText } from "./models/verify-model-text";
import type { FallbackReason, Reply } from "./reply";

export type CloudModel = (
  messages: readonly ModelMessage[],
) => Promise<ProxyResponse | FallbackReason>;

/** Resolves with null when the device has no language model ready. */
export type SystemModel = (messages: readonly ModelMessage[]) => Promise<string | null>;

export interface ChatContext extends Pick<Turn, "subject" | "previousAnswer" | "userData"> {
  /** The earlier messages that may go to the cloud, oldest first. */
  readonly history: readonly ModelMessage[];
}

interface ReplyInput extends Pick<Turn, "prompt" | "sources"> {
  readonly uiLanguage: UiLanguage;
  /** Not called for a crisis of high certainty, whose answer must not wait for the library. */
  readonly loadContext: () => Promise<ChatContext>;
}

interface Engines {
  /** Resolves with null when the cloud is off or the user withholds consent. */
  readonly requestCloud: () => Promise<CloudModel | null>;
  readonly systemModel: SystemModel;
  readonly isDeviceEnabled: boolean;
}

/** Apple's model has a context of 4,096 tokens. */
const SYSTEM_MODEL = { timeoutMs: 8000, maxInputLength: 6000 };
/** Computed answers and the wording on doctrine stay as the engine wrote them. */
const PROSE_SKILLS = ["explainPassage", "giveBackground", "summarizePassage", "describeWholeBook"];

/** Resolves with `timeoutValue` when `promise` has not settled after `timeoutMs`. */
function applyTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutValue: Value,
): Promise<Value> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function createDeviceReply(answer: Answer): Reply {
  return { answer, engine: "device", sources: [] };
}

async function replyFromCloud(
  cloud: CloudModel,
  grounded: GroundedAnswer,
  conversation: readonly ModelMessage[],
): Promise<Reply | FallbackReason> {
  const recentMessages = conversation
    .filter(({ content }) => content !== "")
    .slice(1 - CLOUD_LIMITS.messageCount)
    .map(({ role, content }) => ({ role, content: content.slice(0, CLOUD_LIMITS.messageLength) }));
  const messages = createGroundedMessages(grounded, recentMessages, CLOUD_LIMITS.messageLength);
  const response = await applyTimeout(
    cloud(messages).catch(() => "connection" as const),
    CLOUD_TIMEOUT_MS,
    "timeout",
  );
  if (typeof response === "string") return response;
  const answer = await verifyModelText(grounded, response.text).catch(() => null);
  return answer
    ? { answer, engine: "cloud", sources: response.sources.filter(isWebUrl) }
    : "unverified";
}

/** A restatement can reveal a crisis that the prompt's own wording did not. */
function answerRestatement(turn: Turn, restatement: string): Promise<GroundedAnswer> {
  const crisis = answerCrisis(restatement, "en", turn.sources.detectCrisis);
  return answerPrompt({ ...turn, prompt: restatement, crisis }, "en");
}

async function replyOnDevice(
  turn: Turn,
  initial: GroundedAnswer,
  systemModel: SystemModel,
): Promise<Reply> {
  const generateText = (messages: readonly ModelMessage[]): Promise<string | null> =>
    applyTimeout(
      systemModel(messages).catch(() => null),
      SYSTEM_MODEL.timeoutMs,
      null,
    );
  // Neither Apple's nor Chrome's model supports Nepali or Hindi.
  if (initial.answer.language !== "en") return createDeviceReply(initial.answer);

  const restatement =
    initial.answer.skill === "decline" &&
    (await generateText(createRestatementMessages(turn.prompt)));
  const grounded =
    restatement && !restatement.includes("NONE")
      ? await answerRestatement(turn, restatement)
      : initial;
  const reply = createDeviceReply(grounded.answer);
  if (!PROSE_SKILLS.includes(grounded.answer.skill)) return reply;

  const text = await generateText(
    createGroundedMessages(
      grounded,
      [{ role: "user", content: turn.prompt }],
      SYSTEM_MODEL.maxInputLength,
    ),
  );
  const answer = text && (await verifyModelText(grounded, text));
  if (!answer) return reply;
  const credit = [
    ...new Set(selectBlocks(grounded.answer.blocks, "text").flatMap((block) => block.credit ?? [])),
  ].join("; ");
  const lastProse = selectBlocks(answer.blocks, "text").at(-1);
  const blocks = answer.blocks.map((block) => (block === lastProse ? { ...block, credit } : block));
  return { ...reply, answer: { ...answer, blocks }, isWordedBySystemModel: true };
}

async function replyWithEngines(
  turn: Turn & ChatContext,
  grounded: GroundedAnswer,
  engines: Engines,
): Promise<Reply> {
  const { answer } = grounded;
  const cloud = await engines.requestCloud();
  if (!cloud && engines.isDeviceEnabled) return replyOnDevice(turn, grounded, engines.systemModel);
  const conversation: ModelMessage[] = [...turn.history, { role: "user", content: turn.prompt }];
  const outcome = cloud ? await replyFromCloud(cloud, grounded, conversation) : undefined;
  if (typeof outcome === "object") return outcome;
  const blocks = engines.isDeviceEnabled && answer.skill !== "referToCloud" ? answer.blocks : [];
  return { ...createDeviceReply({ ...answer, blocks }), fallbackReason: outcome };
}

/** Answers with the cloud first, else on the device. A crisis is answered here, and nothing is sent. */
export async function createReply(
  { prompt, uiLanguage, sources, loadContext }: ReplyInput,
  engines: Engines,
): Promise<Reply> {
  const crisis = answerCrisis(prompt, uiLanguage, sources.detectCrisis);
  if (crisis?.certainty === "high") return createDeviceReply(crisis.answer);

  const turn = { ...(await loadContext()), prompt, crisis, sources };
  let grounded: GroundedAnswer;
  try {
    grounded = await answerPrompt(turn);
  } catch (error) {
    if (crisis) return createDeviceReply(crisis.answer);
    const cloudOnly = { ...engines, isDeviceEnabled: false };
    const reply = await replyWithEngines(turn, createEmptyAnswer(turn), cloudOnly);
    if (reply.engine !== "cloud") throw error;
    return reply;
  }
  const { answer, preface = [] } = grounded;
  if (answer.skill === "crisis") return createDeviceReply(answer);
  const reply = await replyWithEngines(turn, grounded, engines);
  return { ...reply, answer: { ...reply.answer, blocks: [...preface, ...reply.answer.blocks] } };
}
