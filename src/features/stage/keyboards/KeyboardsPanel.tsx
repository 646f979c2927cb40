import { useLingui } from "@lingui/react/macro";
import type { KeyboardPreset, StageDevices } from "@worship/core/stage/devices";
import { type ReactNode, useState } from "react";
import { Button } from "@/src/components/controls/Button";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { SelectField } from "@/src/components/forms/SelectField";
import { ScrollContent } from "@/src/components/layout/ScrollContent";
import { Section } from "@/src/components/layout/Section";
import { EmptyState } from "@/src/components/states/EmptyState";
import { EditableRow } from "../controls/EditableRow";
import { useStageSettings } from "../use-stage-settings";
import { describeKeyboardPreset } from "./keyboard-labels";
import { KeyboardPresetSheet } from "./KeyboardPresetSheet";
import { MidiOutputSheet } from "./MidiOutputSheet";
import { recallPresetWithToast } from "./recall-keyboard-preset";

export function KeyboardsPanel({
  devices: { keyboardPresets },
}: {
  devices: StageDevices;
}): ReactNode {
  const { t, i18n } = useLingui();
  const { midiOutput, followsPerformance } = useStageSettings();
  const [editing, setEditing] = useState<{ preset?: KeyboardPreset } | null>(null);
  const [isOutputSheetOpen, setIsOutputSheetOpen] = useState(false);
  return (
    <>
      {keyboardPresets.length > 0 ? (
        <ScrollContent>
          <SelectField
            label={t`MIDI output`}
            valueText={midiOutput?.name ?? t`Not chosen`}
            onPress={() => setIsOutputSheetOpen(true)}
          />
          <Section title={t`Presets`}>
            {keyboardPresets.map((preset) => (
              <EditableRow
                key={preset.id}
                icon="piano"
                title={preset.name}
                subtitle={describeKeyboardPreset(i18n, preset)}
                onPress={() => recallPresetWithToast(preset)}
                onEdit={() => setEditing({ preset })}
              />
            ))}
            <Button
              variant="tonal"
              icon="plus"
              label={t`Add preset`}
              onPress={() => setEditing({})}
            />
          </Section>
          <SwitchRow
            title={t`Follow the performance`}
            subtitle={t`Recalls each song's preset as it comes up. Choose a song's preset in its menu.`}
            value={followsPerformance}
            onChange={(value) => useStageSettings.setState({ followsPerformance: value })}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon="piano"
          title={t`The right sound for each song`}
          message={t`Name the sounds on your keyboard. Then recall one with a tap, from a song or in a cue, over USB or Bluetooth MIDI.`}
        >
          <Button icon="plus" label={t`Add preset`} onPress={() => setEditing({})} />
        </EmptyState>
      )}
      {editing && (
        <KeyboardPresetSheet
          preset={editing.preset}
          latestPreset={keyboardPresets.at(-1)}
          onClose={() => setEditing(null)}
        />
      )}
      {isOutputSheetOpen && <MidiOutputSheet onClose={() => setIsOutputSheetOpen(false)} />}
    </>
  );
}
