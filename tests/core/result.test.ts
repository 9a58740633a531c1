import {habitsTally} from 'core/entry/habits';
import {newEntry, toEntry} from 'core/entry/matchEntry';
import {checkEntry, toMatch} from 'core/entry/readEntry';
import {parseNumber} from 'core/input/text';
import {finalScores} from 'core/matches/result';
import {checkMatch} from 'core/matches/validate';
import {describeProblem} from 'i18n/describeProblem';

const RACE = "Scores don't match the race";
const TIE = "Ties aren't allowed";

const upTo = last => Array.from({length: last + 1}, (_, n) => n);

const entry = fields =>
  newEntry('m', 0, habitsTally.start(), {
    discipline: 'nine_ball',
    opponent: {kind: 'solo'},
    myScore: '5',
    oppScore: '3',
    ...fields,
  });

const firstMessage = typed =>
  describeProblem(Object.values(checkEntry(typed))[0]);
const outcomeOf = typed => firstMessage(typed) ?? toMatch(typed, null).result;

/** Plays racks one by one until someone gets there, and notes each ending. */
function endings(myTarget, oppTarget, mine = 0, theirs = 0, found = {}) {
  if (mine === myTarget || theirs === oppTarget) {
    found[`${mine}-${theirs}`] = mine === myTarget ? 'win' : 'loss';
  } else {
    endings(myTarget, oppTarget, mine + 1, theirs, found);
    endings(myTarget, oppTarget, mine, theirs + 1, found);
  }
  return found;
}

function forEveryScore(fields, expected) {
  for (const mine of upTo(7)) {
    for (const theirs of upTo(7)) {
      for (const namedResult of [null, 'win', 'loss']) {
        const typed = entry({
          ...fields,
          myScore: `${mine}`,
          oppScore: `${theirs}`,
          namedResult,
        });
        const outcome = outcomeOf(typed);
        expect([mine, theirs, namedResult, outcome]).toEqual([
          mine,
          theirs,
          namedResult,
          expected(mine, theirs, namedResult),
        ]);
        if (outcome === 'win' || outcome === 'loss') {
          const match = toMatch(typed, null);
          expect(checkMatch(match)).toEqual({});
          expect(toMatch(toEntry(match, ''), null)).toEqual(match);
        }
      }
    }
  }
}

describe.each([1, 2, 3, 4, 5, 6])('with my target at %i', myTarget => {
  test('a race accepts only scores that it can end on, and ignores an override', () => {
    const possible = endings(myTarget, myTarget);
    forEveryScore(
      {raceTo: `${myTarget}`},
      (mine, theirs) => possible[`${mine}-${theirs}`] ?? RACE,
    );
  });

  test.each([1, 2, 3, 4, 5, 6])(
    'a handicap against %i does the same, in one tap',
    oppTarget => {
      const possible = endings(myTarget, oppTarget);
      forEveryScore(
        {
          format: 'handicap',
          raceTo: '9',
          myTarget: `${myTarget}`,
          oppTarget: `${oppTarget}`,
        },
        (mine, theirs) => possible[`${mine}-${theirs}`] ?? RACE,
      );
      const offered = Object.entries(
        finalScores({myTarget, oppTarget}),
      ).flatMap(([result, scores]) =>
        scores.map(({myScore, oppScore}) => [`${myScore}-${oppScore}`, result]),
      );
      expect(Object.fromEntries(offered)).toEqual(possible);
    },
  );
});

test('without a race the score decides, unless overridden, and never ties', () => {
  forEveryScore({raceTo: ''}, (mine, theirs, named) =>
    mine === theirs ? TIE : (named ?? (mine > theirs ? 'win' : 'loss')),
  );
});

test('a forfeit takes any score, and needs its winner named', () => {
  forEveryScore(
    {format: 'forfeit', raceTo: '5'},
    (_mine, _theirs, named) => named ?? 'Choose who won',
  );
});

test('one-tap scores stop above a race to 11', () => {
  expect(finalScores({myTarget: 11, oppTarget: 11}).win).toHaveLength(11);
  expect(finalScores({myTarget: 12, oppTarget: 12})).toEqual({
    win: [],
    loss: [],
  });
});

test.each([
  [{myScore: ' 5 ', oppScore: '３'}, undefined],
  [{myScore: '5,0'}, undefined],
  [{myScore: '9999'}, undefined],
  [{myScore: '10000'}, "This can't be more than 9999"],
  [{myScore: '5.5'}, 'Enter a whole number'],
  [{myScore: 'five'}, 'Enter a whole number'],
  [{myScore: '1e3'}, 'Enter a whole number'],
  [{myScore: ''}, 'Enter both scores'],
  [{oppScore: '-2'}, "This can't be negative"],
  [
    {oppScore: '−2', discipline: 'straight_pool'},
    "A score can't be negative. Enter 0 and keep the real figure in the notes",
  ],
  [{raceTo: '0'}, 'Enter 1 or more'],
  [{raceTo: '1000'}, "This can't be more than 999"],
  [{format: 'handicap', myTarget: '5'}, 'Fill this in'],
  [{venue: '🎱'.repeat(80)}, undefined],
  [{venue: 'v'.repeat(81)}, 'Use at most 80 characters'],
  [{notes: 'n'.repeat(1001)}, 'Use at most 1000 characters'],
  [{opponent: {kind: 'rival', id: null, name: '  '}}, 'Enter a name'],
  [
    {opponent: {kind: 'rival', id: null, name: 'n'.repeat(61)}},
    'Use at most 60 characters',
  ],
  [{playedAt: Date.UTC(202, 0)}, 'Choose a date from 1900 to 2199'],
])('%j gives %s', (fields, message) => {
  expect(firstMessage(entry(fields))).toBe(message);
});

test('a match holds 999 racks and no more', () => {
  const match = toMatch(entry({}), null);
  const rack = {
    breakAndRun: false,
    highRun: 9999,
    safetiesAttempted: 99,
    safetiesSuccessful: 99,
    fouls: 99,
  };
  expect(checkMatch({...match, racks: Array(999).fill(rack)})).toEqual({});
  expect(
    describeProblem(
      checkMatch({...match, racks: Array(1000).fill(rack)}).racks,
    ),
  ).toBe('A match holds at most 999 racks');
});

test.each([
  ['72,5', 72.5],
  [' 72.25 ', 72.25],
  [',5', 0.5],
  ['-0', 0],
  ['1,234', NaN],
  ['7 2', NaN],
  ['', null],
])('"%s" reads as %s', (text, number) => {
  expect(parseNumber(text)).toBe(number);
});
