import { toCalendarDate } from '@golf/domain/primitives';
import { setRoundDate } from '@golf/domain/rounds';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import type { OwnRound } from './use-round.ts';

/** Corrects the date of a saved round. Only a live round can move to a future day. */
export function RoundDateRow({ round, player }: OwnRound): ReactNode {
  const { DateTimePicker, clock } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return (
    <ListRow
      title="Date"
      leading={<IconTile icon={CalendarDays} size={40} />}
      trailing={
        <DateTimePicker
          mode="date"
          label="Date"
          value={parseISO(round.playedOn)}
          maximumDate={player.status === 'live' ? undefined : clock.getNow()}
          onChange={(date) =>
            enqueueMutation(setRoundDate, { roundId: round.id, playedOn: toCalendarDate(date) })
          }
        />
      }
    />
  );
}
