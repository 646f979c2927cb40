import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import { LockButton } from "./LockButton";
import { STAGE_ERROR_MESSAGES } from "./stage-errors";
import { useStageLock } from "./use-stage-lock";

/** Offers to unlock inside a sheet, which covers the header's button. */
export function LockedNotice(): ReactNode {
  const { t } = useLingui();
  return (
    useStageLock() && <ListRow title={t(STAGE_ERROR_MESSAGES.locked)} trailing={<LockButton />} />
  );
}
