import type {Entitlement, Plan} from 'core/entitlement';

/** `pending` is a purchase that awaits approval or payment; `onChange` follows. */
export type BillingErrorCode = 'cancelled' | 'failed' | 'pending';

export class BillingError extends Error {
  constructor(readonly code: BillingErrorCode) {
    super(`Billing: ${code}`);
  }
}

/** A call rejects when the shop cannot be reached; it never guesses a lapse. */
export interface BillingService {
  getProducts(): Promise<Plan[]>;
  purchase(productId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  openManage(): Promise<void>;
  /** Reports changes made outside a call, and returns its own unsubscribe. */
  onChange(listener: () => void): () => void;
}
