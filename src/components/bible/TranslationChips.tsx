import type { ReactNode } from "react";
import { listLocalBibles, useBibleLibrary } from "@/lib/bible/use-bible-library";
import { ChoiceChips } from "../controls/ChoiceChips";

interface TranslationChipsProps {
  readonly label: string;
  /** Adds a first chip whose value is empty. It is also selected when the device lacks `value`. */
  readonly emptyLabel?: string;
  readonly showsLanguage?: boolean;
  /** A translation id, or empty. */
  readonly value: string;
  readonly onChange: (translationId: string) => void;
}

/** Chooses one of the translations on the device. */
export function TranslationChips({
  label,
  emptyLabel,
  showsLanguage = false,
  value,
  onChange,
}: TranslationChipsProps): ReactNode {
  const { data: library } = useBibleLibrary();
  if (!library) return null;
  const options = listLocalBibles(library).map(
    ({ translation: { id, abbreviation, languageName } }) => ({
      value: id,
      label: showsLanguage ? `${languageName} ${abbreviation}` : abbreviation,
    }),
  );
  return (
    <ChoiceChips
      label={label}
      options={emptyLabel ? [{ value: "", label: emptyLabel }, ...options] : options}
      value={options.some((option) => option.value === value) ? value : ""}
      onChange={onChange}
    />
  );
}
