import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";
import { EmptyState } from "@/src/components/states/EmptyState";

export function EmptyLibrary(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="music-clef-treble"
      title={t`Bring your songs`}
      message={t`They stay on this device, ready without a connection or an account.`}
    >
      <Button
        icon="tray-arrow-down"
        label={t`Import songs`}
        onPress={() => router.push("/import")}
      />
      <FeatureSlot name="libraryEmptyActions" props={{}} />
      <Button variant="text" label={t`Write a song`} onPress={() => router.push("/song/new")} />
    </EmptyState>
  );
}
