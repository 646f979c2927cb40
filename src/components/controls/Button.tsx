import { type ColorRole, PRESSED_SCALES, RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { Spinner } from "../states/Spinner";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { VoiceOverAnnouncement } from "../text/VoiceOverAnnouncement";
import { createThemedStyles } from "../theme/use-theme";
import { Touchable, type TouchableProps } from "./Touchable";

type ButtonVariant = "filled" | "tonal" | "outlined" | "text" | "destructive";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  readonly label: string;
  readonly variant?: ButtonVariant;
  readonly icon?: IconName;
  /** Shows a spinner and ignores presses. Unlike `disabled`, it keeps `label` readable. */
  readonly isBusy?: boolean;
}

const LABEL_COLORS: Record<ButtonVariant, ColorRole> = {
  filled: "onPrimary",
  tonal: "text",
  outlined: "primary",
  text: "primary",
  destructive: "error",
};

export function Button({
  label,
  variant = "filled",
  icon,
  isBusy,
  onPress,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      pressedScale={PRESSED_SCALES.button}
      style={[styles.button, styles[variant], style]}
    >
      {isBusy && <Spinner color={LABEL_COLORS[variant]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={LABEL_COLORS[variant]} />}
      <Text variant="button" color={LABEL_COLORS[variant]} style={styles.label}>
        {label}
      </Text>
      {isBusy && <VoiceOverAnnouncement speaksOnMount text={label} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: 20,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1, textAlign: "center" },
  filled: { backgroundColor: colors.primary },
  tonal: { backgroundColor: colors.tonal },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  text: { paddingHorizontal: SPACING.md },
  destructive: { paddingHorizontal: SPACING.md },
}));
