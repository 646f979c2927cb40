import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import { LockButton } from "./LockButton";
import { STAGE_ERROR_MESSAGES } from "./stage-errors";
import { useStageLock } from "./use-stage-lock";

/**
 * Offers to unlock inside a sheet, which covers the header's button. The row stays after unlocking,
 * so that a double tap cannot land on the control below it.
 */
export function LockedNotice(): ReactNode {
  const { t } = useLingui();
  const isLocked = useStageLock();
  const [wasLockedOnMount] = useState(isLocked);
  if (!isLocked && !wasLockedOnMount) return null;
  return (
    <ListRow
      title={isLocked ? t(STAGE_ERROR_MESSAGES.locked) : t`The controls are unlocked.`}
      trailing={<LockButton />}
    />
  );
}
