import { RADII, SIZES, SPACING } from "@worship/tokens";
import { Fragment, type ReactNode, useRef } from "react";
import { type LayoutChangeEvent, ScrollView, View } from "react-native";
import { Touchable } from "../controls/Touchable";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";

export interface Tile {
  readonly label: string;
  readonly isCurrent: boolean;
  readonly onPress: () => void;
  /** A heading on its own line before the tile. */
  readonly heading?: string;
}

interface TileGridProps {
  readonly tiles: readonly Tile[];
  readonly columnCount: number;
}

const SCROLL_MARGIN = 3 * SIZES.touchTarget;

/** A scrolling grid of buttons that opens at the current one. */
export function TileGrid({ tiles, columnCount }: TileGridProps): ReactNode {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTile = ({ nativeEvent }: LayoutChangeEvent): void =>
    scrollRef.current?.scrollTo({
      y: Math.max(0, nativeEvent.layout.y - SCROLL_MARGIN),
      animated: false,
    });
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grid}
    >
      {tiles.map(({ label, isCurrent, onPress, heading }) => (
        <Fragment key={label}>
          {heading ? (
            <Text
              role="heading"
              aria-level={3}
              variant="eyebrow"
              color="textMuted"
              style={styles.heading}
            >
              {heading}
            </Text>
          ) : null}
          <View
            onLayout={isCurrent ? scrollToTile : undefined}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable
              aria-current={isCurrent}
              onPress={onPress}
              style={[styles.tile, isCurrent && styles.current]}
            >
              <Text
                variant="button"
                maxFontSizeMultiplier={1.5}
                color={isCurrent ? "accent" : "text"}
                style={styles.label}
              >
                {label}
              </Text>
            </Touchable>
          </View>
        </Fragment>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.xl,
  },
  heading: { width: "100%", padding: SPACING.xs, paddingTop: SPACING.md },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    minHeight: SIZES.touchTarget,
    justifyContent: "center",
    padding: 2,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  current: { borderColor: colors.accent, backgroundColor: colors.chip },
  label: { textAlign: "center" },
}));
