import { getCourseHoleCount, type CourseCard, type TeeSet } from '@golf/domain/courses';
import { findPlayedRating } from '@golf/domain/handicap';
import { getItemAt } from '@golf/domain/primitives';
import { createPlayOrder, ROUND_LAYOUTS } from '@golf/domain/rounds';
import { listCardHoles, type CardHole } from '@golf/domain/strategy';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Notice, Row, SegmentedControl, Text } from '../../ui/index.ts';
import { TeePicker } from '../courses/tee-picker.tsx';
import { LAYOUT_OPTIONS } from '../round-setup/holes-picker.tsx';

type Layout = keyof typeof ROUND_LAYOUTS;

const NINE_HOLE_COURSE_OPTIONS: { value: Layout; label: string }[] = [
  { value: 'front', label: '9 holes' },
  { value: 'full', label: '18 holes' },
];

export interface RoundDetails {
  card: CourseCard;
  teeSet: TeeSet;
  layout: Layout;
  date: Date;
}

export function listPlayedHoles({ card, teeSet, layout }: RoundDetails): CardHole[] {
  const holes = listCardHoles(card.course, teeSet.id);
  const playOrder = createPlayOrder({ courseHoleCount: holes.length, ...ROUND_LAYOUTS[layout] });
  return playOrder.map((holeNumber) => getItemAt(holes, holeNumber - 1));
}

/** The tees, holes and date of a past round. */
export function RoundDetailFields({
  details,
  onChange,
}: {
  details: RoundDetails;
  onChange(details: RoundDetails): void;
}): ReactNode {
  const { DateTimePicker, clock } = useServices();
  const { course } = details.card;
  return (
    <>
      <Row justify="space-between">
        <Text variant="bodyStrong">Date played</Text>
        <DateTimePicker
          mode="date"
          label="Date played"
          value={details.date}
          maximumDate={clock.getNow()}
          onChange={(date) => onChange({ ...details, date })}
        />
      </Row>
      <TeePicker
        course={course}
        teeSetId={details.teeSet.id}
        onChange={(teeSet) => onChange({ ...details, teeSet })}
      />
      {findPlayedRating(details.teeSet, listPlayedHoles(details)) === null && (
        <Notice
          tone="warning"
          message="These tees have no rating and slope, so this round won’t count toward your handicap."
        />
      )}
      <SegmentedControl
        label="Holes played"
        options={getCourseHoleCount(course) === 9 ? NINE_HOLE_COURSE_OPTIONS : LAYOUT_OPTIONS}
        value={details.layout}
        onChange={(layout) => onChange({ ...details, layout })}
      />
    </>
  );
}
