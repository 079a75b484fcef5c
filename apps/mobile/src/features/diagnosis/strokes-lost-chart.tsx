import { roundStrokesLost, SHOT_CATEGORIES, type ShotCategory, type StrokesLost } from '@golf/domain/stats';
import { maxBy } from 'es-toolkit/array/maxBy';
import type { ReactNode } from 'react';

import { Card, Column, createThemedStyles, RADIUS, Row, Text, useTheme } from '../../ui/index.ts';
import { formatChange } from '../progress/format-change.ts';
import { HoleDrawing } from './hole-drawing.tsx';

/** Four figures share one row. */
const MAX_FIGURE_SCALE = 1.1;

const SHOT_LABELS: Record<ShotCategory, string> = {
  teeShots: 'Tee',
  approach: 'Approach',
  shortGame: 'Short game',
  putting: 'Putting',
};

function describeDirection(loss: number): string {
  return loss > 0 ? 'lost' : 'gained';
}

function findLargestLoss({ byCategory }: StrokesLost): ShotCategory | undefined {
  const losingCategories = SHOT_CATEGORIES.filter((category) => byCategory[category] > 0);
  return maxBy(losingCategories, (category) => byCategory[category]);
}

function ShotFigure({
  label,
  loss,
  isLargest,
}: {
  label: string;
  loss?: number;
  isLargest: boolean;
}): ReactNode {
  const styles = useStyles();
  const captionColor = isLargest ? 'surface' : 'text';
  const lossColor = (loss ?? 0) > 0 ? 'danger' : 'positive';
  return (
    <Column accessible flex={1} align="center" style={[styles.figure, isLargest && styles.largestFigure]}>
      <Text variant="micro" color={captionColor} maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
        {label}
      </Text>
      <Text variant="title" color={isLargest ? 'surface' : lossColor} maxFontSizeMultiplier={1}>
        {loss === undefined ? '?' : formatChange(-loss)}
      </Text>
      {loss !== undefined && (
        <Text variant="micro" color={captionColor} maxFontSizeMultiplier={MAX_FIGURE_SCALE}>
          {describeDirection(loss)}
        </Text>
      )}
    </Column>
  );
}

interface StrokesLostChartProps {
  title: string;
  /** Follows the total, such as "2.4 lost", when there is one. */
  caption: string;
  /** Null shows the hole without figures. */
  strokesLost: StrokesLost | null;
  /** Shown under the hole. */
  footer?: ReactNode;
}

/** Strokes lost at each stage of a hole, in the strokes-gained convention: a loss is negative. */
export function StrokesLostChart({ title, caption, strokesLost, footer }: StrokesLostChartProps): ReactNode {
  const styles = useStyles();
  const { sceneColors } = useTheme();
  const figures = strokesLost ? roundStrokesLost(strokesLost) : undefined;
  const largestCategory = figures && findLargestLoss(figures);
  return (
    <Card gap={0} style={{ padding: 0 }}>
      <Column style={{ backgroundColor: sceneColors.sky }}>
        <Column gap={2} style={styles.header}>
          <Text role="heading" variant="subheading">
            {title}
          </Text>
          <Text variant="caption" color="textMuted">
            {figures && (
              <Text variant="captionStrong">
                {`${Math.abs(figures.scoringGap).toFixed(1)} ${describeDirection(figures.scoringGap)} `}
              </Text>
            )}
            {caption}
          </Text>
        </Column>
        <Row gap={2} style={styles.figures}>
          {SHOT_CATEGORIES.map((category) => (
            <ShotFigure
              key={category}
              label={SHOT_LABELS[category]}
              loss={figures?.byCategory[category]}
              isLargest={category === largestCategory}
            />
          ))}
        </Row>
        <HoleDrawing highlightedCategory={largestCategory} />
      </Column>
      {footer}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { padding: 16, paddingBottom: 10 },
  figures: { paddingHorizontal: 8 },
  figure: { paddingVertical: 7, borderRadius: RADIUS.control },
  largestFigure: { backgroundColor: colors.danger },
}));
