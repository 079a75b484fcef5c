import { getItemAt } from '@golf/domain/primitives';
import { getPlayerHoles, type Player, type Round } from '@golf/domain/rounds';
import { describeCardHole } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Card, CoachAvatar, Column, Row, Text, useTheme } from '../../ui/index.ts';
import { useCourseLayout } from '../hole-layout/use-course-layout.ts';
import { FittedHoleMap } from '../hole-map/fitted-hole-map.tsx';
import { useProfile } from '../profile/use-profile.ts';

/** The first hole of the round, shown while the server generates the plan. */
export function PlanningCard({ round, player }: { round: Round; player: Player }): ReactNode {
  const { colors } = useTheme();
  const { coachStyle } = useProfile();
  const holes = getPlayerHoles(round, player);
  const firstHole = describeCardHole(getItemAt(holes, 0), useCourseLayout(round.courseCardId));
  return (
    <Card variant="hero" gap={0} style={{ flexGrow: 1, padding: 0 }}>
      <Row gap={12} style={{ padding: 18 }}>
        <CoachAvatar coachStyle={coachStyle} size={44} />
        <Column flex={1}>
          <Text role="heading" variant="subheading" color="onHero">
            Planning your round
          </Text>
          <Text variant="caption" color="onHeroMuted">
            Comparing clubs and lines on all {holes.length} holes.
          </Text>
        </Column>
        <ActivityIndicator aria-label="Planning your round" color={colors.accent} />
      </Row>
      <FittedHoleMap
        hole={firstHole}
        insetTop={18}
        insetBottom={14}
        style={{ flexGrow: 1, minHeight: 220 }}
      />
    </Card>
  );
}
