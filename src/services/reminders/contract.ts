export interface Reminder {
  id: string;
  at: number;
  title: string;
  body: string;
}

export interface ReminderAccess {
  /** Android 13 and later answer alike before the prompt and after a refusal. */
  notifications: 'allowed' | 'denied' | 'unasked' | 'deniedOrUnasked';
  /** Without this, Android may deliver a reminder up to an hour late. */
  exactAlarms: boolean;
}

export interface ReminderScheduler {
  getAccess(): Promise<ReminderAccess>;
  /** Shows the system's prompt, where the system still offers one. */
  requestAccess(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** Replaces a reminder of the same id, and rejects a time that has passed. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  openNotificationSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
}
