import { useLingui } from "@lingui/react/macro";
import type { CatalogLanguage } from "@worship/core/bible/online/catalog";
import { createPrefixFilter } from "@worship/core/bible/prefix-filter";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { SearchField } from "@/src/components/forms/SearchField";
import { ListRow } from "@/src/components/layout/ListRow";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { Text } from "@/src/components/text/Text";

interface LanguageSheetProps {
  readonly languages: readonly CatalogLanguage[];
  readonly onPick: (code: string) => void;
  readonly onClose: () => void;
}

export function LanguageSheet({ languages, onPick, onClose }: LanguageSheetProps): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  const filterLanguages = useMemo(
    () => createPrefixFilter(languages, ({ name, englishName }) => `${name} ${englishName}`),
    [languages],
  );
  const pickLanguage = (code: string): void => {
    onPick(code);
    onClose();
  };
  return (
    <Sheet hasOwnList title={t`Language`} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label={t`Search languages`} value={query} onChangeText={setQuery} />
      </View>
      <VirtualList
        key={query}
        data={filterLanguages(query)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<Notice message={t`Try other words, or clear the filter.`} />}
        renderItem={({ item: { code, name, englishName, translationCount } }) => (
          <ListRow
            title={[...new Set([englishName, name])].filter(Boolean).join(" · ")}
            trailing={<Text color="textMuted">{translationCount}</Text>}
            onPress={() => pickLanguage(code)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.xl },
});
