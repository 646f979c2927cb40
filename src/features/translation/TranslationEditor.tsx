import { useLingui } from "@lingui/react/macro";
import type { Song } from "@worship/core/songs/song";
import {
  type LyricTranslation,
  writeTranslation,
} from "@worship/core/translation/lyric-translation";
import { router } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { saveSongs } from "@/lib/songs/song-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { DiscardDialog } from "@/src/components/forms/DiscardDialog";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { UnsavedChangesGuard } from "@/src/components/forms/UnsavedChangesGuard";
import { AppBar } from "@/src/components/layout/AppBar";
import { AppBarButton } from "@/src/components/layout/AppBarButton";
import { navigateBack } from "@/src/components/layout/navigate-back";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { showToast } from "@/src/components/overlays/toast";
import { Notice } from "@/src/components/states/Notice";
import { PasteLinesButton } from "./PasteLinesButton";
import { TARGET_LANGUAGES } from "./target-languages";

interface TranslationEditorProps {
  readonly song: Song;
  readonly draft: LyricTranslation;
  readonly canRemove: boolean;
  readonly onChangeLanguage: () => void;
}

export function TranslationEditor({
  song,
  draft,
  canRemove,
  onChangeLanguage,
}: TranslationEditorProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const {
    control,
    handleSubmit,
    setValue,
    formState: { isDirty },
  } = useForm({ defaultValues: draft });
  const [isSaved, setIsSaved] = useState(false);
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const nameMessage = TARGET_LANGUAGES.get(draft.language);
  const languageName = nameMessage ? t(nameMessage) : t`Second language`;
  const lyrics = draft.lines.map(({ original }) => original).join("\n");

  const fillLines = (translations: readonly string[]): void =>
    translations.forEach((translation, index) =>
      setValue(`lines.${index}.translation`, translation, { shouldDirty: true }),
    );
  const saveSong = (version: Song): Promise<void> =>
    database.write(["songs"], (transaction) => saveSongs(transaction, [version]));
  const saveTranslation = async (translation: LyricTranslation): Promise<void> => {
    await saveSong({
      ...song,
      body: writeTranslation(song.body, translation),
      updatedAt: new Date().toISOString(),
    });
    showToast(t`Saved`, {
      label: t`Undo`,
      onPress: () => void saveSong(song).catch(reportWriteFailure),
    });
    setIsSaved(true);
  };
  // Runs after the render that lifts the unsaved-changes guard.
  useEffect(() => {
    if (isSaved) navigateBack();
  }, [isSaved]);

  return (
    <>
      <AppBar title={languageName}>
        <AppBarButton
          icon="check"
          label={t`Save`}
          disabled={isSaved}
          onPress={() => void handleSubmit(saveTranslation)().catch(reportWriteFailure)}
        />
      </AppBar>
      <ScrollContent>
        {draft.isMachineMade && (
          <Notice
            tone="warning"
            message={t`Machine-made. Check each line before you project it.`}
          />
        )}
        {draft.lines.every(({ translation }) => !translation) && (
          <Notice
            message={t`This device has not translated this song into ${languageName}. Type the lines in, or ask the cloud assistant for a draft.`}
          >
            <Button
              variant="outlined"
              label={t`Ask the cloud assistant`}
              onPress={() =>
                router.push({
                  pathname: "/assistant",
                  params: {
                    draft: `${t`Translate these lyrics into ${languageName}, line by line:`}\n${lyrics}`,
                  },
                })
              }
            />
            {!isDirty && <PasteLinesButton lineCount={draft.lines.length} onPaste={fillLines} />}
          </Notice>
        )}
        {draft.lines.map(({ original }, index) => (
          <FormTextField
            key={original}
            control={control}
            name={`lines.${index}.translation`}
            label={original}
          />
        ))}
        <Button
          variant="tonal"
          icon="translate"
          label={t`Choose another language`}
          onPress={isDirty ? () => setIsDiscardDialogOpen(true) : onChangeLanguage}
        />
        {canRemove && (
          <Button
            variant="destructive"
            label={t`Remove the second language`}
            onPress={() => void saveTranslation({ ...draft, lines: [] }).catch(reportWriteFailure)}
          />
        )}
      </ScrollContent>
      {isDiscardDialogOpen && (
        <DiscardDialog
          onDiscard={onChangeLanguage}
          onCancel={() => setIsDiscardDialogOpen(false)}
        />
      )}
      <UnsavedChangesGuard hasChanges={isDirty && !isSaved} />
    </>
  );
}
