import { useLingui } from "@lingui/react/macro";
import type { Annotation } from "@worship/core/bible/annotations";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { formatDate } from "@/lib/i18n/format-date";
import { openPassage } from "@/src/components/bible/open-passage";
import { IconButton } from "@/src/components/controls/IconButton";
import { Card } from "@/src/components/layout/Card";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { PassageLink } from "../PassageLink";
import { getHighlightStyle } from "./highlight-styles";
import { HighlightBadge } from "./HighlightBadge";

interface AnnotationCardProps {
  readonly annotation: Annotation;
  readonly onEditNote: (note: Annotation) => void;
}

export function AnnotationCard({ annotation, onEditNote }: AnnotationCardProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const deleteRow = useUndoableDelete();
  const { id, ref, kind, color, text, translationId, createdAt } = annotation;
  const highlight = getHighlightStyle(color);
  const kindName = kind === "note" ? t`Your note` : t`Bookmark`;
  const passageName = formatReferenceCode(ref, i18n.locale);
  const action =
    kind === "note" ? (
      <IconButton
        icon="pencil-outline"
        label={t`Edit note`}
        onPress={() => onEditNote(annotation)}
      />
    ) : (
      <IconButton
        icon="trash-can-outline"
        label={t`Remove ${passageName}`}
        onPress={() =>
          deleteRow({
            table: "annotations",
            id,
            message: t`Removed ${passageName}`,
            onDeleted: () => undefined,
          })
        }
      />
    );
  return (
    <Card testID="annotation" style={styles.card}>
      <View style={styles.caption}>
        {highlight ? (
          <HighlightBadge highlight={highlight} size={22} />
        ) : (
          <Icon
            name={kind === "note" ? "note-text-outline" : "bookmark"}
            size={16}
            color="accent"
          />
        )}
        <Text variant="label" color="textMuted" style={styles.captionText}>
          {`${highlight ? t(highlight.name) : kindName} · ${formatDate(i18n, new Date(createdAt))}`}
        </Text>
      </View>
      <PassageLink
        reference={ref}
        translationId={translationId}
        onPress={() => openPassage(ref, { translationId })}
        trailing={action}
      />
      {text ? (
        <Text numberOfLines={6} style={styles.note}>
          {text}
        </Text>
      ) : null}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { marginHorizontal: SPACING.lg, marginVertical: SPACING.xs, paddingBottom: SPACING.sm },
  caption: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  captionText: { flex: 1 },
  note: {
    marginBottom: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.gold,
  },
}));
