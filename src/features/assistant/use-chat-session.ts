import type { Subject } from "@worship/core/assistant/subject";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { useCurrentSubject } from "@/lib/assistant/use-assistant-subject";
import { openRoute } from "@/src/components/layout/open-route";

/** Outlives the sheet, so that closing it loses neither the chat nor unsent text. */
interface ChatSession {
  readonly isOpen: boolean;
  readonly chatId: string;
  readonly subject: Subject | null;
  readonly draft: string;
  /** The prompt that is being answered. */
  readonly pendingPrompt: { readonly chatId: string; readonly text: string } | null;
  /** Identifies the chat, context and provider that the user last agreed to send. */
  readonly consentKey: string | null;
  /** Set while the consent dialog is shown. */
  readonly resolveConsent: ((isGranted: boolean) => void) | null;
}

export const useChatSession = create<ChatSession>(() => ({
  isOpen: false,
  chatId: "",
  subject: null,
  draft: "",
  pendingPrompt: null,
  consentKey: null,
  resolveConsent: null,
}));

export function startNewChat(subject: Subject | null): void {
  useChatSession.setState({ chatId: randomUUID(), subject });
}

/** Opens the sheet. It continues the last chat when that was about the same subject. */
export function openAssistant(subject: Subject | null): void {
  const session = useChatSession.getState();
  if (!session.chatId || session.subject?.id !== subject?.id) startNewChat(subject);
  useChatSession.setState({ isOpen: true });
}

/** Opens the sheet on the screen's subject, which arrives later if the screen is still loading. */
export function openAssistantForScreen(): void {
  const currentSubject = useCurrentSubject.getState();
  openAssistant(currentSubject);
  if (currentSubject) return;
  const unsubscribe = useCurrentSubject.subscribe((subject) => {
    unsubscribe();
    const session = useChatSession.getState();
    if (session.isOpen && !session.subject) useChatSession.setState({ subject });
  });
}

/** Closing withholds a consent that is still being asked for. */
export function closeAssistant(): void {
  useChatSession.getState().resolveConsent?.(false);
  useChatSession.setState({ isOpen: false });
}

export function openRouteFromChat(route: string): void {
  closeAssistant();
  openRoute(route);
}
