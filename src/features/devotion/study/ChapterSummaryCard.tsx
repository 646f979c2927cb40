import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import { isBookCode } from "@worship/core/bible/books";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { bundledStudyLibrary } from "@/lib/study/bundled-study-library";
import { Card } from "@/src/components/layout/Card";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { Section } from "@/src/components/layout/Section";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { QueryView } from "@/src/components/states/QueryView";
import { Text } from "@/src/components/text/Text";
import { SourceLine } from "./SourceLine";

export function ChapterSummaryCard({ book, chapter }: SlotProps["chapterFooter"]): ReactNode {
  const { t } = useLingui();
  const language = useSettings((settings) => settings.uiLang);
  const summaryQuery = useQuery({
    queryKey: ["chapter-summary", book, chapter, language],
    queryFn: () =>
      isBookCode(book) ? bundledStudyLibrary.getChapterSummary(book, chapter, language) : null,
  });
  return (
    <QueryView query={summaryQuery}>
      {(summary) =>
        summary && (
          <Card testID="chapter-summary" style={styles.card}>
            <Section title={t`Chapter summary`}>
              <Text accessibilityLanguage={summary.language}>{summary.text}</Text>
              <SourceLine source={summary.source} language={summary.language} />
            </Section>
            <LinkRow
              icon="book-search-outline"
              title={t`Study this chapter`}
              href={{ pathname: "/study", params: { ref: summary.reference } }}
            />
          </Card>
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.xs, paddingBottom: SPACING.xs } });
