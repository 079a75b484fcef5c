import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme.ts';
import { OBJECT_COLORS, ROUND_LINE } from './drawing.tsx';

// Each subject is drawn on the 353 by 230 landscape of `Illustration`.

export function GreenSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={196} cy={180} rx={86} ry={19} fill={sceneColors.green} />
      <Path d="M52 188q16-14 40-6t-4 16-36-10" fill={sceneColors.sand} />
      <Ellipse cx={210} cy={180} rx={7} ry={2.5} fill={sceneColors.ink} />
      <Path d="M210 180V88" stroke={sceneColors.ball} strokeWidth={3} />
      <Path d="M211 88l40 13-40 14" fill={sceneColors.flag} />
      <Circle cx={168} cy={183} r={4.5} fill={sceneColors.ball} />
    </G>
  );
}

export function PracticeSubject(): ReactNode {
  const { sceneColors, colors } = useTheme();
  return (
    <G>
      {[58, 38, 18].map((radius, index) => (
        <Ellipse
          key={radius}
          cx={246}
          cy={184}
          rx={radius}
          ry={radius * 0.28}
          fill={index === 1 ? sceneColors.fairway : sceneColors.green}
        />
      ))}
      <Path d="M246 184v-52" stroke={sceneColors.ball} strokeWidth={2.5} />
      <Path d="M247 132l24 8-24 9" fill={sceneColors.flag} />
      <Path
        d="M124 186Q176 10 234 178"
        {...ROUND_LINE}
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeDasharray="0.5 8"
      />
      <Ellipse cx={80} cy={198} rx={28} ry={5} fill={OBJECT_COLORS.shadow} />
      {range(4).map((index) => (
        <Circle key={index} cx={62 + index * 12} cy={158} r={6.5} fill={sceneColors.ball} />
      ))}
      {range(3).map((index) => (
        <Circle
          key={index}
          cx={68 + index * 12}
          cy={149}
          r={6.5}
          fill={sceneColors.ball}
          stroke={OBJECT_COLORS.shadow}
        />
      ))}
      <Path d="M53 160h54l-8 38H61z" fill={OBJECT_COLORS.gold} />
      <Path
        d="M66 168l3 22M80 168v22M94 168l-3 22"
        {...ROUND_LINE}
        stroke={OBJECT_COLORS.shadow}
        strokeWidth={3}
      />
      <Circle cx={122} cy={193} r={5.5} fill={sceneColors.ball} />
    </G>
  );
}

export function ScorecardSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={178} cy={198} rx={86} ry={8} fill={OBJECT_COLORS.shadow} />
      <G transform="rotate(-5 176 130)">
        <Rect x={92} y={72} width={168} height={116} rx={14} fill={OBJECT_COLORS.paper} />
        <Path d="M92 100V86a14 14 0 0 1 14-14h140a14 14 0 0 1 14 14v14z" fill={OBJECT_COLORS.forest} />
        <Path d="M108 86h44" {...ROUND_LINE} stroke={OBJECT_COLORS.lime} strokeWidth={6} />
        <Path
          d="M92 130h168M92 159h168M140 100v88M170 100v88M200 100v88M230 100v88"
          stroke="#E0DDD0"
          strokeWidth={1.5}
        />
        <Path d="M105 115h22M105 145h16M105 173h20" {...ROUND_LINE} stroke="#B5BDB0" strokeWidth={5} />
        <Circle cx={185} cy={115} r={9} fill="none" stroke={sceneColors.flag} strokeWidth={2.5} />
        <Rect
          x={146.5}
          y={136}
          width={17}
          height={17}
          rx={3}
          fill="none"
          stroke={OBJECT_COLORS.forest}
          strokeWidth={2.5}
        />
        <Path
          d="M155 111v8M185 112v6M215 111v8M155 142v5M185 141v8"
          {...ROUND_LINE}
          stroke={OBJECT_COLORS.forest}
          strokeWidth={3}
        />
      </G>
      <G transform="rotate(32 252 150)">
        <Rect x={246} y={104} width={12} height={64} rx={2} fill={OBJECT_COLORS.gold} />
        <Path d="M246 167h12l-6 16z" fill={OBJECT_COLORS.wood} />
      </G>
    </G>
  );
}

