import {readFileSync} from 'node:fs';
import * as v from 'valibot';
import {saveConcerns} from 'core/entry/saveConcerns';
import {MatchSchema} from 'core/matches/match';
import {percentOf} from 'core/records/breakAndRunRate';
import {rivalry} from 'core/records/rivalry';
import {countRunsOf, topRuns} from 'core/records/runLengths';
import {snookerTable} from 'core/scoreboard/snookerTable';
import {percent, ratio} from 'core/stats/rates';
import {board, breaker, give, play, race, recordsFrom, saved} from './drafts';
import {inOrder} from './recount/counting';
import {withInstants} from './shown';

// Real careers are not part of the project; they are tested where they exist.
const {CAREERS_DIR} = process.env;
const testWithCareers = CAREERS_DIR ? test : test.skip;
const read = name => JSON.parse(readFileSync(`${CAREERS_DIR}/${name}`, 'utf8'));

testWithCareers(
  'a real season of 8-ball gives its figures, restored or scored live',
  () => {
    const restored = inOrder(
      read('rack-by-rack.json').matches.map(match =>
        v.parse(MatchSchema, withInstants(match)),
      ),
    );
    const scored = restored.map(
      ({discipline, raceTo, myScore, oppScore, result, breaks, racks}) => {
        const match = saved(
          play(board(discipline, race(raceTo)), [
            {kind: 'breakOrder', order: breaks.order},
            breaker(breaks.first),
            racks.map(rack => give(rack.winner, rack.finish)),
          ]),
        );
        expect(match).toMatchObject({myScore, oppScore, result, breaks, racks});
        return match;
      },
    );
    expect(restored).toHaveLength(45);
    for (const records of [recordsFrom(...restored), recordsFrom(...scored)]) {
      expect(records).toMatchObject({
        racks: 171,
        perBreak: {breakAndRuns: 10, chances: 84},
        mostInARow: {count: 2},
        mostRacksInARow: {count: 3},
      });
      expect(percentOf(records.perBreak)).toBe(11.9);
      expect(
        Object.values(records.onBreakOf).map(({won, racks}) =>
          percent(won, racks),
        ),
      ).toEqual([69, 77]);
    }
  },
);

testWithCareers(
  '20 real frames, ball by ball, give their points, winners and figures',
  () => {
    let taps = 0;
    const matches = read('ball-by-ball.json').map(({raceTo, frames}) => {
      let draft = board('snooker', race(raceTo));
      function tap(action, count = 1) {
        draft = play(draft, action);
        taps += count;
      }
      for (const {visits} of frames) {
        for (const {by: side, balls, foul} of visits) {
          const {shooter, run} = snookerTable(draft.entry);
          if (foul) {
            tap({kind: 'foulPoints', side, amount: foul}, 2);
          } else if (side !== shooter || run > 0) {
            tap({kind: 'visit', side});
          }
          balls?.forEach(amount => tap({kind: 'ball', amount}));
        }
        tap({kind: 'endFrame'});
      }
      expect(saveConcerns(draft.entry)).toEqual([]);
      expect(saved(draft).racks).toMatchObject(
        frames.map(({points, winner}) => ({points, winner})),
      );
      return saved(draft);
    });
    const records = recordsFrom(...matches);
    expect(rivalry([matches], 'sam').overview).toMatchObject({
      totalFrames: 20,
      framesWon: 18,
    });
    expect(records).toMatchObject({
      framePoints: {frames: 20, me: 1166, opponent: 611},
      fouls: {all: 38},
    });
    expect(ratio(records.framePoints.me, records.framePoints.frames, 1)).toBe(
      58.3,
    );
    expect(topRuns(records.runsByLength)[0].latest.length).toBe(30);
    expect(
      [10, 20].map(least => countRunsOf(records.runsByLength, least)),
    ).toEqual([20, 2]);
    expect(
      matches
        .flatMap(match => match.racks)
        .filter(frame => frame.highRun >= 10),
    ).toHaveLength(14);
    expect(taps).toBeLessThanOrEqual(1081);
  },
);
