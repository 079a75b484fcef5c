import { assembleCard, getReadValues, HOLES_PER_NINE, type ScannedNine } from '@golf/domain/scorecards';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import type { ReactNode } from 'react';

import { Column, PictureTile, Row, useIsShortWindow, useTheme } from '../../ui/index.ts';
import { HoleLengthChart } from '../courses/hole-length-chart.tsx';

const ASSUMED_PAR = 4;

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
  const maxBarHeight = useIsShortWindow() ? 28 : 84;
  const isSelected = choiceIndex >= 0;
  const { parRows, tees } = assembleCard([nine]);
  const [parCells, distanceCells] = [parRows[0]?.cells ?? [], tees[0]?.cells ?? []];
  const holes = range(HOLES_PER_NINE).map((index) => ({
    par: parCells[index]?.value ?? ASSUMED_PAR,
    distance: distanceCells[index]?.value ?? null,
    strokeIndex: null,
  }));
  const labels = holes.map(({ distance }, index) => `${distance ?? ''}\n${parCells[index]?.value ?? ''}`);
  const color = isSelected ? colors.primary : sceneColors.fairway;
  const holesText = [' · your holes 1–9', ' · your holes 10–18'][choiceIndex] ?? '';
  const picture = (
    <Column flex={1} style={{ padding: 8, paddingRight: 34, backgroundColor: sceneColors.sky }}>
      <HoleLengthChart holes={holes} labels={labels} maxBarHeight={maxBarHeight} color={color} />
    </Column>
  );
  return (
    <Row>
      <PictureTile
        role="checkbox"
        title={`${title} · Par ${sum(getReadValues(parCells))}${holesText}`}
        picture={picture}
        pictureHeight={maxBarHeight + 46}
        isSelected={isSelected}
        onPress={onPress}
      />
    </Row>
  );
}
