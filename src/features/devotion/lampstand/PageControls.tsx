import { useLingui } from "@lingui/react/macro";
import { localizeDigits } from "@worship/core/bible/reference";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { Text } from "@/src/components/text/Text";

interface PageControlsProps {
  readonly pageIndex: number;
  readonly pageCount: number;
  readonly onChange: (pageIndex: number) => void;
}

export function PageControls({ pageIndex, pageCount, onChange }: PageControlsProps): ReactNode {
  const { t, i18n } = useLingui();
  if (pageCount < 2) return null;
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-left"
        label={t`Previous`}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Text variant="button" color="textMuted">
        {localizeDigits(`${pageIndex + 1} / ${pageCount}`, i18n.locale)}
      </Text>
      <IconButton
        variant="filled"
        icon="chevron-right"
        label={t`Next`}
        disabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    padding: SPACING.lg,
  },
});
