import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {v4 as newUuid} from 'uuid';
import {t} from 'i18n';
import {describeEvent} from 'i18n/describeMatch';
import type {Services} from 'services';
import {createBilling} from 'services/billing';
import {clock} from 'services/clock';
import {files} from 'services/files';
import {createReminders} from 'services/reminders';
import {screen} from 'services/screen';

export const services: Services = {
  storage: createAsyncStorage('billiards-stats'),
  billing: createBilling(clock.now),
  reminders: createReminders(clock.now, t('schedule.channel')),
  files,
  screen,
  clock,
  newId: () => newUuid(),
  describeEvent,
};
