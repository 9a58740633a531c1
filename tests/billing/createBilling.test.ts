import {Platform} from 'react-native';
import {createBilling} from 'services/billing';
import {AppStoreBilling} from 'services/billing/appStoreBilling';
import {LocalBilling} from 'services/billing/localBilling';
import {PlayBilling} from 'services/billing/playBilling';

jest.mock('services/billing/NativeStoreBridge', () => ({}));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['debug', 'ios', LocalBilling],
  ['debug', 'android', LocalBilling],
  ['release', 'ios', AppStoreBilling],
  ['release', 'android', PlayBilling],
])('a %s build on %s gets its own service', (build, os, service) => {
  jest.replaceProperty(global, '__DEV__', build === 'debug');
  jest.replaceProperty(Platform, 'OS', os);
  expect(createBilling(Date.now)).toBeInstanceOf(service);
});
