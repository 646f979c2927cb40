import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { TranslateRow } from "./TranslateRow";

export const slots: FeatureSlots = { order: 35, songMenu: TranslateRow };
