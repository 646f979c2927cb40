import { useLingui } from "@lingui/react/macro";
import type { UseQueryResult } from "@tanstack/react-query";
import { BibleServiceError } from "@worship/core/bible/online/service-error";
import { SIZES } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { EmptyState } from "@/src/components/states/EmptyState";
import { ErrorState } from "@/src/components/states/ErrorState";
import { Skeleton } from "@/src/components/states/Skeleton";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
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
  const title = errorText ? t(errorText.title) : t`Not in this translation`;
  const isKeyRefused =
    query.error instanceof BibleServiceError && query.error.kind === "refused-key";

  return (
    <View role="alert" aria-live="polite" style={styles.frame}>
      <VoiceOverAnnouncement speaksOnMount text={title} />
      <EmptyState
        icon={errorText ? "cloud-off-outline" : "book-off-outline"}
        title={title}
        message={errorText ? t(errorText.message) : t`Choose another chapter or translation.`}
      >
        {isKeyRefused && (
          <Button label={t`Open Settings`} onPress={() => router.push("/settings")} />
        )}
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
