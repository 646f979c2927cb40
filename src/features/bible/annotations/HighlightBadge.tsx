import { RADII } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Icon } from "@/src/components/text/Icon";
import { ThemeContext } from "@/src/components/theme/use-theme";
import type { HighlightStyle } from "./highlight-styles";

interface HighlightBadgeProps extends Pick<ViewProps, "style"> {
  readonly highlight: HighlightStyle;
  readonly size: number;
}

const ICON_SIZE_RATIO = 0.62;

/** A highlight's icon on a disc of its colour. The fills are light in every theme. */
export function HighlightBadge({
  highlight: { icon, fill, ring },
  size,
  style,
}: HighlightBadgeProps): ReactNode {
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: fill, borderColor: ring },
        style,
      ]}
    >
      <ThemeContext value="light">
        <Icon name={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
