import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { TEXT_SIZE_PERCENT, useSettings } from "@/lib/settings/use-settings";
import { Stepper } from "../controls/Stepper";
import { ListRow } from "../layout/ListRow";

/** Changes the `chartTextPercent` setting. */
export function ChartTextSizeRow(): ReactNode {
  const { t } = useLingui();
  const percent = useSettings((settings) => settings.chartTextPercent);
  return (
    <ListRow
      title={t`Chart text size`}
      trailing={
        <Stepper
          {...TEXT_SIZE_PERCENT}
          value={percent}
          valueText={`${percent}%`}
          decreaseLabel={t`Smaller text`}
          increaseLabel={t`Larger text`}
          onChange={(chartTextPercent) => useSettings.setState({ chartTextPercent })}
        />
      }
    />
  );
}
