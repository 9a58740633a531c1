import {Platform} from 'react-native';
import {PRODUCT_IDS} from 'core/entitlement';
import {DAY} from 'core/time';
import {openStore} from 'data/openStore';
import {previewRestore, restoreBackup} from 'data/transfer/thunks';
import {describeEvent} from 'i18n/describeMatch';
import {LocalBilling} from 'services/billing/localBilling';
import {LocalReminders} from 'services/reminders/localReminders';
import {Disk} from './disk';

class LocalFiles {
  /** What was shared or saved. */
  shared = [];
  cached = [];
  isDiskFull = false;
  /** What the player picks next; null cancels. */
  nextPick = null;

  choose(content) {
    const isObject = content.constructor === Object;
    const bytes = Buffer.from(isObject ? JSON.stringify(content) : content);
    this.nextPick = {
      bytes: bytes.length,
      readText: async () => bytes.toString(),
    };
  }

  async share(file) {
    if (this.isDiskFull) {
      throw new Error('ENOSPC');
    }
    this.cached.push(file.name);
    this.shared.push(file);
  }

  async save(file) {
    await this.share(file);
    return true;
  }

  async keepHistoryOutOfCloud() {}

  async pick() {
    return this.nextPick;
  }

  async clearCopies() {
    this.cached = [];
  }
}

/** Everything outside the app. It lasts across launches. */
export class Phone {
  /** Wednesday 6 January 2027, 21:40 local time. */
  now = new Date(2027, 0, 6, 21, 40).getTime();
  timeZone = 'here';
  disk = new Disk();
  billing = new LocalBilling(() => this.now);
  reminders = new LocalReminders(() => this.now, Platform.OS === 'android');
  files = new LocalFiles();
  isAwake = false;
  idsGiven = 0;

  subscribed() {
    this.billing.entitlement = {
      active: true,
      productId: PRODUCT_IDS.yearly,
      expiresAt: this.now + 30 * DAY,
    };
    return this;
  }

  /** For one launch; an earlier launch loses its storage, as if killed. */
  services() {
    return {
      storage: this.disk.connect(),
      billing: this.billing,
      reminders: this.reminders,
      files: this.files,
      screen: {
        keepAwake: () => {
          this.isAwake = true;
          return () => (this.isAwake = false);
        },
      },
      clock: {now: () => this.now, timeZone: () => this.timeZone},
      newId: () => `id-${String(++this.idsGiven).padStart(6, '0')}`,
      describeEvent,
    };
  }

  /** The real store, without screens. */
  async openStore() {
    const opening = await openStore(this.services());
    const fault = opening.status === 'open' ? await opening.verify() : opening;
    if (fault) {
      throw new Error(`The store is ${fault.status}`);
    }
    return opening.store;
  }

  /** Restores a backup, as text or an object, and returns the store. */
  async restore(backup, store, choices) {
    store ??= await this.openStore();
    this.files.choose(backup);
    const preview = await store.dispatch(previewRestore(() => {}));
    await store.dispatch(restoreBackup(preview.backup, choices));
    return store;
  }
}
