import { useLingui } from "@lingui/react/macro";
import {
  CLOUD_PROVIDERS,
  type CloudProvider,
  PROVIDER_INFO,
} from "@worship/core/assistant/models/cloud-contract";
import { type ReactNode, useState } from "react";
import { saveSecret } from "@/lib/settings/use-secret";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { SecretRow } from "@/src/components/forms/SecretRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { Icon } from "@/src/components/text/Icon";
import { ModelSheet } from "./ModelSheet";
import { useAssistantSettings } from "./use-assistant-settings";

/** Deletes the key first, so that one provider's key is never sent to another. */
async function changeProvider(provider: CloudProvider): Promise<void> {
  if (provider === useAssistantSettings.getState().provider) return;
  await saveSecret("aiKey", null);
  useAssistantSettings.setState({ provider, model: null, webResearch: false });
}

export function AssistantSettings(): ReactNode {
  const { t } = useLingui();
  const settings = useAssistantSettings();
  const [isModelSheetOpen, setIsModelSheetOpen] = useState(false);
  const { name: providerName, models, hasWebResearch } = PROVIDER_INFO[settings.provider];
  const model = settings.model ?? models[0];
  const canResearch = settings.cloudAI && hasWebResearch;
  return (
    <RowSection title={t`Assistant`}>
      <SwitchRow
        icon="creation"
        title={t`On-device assistant`}
        subtitle={t`Works offline and sends nothing`}
        value={settings.onDevice}
        onChange={(onDevice) => useAssistantSettings.setState({ onDevice })}
      />
      <SwitchRow
        icon="cloud-outline"
        title={t`Cloud assistant`}
        subtitle={t`Uses your own provider key, and asks before sending`}
        value={settings.cloudAI}
        onChange={(cloudAI) => useAssistantSettings.setState({ cloudAI, webResearch: false })}
      />
      {settings.cloudAI && (
        <>
          <ChoiceChips
            label={t`Provider`}
            options={CLOUD_PROVIDERS.map((value) => ({
              value,
              label: PROVIDER_INFO[value].name,
            }))}
            value={settings.provider}
            onChange={(provider) => void changeProvider(provider).catch(reportWriteFailure)}
          />
          <ListRow
            icon="chip"
            title={t({ message: "Model", context: "language model" })}
            subtitle={model}
            trailing={<Icon name="chevron-right" color="textMuted" />}
            onPress={() => setIsModelSheetOpen(true)}
          />
          <SecretRow
            name="aiKey"
            title={t`Provider key`}
            description={t`An API key from your ${providerName} account, which pays for the answers. Changing provider removes it.`}
          />
        </>
      )}
      <SwitchRow
        icon="web"
        title={t`Web research`}
        subtitle={
          canResearch
            ? t`Searches through ${providerName} and lists sources`
            : t`Needs the cloud, with OpenAI or Anthropic`
        }
        disabled={!canResearch}
        value={canResearch && settings.webResearch}
        onChange={(webResearch) => useAssistantSettings.setState({ webResearch })}
      />
      {isModelSheetOpen && (
        <ModelSheet
          model={model}
          suggestedModels={models}
          onClose={() => setIsModelSheetOpen(false)}
        />
      )}
    </RowSection>
  );
}
