import {Platform} from 'react-native';
import {AppStoreBilling} from './appStoreBilling';
import type {BillingService} from './contract';
import StoreBridge from './NativeStoreBridge';
import {PlayBilling} from './playBilling';
import {StoreClient} from './storeClient';

export function createDeviceBilling(now: () => number): BillingService {
  const store = new StoreClient(StoreBridge);
  return Platform.OS === 'ios'
    ? new AppStoreBilling(store, now)
    : new PlayBilling(store, now);
}
