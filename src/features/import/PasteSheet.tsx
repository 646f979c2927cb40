import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import * as v from "valibot";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { selectSources } from "./start-import";

export function PasteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  // Not v.trim, because leading spaces position the first row's chords.
  const schema = v.object({
    text: v.pipe(v.string(), v.regex(/\S/, t`Paste or type a song first.`)),
  });
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: { text: "" } });
  return (
    <FormSheet
      title={t`Paste text`}
      form={form}
      submitLabel={t`Continue`}
      onSubmit={async ({ text }) => selectSources([{ name: t`Pasted text`, text }])}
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
