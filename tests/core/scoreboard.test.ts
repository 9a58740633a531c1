import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {chooseOpponent} from 'core/entry/changes';
import {checkEntry, toMatch} from 'core/entry/readEntry';
import {ownBreaks} from 'core/matches/breaks';
import {DISCIPLINES, RULES} from 'core/matches/disciplines';
import {BREAK_ORDERS, SIDES} from 'core/matches/match';
import {lastTap, makeTap, openScoreboard, undoTap} from 'core/scoreboard';
import {boardOf} from 'core/scoreboard/board';
import {entryFor} from '../storage/harness';
import {breakersOf} from './recountBreaks';

const SEEDED = {seed: 2027, numRuns: 500};

const after = (entry, ...changes) =>
  changes.reduce((now, change) => ({...now, ...change(now)}), entry);
const start = fields =>
  after(
    entryFor('m', 0, 'Sam', {myScore: '', oppScore: '', raceTo: '', ...fields}),
    openScoreboard,
  );
const rackTo = side => makeTap({kind: 'rack', side});

const anySide = fc.constantFrom(...SIDES);
const target = fc.integer({min: 1, max: 9}).map(String);
const anyFormat = fc.oneof(
  fc.record({raceTo: target}),
  fc.record({
    format: fc.constant('handicap'),
    myTarget: target,
    oppTarget: target,
  }),
  fc.constant({}),
);
const anyStart = fc
  .tuple(fc.constantFrom(...DISCIPLINES), anyFormat, fc.boolean(), fc.boolean())
  .map(([discipline, format, inPoints, isSolo]) =>
    after(
      start({
        discipline,
        ...format,
        inPoints: inPoints && RULES[discipline].canScoreInPoints,
      }),
      isSolo ? chooseOpponent({kind: 'solo'}) : () => ({}),
    ),
  );
const kind = (...kinds) => fc.constantFrom(...kinds);
const anyTap = fc.oneof(
  fc.record({
    kind: kind('rack', 'rack', 'rack', 'firstBreaker'),
    side: anySide,
  }),
  fc.record({kind: kind('breakAndRun', 'safetyMade', 'safetyMissed', 'foul')}),
  fc.record({
    kind: kind('addPoints', 'addPoints', 'takePoints'),
    side: anySide,
    points: fc.nat(5),
  }),
  fc.oneof(
    fc.record({kind: kind('run'), length: fc.nat(9)}),
    fc.record({
      kind: kind('breakOrder'),
      order: fc.constantFrom(...BREAK_ORDERS),
    }),
    fc.record({
      kind: kind('correctWinner', 'correctStar'),
      index: fc.nat(4),
      side: anySide,
    }),
  ),
);
const anyPlay = fc.array(fc.option(anyTap, {freq: 5}), {
  maxLength: 60,
  size: 'max',
});

test('any run of taps and Undos equals the taps that stand, through relaunches too', () =>
  fc.assert(
    fc.property(anyStart, anyPlay, (opened, play) => {
      const states = [opened];
      let entry = opened;
      for (const tap of play) {
        entry = after(
          JSON.parse(JSON.stringify(entry)),
          openScoreboard,
          tap ? makeTap(tap) : undoTap,
        );
        if (!tap) {
          states.splice(Math.max(1, states.length - 1));
        } else if (makeTap(tap)(states.at(-1)).tapLog) {
          states.push(after(states.at(-1), makeTap(tap)));
        }
        expect(entry).toEqual(states.at(-1));
      }
    }),
    SEEDED,
  ));

