import { courseCardType } from '@golf/domain/courses';
import { formatDistance } from '@golf/domain/primitives';
import { computePastScores, listCardHoles, type CardHole } from '@golf/domain/strategy';
import { MAX_DREADED_HOLE_COUNT } from '@golf/domain/tournaments';
import { chunk } from 'es-toolkit/array/chunk';
import { sortBy } from 'es-toolkit/array/sortBy';
import { xor } from 'es-toolkit/array/xor';
import { range } from 'es-toolkit/math/range';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { useDocument } from '../../../sync/hooks.ts';
import {
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SelectionMark,
  Text,
  Touchable,
} from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { useFinishedRounds } from '../../rounds/use-finished-rounds.ts';
import type { StepProps } from './step-props.ts';

const COSTLY_HOLE_COUNT = 3;

interface ScoredHole extends CardHole {
  averageStrokes: number | undefined;
}

function HoleFacts({ hole, isCostly }: { hole: ScoredHole; isCostly: boolean }): ReactNode {
  const { distanceUnit } = useProfile();
  return (
    <>
      <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1}>
        Par {hole.par}
        {hole.distanceYards !== null && ` · ${formatDistance(hole.distanceYards, distanceUnit)}`}
      </Text>
      {hole.averageStrokes !== undefined && (
        <Row gap={3}>
          <Text variant="captionStrong" color={isCostly ? 'danger' : 'text'} maxFontSizeMultiplier={1.2}>
            Avg {hole.averageStrokes.toFixed(1)}
          </Text>
          {isCostly && <Icon icon={Flame} size={14} color="danger" />}
        </Row>
      )}
    </>
  );
}

export function HolesStep({ control }: StepProps): ReactNode {
  const styles = useStyles();
  const [courseCardId, teeSetId] = useWatch({ control, name: ['courseCardId', 'teeSetId'] });
  const { value, onChange } = useController({ control, name: 'dreadedHoles' }).field;
  const course = useDocument(courseCardType, courseCardId ?? '')?.course;
  const finishedRounds = useFinishedRounds();
  const holes = (course ? listCardHoles(course, teeSetId) : []).map((hole) => {
    const averageStrokes = computePastScores({ finishedRounds, courseCardId }, hole)?.averageStrokes;
    return { ...hole, averageStrokes, averageToPar: (averageStrokes ?? hole.par) - hole.par };
  });
  const costlyHoles = sortBy(holes, ['averageToPar'])
    .filter((hole) => hole.averageToPar > 0)
    .slice(-COSTLY_HOLE_COUNT);

  const tiles = range(1, (holes.length || 18) + 1).map((holeNumber) => {
    const hole = holes[holeNumber - 1];
    const isSelected = value.includes(holeNumber);
    return (
      <Touchable
        key={holeNumber}
        role="checkbox"
        aria-checked={isSelected}
        disabled={!isSelected && value.length >= MAX_DREADED_HOLE_COUNT}
        hasHaptic
        style={[styles.tile, isSelected && styles.selectedTile]}
        onPress={() => onChange(xor(value, [holeNumber]))}
      >
        <Row gap={0} justify="space-between">
          <Text aria-label={`Hole ${holeNumber}`} variant="heading" maxFontSizeMultiplier={1.2}>
            {holeNumber}
          </Text>
          <SelectionMark role="checkbox" isSelected={isSelected} />
        </Row>
        {hole && <HoleFacts hole={hole} isCostly={costlyHoles.includes(hole)} />}
      </Touchable>
    );
  });
  return (
    <Column gap={6} style={styles.fill}>
      <Row justify="space-between" gap={2} canWrap>
        <Text variant="captionStrong" aria-live="polite">
          {value.length} of {MAX_DREADED_HOLE_COUNT} picked
        </Text>
        {costlyHoles.length > 0 && (
          <Row gap={3}>
            <Icon icon={Flame} size={14} color="danger" />
            <Text variant="caption" color="textMuted">
              Cost you most:{' '}
              {sortBy(costlyHoles, ['holeNumber'])
                .map((hole) => hole.holeNumber)
                .join(', ')}
            </Text>
          </Row>
        )}
      </Row>
      {chunk(tiles, 3).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} gap={6} align="stretch" style={[styles.fill, { maxHeight: 120 }]}>
          {rowTiles}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flexGrow: 1 },
  tile: {
    flex: 1,
    justifyContent: 'center',
    gap: 1,
    padding: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
