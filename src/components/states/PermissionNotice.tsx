import { useLingui } from "@lingui/react/macro";
import { openSettings } from "expo-linking";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { Button } from "../controls/Button";
import { Text } from "../text/Text";
import { Notice } from "./Notice";

interface PermissionNoticeProps {
  /** Explains why the feature needs the permission. */
  readonly message: string;
  readonly onRetry?: () => void;
}

/** The explanation of a refused permission, with a link to the system settings. */
export function PermissionNotice({ message, onRetry }: PermissionNoticeProps): ReactNode {
  const { t } = useLingui();
  // A page cannot open the browser's settings, so it gives directions instead.
  const [showsBrowserSteps, setShowsBrowserSteps] = useState(false);
  return (
    <Notice tone="warning" isAnnounced message={message}>
      <Button
        icon="cog-outline"
        label={t`Open settings`}
        onPress={() => (Platform.OS === "web" ? setShowsBrowserSteps(true) : void openSettings())}
      />
      {showsBrowserSteps && (
        <Text variant="supporting">{t`Select the icon beside this page's address, open the site settings and allow access.`}</Text>
      )}
      {onRetry && <Button variant="text" label={t`Try again`} onPress={onRetry} />}
    </Notice>
  );
}
