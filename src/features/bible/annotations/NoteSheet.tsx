import { valibotResolver } from "@hookform/resolvers/valibot";
import { useLingui } from "@lingui/react/macro";
import type { Annotation } from "@worship/core/bible/annotations";
import { formatReferenceCode } from "@worship/core/bible/reference";
import { notesSchema } from "@worship/core/text/form-schemas";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import * as v from "valibot";
import { replaceAnnotations } from "@/lib/bible/annotation-repository";
import { useDatabase } from "@/lib/storage/use-database";
import { PassageView } from "@/src/components/bible/PassageView";
import { Button } from "@/src/components/controls/Button";
import { FormSheet } from "@/src/components/forms/FormSheet";
import { FormTextField } from "@/src/components/forms/FormTextField";
import { useUndoableDelete } from "@/src/components/overlays/use-undoable-delete";

const noteFormSchema = v.object({ text: v.pipe(notesSchema, v.nonEmpty("required")) });

/** Edits a note. A `note` without text is new, and is stored when the user saves it. */
export function NoteSheet({ note, onClose }: { note: Annotation; onClose: () => void }): ReactNode {
  const { t, i18n } = useLingui();
  const database = useDatabase();
  const deleteRow = useUndoableDelete();
  const form = useForm({
    resolver: valibotResolver(noteFormSchema),
    defaultValues: { text: note.text ?? "" },
  });
  const deleteNote = (): void =>
    deleteRow({ table: "annotations", id: note.id, message: t`Note deleted`, onDeleted: onClose });
  return (
    <FormSheet
      title={formatReferenceCode(note.ref, i18n.locale)}
      form={form}
      secondaryAction={
        note.text !== null && (
          <Button variant="destructive" label={t`Delete`} onPress={deleteNote} />
        )
      }
      onSubmit={({ text }) => replaceAnnotations(database, [], [{ ...note, text }])}
      onClose={onClose}
    >
      <PassageView
        reference={note.ref}
        translationId={note.translationId}
        numberOfLines={2}
        hasCitation={false}
      />
      <FormTextField multiline autoFocus control={form.control} name="text" label={t`Your note`} />
    </FormSheet>
  );
}
