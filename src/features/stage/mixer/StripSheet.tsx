import { useLingui } from "@lingui/react/macro";
import { getSendToMix } from "@worship/core/stage/mixer/mixes";
import { createParameterKey, type ParameterName } from "@worship/core/stage/mixer/model";
import { type ComponentType, type ReactNode, useState } from "react";
import { SegmentedControl } from "@/src/components/controls/SegmentedControl";
import { Sheet } from "@/src/components/overlays/Sheet";
import { Notice } from "@/src/components/states/Notice";
import { LockedNotice } from "../LockedNotice";
import { STAGE_ERROR_MESSAGES } from "../stage-errors";
import { CompressorPage, GatePage } from "./DynamicsPages";
import { EqPage } from "./EqPage";
import { useStripOptions } from "./mixer-labels";
import { SliderRow, ToggleRow } from "./ParameterRows";
import { type StripProps, useMixerState } from "./use-mixer";
import { useSendOptions } from "./use-send-options";

interface StripPage {
  readonly label: string;
  readonly Page: ComponentType<StripProps>;
  /** The page shows when the strip has one of these parameters. */
  readonly names: readonly ParameterName[];
  readonly index?: number;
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

export function StripSheet({
  session,
  strip,
  onClose,
}: StripProps & { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { status } = useMixerState(session);
  const [stripOption] = useStripOptions(session, [strip]);
  const [pageIndex, setPageIndex] = useState(0);
  const allPages: StripPage[] = [
    { label: t`Fader`, Page: LevelPage, names: ["fader"] },
    { label: "EQ", Page: EqPage, names: ["eqGain"], index: 1 },
    { label: t`Gate`, Page: GatePage, names: ["gateOn", "gateThreshold"] },
    { label: t`Comp`, Page: CompressorPage, names: ["compThreshold"] },
    { label: t`Sends`, Page: SendsPage, names: ["busSend"], index: 1 },
  ];
  const pages = allPages.filter(({ names, index }) =>
    names.some((name) =>
      session.driver.parameters.byKey.has(createParameterKey(strip, name, index)),
    ),
  );
  const { Page } = pages[pageIndex]!;
  return (
    <Sheet title={stripOption!.label} onClose={onClose}>
      {pages.length > 1 && (
        <SegmentedControl
          label={t`Channel settings`}
          options={pages.map(({ label }, value) => ({ value, label }))}
          value={pageIndex}
          onChange={setPageIndex}
        />
      )}
      {status === "online" ? (
        <LockedNotice />
      ) : (
        <Notice tone="error" message={t(STAGE_ERROR_MESSAGES.offline)} />
      )}
      <Page session={session} strip={strip} />
    </Sheet>
  );
}
