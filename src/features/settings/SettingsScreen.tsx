import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { getLanguageName, UI_LANGUAGES } from "@worship/core/text/ui-language";
import type { ReactNode } from "react";
import { THEME_PREFERENCES, useSettings } from "@/lib/settings/use-settings";
import { ChartTextSizeRow } from "@/src/components/chart/ChartTextSizeRow";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { InstrumentChips } from "@/src/components/diagrams/InstrumentChips";
import { AppBar } from "@/src/components/layout/AppBar";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { Screen } from "@/src/components/layout/Screen";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";

const THEME_NAMES: Record<(typeof THEME_PREFERENCES)[number], MessageDescriptor> = {
  light: msg`Light`,
  dark: msg`Dark`,
  system: msg`System`,
};

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const settings = useSettings();
  return (
    <Screen>
      <AppBar title={t`Settings`} />
      <ScrollContent>
        <Section title={t`Language`}>
          <SegmentedControl
            label={t`Language`}
            options={UI_LANGUAGES.map((value) => ({ value, label: getLanguageName(value) }))}
            value={settings.uiLang}
            onChange={(uiLang) => useSettings.setState({ uiLang })}
          />
        </Section>
        <Section title={t`Theme`}>
          <SegmentedControl
            label={t`Theme`}
            options={THEME_PREFERENCES.map((value) => ({ value, label: t(THEME_NAMES[value]) }))}
            value={settings.theme}
            onChange={(theme) => useSettings.setState({ theme })}
          />
        </Section>
        <Section title={t`Instrument`}>
          <InstrumentChips />
        </Section>
        <RowSection title={t`Text and touch`}>
          <ChartTextSizeRow />
          <SwitchRow
            title={t`Vibrate on touch`}
            value={settings.haptics}
            onChange={(haptics) => useSettings.setState({ haptics })}
          />
        </RowSection>
        <FeatureSlot name="settings" props={{}} />
        <RowSection title={t`About the app`}>
          <LinkRow icon="help-circle-outline" title={t`Help`} href="/help" />
          <LinkRow icon="shield-check-outline" title={t`Privacy`} href="/settings/privacy" />
          <LinkRow icon="heart-outline" title={t`Credits`} href="/settings/credits" />
        </RowSection>
      </ScrollContent>
    </Screen>
  );
}
