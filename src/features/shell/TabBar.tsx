import { useLingui } from "@lingui/react/macro";
import { PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { TABS } from "./tabs";

/** A bottom bar, or a rail at the side when `isRail`. It ends with the `bubble` slot. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const barStyle = isRail
    ? [styles.rail, { marginTop: insets.top, marginBottom: insets.bottom, marginLeft: insets.left }]
    : [
        styles.bar,
        { marginBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ];
  const Container = isRail ? View : BottomBar;
  return (
    <Container style={barStyle}>
      <View role="tablist" style={isRail ? styles.railTabs : styles.barTabs}>
        {TABS.filter(({ routeName }) => state.routeNames.includes(routeName)).map(
          ({ routeName, label, icon }) => {
            const isActive = state.routes[state.index]?.name === routeName;
            const color = isActive ? "textStrong" : "textMuted";
            return (
              <Touchable
                key={routeName}
                role="tab"
                aria-selected={isActive}
                pressedScale={PRESSED_SCALES.button}
                onPress={() => navigation.navigate(routeName)}
                style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
              >
                <View style={[styles.pill, isActive && styles.activePill]}>
                  <Icon name={icon} color={color} />
                </View>
                <Text variant="label" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                  {t(label)}
                </Text>
              </Touchable>
            );
          },
        )}
      </View>
      <View style={isRail ? styles.railBubble : styles.barBubble}>
        <FeatureSlot name="bubble" props={{}} />
      </View>
    </Container>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  barTabs: { flex: 1, flexDirection: "row" },
  barBubble: { justifyContent: "center", paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  rail: { width: 88, justifyContent: "space-between", paddingVertical: SPACING.lg },
  railTabs: { flexShrink: 1 },
  railBubble: { alignItems: "center" },
  tab: { alignItems: "center", justifyContent: "center", gap: 2 },
  barTab: { flex: 1, minHeight: 64 },
  // Shrinks on a phone in landscape, so that the bubble stays on the screen.
  railTab: { height: 72, flexShrink: 1 },
  pill: {
    width: "88%",
    maxWidth: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  activePill: { backgroundColor: colors.tonal },
}));
