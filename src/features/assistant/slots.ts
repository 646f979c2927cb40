import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { AskAssistantRow } from "./AskAssistantRow";
import { AssistantBubble } from "./AssistantBubble";
import { AssistantSettings } from "./AssistantSettings";
import { AssistantSheetHost } from "./AssistantSheet";
import { FlowCard } from "./FlowCard";

export const slots: FeatureSlots = {
  order: 60,
  appOverlay: AssistantSheetHost,
  bubble: AssistantBubble,
  passageMenu: AskAssistantRow,
  setlistFooter: FlowCard,
  settings: AssistantSettings,
};
