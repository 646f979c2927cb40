import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { KEPT_DAILY_BACKUP_COUNT } from "@worship/core/backup/backup-files";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { MediaStoreProvider } from "@/lib/media/media-store";
import { useMediaSettings, useMediaStoreProvider } from "@/lib/media/use-media-store";
import { useServices } from "@/lib/services/services";
import { saveSecret } from "@/lib/settings/use-secret";
import { queryClient } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { RowCard } from "@/src/components/layout/RowCard";
import { RadioRow } from "@/src/components/layout/RadioRow";
import { PassphraseSheet } from "./PassphraseSheet";
import { STORED_BACKUPS_KEY } from "./RestoreCard";
import { useBackupSettings } from "./use-backup-settings";

const PROVIDER_NAMES: Record<MediaStoreProvider["id"], MessageDescriptor> = {
  "chosen-directory": msg`A folder I choose`,
  local: msg`This app's own storage`,
};

async function activateProvider(provider: MediaStoreProvider): Promise<void> {
  if (!(await provider.requestAccess())) return;
  useMediaSettings.setState({ providerId: provider.id });
  await queryClient.invalidateQueries({ queryKey: [STORED_BACKUPS_KEY] });
}

async function removePassphrase(): Promise<void> {
  await saveSecret("backupPassphrase", null);
  useBackupSettings.setState({ usesPassphrase: false });
}

export function BackupOptionsCard(): ReactNode {
  const { t } = useLingui();
  const { mediaStores } = useServices();
  const activeProvider = useMediaStoreProvider();
  const usesPassphrase = useBackupSettings((settings) => settings.usesPassphrase);
  const [isPassphraseSheetOpen, setIsPassphraseSheetOpen] = useState(false);
  return (
    <RowCard>
      <View role="radiogroup" aria-label={t`Where backups go`}>
        <RadioRow
          isChecked={!activeProvider}
          title={t`Share or download each time`}
          onPress={() => useMediaSettings.setState({ providerId: null })}
        />
        {mediaStores.map((provider) => (
          <RadioRow
            key={provider.id}
            isChecked={provider === activeProvider}
            title={t(PROVIDER_NAMES[provider.id])}
            subtitle={t`Daily while the app has access, keeping the last ${KEPT_DAILY_BACKUP_COUNT}`}
            onPress={() => void activateProvider(provider).catch(reportWriteFailure)}
          />
        ))}
      </View>
      <SwitchRow
        icon="lock-outline"
        title={t`Use a passphrase`}
        value={usesPassphrase}
        onChange={(isOn) =>
          isOn ? setIsPassphraseSheetOpen(true) : void removePassphrase().catch(reportWriteFailure)
        }
      />
      {isPassphraseSheetOpen && <PassphraseSheet onClose={() => setIsPassphraseSheetOpen(false)} />}
    </RowCard>
  );
}
