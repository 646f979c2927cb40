import { createContext, type ReactNode, use } from "react";
import { View } from "react-native";
import { createThemedStyles } from "@/src/components/theme/use-theme";

/** True while a panel replaces the controls on a narrow screen. */
export const ControlsHiddenContext = createContext(false);

/** An item's controls. They stay mounted while hidden, so that the metronome keeps playing. */
export function ItemToolbar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={use(ControlsHiddenContext) ? styles.hidden : styles.toolbar}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { borderTopWidth: 1, borderTopColor: colors.divider },
  hidden: { display: "none" },
}));
