export * from './reminder.ts';
export * from './reminder-schedule.ts';
export * from './reminder-settings.ts';
