import fc from 'fast-check';
import {reduce, undo, undoableStep} from 'core/draft/reducer';
import {readRows} from 'core/entry/score';
import {ownBreaks} from 'core/matches/breaks';
import {BREAK_ORDERS} from 'core/matches/match';
import {SIDES} from 'core/matches/sides';
import {timelineOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {board, breaker, give, NO_MEMORY, race, saved, targets} from './drafts';
import {breakersOf} from './recount/breaks';

const SEEDED = {seed: 2027, numRuns: 200};

const rackTo = (draft, side) => reduce(draft, give(side), NO_MEMORY).draft;

const anySide = fc.constantFrom(...SIDES);
const target = fc.integer({min: 1, max: 9});
const anyFormat = fc.oneof(
  target.map(race),
  fc.tuple(target, target).map(both => targets(...both)),
  fc.constant(race(null)),
);

test('racks and Undos equal a plain list of winners', () =>
  fc.assert(
    fc.property(
      target,
      fc.array(fc.option(anySide, {freq: 4}), {size: 'medium'}),
      (raceTo, play) => {
        const winners = [];
        const count = side => winners.filter(winner => winner === side).length;
        let draft = board('nine_ball', race(raceTo));
        for (const side of play) {
          draft = side ? rackTo(draft, side) : undo(draft);
          if (!side) {
            winners.pop();
          } else if (Math.max(...SIDES.map(count)) < raceTo) {
            winners.push(side);
          }
          expect(Object.values(boardOf(draft.entry).score)).toEqual(
            SIDES.map(count),
          );
          expect(readRows(draft.entry).map(rack => rack.winner)).toEqual(
            winners,
          );
          expect(undoableStep(draft)?.action.side).toBe(winners.at(-1));
        }
      },
    ),
    SEEDED,
  ));

test.each(BREAK_ORDERS)(
  'own breaks from the score equal those counted rack by rack: %s',
  order =>
    fc.assert(
      fc.property(
        anyFormat,
        anySide,
        fc.array(anySide, {minLength: 17, maxLength: 17}),
        (format, first, sides) => {
          const match = saved(
            sides.reduce(
              rackTo,
              board('nine_ball', [
                format,
                {kind: 'breakOrder', order},
                breaker(first),
              ]),
            ),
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
            order === 'alternate' ||
            !match.myScore ||
            !match.oppScore;
          expect(
            [match, unmarked].map(some => ownBreaks(some, timelineOf(some))),
          ).toEqual([counted, isTold ? counted : null]);
        },
      ),
      SEEDED,
    ),
);
