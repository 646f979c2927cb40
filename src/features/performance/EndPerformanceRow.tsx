import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ListRow } from "@/src/components/layout/ListRow";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { endPerformance } from "./session-commands";
import { useSession } from "./session-store";

export function EndPerformanceRow(): ReactNode {
  const { t } = useLingui();
  const isFollower = useSession((session) => session.role === "follower");
  return (
    <ListRow
      isDestructive
      icon="exit-to-app"
      title={isFollower ? t`Leave the band` : t`End the performance`}
      subtitle={isFollower ? undefined : t`Also ends band sync and the audience display`}
      onPress={() => {
        navigateBack();
        endPerformance();
      }}
    />
  );
}
