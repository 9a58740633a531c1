/** Long work that yields the share done, so that its caller can let a screen draw. */
export type Progressing<Outcome> = Generator<number, Outcome, void>;

/** Reports a part of some work as the shares `from` to `to` of the whole. */
export function* asPart<Outcome>(
  work: Progressing<Outcome>,
  from: number,
  to: number,
): Progressing<Outcome> {
  for (let step = work.next(); ; step = work.next()) {
    if (step.done) {
      return step.value;
    }
    yield from + step.value * (to - from);
  }
}
