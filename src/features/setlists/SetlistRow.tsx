import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { RADII, SPACING } from "@worship/tokens";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatMinutes, formatShortMonth, formatWeekday } from "@/lib/i18n/format-date";
import type { SetlistSummary } from "@/lib/sets/setlist-repository";
import { Touchable } from "@/src/components/controls/Touchable";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface SetlistRowProps {
  readonly setlist: SetlistSummary;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function SetlistRow({ setlist, isSelected, onPress }: SetlistRowProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const { itemCount } = setlist;
  const date = setlist.serviceDate ? parseISO(setlist.serviceDate) : null;
  const isThisYear = date?.getFullYear() === new Date().getFullYear();
  const details = [
    date && (isThisYear ? formatWeekday(i18n, date) : date.getFullYear()),
    t`${plural(itemCount, { one: "# item", other: "# items" })}`,
    formatMinutes(i18n, setlist.totalDurationSec),
  ];
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <View style={styles.dateTile}>
        {date ? (
          <>
            <Text variant="sheetTitle" color="textStrong">
              {date.getDate()}
            </Text>
            <Text variant="label" color="accent">
              {formatShortMonth(i18n, date)}
            </Text>
          </>
        ) : (
          <Icon name="calendar-blank-outline" color="accent" />
        )}
      </View>
      <View style={styles.texts}>
        <Text variant="title" color="textStrong" numberOfLines={2}>
          {setlist.name}
        </Text>
        <Text variant="supporting" color="textMuted">
          {details.filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    marginHorizontal: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
  selected: { backgroundColor: colors.tonal },
  dateTile: {
    minWidth: 60,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.xs,
    borderRadius: RADII.row,
    backgroundColor: colors.chip,
  },
  texts: { flex: 1 },
}));
