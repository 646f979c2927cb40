import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { CHART_VIEWS, type ChartViewMode } from "@worship/core/chart/chord-renderer";
import type { ReactNode } from "react";
import { useSettings } from "@/lib/settings/use-settings";
import { SegmentedControl } from "../controls/SegmentedControl";

const VIEW_NAMES: Record<ChartViewMode, MessageDescriptor> = {
  standard: msg`Standard`,
  nashville: msg`Nashville`,
  bass: msg`Bass`,
  piano: msg`Piano`,
};

/** Chooses the `chartView` setting. */
export function ChartViewToggle(): ReactNode {
  const { t } = useLingui();
  const selectedView = useSettings((settings) => settings.chartView);
  return (
    <SegmentedControl
      label={t`Chart view`}
      options={CHART_VIEWS.map((value) => ({ value, label: t(VIEW_NAMES[value]) }))}
      value={selectedView}
      onChange={(chartView) => useSettings.setState({ chartView })}
    />
  );
}
