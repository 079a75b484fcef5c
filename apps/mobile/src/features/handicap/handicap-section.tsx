import type { DifferentialEntry } from '@golf/domain/handicap';
import { formatCount } from '@golf/domain/primitives';
import { computeRoundScore } from '@golf/domain/stats';
import { parseISO } from 'date-fns/parseISO';
import { uniq } from 'es-toolkit/array/uniq';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { Button, Column, Icon, ListCard, ListRow, Notice, Row, SectionHeader, Text } from '../../ui/index.ts';
import { formatPastDate } from '../progress/format-past-date.ts';
import { TitledCard } from '../progress/titled-card.tsx';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { DifferentialSheet, formatDifferential } from './differential-sheet.tsx';
import { computeHandicapData } from './handicap-data.ts';
import { HandicapHero } from './handicap-hero.tsx';
import { OutlookCard } from './outlook-card.tsx';

interface DifferentialRowProps {
  entry: DifferentialEntry;
  isCounting: boolean;
  now: Date;
  onPress(): void;
}

function DifferentialRow({ entry, isCounting, now, onPress }: DifferentialRowProps): ReactNode {
  const rounds = entry.ratedRounds.map((ratedRound) => ratedRound.finishedRound);
  const courseNames = uniq(rounds.map(({ round }) => round.course.name));
  const scores = rounds.map((round) => computeRoundScore(round).strokes).join(' and ');
  return (
    <ListRow
      title={courseNames.join(' and ')}
      subtitle={`${formatPastDate(parseISO(entry.playedOn), now)} · ${rounds.length === 1 ? 'Score' : 'Nines of'} ${scores}`}
      trailing={
        <Column align="flex-end">
          <Text variant="subheading" color={isCounting ? 'text' : 'textMuted'}>
            {formatDifferential(entry.scoreDifferential)}
          </Text>
          {isCounting && (
            <Row gap={2}>
              <Icon icon={Check} size={12} color="positive" />
              <Text variant="micro" color="positive">
                Counts
              </Text>
            </Row>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}

/** The content of the Handicap screen, and of the Progress tab's section. */
export function HandicapSection(): ReactNode {
  const finishedRounds = useFinishedRounds();
  const now = useNow();
  const data = useMemo(() => computeHandicapData(finishedRounds), [finishedRounds]);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const { handicapIndex, recentEntries, countingEntries, unpairedNine, unratedRoundCount } = data;
  const openEntry = recentEntries.find(({ id }) => id === openEntryId);
  return (
    <>
      <HandicapHero data={data} />
      <OutlookCard data={data} now={now} />
      <Button
        variant={handicapIndex === null ? 'primary' : 'secondary'}
        icon={Plus}
        label="Add a past round"
        onPress={() => router.push('/past-round')}
      />
      {unpairedNine && (
        <Notice
          message={`Your nine at ${unpairedNine.finishedRound.round.course.name} counts once you play a second nine.`}
        />
      )}
      {unratedRoundCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(unratedRoundCount, 'round is', 'rounds are')} left out because the tees had no rating and slope.`}
        />
      )}
      {recentEntries.length > 0 && (
        <>
          <Column gap={2}>
            <SectionHeader title="Score differentials" />
            <Text variant="caption" color="textMuted">
              The handicap that you played to in each round, allowing for how hard the course is.
              {recentEntries.some((entry) => entry.scoreDifferential < 0) &&
                ' Below zero is a plus handicap.'}
            </Text>
          </Column>
          <ListCard>
            {recentEntries.map((entry) => (
              <DifferentialRow
                key={entry.id}
                entry={entry}
                isCounting={countingEntries.includes(entry)}
                now={now}
                onPress={() => setOpenEntryId(entry.id)}
              />
            ))}
          </ListCard>
        </>
      )}
      <TitledCard
        title="Not an official handicap"
        caption="This estimate follows the World Handicap System’s method, but you can’t use it in competitions. An official index can differ: it treats nines differently, limits how fast it can rise, and adjusts for playing conditions and exceptional scores. Scrambles never count."
      />
      {openEntry && <DifferentialSheet entry={openEntry} data={data} onClose={() => setOpenEntryId(null)} />}
    </>
  );
}
