import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { bundledContent } from "@/lib/content/bundled-content";
import { getHymnalStatus } from "@/lib/hymnal/hymnal-commands";
import { useDatabaseQuery } from "@/lib/storage/use-database";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { Notice } from "@/src/components/states/Notice";
import { Spinner } from "@/src/components/states/Spinner";
import { RemoveHymnalRow } from "./RemoveHymnalRow";
import { useAddHymnal } from "./use-add-hymnal";

/** Offers to add the hymns that the library lacks, and to remove the unedited ones. */
export function HymnalMenuRows({ closeMenu }: SlotProps["libraryMenu"]): ReactNode {
  const { t } = useLingui();
  const addition = useAddHymnal();
  const statusQuery = useDatabaseQuery({
    queryKey: ["hymnal-status"],
    tables: ["songs", "setItems"],
    load: (database) => getHymnalStatus(database, bundledContent),
    // A cached status could list a hymn as removable after it was edited.
    gcTime: 0,
  });

  if (statusQuery.isPending)
    return (
      <ListRow
        icon="book-music-outline"
        title={t`Public-domain hymnal`}
        subtitle={t`Checking your library…`}
        trailing={<Spinner />}
      />
    );
  if (statusQuery.isError)
    return (
      <Notice tone="error" message={t`The hymnal could not be opened.`}>
        <Button
          variant="outlined"
          label={t`Try again`}
          onPress={() => void statusQuery.refetch()}
        />
      </Notice>
    );

  const status = statusQuery.data;
  const { missingCount } = status;
  const addHymns = (): void => {
    if (!addition.isPending) addition.mutate(undefined, { onSuccess: closeMenu });
  };
  return (
    <>
      {missingCount > 0 && (
        <ListRow
          icon="book-music-outline"
          title={addition.isPending ? t`Adding hymns…` : t`Add public-domain hymnal`}
          subtitle={t`${plural(missingCount, { one: "# English hymn with chords", other: "# English hymns with chords" })}`}
          aria-busy={addition.isPending}
          trailing={addition.isPending && <Spinner />}
          onPress={addHymns}
        />
      )}
      {status.removableIds.length > 0 && <RemoveHymnalRow status={status} onRemoved={closeMenu} />}
    </>
  );
}
