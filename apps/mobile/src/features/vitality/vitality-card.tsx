import { getCoachLine } from '@golf/domain/coach-voice';
import { CATEGORIES, CATEGORY_LABELS } from '@golf/domain/skills';
import { VITALITY_ROUND_CAP } from '@golf/domain/vitality';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  Badge,
  Card,
  CATEGORY_COLORS,
  CategoryIcon,
  Column,
  Icon,
  ProgressBar,
  Row,
  Text,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { describeVitality } from './describe-vitality.ts';
import { useVitality } from './use-vitality.ts';

/** The six Vitality bars. Pressing the card opens their charts. */
export function VitalityCard(): ReactNode {
  const vitality = useVitality();
  const { coachStyle } = useProfile();
  const fadingCategory = CATEGORIES.find((category) => vitality[category].isFading);
  return (
    <Card
      gap={10}
      onPress={() => router.navigate(`/progress?section=vitality&category=${fadingCategory ?? 'putting'}`)}
    >
      <Row justify="space-between" canWrap gap={6}>
        <Text variant="subheading">Skill Vitality</Text>
        {fadingCategory ? (
          <Badge tone="warning" icon={TrendingDown} label={describeVitality(vitality)} />
        ) : (
          <Icon icon={ChevronRight} size={18} color="textMuted" />
        )}
      </Row>
      {CATEGORIES.map((category) => (
        <Row key={category} gap={8}>
          <CategoryIcon category={category} />
          <Text variant="captionStrong" style={styles.label}>
            {CATEGORY_LABELS[category]}
          </Text>
          <Column flex={1}>
            <ProgressBar
              label={`${CATEGORY_LABELS[category]} Vitality`}
              fraction={vitality[category].value / 100}
              color={CATEGORY_COLORS[category]}
              markerFraction={VITALITY_ROUND_CAP / 100}
            />
          </Column>
          <Text variant="bodyStrong" align="right" isTabular maxFontSizeMultiplier={1.2} style={styles.value}>
            {vitality[category].value}
          </Text>
        </Row>
      ))}
      {fadingCategory && (
        <Text variant="caption" color="textMuted">
          {getCoachLine(coachStyle, 'fading', fadingCategory)}
        </Text>
      )}
      {CATEGORIES.every((category) => vitality[category].value === 0) && (
        <Text variant="caption" color="textMuted">
          Vitality shows how well you keep each skill up. A round adds 5 to every bar, and each drill adds up
          to 3 to its own.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { width: 136, flexShrink: 0 },
  value: { minWidth: 40, flexShrink: 0 },
});
