import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";
import { usePassage } from "@/lib/bible/use-passage";
import { ListRow } from "@/src/components/layout/ListRow";
import type { SlotProps } from "@/src/components/slots/FeatureSlot";
import { openAudienceWindow, showAudienceLyrics } from "@/src/features/audience";
import { setTransportHosted, useBandSession, useTransports } from "@/src/features/band";
import { hasAudienceDisplay } from "./has-audience-display";
import { showPassage } from "./session-commands";

export function PassageActions({
  reference,
  translationId,
  closeMenu,
}: SlotProps["passageMenu"]): ReactNode {
  const { t } = useLingui();
  const [preferredTransport] = useTransports();
  const { hosting, membership } = useBandSession();
  const translation = usePassage(reference, translationId).data?.translation;
  // Only the leader steers the room.
  if (membership) return null;
  const abbreviation = translation?.abbreviation;
  const subtitle =
    translation && translation.id !== translationId
      ? t`In the ${abbreviation}, which is on this device`
      : undefined;

  function performPassage(route: Href): void {
    closeMenu();
    showPassage(reference, translation?.id ?? translationId);
    router.push(route);
  }

  function projectPassage(): void {
    if (!hasAudienceDisplay()) openAudienceWindow();
    performPassage("/perform");
    showAudienceLyrics();
  }

  function sendPassage(): void {
    // A new room has no members, so its code is shown first.
    performPassage(hosting ? "/perform" : "/perform?panel=band");
    if (!hosting && preferredTransport) setTransportHosted(preferredTransport, true);
  }

  return (
    <>
      <ListRow
        icon="projector-screen-outline"
        title={t`Project`}
        subtitle={subtitle}
        onPress={projectPassage}
      />
      <ListRow
        icon="account-group-outline"
        title={t`Send to the band`}
        subtitle={subtitle}
        onPress={sendPassage}
      />
    </>
  );
}
