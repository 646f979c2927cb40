import { useLingui } from "@lingui/react/macro";
import { MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import { parseScene } from "@worship/core/stage/mixer/scenes";
import { type ReactNode, useState } from "react";
import { Button } from "@/src/components/controls/Button";
import { TextField } from "@/src/components/forms/TextField";
import { showToast } from "@/src/components/overlays/toast";
import { LockedNotice } from "../LockedNotice";
import { reportStageError } from "../stage-errors";
import { useFormMessages } from "../use-form-messages";
import { useStageLock } from "../use-stage-lock";
import type { ActiveMixer } from "./active-mixer";
import { describeSceneFormat } from "./mixer-labels";
import { SceneRecallDialog } from "./SceneRecallDialog";

export function SceneRecallForm({
  mixer,
  onSent,
}: {
  mixer: ActiveMixer;
  onSent: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { describeInvalidScene } = useFormMessages();
  const isLocked = useStageLock();
  const [sceneName, setSceneName] = useState("");
  const [step, setStep] = useState<"typing" | "invalid" | "confirming">("typing");
  const format = MIXER_BRANDS[mixer.profile.brand].scenes;
  const scene = parseScene(format, sceneName);

  return (
    <>
      <LockedNotice />
      <TextField
        label={t`Scene`}
        hint={t(describeSceneFormat(format))}
        error={step === "invalid" ? describeInvalidScene(format) : undefined}
        inputMode={format.type === "numbered" ? "numeric" : "text"}
        autoCorrect={false}
        value={sceneName}
        onChangeText={(text) => {
          setSceneName(text);
          setStep("typing");
        }}
      />
      <Button
        label={t`Recall scene`}
        disabled={isLocked}
        onPress={() => setStep(scene ? "confirming" : "invalid")}
      />
      {step === "confirming" && scene && (
        <SceneRecallDialog
          sceneName={sceneName}
          onCancel={() => setStep("typing")}
          onConfirm={() => {
            onSent();
            mixer.session
              .recallScene(scene)
              .then(() => showToast(t`Sent scene ${sceneName}`), reportStageError);
          }}
        />
      )}
    </>
  );
}
