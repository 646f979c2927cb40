import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { type FieldValues, type UseFormReturn, useFormState } from "react-hook-form";
import { reportWriteFailure } from "@/lib/storage/write-failures";
import { Button } from "../controls/Button";
import type { OverlayWindowProps } from "../overlays/OverlayWindow";
import { Sheet } from "../overlays/Sheet";
import { DiscardDialog } from "./DiscardDialog";

interface FormSheetProps<Values extends FieldValues, Output> extends Pick<
  OverlayWindowProps,
  "opensSystemScreen"
> {
  readonly title: string;
  readonly form: UseFormReturn<Values, unknown, Output>;
  readonly submitLabel?: string;
  /** A button before the submit button. */
  readonly secondaryAction?: ReactNode;
  /** The sheet closes when this resolves, and stays open with its input when it rejects. */
  readonly onSubmit: (values: Output) => Promise<void>;
  readonly onClose: () => void;
  readonly children: ReactNode;
}

/** A sheet around a react-hook-form form that asks before its edits are discarded. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  secondaryAction,
  opensSystemScreen,
  onSubmit,
  onClose,
  children,
}: FormSheetProps<Values, Output>): ReactNode {
  const { t } = useLingui();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDiscardDialogOpen, setIsDiscardDialogOpen] = useState(false);
  const submitForm = form.handleSubmit((values) =>
    onSubmit(values).then(onClose, reportWriteFailure),
  );
  const footer = (
    <>
      {secondaryAction}
      <Button
        label={submitLabel ?? t`Save`}
        disabled={isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );
  return (
    <Sheet
      title={title}
      footer={footer}
      opensSystemScreen={opensSystemScreen}
      onClose={isDirty ? () => setIsDiscardDialogOpen(true) : onClose}
    >
      {children}
      {isDiscardDialogOpen && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsDiscardDialogOpen(false)} />
      )}
    </Sheet>
  );
}
