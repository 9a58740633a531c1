/** Calls, named in one string, that change nothing a journey can see. */
export const ignoring = (names, answer = () => {}) =>
  Object.fromEntries(names.split(/\s+/).map(name => [name, answer]));

export const EMITTER = ignoring('addListener removeListeners');

export const constants = values => ({...values, getConstants: () => values});

export const refusal = (message, code = 'ERR') =>
  Object.assign(new Error(message), {code});
