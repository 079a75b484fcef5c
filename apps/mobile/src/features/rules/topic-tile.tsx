import { RULES_TOPIC_LABELS, type Mastery, type RulesTopic } from '@golf/domain/rules';
import Award from 'lucide-react-native/icons/award';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, IconTile, ProgressBar, Text } from '../../ui/index.ts';
import { TopicIllustration } from './illustrations/topic-illustration.tsx';

export function describeMastery({ masteredCount, questionCount }: Mastery): string {
  return `${masteredCount} of ${questionCount} mastered`;
}

interface TopicTileProps {
  topic: RulesTopic;
  mastery: Mastery;
  isLocked: boolean;
  onPress(): void;
}

export function TopicTile({ topic, mastery, isLocked, onPress }: TopicTileProps): ReactNode {
  const label = RULES_TOPIC_LABELS[topic];
  const fraction = mastery.masteredCount / mastery.questionCount;
  return (
    <Card
      gap={0}
      style={styles.tile}
      accessibilityLabel={`${label}, ${describeMastery(mastery)}${isLocked ? ', for members' : ''}`}
      onPress={onPress}
    >
      <TopicIllustration topic={topic} style={styles.picture} />
      <View style={styles.corner}>
        {isLocked && <IconTile icon={Lock} size={28} color="text" backgroundColor="surface" />}
        {!isLocked && fraction === 1 && (
          <IconTile icon={Award} size={30} color="accent" backgroundColor="hero" />
        )}
      </View>
      <Column gap={8} justify="space-between" style={styles.details}>
        <Column>
          <Text variant="bodyStrong" maxFontSizeMultiplier={1.25}>
            {label}
          </Text>
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.5}>
            {describeMastery(mastery)}
          </Text>
        </Column>
        <ProgressBar label={`${label} mastery`} fraction={fraction} height={6} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, padding: 0 },
  picture: { height: 100 },
  corner: { position: 'absolute', top: 10, right: 10 },
  details: { flexGrow: 1, padding: 12, paddingBottom: 14 },
});
