import { HEAD_TO_HEAD_ROUND_COUNT, type HeadToHeadResult } from '@golf/domain/formats';
import type { Friend } from '@golf/domain/friends';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';

import { Badge, Card, Column, IconButton, Row, Text, useTheme } from '../../ui/index.ts';
import { Avatar } from '../rounds/player-avatar.tsx';

const RECENT_RESULT_COUNT = 5;
const RESULT_BADGES = {
  won: { label: 'W', tone: 'accent' },
  tied: { label: 'T', tone: 'neutral' },
  lost: { label: 'L', tone: 'error' },
} as const;

function describeRecord(winCount: number, lossCount: number, roundCount: number): string {
  if (roundCount === 0) return 'No rounds together yet';
  const score = `${winCount}–${lossCount}${roundCount === HEAD_TO_HEAD_ROUND_COUNT ? ` over the last ${roundCount} rounds` : ''}`;
  if (winCount === lossCount) return `All square, ${score}`;
  return `You ${winCount > lossCount ? 'lead' : 'trail'} ${score}`;
}

interface FriendCardProps {
  friend: Friend;
  colorIndex: number;
  /** Oldest first. */
  results: HeadToHeadResult[];
  onRemove(): void;
}

/** A friend, with the golfer's record against them. */
export function FriendCard({ friend, colorIndex, results, onRemove }: FriendCardProps): ReactNode {
  const { colors } = useTheme();
  const recentResults = results.slice(-RECENT_RESULT_COUNT);
  const countResults = (kind: HeadToHeadResult): number => results.filter((result) => result === kind).length;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={friend.name} colorIndex={colorIndex} size={52} />
        <Column flex={1}>
          <Text variant="subheading">{friend.name}</Text>
          <Text variant="caption" color="textMuted">
            {describeRecord(countResults('won'), countResults('lost'), results.length)}
          </Text>
        </Column>
        <IconButton variant="secondary" icon={UserMinus} label={`Remove ${friend.name}`} onPress={onRemove} />
      </Row>
      {results.length > 0 && (
        <>
          <Row gap={0} align="stretch" style={{ height: 8, borderRadius: 4, overflow: 'hidden' }}>
            <Column flex={countResults('won')} style={{ backgroundColor: colors.positive }} />
            <Column flex={countResults('tied')} style={{ backgroundColor: colors.border }} />
            <Column flex={countResults('lost')} style={{ backgroundColor: colors.underPar }} />
          </Row>
          <Row
            accessible
            role="img"
            aria-label={`Latest net results: ${recentResults.join(', ')}`}
            canWrap
            gap={4}
          >
            <Text variant="caption" color="textMuted" style={{ flexGrow: 1 }}>
              Latest net results
            </Text>
            {recentResults.map((result, index) => (
              <Badge key={index} {...RESULT_BADGES[result]} />
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}
