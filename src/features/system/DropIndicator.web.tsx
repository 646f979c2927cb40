import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

function useIsDraggingFiles(): boolean {
  const [isDragging, setIsDragging] = useState(false);
  useEffect(() => {
    const controller = new AbortController();
    function handleDrag({ type, dataTransfer, relatedTarget }: DragEvent): void {
      // A "dragleave" with a related target only moves between two elements of the page.
      const isOverPage = type === "dragover" || relatedTarget !== null;
      setIsDragging(isOverPage && Boolean(dataTransfer?.types.includes("Files")));
    }
    for (const type of ["dragover", "dragleave", "drop"] as const)
      window.addEventListener(type, handleDrag, { signal: controller.signal });
    return () => controller.abort();
  }, []);
  return isDragging;
}

/** Says what a drop does, while files are dragged over the page. */
export function DropIndicator(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  if (!useIsDraggingFiles()) return null;
  return (
    <View role="status" style={styles.page}>
      <View style={styles.target}>
        <Icon name="tray-arrow-down" size={48} color="accent" />
        <Text variant="sheetTitle" color="textStrong" style={styles.centered}>
          {t`Drop songs, a set file or a backup`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    ...StyleSheet.absoluteFill,
    zIndex: 1,
    padding: SPACING.lg,
    backgroundColor: colors.page,
    pointerEvents: "none",
  },
  target: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.accent,
  },
  centered: { textAlign: "center" },
}));
