import fc from 'fast-check';
import {saveMatch} from 'core/career';
import {EMPTY_CAREER} from 'core/career/lists';
import {changeRack} from 'core/entry/changes';
import {chooseDiscipline} from 'core/entry/formatChanges';
import {habitsTally} from 'core/entry/habits';
import {toEntry} from 'core/entry/matchEntry';
import {RULES} from 'core/matches/disciplines';
import {MatchSchema} from 'core/matches/match';
import {checkMatch} from 'core/matches/validate';
import {newRival} from 'core/rivals/opponent';
import {read} from '../storage/harness';
import {arbitraryOf} from '../support/arbitrary';
import {makeHistory} from '../support/history';

const {backup} = read(makeHistory({seed: 3, matches: 200}));
const {breaks, racks} = MatchSchema.entries;

/** Real scorelines, with any breaks and any number of any racks. */
const anyMatch = fc
  .tuple(
    fc.constantFrom(...backup.matches),
    arbitraryOf(breaks),
    fc.option(arbitraryOf(racks)),
  )
  .map(([match, anyBreaks, anyRacks]) => ({
    ...match,
    breaks: anyBreaks,
    racks:
      anyRacks?.map(rack => ({...rack, safetiesAttempted: 99})) ?? match.racks,
  }))
  .filter(match => Object.keys(checkMatch(match)).length === 0);

const field = patch => () => [() => patch, patch];

/** Each gives a change to the form, and the fields that it should change. */
const EDITS = {
  notes: field({notes: 'New'}),
  venue: field({venue: 'New'}),
  date: field({playedAt: 0}),
  league: ({isLeague}) => field({isLeague: !isLeague})(),
  rival: () => [
    () => ({opponent: {kind: 'rival', id: 'kit', name: 'Kit'}}),
    {opponentId: 'kit', isSolo: false},
  ],
  fouls: match => [
    match.racks.length
      ? changeRack(0, rack => ({...rack, fouls: '7'}))
      : () => ({}),
    {
      racks: match.racks.map((rack, index) =>
        index ? rack : {...rack, fouls: 7},
      ),
    },
  ],
  discipline: match => {
    const {clearance, scoreUnit} = RULES[match.discipline];
    const discipline =
      scoreUnit === 'racks' && !match.inPoints ? 'ten_ball' : match.discipline;
    const follow = rack =>
      rack.breakAndRun && rack.highRun === clearance
        ? {...rack, highRun: RULES[discipline].clearance}
        : rack;
    return [
      chooseDiscipline(discipline, habitsTally.start()),
      {discipline, racks: match.racks.map(follow)},
    ];
  },
};

test.each(Object.entries(EDITS))(
  'opening a match and changing its %s changes only that',
  (_name, edit) =>
    fc.assert(
      fc.property(anyMatch, match => {
        const opponents = [[...backup.opponents, newRival('kit', 'Kit')]];
        const career = {...EMPTY_CAREER, opponents, matches: [[match]]};
        const [change, changed] = edit(match);
        const opened = toEntry(match, 'Found by id');
        const entry = {...opened, ...change(opened)};
        const [[saved]] = saveMatch(career, {entry, now: 0}).matches;
        expect(saved).toEqual({
          ...match,
          ...changed,
          updatedAt: saved.updatedAt,
        });
      }),
      {seed: 2027, numRuns: 200},
    ),
);
