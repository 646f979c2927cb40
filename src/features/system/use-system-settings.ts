import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const useSystemSettings = createSettingsStore(
  "system",
  v.object({ showsPerformanceNotification: v.fallback(v.boolean(), false) }),
);
