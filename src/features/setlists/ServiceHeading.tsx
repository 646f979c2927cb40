import { useLingui } from "@lingui/react/macro";
import { getTotalDurationSec } from "@worship/core/sets/set-timing";
import { SPACING } from "@worship/tokens";
import { parseISO } from "date-fns/parseISO";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { formatClockTime, formatFullDate, formatMinutes } from "@/lib/i18n/format-date";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { Text } from "@/src/components/text/Text";

export function ServiceHeading({ plan: { setlist, items } }: { plan: ServicePlan }): ReactNode {
  const { t, i18n } = useLingui();
  const totalSec = getTotalDurationSec(items);
  const total = formatMinutes(i18n, totalSec);
  const totalText = items.some(({ isDurationEstimated }) => isDurationEstimated)
    ? t`Total about ${total}`
    : t`Total ${total}`;
  const timeRange =
    setlist.startTime &&
    `${formatClockTime(setlist.startTime)}–${formatClockTime(setlist.startTime, totalSec)}`;
  return (
    <View style={styles.heading}>
      {setlist.serviceDate ? (
        <Text variant="eyebrow" color="accent">
          {formatFullDate(i18n, parseISO(setlist.serviceDate))}
        </Text>
      ) : null}
      <Text role="heading" variant="screenTitle" color="textStrong">
        {setlist.name}
      </Text>
      <Text testID="service-total" variant="bodyStrong">
        {[totalText, timeRange].filter(Boolean).join(" · ")}
      </Text>
      {setlist.notes ? (
        <Text variant="quote" color="textMuted">
          {setlist.notes}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, paddingTop: SPACING.sm } });
