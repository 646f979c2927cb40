import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { useHardwareBack } from "@/src/components/layout/use-hardware-back";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface ToolPanelProps {
  readonly title: string;
  readonly isBeside: boolean;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** Opens beside or below the chart instead of over it, so that the chart stays visible and key events still arrive. */
export function ToolPanel({ title, isBeside, onClose, children }: ToolPanelProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  useHardwareBack(onClose);
  return (
    <View
      role="region"
      aria-label={title}
      style={[styles.panel, isBeside ? styles.beside : styles.below]}
    >
      <View style={styles.header}>
        <Text role="heading" aria-level={2} variant="title" color="textStrong" style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t`Close`} onPress={onClose} />
      </View>
      {children}
    </View>
  );
}

export function PanelContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles().content}>
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flex: 1, overflow: "hidden", backgroundColor: colors.card },
  beside: { margin: SPACING.sm, borderRadius: RADII.card },
  below: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
}));
