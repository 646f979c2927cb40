import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { LiveSet } from "@worship/core/performance/live-set";
import type { ReactNode } from "react";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { ListRow } from "@/src/components/layout/ListRow";
import { HostControls, MembershipDetails, useJoinedRoom } from "@/src/features/band";
import { shareSetFile } from "@/src/features/export";
import { EndPerformanceRow } from "./EndPerformanceRow";
import { keepSetCopy } from "./keep-set-copy";
import { useSession } from "./session-store";
import { PanelContent } from "./ToolPanel";
import type { LiveItemResult } from "./use-live-item";
import { useGuestPreferences } from "./use-live-song";

function KeepCopyRow({ set }: { set: LiveSet }): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const { mutate, isSuccess, variables } = useMutation({
    mutationFn: (hostSet: LiveSet) =>
      keepSetCopy(database, hostSet, useGuestPreferences.getState().bySongId),
    onError: reportWriteFailure,
  });
  if (isSuccess && variables === set)
    return <ListRow icon="check-circle-outline" title={t`Saved in your Setlists`} />;
  return (
    <ListRow
      icon="content-save-outline"
      title={t`Keep a copy of this set`}
      subtitle={t`Your own songs are never replaced.`}
      onPress={() => mutate(set)}
    />
  );
}

export function BandPanel({ live: { plan } }: { live: LiveItemResult }): ReactNode {
  const isFollower = useSession((session) => session.role === "follower");
  const hostSet = useJoinedRoom((room) => room.topics.set);
  return (
    <PanelContent>
      {isFollower ? (
        <>
          {hostSet && <KeepCopyRow set={hostSet} />}
          <MembershipDetails />
          <EndPerformanceRow />
        </>
      ) : (
        <HostControls onShareSet={plan ? () => void shareSetFile(plan) : undefined} />
      )}
    </PanelContent>
  );
}
