import { addCalendarDays, formatDate } from '@golf/domain/primitives';
import { computeLongestRulesStreak, type RulesAnswer } from '@golf/domain/rules';
import { range } from 'es-toolkit/math/range';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, Card, Column, createThemedStyles, Icon, Row, Text } from '../../ui/index.ts';
import { useDailyRule } from './use-daily-rule.ts';

const WEEK_DAY_OFFSETS = range(-6, 1);

function getStreakTitle(answer: RulesAnswer | null, streak: number): string {
  if (streak > 0) return `${streak}-day streak`;
  return answer ? 'Streak reset' : 'Start a streak';
}

function describeNextStep(answer: RulesAnswer | null, streak: number): string {
  if (answer)
    return answer.isCorrect ? 'A new question arrives tomorrow.' : 'Tomorrow’s rule starts a new one.';
  return streak > 0
    ? 'Get today’s rule right to keep it going.'
    : 'One question a day, the same for everyone.';
}

function describeOutcome(answer: RulesAnswer | undefined): string {
  if (!answer) return 'not answered';
  return answer.isCorrect ? 'right' : 'wrong';
}

function DayMark({
  date,
  answer,
  isToday,
}: {
  date: string;
  answer?: RulesAnswer;
  isToday: boolean;
}): ReactNode {
  const styles = useStyles();
  const dateLabel = formatDate(date, 'longWithWeekday');
  return (
    <Column
      accessible
      role="img"
      aria-label={`${dateLabel}: ${describeOutcome(answer)}`}
      align="center"
      gap={5}
    >
      <View style={[styles.mark, isToday && styles.todayMark, answer?.isCorrect && styles.correctMark]}>
        {answer && (
          <Icon
            icon={answer.isCorrect ? Check : X}
            size={17}
            color={answer.isCorrect ? 'onAccent' : 'onHero'}
          />
        )}
      </View>
      <Text variant="micro" color={isToday ? 'accent' : 'onHeroMuted'}>
        {dateLabel.charAt(0)}
      </Text>
    </Column>
  );
}

/** The current and longest streaks, over the last seven days' results. */
export function StreakCard(): ReactNode {
  const { today, answer, answersByDate, streak } = useDailyRule();
  const longestStreak = useMemo(
    () => computeLongestRulesStreak([...answersByDate.values()]),
    [answersByDate],
  );
  const dates = WEEK_DAY_OFFSETS.map((dayOffset) => addCalendarDays(today, dayOffset));
  return (
    <Card variant="hero" gap={14}>
      <Column gap={4}>
        <Row justify="space-between" canWrap>
          <Row gap={6}>
            <Icon icon={Flame} size={26} color={streak > 0 ? 'accent' : 'onHeroMuted'} />
            <Text role="heading" variant="title" color="onHero">
              {getStreakTitle(answer, streak)}
            </Text>
          </Row>
          {longestStreak > 0 && <Badge tone="onHero" icon={Trophy} label={`Best ${longestStreak}`} />}
        </Row>
        <Text variant="caption" color="onHeroMuted">
          {describeNextStep(answer, streak)}
        </Text>
      </Column>
      <Row justify="space-between" gap={0}>
        {dates.map((date) => (
          <DayMark key={date} date={date} answer={answersByDate.get(date)} isToday={date === today} />
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 34,
    height: 34,
    borderRadius: 17,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.heroControl,
  },
  todayMark: { borderWidth: 2, borderColor: colors.accent },
  correctMark: { backgroundColor: colors.accent },
}));
