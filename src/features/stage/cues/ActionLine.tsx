import { useLingui } from "@lingui/react/macro";
import type { CueAction } from "@worship/core/stage/cues/cue";
import type { ActionResult } from "@worship/core/stage/cues/run-cue";
import type { StageDevices } from "@worship/core/stage/devices";
import { type ColorRole, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { STAGE_ERROR_MESSAGES } from "../stage-errors";
import { ACTION_TYPES, useActionDescription } from "./cue-labels";

interface ActionLineProps {
  readonly action: CueAction;
  readonly devices: StageDevices;
  readonly result?: ActionResult;
}

export function ActionLine({ action, devices, result }: ActionLineProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const description = useActionDescription(action, devices);
  const statuses: Record<ActionResult["status"], { label: string; color: ColorRole }> = {
    pending: { label: t({ message: "Waiting", context: "cue action" }), color: "textMuted" },
    running: { label: t({ message: "Running", context: "cue action" }), color: "accent" },
    done: { label: t({ message: "Done", context: "cue action" }), color: "success" },
    failed: { label: t({ message: "Failed", context: "cue action" }), color: "error" },
  };
  const status = result && statuses[result.status];
  const statusText = status && (
    <Text variant="button" color={status.color}>
      {status.label}
    </Text>
  );
  const isUnmute = action.type === "mute" && !action.isMuted;
  return (
    <View testID="cue-action" style={styles.line}>
      <Icon
        name={isUnmute ? "volume-high" : ACTION_TYPES[action.type].icon}
        size={18}
        color="textMuted"
      />
      <View style={styles.texts}>
        <Text variant="supporting">{description}</Text>
        {result?.status === "failed" && (
          <Text role="alert" variant="supporting" color="error">
            {t(STAGE_ERROR_MESSAGES[result.errorCode])}
          </Text>
        )}
        {hasLargeText && statusText}
      </View>
      {!hasLargeText && statusText}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACING.sm },
  texts: { flex: 1 },
});
