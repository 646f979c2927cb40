import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { SongSummary } from "@worship/core/songs/song";
import {
  listFacetValues,
  SONG_SORT_ORDERS,
  type SongFacet,
  type SongFilters,
  type SongSortOrder,
} from "@worship/core/songs/song-list";
import { getLanguageName } from "@worship/core/text/ui-language";
import { SPACING } from "@worship/tokens";
import { memo, type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useLibrarySettings } from "@/lib/songs/use-library-settings";
import { Chip } from "../controls/Chip";
import { IconButton } from "../controls/IconButton";
import { ChoiceSheet } from "../overlays/ChoiceSheet";

interface SongFilterBarProps {
  readonly songs: readonly SongSummary[];
  readonly filters: SongFilters;
  readonly onChange: (filters: SongFilters) => void;
}

const FACETS: readonly SongFacet[] = ["tag", "language", "key"];
const FACET_NAMES: Record<SongFacet, MessageDescriptor> = {
  tag: msg`Tag`,
  language: msg`Language`,
  key: msg`Key`,
};
const SORT_ORDER_NAMES: Record<SongSortOrder, MessageDescriptor> = {
  title: msg`Title`,
  artist: msg`Artist`,
  hymnNumber: msg`Hymn number`,
  newest: msg`Recently added`,
  edited: msg`Recently edited`,
};

export const SongFilterBar = memo(function SongFilterBar({
  songs,
  filters,
  onChange,
}: SongFilterBarProps): ReactNode {
  const { t } = useLingui();
  const selectedSortOrder = useLibrarySettings((settings) => settings.sortOrder);
  const [openSheet, setOpenSheet] = useState<SongFacet | "sort" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const describeValue = (facet: SongFacet, value: string): string =>
    facet === "language" ? getLanguageName(value) : value || t`Not set`;

  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {FACETS.map((facet) => {
          const value = filters[facet];
          const name = t(FACET_NAMES[facet]);
          return value === null ? (
            <Chip
              key={facet}
              label={name}
              trailingIcon="menu-down"
              onPress={() => setOpenSheet(facet)}
            />
          ) : (
            <Chip
              key={facet}
              isSelected
              label={describeValue(facet, value)}
              aria-label={`${name}: ${describeValue(facet, value)}`}
              onPress={() => setOpenSheet(facet)}
            />
          );
        })}
      </ScrollView>
      <IconButton icon="sort" label={t`Sort by`} onPress={() => setOpenSheet("sort")} />
      {openSheet === "sort" && (
        <ChoiceSheet
          label={t`Sort by`}
          options={SONG_SORT_ORDERS.map((value) => ({ value, label: t(SORT_ORDER_NAMES[value]) }))}
          value={selectedSortOrder}
          onChange={(sortOrder) => useLibrarySettings.setState({ sortOrder })}
          onClose={closeSheet}
        />
      )}
      {openSheet !== null && openSheet !== "sort" && (
        <ChoiceSheet<string | null>
          label={t(FACET_NAMES[openSheet])}
          options={[
            { value: null, label: t`All` },
            ...listFacetValues(songs, openSheet).map(({ value, songCount }) => ({
              value,
              label: `${describeValue(openSheet, value)} (${songCount})`,
            })),
          ]}
          value={filters[openSheet]}
          onChange={(value) => onChange({ ...filters, [openSheet]: value })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  chips: { gap: SPACING.sm, paddingLeft: SPACING.lg },
});
