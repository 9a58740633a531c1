export const legal = {
  terms: 'Terms',
  privacy: 'Privacy',
  termsText: `Billiards Stats needs a subscription, sold yearly or monthly through the App Store or Google Play. The store shows the price before you buy, and charges your store account.

A subscription renews automatically unless you cancel it at least 24 hours before its period ends. A free trial turns into a paid subscription in the same way. Manage or cancel it in your store’s subscription settings; refunds follow that store’s rules.

When a subscription ends, the app locks, and your history stays on your phone until you subscribe again.

Your history is yours, and is stored only on your phone. Deleting the app or losing the phone deletes it, so save a backup file from Settings now and then.

The app is licensed to you under your store’s standard terms. On the App Store, that is Apple’s Licensed Application End User License Agreement.`,
  privacyText: `Billiards Stats collects nothing. It has no account, server, advertising or analytics.

Your matches, rivals, drills and events are stored on this phone, and are left out of cloud backups. They go elsewhere only when you export a CSV file or save or share a backup, and then only where you send the file. Android can also copy them directly to a new phone while you set it up.

Purchases are handled by Apple or Google under their own privacy policies. The app learns only whether a subscription is active.

Reminders are scheduled on the phone itself.

Deleting the app removes everything that you have logged. While you are subscribed, “Delete all data” in Settings does the same.`,
};
