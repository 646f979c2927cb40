import { useLingui } from "@lingui/react/macro";
import { parseStripId, type StripId } from "@worship/core/stage/mixer/model";
import type { MixFader } from "@worship/core/stage/mixer/mixes";
import { RADII, SIZES, SPACING } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import { Touchable } from "@/src/components/controls/Touchable";
import { Card } from "@/src/components/layout/Card";
import { Icon } from "@/src/components/text/Icon";
import { Text } from "@/src/components/text/Text";
import { createThemedStyles } from "@/src/components/theme/use-theme";
import { useHasLargeText } from "@/src/components/text/use-has-large-text";
import { LevelMeter } from "./LevelMeter";
import { describeStrip } from "./mixer-labels";
import { formatParameterValue, ParameterSlider } from "./ParameterSlider";
import { type StripProps, useParameter } from "./use-mixer";

type ChannelStripProps = StripProps & MixFader & { readonly onOpen: (strip: StripId) => void };

/** In a monitor or FX mix this switches only the send, so it never silences the main mix. */
function MuteButton({
  send,
  name,
  ...stripProps
}: StripProps & MixFader & { name: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { parameter, value, isEditable, setValue } = useParameter<boolean>(
    stripProps,
    send ? `${send.name}On` : "mute",
    send?.index,
  );
  if (!parameter) return null;
  const isMuted = value === !send;
  return (
    <Touchable
      role="switch"
      aria-checked={isMuted}
      aria-label={t`Mute ${name}`}
      disabled={!isEditable}
      onPress={() => setValue(!value)}
      style={[styles.mute, isMuted && styles.muted]}
    >
      <Icon name={isMuted ? "volume-off" : "volume-high"} color={isMuted ? "card" : "primary"} />
    </Touchable>
  );
}

export const ChannelStrip = memo(function ChannelStrip({
  send,
  onOpen,
  ...stripProps
}: ChannelStripProps): ReactNode {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const { session, strip } = stripProps;
  const { parameter, ...fader } = useParameter<number>(
    stripProps,
    send?.name ?? "fader",
    send?.index,
  );
  const deskName = useParameter<string>(stripProps, "name").value;
  const isMuted = useParameter<boolean>(stripProps, "mute").value;
  if (!parameter) return null;
  const stripLabel = describeStrip(i18n, strip);
  const name = deskName || stripLabel;
  const caption = [deskName && stripLabel, isMuted && t`Muted`].filter(Boolean).join(" · ");

  return (
    <Card testID="channel-strip" style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t`Open ${name}`}
          onPress={() => onOpen(strip)}
          style={[styles.title, hasLargeText && styles.fullWidth]}
        >
          <View style={styles.names}>
            <Text variant="bodyStrong" color="textStrong" numberOfLines={1}>
              {name}
            </Text>
            {caption ? (
              <Text variant="label" color={isMuted ? "error" : "textMuted"}>
                {caption}
              </Text>
            ) : null}
          </View>
          <Icon name="chevron-right" size={20} color="textMuted" />
        </Touchable>
        <Text variant="button" style={styles.level}>
          {formatParameterValue(parameter, fader.value)}
        </Text>
        <MuteButton {...stripProps} send={send} name={name} />
      </View>
      <ParameterSlider {...fader} parameter={parameter} label={name} />
      {session.driver.meteredKinds.includes(parseStripId(strip).kind) && (
        <LevelMeter {...stripProps} />
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: { flexGrow: 1, margin: SPACING.xs, padding: SPACING.sm },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACING.sm,
  },
  title: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: 10,
    borderRadius: RADII.row,
  },
  fullWidth: { minWidth: "100%" },
  names: { flexShrink: 1 },
  level: { fontVariant: ["tabular-nums"], paddingRight: SPACING.xs },
  mute: {
    width: 56,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.row,
    backgroundColor: colors.inset,
  },
  muted: { backgroundColor: colors.error },
}));
