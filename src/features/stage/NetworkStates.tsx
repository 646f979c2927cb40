import { useLingui } from "@lingui/react/macro";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { isLocalNetworkDenied } from "@/lib/network/bonjour";
import { EmptyState } from "@/src/components/states/EmptyState";
import { Notice } from "@/src/components/states/Notice";
import { PermissionNotice } from "@/src/components/states/PermissionNotice";
import { VoiceOverAnnouncement } from "@/src/components/text/VoiceOverAnnouncement";

export function NoSocketsState(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon="cellphone-wireless"
      title={t`Use the phone app for this`}
      message={t`A browser cannot reach mixers or cameras. Slide, video and keyboard cues and feedback alerts work here.`}
    />
  );
}

interface UnreachableNoticeProps {
  readonly message: string;
  /** Connects again after a change of permission. Absent for a link that retries by itself. */
  readonly onRetry?: () => void;
  readonly children?: ReactNode;
}

/** Shows `message`, unless the real cause is a refused local-network permission. */
export function UnreachableNotice({
  message,
  onRetry,
  children,
}: UnreachableNoticeProps): ReactNode {
  const { t } = useLingui();
  const { data: isDenied, refetch } = useQuery({
    queryKey: ["local-network-denied"],
    queryFn: isLocalNetworkDenied,
    gcTime: 0,
  });
  if (!isDenied)
    return (
      <Notice tone="error" message={message}>
        {children}
      </Notice>
    );
  const deniedMessage = t`Local network access is off for this app. Allow it in the settings to reach mixers and cameras.`;
  return (
    <View role="alert">
      <PermissionNotice
        message={deniedMessage}
        onRetry={() => {
          void refetch();
          onRetry?.();
        }}
      />
      <VoiceOverAnnouncement speaksOnMount text={deniedMessage} />
    </View>
  );
}
