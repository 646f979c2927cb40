import type { FeatureSlots } from "@/src/components/slots/FeatureSlot";
import { BackupReminder } from "./BackupReminder";
import { DailyBackup } from "./DailyBackup";
import { DataSettings } from "./DataSettings";

export const slots: FeatureSlots = {
  order: 80,
  appOverlay: DailyBackup,
  setlistsHeader: BackupReminder,
  settings: DataSettings,
};
