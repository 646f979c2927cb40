import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { SetItemFields, Setlist } from "@worship/core/sets/setlist";
import type { Song } from "@worship/core/songs/song";
import { type ReactNode, useState } from "react";
import { addSetItems } from "@/lib/sets/setlist-commands";
import { createSongItemFields } from "@/lib/sets/song-item";
import { useSetlistSummaries } from "@/lib/sets/use-setlists";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { Sheet } from "@/src/components/overlays/Sheet";
import { showToast } from "@/src/components/overlays/toast";
import { EmptyState } from "@/src/components/states/EmptyState";
import { QueryView } from "@/src/components/states/QueryView";
import { NewServiceSheet } from "./NewServiceSheet";
import { SetlistList } from "./SetlistList";

interface AddToSetlistSheetProps {
  readonly getItems: () => Promise<readonly SetItemFields[]>;
  readonly onAdded?: () => void;
  readonly onClose: () => void;
}

/** Appends items to a setlist that the user picks or creates. */
export function AddToSetlistSheet({
  getItems,
  onAdded,
  onClose,
}: AddToSetlistSheetProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const setlistsQuery = useSetlistSummaries();
  const [isNewSheetOpen, setIsNewSheetOpen] = useState(false);
  const confirmAddition = (name: string): void => {
    showToast(t`Added to ${name}`);
    onAdded?.();
    onClose();
  };
  const addition = useMutation({
    mutationFn: async (setlist: Setlist) => addSetItems(database, setlist.id, await getItems()),
    onSuccess: (_, { name }) => confirmAddition(name),
    onError: reportWriteFailure,
  });

  return (
    <Sheet
      hasOwnList
      title={t`Add to setlist`}
      onClose={onClose}
      footer={
        <Button
          variant="tonal"
          icon="plus"
          label={t`New service`}
          disabled={!setlistsQuery.data}
          onPress={() => setIsNewSheetOpen(true)}
        />
      }
    >
      <QueryView query={setlistsQuery}>
        {(setlists) =>
          setlists.length > 0 ? (
            <SetlistList
              setlists={setlists}
              onPressSetlist={(setlist) => !addition.isPending && addition.mutate(setlist)}
            />
          ) : (
            <EmptyState
              icon="calendar-heart"
              title={t`No services yet`}
              message={t`Start a new service, and this will be in it.`}
            />
          )
        }
      </QueryView>
      {isNewSheetOpen && (
        <NewServiceSheet
          setlists={setlistsQuery.data ?? []}
          getItems={getItems}
          onCreated={(_, name) => confirmAddition(name)}
          onClose={() => setIsNewSheetOpen(false)}
        />
      )}
    </Sheet>
  );
}

export function AddSongToSetlistSheet({
  song,
  onClose,
}: {
  song: Song;
  onClose: () => void;
}): ReactNode {
  const database = useDatabase();
  return (
    <AddToSetlistSheet
      getItems={async () => [await createSongItemFields(database, song)]}
      onClose={onClose}
    />
  );
}
