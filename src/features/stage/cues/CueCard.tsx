import { useLingui } from "@lingui/react/macro";
import type { Cue } from "@worship/core/stage/cues/cue";
import type { StageDevices } from "@worship/core/stage/devices";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { Card } from "@/src/components/layout/Card";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useStageSettings } from "../use-stage-settings";
import { ActionLine } from "./ActionLine";
import { useCueRuns } from "./cue-runs";

interface CueCardProps {
  readonly cue: Cue;
  readonly name: string;
  readonly isNext: boolean;
  readonly devices: StageDevices;
  readonly onEdit: () => void;
  /** Absent for the first cue of its item. */
  readonly onMoveEarlier?: () => void;
}

export function CueCard({
  cue,
  name,
  isNext,
  devices,
  onEdit,
  onMoveEarlier,
}: CueCardProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const results = useCueRuns((runs) => runs[cue.id]?.results);
  return (
    <Card
      testID="cue"
      style={[styles.card, isNext && styles.nextCard, cue.actions.length === 0 && styles.emptyCard]}
    >
      <View style={styles.header}>
        <Touchable
          aria-label={isNext ? t`${name} is the next cue` : t`Make ${name} the next cue`}
          style={styles.title}
          onPress={() =>
            useStageSettings.setState({ cueCursor: { cueId: cue.id, hasFired: false } })
          }
        >
          <Icon
            name={isNext ? "play-circle" : "circle-outline"}
            size={20}
            color={isNext ? "primary" : "outline"}
          />
          <Text variant="bodyStrong" color="textStrong" style={styles.name}>
            {name}
          </Text>
        </Touchable>
        {onMoveEarlier && (
          <IconButton icon="arrow-up" label={t`Move ${name} earlier`} onPress={onMoveEarlier} />
        )}
        <IconButton icon="pencil-outline" label={t`Edit ${name}`} onPress={onEdit} />
      </View>
      {cue.actions.map((action, index) => (
        <ActionLine key={index} action={action} devices={devices} result={results?.[index]} />
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.xs,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    paddingTop: 0,
    borderWidth: 2,
    borderColor: colors.card,
  },
  emptyCard: { paddingBottom: SPACING.xs },
  nextCard: { borderColor: colors.primary },
  header: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACING.md,
    marginBottom: -SPACING.xs,
  },
  title: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    borderRadius: RADII.row,
  },
  name: { flex: 1 },
}));
