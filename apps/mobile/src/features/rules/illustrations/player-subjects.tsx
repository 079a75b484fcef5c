import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { Ball, Flagstick, Golfer, LINE, PAINT, Trail } from './parts.tsx';

export function EquipmentSubject(): ReactNode {
  return (
    <G>
      <Ellipse cx={178} cy={146} rx={52} ry={5} fill={PAINT.shadow} />
      <Path d="M196 80l24 65" stroke={PAINT.steel} strokeWidth={3.5} {...LINE} />
      <G transform="rotate(14 166 146)">
        <Path d="M154 64V36M166 64V24M178 64V40" stroke={PAINT.steel} strokeWidth={3.5} {...LINE} />
        <Path d="M156 38l-18 2q-6-8 0-13zM176 42l18 2q6-8 0-13z" fill={PAINT.steel} />
        <Rect x={160} y={12} width={27} height={17} rx={8.5} fill={PAINT.blue} />
        <Path d="M148 72q-30 20 0 50" stroke={PAINT.gold} strokeWidth={5} {...LINE} />
        <Rect x={146} y={58} width={40} height={86} rx={9} fill={PAINT.red} />
        <Rect x={143} y={56} width={46} height={11} rx={5} fill={PAINT.paper} />
        <Rect x={154} y={94} width={24} height={36} rx={6} fill={PAINT.shadow} />
        <Path d="M159 103h14" stroke={PAINT.paper} strokeWidth={2.5} {...LINE} />
      </G>
      <Ball x={120} y={138} scale={0.9} />
      <Ball x={240} y={136} scale={0.9} />
    </G>
  );
}

export function StrokeSubject(): ReactNode {
  return (
    <G>
      <Path
        d="M190 26h50a12 12 0 0 1 12 12v14a12 12 0 0 1-12 12v13l-15-13h-35a12 12 0 0 1-12-12V38a12 12 0 0 1 12-12z"
        fill={PAINT.blue}
      />
      <Path d="M200 45h.1M215 45h.1M230 45h.1" stroke={PAINT.white} strokeWidth={8} {...LINE} />
      <Path d="M160 92l28 47h9" stroke={PAINT.dimple} strokeWidth={3.5} {...LINE} />
      <Golfer x={136} y={144} scale={1.2} color={PAINT.red} armsPath="M-6-68l12 18 15 7M10-68l11 25" />
      <Ball x={209} y={135} scale={0.7} />
      <Trail path="M222 128q34-32 84-40" />
    </G>
  );
}

export function ScoringSubject(): ReactNode {
  return (
    <G transform="rotate(-6 176 90)">
      <Rect x={108} y={42} width={130} height={100} rx={10} fill={PAINT.shadow} />
      <Rect x={110} y={36} width={130} height={100} rx={10} fill={PAINT.paper} />
      <Path d="M110 58V46a10 10 0 0 1 10-10h110a10 10 0 0 1 10 10v12z" fill={PAINT.blue} />
      <Path
        d="M110 94h130M142 58v36M175 58v36M208 58v36M122 124h76"
        stroke={PAINT.dimple}
        strokeWidth={1.5}
      />
      <Circle cx={158.5} cy={76} r={12} stroke={PAINT.red} strokeWidth={2} fill="none" />
      <Rect x={180} y={64.5} width={23} height={23} stroke={PAINT.graphite} strokeWidth={1.5} fill="none" />
      <Path
        d="M128 82V70l-7 9h10M155 70h7l-4 5q6 1 4 5-3 4-7 1M195 70h-6l-1 5q8-1 7 5-3 4-7 1M226 82V70l-7 9h10"
        stroke={PAINT.graphite}
        strokeWidth={2}
        {...LINE}
      />
      <Path d="M124 118q10-22 10-8t10 0 8 2 12-2 26 4" stroke={PAINT.forest} strokeWidth={2} {...LINE} />
      <G transform="translate(196 116) rotate(-24)">
        <Path d="M0 0l13-5v10z" fill={PAINT.wood} />
        <Rect x={13} y={-5} width={48} height={10} fill={PAINT.gold} />
      </G>
    </G>
  );
}

export function MatchPlaySubject(): ReactNode {
  return (
    <G>
      <G transform="translate(156 136) rotate(24)">
        <Flagstick x={0} y={0} scale={1.2} />
      </G>
      <G transform="translate(196 136) scale(-1 1) rotate(24)">
        <Flagstick x={0} y={0} scale={1.2} color={PAINT.blue} />
      </G>
      <Ball x={124} y={124} scale={1.5} />
      <Ball x={228} y={124} scale={1.5} />
    </G>
  );
}

export function PartnersSubject(): ReactNode {
  return (
    <G>
      <Golfer x={138} y={144} scale={1.1} color={PAINT.red} armsPath="M-10-68l-9 26M10-68l15-7 7-17" />
      <G transform="translate(214 144) scale(-1 1)">
        <Golfer x={0} y={0} scale={1.1} color={PAINT.blue} armsPath="M-10-68l-11 14 9 10M10-68l15-7 7-17" />
      </G>
      <Path d="M176 30V18M165 32l-6-9M187 32l6-9" stroke={PAINT.gold} strokeWidth={3.5} {...LINE} />
      <Ball x={176} y={138} scale={0.7} />
    </G>
  );
}
