import { computeCardStrokes } from '@golf/domain/formats';
import {
  findNextHoleIndex,
  findScrambleTeam,
  getPlayerHoles,
  listRecentCourseHoles,
  roundType,
} from '@golf/domain/rounds';
import { Redirect } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { NotFoundScreen, Screen } from '../../ui/index.ts';
import { selectFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { useOwnRound, useRoundValue, useRouteRoundId, type OwnRound } from '../rounds/use-round.ts';
import { useStoredHoleIndex } from '../rounds/use-current-hole.ts';
import { HolePager } from './hole-pager.tsx';
import { HoleStrip } from './hole-strip.tsx';
import { LiveFooter } from './live-footer.tsx';
import { LiveHeader } from './live-header.tsx';
import { LiveRoundContext } from './live-round-context.ts';
import { RoundMenuSheet, type MenuStep } from './round-menu-sheet.tsx';
import { useChangeNotices } from './use-change-notices.ts';

/** Returns the current `playOrderIndex`, which is stored so that the app reopens on it. */
function useCurrentHole({ round, player }: OwnRound): [number, (playOrderIndex: number) => void] {
  const { store } = useAccount();
  const [storedIndex, setStoredIndex] = useStoredHoleIndex(round.id);
  const [initialIndex] = useState(
    () => storedIndex ?? findNextHoleIndex(store.getDocument(roundType, round.id) ?? round, player),
  );
  useEffect(() => {
    setStoredIndex(initialIndex);
  }, [setStoredIndex, initialIndex]);
  return [storedIndex ?? initialIndex, setStoredIndex];
}

function LiveRound({ round, player }: OwnRound): ReactNode {
  const [currentIndex, setCurrentIndex] = useCurrentHole({ round, player });
  const [prefersGroupView, setPrefersGroupView] = useState(round.ownerId === player.userId);
  const [menuStep, setMenuStep] = useState<MenuStep | null>(null);
  const { store, userId } = useAccount();
  // Read once: a subscription to all rounds would make each score tap scale with the history.
  const [recentCourseHoles] = useState(() =>
    listRecentCourseHoles(round, selectFinishedRounds(store, userId)),
  );
  const liveRound = useMemo(
    () => ({
      blankRound: round,
      player,
      holes: getPlayerHoles(round, player),
      receivedStrokes: computeCardStrokes(round),
      recentCourseHoles,
    }),
    [round, player, recentCourseHoles],
  );
  useChangeNotices(round.id, player.id);

  const isScramble = findScrambleTeam(round.games, player.id) !== undefined;
  const canSwitchView = round.players.length > 1 && !isScramble;
  const isGroupView = isScramble || (canSwitchView && prefersGroupView);
  return (
    <LiveRoundContext value={liveRound}>
      <Screen
        isScrollable={false}
        header={<LiveHeader onOpenMenu={() => setMenuStep('menu')} />}
        footer={
          <LiveFooter
            currentIndex={currentIndex}
            isGroupView={isGroupView}
            onSwitchView={canSwitchView ? () => setPrefersGroupView(!isGroupView) : undefined}
            onSelectHole={setCurrentIndex}
            onFinishEarly={() => setMenuStep('finish')}
          />
        }
      >
        <HoleStrip currentIndex={currentIndex} onSelectHole={setCurrentIndex} />
        <HolePager currentIndex={currentIndex} isGroupView={isGroupView} onSelectHole={setCurrentIndex} />
        {menuStep && (
          <RoundMenuSheet step={menuStep} onChangeStep={setMenuStep} onSelectHole={setCurrentIndex} />
        )}
      </Screen>
    </LiveRoundContext>
  );
}

export function LiveRoundScreen(): ReactNode {
  const ownRound = useOwnRound(useRoundValue(useRouteRoundId(), (round) => ({ ...round, scores: [] })));
  if (!ownRound) return <NotFoundScreen />;
  if (ownRound.player.totalStrokes !== null)
    return <Redirect href={`/rounds/${ownRound.round.id}/summary`} />;
  return <LiveRound key={ownRound.round.id} {...ownRound} />;
}
