import { useLingui } from "@lingui/react/macro";
import type { UseQueryResult } from "@tanstack/react-query";
import { SIZES } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { EmptyState } from "@/src/components/states/EmptyState";
import { ErrorState } from "@/src/components/states/ErrorState";
import { Skeleton } from "@/src/components/states/Skeleton";
import { describeServiceError } from "../service-errors";
import type { ReaderSheet } from "./Reader";
import type { ChapterContent } from "./use-chapter";

interface ChapterPlaceholderProps {
  readonly query: UseQueryResult<ChapterContent>;

  readonly onOpenSheet: (sheet: ReaderSheet) => void;
}

/** What the reader shows without verses: loading, a failure, or a chapter that a partial Bible lacks. */
export function ChapterPlaceholder({ query, onOpenSheet }: ChapterPlaceholderProps): ReactNode {
  const { t } = useLingui();
  if (query.isFetching || query.isPending) return <Skeleton />;
  const errorText = describeServiceError(query.error);
  if (query.error && !errorText) return <ErrorState onRetry={query.refetch} />;

  return (
    <View style={styles.frame}>
      <EmptyState
        icon={errorText ? "cloud-off-outline" : "book-off-outline"}
        title={errorText ? t(errorText.title) : t`Not in this translation`}
        message={errorText ? t(errorText.message) : t`Choose another chapter or translation.`}
      >
        {errorText ? (
          <Button
            variant="tonal"
            icon="refresh"
            label={t`Try again`}
            onPress={() => void query.refetch()}
          />
        ) : (
          <Button
            variant="tonal"
            label={t`Choose a chapter`}
            onPress={() => onOpenSheet("chapter")}
          />
        )}
        <Button
          variant="outlined"
          label={t`Choose a translation`}
          onPress={() => onOpenSheet("translation")}
        />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, paddingBottom: SIZES.appBar } });
