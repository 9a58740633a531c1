import {toEntry} from 'core/entry/fromMatch';
import {checkEntry} from 'core/entry/readEntry';
import {toMatch} from 'core/entry/toMatch';
import {parseNumber} from 'core/input/text';
import {finalScores} from 'core/matches/result';
import {BLANK_ROWS} from 'core/matches/rows';
import {SKILL_TABLES, targetsByLevel} from 'core/matches/skillLevels';
import {checkMatch} from 'core/matches/validate';
import {describeProblem} from 'i18n/describeProblem';
import {against, form, NOW, SOLO, targets, turn} from './drafts';

const RACE = "Scores don't match the race";
const TIE = "Ties aren't allowed";

const upTo = last => Array.from({length: last + 1}, (_, n) => n);

const entry = ({
  discipline = 'nine_ball',
  opponent = SOLO,
  myScore = '5',
  oppScore = '3',
  raceTo = '',
  format,
  myTarget = '',
  oppTarget = '',
  inPoints = false,
  namedResult,
  playedAt = NOW,
  ...texts
}) =>
  form(discipline, [
    against(opponent),
    turn('inPoints', inPoints),
    {kind: 'typeRace', text: raceTo},
    {handicap: targets(myTarget, oppTarget), forfeit: turn('forfeit')}[
      format
    ] ?? [],
    {kind: 'typeScore', field: 'myScore', text: myScore},
    {kind: 'typeScore', field: 'oppScore', text: oppScore},
    namedResult ? {kind: 'result', result: namedResult} : [],
    {kind: 'playedAt', instant: playedAt},
    Object.entries(texts).map(([kind, text]) => ({kind, text})),
  ]).entry;

const firstMessage = typed =>
  describeProblem(Object.values(checkEntry(typed))[0]);
const outcomeOf = typed => firstMessage(typed) ?? toMatch(typed).result;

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
          const match = toMatch(typed);
          expect(checkMatch(match)).toEqual({});
          expect(toMatch(toEntry({...match, opponentId: null}, ''))).toEqual(
            match,
          );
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

test.each([false, true])(
  'without a race the score decides, unless overridden, and never ties (points: %s)',
  inPoints => {
    forEveryScore({raceTo: '', inPoints}, (mine, theirs, named) =>
      mine === theirs ? TIE : (named ?? (mine > theirs ? 'win' : 'loss')),
    );
  },
);

describe.each([1, 2, 3, 4, 5, 6])(
  'in points, with my target at %i',
  myTarget => {
    test('a race still ends exactly on it', () => {
      const possible = endings(myTarget, myTarget);
      forEveryScore(
        {inPoints: true, raceTo: `${myTarget}`},
        (mine, theirs) => possible[`${mine}-${theirs}`] ?? RACE,
      );
    });

    test.each([1, 2, 3, 4, 5, 6])(
      'a handicap against %i may be passed by one side',
      oppTarget => {
        forEveryScore(
          {
            inPoints: true,
            format: 'handicap',
            myTarget: `${myTarget}`,
            oppTarget: `${oppTarget}`,
          },
          (mine, theirs) => {
            const through = [
              mine >= myTarget && 'win',
              theirs >= oppTarget && 'loss',
            ].filter(Boolean);
            return through.length === 1 ? through[0] : RACE;
          },
        );
      },
    );
  },
);

const EIGHT_BALL_RACES = `
  2–2 2–3 2–4 2–5 2–6 2–7
  3–2 2–2 2–3 2–4 2–5 2–6
  4–2 3–2 3–3 3–4 3–5 2–5
  5–2 4–2 4–3 4–4 4–5 3–5
  6–2 5–2 5–3 5–4 5–5 4–5
  7–2 6–2 5–2 5–3 5–4 5–5`;
const NINE_BALL_POINTS = [14, 19, 25, 31, 38, 46, 55, 65, 75];

test.each([
  ...EIGHT_BALL_RACES.trim()
    .split(/\s+/)
    .map((race, cell) => [
      'eight_ball',
      2 + Math.floor(cell / 6),
      2 + (cell % 6),
      race,
    ]),
  ...NINE_BALL_POINTS.flatMap((mine, row) =>
    NINE_BALL_POINTS.map((theirs, column) => [
      'nine_ball',
      row + 1,
      column + 1,
      `${mine}–${theirs}`,
    ]),
  ),
])('APA %s, level %i against %i, is %s', (discipline, mine, theirs, race) => {
  const {myTarget, oppTarget} = targetsByLevel(
    SKILL_TABLES[discipline],
    mine,
    theirs,
  );
  expect(`${myTarget}–${oppTarget}`).toBe(race);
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
  [{discipline: 'straight_pool', innings: '0'}, 'Enter 1 or more'],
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

test('snooker in points is never entered, and is refused in a stored match', () => {
  const match = toMatch(entry({discipline: 'snooker', inPoints: true}));
  expect(match.inPoints).toBe(false);
  expect(describeProblem(checkMatch({...match, inPoints: true}).inPoints)).toBe(
    'Only 8-ball, 9-ball and 10-ball can be switched to points',
  );
});

test('a match holds 999 racks and no more', () => {
  const match = toMatch(entry({}));
  const rack = {
    ...BLANK_ROWS.rack,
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
