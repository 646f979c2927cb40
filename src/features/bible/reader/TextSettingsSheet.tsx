import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LINE_SPACINGS, useBibleSettings } from "@/lib/bible/use-bible-settings";
import { TEXT_SIZE_PERCENT } from "@/lib/settings/use-settings";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { Stepper } from "@/src/components/controls/Stepper";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { Sheet } from "@/src/components/overlays/Sheet";

export function TextSettingsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const settings = useBibleSettings();
  return (
    <Sheet title={t`Text settings`} onClose={onClose}>
      <ListRow
        title={t`Text size`}
        trailing={
          <Stepper
            {...TEXT_SIZE_PERCENT}
            value={settings.textPercent}
            valueText={`${settings.textPercent}%`}
            decreaseLabel={t`Smaller text`}
            increaseLabel={t`Larger text`}
            onChange={(textPercent) => useBibleSettings.setState({ textPercent })}
          />
        }
      />
      <Section title={t`Line spacing`}>
        <SegmentedControl
          label={t`Line spacing`}
          options={[
            {
              value: LINE_SPACINGS.compact,
              label: t({ message: "Tight", context: "line spacing" }),
            },
            {
              value: LINE_SPACINGS.normal,
              label: t({ message: "Normal", context: "line spacing" }),
            },
            {
              value: LINE_SPACINGS.relaxed,
              label: t({ message: "Wide", context: "line spacing" }),
            },
          ]}
          value={settings.lineSpacing}
          onChange={(lineSpacing) => useBibleSettings.setState({ lineSpacing })}
        />
      </Section>
      <Section title={t`Typeface`}>
        <SegmentedControl
          label={t`Typeface`}
          options={
            [
              { value: "serif", label: t`Serif` },
              { value: "sans", label: t`Sans serif` },
            ] as const
          }
          value={settings.face}
          onChange={(face) => useBibleSettings.setState({ face })}
        />
      </Section>
    </Sheet>
  );
}
