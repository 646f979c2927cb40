import { PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../text/Icon";
import { Text } from "../text/Text";
import { useHasLargeText } from "../text/use-has-large-text";
import { createThemedStyles } from "../theme/use-theme";
import { Touchable } from "./Touchable";

interface TileButton {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

/** A row of equal buttons, each an icon over a label. Large text gives two to a row. */
export function TileButtons({ buttons }: { buttons: readonly TileButton[] }): ReactNode {
  const styles = useStyles();
  const flexBasis = useHasLargeText() ? "40%" : 0;
  return (
    <View style={styles.row}>
      {buttons.map(({ icon, label, onPress }) => (
        <Touchable
          key={icon}
          pressedScale={PRESSED_SCALES.button}
          style={[styles.button, { flexBasis }]}
          onPress={onPress}
        >
          <Icon name={icon} />
          <Text variant="button" style={styles.label}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 2,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.tonal,
  },
  label: { maxWidth: "100%", textAlign: "center" },
}));
