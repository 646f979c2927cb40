import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { create } from "zustand";
import { useServicePlan, useSetlistSummaries } from "@/lib/sets/use-setlists";
import { Button } from "@/src/components/controls/Button";
import { Chip } from "@/src/components/controls/Chip";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { listServiceOptions } from "./service-options";
import { ServiceCues } from "./ServiceCues";

/** Outlives the panel, which unmounts when the operator looks at the mixer. */
const useChosenSetlistId = create<string | null>(() => null);

function SetlistCues({ setlistId }: { setlistId: string }): ReactNode {
  return (
    <QueryView query={useServicePlan(setlistId)}>
      {(plan) => plan && <ServiceCues plan={plan} />}
    </QueryView>
  );
}

export function CuesPanel(): ReactNode {
  const { t, i18n } = useLingui();
  const setlistsQuery = useSetlistSummaries();
  const chosenId = useChosenSetlistId();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = listServiceOptions(i18n, setlistsQuery.data ?? []);
  const service = options.find(({ value }) => value === chosenId) ?? options[0];

  if (!service)
    return (
      <QueryView query={setlistsQuery}>
        {() => (
          <EmptyState
            icon="playlist-play"
            title={t`Run the service with one button`}
            message={t`Plan a service first. Then give its items cues for sound, cameras and slides.`}
          >
            <Button label={t`Plan a service`} onPress={() => router.navigate("/setlists")} />
          </EmptyState>
        )}
      </QueryView>
    );
  return (
    <>
      <View style={styles.selector}>
        <Chip
          icon="calendar-heart"
          trailingIcon="menu-down"
          label={service.label}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <SetlistCues setlistId={service.value} />
      {isChoosing && (
        <ChoiceSheet
          label={t`Show the cues of`}
          options={options}
          value={service.value}
          onChange={(setlistId) => useChosenSetlistId.setState(setlistId)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { alignItems: "flex-start", paddingHorizontal: SPACING.lg },
});
