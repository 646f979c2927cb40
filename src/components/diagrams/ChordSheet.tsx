import { type Chord, formatChord } from "@worship/core/music/chord";
import type { ReactNode } from "react";
import { useSettings } from "@/lib/settings/use-settings";
import { Sheet } from "../overlays/Sheet";
import { ChordShapeBrowser } from "./ChordShapeBrowser";
import { InstrumentChips } from "./InstrumentChips";

export function ChordSheet({ chord, onClose }: { chord: Chord; onClose: () => void }): ReactNode {
  const instrument = useSettings((settings) => settings.instrument);
  const symbol = formatChord(chord);
  return (
    <Sheet title={symbol} onClose={onClose}>
      <ChordShapeBrowser key={symbol + instrument} chord={chord} instrument={instrument} />
      <InstrumentChips />
    </Sheet>
  );
}
