import { useLingui } from "@lingui/react/macro";
import { createHelpSearch } from "@worship/core/help/search-help";
import {
  GLOSSARY_CATEGORIES,
  type GlossaryCategory,
  type GlossaryTerm,
} from "@worship/core/learn/glossary";
import { RADII, SPACING } from "@worship/tokens";
import { type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { useSettings } from "@/lib/settings/use-settings";
import { Touchable } from "@/src/components/controls/Touchable";
import { SearchField } from "@/src/components/forms/SearchField";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { EmptyState } from "@/src/components/states/EmptyState";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { ChipStrip } from "../ChipStrip";
import { CATEGORY_NAMES } from "./category-names";

interface TermListProps {
  readonly terms: readonly GlossaryTerm[];
  readonly selectedId: string | undefined;
  readonly onOpenTerm: (termId: string) => void;
}

export function TermList({ terms, selectedId, onOpenTerm }: TermListProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useSettings((settings) => settings.uiLang);
  const [query, setQuery] = useState("");
  const [category, setCategory] = useState<GlossaryCategory | null>(null);
  const deferredQuery = useDeferredValue(query);
  const searchTerms = useMemo(() => createHelpSearch(terms), [terms]);
  const matches = useMemo(
    () => searchTerms(deferredQuery).filter((term) => !category || term.category === category),
    [searchTerms, deferredQuery, category],
  );

  return (
    <>
      <View style={styles.filters}>
        <SearchField label={t`Search the glossary`} value={query} onChangeText={setQuery} />
        <ChipStrip
          isNarrow
          label={t`Subject`}
          options={[
            { value: null, label: t`All` },
            ...GLOSSARY_CATEGORIES.map((value) => ({ value, label: t(CATEGORY_NAMES[value]) })),
          ]}
          value={category}
          onChange={setCategory}
        />
      </View>
      <VirtualList
        key={`${category} ${deferredQuery}`}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="book-search-outline"
            title={t`Nothing found`}
            message={t`Try another word.`}
          />
        }
        renderItem={({ item }) => (
          <Touchable
            testID="glossary-row"
            style={[styles.row, item.id === selectedId && styles.selectedRow]}
            onPress={() => onOpenTerm(item.id)}
          >
            <Text variant="title" color="textStrong">
              {item.title[language]}
            </Text>
            <Text variant="supporting" color="textMuted" numberOfLines={2}>
              {item.body[language]}
            </Text>
          </Touchable>
        )}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  filters: { gap: SPACING.xs, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  list: { paddingBottom: SPACING.xl },
  row: {
    marginHorizontal: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
    borderRadius: RADII.row,
  },
  selectedRow: { backgroundColor: colors.tonal },
}));
