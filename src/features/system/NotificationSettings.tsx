import { useLingui } from "@lingui/react/macro";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { performanceNotification } from "@/lib/system/performance-notification";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { showToast } from "@/src/components/overlays/toast";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { useSystemSettings } from "./use-system-settings";

/** The permission is requested here, so that its dialog never interrupts a service. */
export function NotificationSettings(): ReactNode {
  const { t } = useLingui();
  const { showsPerformanceNotification } = useSystemSettings();
  const hasLargeText = useHasLargeText();

  async function setNotificationEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && !(await performanceNotification?.requestPermission())) {
      showToast(t`Allow notifications for this app first.`, {
        label: t`Open settings`,
        onPress: () => void openSettings(),
      });
      return;
    }
    useSystemSettings.setState({ showsPerformanceNotification: isEnabled });
  }

  if (!performanceNotification) return null;
  return (
    <RowSection title={t`Lock screen and watch`}>
      <SwitchRow
        icon={hasLargeText ? undefined : "watch-variant"}
        title={t`Performance notification`}
        subtitle={t`Shows the current item with Next and Previous, also on a paired watch`}
        value={showsPerformanceNotification}
        onChange={(isEnabled) => void setNotificationEnabled(isEnabled)}
      />
    </RowSection>
  );
}
