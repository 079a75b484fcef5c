import { getItemAt } from '@golf/domain/primitives';
import { formatToPar, MAX_STROKES, type HoleScoreValues } from '@golf/domain/rounds';
import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import { sumBy } from 'es-toolkit/math/sumBy';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState, type ReactNode } from 'react';

import {
  Button,
  Card,
  Column,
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
import { describeScore, ScoreMark } from '../rounds/score-mark.tsx';
import type { PlayedHole } from './round-details.tsx';

export type EnteredScore = Pick<HoleScoreValues, 'strokes' | 'isPickedUp'>;
/** Keyed by play order index. */
export type EnteredScores = Partial<Record<number, EnteredScore>>;

const UNPLAYED_SCORE: EnteredScore = { strokes: null, isPickedUp: false };
const LOW_SCORES = range(1, 11);
const HIGH_SCORES = range(6, MAX_STROKES + 1);
const KEYS_PER_ROW = 6;

function Keypad({ onEnter }: { onEnter(score: EnteredScore): void }): ReactNode {
  const styles = useStyles();
  const [isShowingHighScores, setIsShowingHighScores] = useState(false);

  function enterScore(score: EnteredScore): void {
    setIsShowingHighScores(false);
    onEnter(score);
  }

  const keys = [
    ...(isShowingHighScores ? HIGH_SCORES : LOW_SCORES).map((strokes) => ({
      text: String(strokes),
      label: `Score ${strokes}`,
      onPress: () => enterScore({ strokes, isPickedUp: false }),
    })),
    {
      text: isShowingHighScores ? '1–5' : '11+',
      label: isShowingHighScores ? 'Show scores 1–5' : 'Show scores 11+',
      onPress: () => setIsShowingHighScores(!isShowingHighScores),
    },
    { text: 'X', label: 'Picked up', onPress: () => enterScore({ strokes: null, isPickedUp: true }) },
  ];
  return chunk(keys, KEYS_PER_ROW).map((rowKeys, rowIndex) => (
    <Row key={rowIndex} gap={6}>
      {rowKeys.map(({ text, label, onPress }) => (
        <Touchable key={text} aria-label={label} hasHaptic style={styles.key} onPress={onPress}>
          <Text variant="heading" maxFontSizeMultiplier={1}>
            {text}
          </Text>
        </Touchable>
      ))}
    </Row>
  ));
}

interface HoleEntryProps {
  courseName: string;
  holes: PlayedHole[];
  scores: EnteredScores;
  onChange(scores: EnteredScores): void;
  onSave(holeScores: EnteredScore[]): void;
  onBack(): void;
}

/** A scorecard with a keypad. Each key scores the selected hole and moves to the next. */
export function HoleEntry({
  courseName,
  holes,
  scores,
  onChange,
  onSave,
  onBack,
}: HoleEntryProps): ReactNode {
  const styles = useStyles();
  const cells = holes.map((hole, index) => ({ ...hole, index, score: scores[index] ?? UNPLAYED_SCORE }));
  const blankCells = cells.filter(({ score }) => score === UNPLAYED_SCORE);
  const [selectedIndex, setSelectedIndex] = useState(blankCells[0]?.index ?? 0);
  useAndroidBack(onBack);
  const selectedHole = getItemAt(holes, selectedIndex);
  const totalStrokes = sumBy(cells, ({ score }) => score.strokes ?? 0);
  const toPar = sumBy(cells, ({ score, par }) => (score.strokes ?? par) - par);

  function enterScore(score: EnteredScore): void {
    onChange({ ...scores, [selectedIndex]: score });
    setSelectedIndex(Math.min(selectedIndex + 1, holes.length - 1));
  }

  const footer = (
    <>
      {blankCells.length === 0 ? (
        <Button label="Save round" onPress={() => onSave(cells.map(({ score }) => score))} />
      ) : (
        <Row justify="space-between" align="baseline">
          <Text variant="heading" aria-live="polite" maxFontSizeMultiplier={1.2}>
            {`Hole ${selectedHole.holeNumber} · Par ${selectedHole.par}`}
          </Text>
          <Text variant="captionStrong" color="textMuted" maxFontSizeMultiplier={1.2}>
            {blankCells.length} to go
          </Text>
        </Row>
      )}
      <Keypad onEnter={enterScore} />
    </>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={courseName}
          subtitle={
            totalStrokes === 0 ? 'Tap each score in order' : `${totalStrokes} strokes · ${formatToPar(toPar)}`
          }
          leading={<IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        />
      }
      footer={footer}
    >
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
              <Column align="center">
                <Text variant="captionStrong" maxFontSizeMultiplier={1.2}>
                  {holeNumber}
                </Text>
                <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.2}>
                  Par {par}
                </Text>
              </Column>
              <ScoreMark {...score} par={par} size={36} />
            </Touchable>
          ))}
        </Row>
      </Card>
      <Text variant="caption" color="textMuted" align="center">
        X marks a pickup. You can add putts and fairways later from the round’s scorecard.
      </Text>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 8 },
  cell: {
    alignItems: 'center',
    gap: 4,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.surface,
  },
  selectedCell: { backgroundColor: colors.tint, borderColor: colors.primary },
  key: {
    flex: 1,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
