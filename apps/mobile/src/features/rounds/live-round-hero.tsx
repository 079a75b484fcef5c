import { computeLeaderboard } from '@golf/domain/formats';
import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import {
  computePlayerTotals,
  describePlayOrder,
  findNextHoleIndex,
  formatToPar,
  getPlayerHoles,
  getSideName,
  type PlayerHole,
  type Round,
} from '@golf/domain/rounds';
import { chunk } from 'es-toolkit/array/chunk';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../services/use-now.ts';
import { Button, Column, createThemedStyles, RADIUS, Row, Text, type ButtonProps } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { HoleBackdrop, useDrawnHole } from './hole-backdrop.tsx';
import { SideAvatars } from './player-avatar.tsx';
import { describeCardFacts, describeLiveStatus } from './round-text.ts';
import { describeScore, ScoreMark } from './score-mark.tsx';
import type { OwnRound } from './use-round.ts';
import { useStoredHoleIndex } from './use-current-hole.ts';

export function getResumeAction(roundId: string, hasStarted: boolean): ButtonProps {
  const label = hasStarted ? 'Resume' : 'Tee off';
  return { label, trailingIcon: ArrowRight, onPress: () => router.push(`/rounds/${roundId}`) };
}

/** The nine of `holes` that includes `currentIndex`. */
function CurrentNine({ holes, currentIndex }: { holes: PlayerHole[]; currentIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={0}>
      {getItemAt(chunk(holes, 9), Math.floor(currentIndex / 9)).map(
        ({ playOrderIndex, holeNumber, par, score }) => (
          <Column
            key={playOrderIndex}
            accessible
            role="img"
            aria-label={`Hole ${holeNumber}: ${describeScore({ ...score, par })}`}
            style={[styles.cell, playOrderIndex === currentIndex && styles.currentCell]}
          >
            <Text variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
              {holeNumber}
            </Text>
            <ScoreMark strokes={score.strokes} par={par} isPickedUp={score.isPickedUp} color="onHero" />
          </Column>
        ),
      )}
    </Row>
  );
}

function GroupStatus({ round }: { round: Round }): ReactNode {
  const playerIds = round.players.map(({ id }) => id);
  const [game] = round.games;
  return (
    <Row>
      <SideAvatars round={round} playerIds={playerIds} size={30} />
      <Text variant="captionStrong" color="onHero" numberOfLines={3}>
        {game ? computeLeaderboard(round, game).headline : getSideName(round, playerIds)}
      </Text>
    </Row>
  );
}

/** A round in progress: the score, the current hole, the card so far and the group. */
export function LiveRoundHero({ round, player }: OwnRound): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const [storedIndex] = useStoredHoleIndex(round.id);
  const currentIndex = storedIndex ?? findNextHoleIndex(round, player);
  const holes = getPlayerHoles(round, player);
  const hole = useDrawnHole(getItemAt(holes, currentIndex), round.courseCardId);
  const { holeCount, toPar } = computePlayerTotals(round, player);
  const hasStarted = holeCount > 0;
  const today = toCalendarDate(useNow());
  return (
    <View style={styles.hero}>
      <Column justify="space-between" gap={8} style={styles.summary}>
        <HoleBackdrop hole={hole} />
        <Column gap={2} style={styles.besideMap}>
          <Text variant="overline" color="accent" maxFontSizeMultiplier={1.2}>
            {describeLiveStatus(round, hasStarted, today)}
          </Text>
          <Text role="heading" variant="heading" color="onHero" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {round.course.name}
          </Text>
        </Column>
        <Column accessible style={styles.besideMap}>
          <Text
            variant={hasStarted ? 'numeral' : 'title'}
            color="onHero"
            maxFontSizeMultiplier={1}
            style={hasStarted && styles.score}
          >
            {hasStarted ? formatToPar(toPar) : describePlayOrder(round.playOrder)}
            <Text variant="subheading" color="onHeroMuted" maxFontSizeMultiplier={1}>
              {hasStarted && ` thru ${holeCount}`}
            </Text>
          </Text>
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.2}>
            Hole {hole.holeNumber} · {describeCardFacts({ ...hole, strokeIndex: null }, distanceUnit)}
          </Text>
        </Column>
      </Column>
      <Column gap={12} style={styles.card}>
        {hasStarted && <CurrentNine holes={holes} currentIndex={currentIndex} />}
        {round.players.length > 1 && <GroupStatus round={round} />}
        <Button variant="accent" {...getResumeAction(round.id, hasStarted)} />
      </Column>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { overflow: 'hidden', borderRadius: RADIUS.hero, backgroundColor: colors.hero },
  summary: { minHeight: 200, padding: 18 },
  besideMap: { width: '60%' },
  score: { fontSize: 56, lineHeight: 60 },
  card: { padding: 14, borderTopWidth: 1, borderTopColor: colors.heroControl },
  cell: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 5, borderRadius: 10 },
  currentCell: { backgroundColor: colors.heroControl },
}));
