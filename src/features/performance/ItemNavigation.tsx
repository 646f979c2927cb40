import { useLingui } from "@lingui/react/macro";
import { isJoinedStatus } from "@worship/core/band/member-machine";
import { SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { Text } from "@/src/components/text/Text";
import { useJoinedRoom } from "@/src/features/band";
import { followLeader, goToNextItem, goToPreviousItem } from "./session-commands";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";
import { useRunningPerformance } from "./use-running-performance";

export function ItemNavigation({
  live: { set, previous, next },
}: {
  live: LiveItemResult;
}): ReactNode {
  const { t } = useLingui();
  const isFollower = useSession((session) => session.role === "follower");
  const hasLeader = useJoinedRoom(({ status }) => isJoinedStatus(status));
  const isLookingAhead = useSession((session) => !session.isFollowing) && hasLeader;
  const nextKey = useRunningPerformance((performance) => performance?.next?.key);
  if (!set?.items.length && !isLookingAhead) return null;
  const nextLabel = [next?.label, nextKey].filter(Boolean).join(" · ");
  return (
    <View style={styles.navigation}>
      <IconButton
        variant="tonal"
        icon="skip-previous"
        label={t`Previous item`}
        disabled={!previous}
        onPress={goToPreviousItem}
      />
      {isLookingAhead ? (
        <Button
          variant="filled"
          label={t`Follow the leader`}
          onPress={followLeader}
          style={styles.center}
        />
      ) : (
        <Text
          variant="supporting"
          color="textMuted"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={[styles.center, styles.nextLabel]}
        >
          {next ? t`Next: ${nextLabel}` : t`End of the service`}
        </Text>
      )}
      <IconButton
        variant={isFollower ? "tonal" : "filled"}
        icon="skip-next"
        label={t`Next item`}
        disabled={!next}
        onPress={goToNextItem}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  navigation: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  center: { flex: 1 },
  nextLabel: { textAlign: "center" },
});
