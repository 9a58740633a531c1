import dropRightWhile from 'lodash/dropRightWhile';
import * as v from 'valibot';
import type {Draft} from 'core/draft';
import {raceUnitOf} from 'core/entry/format';
import {NOTHING_PLAYED} from 'core/entry/matchEntry';
import {OpponentChoiceSchema} from 'core/entry/opponentChoice';
import {
  BLANK_ROW,
  countIn,
  isBlankRow,
  PLAY_FIELDS,
  type RowEntry,
} from 'core/entry/rowEntry';
import {NOTHING_CHOSEN, type Terms} from 'core/entry/terms';
import {orNull} from 'core/fields';
import {DISCIPLINES, rulesOf} from 'core/matches/disciplines';
import {BREAK_ORDERS, RESULTS} from 'core/matches/match';
import {SideSchema} from 'core/matches/sides';
import {withRackUndo} from './rackUndo';

/** A draft as version 2 stored it. */
const SecondDraftSchema = v.object({
  ...v.entriesFromList(
    [
      'id',
      'raceTo',
      'myTarget',
      'oppTarget',
      'myScore',
      'oppScore',
      'venue',
      'notes',
    ],
    v.string(),
  ),
  eventId: v.nullable(v.string()),
  discipline: v.nullable(v.picklist(DISCIPLINES)),
  opponent: v.nullable(OpponentChoiceSchema),
  format: v.picklist(['race', 'handicap', 'forfeit']),
  inPoints: v.optional(v.boolean(), false),
  breakOrder: v.optional(v.picklist(BREAK_ORDERS), 'alternate'),
  firstBreaker: orNull(SideSchema),
  innings: v.optional(v.string(), ''),
  racks: v.array(
    v.object({
      ...v.entriesFromList(PLAY_FIELDS, v.string()),
      breakAndRun: v.boolean(),
      winner: orNull(SideSchema),
      isWinnerImplied: v.optional(v.boolean(), false),
    }),
  ),
  keepsRacks: v.boolean(),
  rowsHeldAt: v.nullable(v.number()),
  namedResult: v.nullable(v.picklist(RESULTS)),
  playedAt: v.number(),
  isLeague: v.boolean(),
  view: v.optional(v.picklist(['form', 'racks', 'scoreboard']), 'form'),
});

type SecondDraft = v.InferOutput<typeof SecondDraftSchema>;

function termsOf(old: SecondDraft): Terms {
  const {
    discipline,
    inPoints,
    raceTo,
    myTarget,
    oppTarget,
    breakOrder,
    format,
  } = old;
  return {
    ...NOTHING_CHOSEN,
    usual: {
      discipline,
      inPoints,
      raceTo,
      pointsRaceTo: raceTo,
      breakOrder,
      ownLevel: null,
    },
    allowances: {},
    races: {
      ...NOTHING_CHOSEN.races,
      [raceUnitOf(discipline)]: {
        raceTo,
        isHandicap: format === 'handicap',
        targets: {myTarget, oppTarget},
      },
    },
    isForfeit: format === 'forfeit',
  };
}

const rowsOf = (old: SecondDraft) =>
  old.racks.map(
    ({breakAndRun, winner, isWinnerImplied, ...typed}): RowEntry => ({
      ...BLANK_ROW,
      ...typed,
      ...(breakAndRun &&
        countIn(typed.highRun) === rulesOf(old).clearance && {highRun: ''}),
      claims: [
        ...(winner && !isWinnerImplied ? [{by: winner, finish: null}] : []),
        ...(breakAndRun ? [{by: 'me', finish: 'breakAndRun'} as const] : []),
      ],
    }),
  );

/** Points imply no rows, so a blank one that was played holds its place with a 0. */
function playedRows(old: SecondDraft) {
  const rows = rowsOf(old);
  const last = rows[rows.length - 1];
  const isLiveInPoints =
    old.view === 'scoreboard' && rulesOf(old).scoreUnit === 'points';
  return isLiveInPoints && old.keepsRacks && last && isBlankRow(last)
    ? [...rows.slice(0, -1), {...last, fouls: '0'}]
    : dropRightWhile(rows, isBlankRow);
}

/** Null unless it is a version 2 draft. The result has today's shape, which later migrations must accept. */
export function fromSecondDraft(stored: unknown): Draft | null {
  const parsed = v.safeParse(SecondDraftSchema, stored);
  if (!parsed.success) {
    return null;
  }
  const old = parsed.output;
  const {myScore, oppScore, racks} = old;
  const inPoints = rulesOf(old).scoreUnit === 'points';
  const isHeld = old.rowsHeldAt === countIn(myScore) + countIn(oppScore);
  const draft: Draft = {
    id: old.id,
    eventId: old.eventId,
    entry: {
      ...NOTHING_PLAYED,
      discipline: old.discipline,
      opponent: old.opponent,
      terms: termsOf(old),
      typedScore: myScore || oppScore ? {myScore, oppScore} : null,
      namedResults: {
        ...NOTHING_PLAYED.namedResults,
        [old.format === 'forfeit' ? 'forfeit' : 'noRace']: old.namedResult,
      },
      firstBreaker: old.opponent?.kind === 'solo' ? null : old.firstBreaker,
      innings: old.innings,
      rows: playedRows(old),
      leastRows: old.keepsRacks ? (inPoints ? racks.length : 1) : 0,
      unloggedRacks: isHeld
        ? Math.max(0, (old.rowsHeldAt ?? 0) - racks.length)
        : 0,
      playedAt: old.playedAt,
      venue: old.venue,
      isLeague: old.isLeague,
      notes: old.notes,
    },
    undo: [],
    view: old.view === 'scoreboard' ? old.view : 'form',
    areRowsOpen: old.view === 'racks',
  };
  return draft.view === 'scoreboard' ? withRackUndo(draft) : draft;
}
