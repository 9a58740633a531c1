import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {LeagueEvent} from 'core/schedule/event';
import type {BillingService} from './billing/contract';
import type {Clock} from './clock/contract';
import type {FileService} from './files/contract';
import type {Reminder, ReminderScheduler} from './reminders/contract';
import type {ScreenService} from './screen/contract';

export type KeyValueDisk = Pick<
  AsyncStorage,
  'getItem' | 'getMany' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** Everything that the app asks of the world outside it. */
export interface Services {
  storage: KeyValueDisk;
  billing: BillingService;
  reminders: ReminderScheduler;
  files: FileService;
  screen: ScreenService;
  clock: Clock;
  newId(): string;
  describeEvent(event: LeagueEvent): Pick<Reminder, 'title' | 'body'>;
}
