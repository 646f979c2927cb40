import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { MIXER_BRANDS } from "@worship/core/stage/mixer/brands";
import type { MixerStatus } from "@worship/core/stage/mixer/mixer-session";
import { type ColorRole, SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Button } from "@/src/components/controls/Button";
import { IconButton } from "@/src/components/controls/IconButton";
import { ListRow } from "@/src/components/layout/ListRow";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Text } from "@/src/components/text/Text";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";
import { UnreachableNotice } from "../NetworkStates";
import { useStageLock } from "../use-stage-lock";
import { type ActiveMixer, disconnectMixer } from "./active-mixer";
import { SceneRecallForm } from "./SceneRecallForm";
import { useMixerState } from "./use-mixer";

interface MixerStatusBarProps {
  readonly mixer: ActiveMixer;
  readonly onEdit: () => void;
  readonly children: ReactNode;
}

const STATUS_LABELS: Record<MixerStatus, { label: MessageDescriptor; color: ColorRole }> = {
  connecting: { label: msg`Connecting…`, color: "textMuted" },
  online: { label: msg`Connected`, color: "success" },
  reconnecting: { label: msg`Reconnecting`, color: "error" },
  unreachable: { label: msg`No answer`, color: "error" },
};

export function MixerStatusBar({ mixer, onEdit, children }: MixerStatusBarProps): ReactNode {
  const { t } = useLingui();
  const { status, identity } = useMixerState(mixer.session);
  const isLocked = useStageLock();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { name, brand, host, port } = mixer.profile;
  const { label, color } = STATUS_LABELS[status];
  const statusText = status === "online" && isLocked ? t`Connected, locked` : t(label);
  const address = `${host}:${port}`;

  return (
    <View style={styles.frame}>
      <View style={styles.bar}>
        <View style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text variant="label" color={color} aria-live="polite" maxFontSizeMultiplier={1.3}>
            {statusText}
          </Text>
          <VoiceOverAnnouncement text={statusText} />
        </View>
        <View style={styles.mixSelector}>{children}</View>
        <IconButton
          icon="dots-vertical"
          label={t`Scenes and connection`}
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      <ScrollView style={styles.notices}>
        {status === "reconnecting" && (
          <UnreachableNotice
            message={t`The link to the mixer was lost. The mixer keeps playing, and nothing is sent until it is back.`}
          />
        )}
        {status === "unreachable" && (
          <UnreachableNotice
            message={t`No mixer answers at ${address}. Check its make and address, and that this device is on the same Wi-Fi.`}
          >
            <Button variant="outlined" label={t`Edit mixer`} onPress={onEdit} />
          </UnreachableNotice>
        )}
      </ScrollView>
      {isMenuOpen && (
        <Sheet title={name} onClose={() => setIsMenuOpen(false)}>
          {status === "online" && (
            <SceneRecallForm mixer={mixer} onSent={() => setIsMenuOpen(false)} />
          )}
          <ListRow
            icon="lan-disconnect"
            title={t`Disconnect`}
            subtitle={`${identity.model ?? MIXER_BRANDS[brand].label} · ${address}`}
            onPress={disconnectMixer}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, gap: SPACING.xs, paddingHorizontal: SPACING.lg },
  bar: { flexDirection: "row", alignItems: "center", gap: SPACING.xs, marginRight: -SPACING.md },
  titles: { flex: 1 },
  notices: { flexGrow: 0 },
  mixSelector: { maxWidth: "50%" },
});
