import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { groupSetlistsByDate, type SetlistGroup } from "@worship/core/sets/service-dates";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { SetlistSummary } from "@/lib/sets/setlist-repository";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { Text } from "@/src/components/text/Text";
import { SetlistRow } from "./SetlistRow";

interface SetlistListProps {
  readonly setlists: readonly SetlistSummary[];
  readonly selectedId?: string;
  readonly onPressSetlist: (setlist: SetlistSummary) => void;
}

const GROUP_ORDER: readonly SetlistGroup[] = ["upcoming", "undated", "past"];
const GROUP_NAMES: Record<SetlistGroup, MessageDescriptor> = {
  upcoming: msg`Coming up`,
  undated: msg`No date`,
  past: msg`Past services`,
};

export function SetlistList({ setlists, selectedId, onPressSetlist }: SetlistListProps): ReactNode {
  const { t } = useLingui();
  const groups = groupSetlistsByDate(setlists, new Date());
  const rows = GROUP_ORDER.flatMap((group) =>
    groups[group].length > 0 ? [group, ...groups[group]] : [],
  );
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      renderItem={({ item }) =>
        typeof item === "string" ? (
          <Text
            role="heading"
            aria-level={2}
            variant="eyebrow"
            color="textMuted"
            style={styles.heading}
          >
            {t(GROUP_NAMES[item])}
          </Text>
        ) : (
          <SetlistRow
            setlist={item}
            isSelected={item.id === selectedId}
            onPress={() => onPressSetlist(item)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  heading: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.sm },
});
