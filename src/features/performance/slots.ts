import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { PassageActions } from "./PassageActions";
import { PedalSettings } from "./PedalSettings";
import { PerformanceRuntime } from "./PerformanceRuntime";
import { SessionCard } from "./SessionCard";

export const slots: FeatureSlots = {
  order: 40,
  appOverlay: PerformanceRuntime,
  setlistsHeader: SessionCard,
  passageMenu: PassageActions,
  settings: PedalSettings,
};
