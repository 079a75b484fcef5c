import { computeTotalDistance, computeTotalPar, type Course } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { range } from 'es-toolkit/math/range';
import { capitalize } from 'es-toolkit/string/capitalize';
import { useState, type ReactNode } from 'react';

import { Card, Column, Row, Text } from '../../ui/index.ts';
import { createCourseRows, ScoreGrid } from '../rounds/score-grid.tsx';
import { TeeChips } from './tee-chips.tsx';

export function CourseFigure({ label, value }: { label: string; value?: string | number | null }): ReactNode {
  return (
    <Column align="center" accessible>
      <Text variant="heading" maxFontSizeMultiplier={1.1}>
        {value ?? '–'}
      </Text>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Column>
  );
}

/** The printed card of `course`, one tee at a time. */
export function CourseScorecard({ course }: { course: Course }): ReactNode {
  const [chosenIndex, setChosenIndex] = useState(0);
  const teeIndex = Math.min(chosenIndex, course.teeSets.length - 1);
  const { holes, rating } = getItemAt(course.teeSets, teeIndex);
  const figures = [
    { label: 'Par', value: computeTotalPar(holes) },
    { label: capitalize(course.distanceUnit), value: computeTotalDistance(holes) },
    { label: holes.length === 9 ? 'Rating, 18' : 'Rating', value: rating?.courseRating.toFixed(1) },
    { label: 'Slope', value: rating?.slopeRating },
  ];
  return (
    <>
      <TeeChips tees={course.teeSets} selectedIndex={teeIndex} onSelect={setChosenIndex} />
      <Card style={{ paddingHorizontal: 0 }}>
        <Row gap={0} justify="space-around">
          {figures.map((figure) => (
            <CourseFigure key={figure.label} {...figure} />
          ))}
        </Row>
      </Card>
      <ScoreGrid playOrder={range(1, holes.length + 1)} rows={createCourseRows(holes, course.distanceUnit)} />
    </>
  );
}
