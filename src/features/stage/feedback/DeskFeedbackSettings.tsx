import { useLingui } from "@lingui/react/macro";
import { canCutStrip } from "@worship/core/stage/feedback/feedback-cut";
import type { MixerSession } from "@worship/core/stage/mixer/mixer-session";
import { MAIN_STRIP } from "@worship/core/stage/mixer/model";
import type { ReactNode } from "react";
import { Button } from "@/src/components/controls/Button";
import { SwitchRow } from "@/src/components/controls/SwitchRow";
import { ListRow } from "@/src/components/layout/ListRow";
import { RowSection } from "@/src/components/layout/RowSection";
import { Notice } from "@/src/components/states/Notice";
import { ChoiceField } from "../controls/ChoiceField";
import type { ActiveMixer } from "../mixer/active-mixer";
import { describeStrip, useStripOptions, VALUE_FORMATTERS } from "../mixer/mixer-labels";
import { useMixerState, useParameter } from "../mixer/use-mixer";
import { reportStageError } from "../stage-errors";
import { type AppliedCut, getCutStrip, undoCut, useFeedback } from "./feedback-store";

function CutRow({ session, cut }: { session: MixerSession; cut: AppliedCut }): ReactNode {
  const { t, i18n } = useLingui();
  const { cutDb } = cut;
  const frequency = VALUE_FORMATTERS.hz(cut.frequencyHz);
  return (
    <ListRow
      title={t`Cut ${cutDb} dB at ${frequency}`}
      subtitle={describeStrip(i18n, cut.strip)}
      trailing={
        <Button
          variant="text"
          label={t`Undo cut`}
          onPress={() => void undoCut(session, cut).catch(reportStageError)}
        />
      }
    />
  );
}

/** The analyser's source is shared with the desk's own screen, so the app names it and leaves it alone. */
function SourceSwitch({ session }: { session: MixerSession }): ReactNode {
  const { t, i18n } = useLingui();
  const prefersMicrophone = useFeedback((state) => state.prefersMicrophone);
  const source = useParameter<string>({ session, strip: MAIN_STRIP }, "rtaSource").value;
  const sourceStrip = session.driver.parameters.strips.find((strip) => strip === source);
  const name = sourceStrip && describeStrip(i18n, sourceStrip);
  return (
    <SwitchRow
      title={t`Use the microphone instead`}
      subtitle={
        name
          ? t`The mixer's analyser hears only ${name}. Change its RTA source at the mixer.`
          : t`The mixer's analyser hears only the RTA source chosen at the mixer.`
      }
      value={prefersMicrophone}
      onChange={(value) => useFeedback.setState({ prefersMicrophone: value })}
    />
  );
}

export function DeskFeedbackSettings({
  mixer: { profile, session },
}: {
  mixer: ActiveMixer;
}): ReactNode {
  const { t } = useLingui();
  const { chosenStrip, cuts } = useFeedback();
  const strips = useMixerState(session).strips.filter((strip) => canCutStrip(session, strip));
  const stripOptions = useStripOptions(session, strips);
  const deskCuts = cuts.filter(({ mixerId }) => mixerId === profile.id);
  return (
    <>
      {deskCuts.length > 0 && (
        <RowSection title={t`Cuts made`}>
          {deskCuts.map((cut, index) => (
            <CutRow key={index} session={session} cut={cut} />
          ))}
        </RowSection>
      )}
      {strips.length > 0 ? (
        <ChoiceField
          label={t`Make cuts on`}
          options={stripOptions}
          value={getCutStrip(session, chosenStrip)}
          onChange={(strip) => useFeedback.setState({ chosenStrip: strip })}
        />
      ) : (
        <Notice
          message={t`The app cannot change this mixer's EQ now. An alert names the frequency to cut at the mixer.`}
        />
      )}
      {session.driver.hasSpectrum && <SourceSwitch session={session} />}
    </>
  );
}
