import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { setSongPresetId } from "@/lib/stage/device-repository";
import { useSongKeyboardPreset, useStageDevices } from "@/lib/stage/use-stage-devices";
import { useDatabase } from "@/lib/storage/use-database";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "@/src/components/controls/Button";
import { ListRow } from "@/src/components/layout/ListRow";
import { Section } from "@/src/components/layout/Section";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { recallPresetWithToast } from "./recall-keyboard-preset";

/** Chooses the song's keyboard preset. It is hidden until the user has made one. */
export function SongPresetMenuRow({ song }: SlotProps["songMenu"]): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const presets = useStageDevices().data?.keyboardPresets ?? [];
  const preset = useSongKeyboardPreset(song.id);
  const [isOpen, setIsOpen] = useState(false);
  if (presets.length === 0) return null;
  return (
    <>
      <ListRow
        icon="piano"
        title={t`Keyboard preset`}
        subtitle={preset?.name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceSheet
          label={t`Keyboard preset`}
          options={[
            { value: null, label: t`No preset` },
            ...presets.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={preset?.id ?? null}
          onChange={(presetId) =>
            void setSongPresetId(database, song.id, presetId).catch(reportWriteFailure)
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SongPresetSection({ song }: SlotProps["songFooter"]): ReactNode {
  const { t } = useLingui();
  const preset = useSongKeyboardPreset(song.id);
  if (!preset) return null;
  const { name } = preset;
  return (
    <Section title={t`Keyboard preset`}>
      <Button
        variant="outlined"
        style={styles.button}
        icon="piano"
        label={t`Recall ${name}`}
        onPress={() => recallPresetWithToast(preset)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: "flex-start" } });
