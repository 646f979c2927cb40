import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { Text } from "../text/Text";
import { createThemedStyles } from "../theme/use-theme";

/** Shows nothing for an unknown key. */
export function KeyBadge({ keyName }: { keyName: string }): ReactNode {
  const styles = useStyles();
  return keyName ? (
    <Text variant="button" color="accent" style={styles.badge}>
      {keyName}
    </Text>
  ) : null;
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    minWidth: 36,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADII.chip,
    overflow: "hidden",
    textAlign: "center",
    backgroundColor: colors.chip,
  },
}));
