import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Dialog } from "@/src/components/overlays/Dialog";

interface SceneRecallDialogProps {
  readonly sceneName: string;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

export function SceneRecallDialog({ sceneName, ...handlers }: SceneRecallDialogProps): ReactNode {
  const { t } = useLingui();
  return (
    <Dialog
      {...handlers}
      isDestructive
      icon="tune-vertical"
      title={t`Recall scene ${sceneName}?`}
      message={t`Every fader, mute and EQ on the mixer may change at once. This cannot be undone from here.`}
      confirmLabel={t`Recall`}
    />
  );
}
