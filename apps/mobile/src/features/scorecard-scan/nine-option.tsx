import { assembleCard, getReadValues, HOLES_PER_NINE, type ScannedNine } from '@golf/domain/scorecards';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';

import { Column, PictureTile, Row, Text, useIsShortWindow, useTheme } from '../../ui/index.ts';

interface NineOptionProps {
  nine: ScannedNine;
  title: string;
  /** The index of `nine` among the chosen nines, or -1. */
  choiceIndex: number;
  onPress(): void;
}

/** A nine with its first rows of distances and pars, by which the golfer finds it on the paper card. */
export function NineOption({ nine, title, choiceIndex, onPress }: NineOptionProps): ReactNode {
  const { colors, sceneColors } = useTheme();
  const maxBarHeight = useIsShortWindow() ? 44 : 96;
  const isSelected = choiceIndex >= 0;
  const { parRows, tees } = assembleCard([nine]);
  const [parCells, distanceCells] = [parRows[0]?.cells ?? [], tees[0]?.cells ?? []];
  const maxDistance = Math.max(1, ...getReadValues(distanceCells));
  const holesText = [' · your holes 1–9', ' · your holes 10–18'][choiceIndex] ?? '';
  const picture = (
    <Row
      flex={1}
      gap={0}
      align="flex-end"
      style={{ padding: 8, paddingRight: 34, backgroundColor: sceneColors.sky }}
    >
      {range(HOLES_PER_NINE).map((index) => (
        <Column key={index} aria-hidden flex={1} align="center" gap={2}>
          <Text variant="micro" maxFontSizeMultiplier={1}>
            {distanceCells[index]?.value}
          </Text>
          <Column
            justify="flex-end"
            style={{
              width: 22,
              minHeight: 22,
              height: (maxBarHeight * (distanceCells[index]?.value ?? 0)) / maxDistance,
              borderRadius: 8,
              backgroundColor: isSelected ? colors.primary : sceneColors.farHill,
            }}
          >
            <Text
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              maxFontSizeMultiplier={1}
            >
              {parCells[index]?.value}
            </Text>
          </Column>
        </Column>
      ))}
    </Row>
  );
  return (
    <Row>
      <PictureTile
        role="checkbox"
        title={`${title} · Par ${sum(getReadValues(parCells))}${holesText}`}
        picture={picture}
        pictureHeight={maxBarHeight + 34}
        isSelected={isSelected}
        onPress={onPress}
      />
    </Row>
  );
}
