import { useLingui } from "@lingui/react/macro";
import type { LiveItem } from "@worship/core/performance/live-set";
import { getScheduleDelaySec } from "@worship/core/performance/schedule";
import { type ReactNode, useEffect, useState } from "react";
import { Text } from "@/src/components/text/Text";
import { useSession } from "./session-store";
import type { LiveItemResult } from "./use-live-item";

const CLOCK_INTERVAL_MS = 10_000;
/** The bar's five buttons leave little room for larger text. */
const MAX_FONT_SCALE = 1.3;

function ScheduleStatus({ items }: { items: readonly LiveItem[] }): ReactNode {
  const { t } = useLingui();
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  const delaySec = useSession(({ lastPlannedItemId, startedAtMs, itemStartedAtMs }) =>
    getScheduleDelaySec(items, {
      itemIndex: Math.max(
        0,
        items.findIndex(({ id }) => id === lastPlannedItemId),
      ),
      itemStartSec: (itemStartedAtMs - startedAtMs) / 1000,
      elapsedSec: (nowMs - startedAtMs) / 1000,
    }),
  );
  const minuteCount = Math.round(Math.abs(delaySec) / 60);
  const isBehind = minuteCount > 0 && delaySec > 0;
  const difference = isBehind ? t`${minuteCount} min behind` : t`${minuteCount} min ahead`;
  return (
    <Text
      variant="label"
      color={isBehind ? "error" : "textMuted"}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {minuteCount === 0 ? t`On time` : difference}
    </Text>
  );
}

export function ProgressSummary({
  live: { set, item, index },
}: {
  live: LiveItemResult;
}): ReactNode {
  const { t } = useLingui();
  const isLeader = useSession((session) => session.role === "leader");
  if (!set || !item) return null;
  const itemNumber = index + 1;
  const itemCount = set.items.length;
  return (
    <>
      <Text aria-live="polite" variant="button" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {index === -1 ? t`Unplanned` : t`${itemNumber} of ${itemCount}`}
      </Text>
      {isLeader && <ScheduleStatus items={set.items} />}
    </>
  );
}
