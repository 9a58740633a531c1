import type {Progressing} from 'core/progress';

const SLICE_MS = 40;

export type OnProgress = (share: number) => void;

export const letScreenDraw = () =>
  new Promise<void>(resolve => setTimeout(resolve, 0));

/** Runs long work without freezing the screen. */
export async function runInSlices<Outcome>(
  work: Progressing<Outcome>,
  onProgress?: OnProgress,
) {
  let sliceEnd = Date.now() + SLICE_MS;
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) {
      return step.value;
    }
    if (Date.now() > sliceEnd) {
      onProgress?.(step.value);
      await letScreenDraw();
      sliceEnd = Date.now() + SLICE_MS;
    }
  }
}
