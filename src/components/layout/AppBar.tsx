import { useLingui } from "@lingui/react/macro";
import { SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { navigateBack } from "./navigate-back";
import { useHasLargeText } from "../text/use-has-large-text";

interface AppBarProps {
  readonly title?: string;
  /** False in a detail pane, where the list is already beside it. */
  readonly hasBackButton?: boolean;
  /** Actions at the trailing end. */
  readonly children?: ReactNode;
}

export function AppBar({ title, hasBackButton = true, children }: AppBarProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  return (
    <View style={styles.bar}>
      {hasBackButton && <IconButton icon="arrow-left" label={t`Back`} onPress={navigateBack} />}
      <View style={[styles.title, Boolean(title) && hasLargeText && styles.largeTitle]}>
        {title ? (
          <Text
            role="heading"
            variant="title"
            color="textStrong"
            numberOfLines={2}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: SIZES.appBar,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  largeTitle: { minWidth: 120 },
});
