import { formatDate, toCalendarDate } from '@golf/domain/primitives';
import { getReminderTime, updateReminderSettings } from '@golf/domain/reminders';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { useServices } from '../../services/services.ts';
import { useNow } from '../../services/use-now.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import {
  Button,
  Card,
  Column,
  HeroLandscape,
  IconTile,
  ListCard,
  ListRow,
  LoadingState,
  Screen,
  ScreenHeader,
  SwitchRow,
  Text,
  useIsShortWindow,
} from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { readReminderSchedule } from './stored-schedule.ts';
import { useNotificationPermission } from './use-notification-permission.ts';
import { useReminderSettings } from './use-reminder-settings.ts';

const SWITCHES = [
  {
    key: 'isPracticeEnabled',
    icon: CalendarDays,
    title: 'Planned practice',
    subtitle: 'On the day of a session',
  },
  {
    key: 'isVitalityEnabled',
    icon: TrendingDown,
    title: 'Vitality about to fade',
    subtitle: 'The day before a skill slips',
  },
  { key: 'isDailyRuleEnabled', icon: BookOpen, title: 'Daily rule', subtitle: 'If you haven’t answered it' },
] as const;

interface StatusCardProps {
  /** The instant of the next reminder, if one is scheduled. */
  dueAt?: string;
  title: string;
  message: string;
  children?: ReactNode;
}

/** Shows `title` and `message` as a notification on a lock screen. */
function StatusCard({ dueAt, title, message, children }: StatusCardProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  return (
    <Card variant="hero" style={{ flexGrow: 1 }}>
      <Column align="center">
        <Text variant="overline" color="accent">
          {dueAt ? `Next · ${formatDate(dueAt, 'shortWithWeekday')}` : 'Reminders'}
        </Text>
        <Text variant="largeTitle" color="onHero">
          {dueAt ? formatDate(dueAt, 'time') : 'All quiet'}
        </Text>
      </Column>
      <ListCard>
        <ListRow leading={<IconTile icon={dueAt ? Bell : BellOff} />} title={title} subtitle={message} />
      </ListCard>
      {children}
      {!isShortWindow && (
        <Column style={{ flexGrow: 1, minHeight: 145, margin: -18, marginTop: 0, overflow: 'hidden' }}>
          <HeroLandscape style={{ position: 'absolute', bottom: 0 }} />
        </Column>
      )}
    </Card>
  );
}

function NextReminderCard(): ReactNode {
  const { store, userId } = useAccount();
  const settings = useReminderSettings();
  const isMember = useMembershipStatus() === 'active';
  const { localReminders, pushReminders } = readReminderSchedule(store, userId, {
    settings,
    isMember,
    now: useNow(),
  });
  const reminder = localReminders[0] ?? pushReminders[0];
  if (!reminder)
    return (
      <StatusCard
        title="Nothing coming up"
        message="You’ll hear from us only about what’s switched on below."
      />
    );
  return <StatusCard dueAt={reminder.dueAt} title={reminder.title} message={reminder.body} />;
}

function PermissionCard(): ReactNode {
  const { permission, requestPermission } = useNotificationPermission();
  switch (permission) {
    case undefined:
      return <LoadingState blockHeights={[112]} />;
    case 'granted':
      return <NextReminderCard />;
    case 'undetermined':
      return (
        <StatusCard title="A nudge when it helps" message="Allow notifications to get the reminders below.">
          <Button variant="accent" label="Allow notifications" onPress={requestPermission} />
        </StatusCard>
      );
    case 'denied':
      return (
        <StatusCard
          title="Notifications are blocked"
          message="Turn them on for Golf Improvement in your phone’s settings."
        >
          <Button variant="accent" label="Open phone settings" onPress={() => void Linking.openSettings()} />
        </StatusCard>
      );
  }
}

export function RemindersScreen(): ReactNode {
  const { DateTimePicker } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const settings = useReminderSettings();
  const today = toCalendarDate(useNow());
  return (
    <Screen header={<ScreenHeader title="Notifications" />}>
      <PermissionCard />
      <ListCard>
        {SWITCHES.map(({ key, icon, ...text }) => (
          <SwitchRow
            key={key}
            {...text}
            leading={<IconTile icon={icon} size={40} />}
            value={settings[key]}
            onChange={(isEnabled) => enqueueMutation(updateReminderSettings, { [key]: isEnabled })}
          />
        ))}
        <ListRow
          title="Time"
          leading={<IconTile icon={Clock} size={40} />}
          trailing={
            <DateTimePicker
              mode="time"
              label="Reminder time"
              value={getReminderTime(today, settings.minuteOfDay)}
              onChange={(time) =>
                enqueueMutation(updateReminderSettings, {
                  minuteOfDay: time.getHours() * 60 + time.getMinutes(),
                })
              }
            />
          }
        />
      </ListCard>
      <Text variant="caption" color="textMuted">
        You get at most one reminder a day: the first on this list that applies. Invites and scores from
        friends arrive as they happen.
      </Text>
    </Screen>
  );
}
