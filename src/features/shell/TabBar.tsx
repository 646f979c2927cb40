import { useLingui } from "@lingui/react/macro";
import { PRESSED_SCALES, RADII, SPACING } from "@worship/tokens";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { BottomBar } from "@/src/components/layout/BottomBar";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { TABS } from "./tabs";

/** A bottom bar, or a rail at the side when `isRail`. */
export function TabBar({
  state,
  navigation,
  insets,
  isRail,
}: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const barStyle = isRail
    ? [styles.rail, { marginTop: insets.top, marginLeft: insets.left }]
    : [styles.bar, { marginBottom: insets.bottom }];
  const Container = isRail ? View : BottomBar;
  return (
    <Container role="tablist" style={barStyle}>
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
              style={[styles.tab, !isRail && styles.barTab]}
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
  rail: { width: 88, gap: SPACING.sm, paddingTop: SPACING.lg },
  tab: { minHeight: 64, alignItems: "center", justifyContent: "center", gap: 2 },
  barTab: { flex: 1 },
  pill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    overflow: "hidden",
  },
  activePill: { backgroundColor: colors.tonal },
}));
