import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { MemberStatus } from "@worship/core/band/member-machine";
import { RADII, SPACING } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useBandSession, useHostStatus, useJoinedRoom } from "./band-store";

const STATUS_LABELS: Record<MemberStatus, MessageDescriptor> = {
  connecting: msg`Connecting`,
  connected: msg`Connected`,
  reconnecting: msg`Reconnecting`,
  unreachable: msg`Reconnecting`,
  "wrong-code": msg`Room ended`,
  ended: msg`Room ended`,
  incompatible: msg`Update the app`,
};

/** The badge shares a row with the song's title. */
const MAX_FONT_SCALE = 1.2;

function Badge({ label, isHealthy }: { label: string; isHealthy: boolean }): ReactNode {
  const color = isHealthy ? "success" : "accent";
  return (
    <View testID="connection-badge" style={useStyles().badge}>
      <Icon name={isHealthy ? "access-point" : "access-point-off"} size={16} color={color} />
      <Text aria-live="polite" variant="label" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

/** The state of band sync. Renders nothing when this device neither hosts nor follows. */
export function ConnectionBadge(): ReactNode {
  const { t } = useLingui();
  const { hosting, membership } = useBandSession();
  const hostStatus = useHostStatus();
  const memberStatus = useJoinedRoom((room) => room.status);
  if (membership)
    return (
      <Badge label={t(STATUS_LABELS[memberStatus])} isHealthy={memberStatus === "connected"} />
    );
  if (!hosting) return null;
  const statuses = hosting.transports.map((transport) => hostStatus[transport] ?? "starting");
  const memberCount = hostStatus.members.length;
  if (statuses.includes("ready"))
    return <Badge isHealthy label={memberCount > 0 ? t`${memberCount} joined` : t`Hosting`} />;
  const problemLabel = hosting.transports.includes("remote")
    ? t`Needs connection`
    : t`Not connected`;
  return (
    <Badge isHealthy={false} label={statuses.includes("starting") ? t`Connecting` : problemLabel} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.card,
  },
}));
