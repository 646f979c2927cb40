import type { ReactNode } from "react";
import { type Edge, SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles } from "../theme/use-theme";

interface ScreenProps {
  /** A tab's screen leaves the bottom inset to the tab bar. */
  readonly isTab?: boolean;
  readonly children: ReactNode;
}

const TAB_EDGES: readonly Edge[] = ["top", "left", "right"];

/** The page background, clear of the status bar, notches and the home bar. */
export function Screen({ isTab, children }: ScreenProps): ReactNode {
  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={useStyles().screen}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
}));
