import { useLingui } from "@lingui/react/macro";
import { SEMITONES_PER_OCTAVE } from "@worship/core/music/note";
import { getKeyCenter, getNoteName, getOctave, isBlackKey } from "@worship/core/music/pitch";
import { THEMES } from "@worship/tokens";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../theme/use-theme";

interface PianoKeysDiagramProps {
  /** The MIDI notes to mark. The diagram spans their octaves. */
  readonly notes: readonly number[];
  /** The spoken spelling of `notes`. */
  readonly noteNames?: readonly string[];
  readonly minOctaveCount?: number;
  readonly width: number;
}

/** In viewBox units. */
const KEY_WIDTH = 10;
const KEY_HEIGHT = 32;

const isWhiteKey = (note: number): boolean => !isBlackKey(note);

function createPath(notes: readonly number[], createShape: (x: number) => string): string {
  return notes.map((note) => createShape(KEY_WIDTH * getKeyCenter(note))).join("");
}

function createDotsPath(notes: readonly number[], y: number): string {
  return createPath(notes, (x) => `M${x - 3} ${y}a3 3 0 1 0 6 0a3 3 0 1 0 -6 0`);
}

/** A keyboard with some keys marked. Drawn as four paths, since a chart shows many. */
export function PianoKeysDiagram({
  notes: markedNotes,
  noteNames = markedNotes.map(getNoteName),
  minOctaveCount = 2,
  width,
}: PianoKeysDiagramProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const lowestNote = Math.min(...markedNotes);
  const octaveCount = Math.max(
    minOctaveCount,
    getOctave(Math.max(...markedNotes)) - getOctave(lowestNote) + 1,
  );
  const firstNote = lowestNote - (lowestNote % SEMITONES_PER_OCTAVE);
  const markedKeys = markedNotes.map((note) => note - firstNote);
  const keys = Array.from({ length: octaveCount * SEMITONES_PER_OCTAVE }, (_, key) => key);
  const whiteKeys = keys.filter(isWhiteKey);
  const viewBoxWidth = whiteKeys.length * KEY_WIDTH;
  const notes = noteNames.join(" ");
  return (
    <View accessible role="img" aria-label={t`Piano keys: ${notes}`}>
      <Svg
        width={width}
        height={(width * KEY_HEIGHT) / viewBoxWidth}
        viewBox={`0 0 ${viewBoxWidth} ${KEY_HEIGHT}`}
      >
        <Path
          d={createPath(whiteKeys, (x) => `M${x - 5} 0h10v32h-10z`)}
          fill={colors.whiteKey}
          stroke={colors.outline}
          strokeWidth={0.6}
        />
        <Path
          d={createPath(keys.filter(isBlackKey), (x) => `M${x - 3.5} 0h7v19h-7z`)}
          fill={colors.blackKey}
        />
        <Path d={createDotsPath(markedKeys.filter(isWhiteKey), 26)} fill={THEMES.light.accent} />
        <Path d={createDotsPath(markedKeys.filter(isBlackKey), 14)} fill={THEMES.dark.accent} />
      </Svg>
    </View>
  );
}
