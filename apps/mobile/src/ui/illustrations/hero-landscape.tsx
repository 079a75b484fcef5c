import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { ColorSchemeContext } from '../theme.ts';
import { SCENE_COLORS } from '../tokens.ts';
import { Flagstick, OBJECT_COLORS, PineTree } from './drawing.tsx';
import type { PictureProps } from './picture.tsx';

const { farHill, fairway, green, rough, sand } = SCENE_COLORS.dark;

/** A hole at dusk on a 360 by 190 canvas with no sky, for the lower edge of a hero. */
export function HeroLandscape({ style, children }: PictureProps & { children?: ReactNode }): ReactNode {
  return (
    <ColorSchemeContext value="dark">
      <View aria-hidden style={[{ width: '100%', aspectRatio: 360 / 190 }, style]}>
        <Svg width="100%" height="100%" viewBox="0 0 360 190" preserveAspectRatio="xMidYMax slice">
          <Circle cx={204} cy={96} r={36} fill={OBJECT_COLORS.lime} />
          <Path d="M0 104q80-40 170-10t190-12v108H0" fill={farHill} />
          <PineTree x={124} y={102} scale={0.6} />
          <PineTree x={316} y={108} />
          <PineTree x={344} y={112} scale={0.8} />
          <Path d="M0 130q120-32 220-14t140 2v72H0" fill={fairway} />
          <Ellipse cx={268} cy={136} rx={62} ry={12} fill={green} />
          <Path d="M168 144q10-9 26-4t-2 10-24-6" fill={sand} />
          <Path d="M0 166q110-16 360 14v10H0" fill={rough} />
          <Flagstick x={276} y={135} scale={1.4} />
          {children}
        </Svg>
      </View>
    </ColorSchemeContext>
  );
}
