import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useBibleLibrary } from "@/lib/bible/use-bible-library";
import { useBibleSettings } from "@/lib/bible/use-bible-settings";
import { TranslationChips } from "@/src/components/bible/TranslationChips";
import { Section } from "@/src/components/layout/Section";
import { Text } from "@/src/components/text/Text";
import { AudienceControls } from "@/src/features/audience";
import { useHostAddress } from "@/src/features/band";
import { PanelContent } from "./ToolPanel";
import { usePerformanceSettings } from "./use-performance-settings";

export function AudiencePanel(): ReactNode {
  const { t } = useLingui();
  const selectedId = usePerformanceSettings((settings) => settings.secondTranslationId);
  const defaultId = useBibleLibrary().data?.defaultBible.translation.id ?? "";
  return (
    <PanelContent>
      <AudienceControls localHost={useHostAddress()} />
      <Section title={t`Bible translation for readings`}>
        <TranslationChips
          showsLanguage
          label={t`Bible translation for readings`}
          value={defaultId}
          onChange={(defaultTranslationId) => useBibleSettings.setState({ defaultTranslationId })}
        />
        <Text
          variant="supporting"
          color="textMuted"
        >{t`A reading that has its own translation keeps it.`}</Text>
      </Section>
      <Section title={t`Second Bible translation`}>
        <TranslationChips
          showsLanguage
          label={t`Second Bible translation`}
          emptyLabel={t`None`}
          value={selectedId ?? ""}
          onChange={(translationId) =>
            usePerformanceSettings.setState({ secondTranslationId: translationId || null })
          }
        />
      </Section>
    </PanelContent>
  );
}
