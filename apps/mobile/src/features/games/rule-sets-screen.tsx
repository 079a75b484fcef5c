import { CUSTOM_BASE_NAMES, type RuleSet } from '@golf/domain/formats';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, Card, Column, EmptyState, Icon, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { BasePicture } from './format-picture.tsx';
import { RuleItemSummary } from './rule-item-summary.tsx';
import { useRuleSets } from './use-rule-sets.ts';
import { useTileStyle } from './use-tile-style.ts';

function RuleSetCard({ ruleSet: { id, name, base, items } }: { ruleSet: RuleSet }): ReactNode {
  const tileStyle = useTileStyle();
  return (
    <Card style={{ padding: 0 }} gap={0} onPress={() => router.push(`/formats/${id}`)}>
      <Card variant="tint" style={{ borderRadius: 0, padding: 14 }}>
        <Row gap={12}>
          <BasePicture base={base} />
          <Column flex={1}>
            <Text variant="overline" color="primary" maxFontSizeMultiplier={1.15}>
              {CUSTOM_BASE_NAMES[base]}
            </Text>
            <Text variant="heading" maxFontSizeMultiplier={1.15}>
              {name}
            </Text>
          </Column>
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        </Row>
      </Card>
      <Row canWrap gap={14} align="flex-start" style={{ padding: 14 }}>
        {items.map((item) => (
          <Column key={item.label} style={tileStyle}>
            <RuleItemSummary item={item} />
          </Column>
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
      {ruleSets.map((ruleSet) => (
        <RuleSetCard key={ruleSet.id} ruleSet={ruleSet} />
      ))}
      {ruleSets.length === 0 ? (
        <EmptyState
          illustration="trophy"
          title="Your group, your rules"
          message="Save the awards and penalties you play for, like greenies and three-putts, and add them to any round."
        />
      ) : (
        <Text variant="caption" color="textMuted" align="center">
          To play one, start a round and add a Custom game.
        </Text>
      )}
    </Screen>
  );
}
