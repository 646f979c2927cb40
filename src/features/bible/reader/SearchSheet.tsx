import { useLingui } from "@lingui/react/macro";
import type { Bible } from "@worship/core/bible/bible";
import { parseReferenceList } from "@worship/core/bible/parse-reference";
import type { Reference } from "@worship/core/bible/reference";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import {
  type BibleLibrary,
  findBible,
  findClosestLocalBible,
  listLocalBibles,
} from "@/lib/bible/use-bible-library";
import { SearchResults } from "@/src/components/bible/SearchResults";
import { TranslationChips } from "@/src/components/bible/TranslationChips";
import { SearchField } from "@/src/components/forms/SearchField";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { Sheet } from "@/src/components/overlays/Sheet";

interface SearchSheetProps {
  readonly library: BibleLibrary;
  readonly readerBible: Bible;
  readonly initialQuery: string;
  /** `resultBible` is set when the reader should change to the translation that matched. */
  readonly onPick: (reference: Reference, query: string, resultBible?: Bible) => void;
  readonly onClose: () => void;
}

export function SearchSheet({
  library,
  readerBible,
  initialQuery,
  onPick,
  onClose,
}: SearchSheetProps): ReactNode {
  const { t } = useLingui();
  // An online translation has no index, so one on the device is searched instead.
  const initialBible = findClosestLocalBible(library, readerBible);
  const [translationId, setTranslationId] = useState<string>();
  const bible = findBible(library, translationId) ?? initialBible;
  const [query, setQuery] = useState(initialQuery);
  const examples = [t`John 3:16`, t`Psalm 23`, t`prodigal son`, t`eternal life`, t`Lord's Prayer`];
  const openTypedReference = (): void => {
    const [reference] = parseReferenceList(query);
    if (reference) onPick(reference, query);
  };

  return (
    <Sheet hasOwnList title={t`Search the Bible`} onClose={onClose}>
      <View style={styles.gutter}>
        <SearchField
          autoFocus={!initialQuery}
          selectTextOnFocus
          label={t`Reference or words`}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={openTypedReference}
        />
        <TranslationChips
          label={t`Choose a translation`}
          value={bible.translation.id}
          onChange={setTranslationId}
        />
      </View>
      {query.trim() ? (
        <SearchResults
          bible={bible}
          fallbackBibles={listLocalBibles(library)}
          query={query}
          onPick={(reference, resultBible) =>
            onPick(reference, query, resultBible === initialBible ? undefined : resultBible)
          }
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.examples}>
          <Section title={t`Try searching for`}>
            <View>
              {examples.map((example) => (
                <ListRow
                  key={example}
                  icon="magnify"
                  title={example}
                  onPress={() => setQuery(example)}
                />
              ))}
            </View>
          </Section>
        </ScrollView>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: SPACING.lg },
  examples: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
});
