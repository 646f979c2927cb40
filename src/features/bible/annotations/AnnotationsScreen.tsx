import { useLingui } from "@lingui/react/macro";
import type { Annotation, AnnotationKind } from "@worship/core/bible/annotations";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useDeferredValue, useState } from "react";
import { StyleSheet, View } from "react-native";
import { loadAnnotationSearch } from "@/lib/bible/annotation-search";
import { useAnnotations } from "@/lib/bible/use-annotations";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { Chip } from "@/src/components/controls/Chip";
import { SearchField } from "@/src/components/forms/SearchField";
import { AppBar } from "@/src/components/layout/AppBar";
import { Screen } from "@/src/components/layout/Screen";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { AnnotationCard } from "./AnnotationCard";
import { NoteSheet } from "./NoteSheet";

/** Every highlight, bookmark and note, newest first. */
export function AnnotationsScreen(): ReactNode {
  const { t } = useLingui();
  const [query, setQuery] = useState("");
  const [kindFilter, setKindFilter] = useState<AnnotationKind | null>(null);
  const [editedNote, setEditedNote] = useState<Annotation | null>(null);
  const deferredQuery = useDeferredValue(query.trim());
  const annotationsQuery = useAnnotations();
  const searchQuery = useDatabaseQuery({
    queryKey: ["annotation-search"],
    tables: ["annotations"],
    load: loadAnnotationSearch,
    enabled: deferredQuery !== "",
    gcTime: 0,
  });
  const matchesQuery = deferredQuery
    ? {
        error: searchQuery.error,
        refetch: searchQuery.refetch,
        data: searchQuery.data?.(deferredQuery),
      }
    : annotationsQuery;
  const kindOptions = [
    { kind: "highlight", label: t`Highlights` },
    { kind: "bookmark", label: t`Bookmarks` },
    { kind: "note", label: t({ message: "Notes", context: "Bible annotations" }) },
  ] as const;

  const renderList = (annotations: readonly Annotation[]): ReactNode => {
    const matches = annotations.filter(({ kind }) => !kindFilter || kind === kindFilter);
    if (matches.length === 0)
      return (
        <EmptyState
          icon="magnify"
          title={t`Nothing matches`}
          message={t`Try other words, or clear the filter.`}
        />
      );
    return (
      <VirtualList
        key={`${kindFilter} ${deferredQuery}`}
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item }) => <AnnotationCard annotation={item} onEditNote={setEditedNote} />}
      />
    );
  };

  return (
    <Screen>
      <AppBar title={t`Highlights and notes`} />
      {annotationsQuery.data?.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={t`Nothing marked yet`}
          message={t`Press and hold a verse to highlight it, bookmark it or write a note.`}
        >
          <Button label={t`Open the Bible`} onPress={() => router.dismissTo("/bible")} />
        </EmptyState>
      ) : (
        <View style={styles.column}>
          <View style={styles.filters}>
            <SearchField label={t`Find a note or verse`} value={query} onChangeText={setQuery} />
            <View style={styles.chips}>
              {kindOptions.map(({ kind, label }) => (
                <Chip
                  key={kind}
                  role="checkbox"
                  aria-checked={kind === kindFilter}
                  isSelected={kind === kindFilter}
                  label={label}
                  onPress={() => setKindFilter(kind === kindFilter ? null : kind)}
                />
              ))}
            </View>
          </View>
          <QueryView query={matchesQuery}>{renderList}</QueryView>
        </View>
      )}
      {editedNote && <NoteSheet note={editedNote} onClose={() => setEditedNote(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: "100%", maxWidth: MAX_WIDTHS.content, alignSelf: "center" },
  filters: { paddingHorizontal: SPACING.lg },
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  list: { paddingBottom: SPACING.xl },
});
