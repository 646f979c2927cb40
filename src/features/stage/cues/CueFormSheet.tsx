import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import type { SetItem } from "@worship/core/sets/setlist";
import type { Cue } from "@worship/core/stage/cues/cue";
import { cueFormSchema } from "@worship/core/stage/cues/cue-forms";
import { moveCursorOffCue } from "@worship/core/stage/cues/cue-order";
import type { StageDevices } from "@worship/core/stage/devices";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { saveCues } from "@/lib/stage/cue-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { Notice } from "@/src/components/states/Notice";
import { FormChoiceField } from "../controls/ChoiceField";
import { DeleteButton } from "../controls/DeleteButton";
import { useStageSettings } from "../use-stage-settings";
import { ActionListEditor } from "./ActionListEditor";
import { discardCueRun } from "./cue-runs";

interface CueFormSheetProps {
  readonly cue: Cue;
  /** The saved cues of the service. `cue` is new when it is not among them. */
  readonly cues: readonly Cue[];
  readonly items: readonly SetItem[];
  readonly devices: StageDevices;
  readonly onClose: () => void;
}

export function CueFormSheet({ cue, cues, items, devices, onClose }: CueFormSheetProps): ReactNode {
  const { t } = useLingui();
  const database = useDatabase();
  const form = useForm({
    resolver: valibotResolver(cueFormSchema),
    defaultValues: { name: cue.name, setItemId: cue.setItemId, actions: [...cue.actions] },
  });
  const { control } = form;
  const number = cues.findIndex(({ id }) => id === cue.id) + 1;
  const isSaved = number > 0;
  const closeDeletedCue = (): void => {
    discardCueRun(cue.id);
    useStageSettings.setState(({ cueCursor }) => ({
      cueCursor: moveCursorOffCue(cues, cueCursor, cue.id),
    }));
    onClose();
  };

  return (
    <FormSheet
      title={isSaved ? t`Edit cue` : t`Add cue`}
      form={form}
      secondaryAction={
        isSaved && (
          <DeleteButton
            table="cues"
            record={{ id: cue.id, name: cue.name || t`Cue ${number}` }}
            onDeleted={closeDeletedCue}
          />
        )
      }
      onSubmit={(fields) =>
        saveCues(database, [{ ...cue, ...fields }]).then(() => discardCueRun(cue.id))
      }
      onClose={onClose}
    >
      <FormTextField control={control} name="name" label={t`Name`} />
      <FormChoiceField
        control={control}
        name="setItemId"
        label={t`Belongs to`}
        options={items.map(({ id, label }) => ({ value: id, label }))}
      />
      <Controller
        control={control}
        name="actions"
        render={({ field, fieldState }) => (
          <>
            <ActionListEditor actions={field.value} devices={devices} onChange={field.onChange} />
            {fieldState.invalid && <Notice tone="error" message={t`Add at least one action.`} />}
          </>
        )}
      />
    </FormSheet>
  );
}
