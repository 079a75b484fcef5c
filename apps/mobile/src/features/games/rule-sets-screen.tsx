import { CUSTOM_BASE_NAMES, type RuleSet } from '@golf/domain/formats';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, Card, Column, EmptyState, Icon, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { BasePicture } from './format-picture.tsx';
import { PointsBadge } from './points-badge.tsx';
import { useRuleSets } from './use-rule-sets.ts';

function RuleSetCard({ ruleSet: { id, name, base, items } }: { ruleSet: RuleSet }): ReactNode {
  return (
    <Card style={{ padding: 12 }} onPress={() => router.push(`/formats/${id}`)}>
      <Row gap={12}>
        <BasePicture base={base} />
        <Column flex={1}>
          <Text variant="heading" maxFontSizeMultiplier={1.15}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {CUSTOM_BASE_NAMES[base]}
          </Text>
        </Column>
        <Icon icon={ChevronRight} size={18} color="textMuted" />
      </Row>
      <Row canWrap gap={8}>
        {items.map(({ label, points }) => (
          <Row key={label} gap={8} style={{ minWidth: '48%', maxWidth: '100%' }}>
            <PointsBadge points={points} />
            <Text variant="bodyStrong">{label}</Text>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

export function RuleSetsScreen(): ReactNode {
  const ruleSets = useRuleSets();
  return (
    <Screen
      header={<ScreenHeader title="Custom formats" />}
      footer={<Button icon={Plus} label="New format" onPress={() => router.push('/formats/new')} />}
    >
      {ruleSets.length === 0 ? (
        <EmptyState
          illustration="trophy"
          title="Your group, your rules"
          message="Save the awards and penalties you play for, like greenies and three-putts, and add them to any round."
        />
      ) : (
        ruleSets.map((ruleSet) => <RuleSetCard key={ruleSet.id} ruleSet={ruleSet} />)
      )}
    </Screen>
  );
}
