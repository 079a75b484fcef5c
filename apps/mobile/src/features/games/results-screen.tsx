import { computeLeaderboard, createFieldGame, formatStandingValue } from '@golf/domain/formats';
import { formatDate } from '@golf/domain/primitives';
import type { Game, Round } from '@golf/domain/rounds';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Button,
  Column,
  Contours,
  createThemedStyles,
  Icon,
  NotFoundScreen,
  RADIUS,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { useRouteRound } from '../rounds/use-round.ts';
import { useShareImage } from '../sharing/use-share-image.ts';
import { FORMAT_ICONS } from './format-icons.ts';
import { getGameTitle } from './game-text.ts';
import { formatRank } from './standings-card.tsx';

function GameResult({ round, game }: { round: Round; game: Game }): ReactNode {
  const styles = useStyles();
  const { headline, standings, unit } = computeLeaderboard(round, game);
  return (
    <Column gap={4} style={styles.game}>
      <Row gap={6}>
        <Icon icon={FORMAT_ICONS[game.format]} size={15} color="accent" />
        <Text variant="overline" color="accent">
          {getGameTitle(game)}
        </Text>
      </Row>
      <Text role="heading" variant="heading" color="onHero">
        {headline}
      </Text>
      {standings.map((standing) => (
        <Row key={standing.playerIds.join()} accessible>
          <Text variant="caption" color="onHeroMuted" style={styles.rank}>
            {formatRank(standing)}
          </Text>
          <Text color="onHero" style={{ flex: 1 }}>
            {standing.name}
          </Text>
          <Text variant="bodyStrong" color="onHero" isTabular>
            {formatStandingValue(standing.value, unit)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** Every game of a round on one card, which is shared as an image. */
export function ResultsScreen(): ReactNode {
  const styles = useStyles();
  const round = useRouteRound()?.round;
  const { viewRef, isSharing, shareImage } = useShareImage('Round results');
  if (!round) return <NotFoundScreen />;

  const hasGrossScores = round.games.some(
    (game) => game.format === 'scramble' || (game.format === 'strokePlay' && !game.isNet),
  );
  const games = hasGrossScores ? round.games : [...round.games, createFieldGame(round)];
  return (
    <Screen
      header={<ScreenHeader title="Results" />}
      footer={<Button icon={Share} label="Share as a picture" isLoading={isSharing} onPress={shareImage} />}
    >
      <View style={styles.frame}>
        <View ref={viewRef} collapsable={false} style={styles.picture}>
          <Contours />
          <Column gap={2} style={styles.title}>
            <Text role="heading" variant="title" color="onHero">
              {round.course.name}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {formatDate(round.playedOn, 'long')}
            </Text>
          </Column>
          {games.map((game) => (
            <GameResult key={game.id} round={round} game={game} />
          ))}
          <Text variant="overline" color="onHeroMuted" align="center">
            Golf Improvement
          </Text>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: RADIUS.hero, overflow: 'hidden' },
  picture: { gap: 10, padding: 14, backgroundColor: colors.hero },
  title: { padding: 6 },
  game: { padding: 14, borderRadius: RADIUS.control, backgroundColor: colors.heroControl },
  rank: { minWidth: 20 },
}));
