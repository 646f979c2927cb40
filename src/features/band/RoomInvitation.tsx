import { useLingui } from "@lingui/react/macro";
import type { Transport } from "@worship/core/band/room-address";
import { RADII, SPACING } from "@worship/tokens";
import { createURL } from "expo-linking";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import QRCode from "react-qr-code";
import { Text } from "@/src/components/text/Text";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";

interface RoomInvitationProps {
  readonly code: string;
  readonly transport: Transport;
  /** Null when unknown. Members then find the room by its code. */
  readonly address: string | null;
}

const QR_CODE_SIZE = 120;

export function RoomInvitation({ code, transport, address }: RoomInvitationProps): ReactNode {
  const { t } = useLingui();
  const hasLargeText = useHasLargeText();
  const link = createURL("/band/join", {
    queryParams: { code, transport, ...(address && { address }) },
  });
  return (
    <View style={styles.invitation}>
      <View accessible role="img" aria-label={t`QR code for joining`} style={styles.qrCode}>
        <QRCode value={link} size={QR_CODE_SIZE} />
      </View>
      <View style={[styles.details, hasLargeText && styles.ownRow]}>
        <Text variant="eyebrow" color="textMuted">{t`Room code`}</Text>
        <Text
          testID="room-code"
          selectable
          variant="chord"
          color="textStrong"
          scale={1.75}
          maxFontSizeMultiplier={1.5}
        >
          {code}
        </Text>
        {address && (
          <Text testID="room-address" selectable variant="supporting">
            {address}
          </Text>
        )}
        <Text variant="supporting" color="textMuted">
          {t`Scan with the camera, or tap “Join a band” in Setlists.`}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  invitation: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.lg },
  // A scanner needs a light margin in every theme.
  qrCode: { padding: SPACING.md, borderRadius: RADII.row, backgroundColor: "white" },
  details: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: SPACING.xs },
  ownRow: { flexBasis: "100%" },
});
