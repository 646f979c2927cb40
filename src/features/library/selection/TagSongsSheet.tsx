import { valibotResolver } from "@hookform/resolvers/valibot";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { listFacetValues } from "@worship/core/songs/song-list";
import { type TagChanges, tagChangesFormSchema } from "@worship/core/songs/tag-changes";
import type { ReactNode } from "react";
import { Controller, useForm, useFormState } from "react-hook-form";
import { View } from "react-native";
import { changeSongTags } from "@/lib/songs/change-song-tags";
import { useSongSummaries } from "@/lib/songs/use-songs";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { showToast } from "@/src/components/overlays/toast";
import { Spinner } from "@/src/components/states/Spinner";

interface CurrentTagsProps {
  readonly songIds: readonly string[];
  readonly removedTags: readonly string[];
  readonly onChange: (removedTags: string[]) => void;
}

/** Lists every tag that one of the songs has. Unchecking a tag adds it to `removedTags`. */
function CurrentTags({ songIds, removedTags, onChange }: CurrentTagsProps): ReactNode {
  const { t } = useLingui();
  const { data: allSongs = [] } = useSongSummaries();
  const songIdSet = new Set(songIds);
  const songs = allSongs.filter(({ id }) => songIdSet.has(id));
  const tags = listFacetValues(songs, "tag");
  if (tags.length === 0) return null;
  return (
    <Section title={t`Untick a tag to remove it`}>
      <View>
        {tags.map(({ value, songCount }) => {
          const isKept = !removedTags.includes(value);
          return (
            <ListRow
              key={value}
              role="checkbox"
              aria-checked={isKept}
              icon={isKept ? "checkbox-marked" : "checkbox-blank-outline"}
              title={value}
              subtitle={t`${plural(songCount, { one: "# song", other: "# songs" })}`}
              onPress={() =>
                onChange(
                  isKept ? [...removedTags, value] : removedTags.filter((tag) => tag !== value),
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}

interface TagSongsSheetProps {
  readonly songIds: readonly string[];
  readonly onSaved: () => void;
  readonly onClose: () => void;
}

export function TagSongsSheet({ songIds, onSaved, onClose }: TagSongsSheetProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const form = useForm({
    resolver: valibotResolver(tagChangesFormSchema),
    defaultValues: { addedTags: "", removedTags: [] },
  });
  const { isSubmitting } = useFormState({ control: form.control });
  const songCount = songIds.length;

  async function saveTags(changes: TagChanges): Promise<void> {
    if (changes.addedTags.length === 0 && changes.removedTags.length === 0) return;
    const restoreTags = await changeSongTags(database, songIds, changes);
    showToast(t`Tags changed`, {
      label: t`Undo`,
      onPress: () => void restoreTags().catch(reportWriteFailure),
    });
    onSaved();
  }

  return (
    <FormSheet
      title={t`${plural(songCount, { one: "Tags of # song", other: "Tags of # songs" })}`}
      form={form}
      secondaryAction={isSubmitting && <Spinner />}
      onSubmit={saveTags}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="addedTags"
        label={t`Tags to add`}
        hint={t`Separate tags with commas.`}
      />
      <Controller
        control={form.control}
        name="removedTags"
        render={({ field }) => (
          <CurrentTags songIds={songIds} removedTags={field.value} onChange={field.onChange} />
        )}
      />
    </FormSheet>
  );
}
