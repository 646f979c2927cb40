import { useLingui } from "@lingui/react/macro";
import { MODEL_ID_PATTERN } from "@worship/core/assistant/models/cloud-contract";
import { type ReactNode, useState } from "react";
import { Button } from "@/src/components/controls/Button";
import { ChoiceChips } from "@/src/components/controls/ChoiceChips";
import { TextField } from "@/src/components/forms/TextField";
import { Sheet } from "@/src/components/overlays/Sheet";
import { useAssistantSettings } from "./use-assistant-settings";

interface ModelSheetProps {
  readonly model: string;
  readonly suggestedModels: readonly string[];
  readonly onClose: () => void;
}

/** Providers retire models, so any id can be typed. */
export function ModelSheet({ model, suggestedModels, onClose }: ModelSheetProps): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState(model);
  const isValid = MODEL_ID_PATTERN.test(text.trim());
  const title = t({ message: "Model", context: "language model" });
  const saveModel = (): void => {
    useAssistantSettings.setState({ model: text.trim() });
    onClose();
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t`Save`} disabled={!isValid} onPress={saveModel} />}
    >
      <ChoiceChips
        label={title}
        options={suggestedModels.map((value) => ({ value, label: value }))}
        value={text}
        onChange={setText}
      />
      <TextField
        label={t`Model name`}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        error={isValid ? undefined : t`Type the name as your provider lists it, with no spaces.`}
        onChangeText={setText}
      />
    </Sheet>
  );
}
