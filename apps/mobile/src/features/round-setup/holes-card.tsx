import { getCourseHoleCount } from '@golf/domain/courses';
import { getItemAt, toCalendarDate } from '@golf/domain/primitives';
import { createPlayOrder, type Round } from '@golf/domain/rounds';
import { parseISO } from 'date-fns/parseISO';
import { range } from 'es-toolkit';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { Column, ListCard, ListRow, SegmentedControl, SwitchRow, Text } from '../../ui/index.ts';
import { NumberSheet } from '../live-round/number-sheet.tsx';

const LAYOUTS = {
  full: { holeCount: 18, startHoleNumber: 1 },
  front: { holeCount: 9, startHoleNumber: 1 },
  back: { holeCount: 9, startHoleNumber: 10 },
};

const LAYOUT_OPTIONS = [
  { value: 'full', label: '18 holes' },
  { value: 'front', label: 'Front 9' },
  { value: 'back', label: 'Back 9' },
] as const;

/** Chooses the play order and the date of `draft`. */
export function HolesCard({ draft, onChange }: { draft: Round; onChange(draft: Round): void }): ReactNode {
  const { DateTimePicker } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const courseHoleCount = getCourseHoleCount(draft.course);
  const startHoleNumber = getItemAt(draft.playOrder, 0);
  const firstNine = draft.playOrder.slice(0, 9);
  const isFullCourse = new Set(draft.playOrder).size === 18;
  const nineLayout = startHoleNumber === 10 ? 'back' : 'front';
  const setPlayOrder = (playOrder: number[]): void => onChange({ ...draft, playOrder });

  return (
    <>
      <ListCard>
        {courseHoleCount === 18 && (
          <Column style={{ paddingVertical: 12 }}>
            <SegmentedControl
              label="Holes"
              options={LAYOUT_OPTIONS}
              value={isFullCourse ? 'full' : nineLayout}
              onChange={(layout) => setPlayOrder(createPlayOrder({ courseHoleCount, ...LAYOUTS[layout] }))}
            />
          </Column>
        )}
        {isFullCourse ? (
          <ListRow
            title="Start on"
            trailing={<Text color="textMuted">Hole {startHoleNumber}</Text>}
            onPress={() => setIsSheetOpen(true)}
          />
        ) : (
          <SwitchRow
            title="Play the nine twice"
            value={draft.playOrder.length === 18}
            onChange={(isTwice) => setPlayOrder(isTwice ? [...firstNine, ...firstNine] : firstNine)}
          />
        )}
        <ListRow
          title="Date"
          trailing={
            <DateTimePicker
              mode="date"
              label="Date"
              value={parseISO(draft.playedOn)}
              onChange={(date) => onChange({ ...draft, playedOn: toCalendarDate(date) })}
            />
          }
        />
      </ListCard>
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
