import { useLingui } from "@lingui/react/macro";
import {
  type CueAction,
  type CueActionType,
  MAX_CUE_ACTION_COUNT,
} from "@worship/core/stage/cues/cue";
import type { StageDevices } from "@worship/core/stage/devices";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Chip } from "@/src/components/controls/Chip";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { Section } from "@/src/components/layout/Section";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { ActionFormSheet } from "./ActionFormSheet";
import { ActionLine } from "./ActionLine";
import { ACTION_TYPES } from "./cue-labels";

interface ActionListEditorProps {
  readonly actions: readonly CueAction[];
  readonly devices: StageDevices;
  readonly onChange: (actions: CueAction[]) => void;
}

const ACTION_TYPE_IDS = Object.keys(ACTION_TYPES) as CueActionType[];

export function ActionListEditor({ actions, devices, onChange }: ActionListEditorProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const [editing, setEditing] = useState<{ type: CueActionType; index: number } | null>(null);
  const availableTypes = ACTION_TYPE_IDS.filter((type) => {
    const { requires } = ACTION_TYPES[type];
    return !requires || devices[requires].length > 0;
  });
  const spliceActions = (index: number, deleteCount: number, ...inserted: CueAction[]): void =>
    onChange([...actions.slice(0, index), ...inserted, ...actions.slice(index + deleteCount)]);
  const addAction = (type: CueActionType): void =>
    type === "black"
      ? onChange([...actions, { type }])
      : setEditing({ type, index: actions.length });

  return (
    <>
      {actions.length > 0 && (
        <Section title={t`This cue's actions`}>
          {actions.map((action, index) => (
            <View key={index} style={styles.row}>
              <Touchable
                style={styles.action}
                onPress={() => setEditing({ type: action.type, index })}
              >
                <ActionLine action={action} devices={devices} />
              </Touchable>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={t`Move action earlier`}
                  onPress={() => spliceActions(index - 1, 2, action, actions[index - 1]!)}
                />
              )}
              <IconButton
                icon="close"
                label={t`Remove action`}
                onPress={() => spliceActions(index, 1)}
              />
            </View>
          ))}
        </Section>
      )}
      <Section title={t`Add an action`}>
        <View style={styles.chips}>
          {availableTypes.map((type) => (
            <Chip
              key={type}
              icon={ACTION_TYPES[type].icon}
              label={t(ACTION_TYPES[type].label)}
              disabled={actions.length >= MAX_CUE_ACTION_COUNT}
              onPress={() => addAction(type)}
            />
          ))}
        </View>
        {availableTypes.length < ACTION_TYPE_IDS.length && (
          <Text
            variant="supporting"
            color="textMuted"
          >{t`More actions appear when you add a mixer, a camera preset or a keyboard preset in Stage.`}</Text>
        )}
      </Section>
      {editing && (
        <ActionFormSheet
          type={editing.type}
          action={actions[editing.index]}
          devices={devices}
          onSubmit={(action) => spliceActions(editing.index, 1, action)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.row,
    backgroundColor: colors.inset,
  },
  action: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.row,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
}));
