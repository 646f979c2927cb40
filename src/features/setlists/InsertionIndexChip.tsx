import { useLingui } from "@lingui/react/macro";
import type { SetItem } from "@worship/core/sets/setlist";
import { type ReactNode, useState } from "react";
import { Chip } from "@/src/components/controls/Chip";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";

interface InsertionIndexChipProps {
  readonly items: readonly SetItem[];
  /** May exceed the length of `items` while an added item is being saved. */
  readonly value: number;
  readonly onChange: (index: number) => void;
}

/** Shows and changes the index in `items` at which the next item is inserted. */
export function InsertionIndexChip({ items, value, onChange }: InsertionIndexChipProps): ReactNode {
  const { t } = useLingui();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (items.length === 0) return null;
  const labels = [t`At the start`, ...items.map(({ label }) => t`After “${label}”`)];
  return (
    <>
      <Chip
        label={labels[Math.min(value, items.length)]!}
        trailingIcon="menu-down"
        numberOfLines={2}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChoiceSheet
          label={t`Where in the service?`}
          options={labels.map((label, index) => ({ value: index, label }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
