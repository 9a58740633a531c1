export const paywall = {
  eyebrow: 'Subscription',
  headline: 'See your game improve',
  scoreboard: 'A live scoreboard, at a tap a rack or ball',
  logging: 'Log a match in four taps, in seven games',
  records: 'High runs and break-and-runs, rack by rack',
  rivals: 'Trends, rivals, drills and league reminders',
  privacy: 'Offline and private, with CSV import and export',
  yearly: 'Yearly',
  monthly: 'Monthly',
  yearlyPrice: '%{price} a year',
  monthlyPrice: '%{price} a month',
  dayTrial: '%{count}-day free trial',

  monthTrial: '%{count}-month free trial',
  yearTrial: '%{count}-year free trial',
  afterTrial: 'Billed when the trial ends, unless you cancel',
  billedNow: 'Billed today',
  required: 'A subscription is required to use the app.',
  choose: 'Tap a plan to subscribe',
  renews: 'Renews automatically',
  unconfirmed:
    'You seem to be offline, so your subscription could not be confirmed. Connect to the internet and the app opens again. Your history is safe.',
  checkAgain: 'Check again',
  renewal:
    'A subscription renews automatically at the price shown, until you cancel it in your store’s settings at least 24 hours before the period or trial ends.',
  restore: 'Restore',
  restoreNote:
    'Restore brings back your purchase, not your history. History moves by backup file, and is never deleted when a subscription ends.',
  waiting: 'Waiting for the store',
  noPlans: 'The plans could not be loaded. Check your connection.',
  purchaseCancelled: 'The purchase was cancelled.',
  purchaseFailed: 'The purchase failed. Check your connection and try again.',
  purchasePending:
    'The purchase is waiting for approval or payment. The app opens once it goes through.',
  restored: 'Your subscription is active.',
  nothingToRestore: 'No active subscription was found for this store account.',
  restoreFailed:
    'The restore did not finish. Check your connection and try again.',
  manageFailed: 'The store’s settings could not be opened.',
};
