import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { useAddHymnal } from "./use-add-hymnal";

export function AddHymnalButton(): ReactNode {
  const { t } = useLingui();
  const addition = useAddHymnal();
  return (
    <Button
      variant="tonal"
      icon="book-music-outline"
      label={addition.isPending ? t`Adding hymns…` : t`Add public-domain hymnal`}
      isBusy={addition.isPending}
      onPress={() => addition.mutate()}
    />
  );
}