export function ChartSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={196} rx={92} ry={8} fill={OBJECT_COLORS.shadow} />
      {[34, 54, 76, 104].map((height, index) => (
        <Rect
          key={height}
          x={100 + index * 40}
          y={196 - height}
          width={32}
          height={height}
          rx={9}
          fill={index === 3 ? OBJECT_COLORS.lime : OBJECT_COLORS.paper}
        />
      ))}
      <Path d="M236 94V44" stroke={sceneColors.ball} strokeWidth={3} />
      <Path d="M235 44l-30 10 30 11" fill={sceneColors.flag} />
      <Path
        d="M116 154q14-46 38-20q16-50 40-24"
        {...ROUND_LINE}
        stroke={sceneColors.flag}
        strokeWidth={2.5}
        strokeDasharray="0.5 7"
      />
      <Circle cx={196} cy={113} r={7} fill={sceneColors.ball} stroke={OBJECT_COLORS.shadow} />
    </G>
  );
}

export function TrophySubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={194} rx={70} ry={14} fill={sceneColors.green} />
      <Path
        d="M142 88h-18q-2 34 26 38M210 88h18q2 34-26 38"
        {...ROUND_LINE}
        stroke="#D9971C"
        strokeWidth={7}
      />
      <Path d="M139 74h74v28q0 36-30 44v22h-14v-22q-30-8-30-44z" fill={OBJECT_COLORS.gold} />
      <Rect x={146} y={166} width={60} height={28} rx={7} fill={OBJECT_COLORS.forest} />
      <Path d="M164 180h24" {...ROUND_LINE} stroke={OBJECT_COLORS.lime} strokeWidth={5} />
      <Path d="M176 90l5 11 12 1-9 8 3 12-11-6-11 6 3-12-9-8 12-1z" fill={OBJECT_COLORS.paper} />
      <Path
        d="M118 54l7 9M176 36v13M232 52l-7 10"
        {...ROUND_LINE}
        stroke={sceneColors.flag}
        strokeWidth={4}
      />
    </G>
  );
}

export function FriendsSubject(): ReactNode {
  const { sceneColors } = useTheme();
  const golfers = [
    { x: 108, y: 156, capColor: '#D97712' },
    { x: 244, y: 156, capColor: '#1D5FA8' },
    { x: 176, y: 166, capColor: sceneColors.flag },
  ];
  return (
    <G>
      {golfers.map(({ x, y, capColor }) => (
        <G key={x} transform={`translate(${x} ${y})`}>
          <Ellipse cy={31} rx={28} ry={5} fill={OBJECT_COLORS.shadow} />
          <Circle r={31} fill={sceneColors.ball} />
          <Path d="M-30-11a31 28 0 0 1 60 0h9a3.5 3.5 0 0 1 0 7h-69z" fill={capColor} />
          <Path
            d="M-10 4v3M10 4v3M-9 15q9 8 18 0"
            {...ROUND_LINE}
            stroke={sceneColors.ink}
            strokeWidth={3.2}
          />
        </G>
      ))}
    </G>
  );
}

export function CameraSubject(): ReactNode {
  const { sceneColors } = useTheme();
  return (
    <G>
      <Ellipse cx={176} cy={206} rx={48} ry={6} fill={OBJECT_COLORS.shadow} />
      <Path
        d="M176 156v50M176 168l-30 36M176 168l30 36"
        {...ROUND_LINE}
        stroke={sceneColors.ink}
        strokeWidth={5}
      />
      <Rect
        x={142}
        y={42}
        width={68}
        height={120}
        rx={14}
        fill={OBJECT_COLORS.paper}
        stroke={sceneColors.ink}
        strokeWidth={5}
      />
      <Path
        d="M153 70v-9h9M199 70v-9h-9M153 124v9h9M199 124v9h-9"
        {...ROUND_LINE}
        stroke="#4E9F52"
        strokeWidth={2.5}
      />
      <Circle cx={178} cy={76} r={5.5} fill={OBJECT_COLORS.forest} />
      <Path
        d="M174 85l-8 17 4 12-3 13M174 86l4 18 14 22"
        {...ROUND_LINE}
        stroke={OBJECT_COLORS.forest}
        strokeWidth={3.5}
      />
      <Circle cx={176} cy={146} r={6} fill={sceneColors.flag} />
    </G>
  );
}
