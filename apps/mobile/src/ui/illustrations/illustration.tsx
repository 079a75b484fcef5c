import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme.ts';
import { RADIUS } from '../tokens.ts';
import { useIsShortWindow } from '../use-is-short-window.ts';
import { PineTree } from './drawing.tsx';
import { BunkerSubject, CloudsSubject, EnvelopeSubject, GateSubject } from './status-subjects.tsx';
import {
  CameraSubject,
  ChartSubject,
  FriendsSubject,
  GreenSubject,
  PracticeSubject,
  ScorecardSubject,
  TrophySubject,
} from './subjects.tsx';

const SUBJECTS = {
  green: GreenSubject,
  practice: PracticeSubject,
  scorecard: ScorecardSubject,
  chart: ChartSubject,
  trophy: TrophySubject,
  friends: FriendsSubject,
  camera: CameraSubject,
  bunker: BunkerSubject,
  clouds: CloudsSubject,
  gate: GateSubject,
  envelope: EnvelopeSubject,
};

export type IllustrationName = keyof typeof SUBJECTS;

/** A course landscape with the subject `name`, as wide as its parent. `style` replaces its size and corners. */
export function Illustration({ name, style }: { name: IllustrationName; style?: ViewStyle }): ReactNode {
  const { sceneColors } = useTheme();
  const aspectRatio = useIsShortWindow() ? 353 / 186 : 353 / 230;
  const Subject = SUBJECTS[name];
  return (
    <View
      aria-hidden
      style={[{ overflow: 'hidden' }, style ?? { width: '100%', aspectRatio, borderRadius: RADIUS.hero }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 353 230" preserveAspectRatio="xMidYMid slice">
        <Rect width={353} height={230} fill={sceneColors.sky} />
        <Circle cx={284} cy={62} r={28} fill={sceneColors.sun} />
        <Path d="M0 140q70-56 160-22t193-16v128H0" fill={sceneColors.farHill} />
        <PineTree x={30} y={122} />
        <PineTree x={56} y={112} scale={1.25} />
        <PineTree x={322} y={118} />
        <Path d="M0 176q110-50 210-22t143 4v72H0" fill={sceneColors.fairway} />
        <Path d="M0 216q140-22 353 4v10H0" fill={sceneColors.rough} />
        <Subject />
      </Svg>
    </View>
  );
}
