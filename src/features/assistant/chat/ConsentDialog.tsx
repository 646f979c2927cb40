import { useLingui } from "@lingui/react/macro";
import { PROVIDER_INFO } from "@worship/core/assistant/models/cloud-contract";
import type { ReactNode } from "react";
import { Dialog } from "@/src/components/overlays/Dialog";
import { useAssistantSettings } from "../use-assistant-settings";

interface ConsentDialogProps {
  readonly subjectLabel: string | null;
  readonly onAnswer: (isGranted: boolean) => void;
}

/** Lists everything that createGroundedMessages can send. */
export function ConsentDialog({ subjectLabel, onAnswer }: ConsentDialogProps): ReactNode {
  const { t } = useLingui();
  const { provider, webResearch } = useAssistantSettings();
  const providerName = PROVIDER_INFO[provider].name;
  const items = [
    t`The messages in this chat`,
    subjectLabel && t`The context: ${subjectLabel}`,
    t`What this device finds for each answer: Bible text, study notes, help, ear-training totals, service names and dates, and song titles, details and chords, but no lyrics`,
    t`Your provider key. It passes through our server function with the rest, and we store none of it`,
    webResearch && t`Web searches that ${providerName} makes from your messages`,
  ];
  return (
    <Dialog
      icon="cloud-upload-outline"
      title={t`Send to ${providerName}?`}
      message={items.flatMap((item) => (item ? `• ${item}` : [])).join("\n")}
      confirmLabel={t`Agree and send`}
      cancelLabel={t`Don’t send`}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    />
  );
}
