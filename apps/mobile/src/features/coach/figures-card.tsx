import type { ChatFigure } from '@golf/domain/coach';
import type { ReactNode } from 'react';

import { Card, CATEGORY_COLORS, Column, ProgressBar, Row, Text } from '../../ui/index.ts';

function FigureValue({ figure: { value, note } }: { figure: ChatFigure }): ReactNode {
  return (
    <Row gap={5} align="baseline">
      <Text variant="subheading">{value}</Text>
      {note !== undefined && (
        <Text variant="caption" color="textMuted">
          {note}
        </Text>
      )}
    </Row>
  );
}

function FigureBar({ figure }: { figure: ChatFigure }): ReactNode {
  const { label, bar } = figure;
  if (!bar) return null;
  return (
    <Column accessible gap={4}>
      <Row justify="space-between" align="baseline">
        <Text variant="captionStrong">{label}</Text>
        <FigureValue figure={figure} />
      </Row>
      <Column aria-hidden>
        <ProgressBar
          label={label}
          fraction={bar.fraction}
          markerFraction={bar.markerFraction}
          color={bar.category && CATEGORY_COLORS[bar.category]}
        />
      </Column>
    </Column>
  );
}

/** Draws the `figures` that have a bar, followed by the others as numbers. */
export function FiguresCard({ figures }: { figures: readonly ChatFigure[] }): ReactNode {
  const plainFigures = figures.filter((figure) => !figure.bar);
  return (
    <Card>
      {figures.map((figure) => (
        <FigureBar key={figure.label} figure={figure} />
      ))}
      {plainFigures.length > 0 && (
        <Row canWrap gap={12}>
          {plainFigures.map((figure) => (
            <Column key={figure.label} accessible style={{ flexGrow: 1, minWidth: '26%' }}>
              <Text variant="captionStrong">{figure.label}</Text>
              <FigureValue figure={figure} />
            </Column>
          ))}
        </Row>
      )}
    </Card>
  );
}
