import { computeCourseHandicap, computeMaximumHoleScores } from '@golf/domain/handicap';
import { getItemAt } from '@golf/domain/primitives';
import { formatToPar } from '@golf/domain/rounds';
import { partition } from 'es-toolkit/array/partition';
import { sumBy } from 'es-toolkit/math/sumBy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  createThemedStyles,
  IconButton,
  RADIUS,
  Row,
  Screen,
  ScreenHeader,
  Text,
  Touchable,
  useAndroidBack,
} from '../../ui/index.ts';
import { useDrawnHole } from '../rounds/hole-backdrop.tsx';
import { HoleHero } from '../rounds/hole-hero.tsx';
import { describeScore, ScoreMark } from '../rounds/score-mark.tsx';
import { listPlayedHoles, type RoundDetails } from './round-details.tsx';
import { ScoreKeypad, type EnteredScore } from './score-keypad.tsx';

/** Keyed by play order index. */
export type EnteredScores = Partial<Record<number, EnteredScore>>;

const UNPLAYED_SCORE: EnteredScore = { strokes: null, isPickedUp: false };

interface HoleEntryProps {
  details: RoundDetails;
  /** Sets the strokes that a pickup counts as. */
  handicapIndex: number | null;
  scores: EnteredScores;
  onChange(scores: EnteredScores): void;
  onSave(holeScores: EnteredScore[]): void;
  onBack(): void;
}

/** A scorecard with a keypad. Each key scores the selected hole and moves to the next. */
export function HoleEntry({
  details,
  handicapIndex,
  scores,
  onChange,
  onSave,
  onBack,
}: HoleEntryProps): ReactNode {
  const styles = useStyles();
  const holes = listPlayedHoles(details);
  const cells = holes.map((hole, index) => ({ ...hole, index, score: scores[index] ?? UNPLAYED_SCORE }));
  const [blankCells, scoredCells] = partition(cells, ({ score }) => score === UNPLAYED_SCORE);
  const [selectedIndex, setSelectedIndex] = useState(blankCells[0]?.index ?? 0);
  const selectedHole = useDrawnHole(getItemAt(holes, selectedIndex), details.card.id);
  useAndroidBack(onBack);

  const courseHandicap =
    handicapIndex === null ? null : computeCourseHandicap(handicapIndex, details.teeSet, holes);
  const pickupStrokes = computeMaximumHoleScores(holes, courseHandicap);
  const totalStrokes = sumBy(
    scoredCells,
    ({ score, index }) => score.strokes ?? getItemAt(pickupStrokes, index),
  );
  const toPar = totalStrokes - sumBy(scoredCells, ({ par }) => par);

  function enterScore(score: EnteredScore): void {
    onChange({ ...scores, [selectedIndex]: score });
    setSelectedIndex(Math.min(selectedIndex + 1, holes.length - 1));
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={details.card.course.name}
          subtitle={
            totalStrokes === 0 ? 'Tap each score in order' : `${totalStrokes} strokes · ${formatToPar(toPar)}`
          }
          leading={<IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        />
      }
      footer={
        <>
          {blankCells.length === 0 && (
            <Button label="Save round" onPress={() => onSave(cells.map(({ score }) => score))} />
          )}
          <ScoreKeypad par={selectedHole.par} onEnter={enterScore} />
        </>
      }
    >
      <HoleHero
        hole={selectedHole}
        details={
          <Text variant="caption" color="onHeroMuted" maxFontSizeMultiplier={1.1}>
            Putts and fairways can be added after you save.
          </Text>
        }
      />
      <Card style={styles.card}>
        <Row role="radiogroup" aria-label="Holes" canWrap gap={0}>
          {cells.map(({ index, holeNumber, par, score }) => (
            <Touchable
              key={index}
              role="radio"
              aria-label={`Hole ${holeNumber}, par ${par}, ${describeScore({ ...score, par })}`}
              aria-checked={index === selectedIndex}
              style={[
                styles.cell,
                { width: holes.length === 9 ? '33.33%' : '16.66%' },
                index === selectedIndex && styles.selectedCell,
              ]}
              onPress={() => setSelectedIndex(index)}
            >
              <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.2}>
                {holeNumber}
              </Text>
              <ScoreMark {...score} par={par} size={34} />
            </Touchable>
          ))}
        </Row>
      </Card>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 6, marginBottom: -8 },
  cell: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.tint, borderColor: colors.primary },
}));
