import {
  type ChatContext,
  type CloudModel,
  createReply,
} from "@worship/core/assistant/create-reply";
import { type ModelMessage, PROVIDER_INFO } from "@worship/core/assistant/models/cloud-contract";
import type { Reply } from "@worship/core/assistant/reply";
import type { Sources } from "@worship/core/assistant/sources";
import type { Subject } from "@worship/core/assistant/subject";
import { type ChatMessage, listMessages, saveExchange } from "@/lib/assistant/chat-repository";
import { loadUserData } from "@/lib/assistant/load-user-data";
import { askSystemModel } from "@/lib/assistant/system-model";
import type { FirebaseSettings } from "@/lib/cloud/firebase-settings";
import { readSecret } from "@/lib/settings/secret-storage";
import { useSettings } from "@/lib/settings/use-settings";
import type { Database } from "@/lib/storage/database";
import { useAssistantSettings } from "../use-assistant-settings";
import { useChatSession } from "../use-chat-session";

interface ChatServices {
  readonly database: Database;
  readonly waitForSources: () => Promise<Sources>;
  readonly firebase: FirebaseSettings | null;
}

interface Chat {
  readonly id: string;
  readonly context: Subject | null;
}

async function requestConsent(consentKey: string): Promise<boolean> {
  if (useChatSession.getState().consentKey === consentKey) return true;
  const isGranted = await new Promise<boolean>((resolveConsent) =>
    useChatSession.setState({ resolveConsent }),
  );
  useChatSession.setState({ resolveConsent: null, consentKey: isGranted ? consentKey : null });
  return isGranted;
}

/** Asks again whenever the chat, its context, the provider or web research has changed. */
async function requestCloud(
  firebase: FirebaseSettings | null,
  chat: Chat,
): Promise<CloudModel | null> {
  const { cloudAI, provider, model, ...settings } = useAssistantSettings.getState();
  if (!cloudAI) return null;
  if (!firebase) return async () => "connection";
  const webResearch = settings.webResearch && PROVIDER_INFO[provider].hasWebResearch;
  if (!(await requestConsent(JSON.stringify([chat, provider, webResearch])))) return null;
  return async (messages) => {
    const apiKey = await readSecret("aiKey");
    if (!apiKey) return "key";
    const { callAssistantProxy } = await import("@/lib/cloud/firebase-client");
    return callAssistantProxy(firebase, {
      messages,
      webResearch,
      provider,
      apiKey,
      ...(model && { model }),
    });
  };
}

/** An exchange about a crisis never leaves the device. */
function listShareableMessages(messages: readonly ChatMessage[]): ModelMessage[] {
  return messages
    .filter(
      ({ details }, index) => (details ?? messages[index + 1]?.details)?.answer.skill !== "crisis",
    )
    .map(({ role, text }) => ({ role, content: text }));
}

async function loadChatContext(database: Database, chat: Chat): Promise<ChatContext> {
  const messages = await listMessages(database, chat.id);
  return {
    subject: chat.context,
    previousAnswer: messages.at(-1)?.details?.answer ?? null,
    history: listShareableMessages(messages),
    userData: await loadUserData(database),
  };
}

async function replyToPrompt(
  { database, waitForSources, firebase }: ChatServices,
  chat: Chat,
  prompt: string,
): Promise<Reply> {
  const sources = await waitForSources();
  return createReply(
    {
      prompt,
      sources,
      uiLanguage: useSettings.getState().uiLang,
      loadContext: () => loadChatContext(database, chat),
    },
    {
      requestCloud: () => requestCloud(firebase, chat),
      systemModel: askSystemModel,
      isDeviceEnabled: useAssistantSettings.getState().onDevice && sources.hasKnowledge,
    },
  );
}

/** Answers `prompt` in the current chat and saves both. On failure the prompt returns to the input. */
export async function sendPrompt(services: ChatServices, prompt: string): Promise<Reply | null> {
  const { chatId, subject, pendingPrompt } = useChatSession.getState();
  if (pendingPrompt) return null;
  const chat = { id: chatId, context: subject };
  useChatSession.setState({ pendingPrompt: { chatId, text: prompt } });
  try {
    const reply = await replyToPrompt(services, chat, prompt);
    await saveExchange(services.database, chat, prompt, reply);
    return reply;
  } catch (error) {
    useChatSession.setState(({ draft }) => ({ draft: `${prompt} ${draft}`.trim() }));
    throw error;
  } finally {
    useChatSession.setState({ pendingPrompt: null });
  }
}
