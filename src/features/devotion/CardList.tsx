import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { VirtualList } from "@/src/components/layout/VirtualList";

interface CardListProps<Item> {
  readonly header: ReactNode;
  readonly items: readonly Item[];
  readonly renderCard: (item: Item) => ReactNode;
}

/** A centred, virtualised column of cards, so that only the visible ones load their book. */
export function CardList<Item>({ header, items, renderCard }: CardListProps<Item>): ReactNode {
  return (
    <View style={styles.list}>
      <VirtualList
        data={items}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={[styles.row, styles.header]}>{header}</View>}
        renderItem={({ item }) => <View style={styles.row}>{renderCard(item)}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingBottom: SPACING.xl },
  header: { gap: SPACING.sm, paddingBottom: SPACING.lg },
  row: {
    width: "100%",
    maxWidth: MAX_WIDTHS.content,
    alignSelf: "center",
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
