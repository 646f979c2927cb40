import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { saveSecret } from "@/lib/settings/use-secret";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { Notice } from "@/src/components/states/Notice";
import { useBackupSettings } from "./use-backup-settings";

const MIN_PASSPHRASE_LENGTH = 8;

/** Sets the passphrase of future backups. */
export function PassphraseSheet({
  onSaved,
  onClose,
}: {
  onSaved?: (passphrase: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const schema = v.pipe(
    v.object({
      passphrase: v.pipe(
        v.string(),
        v.minLength(MIN_PASSPHRASE_LENGTH, t`Use at least ${MIN_PASSPHRASE_LENGTH} characters.`),
      ),
      confirmation: v.string(),
    }),
    v.forward(
      v.check(
        ({ passphrase, confirmation }) => passphrase === confirmation,
        t`The two do not match.`,
      ),
      ["confirmation"],
    ),
  );
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { passphrase: "", confirmation: "" },
  });
  const savePassphrase = async ({ passphrase }: { passphrase: string }): Promise<void> => {
    await saveSecret("backupPassphrase", passphrase);
    useBackupSettings.setState({ usesPassphrase: true });
    onSaved?.(passphrase);
  };
  return (
    <FormSheet title={t`Protect backups`} form={form} onSubmit={savePassphrase} onClose={onClose}>
      <Notice tone="warning" message={t`Write it down. Without it, nobody can open the backup.`} />
      <FormTextField
        secureTextEntry
        control={form.control}
        name="passphrase"
        label={t`Passphrase`}
        autoCapitalize="none"
      />
      <FormTextField
        secureTextEntry
        control={form.control}
        name="confirmation"
        label={t`Type it again`}
        autoCapitalize="none"
      />
    </FormSheet>
  );
}
