import { RADII } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ListRow, type ListRowProps } from "../layout/ListRow";
import { createThemedStyles } from "../theme/use-theme";

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** A list row that is one switch: the whole row toggles it. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      trailing={track}
      onPress={() => onChange(!value)}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
  },
  trackOn: {
    alignItems: "flex-end",
    paddingHorizontal: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: { width: 16, height: 16, borderRadius: RADII.pill, backgroundColor: colors.outline },
  thumbOn: { width: 24, height: 24, backgroundColor: colors.onPrimary },
}));
