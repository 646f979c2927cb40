import { useLingui } from "@lingui/react/macro";
import { MAX_WIDTHS, SPACING } from "@worship/tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { EmptyState } from "@/src/components/states/EmptyState";
import { ErrorState } from "@/src/components/states/ErrorState";
import { Skeleton } from "@/src/components/states/Skeleton";
import { ConnectionBadge, MembershipNotice, useBandSession } from "@/src/features/band";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";

function FollowerState(): ReactNode {
  const { t } = useLingui();
  const isRemote = useBandSession(({ membership }) => membership?.transport === "remote");
  const hasItemId = useSession(({ position }) => position.currentItemId !== "");
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.badge}>
        <ConnectionBadge />
      </View>
      <View style={styles.notice}>
        <MembershipNotice />
      </View>
      {isRemote && hasItemId ? (
        <EmptyState
          icon="file-question-outline"
          title={t`Ask the leader for the set`}
          message={t`This item is not on your device. The leader can send it with “Share the set”.`}
        >
          <Button label={t`Open the set file`} onPress={() => router.push("/import")} />
        </EmptyState>
      ) : (
        <EmptyState
          icon="account-music-outline"
          title={t`Waiting for the leader`}
          message={t`The chart appears here by itself.`}
        />
      )}
    </ScrollView>
  );
}

/** What Performance shows when it has no current item. */
export function MissingItemState({ live }: { live: LiveItemResult }): ReactNode {
  const { t } = useLingui();
  const { role, setlistId, position } = useSession();
  if (live.retryLoad) return <ErrorState onRetry={live.retryLoad} />;
  if (live.isLoading) return <Skeleton />;
  if (role === "follower") return <FollowerState />;
  if (!position.currentItemId && live.next) return <Skeleton />;
  let title = t`Nothing to perform`;
  if (setlistId && !live.set) title = t`This service is not on this device`;
  else if (position.currentItemId) title = t`This song is not in your library`;
  return (
    <EmptyState
      icon="playlist-remove"
      title={title}
      message={t`Go back, and choose a song or a service that has items.`}
    />
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: MAX_WIDTHS.form, alignSelf: "center" },
  notice: { paddingTop: SPACING.md, paddingHorizontal: SPACING.lg },
  badge: { alignItems: "center" },
});
