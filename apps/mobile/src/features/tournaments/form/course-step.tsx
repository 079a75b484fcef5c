import { courseCardType, getCourseHoleCount, type CourseCard } from '@golf/domain/courses';
import { formatDistance, getItemAt } from '@golf/domain/primitives';
import { describeCardHole, describeHoleFacts, listCardHoles } from '@golf/domain/strategy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { useDocument } from '../../../sync/hooks.ts';
import { Card, Column, SectionHeader, Text } from '../../../ui/index.ts';
import { CoursePicker } from '../../courses/course-picker.tsx';
import { TeePicker } from '../../courses/tee-picker.tsx';
import { useCourseLayout } from '../../hole-layout/use-course-layout.ts';
import { FittedHoleMap } from '../../hole-map/fitted-hole-map.tsx';
import { useProfile } from '../../profile/use-profile.ts';
import type { StepProps } from './step-props.ts';

/** The first hole and the total length from the chosen tees. */
function OpeningHoleCard({ card, teeSetId }: { card: CourseCard; teeSetId: string | null }): ReactNode {
  const { distanceUnit } = useProfile();
  const courseLayout = useCourseLayout(card.id);
  const holes = listCardHoles(card.course, teeSetId).map((hole) => describeCardHole(hole, courseLayout));
  const firstHole = getItemAt(holes, 0);
  const totalYards = sumBy(holes, (hole) => hole.lengthYards);
  return (
    <Card variant="hero" gap={0} style={{ flexGrow: 1, flexDirection: 'row', minHeight: 170, padding: 0 }}>
      <Column flex={1} gap={4} justify="flex-end" style={{ padding: 18 }}>
        <Text variant="overline" color="accent">
          The first tee
        </Text>
        <Text variant="subheading" color="onHero" maxFontSizeMultiplier={1.2}>
          {describeHoleFacts({ ...firstHole, strokeIndex: null }, distanceUnit)}
        </Text>
        {holes.every((hole) => !hole.isLengthAssumed) && (
          <Text variant="caption" color="onHeroMuted">
            The course plays {formatDistance(totalYards, distanceUnit)} from these tees.
          </Text>
        )}
      </Column>
      <FittedHoleMap hole={firstHole} insetTop={12} style={{ flex: 1 }} />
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
          <OpeningHoleCard card={selectedCard} teeSetId={teeField.value} />
        </>
      )}
    </>
  );
}
