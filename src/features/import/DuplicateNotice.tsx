import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import type { DuplicateAction } from "@/lib/import/save-drafts";
import { useSong } from "@/lib/songs/use-songs";
import { Button } from "@/src/components/controls/Button";
import type { ChoiceOption } from "@/src/components/controls/choice";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { Notice } from "@/src/components/states/Notice";

interface DuplicateNoticeProps {
  /** The earlier song, which may still be a draft. */
  readonly songId: string;
  readonly action: DuplicateAction;
  readonly onChange: (action: DuplicateAction) => void;
}

export function DuplicateNotice({ songId, action, onChange }: DuplicateNoticeProps): ReactNode {
  const { t } = useLingui();
  const { data: song, isPending } = useSong(songId);
  if (isPending) return null;
  const title = song?.title;
  const options: ChoiceOption<DuplicateAction>[] = [
    { value: "keep-both", label: t`Keep both` },
    ...(song ? [{ value: "replace" as const, label: t`Replace` }] : []),
    { value: "skip", label: t`Skip` },
  ];
  return (
    <Notice
      tone="warning"
      message={
        song
          ? t`“${title}” is already in your library.`
          : t`Another draft in this list is the same song.`
      }
    >
      <ChoiceChips
        label={t`Decide on duplicates`}
        options={options}
        value={action}
        onChange={onChange}
      />
      {song && (
        <Button
          variant="outlined"
          label={t`See your version`}
          onPress={() => router.push({ pathname: "/song/[id]", params: { id: songId } })}
        />
      )}
    </Notice>
  );
}
