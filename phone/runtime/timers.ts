const FRAME_MS = 16;

/** One run's timers, on the phone's clock. They die with the app. */
export function createTimers(clock) {
  const pending = new Map();
  let lastId = 0;
  const add = (run, ms, every) => {
    pending.set(++lastId, {id: lastId, at: clock.now + ms, run, every});
    return lastId;
  };
  const clear = id => pending.delete(id);
  const startedAt = clock.now;
  const uptime = () => clock.now - startedAt;

  return {
    uptime,
    globals: {
      setTimeout: (run, ms = 0, ...args) => add(() => run(...args), ms),
      setInterval: (run, ms) => add(run, ms, Math.max(ms, 1)),
      requestAnimationFrame: run => add(() => run(uptime()), FRAME_MS),
      clearTimeout: clear,
      clearInterval: clear,
      cancelAnimationFrame: clear,
      nativePerformanceNow: uptime,
    },
    /** Moves the clock to the next timer that is due by `end`, and gives its task. */
    takeNext(end) {
      const [next] = [...pending.values()].sort((a, b) => a.at - b.at);
      if (!next || next.at > end) {
        return null;
      }
      clock.now = Math.max(clock.now, next.at);
      if (next.every) {
        next.at = clock.now + next.every;
      } else {
        clear(next.id);
      }
      return next.run;
    },
  };
}
