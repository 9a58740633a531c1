import {ownBreaksOf} from './breaks';
import {winsAndLosses} from './counting';
import {recountRecords} from './records';

const dayOf = match => new Date(match.playedAt).toDateString();

/** `before` is null under Career. `sampleOf` gives hits and tries, and `scale` is 10 for one decimal. */
function changeOf(own, before, sampleOf, scale) {
  const later = before
    ? own
    : own.slice(own.length - Math.floor(own.length / 2));
  const earlier = before ?? own.slice(0, own.length - later.length);
  const [[a, n], [b, m]] = [later, earlier].map(sampleOf);
  const [now, then] = [
    n && Math.round((100 * scale * a) / n),
    m && Math.round((100 * scale * b) / m),
  ];
  // The rule, squared and cleared of fractions.
  const isReal =
    now !== then &&
    (a * m - b * n) ** 2 * (n + m) >= 4 * (a + b) * (n + m - a - b) * n * m;
  return {
    verdict:
      n < 10 || m < 10
        ? 'tooEarly'
        : !isReal
          ? 'steady'
          : now > then
            ? 'up'
            : 'down',
    rate: n ? now / scale : null,
    earlierRate: m ? then / scale : null,
    amount: Math.abs(now - then) / scale,
    since: (!before && later[0]?.playedAt) || null,
    isDaySplit:
      !before && later.length > 0 && dayOf(later[0]) === dayOf(earlier.at(-1)),
  };
}

export const recountWinRateChange = (own, before) =>
  changeOf(own, before, side => [winsAndLosses(side).wins, side.length], 1);

export function recountBreakAndRunChange(own, before, discipline) {
  const kind =
    recountRecords(own, discipline).perBreak.chances > 0
      ? 'perBreak'
      : 'perRack';
  const counting = side =>
    side?.filter(
      match =>
        match.discipline === discipline &&
        (kind === 'perBreak'
          ? ownBreaksOf(match) !== null
          : match.racks.length > 0),
    );
  return changeOf(
    counting(own),
    counting(before),
    side => {
      const {breakAndRuns, chances} = recountRecords(side, discipline)[kind];
      return [breakAndRuns, chances];
    },
    10,
  );
}
