import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { NotificationSettings } from "./NotificationSettings";
import { SystemRuntime } from "./SystemRuntime";

export const slots: FeatureSlots = {
  order: 45,
  appOverlay: SystemRuntime,
  settings: NotificationSettings,
};
