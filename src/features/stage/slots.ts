import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { ServiceCuesRow } from "./cues/ServiceCuesRow";
import { PerformancePresetRecall } from "./keyboards/PerformancePresetRecall";
import { SongPresetMenuRow, SongPresetSection } from "./keyboards/SongPreset";

export const slots: FeatureSlots = {
  order: 50,
  appOverlay: PerformancePresetRecall,
  setlistMenu: ServiceCuesRow,
  songMenu: SongPresetMenuRow,
  songFooter: SongPresetSection,
};
