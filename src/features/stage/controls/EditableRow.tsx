import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/src/components/controls/IconButton";
import { Card } from "@/src/components/layout/Card";
import { ListRow, type ListRowProps } from "@/src/components/layout/ListRow";

/** A card that acts when pressed, with an edit button beside it. */
export function EditableRow({
  onEdit,
  ...rowProps
}: ListRowProps & { onEdit: () => void }): ReactNode {
  const { t } = useLingui();
  const name = rowProps.title;
  return (
    <Card style={styles.card}>
      <ListRow {...rowProps} style={styles.row} />
      <IconButton icon="pencil-outline" label={t`Edit ${name}`} onPress={onEdit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  row: { flex: 1 },
});
