import { useLingui } from "@lingui/react/macro";
import { PRESSED_SCALES, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { useColors } from "@/src/components/theme/use-theme";
import { HIGHLIGHT_STYLES } from "./highlight-styles";
import { HighlightBadge } from "./HighlightBadge";
import type { PassageActions } from "./use-passage-actions";

/** The five highlight colours, and an eraser when the selection has a highlight. */
export function HighlightSwatches({ actions }: { actions: PassageActions }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {HIGHLIGHT_STYLES.map((highlight) => {
        const isCurrent = highlight.color === actions.highlightColor;
        return (
          <Touchable
            key={highlight.color}
            aria-label={t(highlight.name)}
            aria-current={isCurrent}
            accessibilityState={{ selected: isCurrent }}
            pressedScale={PRESSED_SCALES.icon}
            onPress={() => actions.setHighlight(highlight.color)}
            style={styles.target}
          >
            <HighlightBadge
              highlight={highlight}
              size={32}
              style={isCurrent && { borderWidth: 3, borderColor: colors.primary }}
            />
          </Touchable>
        );
      })}
      <IconButton
        icon="eraser"
        label={t`Remove highlight`}
        disabled={!actions.highlightColor}
        onPress={() => actions.setHighlight(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between" },
  target: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
