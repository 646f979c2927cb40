import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Dialog } from "../overlays/Dialog";

export function DiscardDialog({
  onDiscard,
  onCancel,
}: {
  onDiscard: () => void;
  onCancel: () => void;
}): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      isDestructive
      icon="pencil-off-outline"
      title={t`Discard your changes?`}
      message={t`What you changed has not been saved.`}
      confirmLabel={t`Discard`}
      cancelLabel={t`Keep editing`}
      onConfirm={onDiscard}
      onCancel={onCancel}
    />
  );
}
