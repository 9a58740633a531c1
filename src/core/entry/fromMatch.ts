import {dequal} from 'dequal';
import dropRightWhile from 'lodash/dropRightWhile';
import * as v from 'valibot';
import {numberText} from 'core/input/text';
import {rulesOf, type DisciplineRules} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {resultByScore, targetsOf} from 'core/matches/result';
import type {Frame, Inning, Row} from 'core/matches/rows';
import {leaderOf} from 'core/matches/sides';
import {SKILL_TABLES, targetsByLevel} from 'core/matches/skillLevels';
import {closingRun, timelineOf} from 'core/matches/timeline';
import {raceUnitOf} from './format';
import {FULL_RACK} from './inningEntry';
import {NOTHING_PLAYED, type MatchEntry} from './matchEntry';
import {inningsInRows} from './readEntry';
import {
  BLANK_ROW,
  countText,
  FRAME_FIELDS,
  isBlankRow,
  pointsText,
  RowEntrySchema,
  type RowEntry,
} from './rowEntry';
import {storedCount} from './rows';
import {NO_POINTS, readScore, scoreTexts} from './score';
import {allowanceOf, NOTHING_CHOSEN, type Terms} from './terms';

function termsOf(match: Match): Terms {
  const {discipline, skillLevels} = match;
  const {targets, headStart} = allowanceOf(match);
  const raceTo = numberText(match.raceTo);
  const table = SKILL_TABLES[discipline];
  const isByLevel =
    table &&
    skillLevels &&
    dequal(
      targetsByLevel(table, skillLevels.me, skillLevels.opponent),
      match.handicap,
    );
  return {
    ...NOTHING_CHOSEN,
    usual: {
      discipline,
      inPoints: match.inPoints,
      raceTo,
      pointsRaceTo: raceTo,
      breakOrder: 'alternate',
      ownLevel: null,
    },
    allowances: {},
    races: {
      ...NOTHING_CHOSEN.races,
      [raceUnitOf(discipline)]: {raceTo, targets, isHandicap: targets !== null},
    },
    levels: isByLevel ? {[discipline]: skillLevels} : {},
    inPoints: match.inPoints,
    breakOrder: match.breaks?.order ?? null,
    headStart,
    isForfeit: match.forfeit,
  };
}

function shotsOf({points, runs, opponentRun}: Frame): RowEntry['frame'] {
  const texts = {
    points: pointsText(points),
    // A single break is the row's high run.
    runs: runs.length > 1 ? runs.join(', ') : '',
    opponentRun: countText(opponentRun),
  };
  return FRAME_FIELDS.flatMap(field =>
    texts[field] ? {field, text: texts[field]} : [],
  );
}

const turnsOf = ({opponentTurns, end}: Inning): RowEntry['inning'] =>
  end || opponentTurns.length > 0
    ? {theirs: [...opponentTurns], mine: {end}, ballsLeft: FULL_RACK}
    : null;

/** A winner implied by the finish or the points gets no claim of their own, so clearing those clears the winner. A row that counts in the score keeps its winner. */
function claimsOf(row: Row, tellsScore: boolean): RowEntry['claims'] {
  const starred = row.breakAndRun ? 'breakAndRun' : null;
  const finish = row.kind === 'rack' ? row.finish : starred;
  const by = row.breakAndRun ? 'me' : row.winner;
  const isLeader =
    row.kind === 'frame' && row.points !== null && leaderOf(row.points) === by;
  const isNamed = !isLeader && (tellsScore || !finish);
  return by
    ? [
        ...(isNamed ? [{by, finish: null}] : []),
        ...(finish ? [{by, finish}] : []),
      ]
    : [];
}

function toRowEntry(
  row: Row,
  rules: DisciplineRules,
  tellsScore: boolean,
): RowEntry {
  const impliedRun = row.breakAndRun ? rules.clearance : 0;
  return {
    highRun: row.highRun === impliedRun ? '' : String(row.highRun),
    safetiesAttempted: countText(row.safetiesAttempted),
    safetiesSuccessful: countText(row.safetiesSuccessful),
    fouls: countText(row.fouls),
    claims: claimsOf(row, tellsScore),
    rack:
      row.kind === 'rack'
        ? v.parse(RowEntrySchema.entries.rack, {
            ...row,
            points: pointsText(row.points),
          })
        : BLANK_ROW.rack,
    frame: row.kind === 'frame' ? shotsOf(row) : [],
    inning: row.kind === 'inning' ? turnsOf(row) : null,
  };
}

function closingTurn(match: Match): RowEntry[] {
  const run = closingRun(match, timelineOf(match));
  const theirs = [{run, end: null}];
  return run > 0
    ? [{...BLANK_ROW, inning: {theirs, mine: null, ballsLeft: FULL_RACK}}]
    : [];
}

/** A saved match as the form holds it. Where its rows add up to its score, they go on telling it. */
export function toEntry(match: Match, rivalName: string): MatchEntry {
  const {opponentId: id, discipline, inPoints, racks, forfeit, result} = match;
  const rules = rulesOf(match);
  const countsRacks = rules.scoreUnit !== 'points';
  const score = {myScore: match.myScore, oppScore: match.oppScore};
  const rowsOf = (tellsScore: boolean) =>
    dropRightWhile(
      racks.map(row => toRowEntry(row, rules, tellsScore)),
      isBlankRow,
    );
  const isOverridden =
    !forfeit &&
    !targetsOf(match) &&
    (result !== resultByScore(match) || score.myScore === score.oppScore);
  const typed: MatchEntry = {
    ...NOTHING_PLAYED,
    discipline,
    opponent:
      id === null
        ? {kind: match.isSolo ? 'solo' : 'unknown'}
        : {kind: 'rival', id, name: rivalName},
    terms: termsOf(match),
    typedScore: scoreTexts(score),
    namedResults: {
      noRace: isOverridden ? result : null,
      forfeit: forfeit ? result : null,
    },
    override: isOverridden ? {score, isOutgrown: false} : null,
    firstBreaker: match.isSolo ? null : (match.breaks?.first ?? null),
    innings: numberText(match.innings),
    rows: rowsOf(false),
    leastRows: countsRacks ? Math.min(racks.length, 1) : racks.length,
    unloggedRacks:
      countsRacks && racks.length > 0
        ? Math.max(0, score.myScore + score.oppScore - racks.length)
        : 0,
    playedAt: match.playedAt,
    venue: match.venue,
    isLeague: match.isLeague,
    notes: match.notes,
  };
  const told: MatchEntry = {
    ...typed,
    typedScore: null,
    scoring: {discipline, inPoints, start: NO_POINTS},
    rows: [...rowsOf(true), ...closingTurn(match)],
  };
  const isTold =
    racks.length > 0 &&
    storedCount(told) === racks.length &&
    dequal(readScore(told), score);
  return isTold
    ? {
        ...told,
        innings: inningsInRows(told) === match.innings ? '' : told.innings,
      }
    : typed;
}
