import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LinkRow } from "@/src/components/layout/LinkRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { FeatureSlot } from "@/src/components/slots/FeatureSlot";

export function AddSongsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  return (
    <Sheet title={t`Add songs`} onClose={onClose}>
      <View>
        <LinkRow
          icon="tray-arrow-down"
          title={t`Import songs`}
          href="/import"
          closeMenu={onClose}
        />
        <LinkRow
          icon="pencil-outline"
          title={t`Write a song`}
          href="/song/new"
          closeMenu={onClose}
        />
        <FeatureSlot name="libraryMenu" props={{ closeMenu: onClose }} />
      </View>
    </Sheet>
  );
}
