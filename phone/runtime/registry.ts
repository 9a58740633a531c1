const ANSWER_MS = 1;

/** Gives the bundle its native modules. A null one is known to be absent. */
export function installModules(engine, modules, faults) {
  // Native code answers on a later task, so a kill can come between call and answer.
  const answerLater = answer =>
    new engine.Promise((resolve, reject) => {
      const {setTimeout} = engine.globals;
      answer.then(
        value => setTimeout(resolve, ANSWER_MS, value),
        ({message, code}) =>
          setTimeout(
            reject,
            ANSWER_MS,
            Object.assign(new engine.Error(message), {code}),
          ),
      );
    });

  function member(name, key) {
    const module = modules[name];
    if (!(key in module)) {
      // Recorded, not thrown: the app might swallow an error.
      return () => faults.push(`Unknown native call: ${name}.${String(key)}`);
    }
    if (typeof module[key] !== 'function') {
      return module[key];
    }
    return (...args) => {
      const answer = engine.guard(() => module[key](...args));
      return answer?.then ? answerLater(answer) : answer;
    };
  }

  function find(name) {
    if (!(name in modules)) {
      faults.push(`Unknown native module: ${name}`);
    }
    return modules[name]
      ? new Proxy({}, {get: (_, key) => member(name, key)})
      : null;
  }

  engine.globals.nativeModuleProxy = new Proxy(
    {},
    {get: (_, name) => (name === '__esModule' ? false : find(name))},
  );
}
