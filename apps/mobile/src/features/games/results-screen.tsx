import {
  computeLeaderboard,
  createFieldGame,
  formatRank,
  formatStandingValue,
  getLeaders,
  summarizeLeaderboard,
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

/** The heights of the podium's steps by rank. A game with more sides gets a table. */
const STEP_HEIGHTS = [74, 58, 48, 40];
const MAX_TWO_COLUMN_SIDE_COUNT = 8;
const MAX_OTHER_GAME_COUNT = 3;
const LARGE_CELL_SIZE = { width: '49.4%', height: 31 } as const;
const SMALL_CELL_SIZE = { width: '32.5%', height: 20 } as const;

/** Returns the games of `round`, followed by gross scores unless one of them already shows those. */
function getResultGames(round: Round): Game[] {
  const hasGrossScores = round.games.some(
    (game) => game.format === 'scramble' || (game.format === 'strokePlay' && !game.isNet),
  );
  return hasGrossScores ? round.games : [...round.games, createFieldGame(round)];
}

function Podium({ round, standings, unit }: Leaderboard & { round: Round }): ReactNode {
  const { highlight, skyTop } = use(CardThemeContext);
  const { text: textColor } = useTheme().colors;
  return (
    <Row gap={6} align="flex-end">
      {standings.map((standing) => {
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

function StandingsTable({ standings, unit }: Leaderboard): ReactNode {
  const backgroundColor = `${useTheme().colors.text}1F`;
  const size = standings.length > MAX_TWO_COLUMN_SIDE_COUNT ? SMALL_CELL_SIZE : LARGE_CELL_SIZE;
  const cellStyle = { ...size, paddingHorizontal: 7, borderRadius: 7, backgroundColor };
  return (
    <Row canWrap gap={3}>
      {standings.map((standing) => (
        <Row key={standing.playerIds.join()} accessible gap={2} style={cellStyle}>
          <CardText variant="micro" style={{ flex: 1 }}>
            {formatRank(standing)} · {standing.name}
          </CardText>
          <CardText variant="captionStrong" isHighlighted={getLeaders(standings).includes(standing)}>
            {formatStandingValue(standing.value, unit)}
          </CardText>
        </Row>
      ))}
    </Row>
  );
}

/** A share card with the standings of the route's `gameId`, or of the first game, and a line for each other game. */
export function ResultsScreen(): ReactNode {
  const round = useRouteRound()?.round;
  const { gameId } = useLocalSearchParams<{ gameId?: string }>();
  if (!round) return <NotFoundScreen />;

  const games = getResultGames(round);
  const mainGame = games.find(({ id }) => id === gameId) ?? getItemAt(games, 0);
  const leaderboard = computeLeaderboard(round, mainGame);
  const getGameLabel = (game: Game): string => (round.games.includes(game) ? getGameTitle(game) : 'Gross');
  const otherGames = without(games, mainGame);
  return (
    <ShareScreen overline={getGameTitle(mainGame)} title={round.course.name} date={round.playedOn}>
      <CardText role="heading" variant="bodyStrong" isHighlighted adjustsFontSizeToFit>
        {leaderboard.headline}
      </CardText>
      {leaderboard.standings.length > STEP_HEIGHTS.length ? (
        <StandingsTable {...leaderboard} />
      ) : (
        <Podium round={round} {...leaderboard} />
      )}
      <Column gap={2}>
        {otherGames.slice(0, MAX_OTHER_GAME_COUNT).map((game) => (
          <CardText key={game.id} variant="micro" numberOfLines={2}>
            <CardText variant="micro" isHighlighted>
              {getGameLabel(game)}:
            </CardText>{' '}
            {summarizeLeaderboard(computeLeaderboard(round, game))}
          </CardText>
        ))}
        {otherGames.length > MAX_OTHER_GAME_COUNT && (
          <CardText variant="micro">And {otherGames.length - MAX_OTHER_GAME_COUNT} more in the app</CardText>
        )}
      </Column>
    </ShareScreen>
  );
}
