import { computeTotalDistance, computeTotalPar, type Course, type TeeHole } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import { capitalize, chunk } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { Card, Column, createThemedStyles, Row, Text } from '../../ui/index.ts';
import { TeeChips } from './tee-chips.tsx';

function NineTable({
  holes,
  nineIndex,
  unitLabel,
}: {
  holes: TeeHole[];
  nineIndex: number;
  unitLabel: string;
}): ReactNode {
  const styles = useStyles();
  const rows = [
    {
      label: 'Hole',
      values: holes.map((_hole, index) => nineIndex * 9 + index + 1),
      total: nineIndex === 0 ? 'Out' : 'In',
      style: styles.headerRow,
    },
    { label: unitLabel, values: holes.map((hole) => hole.distance), total: computeTotalDistance(holes) },
    {
      label: 'Par',
      values: holes.map((hole) => hole.par),
      total: computeTotalPar(holes),
      style: styles.parRow,
    },
    { label: 'Index', values: holes.map((hole) => hole.strokeIndex), total: null },
  ];
  return rows
    .filter(({ values }) => values.some((value) => value !== null))
    .map(({ label, values, total, style }, rowIndex) => {
      // Eleven columns fill the width, so the text cannot grow.
      const textProps = {
        color: rowIndex === 0 ? 'onHero' : 'text',
        maxFontSizeMultiplier: 1,
        numberOfLines: 1,
      } as const;
      return (
        <Row key={label} gap={0} accessible style={[styles.row, style]}>
          <Text variant="micro" style={styles.label} {...textProps}>
            {label}
          </Text>
          {values.map((value, index) => (
            <Text
              key={index}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              style={styles.value}
              {...textProps}
            >
              {value ?? '–'}
            </Text>
          ))}
          <Text variant="captionStrong" style={[styles.value, styles.total]} {...textProps}>
            {total}
          </Text>
        </Row>
      );
    });
}

/** The printed card of `course`, one tee at a time. */
export function CourseScorecard({ course }: { course: Course }): ReactNode {
  const styles = useStyles();
  const [chosenIndex, setChosenIndex] = useState(0);
  const teeIndex = Math.min(chosenIndex, course.teeSets.length - 1);
  const { holes, rating } = getItemAt(course.teeSets, teeIndex);
  const unitLabel = capitalize(course.distanceUnit);
  const figures = [
    { label: 'Par', value: computeTotalPar(holes) },
    { label: unitLabel, value: computeTotalDistance(holes) },
    { label: holes.length === 9 ? 'Rating, 18' : 'Rating', value: rating?.courseRating.toFixed(1) },
    { label: 'Slope', value: rating?.slopeRating },
  ];
  return (
    <>
      <TeeChips tees={course.teeSets} selectedIndex={teeIndex} onSelect={setChosenIndex} />
      <Card gap={0} style={styles.card}>
        <Row gap={0} style={styles.figures}>
          {figures.map(({ label, value }) => (
            <Column key={label} flex={1} align="center" accessible>
              <Text variant="heading" maxFontSizeMultiplier={1.2}>
                {value ?? '–'}
              </Text>
              <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </Column>
          ))}
        </Row>
        {chunk(holes, 9).map((nineHoles, nineIndex) => (
          <NineTable key={nineIndex} holes={nineHoles} nineIndex={nineIndex} unitLabel={unitLabel} />
        ))}
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  figures: { paddingVertical: 14 },
  row: { height: 34 },
  headerRow: { backgroundColor: colors.hero },
  parRow: { backgroundColor: colors.tint },
  label: { width: 50, paddingLeft: 10 },
  value: { flex: 1, fontSize: 12, letterSpacing: -0.3, textAlign: 'center' },
  total: { flex: 1.55 },
}));
