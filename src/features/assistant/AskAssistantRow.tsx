import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { openAssistant } from "./use-chat-session";

export function AskAssistantRow({ reference, closeMenu }: SlotProps["passageMenu"]): ReactNode {
  const { t } = useLingui();
  return (
    <ListRow
      icon="creation"
      title={t`Ask the assistant`}
      onPress={() => {
        closeMenu();
        openAssistant({ type: "passage", id: reference });
      }}
    />
  );
}
