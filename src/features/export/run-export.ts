import { i18n } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { showToast } from "@/src/components/overlays/toast";

export type ExportAction = (actions: typeof import("./export-actions")) => Promise<void>;

/** Loads the export code and runs `action`. On failure it shows a toast and resolves with false. */
export async function runExport(action: ExportAction): Promise<boolean> {
  try {
    await action(await import("./export-actions"));
    return true;
  } catch {
    showToast(
      i18n._(msg`The file could not be made. Check that there is free space, then try again.`),
    );
    return false;
  }
}

/** Opens the share sheet with the service's set file. Never rejects. */
export async function shareSetFile(plan: ServicePlan): Promise<void> {
  await runExport(({ exportSetFile }) => exportSetFile(plan));
}
