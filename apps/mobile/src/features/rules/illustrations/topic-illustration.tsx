import type { RulesTopic } from '@golf/domain/rules';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../../ui/index.ts';
import {
  DroppingSubject,
  LieSubject,
  LooseObjectsSubject,
  LostBallSubject,
  MovedBallSubject,
} from './ball-subjects.tsx';
import {
  BunkersSubject,
  FreeReliefSubject,
  GreensSubject,
  PenaltyAreasSubject,
  TeeingSubject,
  UnplayableSubject,
} from './course-subjects.tsx';
import {
  EquipmentSubject,
  MatchPlaySubject,
  PartnersSubject,
  ScoringSubject,
  StrokeSubject,
} from './player-subjects.tsx';

/** Each subject is drawn on a 353 by 160 landscape, and stays recognizable in its central square. */
const SUBJECTS: Record<RulesTopic, () => ReactNode> = {
  equipment: EquipmentSubject,
  teeing: TeeingSubject,
  lostBall: LostBallSubject,
  lie: LieSubject,
  looseObjects: LooseObjectsSubject,
  movedBall: MovedBallSubject,
  stroke: StrokeSubject,
  freeRelief: FreeReliefSubject,
  penaltyAreas: PenaltyAreasSubject,
  unplayable: UnplayableSubject,
  dropping: DroppingSubject,
  bunkers: BunkersSubject,
  greens: GreensSubject,
  scoring: ScoringSubject,
  matchPlay: MatchPlaySubject,
  partners: PartnersSubject,
};

interface TopicIllustrationProps {
  topic: RulesTopic;
  /** Sets the size. The scene is cropped to fill it. */
  style: ViewStyle;
}

export const TopicIllustration = memo(function TopicIllustration({
  topic,
  style,
}: TopicIllustrationProps): ReactNode {
  const { colorScheme, sceneColors } = useTheme();
  const Subject = SUBJECTS[topic];
  return (
    <View aria-hidden style={[{ overflow: 'hidden' }, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 353 160" preserveAspectRatio="xMidYMid slice">
        <Rect width={353} height={160} fill={sceneColors.sky} />
        {/* A pale moon would read as a second ball. */}
        {colorScheme === 'light' && <Circle cx={290} cy={36} r={15} fill={sceneColors.sun} />}
        <Path d="M0 84q70-36 160-10t193-10v96H0" fill={sceneColors.farHill} />
        <Path
          d="M13 54l8 15h-4l7 14H2l7-14H5zM28 42l9 19h-4l7 18H16l7-18h-4zM330 50l8 15h-4l7 14h-22l7-14h-4z"
          fill={sceneColors.tree}
        />
        <Path d="M0 102q110-22 210-8t143 0v66H0" fill={sceneColors.fairway} />
        <Path d="M0 152q140-8 353 2v6H0" fill={sceneColors.rough} />
        <Subject />
      </Svg>
    </View>
  );
});
