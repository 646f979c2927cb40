import { useLingui } from "@lingui/react/macro";
import { findEnharmonicKey, formatKey, listKeys } from "@worship/core/music/key";
import { type ReactNode, useState } from "react";
import type { ChoiceOption } from "../controls/choice";
import { ChoiceChips } from "../controls/ChoiceChips";
import { Section } from "../layout/Section";
import { Sheet } from "../overlays/Sheet";
import { SelectField } from "./SelectField";

interface KeyFieldProps {
  readonly label: string;
  /** A key name, or an empty string for none. */
  readonly value: string;
  readonly emptyLabel: string;
  /** Offers only the keys of one mode. */
  readonly mode?: "major" | "minor";
  readonly onChange: (keyName: string) => void;
}

function listKeyOptions(isMinor: boolean): ChoiceOption<string>[] {
  return listKeys(isMinor)
    .flatMap((key) => [formatKey(key), formatKey(findEnharmonicKey(key))])
    .filter(Boolean)
    .map((keyName) => ({ value: keyName, label: keyName }));
}

export function KeyField({ label, value, emptyLabel, mode, onChange }: KeyFieldProps): ReactNode {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const selectKey = (keyName: string): void => {
    onChange(keyName);
    setIsOpen(false);
  };
  return (
    <SelectField label={label} valueText={value || emptyLabel} onPress={() => setIsOpen(true)}>
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <ChoiceChips
            label={label}
            options={[{ value: "", label: emptyLabel }]}
            value={value}
            onChange={selectKey}
          />
          {mode !== "minor" && (
            <Section title={t`Major`}>
              <ChoiceChips
                label={t`Major`}
                options={listKeyOptions(false)}
                value={value}
                onChange={selectKey}
              />
            </Section>
          )}
          {mode !== "major" && (
            <Section title={t`Minor`}>
              <ChoiceChips
                label={t`Minor`}
                options={listKeyOptions(true)}
                value={value}
                onChange={selectKey}
              />
            </Section>
          )}
        </Sheet>
      )}
    </SelectField>
  );
}
