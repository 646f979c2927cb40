import { MAX_PROMPT_LENGTH } from "@worship/core/assistant/reply";
import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { openAssistant, useChatSession } from "./use-chat-session";

/** Opens the sheet over the previous screen. `draft` is only typed in, so a link can send nothing. */
export function AssistantLauncher({ draft }: { draft?: string }): null {
  useFocusEffect(
    useCallback(() => {
      navigateBack();
      openAssistant(null);
      if (draft) useChatSession.setState({ draft: String(draft).slice(0, MAX_PROMPT_LENGTH) });
    }, [draft]),
  );
  return null;
}
