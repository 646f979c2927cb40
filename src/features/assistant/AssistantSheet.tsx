import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { Sources } from "@worship/core/assistant/sources";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { Sheet } from "@/src/components/overlays/Sheet";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { SafetyNote } from "./SafetyNote";
import { useAssistantSettings } from "./use-assistant-settings";
import { closeAssistant, openRouteFromChat, useChatSession } from "./use-chat-session";

async function loadAssistant(): Promise<{
  Panel: (props: { sources: Sources }) => ReactNode;
  sources: Sources;
}> {
  const { ChatPanel, loadBundledSources } = await import("./chat/ChatPanel");
  return { Panel: ChatPanel, sources: await loadBundledSources() };
}

/** Loads the engine and the chat on first use, or explains why there is no assistant. */
function AssistantSheet(): ReactNode {
  const { t } = useLingui();
  const isEnabled = useAssistantSettings(({ onDevice, cloudAI }) => onDevice || cloudAI);
  const isCloudEnabled = useAssistantSettings(({ cloudAI }) => cloudAI);
  const query = useQuery({
    queryKey: ["assistant"],
    queryFn: loadAssistant,
    enabled: isEnabled,
    // After a failed load, each opening of the sheet tries again.
    refetchOnMount: ({ state }) => (state.data?.sources.hasKnowledge ? false : "always"),
    gcTime: Infinity,
    structuralSharing: false,
  });
  const hasEngine = !query.isError && query.data?.sources.hasKnowledge !== false;
  const isAvailable = isCloudEnabled || (isEnabled && hasEngine);
  return (
    <Sheet title={t`Assistant`} hasOwnList={isAvailable && !query.isError} onClose={closeAssistant}>
      {isAvailable && (
        <QueryView query={query}>{({ Panel, sources }) => <Panel sources={sources} />}</QueryView>
      )}
      {!isAvailable && (
        <EmptyState
          icon="creation"
          title={t`The assistant is unavailable`}
          message={
            isEnabled
              ? t`It could not load on this device. The rest of the app still works.`
              : t`The on-device assistant and the cloud assistant are both off. Turn one on in Settings.`
          }
        >
          <Button label={t`Open Settings`} onPress={() => openRouteFromChat("/settings")} />
          {isEnabled && (
            <Button variant="text" label={t`Try again`} onPress={() => void query.refetch()} />
          )}
        </EmptyState>
      )}
      {(!isAvailable || query.isError) && <SafetyNote />}
    </Sheet>
  );
}

export function AssistantSheetHost(): ReactNode {
  return useChatSession((session) => session.isOpen) && <AssistantSheet />;
}
