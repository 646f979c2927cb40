import { useLingui } from "@lingui/react/macro";
import { suggestCutDb } from "@worship/core/stage/feedback/feedback-cut";
import type { Howl } from "@worship/core/stage/feedback/feedback-detector";
import type { StripId } from "@worship/core/stage/mixer/model";
import { MAX_WIDTHS, SHADOWS, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Card } from "@/src/components/layout/Card";
import { showToast } from "@/src/components/overlays/toast";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { type ActiveMixer, useActiveMixer } from "../mixer/active-mixer";
import { useStripOptions, VALUE_FORMATTERS } from "../mixer/mixer-labels";
import { reportStageError } from "../stage-errors";
import { useStageLock } from "../use-stage-lock";
import { applyCut, getCutStrip, undoCut, useFeedback } from "./feedback-store";

/** The alert may appear under a finger that is on its way to something else. */
const ARMING_DELAY_MS = 500;

function dismissAlert(): void {
  useFeedback.setState({ howl: null });
}

function CutButton({
  mixer,
  strip,
  howl,
}: {
  mixer: ActiveMixer;
  strip: StripId;
  howl: Howl;
}): ReactNode {
  const { t } = useLingui();
  const isLocked = useStageLock();
  const [isCutting, setIsCutting] = useState(false);
  const [isArmed, setIsArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsArmed(true), ARMING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  const name = useStripOptions(mixer.session, [strip])[0]!.label;
  const frequency = VALUE_FORMATTERS.hz(howl.frequencyHz);
  const cutDb = suggestCutDb(howl);

  const cutHowl = async (): Promise<void> => {
    useStageLock.setState(false);
    const cut = await applyCut(mixer, strip, howl);
    dismissAlert();
    showToast(t`Cut ${cutDb} dB at ${frequency}`, {
      label: t`Undo`,
      onPress: () => void undoCut(mixer.session, cut).catch(reportStageError),
    });
  };
  return (
    <Button
      label={isLocked ? t`Unlock and cut ${cutDb} dB on ${name}` : t`Cut ${cutDb} dB on ${name}`}
      disabled={!isArmed || isCutting}
      onPress={() => {
        setIsCutting(true);
        void cutHowl()
          .catch(reportStageError)
          .finally(() => setIsCutting(false));
      }}
    />
  );
}

/** Floats over the header, so that it never shifts a fader or Go under the operator's finger. */
export function FeedbackAlert(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { howl, chosenStrip } = useFeedback();
  const mixer = useActiveMixer();
  if (!howl) return null;
  const strip = mixer && getCutStrip(mixer.session, chosenStrip);
  const frequency = VALUE_FORMATTERS.hz(howl.frequencyHz);
  const cutDb = suggestCutDb(howl);
  return (
    <Card role="alert" style={styles.alert}>
      <View style={styles.heading}>
        <Icon name="alert" color="error" />
        <Text
          variant="title"
          color="textStrong"
          style={styles.title}
        >{t`Feedback at ${frequency}`}</Text>
        <IconButton icon="close" label={t`Dismiss alert`} onPress={dismissAlert} />
      </View>
      {mixer && strip ? (
        <CutButton mixer={mixer} strip={strip} howl={howl} />
      ) : (
        <Text variant="supporting">{t`Lower the microphone's fader, or make a narrow cut of ${cutDb} dB there on the mixer.`}</Text>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  alert: {
    position: "absolute",
    top: SPACING.sm,
    left: SPACING.sm,
    right: SPACING.sm,
    maxWidth: MAX_WIDTHS.dialog,
    padding: SPACING.md,
    paddingTop: SPACING.xs,
    borderWidth: 2,
    borderColor: colors.error,
    boxShadow: SHADOWS.dialog,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flex: 1 },
}));
