import {
  computeMaxGrossScore,
  RECENT_DIFFERENTIAL_COUNT,
  type NextRoundOutlook,
} from '@golf/domain/handicap';
import { formatHandicapIndex } from '@golf/domain/profile';
import { parseISO } from 'date-fns/parseISO';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Column, Divider, IconTile, ListRow } from '../../ui/index.ts';
import { formatPastDate } from '../progress/format-past-date.ts';
import { TitledCard } from '../progress/titled-card.tsx';
import { DifferentialChart } from './differential-chart.tsx';
import { formatDifferential } from './differential-sheet.tsx';
import type { HandicapData } from './handicap-data.ts';

interface RowText {
  title: string;
  subtitle?: string;
}

function describeExpiry(
  { expiringEntry, maxHandicapIndex }: NextRoundOutlook,
  handicapIndex: number,
  now: Date,
): RowText {
  const title = expiringEntry
    ? `${formatDifferential(expiringEntry.scoreDifferential)} from ${formatPastDate(parseISO(expiringEntry.playedOn), now)} drops out next`
    : `Nothing drops out until round ${RECENT_DIFFERENTIAL_COUNT + 1}`;
  const subtitle =
    maxHandicapIndex > handicapIndex
      ? `Your next round could raise your estimate to ${formatHandicapIndex(maxHandicapIndex)} at most.`
      : 'Your next round can’t raise your estimate.';
  return { title, subtitle };
}

/** Converts the differential to strokes on the tees of the latest 18-hole round. */
function describeTarget(
  { maxCountingDifferential }: NextRoundOutlook,
  { recentEntries }: HandicapData,
): RowText {
  const title = `${formatDifferential(maxCountingDifferential)} or lower will count`;
  const ratedRound = recentEntries.find(({ ratedRounds }) => ratedRounds.length === 1)?.ratedRounds[0];
  if (!ratedRound) return { title };
  const { round, teeSet } = ratedRound.finishedRound;
  const strokes = computeMaxGrossScore(maxCountingDifferential, ratedRound);
  return { title, subtitle: `That’s ${strokes} or better at ${round.course.name} (${teeSet.name}).` };
}

/** The latest differentials, and what the next round can change. Hidden until an estimate exists. */
export function OutlookCard({ data, now }: { data: HandicapData; now: Date }): ReactNode {
  const { outlook, handicapIndex } = data;
  if (!outlook || handicapIndex === null) return null;
  return (
    <TitledCard
      title="The rounds that count"
      caption="Each bar is the handicap that you played to in one round. Lower is better."
    >
      <DifferentialChart {...data} />
      <Column style={{ marginTop: 4, marginBottom: -8 }}>
        <Divider />
        <ListRow
          leading={<IconTile icon={Hourglass} size={36} />}
          {...describeExpiry(outlook, handicapIndex, now)}
        />
        <Divider />
        <ListRow leading={<IconTile icon={Target} size={36} />} {...describeTarget(outlook, data)} />
      </Column>
    </TitledCard>
  );
}
