import { getCourseHoleCount } from '@golf/domain/courses';
import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { createPlayOrder, ROUND_LAYOUTS, type Round } from '@golf/domain/rounds';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit/math/range';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Chip, Row, SegmentedControl } from '../../ui/index.ts';
import { NumberSheet } from '../live-round/number-sheet.tsx';

export const LAYOUT_OPTIONS = [
  { value: 'full', label: '18 holes' },
  { value: 'front', label: 'Front 9' },
  { value: 'back', label: 'Back 9' },
] as const;

/** Chooses the play order and the date of `draft`. */
export function HolesPicker({ draft, onChange }: { draft: Round; onChange(draft: Round): void }): ReactNode {
  const { DateTimePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const courseHoleCount = getCourseHoleCount(draft.course);
  const startHoleNumber = getItemAt(draft.playOrder, 0);
  const firstNine = draft.playOrder.slice(0, 9);
  const isFullCourse = new Set(draft.playOrder).size === 18;
  const isPlayedTwice = !isFullCourse && draft.playOrder.length === 18;
  const nineLayout = startHoleNumber === 10 ? 'back' : 'front';
  const setPlayOrder = (playOrder: number[]): void => onChange({ ...draft, playOrder });

  return (
    <>
      {courseHoleCount === 18 && (
        <SegmentedControl
          label="Holes"
          options={LAYOUT_OPTIONS}
          value={isFullCourse ? 'full' : nineLayout}
          onChange={(layout) => setPlayOrder(createPlayOrder({ courseHoleCount, ...ROUND_LAYOUTS[layout] }))}
        />
      )}
      <Row justify="space-between" canWrap gap={8}>
        {isFullCourse ? (
          <Chip label={`Start on hole ${startHoleNumber}`} onPress={() => setIsSheetOpen(true)} />
        ) : (
          <Chip
            role="checkbox"
            icon={Repeat}
            label="Play it twice"
            isSelected={isPlayedTwice}
            onPress={() => setPlayOrder(isPlayedTwice ? firstNine : [...firstNine, ...firstNine])}
          />
        )}
        <DateTimePicker
          mode="date"
          label="Date"
          value={parseISO(draft.playedOn)}
          onChange={(date) => onChange({ ...draft, playedOn: toCalendarDate(date) })}
        />
      </Row>
      {isSheetOpen && (
        <NumberSheet
          title="Start on hole"
          options={range(1, 19)}
          columnCount={6}
          value={startHoleNumber}
          onSelect={(holeNumber) =>
            setPlayOrder(createPlayOrder({ courseHoleCount, holeCount: 18, startHoleNumber: holeNumber }))
          }
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
