import { useLingui } from "@lingui/react/macro";
import { SIZES, SPACING } from "@worship/tokens";
import { type ReactNode, use } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../controls/IconButton";
import { FeatureSlot } from "../slots/FeatureSlot";
import { Text } from "../text/Text";
import { HasAppBarBubbleContext } from "./app-bar-bubble-context";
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
  const hasBubble = use(HasAppBarBubbleContext);
  return (
    <View style={styles.bar}>
      <View style={styles.content}>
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
      {hasBubble && (
        <View style={styles.bubble}>
          <FeatureSlot name="bubble" props={{}} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", paddingLeft: SPACING.xs, paddingRight: SPACING.md },
  content: {
    flex: 1,
    minHeight: SIZES.appBar,
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "center",
    justifyContent: "flex-end",
    alignItems: "center",
  },
  bubble: { height: SIZES.appBar, justifyContent: "center", marginLeft: SPACING.sm },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
  largeTitle: { minWidth: 120 },
});
