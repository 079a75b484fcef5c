import { computeReceivedStrokes, movePlayer, swapPlayers } from '@golf/domain/formats';
import {
  findSidesProblem,
  getSideName,
  removeEmptySides,
  SIDE_LIMITS,
  type Game,
  type Round,
} from '@golf/domain/rounds';
import { xor } from 'es-toolkit/array/xor';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import { mapValues } from 'es-toolkit/object/mapValues';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, ColorSchemeContext, MIN_TARGET_SIZE, Row, Text } from '../../ui/index.ts';
import { EmptySlotTile, PlayerTile, TILE_ROW_PROPS } from '../games/player-tile.tsx';

interface SidesPickerProps {
  round: Round;
  game: Game;
  /** A team can be empty while the golfer is choosing. */
  onChange(sides: string[][]): void;
}

/** Returns a caption such as "Gets 5" by player id. A gross game and one with invalid sides have none. */
function getStrokeCaptions(round: Round, game: Game): Record<string, string[]> {
  const playedGame = removeEmptySides(game);
  if (findSidesProblem(playedGame) !== null) return {};
  return mapValues(computeReceivedStrokes(round, playedGame), (strokes) => [
    `${sum(strokes) < 0 ? 'Gives' : 'Gets'} ${Math.abs(sum(strokes))}`,
  ]);
}

function EntrantsPicker({ round, game, onChange }: SidesPickerProps): ReactNode {
  const entrantIds = game.sides.flat();
  const captionsById = getStrokeCaptions(round, game);
  const isOrdered = game.format === 'wolf';
  return (
    <>
      <Text variant="overline" color="accent">
        {isOrdered ? 'Who’s in, in the order you pick them' : 'Who’s in'}
      </Text>
      <Row {...TILE_ROW_PROPS}>
        {round.players.map(({ id }) => (
          <PlayerTile
            key={id}
            role="checkbox"
            round={round}
            playerId={id}
            captions={[
              ...(isOrdered && entrantIds.includes(id) ? [`Wolf ${entrantIds.indexOf(id) + 1}`] : []),
              ...(captionsById[id] ?? []),
            ]}
            isSelected={entrantIds.includes(id)}
            onPress={() => onChange(xor(entrantIds, [id]).map((entrantId) => [entrantId]))}
          />
        ))}
      </Row>
    </>
  );
}

/** The first tap selects a player. The second swaps them with another, or moves them to an empty slot. */
function TeamsPicker({ round, game, onChange }: SidesPickerProps): ReactNode {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const { minSideCount, maxSideCount, maxSideSize } = SIDE_LIMITS[game.format];
  const teamCount = clamp(Math.max(game.sides.length, Math.ceil(round.players.length / 2)), 2, maxSideCount);
  const teams = range(teamCount).map((index) => game.sides[index] ?? []);
  const excludedIds = round.players.map(({ id }) => id).filter((id) => !teams.flat().includes(id));
  const captionsById = getStrokeCaptions(round, game);
  const slotCount = Math.min(maxSideSize, round.players.length - (minSideCount - 1));
  const isSideBySide = maxSideCount === 2;
  const teamTileWidth = isSideBySide ? '50%' : '25%';

  function changeTeams(sides: string[][]): void {
    setSelectedId(null);
    onChange(sides);
  }

  function renderPlayer(playerId: string, width?: typeof teamTileWidth): ReactNode {
    return (
      <PlayerTile
        key={playerId}
        role="radio"
        round={round}
        playerId={playerId}
        captions={captionsById[playerId]}
        width={width}
        isSelected={playerId === selectedId}
        onPress={() =>
          selectedId === null
            ? setSelectedId(playerId)
            : changeTeams(swapPlayers(teams, selectedId, playerId))
        }
      />
    );
  }

  return (
    <>
      <View style={{ flexDirection: isSideBySide ? 'row' : 'column', gap: 4 }}>
        {teams.map((team, index) => (
          <Fragment key={index}>
            {index > 0 && (
              <Text
                variant="heading"
                color="accent"
                align="center"
                maxFontSizeMultiplier={1}
                style={isSideBySide && { marginTop: 16 }}
              >
                vs
              </Text>
            )}
            <Row
              {...TILE_ROW_PROPS}
              role="group"
              aria-label={`Side ${index + 1}`}
              justify="center"
              flex={isSideBySide ? 1 : undefined}
            >
              {team.map((playerId) => renderPlayer(playerId, teamTileWidth))}
              {range(team.length, slotCount).map((slotIndex) => (
                <EmptySlotTile
                  key={slotIndex}
                  accessibilityLabel={`Move to side ${index + 1}`}
                  width={teamTileWidth}
                  onPress={
                    selectedId === null ? undefined : () => changeTeams(movePlayer(teams, selectedId, index))
                  }
                />
              ))}
            </Row>
          </Fragment>
        ))}
      </View>
      {excludedIds.length > 0 && (
        <>
          <Text variant="overline" color="onHeroMuted" align="center">
            Sitting out
          </Text>
          <Row {...TILE_ROW_PROPS} justify="center">
            {excludedIds.map((playerId) => renderPlayer(playerId))}
          </Row>
        </>
      )}
      <Row justify="center" style={{ minHeight: MIN_TARGET_SIZE, marginBottom: -6 }}>
        <Text variant="caption" color="onHeroMuted" aria-live="polite">
          {selectedId === null
            ? 'Tap a player to change sides.'
            : `Now tap where ${getSideName(round, [selectedId])} goes.`}
        </Text>
        {selectedId !== null && !excludedIds.includes(selectedId) && (
          <Button
            variant="onHero"
            size="small"
            label="Sit out"
            onPress={() => changeTeams(movePlayer(teams, selectedId, null))}
          />
        )}
      </Row>
    </>
  );
}

export function SidesPicker(props: SidesPickerProps): ReactNode {
  if (props.round.players.length === 1) return null;
  const hasTeams = SIDE_LIMITS[props.game.format].maxSideSize > 1;
  return (
    <Card variant="hero" gap={8} style={{ padding: 14 }}>
      <ColorSchemeContext value="dark">
        {hasTeams ? <TeamsPicker {...props} /> : <EntrantsPicker {...props} />}
      </ColorSchemeContext>
    </Card>
  );
}
