import { RADII, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../text/Text";
import { VoiceOverAnnouncement } from "../text/VoiceOverAnnouncement";
import { createThemedStyles } from "../theme/use-theme";

export interface FieldFrameProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
  readonly isFocused?: boolean;
  readonly children: ReactNode;
}

/** The label, outline and hint or error around an input. */
export function FieldFrame({
  label,
  hint,
  error,
  isFocused,
  children,
}: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text aria-hidden variant="label" color={error ? "error" : "textMuted"}>
        {label}
      </Text>
      <View style={[styles.outline, isFocused && styles.focused, error ? styles.invalid : null]}>
        {children}
      </View>
      {error ? (
        <View role="alert" aria-live="polite">
          <Text variant="supporting" color="error">
            {error}
          </Text>
          <VoiceOverAnnouncement speaksOnMount text={`${label}: ${error}`} />
        </View>
      ) : null}
      {hint && !error ? (
        <Text variant="supporting" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.xs },
  outline: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    padding: 1,
    borderWidth: 1,
    borderRadius: RADII.chip,
    borderColor: colors.outline,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalid: { borderColor: colors.error },
}));
