import { toCalendarDate } from '@golf/domain/primitives';
import { setRoundDate } from '@golf/domain/rounds';
import { parseISO } from 'date-fns/parseISO';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { IconTile, Row, Text } from '../../ui/index.ts';
import type { OwnRound } from './use-round.ts';

/** Corrects the date of a saved round. Only a live round can move to a future day. */
export function RoundDateRow({ round, player }: OwnRound): ReactNode {
  const { DateTimePicker, clock } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return (
    <Row canWrap gap={12} style={{ paddingVertical: 10 }}>
      <IconTile icon={CalendarDays} size={40} />
      <Text variant="bodyStrong" style={{ flexGrow: 1 }}>
        Date
      </Text>
      <DateTimePicker
        mode="date"
        label="Date"
        value={parseISO(round.playedOn)}
        maximumDate={player.status === 'live' ? undefined : clock.getNow()}
        onChange={(date) =>
          enqueueMutation(setRoundDate, { roundId: round.id, playedOn: toCalendarDate(date) })
        }
      />
    </Row>
  );
}
