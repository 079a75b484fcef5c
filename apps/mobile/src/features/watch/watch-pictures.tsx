import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { COLORS, Flagstick, FONT_FAMILIES, Hills, Picture, ROUND_LINE, useTheme } from '../../ui/index.ts';

const FACE_COLORS = COLORS.dark;

/** A watch on a 132 by 176 canvas. `children` is its face, centered on x = 66. */
function Watch({ transform, children }: { transform?: string; children: ReactNode }): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M32 30 40 6q2-6 9-6h34q7 0 9 6l8 24ZM32 146l8 24q2 6 9 6h34q7 0 9-6l8-24Z"
        fill={FACE_COLORS.accent}
      />
      <Rect x={118} y={54} width={10} height={22} rx={4} fill={FACE_COLORS.textMuted} />
      <Rect
        x={12}
        y={24}
        width={108}
        height={128}
        rx={32}
        fill="#000000"
        stroke={FACE_COLORS.borderStrong}
        strokeWidth={4}
      />
      <G textAnchor="middle" fontFamily={FONT_FAMILIES.display} fill={FACE_COLORS.text}>
        {children}
      </G>
    </G>
  );
}

/** A watch that shows a hole with its strokes stepper. */
export function ScoringWatch(): ReactNode {
  return (
    <Svg width={132} height={176} viewBox="0 0 132 176" aria-hidden>
      <Watch>
        <Rect x={22} y={86} width={88} height={36} rx={18} fill={FACE_COLORS.surfaceMuted} />
        <Circle cx={40} cy={104} r={13} fill={FACE_COLORS.surfaceRaised} />
        <Circle cx={92} cy={104} r={13} fill={FACE_COLORS.surfaceRaised} />
        <Path d="M35 104h10M87 104h10M92 99v10" {...ROUND_LINE} stroke={FACE_COLORS.text} strokeWidth={2} />
        <Text x={66} y={60} fontSize={20}>
          Hole 7
        </Text>
        <Text x={66} y={113} fontSize={26} fill={FACE_COLORS.accent}>
          4
        </Text>
        <G fontFamily={FONT_FAMILIES.semibold} fontSize={11}>
          <Text x={66} y={76} fill={FACE_COLORS.textMuted}>
            Par 4
          </Text>
          <Text x={66} y={139} fill={FACE_COLORS.accent}>
            +3 thru 7
          </Text>
        </G>
      </Watch>
    </Svg>
  );
}

interface TipPictureProps {
  /** The left edge of the watch, which is 74 wide. */
  watchX: number;
  value: string;
  caption: string;
  children: ReactNode;
}

function TipPicture({ watchX, value, caption, children }: TipPictureProps): ReactNode {
  return (
    <Picture style={{ height: 'auto', aspectRatio: 1.6 }}>
      <Hills />
      <Watch transform={`translate(${watchX} 4) scale(0.56)`}>
        <Text x={66} y={98} fontSize={54} fill={FACE_COLORS.accent}>
          {value}
        </Text>
        <Text x={66} y={128} fontSize={21}>
          {caption}
        </Text>
      </Watch>
      {children}
    </Picture>
  );
}

function Marks({ path }: { path: string }): ReactNode {
  return <Path d={path} {...ROUND_LINE} stroke={useTheme().colors.primary} strokeWidth={2.4} />;
}

function Phone({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Rect width={34} height={62} rx={8} fill="#000000" stroke={FACE_COLORS.borderStrong} strokeWidth={2} />
      <Rect x={5} y={7} width={24} height={34} rx={4} fill={FACE_COLORS.hero} />
      <Flagstick x={13} y={36} scale={0.65} />
      <Rect x={5} y={46} width={24} height={9} rx={4.5} fill={FACE_COLORS.accent} />
    </G>
  );
}

export function StartRoundPicture(): ReactNode {
  return (
    <TipPicture watchX={76} value="1" caption="Hole">
      <Phone transform="translate(16 22)" />
      <Marks path="M58 53h16m-6-6 6 6-6 6" />
    </TipPicture>
  );
}

export function CrownPicture(): ReactNode {
  return (
    <TipPicture watchX={36} value="4" caption="Par">
      <Marks path="M118 24q10 16 0 32M117 31l1-7 7 2M117 49l1 7 7-2" />
    </TipPicture>
  );
}

export function OutOfRangePicture(): ReactNode {
  return (
    <TipPicture watchX={76} value="5" caption="Saved">
      <Phone transform="translate(16 24) scale(0.45)" />
      <Marks path="M38 38h5m22 0h5M50 34l8 8m0-8-8 8" />
    </TipPicture>
  );
}

export function ReturnToClockPicture(): ReactNode {
  return (
    <TipPicture watchX={26} value="60" caption="Minutes">
      <Flagstick x={122} y={70} scale={1.2} />
    </TipPicture>
  );
}
