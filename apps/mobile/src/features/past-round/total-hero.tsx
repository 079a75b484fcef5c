import { computePlayerTotals, formatToPar } from '@golf/domain/rounds';
import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import {
  Card,
  ColorSchemeContext,
  Column,
  createThemedStyles,
  FONT_FAMILIES,
  FormTextField,
  Row,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { useFinishedRounds } from '../rounds/use-finished-rounds.ts';
import { createTotalSchema } from './past-round-form.ts';

const RECENT_ROUND_COUNT = 20;
const SCALE_LABELS = [
  { label: 'Par', align: 'left' },
  { label: 'Bogey golf', align: 'center' },
  { label: 'Doubles', align: 'right' },
] as const;

interface RoundSize {
  par: number;
  holeCount: number;
}

/** A tick for each stroke from par to double bogey golf, filled up to `toPar`. */
function ScoreScale({ par, holeCount, toPar }: RoundSize & { toPar: number | null }): ReactNode {
  const styles = useStyles();
  const markerIndex = toPar === null ? -1 : clamp(toPar, 0, 2 * holeCount);
  return (
    <Column aria-hidden gap={4}>
      <Row gap={0} justify="space-between" align="flex-end" style={styles.ticks}>
        {range(2 * holeCount + 1).map((index) => (
          <View
            key={index}
            style={[
              styles.tick,
              index % holeCount === 0 && styles.labeledTick,
              index <= markerIndex && styles.filledTick,
              index === markerIndex && styles.markerTick,
            ]}
          />
        ))}
      </Row>
      <Row justify="space-between">
        {SCALE_LABELS.map(({ label, align }, index) => (
          <Text
            key={label}
            variant="micro"
            color="onHeroMuted"
            align={align}
            maxFontSizeMultiplier={1.1}
            style={{ flex: 1 }}
          >
            {label} {par + index * holeCount}
          </Text>
        ))}
      </Row>
    </Column>
  );
}

/** Returns the golfer's recent average to par over `holeCount` holes, or null without such a round. */
function useAverageToPar(holeCount: number): number | null {
  const recentRounds = useFinishedRounds()
    .filter(({ holes, isScramble }) => holes.length === holeCount && !isScramble)
    .slice(-RECENT_ROUND_COUNT);
  if (recentRounds.length === 0) return null;
  return Math.round(meanBy(recentRounds, ({ round, player }) => computePlayerTotals(round, player).toPar));
}

interface TotalHeroProps extends RoundSize {
  control: Control<{ totalStrokes: string }, unknown, { totalStrokes: number }>;
}

/** The field for the total, with that score against par and the golfer's average. */
export function TotalHero({ control, par, holeCount }: TotalHeroProps): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const averageToPar = useAverageToPar(holeCount);
  const total = createTotalSchema(par, holeCount).safeParse(useWatch({ control })).data;
  const toPar = total ? total.totalStrokes - par : null;
  const facts = [
    toPar === null ? `Par is ${par}` : `${formatToPar(toPar)} to par`,
    averageToPar !== null && `you average ${formatToPar(averageToPar)}`,
  ];
  return (
    <Card variant="hero" gap={8} style={styles.hero}>
      <Text role="heading" variant="heading" color="onHero" align="center" maxFontSizeMultiplier={1.2}>
        What did you shoot?
      </Text>
      {/* A hero is dark in both themes. */}
      <ColorSchemeContext value="dark">
        <Column align="center" gap={6}>
          <FormTextField
            control={control}
            name="totalStrokes"
            label="Total strokes"
            isLabelHidden
            placeholder="– –"
            inputMode="numeric"
            maxFontSizeMultiplier={1}
            style={styles.input}
          />
          <Text variant="captionStrong" color="onHeroMuted" align="center" aria-live="polite">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </ColorSchemeContext>
      {!isShortWindow && <ScoreScale par={par} holeCount={holeCount} toPar={toPar} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, justifyContent: 'space-evenly', paddingVertical: 12 },
  input: {
    alignSelf: 'center',
    width: 150,
    height: 76,
    paddingVertical: 0,
    backgroundColor: colors.heroControl,
    fontFamily: FONT_FAMILIES.display,
    fontSize: 58,
    textAlign: 'center',
  },
  ticks: { height: 24 },
  tick: { width: 3, height: 9, borderRadius: 2, backgroundColor: colors.borderStrong },
  labeledTick: { height: 15 },
  markerTick: { height: '100%' },
  filledTick: { backgroundColor: colors.accent },
}));
