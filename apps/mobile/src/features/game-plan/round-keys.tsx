import { formatCount } from '@golf/domain/primitives';
import type { Category } from '@golf/domain/skills';
import { describeRoundKey, type GamePlan, type HolePlan, type RoundKey } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, CategoryPicture, CoachAvatar, Column, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleBars } from './hole-bars.tsx';

/** The subject of each key that rests on one figure, and so has a picture instead of a chart. */
const PICTURE_CATEGORIES: Partial<Record<RoundKey['kind'], Category>> = {
  penalties: 'courseManagement',
  bigNumbers: 'shortGame',
  threePutts: 'putting',
  slowStart: 'teeShots',
  weakFinish: 'mentalGame',
  middleOfGreen: 'approach',
};

function MissSplit({ leftPercent }: { leftPercent: number }): ReactNode {
  const { colors } = useTheme();
  const sides = [
    { side: 'left', percent: leftPercent },
    { side: 'right', percent: 100 - leftPercent },
  ];
  return (
    <Column aria-hidden gap={4}>
      <Row gap={3}>
        {sides.map(({ side, percent }) => (
          <View
            key={side}
            style={{
              flex: percent,
              height: 14,
              borderRadius: 5,
              backgroundColor: percent > 50 ? colors.danger : colors.border,
            }}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {sides.map(({ side, percent }) => (
          <Text key={side} variant="micro" color={percent > 50 ? 'danger' : 'textMuted'}>
            {percent}% {side}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

function KeyChart({ roundKey, holes }: { roundKey: RoundKey; holes: HolePlan[] }): ReactNode {
  const { kind, value, holeNumbers } = roundKey;
  if (kind === 'missLeft' || kind === 'missRight')
    return <MissSplit leftPercent={kind === 'missLeft' ? value : 100 - value} />;
  if (kind !== 'hardHoles' && kind !== 'scoringHoles') return null;
  const keyColor = kind === 'hardHoles' ? 'danger' : 'positive';
  return (
    <HoleBars
      minRange={0.5}
      bars={holes.map(({ holeNumber, expectedStrokes, par }) => ({
        holeNumber,
        value: expectedStrokes - par,
        color: holeNumbers.includes(holeNumber) ? keyColor : 'border',
      }))}
    />
  );
}

export function RoundKeys({ keys, holes, recentRoundCount }: GamePlan): ReactNode {
  const { coachStyle } = useProfile();
  const source =
    recentRoundCount > 0 ? `From ${formatCount(recentRoundCount, 'recent round')}.` : 'From the course card.';
  return (
    <>
      <Row style={{ marginTop: 10 }}>
        <CoachAvatar coachStyle={coachStyle} size={40} />
        <Column flex={1}>
          <Text role="heading" variant="subheading">
            Three keys for the round
          </Text>
          <Text variant="caption" color="textMuted">
            {source} AI may be wrong.
          </Text>
        </Column>
      </Row>
      {keys.map((roundKey) => {
        const { title, text } = describeRoundKey(roundKey, coachStyle);
        const category = PICTURE_CATEGORIES[roundKey.kind];
        return (
          <Card key={roundKey.kind}>
            <Row gap={12}>
              <Column flex={1} gap={2}>
                <Text variant="subheading">{title}</Text>
                <Text variant="caption" color="textMuted">
                  {text}
                </Text>
              </Column>
              {category && (
                <CategoryPicture
                  category={category}
                  style={{ width: 88, height: 76, borderRadius: RADIUS.control }}
                />
              )}
            </Row>
            <KeyChart roundKey={roundKey} holes={holes} />
          </Card>
        );
      })}
    </>
  );
}
