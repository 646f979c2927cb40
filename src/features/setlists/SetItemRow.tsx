import { useLingui } from "@lingui/react/macro";
import type { SetItemType } from "@worship/core/sets/setlist";
import { formatDuration } from "@worship/core/text/duration";
import { RADII, SHADOWS, SIZES, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Sortable from "react-native-sortables";
import type { PlannedItem } from "@/lib/sets/service-plan";
import { TranslationBadge } from "@/src/components/bible/TranslationBadge";
import { IconButton } from "@/src/components/controls/IconButton";
import { Touchable } from "@/src/components/controls/Touchable";
import { KeyBadge } from "@/src/components/songs/KeyBadge";
import { Icon, type IconName } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";

interface SetItemRowProps {
  readonly item: PlannedItem;
  readonly startTime: string;
  /** Replaces the drag handle with up and down buttons. */
  readonly showsMoveButtons: boolean;
  readonly onPress: () => void;
  readonly onMoveUp?: () => void;
  readonly onMoveDown?: () => void;
}

const TYPE_ICONS: Record<SetItemType, IconName> = {
  song: "music-note",
  verse: "book-open-variant",
  segment: "account-voice",
};

export function SetItemRow({
  item,
  startTime,
  showsMoveButtons,
  onPress,
  onMoveUp,
  onMoveDown,
}: SetItemRowProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { label } = item;
  const duration = formatDuration(item.durationSec);
  const details = [
    item.isDurationEstimated ? t`about ${duration}` : duration,
    item.servingPeople.join(", "),
  ];
  const badge =
    item.type === "verse" ? (
      <TranslationBadge translationId={item.translationId ?? undefined} />
    ) : (
      <KeyBadge keyName={item.keyOverride ?? item.song?.key ?? ""} />
    );
  return (
    <View style={styles.card}>
      <Touchable testID="set-item" onPress={onPress} style={styles.summary}>
        <View style={styles.start}>
          <Icon
            name={TYPE_ICONS[item.type]}
            size={20}
            color={item.type === "segment" ? "textMuted" : "accent"}
          />
          <Text variant="label" color="textMuted">
            {startTime}
          </Text>
        </View>
        <View style={styles.texts}>
          <Text variant="title" color="textStrong" numberOfLines={4}>
            {label}
          </Text>
          <Text variant="supporting" color="textMuted">
            {details.filter(Boolean).join(" · ")}
          </Text>
          {item.notes ? (
            <Text variant="supporting" numberOfLines={2}>
              {item.notes}
            </Text>
          ) : null}
        </View>
        {!showsMoveButtons && badge}
      </Touchable>
      {showsMoveButtons ? (
        <>
          <IconButton
            icon="arrow-up"
            label={t`Move ${label} up`}
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconButton
            icon="arrow-down"
            label={t`Move ${label} down`}
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
        </>
      ) : (
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon name="drag" color="textMuted" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: RADII.row,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.sm,
    borderRadius: RADII.row,
  },
  start: { minWidth: 48, alignItems: "center", gap: 2 },
  texts: { flex: 1 },
  handle: { width: 44, height: SIZES.row, alignItems: "center", justifyContent: "center" },
}));
