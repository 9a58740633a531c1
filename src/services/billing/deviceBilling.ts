import {Platform} from 'react-native';
import {AppStoreBilling} from './appStoreBilling';
import type {BillingService} from './contract';
import StoreBridge from './NativeStoreBridge';
import {PlayBilling} from './playBilling';
import {ShopClient} from './shopClient';

export function createDeviceBilling(now: () => number): BillingService {
  const shop = new ShopClient(StoreBridge);
  return Platform.OS === 'ios'
    ? new AppStoreBilling(shop, now)
    : new PlayBilling(shop, now);
}
