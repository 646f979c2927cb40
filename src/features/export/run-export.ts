import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { showToast } from "@/src/components/overlays/toast";

export type ExportAction = (actions: typeof import("./export-actions")) => Promise<void>;

export const EXPORT_FAILURE_MESSAGE = msg`The file could not be made. Check that there is free space, then try again.`;

/** Loads the export code and runs `action`. */
export async function runExport(action: ExportAction): Promise<void> {
  await action(await import("./export-actions"));
}

/** Opens the share sheet with the service's set file. Shows a toast instead of rejecting. */
export function shareSetFile(plan: ServicePlan): Promise<void> {
  return runExport(({ exportSetFile }) => exportSetFile(plan)).catch(() =>
    showToast(i18n._(EXPORT_FAILURE_MESSAGE)),
  );
}
