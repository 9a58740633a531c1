import type {Reminder, ReminderAccess, ReminderScheduler} from './contract';

const ANDROID_TRIGGER_LIMIT = 50;

/** Records its calls, and refuses what Notifee refuses. */
export class LocalReminders implements ReminderScheduler {
  access: ReminderAccess = {notifications: 'unasked', exactAlarms: true};
  /** What the player answers at the system's prompt. */
  answer: 'allowed' | 'denied' = 'allowed';
  readonly pending = new Map<string, Reminder>();
  readonly calls: string[] = [];

  constructor(
    private readonly now: () => number,
    private readonly isAndroid = false,
  ) {}

  /** Delivers the reminders whose time has come. */
  fireDue() {
    const due = [...this.pending.values()].filter(({at}) => at <= this.now());
    due.forEach(({id}) => this.pending.delete(id));
    return due;
  }

  async getAccess(): Promise<ReminderAccess> {
    return this.isAndroid && this.access.notifications !== 'allowed'
      ? {...this.access, notifications: 'deniedOrUnasked'}
      : this.access;
  }

  async requestAccess() {
    if (this.access.notifications === 'unasked') {
      this.access = {...this.access, notifications: this.answer};
    }
  }

  async pendingIds() {
    return [...this.pending.keys()];
  }

  async schedule(reminder: Reminder) {
    this.calls.push(`create ${reminder.id}`);
    if (reminder.at <= this.now()) {
      throw new Error('A trigger must be in the future');
    }
    const isNew = !this.pending.has(reminder.id);
    if (isNew && this.pending.size >= ANDROID_TRIGGER_LIMIT) {
      throw new Error('Too many triggers are pending');
    }
    this.pending.set(reminder.id, reminder);
  }

  async cancel(id: string) {
    this.calls.push(`cancel ${id}`);
    this.pending.delete(id);
  }

  async openNotificationSettings() {
    this.calls.push('open notification settings');
  }

  async openAlarmSettings() {
    this.calls.push('open alarm settings');
  }
}
