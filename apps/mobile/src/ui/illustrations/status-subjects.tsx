import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme.ts';
import { OBJECT_COLORS, ROUND_LINE } from './drawing.tsx';
import { GreenSubject } from './subjects.tsx';

// The subjects of `Illustration` for an error, no connection, a locked feature and a sent email.

export function BunkerSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Path d="M70 180q10-30 70-26t96-4 52 24-70 30-92 0-56-24" fill={sceneColors.sand} />
      <Ellipse cx={168} cy={183} rx={30} ry={7} fill={OBJECT_COLORS.shadow} />
      <Path d="M148 182a21 21 0 1 1 40 0q-20 6-40 0" fill={sceneColors.ball} />
      <Path
        d="M161 168v2M175 168v2M163 178q5-4 10 0"
        {...ROUND_LINE}
        stroke={sceneColors.ink}
        strokeWidth={2.5}
      />
      <Path
        d="M232 182l38-76M216 176l32 14M218 177l-4 8M227 181l-4 8M237 185l-4 8M246 189l-4 8"
        {...ROUND_LINE}
        stroke={OBJECT_COLORS.wood}
        strokeWidth={3.5}
      />
    </G>
  );
}

const CLOUD_PATH = 'M0 0a16 16 0 0 1 4-31a26 26 0 0 1 50-6a19 19 0 0 1 10 37z';

export function CloudsSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <GreenSubject />
      <Path d={CLOUD_PATH} transform="translate(236 84) scale(1.1)" fill="#C6D2CB" />
      <Path d={CLOUD_PATH} transform="translate(104 80)" fill={OBJECT_COLORS.paper} />
      <Path
        d="M114 94l-4 12M134 94l-4 12M154 94l-4 12M122 116l-4 12M142 116l-4 12"
        {...ROUND_LINE}
        stroke={sceneColors.water}
        strokeWidth={3}
      />
    </G>
  );
}

export function GateSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={200} rx={120} ry={7} fill={OBJECT_COLORS.shadow} />
      <Path d="M66 146h220M66 180h220" stroke="#E4DFCB" strokeWidth={8} />
      {range(9).map((index) => (
        <Path key={index} d={`M${65 + index * 26} 200v-68l7-9 7 9v68z`} fill={OBJECT_COLORS.paper} />
      ))}
      <Path d="M161 142v-14a15 15 0 0 1 30 0v14" {...ROUND_LINE} stroke="#D9971C" strokeWidth={7} />
      <Rect x={149} y={138} width={54} height={46} rx={11} fill={OBJECT_COLORS.gold} />
      <Circle cx={176} cy={157} r={6} fill={sceneColors.ink} />
      <Path d="M176 159v11" {...ROUND_LINE} stroke={sceneColors.ink} strokeWidth={5} />
    </G>
  );
}

export function EnvelopeSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={186} rx={92} ry={17} fill={sceneColors.green} />
      <Ellipse cx={130} cy={186} rx={8} ry={3} fill={sceneColors.ink} />
      <Rect x={130} y={52} width={104} height={68} rx={8} fill={OBJECT_COLORS.gold} />
      <Path d="M138 60l44 34 44-34" {...ROUND_LINE} stroke={OBJECT_COLORS.paper} strokeWidth={4} />
      <Circle cx={182} cy={93} r={9} fill={sceneColors.flag} />
      <Path d="M130 185V48" {...ROUND_LINE} stroke={sceneColors.ball} strokeWidth={4} />
      <Circle cx={196} cy={188} r={5} fill={sceneColors.ball} />
    </G>
  );
}
