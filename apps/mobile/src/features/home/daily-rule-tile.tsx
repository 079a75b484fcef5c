import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS } from '../../ui/index.ts';
import { getDailyStatus } from '../rules/daily-rule-card.tsx';
import { TopicIllustration } from '../rules/illustrations/topic-illustration.tsx';
import { StreakBadge } from '../rules/streak-badge.tsx';
import { useDailyRule } from '../rules/use-daily-rule.ts';
import { HomeTile } from './home-tile.tsx';

export function DailyRuleTile(): ReactNode {
  const styles = useStyles();
  const { question, answer, streak } = useDailyRule();
  const caption = answer ? getDailyStatus(answer).label : question.scenario;
  const picture = (
    <>
      <TopicIllustration topic={question.topic} style={styles.illustration} />
      {streak > 0 && (
        <View style={styles.streak}>
          <StreakBadge streak={streak} />
        </View>
      )}
    </>
  );
  return (
    <HomeTile
      overline="Daily rule"
      title={question.title}
      caption={caption}
      picture={picture}
      onPress={() => router.push('/rules/daily')}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { flex: 1 },
  streak: {
    position: 'absolute',
    top: 8,
    right: 8,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));
