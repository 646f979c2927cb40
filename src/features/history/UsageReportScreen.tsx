import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import { formatUsageReport, type SongUsage } from "@worship/core/history/usage-report";
import { formatIsoDate } from "@worship/core/sets/service-dates";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { subMonths } from "date-fns/subMonths";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { shareFile } from "@/lib/device/share-file";
import { listSongUsages } from "@/lib/sets/song-usage";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { DateTimeField } from "@/src/components/forms/DateTimeField";
import { FieldRow } from "@/src/components/forms/FieldRow";
import { AppBar } from "@/src/components/layout/AppBar";
import { AppBarButton } from "@/src/components/layout/AppBarButton";
import { ListRow } from "@/src/components/layout/ListRow";
import { Screen } from "@/src/components/layout/Screen";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";

const DEFAULT_REPORT_MONTHS = 6;

function UsageRow({ usage }: { usage: SongUsage }): ReactNode {
  const { t } = useLingui();
  const serviceCount = usage.serviceDates.length;
  return (
    <ListRow
      title={usage.song.title}
      subtitle={t`${plural(serviceCount, { one: "Sung in # service", other: "Sung in # services" })}`}
    />
  );
}

export function UsageReportScreen(): ReactNode {
  const { t } = useLingui();
  const today = formatIsoDate(new Date());
  const [firstDate, setFirstDate] = useState(() =>
    formatIsoDate(subMonths(new Date(), DEFAULT_REPORT_MONTHS)),
  );
  const [lastDate, setLastDate] = useState(today);
  const usagesQuery = useDatabaseQuery({
    queryKey: ["song-usages", firstDate, lastDate],
    tables: ["songs", "setlists", "setItems"],
    load: (database) => listSongUsages(database, firstDate, lastDate || today),
  });
  const reportExport = useMutation({
    mutationFn: async () => {
      const csv = await formatUsageReport(usagesQuery.data ?? [], [
        t`Title`,
        t`Artist`,
        t`Hymn number`,
        t`CCLI number`,
        t`Copyright`,
        t`Times sung`,
        t`Dates`,
      ]);
      await shareFile({
        name: `song-usage-${firstDate}-${lastDate}.csv`,
        mimeType: "text/csv",
        bytes: new TextEncoder().encode(csv),
      });
    },
    onError: reportWriteFailure,
  });

  return (
    <Screen>
      <AppBar title={t`Song usage`}>
        <AppBarButton
          icon="export-variant"
          label={t`Export CSV`}
          disabled={!usagesQuery.data?.length}
          onPress={() => reportExport.mutate()}
        />
      </AppBar>
      <View style={styles.column}>
        <View style={styles.range}>
          <FieldRow>
            <DateTimeField
              mode="date"
              label={t`First day`}
              value={firstDate}
              onChange={setFirstDate}
            />
            <DateTimeField
              mode="date"
              label={t`Last day`}
              value={lastDate}
              onChange={setLastDate}
            />
          </FieldRow>
        </View>
        <QueryView query={usagesQuery}>
          {(usages) =>
            usages.length > 0 ? (
              <VirtualList
                data={usages}
                contentContainerStyle={styles.list}
                renderItem={({ item }) => <UsageRow usage={item} />}
              />
            ) : (
              <EmptyState
                icon="history"
                title={t`No songs in these dates`}
                message={t`Songs are counted from services that have a date. Try a longer period.`}
              />
            )
          }
        </QueryView>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  range: { padding: SPACING.lg },
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
