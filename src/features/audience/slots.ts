import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { AudienceOutputs } from "./AudienceOutputs";

export const slots: FeatureSlots = { order: 41, appOverlay: AudienceOutputs };
