import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import { mergeBodyMetadata } from "@worship/core/songs/merge-body-metadata";
import type { SongFields } from "@worship/core/songs/song";
import {
  createSongFormValues,
  songFormSchema,
  type SongFormValues,
} from "@worship/core/songs/song-form";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { FormTextField } from "../forms/FormTextField";
import { UnsavedChangesGuard } from "../forms/UnsavedChangesGuard";
import { AppBar } from "../layout/AppBar";
import { AppBarButton } from "../layout/AppBarButton";
import { ScrollContent } from "../layout/ScrollContent";
import { useIsWide } from "../layout/use-is-wide";
import { SongBodyField } from "./SongBodyField";
import { SongMetadataFields } from "./SongMetadataFields";
import { SongPreview } from "./SongPreview";
import { useFieldDetection } from "./use-field-detection";

interface SongFormProps {
  readonly title: string;
  readonly initialFields: SongFields;
  /** The form keeps its input when this rejects. */
  readonly onSave: (fields: SongFields) => Promise<void>;
  /** Called after a save, once the screen may be left without a question. */
  readonly onSaved: () => void;
  /** Lets the screen be left without a question, for example after a deletion. */
  readonly allowsLeaving?: boolean;
  /** Content above the fields. */
  readonly renderHeader?: (form: UseFormReturn<SongFormValues, unknown, SongFields>) => ReactNode;
  /** Content above the preview, which is beside the fields on a wide screen. */
  readonly aside?: ReactNode;
  /** Content below the fields. */
  readonly children?: ReactNode;
}

/** The song editor: its app bar, every field and a live preview. Render it inside a Screen. */
export function SongForm({
  title,
  initialFields,
  onSave,
  onSaved,
  allowsLeaving,
  renderHeader,
  aside,
  children,
}: SongFormProps): ReactNode {
  const { t } = useLingui();
  const isWide = useIsWide();
  const [isSaved, setIsSaved] = useState(false);
  const form = useForm<SongFormValues, unknown, SongFields>({
    resolver: valibotResolver(songFormSchema),
    defaultValues: createSongFormValues(initialFields),
  });
  const { control, formState } = form;
  const submitForm = form.handleSubmit((fields) =>
    onSave(mergeBodyMetadata(fields)).then(() => setIsSaved(true), reportWriteFailure),
  );
  useFieldDetection(form, initialFields.body === "");

  const notifySaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (isSaved) notifySaved();
  }, [isSaved]);

  return (
    <>
      <AppBar title={title}>
        <AppBarButton
          icon="check"
          label={t`Save`}
          disabled={formState.isSubmitting || isSaved}
          onPress={() => void submitForm()}
        />
      </AppBar>
      <View style={styles.columns}>
        <View style={styles.column}>
          <ScrollContent>
            {renderHeader?.(form)}
            <FormTextField control={control} name="title" label={t`Title`} autoCapitalize="words" />
            <SongBodyField control={control} />
            <SongMetadataFields control={control} />
            {children}
            {!isWide && aside}
            {!isWide && <SongPreview control={control} />}
          </ScrollContent>
        </View>
        {isWide && (
          <View style={styles.column}>
            <ScrollContent>
              {aside}
              <SongPreview control={control} />
            </ScrollContent>
          </View>
        )}
      </View>
      <UnsavedChangesGuard hasChanges={formState.isDirty && !isSaved && !allowsLeaving} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  column: { flex: 1 },
});
