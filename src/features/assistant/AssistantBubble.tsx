import { useLingui } from "@lingui/react/macro";
import { PRESSED_SCALES, RADII, SHADOWS, SIZES, SPACING } from "@worship/tokens";
import { usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useCurrentSubject } from "@/lib/assistant/use-assistant-subject";
import { Touchable } from "@/src/components/controls/Touchable";
import { useBottomBarsHeight } from "@/src/components/layout/BottomBar";
import { Icon } from "@/src/components/text/Icon";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { AssistantSheet } from "./AssistantSheet";
import { openAssistant, useChatSession } from "./use-chat-session";

const FULL_SCREEN_PATH_PATTERN = /perform|audience|lampstand/;

export function AssistantBubble(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const barsHeight = useBottomBarsHeight();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isOpen = useChatSession((session) => session.isOpen);
  if (FULL_SCREEN_PATH_PATTERN.test(usePathname())) return null;
  return (
    <>
      {!isKeyboardVisible && (
        <Touchable
          aria-label={t`Open the assistant`}
          pressedScale={PRESSED_SCALES.button}
          onPress={() => openAssistant(useCurrentSubject.getState())}
          style={[
            styles.bubble,
            { right: insets.right + SPACING.lg, bottom: insets.bottom + barsHeight + SPACING.lg },
          ]}
        >
          <Icon name="creation" color="onFab" />
        </Touchable>
      )}
      {isOpen && <AssistantSheet />}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    position: "absolute",
    width: SIZES.row,
    height: SIZES.row,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.fab,
    boxShadow: SHADOWS.toolbar,
  },
}));
