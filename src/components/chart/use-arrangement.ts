import {
  arrangeChart,
  type Arrangement,
  type ArrangementSettings,
} from "@worship/core/chart/arrange-chart";
import { parseChart } from "@worship/core/chart/parse-chart";
import { useMemo } from "react";

/** Parses `body` once, and arranges it again only when a setting's value changes. */
export function useArrangement(body: string, settings: ArrangementSettings): Arrangement {
  const { songKey, keyOverride, transposeSemis, capoFret, flipEnharmonic, view } = settings;
  const chart = useMemo(() => parseChart(body), [body]);
  return useMemo(
    () =>
      arrangeChart(chart, { songKey, keyOverride, transposeSemis, capoFret, flipEnharmonic, view }),
    [chart, songKey, keyOverride, transposeSemis, capoFret, flipEnharmonic, view],
  );
}
