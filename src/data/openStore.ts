import {repairCareer, type PlaceholderNames} from 'core/career/repair';
import type {Services} from 'services';
import {NewerStorageError} from './storage/format';
import {
  areIntact,
  isDamaged,
  loadPages,
  readStorage,
  type Loaded,
  type Stored,
} from './storage/load';
import {fromLoaded, type Persisted} from './storage/persisted';
import {setAsideUnloaded} from './storage/setAside';
import {createStore, type ReduxStore} from './store';
import {letScreenDraw, runInSlices} from './transfer/runInSlices';

export type OpeningFault =
  | {status: 'unreadable' | 'newer'}
  | ({
      status: 'damaged';
      /** Opens what is readable, and keeps the damaged values aside. */
      openReadable(names: PlaceholderNames): Promise<Opening>;
    } & Pick<Loaded, 'lostRows' | 'isSalvaged'>);

export type Opening =
  | OpeningFault
  | {
      status: 'open';
      store: ReduxStore;
      /** Checks the pages. Only if they pass may the store write or export. */
      verify(): Promise<OpeningFault | null>;
    };

async function open(
  services: Services,
  loaded: Loaded,
  state: Persisted,
  findDamage: () => Promise<OpeningFault | null>,
): Promise<Opening> {
  const isStored = !isDamaged(loaded);
  const {store, start} = await createStore(services, loaded, state, isStored);
  async function verify() {
    await letScreenDraw();
    const fault = await findDamage();
    if (!fault) {
      start();
    }
    return fault;
  }
  let verdict: ReturnType<typeof verify> | undefined;
  return {status: 'open', store, verify: () => (verdict ??= verify())};
}

function reportDamage(services: Services, stored: Stored): OpeningFault {
  const loaded = loadPages(stored, 'checked');
  async function openReadable(names: PlaceholderNames): Promise<Opening> {
    try {
      await setAsideUnloaded(services.storage, loaded, services.clock.now());
    } catch {
      return {status: 'unreadable'};
    }
    const state = fromLoaded(loaded);
    const career = repairCareer(state.career, names);
    return open(services, loaded, {...state, career}, async () => null);
  }
  // A second tap must not make a second writer.
  let mending: Promise<Opening> | undefined;
  return {
    status: 'damaged',
    lostRows: loaded.lostRows,
    isSalvaged: loaded.isSalvaged,
    openReadable: names => (mending ??= openReadable(names)),
  };
}

/** Leaves the storage exactly as it was. */
export async function openStore(services: Services): Promise<Opening> {
  try {
    const stored = await readStorage(services.storage);
    const loaded = loadPages(stored, 'trusted');
    if (isDamaged(loaded)) {
      return reportDamage(services, stored);
    }
    return await open(services, loaded, fromLoaded(loaded), async () => {
      const fault = (await runInSlices(areIntact(stored)))
        ? null
        : reportDamage(services, stored);
      // The texts are as large as the history, and no longer needed.
      stored.pages = [];
      return fault;
    });
  } catch (error) {
    return {
      status: error instanceof NewerStorageError ? 'newer' : 'unreadable',
    };
  }
}
