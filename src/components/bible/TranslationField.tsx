import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { findBible, listLocalBibles, useBibleLibrary } from "@/lib/bible/use-bible-library";
import { ChoiceChips } from "../controls/ChoiceChips";
import { Section } from "../layout/Section";

interface TranslationFieldProps {
  /** A translation id, or empty for the default translation. */
  readonly value: string;
  readonly onChange: (translationId: string) => void;
}

/** Chooses one of the translations on the device. */
export function TranslationField({ value, onChange }: TranslationFieldProps): ReactNode {
  const { t } = useLingui();
  const { data: library } = useBibleLibrary();
  if (!library) return null;
  const label = t`Bible translation`;
  const options = listLocalBibles(library).map(({ translation }) => ({
    value: translation.id,
    label: translation.abbreviation,
  }));
  return (
    <Section title={label}>
      <ChoiceChips
        label={label}
        options={[{ value: "", label: t`Default translation` }, ...options]}
        value={findBible(library, value) ? value : ""}
        onChange={onChange}
      />
    </Section>
  );
}
