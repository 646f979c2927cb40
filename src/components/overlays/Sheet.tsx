import { useLingui } from "@lingui/react/macro";
import { BREAKPOINTS, MAX_WIDTHS, RADII, SHADOWS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { IconButton } from "../controls/IconButton";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";
import { Overlay } from "./Overlay";
import type { OverlayWindowProps } from "./OverlayWindow";

interface SheetProps extends Pick<OverlayWindowProps, "opensSystemScreen"> {
  readonly title: string;
  readonly onClose: () => void;
  /** Disables the Close button and ignores every other request to close. */
  readonly isCloseDisabled?: boolean;
  /** Gives the content a fixed height and no scroll view or padding, for a FlashList. */
  readonly hasOwnList?: boolean;
  /** Buttons that stay visible below the content. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

const CLOSE_DRAG_DISTANCE = 90;
const CLOSE_DRAG_VELOCITY = 520;

/** A bottom sheet on a phone and a centred card on a tablet. It is open while mounted. */
export function Sheet({
  title,
  onClose,
  isCloseDisabled,
  hasOwnList,
  opensSystemScreen,
  footer,
  children,
}: SheetProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCard = useWindowDimensions().width >= BREAKPOINTS.tablet;
  const requestClose = (): void => {
    if (!isCloseDisabled) onClose();
  };
  const dragOffset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      dragOffset.set(withTiming(0));
      if (translationY > CLOSE_DRAG_DISTANCE || velocityY > CLOSE_DRAG_VELOCITY)
        scheduleOnRN(requestClose);
    });

  return (
    <Overlay
      label={title}
      alignment={isCard ? "center" : "flex-end"}
      surfaceStyle={[
        styles.sheet,
        isCard ? styles.card : { paddingBottom: insets.bottom },
        hasOwnList && styles.fullHeight,
      ]}
      dragOffset={dragOffset}
      opensSystemScreen={opensSystemScreen}
      onClose={requestClose}
    >
      <GestureDetector gesture={dragGesture}>
        <View>
          {!isCard && <View style={styles.handle} />}
          <View style={styles.header}>
            <Text
              role="heading"
              aria-level={2}
              variant="sheetTitle"
              color="textStrong"
              numberOfLines={2}
              style={styles.fill}
            >
              {title}
            </Text>
            <IconButton
              icon="close"
              label={t`Close`}
              disabled={isCloseDisabled}
              onPress={onClose}
            />
          </View>
        </View>
      </GestureDetector>
      {hasOwnList ? (
        <View style={styles.fill}>{children}</View>
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: {
    width: "100%",
    maxHeight: "88%",
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: colors.card,
    boxShadow: SHADOWS.dialog,
  },
  card: { maxWidth: MAX_WIDTHS.sheet, paddingTop: SPACING.md, borderRadius: RADII.sheet },
  fullHeight: { height: "88%" },
  handle: {
    width: 32,
    height: 4,
    marginTop: SPACING.md,
    alignSelf: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.outline,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  fill: { flex: 1 },
  content: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.xs },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
