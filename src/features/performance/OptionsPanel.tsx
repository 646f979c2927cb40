import { useLingui } from "@lingui/react/macro";
import type { LiveItem } from "@worship/core/performance/live-set";
import { getTotalDurationSec } from "@worship/core/sets/set-timing";
import type { ReactNode } from "react";
import { CapoControls } from "@/src/components/chart/CapoControls";
import { ChartTextSizeRow } from "@/src/components/chart/ChartTextSizeRow";
import { ChartViewToggle } from "@/src/components/chart/ChartViewToggle";
import { TransposeStepper } from "@/src/components/chart/TransposeStepper";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { useIsWide } from "@/src/components/layout/use-is-wide";
import { EndPerformanceRow } from "./EndPerformanceRow";
import { setTransposeSemis } from "./session-commands";
import { useSession } from "./session-store";
import { PanelContent } from "./ToolPanel";
import type { LiveItemResult } from "./use-live-item";
import { useLiveSong } from "./use-live-song";
import { usePerformanceSettings } from "./use-performance-settings";

function SongOptions({ item, isLeader }: { item: LiveItem; isLeader: boolean }): ReactNode {
  const { t } = useLingui();
  const { isReady, arrangement, preferences, updatePreferences } = useLiveSong(item);
  const transposeSemis = useSession((session) => session.position.transposeSemis);
  const settings = usePerformanceSettings();
  const isWide = useIsWide();
  if (!isReady) return null;
  return (
    <>
      <ChartViewToggle />
      {isLeader && (
        <ListRow
          title={t`Transpose`}
          trailing={
            <TransposeStepper
              value={transposeSemis}
              onChange={(semitones) => setTransposeSemis(item.id, semitones)}
            />
          }
        />
      )}
      <CapoControls
        arrangement={arrangement}
        capoFret={preferences.capoFret}
        onChange={(capoFret) => updatePreferences({ capoFret })}
      />
      <SwitchRow
        title={t`Lyrics only`}
        value={settings.isLyricsOnly}
        onChange={(isLyricsOnly) => usePerformanceSettings.setState({ isLyricsOnly })}
      />
      {isWide && (
        <SwitchRow
          title={t`Two columns`}
          value={settings.usesTwoColumns}
          onChange={(usesTwoColumns) => usePerformanceSettings.setState({ usesTwoColumns })}
        />
      )}
    </>
  );
}

/** Sets the clock so that the item at `index` starts now, on time. */
function resetClock({ set, index }: LiveItemResult): void {
  const nowMs = Date.now();
  const plannedStartMs = getTotalDurationSec(set?.items.slice(0, index) ?? []) * 1000;
  useSession.setState({ startedAtMs: nowMs - plannedStartMs, itemStartedAtMs: nowMs });
}

export function OptionsPanel({ live }: { live: LiveItemResult }): ReactNode {
  const { t } = useLingui();
  const isLeader = useSession((session) => session.role === "leader");
  return (
    <PanelContent>
      {live.item?.song && <SongOptions item={live.item} isLeader={isLeader} />}
      <ChartTextSizeRow />
      {isLeader && live.index >= 0 && (
        <ListRow
          icon="timer-refresh-outline"
          title={t`Reset the clock`}
          subtitle={t`Count this item as starting now, on time`}
          onPress={() => resetClock(live)}
        />
      )}
      <EndPerformanceRow />
    </PanelContent>
  );
}
