import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import {
  DEFAULT_PEDAL_BINDINGS,
  listBoundKeys,
  PEDAL_ACTIONS,
  type PedalAction,
} from "@worship/core/performance/pedal-keys";
import { type ReactNode, useState } from "react";
import { useKeyPresses } from "@/lib/device/use-key-presses";
import { Button } from "@/src/components/controls/Button";
import { AppBar } from "@/src/components/layout/AppBar";
import { RowCard } from "@/src/components/layout/RowCard";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { usePerformanceSettings } from "./use-performance-settings";

const ACTION_NAMES: Record<PedalAction, MessageDescriptor> = {
  forward: msg`Scroll down, then next item`,
  backward: msg`Scroll up, then previous item`,
  nextItem: msg`Next item`,
  previousItem: msg`Previous item`,
  toggleScroll: msg`Start or pause auto-scroll`,
  toggleBlack: msg`Black screen`,
};

/** `"KeyN"` gives "N", and `"PageDown"` gives "Page Down". */
function formatKeyCode(keyCode: string): string {
  return keyCode.replace(/^(Key|Digit)/, "").replace(/([a-z])([A-Z])/g, "$1 $2");
}

export function PedalsScreen(): ReactNode {
  const { t } = useLingui();
  const bindings = usePerformanceSettings((settings) => settings.pedalBindings);
  const [pendingAction, setPendingAction] = useState<PedalAction | null>(null);
  useKeyPresses((keyCode) => {
    if (!pendingAction || keyCode === "Tab") return false;
    usePerformanceSettings.setState({ pedalBindings: { ...bindings, [keyCode]: pendingAction } });
    setPendingAction(null);
    return true;
  }, pendingAction !== null);

  return (
    <Screen>
      <AppBar title={t`Pedals and keys`} />
      <ScrollContent>
        <Text color="textMuted">{t`Pair your pedal as a keyboard. Then tap an action here and press the pedal.`}</Text>
        <RowCard>
          {PEDAL_ACTIONS.map((action) => {
            const isPending = action === pendingAction;
            const keyNames = listBoundKeys(bindings, action).map(formatKeyCode);
            return (
              <ListRow
                key={action}
                title={t(ACTION_NAMES[action])}
                subtitle={
                  isPending ? t`Press the pedal or key now` : keyNames.join(", ") || t`None`
                }
                trailing={
                  <Icon
                    name={isPending ? "record-circle-outline" : "plus"}
                    color={isPending ? "error" : "primary"}
                  />
                }
                onPress={() => setPendingAction(isPending ? null : action)}
              />
            );
          })}
        </RowCard>
        <Button
          variant="outlined"
          label={t`Restore the standard keys`}
          onPress={() => usePerformanceSettings.setState({ pedalBindings: DEFAULT_PEDAL_BINDINGS })}
        />
      </ScrollContent>
    </Screen>
  );
}
