import { describeRuleItem } from '@golf/domain/formats';
import type { RuleItem } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Column, Row, Text } from '../../ui/index.ts';
import { PointsBadge } from './points-badge.tsx';

export function RuleItemSummary({ item }: { item: RuleItem }): ReactNode {
  return (
    <Column gap={4}>
      <Row gap={8}>
        <PointsBadge points={item.points} />
        <Text variant="bodyStrong">{item.label}</Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {describeRuleItem(item)}
      </Text>
    </Column>
  );
}
