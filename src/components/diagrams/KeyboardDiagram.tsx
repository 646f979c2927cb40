import { useLingui } from "@lingui/react/macro";
import type { Chord } from "@worship/core/music/chord";
import { getChordNotes } from "@worship/core/music/chord-notes";
import { getPitchClass } from "@worship/core/music/note";
import { THEMES } from "@worship/tokens";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useColors } from "../theme/use-theme";

/** Horizontal centre of each key of one octave, by pitch class, in viewBox units. */
const KEY_CENTERS = [5, 10, 15, 20, 25, 35, 40, 45, 50, 55, 60, 65];
const VIEW_BOX = { width: 70, height: 32 };

const isBlackKey = (center: number): boolean => center % 10 === 0;
const WHITE_KEYS_PATH = KEY_CENTERS.filter((center) => !isBlackKey(center))
  .map((center) => `M${center - 5} 0h10v32h-10z`)
  .join("");
const BLACK_KEYS_PATH = KEY_CENTERS.filter(isBlackKey)
  .map((center) => `M${center - 3.5} 0h7v19h-7z`)
  .join("");

function createDotsPath(centers: readonly number[], y: number): string {
  return centers.map((center) => `M${center - 3} ${y}a3 3 0 1 0 6 0a3 3 0 1 0 -6 0`).join("");
}

/** One octave with the chord's notes marked. Drawn as four paths, since a chart shows many. */
export const KeyboardDiagram = memo(function KeyboardDiagram({
  chord,
  width,
}: {
  chord: Chord;
  width: number;
}): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const noteNames = [...new Set([chord.bass ?? chord.root, ...getChordNotes(chord)])];
  const centers = noteNames.map((note) => KEY_CENTERS[getPitchClass(note)]!);
  const notes = noteNames.join(" ");
  return (
    <View accessible role="img" aria-label={t`Piano keys: ${notes}`}>
      <Svg
        width={width}
        height={(width * VIEW_BOX.height) / VIEW_BOX.width}
        viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}
      >
        <Path
          d={WHITE_KEYS_PATH}
          fill={colors.whiteKey}
          stroke={colors.outline}
          strokeWidth={0.6}
        />
        <Path d={BLACK_KEYS_PATH} fill={colors.blackKey} />
        <Path
          d={createDotsPath(
            centers.filter((center) => !isBlackKey(center)),
            26,
          )}
          fill={THEMES.light.accent}
        />
        <Path d={createDotsPath(centers.filter(isBlackKey), 14)} fill={THEMES.dark.accent} />
      </Svg>
    </View>
  );
});
