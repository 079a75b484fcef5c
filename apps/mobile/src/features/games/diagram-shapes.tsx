import type { ReactNode } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { FONT_FAMILIES, OBJECT_COLORS } from '../../ui/index.ts';

const { paper, forest } = OBJECT_COLORS;
export const RED = '#DB5540';
export const BLUE = '#2B7FD9';

interface Point {
  x: number;
  y: number;
}

/** A disc, or with `width` a pill, centered on `x`, `y`. */
export function Token({
  x,
  y,
  text,
  width = 26,
  fill = paper,
}: Point & { text: string; width?: number; fill?: string }): ReactNode {
  return (
    <>
      <Rect x={x - width / 2} y={y - 13} width={width} height={26} rx={13} fill={fill} stroke={forest} />
      <SvgText
        x={x}
        y={y + 4.6}
        fill={forest}
        fontFamily={FONT_FAMILIES.display}
        fontSize={13}
        textAnchor="middle"
      >
        {text}
      </SvgText>
    </>
  );
}

export function Golfer({ x, y, capColor }: Point & { capColor: string }): ReactNode {
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={12} fill={paper} />
      <Path d="M-12-2a12 12 0 0 1 23.6-3H17q2 1.5 0 3z" fill={capColor} />
      <Path
        d="M-4 2v1M4 2v1M-3 6.5q3 2.5 6 0"
        fill="none"
        stroke={forest}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}
