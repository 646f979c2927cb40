import { useLingui } from "@lingui/react/macro";
import { SPACING } from "@worship/tokens";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServicePlan, useSetlistSummaries } from "@/lib/sets/use-setlists";
import { Button } from "@/src/components/controls/Button";
import { Chip } from "@/src/components/controls/Chip";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { ServiceCues } from "./ServiceCues";
import { useServiceSelection } from "./use-service-selection";

function SetlistCues({ setlistId }: { setlistId: string }): ReactNode {
  return (
    <QueryView query={useServicePlan(setlistId)}>
      {(plan) => plan && <ServiceCues plan={plan} />}
    </QueryView>
  );
}

export function CuesPanel(): ReactNode {
  const { t } = useLingui();
  const setlistsQuery = useSetlistSummaries();
  const { options, service, selectService } = useServiceSelection();
  const [isChoosing, setIsChoosing] = useState(false);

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
          label={service.subtitle ? `${service.label} · ${service.subtitle}` : service.label}
          numberOfLines={2}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <SetlistCues setlistId={service.value} />
      {isChoosing && (
        <ChoiceSheet
          label={t`Show the cues of`}
          options={options}
          value={service.value}
          onChange={selectService}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  selector: { alignItems: "flex-start", paddingHorizontal: SPACING.lg },
});
