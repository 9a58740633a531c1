import fc from 'fast-check';
import * as v from 'valibot';
import {saveMatch} from 'core/career';
import {EMPTY_CAREER} from 'core/career/lists';
import {draftOf} from 'core/draft';
import {RULES} from 'core/matches/disciplines';
import {MatchSchema} from 'core/matches/match';
import {checkMatch} from 'core/matches/validate';
import {newRival} from 'core/rivals/opponent';
import {read} from '../storage/harness';
import {arbitraryOf} from '../support/arbitrary';
import {makeHistory} from '../support/history';
import {against, discipline, KIT, play, turn} from './drafts';

const {backup} = read(makeHistory({seed: 3, matches: 200}));
const {breaks, racks} = MatchSchema.entries;

/** Real scorelines, with any breaks and any number of any racks. */
const anyMatch = fc
  .tuple(
    fc.constantFrom(...backup.matches),
    arbitraryOf(breaks),
    fc.option(arbitraryOf(racks)),
  )
  .map(([match, anyBreaks, anyRacks]) =>
    v.parse(MatchSchema, {
      ...match,
      breaks: anyBreaks,
      racks:
        anyRacks?.map(rack => ({...rack, safetiesAttempted: 99})) ??
        match.racks,
    }),
  )
  .filter(match => Object.keys(checkMatch(match)).length === 0);

/** Each gives actions in the form, and the fields that they should change. */
const EDITS = {
  notes: () => [{kind: 'notes', text: 'New'}, {notes: 'New'}],
  venue: () => [{kind: 'venue', text: 'New'}, {venue: 'New'}],
  date: () => [{kind: 'playedAt', instant: 0}, {playedAt: 0}],
  league: ({isLeague}) => [turn('league', !isLeague), {isLeague: !isLeague}],
  // Solo implied who broke, so that goes with it.
  rival: match => [
    against(KIT),
    {
      opponentId: 'kit',
      isSolo: false,
      breaks: match.isSolo ? null : match.breaks,
    },
  ],
  // An inning that was scored at the table has no such field.
  fouls: ({racks: [first, ...rest]}) =>
    first && !first.end
      ? [
          {kind: 'typeInRow', index: 0, field: 'fouls', text: '7'},
          {racks: [{...first, fouls: 7}, ...rest]},
        ]
      : [[], {}],
  discipline: match => {
    const {clearance, scoreUnit} = RULES[match.discipline];
    const name =
      scoreUnit === 'racks' && !match.inPoints ? 'ten_ball' : match.discipline;
    const follow = rack =>
      rack.breakAndRun && rack.highRun === clearance
        ? {...rack, highRun: RULES[name].clearance}
        : rack;
    return [
      discipline(name),
      {discipline: name, racks: match.racks.map(follow)},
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
        const [actions, changed] = edit(match);
        const draft = play(draftOf(match, 'Found by id'), actions);
        const [[saved]] = saveMatch(career, {draft, now: 0}).matches;
        expect(saved).toEqual({
          ...match,
          ...changed,
          updatedAt: saved.updatedAt,
        });
      }),
      {seed: 2027, numRuns: 200, endOnFailure: true},
    ),
);
