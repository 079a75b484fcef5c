import { DRILLS } from '@golf/domain/drills';
import { RULES_QUESTIONS, type RulesTopic } from '@golf/domain/rules';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row, Text } from '../../ui/index.ts';
import { TopicIllustration } from '../rules/illustrations/topic-illustration.tsx';

const LINKS: { title: string; caption: string; illustration: RulesTopic; path: string }[] = [
  { title: 'Loops', caption: 'From a first nine to breaking 80', illustration: 'greens', path: '/loops' },
  {
    title: 'Drill library',
    caption: `${DRILLS.length} drills, each with a score to beat`,
    illustration: 'equipment',
    path: '/drills',
  },
  {
    title: 'Rules Range',
    caption: `${RULES_QUESTIONS.length} situations. You make the call.`,
    illustration: 'penaltyAreas',
    path: '/rules',
  },
  {
    title: 'Pain points',
    caption: 'Tell your coach which shots go wrong',
    illustration: 'bunkers',
    path: '/pain-points',
  },
];

export function PracticeLinks(): ReactNode {
  return (
    <Row canWrap gap={12} align="stretch">
      {LINKS.map(({ title, caption, illustration, path }) => (
        <Card key={path} gap={0} style={styles.tile} onPress={() => router.push(path)}>
          <TopicIllustration topic={illustration} style={styles.picture} />
          <Column style={styles.details}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.25}>
              {title}
            </Text>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.25}>
              {caption}
            </Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '45%', flexGrow: 1, padding: 0 },
  picture: { height: 84 },
  details: { padding: 12 },
});
