import { computePlayerTotals, describeProgress } from '@golf/domain/rounds';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Table2 from 'lucide-react-native/icons/table-2';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';

import { Column, HeaderBar, IconButton, navigateBack, Text } from '../../ui/index.ts';
import { describeTees } from '../rounds/round-text.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import { useLiveRound } from './live-round-context.ts';

function ProgressLine(): ReactNode {
  const { blankRound, player } = useLiveRound();
  const totals = useRoundValue(blankRound.id, (round) => computePlayerTotals(round, player));
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {totals && totals.holeCount > 0 && `${describeProgress(totals)} · `}
      {describeTees(blankRound, player)}
    </Text>
  );
}

export function LiveHeader({ onOpenMenu }: { onOpenMenu(): void }): ReactNode {
  const { id, course, players, games } = useLiveRound().blankRound;
  return (
    <HeaderBar>
      <IconButton icon={ChevronLeft} label="Back" onPress={navigateBack} />
      <Column flex={1} style={{ paddingLeft: 4 }}>
        <Text role="heading" variant="button" numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {course.name}
        </Text>
        <ProgressLine />
      </Column>
      {players.length > 1 || games.length > 0 ? (
        <IconButton
          icon={Trophy}
          label="Leaderboard"
          onPress={() => router.push(`/rounds/${id}/leaderboard`)}
        />
      ) : (
        <IconButton icon={Table2} label="Scorecard" onPress={() => router.push(`/rounds/${id}/scorecard`)} />
      )}
      <IconButton icon={Ellipsis} label="Round menu" onPress={onOpenMenu} />
    </HeaderBar>
  );
}
