import { describeRules } from '@golf/domain/formats';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Button, EmptyState, IconTile, ListCard, ListRow, Screen, ScreenHeader } from '../../ui/index.ts';
import { FORMAT_ICONS } from './format-icons.ts';
import { useRuleSets } from './use-rule-sets.ts';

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
        <ListCard>
          {ruleSets.map((ruleSet) => (
            <ListRow
              key={ruleSet.id}
              title={ruleSet.name}
              subtitle={describeRules(ruleSet)}
              leading={<IconTile icon={FORMAT_ICONS.custom} />}
              onPress={() => router.push(`/formats/${ruleSet.id}`)}
            />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
