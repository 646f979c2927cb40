import { useLingui } from "@lingui/react/macro";
import { listMixFaders, type MixId } from "@worship/core/stage/mixer/mixes";
import { MAIN_STRIP, type StripId } from "@worship/core/stage/mixer/model";
import { BREAKPOINTS, SPACING } from "@worship/tokens";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/src/components/controls/Chip";
import type { ChoiceOption } from "@/src/components/controls/choice";
import { VirtualList } from "@/src/components/layout/VirtualList";
import { ChoiceSheet } from "@/src/components/overlays/ChoiceSheet";
import { Skeleton } from "@/src/components/states/Skeleton";
import type { ActiveMixer } from "./active-mixer";
import { ChannelStrip } from "./ChannelStrip";
import { MixerStatusBar } from "./MixerStatusBar";
import { StripSheet } from "./StripSheet";
import { useMixerState } from "./use-mixer";
import { useSendOptions } from "./use-send-options";

export function MixerConsole({
  mixer,
  onEdit,
}: {
  mixer: ActiveMixer;
  onEdit: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { session } = mixer;
  const { status, strips } = useMixerState(session);
  const [mix, setMix] = useState<MixId>(MAIN_STRIP);
  const [isMixSheetOpen, setIsMixSheetOpen] = useState(false);
  const [openStrip, setOpenStrip] = useState<StripId | null>(null);
  const [columnCount, setColumnCount] = useState(1);
  const faders = useMemo(
    () => listMixFaders(session.driver.parameters, strips, mix),
    [session, strips, mix],
  );
  const mixOptions: ChoiceOption<MixId>[] = [
    { value: MAIN_STRIP, label: t`Main mix` },
    { value: "outputs", label: t`Outputs and groups` },
    ...(strips.includes("fxReturn/1")
      ? [{ value: "fxReturns" as const, label: t`FX returns` }]
      : []),
    ...useSendOptions({ session, strip: "channel/1" }),
  ];
  const mixName = mixOptions.find(({ value }) => value === mix)?.label ?? "";

  return (
    <View
      style={styles.console}
      onLayout={({ nativeEvent }) =>
        setColumnCount(nativeEvent.layout.width >= BREAKPOINTS.tablet ? 2 : 1)
      }
    >
      <MixerStatusBar mixer={mixer} onEdit={onEdit}>
        {strips.length > 0 && (
          <Chip
            label={mixName}
            aria-label={t`Faders shown: ${mixName}`}
            isSelected={mix !== MAIN_STRIP}
            trailingIcon="menu-down"
            onPress={() => setIsMixSheetOpen(true)}
          />
        )}
      </MixerStatusBar>
      {status === "connecting" && <Skeleton />}
      {/* Without a remount, FlashList keeps stale row layouts when `columnCount` changes. */}
      <VirtualList
        key={`${mix} ${columnCount}`}
        data={faders}
        numColumns={columnCount}
        keyExtractor={({ strip }) => strip}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <ChannelStrip {...item} session={session} onOpen={setOpenStrip} />
        )}
      />
      {isMixSheetOpen && (
        <ChoiceSheet
          label={t`Show the faders of`}
          options={mixOptions}
          value={mix}
          onChange={setMix}
          onClose={() => setIsMixSheetOpen(false)}
        />
      )}
      {openStrip && (
        <StripSheet session={session} strip={openStrip} onClose={() => setOpenStrip(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  console: { flex: 1 },
  list: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xl },
});
