import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { Translation } from "@worship/core/bible/bible";
import {
  getCatalogSearchText,
  listCatalogLanguages,
  sortCatalog,
} from "@worship/core/bible/online/catalog";
import { fetchCatalog } from "@worship/core/bible/online/free-use-api";
import { createPrefixFilter } from "@worship/core/bible/prefix-filter";
import { getLanguageName, UI_LANGUAGES } from "@worship/core/text/ui-language";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { type ReactElement, type ReactNode, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { useServices } from "@/lib/services/services";
import { Chip } from "@/src/components/controls/Chip";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { Section } from "@/src/components/layout/Section";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { Notice } from "@/src/components/states/Notice";
import { Skeleton } from "@/src/components/states/Skeleton";
import { ServiceErrorNotice } from "../ServiceErrorNotice";
import { CatalogRow } from "./CatalogRow";
import { LanguageSheet } from "./LanguageSheet";
import { TranslationDetailsSheet } from "./TranslationDetailsSheet";

type ListItem =
  | "saved-heading"
  | "catalog-heading"
  | { readonly translation: Translation; readonly bookCount?: number };

/** The user's translations, then the online catalog. The first part works offline. */
export function TranslationsScreen({ initialLanguage }: { initialLanguage?: string }): ReactNode {
  const { t, i18n } = useLingui();
  const { bibleEndpoints } = useServices();
  const { data: library } = useBibleLibrary();
  const [query, setQuery] = useState("");
  const [language, setLanguage] = useState(initialLanguage);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const [openTranslation, setOpenTranslation] = useState<Translation | null>(null);
  const deferredQuery = useDeferredValue(query);
  const catalogQuery = useQuery({
    queryKey: ["bible-catalog"],
    queryFn: async () =>
      sortCatalog(await fetchCatalog(bibleEndpoints.freeUseApi), [i18n.locale, ...UI_LANGUAGES]),
    structuralSharing: false,
  });
  const catalog = catalogQuery.data;
  const filterCatalog = useMemo(
    () => createPrefixFilter(catalog ?? [], getCatalogSearchText),
    [catalog],
  );
  const languages = useMemo(() => listCatalogLanguages(catalog ?? []), [catalog]);

  const savedBibles = library?.bibles ?? [];
  const isInLanguage = ({ translation }: { translation: Translation }): boolean =>
    !language || translation.lang === language;
  const catalogMatches = filterCatalog(deferredQuery).filter(isInLanguage);
  const nameMatches = createPrefixFilter(
    savedBibles,
    getCatalogSearchText,
  )(deferredQuery).filter(isInLanguage);
  const savedMatches = savedBibles.filter(
    (bible) =>
      nameMatches.includes(bible) ||
      catalogMatches.some(({ translation }) => translation.id === bible.translation.id),
  );
  const newMatches = catalogMatches.filter(
    (entry) => !savedBibles.some(({ translation }) => translation.id === entry.translation.id),
  );
  const items: ListItem[] = [
    ...(savedMatches.length > 0 ? ["saved-heading" as const] : []),
    ...savedMatches,
    "catalog-heading",
    ...newMatches,
  ];

  const renderCatalogState = (): ReactNode => {
    if (catalogQuery.isFetching) return <Skeleton />;
    if (catalogQuery.error)
      return <ServiceErrorNotice error={catalogQuery.error} onRetry={catalogQuery.refetch} />;
    return (
      newMatches.length === 0 && (
        <Notice message={t`No other translation matches. Try the language's English name.`} />
      )
    );
  };
  const renderItem = ({ item }: { item: ListItem }): ReactElement =>
    typeof item === "string" ? (
      <View style={styles.heading}>
        <Section
          title={item === "saved-heading" ? t`Your translations` : t`Free to read or download`}
        >
          {item === "catalog-heading" && renderCatalogState()}
        </Section>
      </View>
    ) : (
      <CatalogRow
        translation={item.translation}
        bookCount={item.bookCount}
        onPress={() => setOpenTranslation(item.translation)}
      />
    );

  return (
    <Screen>
      <AppBar title={t`More translations`} />
      <View style={styles.column}>
        <View style={styles.filters}>
          <SearchField label={t`Name or language`} value={query} onChangeText={setQuery} />
          <View style={styles.chips}>
            {language ? (
              <Chip
                isSelected
                label={
                  languages.find(({ code }) => code === language)?.name ?? getLanguageName(language)
                }
                trailingIcon="close"
                accessibilityHint={t`All languages`}
                onPress={() => setLanguage(undefined)}
              />
            ) : (
              <Chip
                icon="translate"
                label={t`All languages`}
                trailingIcon="menu-down"
                disabled={!catalog}
                onPress={() => setIsLanguageSheetOpen(true)}
              />
            )}
          </View>
        </View>
        <VirtualList
          key={`${language} ${deferredQuery} ${library !== undefined}`}
          data={items}
          keyExtractor={(item) => (typeof item === "string" ? item : item.translation.id)}
          getItemType={(item) => typeof item}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
          renderItem={renderItem}
        />
      </View>
      {isLanguageSheetOpen && (
        <LanguageSheet
          languages={languages}
          onPick={setLanguage}
          onClose={() => setIsLanguageSheetOpen(false)}
        />
      )}
      {openTranslation && (
        <TranslationDetailsSheet
          translation={openTranslation}
          onClose={() => setOpenTranslation(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  filters: { paddingHorizontal: SPACING.lg },
  chips: { flexDirection: "row" },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  list: { paddingBottom: SPACING.xl },
});
