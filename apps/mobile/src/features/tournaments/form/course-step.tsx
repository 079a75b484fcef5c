import { courseCardType, getCourseHoleCount, type Course, type CourseCard } from '@golf/domain/courses';
import { formatDistance, getItemAt } from '@golf/domain/primitives';
import { describeCardHole, formatHoleNumbers, listCardHoles, selectTeeSet } from '@golf/domain/strategy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDocument } from '../../../sync/hooks.ts';
import { Card, Column, SectionHeader, Text, useIsShortWindow } from '../../../ui/index.ts';
import { CoursePicker } from '../../courses/course-picker.tsx';
import { TeePicker } from '../../courses/tee-picker.tsx';
import { HoleBars } from '../../hole-map/hole-bars.tsx';
import { useProfile } from '../../profile/use-profile.ts';
import type { StepProps } from './step-props.ts';

const LONG_HOLE_COUNT = 3;

/** The length of each hole from the chosen tees. It renders nothing unless the card has every distance. */
function CourseLengthCard({ course, teeSetId }: { course: Course; teeSetId: string | null }): ReactNode {
  const { distanceUnit } = useProfile();
  const isShortWindow = useIsShortWindow();
  const holes = listCardHoles(course, teeSetId).map((hole) => describeCardHole(hole, null));
  if (holes.some((hole) => hole.isLengthAssumed)) return null;
  const longHoles = sortBy(sortBy(holes, ['lengthYards']).slice(-LONG_HOLE_COUNT), ['holeNumber']);
  return (
    <Card variant="hero" gap={16}>
      <Column gap={2}>
        <Text variant="overline" color="accent">
          {selectTeeSet(course, teeSetId).name} tees · Par {sumBy(holes, (hole) => hole.par)}
        </Text>
        <Text variant="largeTitle" color="onHero">
          {formatDistance(
            sumBy(holes, (hole) => hole.lengthYards),
            distanceUnit,
          )}
        </Text>
        <Text variant="caption" color="onHeroMuted">
          The longest are {formatHoleNumbers(longHoles.map((hole) => hole.holeNumber))}.
        </Text>
      </Column>
      <HoleBars
        height={isShortWindow ? 80 : 190}
        labelColor="onHeroMuted"
        bars={holes.map((hole) => ({
          holeNumber: hole.holeNumber,
          value: hole.lengthYards,
          color: longHoles.includes(hole) ? 'accent' : 'borderStrong',
        }))}
      />
    </Card>
  );
}

export function CourseStep({ control }: StepProps): ReactNode {
  const { field: cardField } = useController({ control, name: 'courseCardId' });
  const { field: teeField } = useController({ control, name: 'teeSetId' });
  const { field: holesField } = useController({ control, name: 'dreadedHoles' });
  const selectedCard = useDocument(courseCardType, cardField.value ?? '');

  function selectCard({ id, course }: CourseCard): void {
    cardField.onChange(id);
    teeField.onChange(getItemAt(course.teeSets, 0).id);
    holesField.onChange(holesField.value.filter((holeNumber) => holeNumber <= getCourseHoleCount(course)));
  }

  return (
    <>
      <CoursePicker selectedCardId={cardField.value} onSelect={selectCard} />
      {selectedCard && (
        <>
          <SectionHeader title="Tees" />
          <TeePicker
            course={selectedCard.course}
            teeSetId={teeField.value ?? ''}
            onChange={({ id }) => teeField.onChange(id)}
          />
          <CourseLengthCard course={selectedCard.course} teeSetId={teeField.value} />
        </>
      )}
    </>
  );
}
