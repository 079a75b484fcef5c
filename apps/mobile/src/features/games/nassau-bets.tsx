import { buildGameCard, computeNassauBets, describeBet } from '@golf/domain/formats';
import type { GameOfFormat, Round } from '@golf/domain/rounds';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { Badge, Icon, ListCard, Row, Text } from '../../ui/index.ts';

export function NassauBets({ round, game }: { round: Round; game: GameOfFormat<'nassau'> }): ReactNode {
  const card = buildGameCard(round, game);
  return (
    <ListCard>
      {computeNassauBets(card, game).map((bet) => (
        <Row
          key={`${bet.startIndex}-${bet.endIndex}`}
          accessible
          justify="space-between"
          canWrap
          gap={6}
          style={{ paddingVertical: 9 }}
        >
          <Row gap={6}>
            {bet.isPress && <Icon icon={Zap} size={15} color="textMuted" />}
            <Text variant={bet.isPress ? 'body' : 'bodyStrong'}>{bet.name}</Text>
          </Row>
          <Badge tone={bet.isDecided ? 'positive' : 'neutral'} label={describeBet(card, bet)} />
        </Row>
      ))}
    </ListCard>
  );
}
