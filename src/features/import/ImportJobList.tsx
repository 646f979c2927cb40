import { useLingui } from "@lingui/react/macro";
import { keepPreviousData } from "@tanstack/react-query";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useEffect, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { type JobCategory, type JobCounts, listJobs } from "@/lib/import/job-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { Card } from "@/src/components/layout/Card";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { CATEGORY_LABELS, ImportJobRow } from "./ImportJobRow";
import { useIsImportBusy } from "./use-import-actions";

const ROWS_PER_LOAD = 100;
const FILTER_CATEGORIES: readonly JobCategory[] = ["failed", "check", "duplicate", "skipped"];

function ImportTotals({ counts }: { counts: JobCounts }): ReactNode {
  const { t } = useLingui();
  const totals = [
    {
      label: t`Found`,
      count: counts.clean + counts.check + counts.duplicate + counts.saved + counts.skipped,
    },
    { label: t`Saved`, count: counts.saved },
    { label: t`Failed`, count: counts.failed },
  ];
  const isBusy = useIsImportBusy();
  const summary = totals.map(({ label, count }) => `${label} ${count}`).join(", ");
  // A browser announces the status role instead.
  useEffect(() => {
    if (!isBusy) AccessibilityInfo.announceForAccessibility(summary);
  }, [isBusy, summary]);
  return (
    <Card role="status" aria-busy={isBusy} testID="import-totals" style={styles.totals}>
      {totals.map(({ label, count }) => (
        <View accessible key={label} style={styles.total}>
          <Text variant="sheetTitle" color="textStrong">
            {count}
          </Text>
          <Text variant="label" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The totals, the filters and one row for each song. `children` scroll with them, at the top. */
export function ImportJobList({
  counts,
  children,
}: {
  counts: JobCounts;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const [selectedCategory, setSelectedCategory] = useState<JobCategory | null>(null);
  const [rowLimit, setRowLimit] = useState(ROWS_PER_LOAD);
  const filters = FILTER_CATEGORIES.filter((value) => counts[value] > 0).map((value) => ({
    value,
    label: `${t(CATEGORY_LABELS[value])} · ${counts[value]}`,
  }));
  const category = filters.some(({ value }) => value === selectedCategory)
    ? selectedCategory
    : null;
  const jobsQuery = useDatabaseQuery({
    queryKey: ["import-jobs", category, rowLimit],
    tables: ["importJobs", "songs"],
    load: (database) => listJobs(database, category, rowLimit),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const header = (
    <View style={styles.header}>
      {children}
      <ImportTotals counts={counts} />
      {filters.length > 0 && (
        <ChoiceChips
          label={t`Filter by status`}
          options={[{ value: null, label: t`All` }, ...filters]}
          value={category}
          onChange={setSelectedCategory}
        />
      )}
    </View>
  );
  return (
    <QueryView query={jobsQuery}>
      {(jobs) => (
        <VirtualList
          data={jobs}
          keyExtractor={({ id }) => id}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
          ListHeaderComponent={header}
          renderItem={({ item }) => <ImportJobRow job={item} />}
          onEndReached={() => jobs.length === rowLimit && setRowLimit(rowLimit + ROWS_PER_LOAD)}
        />
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
  totals: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, paddingVertical: SPACING.md },
  total: { flexGrow: 1, alignItems: "center" },
});
