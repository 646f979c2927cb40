import type { MessageDescriptor } from "@lingui/core";
import { msg } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { findBarre, formatVoicing, MUTED, type Voicing } from "@worship/core/music/fingering";
import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";
import { getFontFamily } from "../text/text-style";
import { useColors } from "../theme/use-theme";
import { useDiagramSettings } from "./use-diagram-settings";

interface FretboardDiagramProps {
  readonly voicing: Voicing;
  readonly width?: number;
}

/** Geometry in viewBox units. */
const BOARD = {
  size: 140,
  left: 30,
  right: 110,
  top: 22,
  fretHeight: 22,
  fretCount: 5,
  dotRadius: 6.5,
};

export function describeFrets(voicing: Voicing): MessageDescriptor {
  const frets = formatVoicing(voicing);
  return msg`Frets: ${frets}`;
}

export function FretboardDiagram({
  voicing,
  width = BOARD.size,
}: FretboardDiagramProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isLeftHanded = useDiagramSettings((settings) => settings.isLeftHanded);
  const firstFret =
    Math.max(...voicing) <= BOARD.fretCount ? 1 : Math.min(...voicing.filter((fret) => fret > 0));
  const lastStringIndex = voicing.length - 1;
  const getStringX = (index: number): number =>
    BOARD.left +
    ((BOARD.right - BOARD.left) * (isLeftHanded ? lastStringIndex - index : index)) /
      lastStringIndex;
  const getFretY = (fret: number): number =>
    BOARD.top + (fret - firstFret + 0.5) * BOARD.fretHeight;
  const stringLines = voicing.map(
    (_, index) => `M${getStringX(index)} ${BOARD.top}v${BOARD.fretCount * BOARD.fretHeight}`,
  );
  const fretLines = Array.from(
    { length: BOARD.fretCount + 1 },
    (_, index) => `M${BOARD.left} ${BOARD.top + index * BOARD.fretHeight}H${BOARD.right}`,
  );
  const barre = findBarre(voicing);

  return (
    <View accessible role="img" aria-label={t(describeFrets(voicing))}>
      <Svg width={width} height={width} viewBox={`0 0 ${BOARD.size} ${BOARD.size}`}>
        <Path d={[...stringLines, ...fretLines].join("")} stroke={colors.outline} />
        {firstFret === 1 ? (
          <Path d={fretLines[0]} stroke={colors.text} strokeWidth={4} strokeLinecap="round" />
        ) : (
          <SvgText
            x={BOARD.left - 11}
            y={getFretY(firstFret) + 5}
            textAnchor="end"
            fontSize={14}
            fontFamily={getFontFamily("sansMedium", false)}
            fill={colors.text}
          >
            {firstFret}
          </SvgText>
        )}
        {barre && (
          <Line
            x1={getStringX(barre.firstStringIndex)}
            x2={getStringX(lastStringIndex)}
            y1={getFretY(barre.fret)}
            y2={getFretY(barre.fret)}
            stroke={colors.accent}
            strokeWidth={BOARD.dotRadius * 2}
          />
        )}
        {voicing.map((fret, index) => {
          const x = getStringX(index);
          if (fret === MUTED)
            return (
              <Path
                key={index}
                d={`M${x - 4} 6l8 8m0 -8l-8 8`}
                stroke={colors.textMuted}
                strokeWidth={1.5}
              />
            );
          if (fret === 0)
            return (
              <Circle
                key={index}
                cx={x}
                cy={10}
                r={4}
                fill="none"
                stroke={colors.text}
                strokeWidth={1.5}
              />
            );
          return (
            <Circle
              key={index}
              cx={x}
              cy={getFretY(fret)}
              r={BOARD.dotRadius}
              fill={colors.accent}
            />
          );
        })}
      </Svg>
    </View>
  );
}
