import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import type { MicrophoneErrorKind } from "@/lib/audio/microphone-stream";
import { Button } from "@/src/components/controls/Button";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";

export function MicrophoneNotice({
  errorKind,
  onRetry,
}: {
  errorKind: MicrophoneErrorKind;
  onRetry: () => void;
}): ReactNode {
  const { t } = useLingui();
  if (errorKind === "denied") {
    return (
      <PermissionNotice
        message={t`The tuner needs the microphone to hear your instrument. Nothing is recorded or sent. Allow the microphone in settings.`}
        onRetry={onRetry}
      />
    );
  }
  const messages = {
    missing: t`No microphone was found. Connect one, or tune by ear with the tones.`,
    busy: t`Another app or a call is using the microphone. Close it and try again.`,
    unsupported: t`This browser cannot use the microphone on this page. Use the phone app, or tune by ear with the tones.`,
  };
  return (
    <Notice tone="error" message={messages[errorKind]}>
      <Button label={t`Try again`} onPress={onRetry} />
    </Notice>
  );
}
