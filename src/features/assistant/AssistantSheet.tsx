import { useLingui } from "@lingui/react/macro";
import { queryOptions, useQuery } from "@tanstack/react-query";
import type { Sources } from "@worship/core/assistant/sources";
import type { ReactNode } from "react";
import { queryClient } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { Sheet } from "@/src/components/overlays/Sheet";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { SafetyNote } from "./SafetyNote";
import { useAssistantSettings } from "./use-assistant-settings";
import { closeAssistant, openRouteFromChat, useChatSession } from "./use-chat-session";

function importChat(): Promise<typeof import("./chat/ChatPanel")> {
  return import("./chat/ChatPanel");
}

const CHAT_PANEL_QUERY = queryOptions({
  queryKey: ["assistant-chat-panel"],
  queryFn: async () => (await importChat()).ChatPanel,
  gcTime: Infinity,
});

const SOURCES_QUERY = queryOptions({
  queryKey: ["assistant-sources"],
  queryFn: async () => (await importChat()).loadBundledSources(),
  // waitForSources starts the first load. After a failed one, each opening of the sheet tries again.
  enabled: ({ state }) => state.data?.hasKnowledge === false,
  refetchOnMount: "always",
  gcTime: Infinity,
  structuralSharing: false,
});

function waitForSources(): Promise<Sources> {
  return queryClient.ensureQueryData(SOURCES_QUERY);
}

/** Loads the chat and then its content on first use, or explains why there is no assistant. */
function AssistantSheet(): ReactNode {
  const { t } = useLingui();
  const isEnabled = useAssistantSettings(({ onDevice, cloudAI }) => onDevice || cloudAI);
  const isCloudEnabled = useAssistantSettings(({ cloudAI }) => cloudAI);
  const panelQuery = useQuery({ ...CHAT_PANEL_QUERY, enabled: isEnabled });
  const sourcesQuery = useQuery(SOURCES_QUERY);
  const hasEngine = !panelQuery.isError && sourcesQuery.data?.hasKnowledge !== false;
  const isAvailable = isCloudEnabled || (isEnabled && hasEngine);
  return (
    <Sheet
      title={t`Assistant`}
      hasOwnList={isAvailable && !panelQuery.isError}
      onClose={closeAssistant}
    >
      {isAvailable && (
        <QueryView query={panelQuery}>
          {(ChatPanel) => <ChatPanel waitForSources={waitForSources} />}
        </QueryView>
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
            <Button
              variant="text"
              label={t`Try again`}
              onPress={() => void (panelQuery.isError ? panelQuery : sourcesQuery).refetch()}
            />
          )}
        </EmptyState>
      )}
      {(!isAvailable || panelQuery.isError) && <SafetyNote />}
    </Sheet>
  );
}

export function AssistantSheetHost(): ReactNode {
  return useChatSession((session) => session.isOpen) && <AssistantSheet />;
}
