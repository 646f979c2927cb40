import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { useServicePlan } from "@/lib/sets/use-setlists";
import { IconButton } from "@/src/components/controls/IconButton";
import { AppBar } from "@/src/components/layout/AppBar";
import { NightScreen } from "@/src/components/layout/NightScreen";
import { EmptyState } from "@/src/components/states/EmptyState";
import { RecordView } from "@/src/components/states/RecordView";
import { Text } from "@/src/components/text/Text";
import { PerformedSegment } from "./PerformedSegment";
import { PerformedSong } from "./PerformedSong";

function ServicePerformance({ plan: { items } }: { plan: ServicePlan }): ReactNode {
  const { t } = useLingui();
  const [itemIndex, setItemIndex] = useState(0);
  const item = items[itemIndex];
  const nextLabel = items[itemIndex + 1]?.label;
  const itemNumber = itemIndex + 1;
  const itemCount = items.length;
  if (!item)
    return (
      <>
        <AppBar />
        <EmptyState
          icon="playlist-remove"
          title={t`Nothing to perform`}
          message={t`Go back and add songs to this service.`}
        />
      </>
    );
  return (
    <>
      <AppBar>
        <Text
          variant="button"
          color="textMuted"
          style={styles.position}
        >{t`${itemNumber} of ${itemCount}`}</Text>
      </AppBar>
      {item.song ? (
        <PerformedSong key={item.id} song={item.song} item={item} />
      ) : (
        <PerformedSegment item={item} />
      )}
      <View style={styles.navigation}>
        <IconButton
          variant="tonal"
          icon="skip-previous"
          label={t`Previous item`}
          disabled={itemIndex === 0}
          onPress={() => setItemIndex(itemIndex - 1)}
        />
        <Text variant="supporting" color="textMuted" numberOfLines={2} style={styles.next}>
          {nextLabel === undefined ? t`End of the service` : t`Next: ${nextLabel}`}
        </Text>
        <IconButton
          variant="filled"
          icon="skip-next"
          label={t`Next item`}
          disabled={nextLabel === undefined}
          onPress={() => setItemIndex(itemIndex + 1)}
        />
      </View>
    </>
  );
}

export function ServicePerformanceScreen({ setlistId }: { setlistId: string }): ReactNode {
  const { t } = useLingui();
  const planQuery = useServicePlan(setlistId);
  return (
    <NightScreen>
      <RecordView query={planQuery} missingTitle={t`This service is not on this device`}>
        {(plan) => <ServicePerformance plan={plan} />}
      </RecordView>
    </NightScreen>
  );
}

const styles = StyleSheet.create({
  position: { paddingRight: SPACING.sm },
  navigation: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  next: { flex: 1, textAlign: "center" },
});
