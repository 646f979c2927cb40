import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasLargeText } from "../text/use-has-large-text";
import { createThemedStyles } from "../theme/use-theme";

interface ListDetailProps {
  /** The list. */
  readonly children: ReactNode;
  /** Without a detail, the list fills the width. */
  readonly detail: ReactNode;
}

const LIST_PANE_WIDTH = 380;

export function ListDetail({ children, detail }: ListDetailProps): ReactNode {
  const styles = useStyles();
  const listPaneStyle = [styles.listBesideDetail, useHasLargeText() && styles.largeTextList];
  return (
    <View style={styles.panes}>
      <View style={detail ? listPaneStyle : styles.list}>{children}</View>
      {detail ? <View style={styles.detail}>{detail}</View> : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: "row" },
  list: { flex: 1 },
  listBesideDetail: { width: LIST_PANE_WIDTH },
  largeTextList: { minWidth: "42%" },
  detail: {
    flex: 1,
    margin: SPACING.md,
    marginLeft: 0,
    borderRadius: RADII.sheet,
    overflow: "hidden",
    backgroundColor: colors.panel,
  },
}));
