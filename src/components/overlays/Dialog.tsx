import { useLingui } from "@lingui/react/macro";
import { MAX_WIDTHS, RADII, SHADOWS, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect } from "react";
import { ScrollView, View } from "react-native";
import { Button } from "../controls/Button";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { Overlay } from "./Overlay";
import { suspendToast } from "./toast";

interface DialogProps {
  readonly icon: IconName;
  readonly title: string;
  /** The consequences of confirming. */
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isDestructive?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
  readonly children?: ReactNode;
}

/** A question, open while mounted. Over a Sheet, render it inside that Sheet: iOS needs the nesting. */
export function Dialog({
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}: DialogProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  // With large text, an earlier toast would cover the buttons.
  useEffect(suspendToast, []);
  return (
    <Overlay label={title} alignment="center" surfaceStyle={styles.dialog} onClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.badge}>
          <Icon name={icon} color={isDestructive ? "error" : "primary"} />
        </View>
        <Text role="heading" aria-level={2} variant="sheetTitle" color="textStrong">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
        {children}
      </ScrollView>
      <View style={styles.actions}>
        <Button variant="text" label={cancelLabel ?? t`Cancel`} onPress={onCancel} />
        <Button
          variant={isDestructive ? "destructive" : "text"}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dialog: {
    width: "88%",
    maxWidth: MAX_WIDTHS.dialog,
    maxHeight: "88%",
    borderRadius: RADII.sheet,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.dialog,
  },
  content: { gap: SPACING.md, padding: SPACING.xl, paddingBottom: 0 },
  badge: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.inset,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    padding: SPACING.lg,
  },
}));
