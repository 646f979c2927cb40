import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { Card } from "@/src/components/layout/Card";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { useActiveMixer } from "../mixer/active-mixer";
import { DeskFeedbackSettings } from "./DeskFeedbackSettings";
import { useFeedback } from "./feedback-store";
import { useFeedbackMicrophone } from "./FeedbackListener";
import { SpectrumGraph } from "./SpectrumGraph";

function MicrophoneErrorNotice(): ReactNode {
  const { t } = useLingui();
  const microphone = useFeedbackMicrophone();
  if (!microphone?.errorKind) return null;
  if (microphone.errorKind === "denied")
    return (
      <PermissionNotice
        message={t`Feedback alerts need the microphone. Nothing is recorded or sent.`}
        onRetry={microphone.retry}
      />
    );
  return (
    <Notice
      tone="error"
      message={t`The microphone could not be started. Close other apps that use it.`}
    >
      <Button variant="outlined" label={t`Try again`} onPress={microphone.retry} />
    </Notice>
  );
}

export function FeedbackPanel(): ReactNode {
  const { t } = useLingui();
  const isEnabled = useFeedback((state) => state.isEnabled);
  const mixer = useActiveMixer();
  const microphone = useFeedbackMicrophone();
  const describeSource = (): string => {
    if (!isEnabled) return t`Alerts you to a howl. It never changes the mixer by itself.`;
    if (!microphone) return t`Using the mixer's analyser`;
    return microphone.errorKind ? t`Not listening` : t`Using this device's microphone`;
  };
  return (
    <ScrollContent>
      <Card style={styles.card}>
        <SwitchRow
          title={t`Listen for feedback`}
          subtitle={describeSource()}
          value={isEnabled}
          onChange={(value) => useFeedback.setState({ isEnabled: value, howl: null })}
        />
        <MicrophoneErrorNotice />
        <SpectrumGraph />
      </Card>
      {mixer ? (
        <DeskFeedbackSettings mixer={mixer} />
      ) : (
        <Notice message={t`With a mixer connected, one tap cuts the howling frequency.`} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm, paddingTop: SPACING.sm } });
