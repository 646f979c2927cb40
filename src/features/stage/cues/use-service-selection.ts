import { useLingui } from "@lingui/react/macro";
import { create } from "zustand";
import { useSetlistSummaries } from "@/lib/sets/use-setlists";
import type { ChoiceOption } from "@/src/components/controls/choice";
import { listServiceOptions } from "./service-options";

interface ServiceSelection {
  readonly options: readonly ChoiceOption<string>[];
  /** The chosen service, or else the next one. Undefined when there is no service. */
  readonly service: ChoiceOption<string> | undefined;
  readonly selectService: (setlistId: string) => void;
}

/** Outlives CuesPanel, which unmounts when the operator looks at the mixer. */
const useChosenSetlistId = create<string | null>(() => null);

export function useServiceSelection(): ServiceSelection {
  const { i18n } = useLingui();
  const chosenId = useChosenSetlistId();
  const options = listServiceOptions(i18n, useSetlistSummaries().data ?? []);
  return {
    options,
    service: options.find(({ value }) => value === chosenId) ?? options[0],
    selectService: (setlistId) => useChosenSetlistId.setState(setlistId),
  };
}
