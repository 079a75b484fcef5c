import { practicePlanType } from '@golf/domain/practice';
import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { DEFAULT_REMINDER_SETTINGS } from '@golf/domain/reminders';
import { roundType } from '@golf/domain/rounds';
import { buildLiveRound, USER_ID } from '@golf/domain/test/builders';
import { createFakeClock } from '@golf/domain/test/fake-clock';
import { buildPracticePlan } from '@golf/domain/test/practice-builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';
import { createReminderPublisher } from './reminder-publisher.ts';
import { readReminderSchedule } from './stored-schedule.ts';

// The real function, wrapped so that a test can count its calls.
jest.mock('./stored-schedule.ts', () => {
  const actualModule = jest.requireActual('./stored-schedule.ts');
  return { ...actualModule, readReminderSchedule: jest.fn(actualModule.readReminderSchedule) };
});

function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

it('computes no schedule on a score tap', async () => {
  const round = buildLiveRound([{ strokes: 5 }]);
  const services = createTestServices();
  services.notifications.getPermission.mockResolvedValue('granted');
  await renderApp({ services, url: `/rounds/${round.id}`, documents: [[roundType, round]] });
  await advanceTimers();
  await advanceTimers();
  expect(services.notifications.replaceSchedule).toHaveBeenCalled();
  readReminderSchedule.mockClear();

  await fireEvent.press(screen.getByLabelText('5, Par'));
  await advanceTimers();

  expect(readReminderSchedule).not.toHaveBeenCalled();
});

it('asks for permission only after the offer on a scheduled plan is accepted', async () => {
  const plan = buildPracticePlan(['clock-drill'], { scheduledOn: '2026-05-23' });
  const { services } = await renderApp({ url: `/plans/${plan.id}`, documents: [[practicePlanType, plan]] });
  const acceptButton = await screen.findByLabelText('Remind me');
  expect(services.notifications.requestPermission).not.toHaveBeenCalled();

  await fireEvent.press(acceptButton);
  await advanceTimers();

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

describe('the publisher', () => {
  /** Creates a publisher that has run online at noon on May 14, with reminders at 17:00. */
  async function startPublisher() {
    const services = {
      ...createTestServices(),
      clock: createFakeClock(new Date(2026, 4, 14, 12).toISOString()),
    };
    const store = openStoredAccount(services);
    const publishReminders = createReminderPublisher(services, {
      store,
      apiClient: { callEndpoint: jest.fn() },
    });

    async function getFirstLocalTime({ isOnline = true, minuteOfDay = 17 * 60 } = {}) {
      const request = {
        settings: { ...DEFAULT_REMINDER_SETTINGS, minuteOfDay },
        isMember: true,
        now: services.clock.getNow(),
      };
      await publishReminders(
        () => readReminderSchedule(store, USER_ID, request),
        isOnline,
        new AbortController().signal,
      );
      return services.notifications.replaceSchedule.mock.lastCall[0][0].date;
    }

    await getFirstLocalTime();
    return { clock: services.clock, getFirstLocalTime };
  }

  it('adds no second reminder when the time moves later on the same day', async () => {
    const { clock, getFirstLocalTime } = await startPublisher();
    clock.advanceTime(6 * HOUR_MS);

    expect(await getFirstLocalTime({ minuteOfDay: 20 * 60 })).toEqual(new Date(2026, 4, 15, 20));
  });

  it('leaves a day to the server when it cannot cancel the push', async () => {
    const { clock, getFirstLocalTime } = await startPublisher();
    clock.advanceTime(14 * DAY_MS);

    expect(await getFirstLocalTime({ isOnline: false })).toEqual(new Date(2026, 4, 29, 17));
  });

  it('schedules a day locally once its push is canceled', async () => {
    const { clock, getFirstLocalTime } = await startPublisher();
    clock.advanceTime(14 * DAY_MS);

    expect(await getFirstLocalTime()).toEqual(new Date(2026, 4, 28, 17));
  });
});
