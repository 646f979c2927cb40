import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { type Bible, isLocalTranslation } from "@worship/core/bible/bible";
import { createVerseReference, type Reference } from "@worship/core/bible/reference";
import type { BibleSearchResult } from "@worship/core/bible/search/search-bible";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import { searchLocalBible } from "@/lib/bible/search-local-bible";
import { useSettings } from "@/lib/settings/use-settings";
import { VirtualList } from "../layout/VirtualList";
import { EmptyState } from "../states/EmptyState";
import { QueryView } from "../states/QueryView";
import { Text } from "../text/Text";
import { SearchResultRow } from "./SearchResultRow";

interface SearchResultsProps {
  /** A Bible on the device. */
  readonly bible: Bible;
  /** When `bible` has no match, the first local one of these in another language is searched. */
  readonly fallbackBibles: readonly Bible[];
  readonly query: string;
  readonly onPick: (reference: Reference, bible: Bible) => void;
}

interface SearchOutcome {
  readonly bible: Bible;
  readonly query: string;
  readonly result: BibleSearchResult;
}

/** The list lays out every item that it is given, so a common word's verses are added in pages. */
const PAGE_SIZE = 100;

function hasMatches({ passages, verseIds }: BibleSearchResult): boolean {
  return passages.length + verseIds.length > 0;
}

function hasFullMatch({ verseIds, isApproximate }: BibleSearchResult): boolean {
  return verseIds.length > 0 && !isApproximate;
}

async function searchWithFallback(
  bible: Bible,
  fallbackBible: Bible | undefined,
  query: string,
): Promise<SearchOutcome> {
  const result = await searchLocalBible(bible, query);
  if (!hasFullMatch(result) && fallbackBible) {
    const fallbackResult = await searchLocalBible(fallbackBible, query);
    if (hasFullMatch(fallbackResult))
      return { bible: fallbackBible, query, result: fallbackResult };
  }
  return { bible, query, result };
}

function ResultList({
  bible,
  result,
  onPick,
}: SearchOutcome & Pick<SearchResultsProps, "onPick">): ReactNode {
  const { t } = useLingui();
  const uiLang = useSettings((settings) => settings.uiLang);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const { passages, verseIds, isApproximate, findMatchRanges } = result;
  const { abbreviation } = bible.translation;
  const verseCount = verseIds.length;
  // A renumbered translation can match one standard verse in each of its printed verses.
  const visibleVerseIds = useMemo(
    () => [...new Set(verseIds.slice(0, visibleCount))],
    [verseIds, visibleCount],
  );
  const pickReference = (reference: Reference): void => onPick(reference, bible);
  const header = (
    <>
      {passages.map(({ reference, title }, index) => (
        <SearchResultRow
          key={index}
          bible={bible}
          reference={reference}
          title={typeof title === "string" ? title : title?.[uiLang]}
          onPick={pickReference}
        />
      ))}
      {verseCount > 0 && (
        <Text aria-live="polite" variant="eyebrow" color="textMuted" style={styles.count}>
          {isApproximate
            ? t`Closest verses in ${abbreviation}`
            : t`${plural(verseCount, { one: "# verse", other: "# verses" })} in ${abbreviation}`}
        </Text>
      )}
    </>
  );
  return (
    <VirtualList
      data={visibleVerseIds}
      keyExtractor={(verseId) => String(verseId)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      onEndReached={() => visibleCount < verseCount && setVisibleCount(visibleCount + PAGE_SIZE)}
      renderItem={({ item }) => (
        <SearchResultRow
          bible={bible}
          reference={createVerseReference(item)}
          findMatchRanges={findMatchRanges}
          onPick={pickReference}
        />
      )}
    />
  );
}

/** The passages and verses that match `query`. Its parent must have a bounded height. */
export function SearchResults({
  bible,
  fallbackBibles,
  query,
  onPick,
}: SearchResultsProps): ReactNode {
  const { t } = useLingui();
  const deferredQuery = useDeferredValue(query);
  const fallbackBible = fallbackBibles.find(
    ({ translation }) =>
      isLocalTranslation(translation) && translation.lang !== bible.translation.lang,
  );
  const searchQuery = useQuery({
    queryKey: ["bible-search", bible.translation.id, deferredQuery],
    queryFn: () => searchWithFallback(bible, fallbackBible, deferredQuery),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    gcTime: 0,
  });
  return (
    <QueryView query={searchQuery}>
      {(outcome) =>
        hasMatches(outcome.result) ? (
          <ResultList
            key={`${outcome.bible.translation.id} ${outcome.query}`}
            {...outcome}
            onPick={onPick}
          />
        ) : (
          <EmptyState
            icon="book-search-outline"
            title={t`No verses found`}
            message={t`Try fewer words, or a reference like John 3:16.`}
          />
        )
      }
    </QueryView>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.sm },
});
