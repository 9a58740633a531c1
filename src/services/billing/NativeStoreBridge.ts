// Codegen's input: the native module over StoreKit 2 and Play Billing. It
// reports what the shop said and decides nothing.
import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type PricePhase = {
  price: string;
  isFree: boolean;
  /** ISO 8601, such as P1W. */
  period: string;
  cycles: number;
};

/** One way to buy a product. Its last phase is the one that renews. */
export type StoreOffer = {
  productId: string;
  /** Empty on the App Store, which applies an introductory offer by itself. */
  token: string;
  isEligible: boolean;
  phases: PricePhase[];
};

export type StorePurchase = {
  /** The transaction id, or Play's purchase token. */
  id: string;
  productId: string;
  /**
   * App Store: subscribed, inGracePeriod, inBillingRetryPeriod, expired,
   * revoked or unknown. Play: purchased, pending or unknown.
   */
  state: string;
  /** Finished (App Store) or acknowledged (Play). */
  isSettled: boolean;

  // Play only.
  isSuspended?: boolean;

  // App Store only.
  isVerified?: boolean;
  /** Listed in `Transaction.currentEntitlements`. */
  isCurrent?: boolean;
  willRenew?: boolean;
  expiresAt?: number;
  graceEndsAt?: number;
  revokedAt?: number;
};

/**
 * A rejection's `code` is Play's response code, or the App Store's
 * `userCancelled` or `pending`. Anything else is `error`.
 */
export interface Spec extends TurboModule {
  /** Must succeed before any shop call. Starts `onChange`. */
  connect(): Promise<void>;
  /** Leaves out the products that the shop does not know. */
  loadOffers(productIds: string[]): Promise<StoreOffer[]>;
  loadPurchases(productIds: string[]): Promise<StorePurchase[]>;
  buy(productId: string, offerToken: string): Promise<StorePurchase[]>;
  settle(purchaseId: string): Promise<void>;
  /** Asks the player to sign in to the App Store. Does nothing on Play. */
  sync(): Promise<void>;
  /** Needs no connection. Play opens the named subscription, if any. */
  manage(productId: string | null): Promise<void>;
  readonly onChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBridge');
