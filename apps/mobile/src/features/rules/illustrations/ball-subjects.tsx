import type { ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/index.ts';
import { Ball, Golfer, GrassTuft, LINE, PAINT, ReliefArea, Stake, Trail } from './parts.tsx';

const LEAVES = [
  { transform: 'translate(104 128) rotate(-24)', color: PAINT.orange },
  { transform: 'translate(198 62) rotate(-40)', color: PAINT.red },
  { transform: 'translate(128 40) rotate(28) scale(0.8)', color: PAINT.gold },
];

export function LostBallSubject(): ReactNode {
  return (
    <G>
      <Stake x={76} y={128} color={PAINT.white} />
      <Stake x={274} y={122} scale={0.8} color={PAINT.white} />
      <GrassTuft x={108} y={146} scale={1.4} />
      <GrassTuft x={246} y={128} scale={1.1} />
      <GrassTuft x={304} y={148} scale={1.2} />
      <GrassTuft x={42} y={148} />
      <Circle cx={170} cy={84} r={42} fill={useTheme().sceneColors.green} />
      <Ball x={170} y={88} scale={2} hasShadow={false} />
      <GrassTuft x={154} y={120} scale={1.2} />
      <GrassTuft x={186} y={120} scale={1.2} />
      <Path d="M204 114l26 26" stroke={PAINT.soil} strokeWidth={12} {...LINE} />
      <Circle cx={170} cy={84} r={42} stroke={PAINT.gold} strokeWidth={9} fill="none" />
    </G>
  );
}

export function LieSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Path
        d="M88 136q22-8 22-40V20h24v34l56-22 3 7-59 31v26q0 30 26 40-24 2-36-6-14 8-36 6z"
        fill={PAINT.wood}
      />
      <Path d="M119 70v22M126 100v14" stroke={PAINT.soil} strokeWidth={2.5} {...LINE} />
      <Path
        d="M58 0a28 28 0 0 0 34 34 30 30 0 0 0 52 0 24 24 0 0 0 34 4 24 24 0 0 0 46-8 22 22 0 0 0 14-30z"
        fill={sceneColors.rough}
      />
      <Path d="M170 134q10-12 50-10 22 4 14 12-30 10-64-2z" fill={PAINT.soil} />
      <Ball x={200} y={118} scale={1.6} />
      <GrassTuft x={250} y={142} scale={0.9} />
    </G>
  );
}

export function LooseObjectsSubject(): ReactNode {
  return (
    <G>
      <Path d="M212 126q0-20 18-20t22 20q-20 6-40 0z" fill={PAINT.steel} />
      <Ball x={176} y={110} scale={2} />
      <Path d="M146 144l84-8M196 139l18 10M170 141l-14-9" stroke={PAINT.wood} strokeWidth={5} {...LINE} />
      {LEAVES.map(({ transform, color }) => (
        <G key={color} transform={transform}>
          <Path d="M0 0q18-22 44 0Q18 22 0 0z" fill={color} />
          <Path d="M-7 0h38M12 0l8-6M12 0l8 6" stroke={PAINT.soil} strokeWidth={1.5} {...LINE} />
        </G>
      ))}
    </G>
  );
}

export function MovedBallSubject(): ReactNode {
  return (
    <G>
      <Path
        d="M108 56h72a12 12 0 1 0-11-17M124 68h92a10 10 0 1 0-9-14M104 80h54"
        stroke={PAINT.blue}
        strokeWidth={4}
        {...LINE}
      />
      <Circle
        cx={128}
        cy={116}
        r={17}
        fill={PAINT.white}
        fillOpacity={0.25}
        stroke={PAINT.white}
        strokeWidth={2.5}
        strokeDasharray={[6, 4.7]}
      />
      <Trail path="M154 118l40 4" />
      <Ball x={220} y={122} scale={1.9} />
      <GrassTuft x={286} y={140} scale={0.8} />
    </G>
  );
}

export function DroppingSubject(): ReactNode {
  return (
    <G>
      <ReliefArea x={200} y={138} scale={1.15} />
      <Golfer
        x={142}
        y={142}
        scale={1.2}
        color={PAINT.blue}
        armsPath="M-10-68l-11 14 9 10M10-68l16 18 14 12"
      />
      <Ball x={195} y={106} scale={0.8} hasShadow={false} />
      <Trail path="M195 120v20" />
      <Path d="M244 138v-12M240 125h8" stroke={PAINT.red} strokeWidth={3} {...LINE} />
    </G>
  );
}
