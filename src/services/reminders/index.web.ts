import type {ReminderScheduler} from './contract';
import {LocalReminders} from './localReminders';

export function createReminders(now: () => number): ReminderScheduler {
  const reminders = new LocalReminders(now);
  const mode = new URLSearchParams(location.search).get('notifications');
  reminders.access.notifications = mode === 'denied' ? 'denied' : 'allowed';
  return reminders;
}
