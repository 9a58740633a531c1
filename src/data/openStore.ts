import {repairCareer, type StandInNames} from 'core/career/repair';
import type {Services} from 'services';
import {loadStorage, NewerStorageError, type Loaded} from './storage/load';
import {fromLoaded} from './storage/persisted';
import {setAside} from './storage/setAside';
import {createStore, type AppStore} from './store';

export type OpeningFault =
  | {status: 'unreadable' | 'newer'}
  | ({
      status: 'damaged';
      /** Opens what is readable, and keeps the damaged values aside. */
      goOn(names: StandInNames): Promise<Opening>;
    } & Pick<Loaded, 'lostRows' | 'isSalvaged'>);

export type Opening = {status: 'open'; store: AppStore} | OpeningFault;

async function openReadable(
  services: Services,
  loaded: Loaded,
  names: StandInNames,
): Promise<Opening> {
  try {
    await setAside(
      services.storage,
      loaded.damagedValues,
      services.clock.now(),
    );
  } catch {
    return {status: 'unreadable'};
  }
  const state = fromLoaded(loaded);
  const mended = {...state, career: repairCareer(state.career, names)};
  return {
    status: 'open',
    store: await createStore(services, loaded, mended, false),
  };
}

/** Anything but `open` has left the storage exactly as it was. */
export async function openStore(services: Services): Promise<Opening> {
  let loaded: Loaded;
  try {
    loaded = await loadStorage(services.storage);
  } catch (error) {
    return {
      status: error instanceof NewerStorageError ? 'newer' : 'unreadable',
    };
  }
  const {lostRows, isSalvaged} = loaded;
  if (isSalvaged || Object.keys(lostRows).length > 0) {
    // A second tap must not make a second writer.
    let mending: Promise<Opening> | undefined;
    return {
      status: 'damaged',
      lostRows,
      isSalvaged,
      goOn: names => (mending ??= openReadable(services, loaded, names)),
    };
  }
  return {
    status: 'open',
    store: await createStore(services, loaded, fromLoaded(loaded), true),
  };
}
