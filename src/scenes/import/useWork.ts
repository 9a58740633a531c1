import {useEffect, useState} from 'react';
import type {OnProgress} from 'data/transfer/runInSlices';

type Work<Outcome> = (onProgress: OnProgress) => Promise<Outcome>;

/** Runs the newest work and stops the one before, whose outcome stays until it is replaced. */
export function useWork<Outcome>(work: Work<Outcome>) {
  const [share, setShare] = useState(0);
  const [done, setDone] = useState<{work: Work<Outcome>; outcome: Outcome}>();
  useEffect(() => {
    let isWanted = true;
    work(shareDone => {
      if (!isWanted) {
        throw new Error('Replaced by newer work');
      }
      setShare(shareDone);
    }).then(
      outcome => isWanted && setDone({work, outcome}),
      // Thrown in a render, it reaches the screen's error boundary.
      error =>
        isWanted &&
        setDone(() => {
          throw error;
        }),
    );
    return () => {
      isWanted = false;
    };
  }, [work]);
  return {outcome: done?.outcome, progress: done?.work === work ? null : share};
}
