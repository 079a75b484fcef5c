import type { CoachStyle } from '@golf/domain/profile';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

const INK = '#10231A';
const lineProps = { fill: 'none', stroke: INK, strokeWidth: 2.2, strokeLinecap: 'round' } as const;

const DIMPLES = [
  { cx: 17, cy: 40 },
  { cx: 20, cy: 46 },
  { cx: 47, cy: 40 },
  { cx: 44, cy: 46 },
  { cx: 32, cy: 52 },
];

const APPEARANCES: Record<CoachStyle, { backgroundColor: string; capColor: string; face: ReactNode }> = {
  loose: {
    backgroundColor: '#FFE1A1',
    capColor: '#D97712',
    face: (
      <G>
        <Circle cx={26} cy={36} r={2.2} fill={INK} />
        <Path d="M35 36h6M25 43q7 7 14 0" {...lineProps} />
      </G>
    ),
  },
  analytical: {
    backgroundColor: '#BFDDFB',
    capColor: '#1D5FA8',
    face: (
      <G {...lineProps} strokeWidth={1.8}>
        <Circle cx={25.5} cy={36} r={4.8} />
        <Circle cx={38.5} cy={36} r={4.8} />
        <Circle cx={25.5} cy={36} r={0.8} fill={INK} />
        <Circle cx={38.5} cy={36} r={0.8} fill={INK} />
        <Path d="M30.5 36h3M28 46q4 1.5 8 0" />
      </G>
    ),
  },
  edgy: {
    backgroundColor: '#FFC9BD',
    capColor: '#222222',
    face: (
      <G>
        <Path d="M19 33h26v3q0 5-6 5t-6-5h-2q0 5-6 5t-6-5z" fill={INK} />
        <Path d="M28 47q6 1 10-3" {...lineProps} />
      </G>
    ),
  },
  encouraging: {
    backgroundColor: '#C9F158',
    capColor: '#14532D',
    face: (
      <G>
        <Path d="M23 36q3-4 6 0M35 36q3-4 6 0" {...lineProps} />
        <Path d="M26 42h12a6 6 0 0 1-12 0" fill={INK} />
      </G>
    ),
  },
};

/** The coach: a golf ball in a cap, with one look per coaching style. */
export function CoachAvatar({ coachStyle, size = 48 }: { coachStyle: CoachStyle; size?: number }): ReactNode {
  const { backgroundColor, capColor, face } = APPEARANCES[coachStyle];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle cx={32} cy={32} r={32} fill={backgroundColor} />
        <Circle cx={32} cy={35} r={20} fill="#FFFFFF" />
        {DIMPLES.map((center) => (
          <Circle key={center.cx} {...center} r={1.3} fill="#DFE3DA" />
        ))}
        <Path d="M13 28a19.5 17 0 0 1 38 0z" fill={capColor} />
        <Rect x={12} y={25} width={47} height={4.5} rx={2.2} fill={capColor} />
        {face}
      </Svg>
    </View>
  );
}
