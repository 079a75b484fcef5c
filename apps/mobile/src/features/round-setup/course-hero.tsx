import { computeTotalDistance, computeTotalPar } from '@golf/domain/courses';
import { convertDistance, formatDistance, getItemAt } from '@golf/domain/primitives';
import { describePlayOrder, getPlayerTeeSet } from '@golf/domain/rounds';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';

import {
  Card,
  ColorSchemeContext,
  Column,
  IconButton,
  Row,
  Text,
  useIsShortWindow,
  useTheme,
} from '../../ui/index.ts';
import { HoleLengthChart } from '../courses/hole-length-chart.tsx';
import { useProfile } from '../profile/use-profile.ts';
import type { OwnRound } from '../rounds/use-round.ts';

/** The course of a draft `round`, as `player` will play it. */
export function CourseHero({
  round,
  player,
  onChangeCourse,
}: OwnRound & { onChangeCourse(): void }): ReactNode {
  const { colors } = useTheme();
  const maxBarHeight = useIsShortWindow() ? 24 : 44;
  const { distanceUnit } = useProfile();
  const { course, playOrder } = round;
  const { holes, rating } = getPlayerTeeSet(round, player);
  const playedHoles = playOrder.map((holeNumber) => getItemAt(holes, holeNumber - 1));
  const distance = computeTotalDistance(playedHoles);
  const facts = [
    `Par ${computeTotalPar(playedHoles)}`,
    distance && formatDistance(convertDistance(distance, course.distanceUnit, 'yards'), distanceUnit),
    rating && `${rating.courseRating.toFixed(1)}/${rating.slopeRating}`,
  ];
  return (
    <Card variant="hero" gap={2} style={{ paddingBottom: 12 }}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="overline" color="accent">
            {describePlayOrder(playOrder)}
          </Text>
          <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.2}>
            {course.name}
          </Text>
        </Column>
        <IconButton variant="onHero" icon={ChevronDown} label="Change course" onPress={onChangeCourse} />
      </Row>
      <Text variant="caption" color="onHeroMuted">
        {facts.filter(Boolean).join(' · ')}
      </Text>
      <ColorSchemeContext value="dark">
        <HoleLengthChart
          holes={holes}
          maxBarHeight={maxBarHeight}
          color={colors.accent}
          playOrder={playOrder}
        />
      </ColorSchemeContext>
    </Card>
  );
}
