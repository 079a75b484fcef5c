import { drillLogType, practicePlanType } from '@golf/domain/practice';
import type { ReminderSchedule } from '@golf/domain/reminders';
import { rulesAnswerType } from '@golf/domain/rules';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { ConnectionError } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useDocuments, useSyncStatus } from '../../sync/hooks.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { createReminderPublisher } from './reminder-publisher.ts';
import { readReminderSchedule } from './stored-schedule.ts';
import { useNotificationPermission } from './use-notification-permission.ts';
import { useReminderSettings } from './use-reminder-settings.ts';

/** Keeps the work out of the frame of a tap, and merges a burst of changes. */
const DEBOUNCE_MS = 500;

function ActiveScheduler(): null {
  const services = useServices();
  const account = useAccount();
  const [publishReminders] = useState(() => createReminderPublisher(services, account));
  const settings = useReminderSettings();
  const isMember = useMembershipStatus() === 'active';
  const isOnline = useSyncStatus() === 'online';
  const plans = useDocuments(practicePlanType);
  const drillLogs = useDocuments(drillLogType);
  const rulesAnswers = useDocuments(rulesAnswerType);

  useEffect(() => {
    const abortController = new AbortController();
    const getSchedule = (): ReminderSchedule =>
      readReminderSchedule(account.store, account.userId, {
        settings,
        isMember,
        now: services.clock.getNow(),
      });

    function refreshReminders(): void {
      publishReminders(getSchedule, isOnline, abortController.signal).catch((error: unknown) => {
        // A lost connection is retried when `isOnline` or the app state changes.
        if (!(error instanceof ConnectionError)) services.analytics.captureException(error);
      });
    }

    const timer = setTimeout(refreshReminders, DEBOUNCE_MS);
    const subscription = AppState.addEventListener('change', refreshReminders);
    return () => {
      abortController.abort();
      clearTimeout(timer);
      subscription.remove();
    };
  }, [services, account, publishReminders, settings, isMember, isOnline, plans, drillLogs, rulesAnswers]);
  return null;
}

/**
 * Keeps reminders current once notifications are allowed. It does not subscribe to rounds, so a score tap
 * never runs it. A finished round is taken into account when the app next leaves the foreground.
 */
export function ReminderScheduler(): ReactNode {
  return useNotificationPermission().permission === 'granted' && <ActiveScheduler />;
}
