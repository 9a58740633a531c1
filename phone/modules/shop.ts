import {DAY} from 'core/time';
import {FakeBridge} from '../../tests/billing/fakeBridge';
import {isIos} from '../models';

/** The billing tests' strict bridge, with a player who pays for what is offered. */
export class Shop extends FakeBridge {
  constructor({purchases, clock}) {
    super(isIos ? 'appStore' : 'play');
    Object.assign(this, {purchases, clock});
  }

  buy(productId, token) {
    const facts = isIos
      ? {
          state: 'subscribed',
          isVerified: true,
          isCurrent: true,
          willRenew: true,
          expiresAt: this.clock.now + 7 * DAY,
        }
      : {state: 'purchased'};
    const id = String(this.purchases.length + 1);
    this.sells = [{id, productId, isSettled: false, ...facts}];
    return super.buy(productId, token);
  }
}
