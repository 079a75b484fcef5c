import type { Handedness } from '@golf/domain/profile';
import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import {
  BallTrack,
  HeroLandscape,
  Hills,
  OBJECT_COLORS,
  Picture,
  ROUND_LINE,
  useTheme,
} from '../../ui/index.ts';

const SKIN_COLOR = '#D9A273';

/** A right-hander seen from behind, who addresses a ball at `x`, `y`. At `scale` 1 the figure is 125 units tall. */
function GolferAtAddress({ x, y, scale }: { x: number; y: number; scale: number }): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G {...ROUND_LINE} transform={`translate(${x} ${y}) scale(${scale}) translate(-116 -142)`}>
      <Path d="M32 88l12 26-7 29h8" stroke={OBJECT_COLORS.paper} strokeWidth={12} />
      <Path d="M62 97l43 48h7" stroke={sceneColors.ink} strokeWidth={3} />
      <Path d="M33 82l20-30" stroke={OBJECT_COLORS.gold} strokeWidth={20} />
      <Path d="M55 54l2 24 6 19" stroke={SKIN_COLOR} strokeWidth={7.5} />
      <Circle cx={65} cy={33} r={11} fill={SKIN_COLOR} />
      <Path
        d="M54 29a12 12 0 0 1 23 4l7 6z"
        fill={sceneColors.flag}
        stroke={sceneColors.flag}
        strokeWidth={2}
      />
      <Circle cx={116} cy={142} r={4} fill={sceneColors.ball} />
    </G>
  );
}

export function TeeShotLandscape({ handedness }: { handedness: Handedness }): ReactNode {
  return (
    <HeroLandscape style={{ transform: [{ scaleX: handedness === 'left' ? -1 : 1 }] }}>
      <BallTrack x={108} y={172} curve="q96-270 156-38" color={OBJECT_COLORS.paper} />
      <GolferAtAddress x={108} y={172} scale={0.85} />
    </HeroLandscape>
  );
}

export function HandednessPicture({ handedness }: { handedness: Handedness }): ReactNode {
  return (
    <Picture>
      <Hills />
      <G transform={handedness === 'left' ? 'translate(160 0) scale(-1 1)' : 'scale(1)'}>
        <GolferAtAddress x={107} y={85} scale={0.58} />
      </G>
    </Picture>
  );
}
