import { useLingui } from "@lingui/react/macro";
import { keepPreviousData } from "@tanstack/react-query";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { type JobCategory, type JobCounts, listJobs } from "@/lib/import/job-repository";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { QueryView } from "@/src/components/states/QueryView";
import { CATEGORY_LABELS, ImportJobRow } from "./ImportJobRow";
import { ImportTotals } from "./ImportTotals";
import { useIsImportBusy } from "./use-import-actions";

const ROWS_PER_LOAD = 100;
const FILTER_CATEGORIES: readonly JobCategory[] = ["failed", "check", "duplicate", "skipped"];

/** The totals, the filters and one row for each song. `children` scroll with them, at the top. */
export function ImportJobList({
  counts,
  children,
}: {
  counts: JobCounts;
  children: ReactNode;
}): ReactNode {
  const { t } = useLingui();
  const isBusy = useIsImportBusy();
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
      <ImportTotals counts={counts} isBusy={isBusy} />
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
});
