import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { bundledContent } from "@/lib/content/bundled-content";
import { addHymnal } from "@/lib/hymnal/hymnal-commands";
import { useDatabase } from "@/lib/storage/use-database";
import { showToast } from "@/src/components/overlays/toast";

/** Returns the mutation that adds the missing hymns and reports the outcome in a toast. */
export function useAddHymnal(): UseMutationResult<number, Error, void> {
  const { t } = useLingui();
  const database = useDatabase();
  return useMutation({
    mutationFn: () => addHymnal(database, bundledContent),
    onSuccess: (addedCount) =>
      showToast(t`${plural(addedCount, { one: "Added # hymn", other: "Added # hymns" })}`),
    onError: () => showToast(t`The hymnal could not be added. Try again.`),
  });
}
