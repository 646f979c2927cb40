import { useLingui } from "@lingui/react/macro";
import { importSongText } from "@worship/core/import/import-songs";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { runImport } from "./use-import-jobs";

export function PasteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const form = useForm({ defaultValues: { text: "" } });
  return (
    <FormSheet
      title={t`Paste text`}
      form={form}
      submitLabel={t`Continue`}
      onSubmit={({ text }) =>
        runImport([{ fileName: t`Pasted text`, readDrafts: async () => importSongText(text) }])
      }
      onClose={onClose}
    >
      <FormTextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t`Chord sheet`}
        autoCorrect={false}
        style={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { height: 240 } });
