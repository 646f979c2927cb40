import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { DOWNLOAD_TABLES } from "@/lib/bible/download-repository";
import { listLocalTranslations } from "@/lib/bible/local-bibles";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { Section } from "@/src/components/layout/Section";
import { AudienceControls } from "@/src/features/audience";
import { useHostAddress } from "@/src/features/band";
import { PanelContent } from "./ToolPanel";
import { usePerformanceSettings } from "./use-performance-settings";

export function AudiencePanel(): ReactNode {
  const { t } = useLingui();
  const selectedId = usePerformanceSettings((settings) => settings.secondTranslationId);
  const { data: translations = [] } = useDatabaseQuery({
    queryKey: ["second-translations"],
    tables: DOWNLOAD_TABLES,
    load: listLocalTranslations,
  });
  const defaultId = useBibleLibrary().data?.defaultBible.translation.id ?? null;
  const options = translations.map(({ id, abbreviation, languageName }) => ({
    value: id,
    label: `${languageName} ${abbreviation}`,
  }));
  return (
    <PanelContent>
      <AudienceControls localHost={useHostAddress()} />
      <Section title={t`Bible translation for readings`}>
        <ChoiceChips
          label={t`Bible translation for readings`}
          options={options}
          value={defaultId}
          onChange={(defaultTranslationId) => useBibleSettings.setState({ defaultTranslationId })}
        />
      </Section>
      <Section title={t`Second Bible translation`}>
        <ChoiceChips
          label={t`Second Bible translation`}
          options={[{ value: null, label: t`None` }, ...options]}
          value={selectedId}
          onChange={(secondTranslationId) =>
            usePerformanceSettings.setState({ secondTranslationId })
          }
        />
      </Section>
    </PanelContent>
  );
}
