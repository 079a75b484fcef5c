import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { useTheme } from '../../../ui/index.ts';
import { Ball, Flagstick, GrassTuft, LINE, PAINT, ReliefArea, Stake, Trail } from './parts.tsx';

export function TeeingSubject(): ReactNode {
  return (
    <G>
      <Path d="M92 110h170l46 40H46z" fill={useTheme().sceneColors.green} />
      <Path d="M84 130a13 13 0 0 1 26 0q-13 5-26 0M244 130a13 13 0 0 1 26 0q-13 5-26 0" fill={PAINT.blue} />
      <Path d="M137 108L104-4" stroke={PAINT.steel} strokeWidth={4} {...LINE} />
      <Path d="M131 100l8-2 4 8q26-6 30 10 3 20-22 20-20 0-19-20z" fill={PAINT.graphite} />
      <Path d="M144 116h20M143 122h22M145 128h17" stroke={PAINT.steel} strokeWidth={1.5} {...LINE} />
      <Path d="M190 110h18l-6 8-1 19h-4l-1-19z" fill={PAINT.red} />
      <Ball x={199} y={96} scale={1.6} hasShadow={false} />
      <Trail path="M220 82q22-30 52-44" />
    </G>
  );
}

export function BunkersSubject(): ReactNode {
  const { sceneColors } = useTheme();
  const outline = 'M58 122q4-28 62-26 34 4 62-2 100-12 114 24 4 30-80 30-36-4-70 0-90 4-88-26z';
  return (
    <G>
      <Path d={outline} transform="translate(0 -6)" fill={PAINT.wood} />
      <Path d={outline} fill={sceneColors.sand} />
      <Path
        d="M84 122q14-8 32-6M90 130q14-8 30-6M250 112q14 0 24 6"
        stroke={PAINT.shadow}
        strokeWidth={1.5}
        {...LINE}
      />
      <Path d="M214 118l34-84" stroke={PAINT.gold} strokeWidth={5} {...LINE} />
      <Path
        d="M190 114l48 10M192 115l-3 9M203 117l-3 9M214 120l-3 9M225 122l-3 9M236 124l-3 9"
        stroke={PAINT.graphite}
        strokeWidth={4}
        {...LINE}
      />
      <Ellipse cx={148} cy={127} rx={25} ry={7} fill={PAINT.shadow} />
      <Circle cx={148} cy={115} r={17} fill={PAINT.shadow} />
      <Ball x={148} y={115} scale={1.6} hasShadow={false} />
      <Path d="M120 136q28-17 56 0z" fill={sceneColors.sand} />
      <Flagstick x={118} y={84} scale={0.55} />
    </G>
  );
}

export function GreensSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={124} rx={136} ry={28} fill={sceneColors.green} />
      <Ellipse cx={206} cy={118} rx={15} ry={5} fill={sceneColors.ink} />
      <Flagstick x={206} y={119} />
      <Trail path="M152 132q30 2 42-8" />
      <Ellipse cx={112} cy={139} rx={7} ry={3} fill={PAINT.orange} />
      <Ball x={135} y={124} scale={1.3} />
    </G>
  );
}

export function PenaltyAreasSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Path
        d="M48 126q10-26 90-24 50-8 110 0 62 6 58 26-8 24-130 22-128 2-128-24z"
        fill={sceneColors.water}
      />
      <Ellipse
        cx={178}
        cy={126}
        rx={44}
        ry={11}
        stroke={PAINT.white}
        strokeOpacity={0.45}
        strokeWidth={2}
        fill="none"
      />
      <Ellipse
        cx={178}
        cy={125}
        rx={24}
        ry={5.5}
        stroke={PAINT.white}
        strokeOpacity={0.8}
        strokeWidth={2}
        fill="none"
      />
      <Path
        d="M160 116q-4-12-13-17M196 116q4-12 13-17M163 94l-3-6M194 94l3-6"
        stroke={PAINT.white}
        strokeWidth={3.5}
        {...LINE}
      />
      <Trail path="M104 22q56 6 71 70" />
      <Ball x={178} y={113} scale={1.3} hasShadow={false} />
      <Stake x={116} y={104} color={PAINT.gold} />
      <Stake x={238} y={150} scale={1.5} color={PAINT.red} />
      <GrassTuft x={62} y={142} />
      <GrassTuft x={296} y={120} scale={0.8} />
    </G>
  );
}

export function FreeReliefSubject(): ReactNode {
  return (
    <G>
      <Path d="M70 160q26-42 96-56 22-5 10-13h16q20 12-6 24-30 16-30 45z" fill={PAINT.steel} />
      <Path d="M98 133h64M140 111h52" stroke={PAINT.shadow} strokeWidth={1.5} />
      <Path d="M22 128q8-10 34-8t14 10-34 5-14-7z" fill={useTheme().sceneColors.water} />
      <ReliefArea x={218} y={136} />
      <Trail path="M142 106q44-84 76 24" />
      <Ball x={133} y={125} scale={1.5} />
      <Stake x={284} y={122} scale={0.8} color={PAINT.blue} />
    </G>
  );
}

export function UnplayableSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={140} rx={88} ry={8} fill={PAINT.shadow} />
      <Path
        d="M118 140a28 28 0 0 1-2-55 30 30 0 0 1 36-34 32 32 0 0 1 58 6 26 26 0 0 1 28 30 27 27 0 0 1-4 53z"
        fill={sceneColors.tree}
        stroke={sceneColors.rough}
        strokeWidth={3}
      />
      <Path
        d="M130 78q6-12 18-10M170 50q12-8 24 2M212 76q10 0 12 10M106 112q2-10 12-12M228 104q12 2 12 14"
        stroke={sceneColors.green}
        strokeWidth={3}
        {...LINE}
      />
      <Ball x={176} y={104} scale={1.7} hasShadow={false} />
      <Path
        d="M174 140q-2-16-30-34M175 138q6-20 32-36M160 119l-18 3M192 114l2-22"
        stroke={PAINT.wood}
        strokeWidth={4.5}
        {...LINE}
      />
      <Path
        d="M136 94h.1M160 72h.1M198 72h.1M216 122h.1M124 126h.1M220 94h.1"
        stroke={PAINT.gold}
        strokeWidth={7}
        {...LINE}
      />
    </G>
  );
}
