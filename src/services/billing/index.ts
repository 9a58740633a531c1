import type {BillingService} from './contract';
import {LocalBilling} from './localBilling';

export const createBilling = (now: () => number): BillingService =>
  new LocalBilling(now);
