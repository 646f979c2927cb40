import { expect, test, vi } from "vitest";
import { useCurrentSubject } from "@/lib/assistant/use-assistant-subject";
import { closeAssistant, openAssistantForScreen, useChatSession } from "./use-chat-session";

vi.mock("expo-crypto", () => ({ randomUUID: () => "chat-1" }));
vi.mock("expo-router", () => ({}));

test("a song that loads after the sheet opens becomes the chat's subject", () => {
  const subject = { type: "song", id: "song-1" };
  openAssistantForScreen();
  useCurrentSubject.setState(subject, true);
  expect(useChatSession.getState().subject).toEqual(subject);
});

test("closing the sheet withholds a pending consent", () => {
  const resolveConsent = vi.fn();
  useChatSession.setState({ resolveConsent });
  closeAssistant();
  expect(resolveConsent).toHaveBeenCalledWith(false);
});
