import {readFileSync} from 'node:fs';
import {setImmediate as afterPromises} from 'node:timers/promises';
import vm from 'node:vm';
import {createTimers} from './timers';

const {bundle} = globalThis.platform;
const script = new vm.Script(readFileSync(bundle, 'utf8'), {filename: bundle});

const ERROR_LEVEL = 3;
const MOST_TASKS = 20_000;

const DATE_ON_CLOCK = `clock => {
  Date.now = () => clock.now;
  Date = new Proxy(Date, {
    construct: (Real, args) => new Real(...(args.length ? args : [clock.now])),
  });
}`;

/** The JavaScript engine of one run, with the globals that React Native's host gives it. */
export function createEngine({clock, faults}) {
  const timers = createTimers(clock);
  const report = error => faults.push(error?.stack ?? String(error));
  const globals = vm.createContext({
    ...timers.globals,
    TextEncoder,
    // Keeps the engine's own promises, whose unhandled rejections fail a Jest test.
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    RN$registerCallableModule() {},
    RN$handleException(error) {
      report(error);
      return true;
    },
    nativeLoggingHook: (text, level) => level >= ERROR_LEVEL && report(text),
  });
  const evaluate = code => vm.runInContext(code, globals);
  evaluate(DATE_ON_CLOCK)(clock);

  function guard(task) {
    try {
      return task();
    } catch (error) {
      report(error);
    }
  }

  return {
    globals,
    guard,
    uptime: timers.uptime,
    Error: evaluate('Error'),
    Promise: evaluate('Promise'),
    loadBundle: () => script.runInContext(globals),
    emit: (name, event) =>
      guard(() => globals.__rctDeviceEventEmitter.emit(name, event)),
    /** Runs what falls due. `draw` says whether it gave the app more to do. */
    async run(ms, draw) {
      const end = clock.now + ms;
      for (let count = 0; count < MOST_TASKS; count++) {
        await afterPromises();
        if (!draw()) {
          const task = timers.takeNext(end);
          if (!task) {
            clock.now = end;
            return;
          }
          guard(task);
        }
      }
      throw new Error('The app never comes to rest');
    },
  };
}
