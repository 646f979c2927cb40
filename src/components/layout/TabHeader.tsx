import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";

interface TabHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Actions after the Settings button. */
  readonly children?: ReactNode;
}

/** The large title of a tab's screen. */
export function TabHeader({ title, subtitle, children }: TabHeaderProps): ReactNode {
  const { t } = useLingui();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="screenTitle" color="textStrong">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="supporting" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton icon="cog-outline" label={t`Settings`} onPress={() => router.push("/settings")} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  titles: { flex: 1 },
});
