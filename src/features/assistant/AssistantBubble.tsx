import { useLingui } from "@lingui/react/macro";
import { PRESSED_SCALES, RADII, SHADOWS, SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { openAssistantForScreen } from "./use-chat-session";

export function AssistantBubble(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Touchable
      aria-label={t`Open the assistant`}
      pressedScale={PRESSED_SCALES.button}
      onPress={openAssistantForScreen}
      style={styles.bubble}
    >
      <Icon name="creation" color="onFab" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.gold,
    backgroundColor: colors.fab,
    boxShadow: SHADOWS.toolbar,
  },
}));
