import { useLingui } from "@lingui/react/macro";
import { PROVIDER_INFO } from "@worship/core/assistant/models/cloud-contract";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Dialog } from "@/src/components/overlays/Dialog";
import { Text } from "@/src/components/text/Text";
import { useAssistantSettings } from "../use-assistant-settings";

interface ConsentDialogProps {
  readonly subjectLabel: string | null;
  readonly onAnswer: (isGranted: boolean) => void;
}

const BULLET = "•";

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
  ].filter(Boolean);
  return (
    <Dialog
      icon="cloud-upload-outline"
      title={t`Send to ${providerName}?`}
      message={t`This leaves your device:`}
      confirmLabel={t`Agree and send`}
      cancelLabel={t`Don’t send`}
      onConfirm={() => onAnswer(true)}
      onCancel={() => onAnswer(false)}
    >
      <View role="list" style={styles.list}>
        {items.map((item, index) => (
          <View key={index} role="listitem" style={styles.item}>
            <Text aria-hidden variant="supporting" color="accent">
              {BULLET}
            </Text>
            <Text variant="supporting" style={styles.itemText}>
              {item}
            </Text>
          </View>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  item: { flexDirection: "row", gap: SPACING.sm },
  itemText: { flex: 1 },
});