test('racks and Undos equal a plain list of winners, also without the log', () =>
  fc.assert(
    fc.property(
      target,
      fc.array(fc.option(anySide, {freq: 4}), {size: 'medium'}),
      fc.boolean(),
      (raceTo, play, hasLog) => {
        const winners = [];
        const count = side => winners.filter(winner => winner === side).length;
        let entry = start({raceTo});
        for (const side of play) {
          entry = after(entry, side ? rackTo(side) : undoTap, () =>
            hasLog ? {} : {tapLog: null},
          );
          if (!side) {
            winners.pop();
          } else if (Math.max(...SIDES.map(count)) < Number(raceTo)) {
            winners.push(side);
          }
          expect([entry.myScore, entry.oppScore]).toEqual(
            SIDES.map(count).map(String),
          );
          expect(entry.racks.map(rack => rack.winner).filter(Boolean)).toEqual(
            winners,
          );
          expect(lastTap(entry)?.side).toBe(winners.at(-1));
        }
      },
    ),
    SEEDED,
  ));

test('whenever the scoreboard offers Save, the validator passes', () => {
  let finished = 0;
  fc.assert(
    fc.property(anyStart, anyPlay, (opened, play) => {
      let entry = opened;
      for (const tap of play) {
        entry = after(entry, tap ? makeTap(tap) : undoTap);
        if (boardOf(entry).canSave) {
          finished++;
          expect(checkEntry(entry)).toEqual({});
        }
      }
    }),
    SEEDED,
  );
  expect(finished).toBeGreaterThan(1000);
});

test.each(BREAK_ORDERS)(
  'own breaks from the score equal those counted rack by rack: %s',
  breakOrder =>
    fc.assert(
      fc.property(
        anyFormat,
        anySide,
        fc.array(anySide, {minLength: 17, maxLength: 17}),
        (format, firstBreaker, sides) => {
          const match = toMatch(
            after(
              start({...format, breakOrder, firstBreaker}),
              ...sides.map(rackTo),
            ),
            'r',
          );
          const counted = breakersOf(
            match,
            match.racks.map(rack => rack.winner),
          ).filter(side => side === 'me').length;
          const unmarked = {
            ...match,
            racks: match.racks.map(rack => ({...rack, winner: null})),
          };
          const isTold =
            match.raceTo ||
            match.handicap ||
            breakOrder === 'alternate' ||
            !match.myScore ||
            !match.oppScore;
          expect([ownBreaks(match), ownBreaks(unmarked)]).toEqual([
            counted,
            isTold ? counted : null,
          ]);
        },
      ),
      SEEDED,
    ),
);

test.each([
  ['points, then the rack', ['points', 'rack', 'points'], 2],
  ['the rack, then its points', ['rack', 'points', 'rack', 'points'], 2],
])('in points, %s gives the racks played', (_order, steps, racks) => {
  const taps = {
    points: makeTap({kind: 'addPoints', side: 'me', points: 7}),
    rack: rackTo('me'),
  };
  const entry = after(
    start({inPoints: true, raceTo: '14'}),
    ...steps.map(step => taps[step]),
  );
  expect(toMatch(entry, 'r').racks).toHaveLength(racks);
});

const {CAREERS_DIR} = process.env;

// Real careers are not part of the project; they are tested where they exist.
if (CAREERS_DIR) {
  test('every match of a real player’s season can be played through', () => {
    const {matches} = JSON.parse(
      readFileSync(`${CAREERS_DIR}/rack-by-rack.json`, 'utf8'),
    );
    expect(matches).toHaveLength(45);
    for (const {
      discipline,
      raceTo,
      myScore,
      oppScore,
      result,
      breaks,
      racks,
    } of matches) {
      const entry = after(
        start({discipline, raceTo: `${raceTo}`}),
        makeTap({kind: 'breakOrder', order: breaks.order}),
        makeTap({kind: 'firstBreaker', side: breaks.first}),
        ...racks.map(rack =>
          rack.breakAndRun
            ? makeTap({kind: 'breakAndRun'})
            : rackTo(rack.winner),
        ),
      );
      expect(toMatch(entry, 'r')).toMatchObject({
        myScore,
        oppScore,
        result,
        breaks,
        racks,
      });
    }
  });
}
