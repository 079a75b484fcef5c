import { computeTotalDistance, computeTotalPar, type TeeHole } from '@golf/domain/courses';
import { convertDistance, formatDistance, getItemAt } from '@golf/domain/primitives';
import { describePlayOrder, getPlayerTeeSet } from '@golf/domain/rounds';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Column, Icon, IconButton, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import type { OwnRound } from '../rounds/use-round.ts';

const MAX_BAR_HEIGHT = 44;

/** Draws each of `holes` as a bar of its length. Those of `playOrder` are highlighted, with a flag on the first. */
function HoleLengthChart({ holes, playOrder }: { holes: TeeHole[]; playOrder: number[] }): ReactNode {
  const { colors } = useTheme();
  const hasDistances = computeTotalDistance(holes) !== null;
  const lengths = holes.map(({ par, distance }) => (hasDistances && distance ? distance : par - 2));
  return (
    <Row aria-hidden gap={0} align="flex-end" style={{ height: MAX_BAR_HEIGHT + 34 }}>
      {lengths.map((length, index) => (
        <Column key={index} flex={1} align="center" gap={2}>
          {playOrder[0] === index + 1 && <Icon icon={Flag} size={13} color="onHero" />}
          <View
            style={{
              width: '60%',
              height: (MAX_BAR_HEIGHT * length) / Math.max(...lengths),
              borderRadius: RADIUS.small,
              backgroundColor: playOrder.includes(index + 1) ? colors.accent : colors.heroControl,
            }}
          />
          <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1} style={{ fontSize: 9 }}>
            {index + 1}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The course of a draft `round`, as `player` will play it. */
export function CourseHero({
  round,
  player,
  onChangeCourse,
}: OwnRound & { onChangeCourse(): void }): ReactNode {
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
      <HoleLengthChart holes={holes} playOrder={playOrder} />
    </Card>
  );
}
