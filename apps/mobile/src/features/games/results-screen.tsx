import {
  computeLeaderboard,
  createFieldGame,
  formatRank,
  formatStandingValue,
  getLeaders,
  type Leaderboard,
} from '@golf/domain/formats';
import { getItemAt } from '@golf/domain/primitives';
import type { Game, Round } from '@golf/domain/rounds';
import { without } from 'es-toolkit/array/without';
import { useLocalSearchParams } from 'expo-router';
import { use, type ReactNode } from 'react';

import { Column, NotFoundScreen, RADIUS, Row, useTheme } from '../../ui/index.ts';
import { SideAvatars } from '../rounds/player-avatar.tsx';
import { useRouteRound } from '../rounds/use-round.ts';
import { CardText, CardThemeContext } from '../sharing/card-theme.tsx';
import { ShareScreen } from '../sharing/share-screen.tsx';
import { getGameTitle } from './game-text.ts';

/** The heights of the podium's steps by rank. Sides beyond them are left off the card. */
const STEP_HEIGHTS = [74, 58, 48, 40];
const MAX_OTHER_GAME_COUNT = 3;

/** Returns the games of `round`, followed by gross scores unless one of them already shows those. */
function getResultGames(round: Round): Game[] {
  const hasGrossScores = round.games.some(
    (game) => game.format === 'scramble' || (game.format === 'strokePlay' && !game.isNet),
  );
  return hasGrossScores ? round.games : [...round.games, createFieldGame(round)];
}

function Podium({
  round,
  leaderboard: { standings, unit },
}: {
  round: Round;
  leaderboard: Leaderboard;
}): ReactNode {
  const { highlight, skyTop } = use(CardThemeContext);
  const { text: textColor } = useTheme().colors;
  return (
    <Row gap={6} align="flex-end">
      {standings.slice(0, STEP_HEIGHTS.length).map((standing) => {
        const { playerIds, name, rank, value } = standing;
        const isLeader = getLeaders(standings).includes(standing);
        const textStyle = { color: isLeader ? skyTop : textColor };
        return (
          <Column key={playerIds.join()} accessible flex={1} align="center" gap={2}>
            <SideAvatars round={round} playerIds={playerIds} size={playerIds.length > 2 ? 22 : 38} />
            <CardText variant="captionStrong" style={{ maxWidth: '100%' }}>
              {name}
            </CardText>
            <Column
              align="center"
              justify="center"
              style={{
                alignSelf: 'stretch',
                height: STEP_HEIGHTS[rank - 1],
                borderRadius: RADIUS.small,
                backgroundColor: isLeader ? highlight : `${textColor}1F`,
              }}
            >
              <CardText variant={isLeader ? 'largeTitle' : 'subheading'} style={textStyle}>
                {formatStandingValue(value, unit)}
              </CardText>
              <CardText variant="micro" style={[textStyle, { position: 'absolute', top: 4, left: 7 }]}>
                {formatRank(standing)}
              </CardText>
            </Column>
          </Column>
        );
      })}
    </Row>
  );
}

/** A share card with the podium of the route's `gameId`, or of the first game, and a line for each other game. */
export function ResultsScreen(): ReactNode {
  const round = useRouteRound()?.round;
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  if (!round) return <NotFoundScreen />;

  const games = getResultGames(round);
  const mainGame = games.find(({ id }) => id === gameId) ?? getItemAt(games, 0);
  const leaderboard = computeLeaderboard(round, mainGame);
  return (
    <ShareScreen overline={getGameTitle(mainGame)} title={round.course.name} date={round.playedOn}>
      <CardText role="heading" variant="bodyStrong" isHighlighted adjustsFontSizeToFit>
        {leaderboard.headline}
      </CardText>
      <Podium round={round} leaderboard={leaderboard} />
      <Column gap={2}>
        {without(games, mainGame)
          .slice(0, MAX_OTHER_GAME_COUNT)
          .map((game) => (
            <CardText key={game.id} variant="micro">
              <CardText variant="micro" isHighlighted>
                {getGameTitle(game)}:
              </CardText>{' '}
              {computeLeaderboard(round, game).headline}
            </CardText>
          ))}
      </Column>
    </ShareScreen>
  );
}
