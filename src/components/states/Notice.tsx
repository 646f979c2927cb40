import { type ColorRole, RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { VoiceOverAnnouncement } from "../text/VoiceOverAnnouncement";
import { createThemedStyles } from "../theme/use-theme";

type NoticeTone = "info" | "success" | "warning" | "error";

interface NoticeProps {
  readonly tone?: NoticeTone;
  readonly message: string;
  /** Whether screen readers speak `message` when it appears. Defaults to true for an error or a success. */
  readonly isAnnounced?: boolean;
  /** Buttons below the message. */
  readonly children?: ReactNode;
}

const TONE_ICONS: Record<NoticeTone, { name: IconName; color: ColorRole }> = {
  info: { name: "information-outline", color: "primary" },
  success: { name: "check-circle-outline", color: "success" },
  warning: { name: "alert-outline", color: "accent" },
  error: { name: "alert-circle-outline", color: "error" },
};

/** A message that stays in the flow of a screen. */
export function Notice({
  tone = "info",
  message,
  isAnnounced = tone === "error" || tone === "success",
  children,
}: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      aria-live={isAnnounced ? "polite" : undefined}
      style={styles.notice}
    >
      <Icon {...TONE_ICONS[tone]} size={20} />
      <View style={styles.content}>
        <Text variant="supporting">{message}</Text>
        {children}
      </View>
      {isAnnounced && <VoiceOverAnnouncement speaksOnMount text={message} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.row,
    backgroundColor: colors.inset,
  },
  content: { flex: 1, alignItems: "flex-start", gap: SPACING.sm },
}));
