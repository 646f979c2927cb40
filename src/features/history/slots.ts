import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { SongHistory } from "./SongHistory";

export const slots: FeatureSlots = { order: 75, songFooter: SongHistory };
