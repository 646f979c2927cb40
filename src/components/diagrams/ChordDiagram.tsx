import { useLingui } from "@lingui/react/macro";
import type { Chord } from "@worship/core/music/chord";
import type { Instrument } from "@worship/core/music/instruments";
import { findVoicings } from "@worship/core/music/voicings";
import { type ReactNode, useMemo } from "react";
import { Text } from "../text/Text";
import { FretboardDiagram } from "./FretboardDiagram";
import { KeyboardDiagram } from "./KeyboardDiagram";

interface ChordDiagramProps {
  readonly chord: Chord;
  readonly instrument: Instrument;
  readonly width: number;
}

/** The easiest way to play `chord` on `instrument`. */
export function ChordDiagram({ chord, instrument, width }: ChordDiagramProps): ReactNode {
  const { t } = useLingui();
  const voicing = useMemo(
    () => (instrument === "piano" ? undefined : findVoicings(chord, instrument)[0]),
    [chord, instrument],
  );
  if (instrument === "piano") return <KeyboardDiagram chord={chord} width={width} />;
  if (!voicing)
    return (
      <Text
        variant="quote"
        color="textMuted"
      >{t`One hand cannot play this chord here. Leave out a note.`}</Text>
    );
  return <FretboardDiagram voicing={voicing} width={width} />;
}
