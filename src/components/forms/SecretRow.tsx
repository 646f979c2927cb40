import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { requiredTextSchema } from "@worship/core/text/form-schemas";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { Platform } from "react-native";
import * as v from "valibot";
import type { SecretName } from "@/lib/settings/secret-names";
import { saveSecret, useSecret } from "@/lib/settings/use-secret";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "../controls/Button";
import { ListRow } from "../layout/ListRow";
import { Icon } from "../text/Icon";
import { Text } from "../text/Text";
import { FormSheet } from "./FormSheet";
import { FormTextField } from "./FormTextField";

interface SecretRowProps {
  readonly name: SecretName;
  readonly title: string;
  /** Says where the user gets the key. */
  readonly description: string;
}

function SecretSheet({
  name,
  title,
  description,
  onClose,
}: SecretRowProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const hasSecret = useSecret(name) !== null;
  const schema = v.object({
    secret: v.pipe(
      requiredTextSchema,
      v.regex(/^[!-~]*$/, t`A key has no spaces or special letters. Copy it again.`),
    ),
  });
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: { secret: "" } });
  return (
    <FormSheet
      title={title}
      form={form}
      secondaryAction={
        hasSecret && (
          <Button
            variant="destructive"
            label={t`Remove`}
            onPress={() => void saveSecret(name, null).then(onClose, reportWriteFailure)}
          />
        )
      }
      onSubmit={({ secret }) => saveSecret(name, secret)}
      onClose={onClose}
    >
      <Text color="textMuted">{description}</Text>
      <FormTextField
        secureTextEntry
        control={form.control}
        name="secret"
        label={t`Your key`}
        autoCapitalize="none"
        autoCorrect={false}
        hint={
          Platform.OS === "web"
            ? t`A browser keeps it only until you close this page.`
            : t`It is kept in this device's secure storage.`
        }
      />
    </FormSheet>
  );
}

/** A settings row for entering, replacing and removing one of the user's API keys. */
export function SecretRow(props: SecretRowProps): ReactNode {
  const { t } = useLingui();
  const hasSecret = useSecret(props.name) !== null;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="key-outline"
        title={props.title}
        subtitle={hasSecret ? t`Saved` : t`Not set`}
        trailing={<Icon name="chevron-right" color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SecretSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
