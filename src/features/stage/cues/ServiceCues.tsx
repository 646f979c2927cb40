import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { ServicePlan } from "@/lib/sets/service-plan";
import { useCues } from "@/lib/stage/use-cues";
import { useStageDevices } from "@/lib/stage/use-stage-devices";
import { Button } from "@/src/components/controls/Button";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { CueList } from "./CueList";

/** Loads and shows the cue list of `plan`. */
export function ServiceCues({ plan }: { plan: ServicePlan }): ReactNode {
  const { t } = useLingui();
  const { id } = plan.setlist;
  const devicesQuery = useStageDevices();
  const cuesQuery = useCues(id);
  if (plan.items.length === 0)
    return (
      <EmptyState
        icon="playlist-play"
        title={t`This service has no items`}
        message={t`Each cue belongs to a song, verse or segment, so add those first.`}
      >
        <Button
          label={t`Open the service`}
          onPress={() => router.navigate({ pathname: "/setlist/[id]", params: { id } })}
        />
      </EmptyState>
    );
  return (
    <QueryView query={devicesQuery}>
      {(devices) => (
        <QueryView query={cuesQuery}>
          {(cues) => <CueList key={id} plan={plan} cues={cues} devices={devices} />}
        </QueryView>
      )}
    </QueryView>
  );
}
