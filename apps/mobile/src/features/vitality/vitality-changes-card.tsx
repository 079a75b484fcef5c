import { CATEGORY_LABELS } from '@golf/domain/skills';
import {
  computeVitalityChanges,
  VITALITY_PROTECTION_DAYS,
  VITALITY_ROUND_CAP,
  type VitalityChange,
} from '@golf/domain/vitality';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  CATEGORY_COLORS,
  CategoryIcon,
  Column,
  ProgressRing,
  Row,
  Text,
} from '../../ui/index.ts';
import { useVitalityHistory } from './use-vitality.ts';

function ChangeItem({ category, gain, value }: VitalityChange): ReactNode {
  return (
    <Row style={styles.item}>
      <ProgressRing
        label={`${CATEGORY_LABELS[category]} Vitality`}
        fraction={value / 100}
        color={CATEGORY_COLORS[category]}
        size={44}
      >
        <CategoryIcon category={category} />
      </ProgressRing>
      <Column flex={1}>
        <Row gap={6} align="baseline">
          <Text variant="subheading">{value}</Text>
          <Text variant="captionStrong" color={gain > 0 ? 'positive' : 'textMuted'}>
            {gain > 0 ? `+${gain}` : 'Held'}
          </Text>
        </Row>
        <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.15}>
          {CATEGORY_LABELS[category]}
        </Text>
      </Column>
    </Row>
  );
}

/** Shows what a round or some drills added. `eventIds` holds the round's id or the drill logs' ids. */
export function VitalityChangesCard({ eventIds }: { eventIds: readonly string[] }): ReactNode {
  const changes = computeVitalityChanges(useVitalityHistory(), eventIds);
  if (changes.length === 0) return null;
  return (
    <Card>
      <Row justify="space-between" canWrap>
        <Text role="heading" variant="subheading">
          Vitality
        </Text>
        <Badge tone="positive" icon={ShieldCheck} label={`${VITALITY_PROTECTION_DAYS}-day protection`} />
      </Row>
      <Row canWrap gap={12}>
        {changes.map((change) => (
          <ChangeItem key={change.category} {...change} />
        ))}
      </Row>
      {changes.some(({ gain, value }) => gain === 0 && value < 100) && (
        <Text variant="caption" color="textMuted">
          Rounds take you to {VITALITY_ROUND_CAP}. Drills go higher.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ item: { flexBasis: '45%', flexGrow: 1 } });
