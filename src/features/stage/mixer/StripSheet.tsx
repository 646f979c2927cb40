import { useLingui } from "@lingui/react/macro";
import { getEffectSlot } from "@worship/core/stage/mixer/effects";
import { getSendToMix } from "@worship/core/stage/mixer/mixes";
import { createParameterKey, type ParameterName } from "@worship/core/stage/mixer/model";
import { SPACING } from "@worship/tokens";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { LockedNotice } from "../LockedNotice";
import { STAGE_ERROR_MESSAGES } from "../stage-errors";
import { CompressorPage, GatePage } from "./DynamicsPages";
import { EffectPage } from "./EffectPage";
import { EqPage } from "./EqPage";
import { useStripOptions } from "./mixer-labels";
import { SliderRow, ToggleRow } from "./ParameterRows";
import { type StripProps, useMixerState } from "./use-mixer";
import { useSendOptions } from "./use-send-options";

interface StripPage {
  readonly label: string;
  readonly content: ReactNode;
}

function LevelPage(stripProps: StripProps): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <ToggleRow {...stripProps} name="mute" label={t`Mute`} />
      <SliderRow {...stripProps} name="fader" label={t`Fader`} />
      <SliderRow {...stripProps} name="pan" label={t`Pan`} />
    </>
  );
}

function SendsPage(stripProps: StripProps): ReactNode {
  return useSendOptions(stripProps).map(({ value, label }) => (
    <SliderRow key={value} {...stripProps} {...getSendToMix(value)} label={label} />
  ));
}

/** Returns the pages that the desk offers for `strip`. */
function useStripPages(stripProps: StripProps): StripPage[] {
  const { t } = useLingui();
  const { session, strip } = stripProps;
  const { parameters, effectRack } = session.driver;
  const hasParameter = (name: ParameterName, index?: number): boolean =>
    parameters.byKey.has(createParameterKey(strip, name, index));
  const hasGate = hasParameter("gateOn") || hasParameter("gateThreshold");
  const slot = effectRack && getEffectSlot(effectRack, strip);
  return [
    { label: t`Fader`, content: <LevelPage {...stripProps} /> },
    { label: t`Effect`, content: slot && <EffectPage session={session} slot={slot} /> },
    { label: "EQ", content: hasParameter("eqGain", 1) && <EqPage {...stripProps} /> },
    { label: t`Gate`, content: hasGate && <GatePage {...stripProps} /> },
    {
      label: t`Comp`,
      content: hasParameter("compThreshold") && <CompressorPage {...stripProps} />,
    },
    { label: t`Sends`, content: hasParameter("busSend", 1) && <SendsPage {...stripProps} /> },
  ].filter(({ content }) => content);
}

export function StripSheet({
  session,
  strip,
  onClose,
}: StripProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { status } = useMixerState(session);
  const [stripOption] = useStripOptions(session, [strip]);
  const [pageIndex, setPageIndex] = useState(0);
  const pages = useStripPages({ session, strip });
  const title = stripOption!.label;
  const page = (
    <>
      {status === "online" ? (
        <LockedNotice />
      ) : (
        <Notice tone="error" message={t(STAGE_ERROR_MESSAGES.offline)} />
      )}
      {pages[pageIndex]?.content}
    </>
  );
  if (pages.length === 1)
    return (
      <Sheet title={title} onClose={onClose}>
        {page}
      </Sheet>
    );
  // A fixed height keeps the page selector from moving a control under the operator's finger.
  return (
    <Sheet hasOwnList title={title} onClose={onClose}>
      <View style={styles.selector}>
        <SegmentedControl
          label={t`Channel settings`}
          options={pages.map(({ label }, value) => ({ value, label }))}
          value={pageIndex}
          onChange={setPageIndex}
        />
      </View>
      <ScrollView key={pageIndex} contentContainerStyle={styles.page}>
        {page}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  selector: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  page: { gap: SPACING.lg, padding: SPACING.xl, paddingTop: SPACING.md },
});
