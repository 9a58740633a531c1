import {useState} from 'react';
import type {MessageProps} from 'components/Message';
import {useAppDispatch} from 'data/hooks';
import {
  manageSubscription,
  purchase,
  restorePurchase,
} from 'data/subscription/thunks';
import {t, type TextKey} from 'i18n';

const PURCHASE_NEWS = {
  active: null,
  inactive: ['error', 'paywall.purchaseFailed'],
  failed: ['error', 'paywall.purchaseFailed'],
  cancelled: ['error', 'paywall.purchaseCancelled'],
  pending: ['info', 'paywall.purchasePending'],
} as const;

const RESTORE_NEWS = {
  active: ['success', 'paywall.restored'],
  inactive: ['error', 'paywall.nothingToRestore'],
  failed: ['error', 'paywall.restoreFailed'],
  // Offline, the App Store reports a restore as cancelled.
  cancelled: ['error', 'paywall.restoreFailed'],
  pending: ['info', 'paywall.purchasePending'],
} as const;

const MANAGE_NEWS = {
  opened: null,
  failed: ['error', 'paywall.manageFailed'],
} as const;

type News = readonly [MessageProps['tone'], TextKey] | null;

/** The shop's calls, one at a time, each with what to tell the player. */
export function useBilling() {
  const dispatch = useAppDispatch();
  const [isBusy, setBusy] = useState(false);
  const [message, setMessage] = useState<MessageProps | null>(null);

  async function run<Outcome extends string>(
    call: Promise<Outcome>,
    newsOf: Record<Outcome, News>,
  ) {
    setMessage(null);
    setBusy(true);
    const news: News = newsOf[await call];
    setBusy(false);
    setMessage(news && {tone: news[0], text: t(news[1])});
  }

  return {
    isBusy,
    message,
    onPurchase: (productId: string) =>
      run(dispatch(purchase(productId)), PURCHASE_NEWS),
    onRestore: () => run(dispatch(restorePurchase()), RESTORE_NEWS),
    onManage: () => run(dispatch(manageSubscription()), MANAGE_NEWS),
  };
}
