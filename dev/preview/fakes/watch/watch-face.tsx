import { getAccountEdits, getEditedHoles, getMaxPutts, type FakeWatch } from '@golf/dev-fakes/fake-watch.ts';
import { formatCount } from '@golf/domain/primitives';
import { formatToPar } from '@golf/domain/rounds';
import type { WatchHole, WatchRound } from '@golf/domain/watch';
import { useSyncExternalStore, type ReactNode } from 'react';

import { WatchStepper } from './watch-stepper.tsx';

const DEFAULT_PUTTS = 2;

function sumHoles(holes: WatchHole[]): { holeCount: number; strokes: number; toParText: string } {
  const scoredHoles = holes.filter((hole) => hole.strokes !== null);
  const strokes = scoredHoles.reduce((sum, hole) => sum + (hole.strokes ?? 0), 0);
  const par = scoredHoles.reduce((sum, hole) => sum + hole.par, 0);
  return { holeCount: scoredHoles.length, strokes, toParText: formatToPar(strokes - par) };
}

function HolePage({ hole, watch }: { hole: WatchHole; watch: FakeWatch }): ReactNode {
  const scoreName = hole.scoreOptions.find((option) => option.strokes === hole.strokes)?.name;
  const maxPutts = getMaxPutts(hole) ?? DEFAULT_PUTTS;
  return (
    <>
      <div className="watch-hero">
        <header>
          <h2>Hole {hole.holeNumber}</h2>
          {[`Par ${hole.par}`, hole.distanceText].filter(Boolean).join(' · ')}
        </header>
        {hole.strategyLine && <p>{hole.strategyLine}</p>}
      </div>
      <WatchStepper
        name="strokes"
        caption={hole.isPickedUp ? 'Picked up' : (scoreName ?? 'Tap for par')}
        value={hole.strokes}
        defaultValue={hole.par}
        range={[1, hole.scoreOptions.length]}
        onChange={(strokes) => watch.setScore('strokes', strokes)}
      />
      <WatchStepper
        name="putts"
        caption="Putts"
        value={hole.putts}
        defaultValue={Math.min(DEFAULT_PUTTS, maxPutts)}
        range={[0, maxPutts]}
        isDisabled={hole.strokes === null}
        onChange={(putts) => watch.setScore('putts', putts)}
      />
    </>
  );
}

function SummaryPage({
  round,
  holes,
  watch,
}: {
  round: WatchRound;
  holes: WatchHole[];
  watch: FakeWatch;
}): ReactNode {
  const { holeCount, strokes, toParText } = sumHoles(holes);
  const unscoredHole = holes.find((hole) => hole.strokes === null);
  return (
    <div className="watch-hero watch-message">
      <h2>{unscoredHole ? `${formatCount(holes.length - holeCount, 'hole')} to score` : 'Round complete'}</h2>
      <p>{round.courseName}</p>
      <div className="watch-total">
        {strokes} <span>{toParText}</span>
      </div>
      {unscoredHole ? (
        <button onClick={() => watch.selectPage(holes.indexOf(unscoredHole))}>
          Go to hole {unscoredHole.holeNumber}
        </button>
      ) : (
        <p>
          {round.isFinished
            ? 'Your summary and next plan are on your phone.'
            : 'Finish the round on your phone.'}
        </p>
      )}
    </div>
  );
}

function SyncLabel({
  hasPendingEdits,
  isPhoneReachable,
}: {
  hasPendingEdits: boolean;
  isPhoneReachable: boolean;
}): ReactNode {
  if (!isPhoneReachable) return <footer className="watch-warning">No phone · saved here</footer>;
  return <footer>{hasPendingEdits ? 'Saved on watch' : 'Synced with phone'}</footer>;
}

/** Approximates the screens of the Swift app at the size of a 45 mm watch. */
export function WatchFace({
  watch,
  isPhoneReachable,
}: {
  watch: FakeWatch;
  isPhoneReachable: boolean;
}): ReactNode {
  const state = useSyncExternalStore(watch.subscribe, watch.getState);
  const round = state.context?.round;
  if (!round)
    return (
      <div className="watch-message">
        <svg className="watch-symbol" width={48} height={48} aria-hidden>
          <path d="M17 12h2l15 7-15 6v11h-2Z" />
        </svg>
        <h2>No round yet</h2>
        <p>Open a round on your phone, then leave the phone in your bag.</p>
      </div>
    );

  const { pageIndex } = state;
  const holes = round.isFinished ? round.holes : getEditedHoles(state);
  const hole = round.isFinished ? undefined : holes[pageIndex];
  const { holeCount, toParText } = sumHoles(holes);
  return (
    <>
      {!round.isFinished && (
        <nav>
          <button
            aria-label="Previous hole"
            disabled={pageIndex === 0}
            onClick={() => watch.selectPage(pageIndex - 1)}
          >
            ‹
          </button>
          {holeCount === 0 ? 'Play well' : `${toParText} thru ${holeCount}`}
          <button aria-label="Next hole" disabled={!hole} onClick={() => watch.selectPage(pageIndex + 1)}>
            ›
          </button>
        </nav>
      )}
      {hole ? (
        <HolePage hole={hole} watch={watch} />
      ) : (
        <SummaryPage round={round} holes={holes} watch={watch} />
      )}
      <SyncLabel hasPendingEdits={getAccountEdits(state).length > 0} isPhoneReachable={isPhoneReachable} />
    </>
  );
}
