import * as v from "valibot";
import { createSettingsStore } from "@/lib/settings/create-settings-store";

export const useDiagramSettings = createSettingsStore(
  "diagrams",
  v.object({ isLeftHanded: v.fallback(v.boolean(), false) }),
);
