import {openStore, type Opening} from 'data/openStore';
import type {Services} from 'services';

export type Launcher = ReturnType<typeof createLauncher>;

/** Holds the one opening of the store. It starts with the first screen. */
export function createLauncher(services: Services) {
  const openAfresh = () => openStore(services);
  let opening: Promise<Opening> | undefined;
  return {
    current: () => (opening ??= openAfresh()),
    reopen: (open = openAfresh) => (opening = open()),
  };
}
