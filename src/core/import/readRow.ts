import {unguarded} from 'core/csv';
import type {MatchContent} from 'core/entry/toMatch';
import {checkName} from 'core/input/checks';
import type {Problem} from 'core/input/problems';
import {cleanLine, nameKey, parseNumber} from 'core/input/text';
import {DISCIPLINES, RULES, type Discipline} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {longestOf, toRow} from 'core/matches/rows';
import {checkMatch} from 'core/matches/validate';
import {remembering} from 'core/memo';
import {wordKey, type Columns, type Role} from './columns';
import {readDate, type DateOrder} from './dates';
import {readOutcome, type OutcomeFault} from './outcome';

/** What holds for the whole file. */
export interface Answers {
  ownName: string;
  dateOrder: DateOrder;
  discipline: Discipline;
  isFrameARow: boolean;
  arePoints: boolean;
  isWinnerFirst: boolean;
  isLeague: boolean;
  /** The app's own export has no stray spaces, so those around a note are the player's. */
  isExport: boolean;
}

export type RowFault =
  | OutcomeFault
  | {
      code: 'noDate' | 'notDate' | 'noYear' | 'dateIsNumber' | 'notDiscipline';
      cell?: string;
    }
  | {code: 'invalid'; field: string; problem: Problem};

export interface ReadMatch {
  content: MatchContent;
  /** Empty for a solo entry or an unknown opponent. */
  rivalName: string;
  hasTime: boolean;
}

const SPELLINGS: Record<Discipline, RegExp> = {
  eight_ball: /^(8|eight|black)(ball)?(pool)?$/,
  nine_ball: /^(9|nine)(ball)?(pool)?$/,
  ten_ball: /^(10|ten)(ball)?(pool)?$/,
  snooker: /^snooker$/,
  straight_pool: /^(141)?(straight(pool)?|141|continuous)(141)?$/,
  one_pocket: /^(1|one)pocket$/,
  bank_pool: /^banks?(pool)?$/,
};
const NO_LEAGUE = /^(false|no?|0|-|friendly|casual|practice|)$/i;
const NOTHING = /^([-–—]|n\/?a|)$/i;
const NO_RIVAL = /^(ghost|unknown opponent|)$/i;
const NAMESAKE = /^(ghost|unknown opponent) \(rival\)$/i;

/** The lowest APA target, and the lowest race that the form offers in points. */
const LEAST_POINTS = {noRace: 14, race: 25};

export const mayBePoints = ({
  discipline,
  myScore,
  oppScore,
  raceTo,
}: Pick<Match, 'discipline' | 'myScore' | 'oppScore' | 'raceTo'>) =>
  RULES[discipline].canScoreInPoints &&
  Math.max(myScore, oppScore) >=
    LEAST_POINTS[raceTo === null ? 'noRace' : 'race'];

export const mayBeFrame = ({discipline, raceTo, forfeit}: MatchContent) =>
  RULES[discipline].rowUnit === 'frame' && raceTo === null && !forfeit;

function asOneFrame(match: MatchContent): MatchContent {
  const {myScore: me, oppScore: opponent, result, totals} = match;
  const frame = toRow('frame', {
    ...totals,
    fouls: totals?.fouls ?? 0,
    points: {me, opponent},
    winner: result === 'win' ? 'me' : 'opponent',
  });
  const myScore = Number(result === 'win');
  return {
    ...match,
    myScore,
    oppScore: 1 - myScore,
    racks: [frame],
    totals: null,
  };
}

export const cellIn = (cells: string[], columns: Columns, role: Role) =>
  cells[columns[role] ?? cells.length]?.trim() ?? '';

/** The totals are those of the side that is named first, apart from the second's own high run. */
function totalsIn(
  cell: (role: Role) => string,
  isSecond: boolean,
): Match['totals'] {
  const count = (role: Role) =>
    isSecond || NOTHING.test(cell(role)) ? null : parseNumber(cell(role));
  // As in "102*" or "34, 22".
  const runs = cell(isSecond ? 'secondHighRun' : 'highRun').match(/\d+/g);
  const [highRun, breakAndRuns, attempted, successful, fouls] = [
    runs && longestOf(runs.map(Number)),
    count('breakAndRuns'),
    count('safetiesAttempted'),
    count('safetiesSuccessful'),
    count('fouls'),
  ];
  return (highRun ?? breakAndRuns ?? attempted ?? successful ?? fouls) === null
    ? null
    : {
        highRun: highRun ?? 0,
        breakAndRuns,
        safetiesAttempted: attempted ?? 0,
        safetiesSuccessful: successful ?? 0,
        fouls,
      };
}

/** Reads one row. Null is a match between two other players. */
export function rowReader(columns: Columns, answers: Partial<Answers>) {
  const {ownName = '', dateOrder = 'day', isWinnerFirst = false} = answers;
  const lineOf = remembering((text: string) => cleanLine(unguarded(text)));
  const keyOf = remembering((name: string) => nameKey(name));
  const dateOf = remembering((text: string) => readDate(text, dateOrder));
  const disciplineOf = remembering((text: string) =>
    text === ''
      ? answers.discipline
      : DISCIPLINES.find(known => SPELLINGS[known].test(wordKey(text))),
  );

  return (cells: string[]): ReadMatch | RowFault | null => {
    const cell = (role: Role) => cellIn(cells, columns, role);
    const player = 'player' in columns ? lineOf(cell('player')) : ownName;
    const opponent = lineOf(cell('opponent'));
    const isSecond = keyOf(player) !== keyOf(ownName);
    if (isSecond && keyOf(opponent) !== keyOf(ownName)) {
      return null;
    }
    const date = dateOf(`${cell('date')} ${cell('time')}`);
    if ('code' in date) {
      const typed = `${cell('date')} ${cell('time')}`.trim();
      return {code: cell('date') ? date.code : 'noDate', cell: typed};
    }
    const outcome = readOutcome(
      {
        player,
        opponent,
        myScore: cell('myScore'),
        oppScore: cell('oppScore'),
        score: cell('score'),
        result: lineOf(cell('result')),
      },
      isWinnerFirst,
    );
    if ('code' in outcome) {
      return outcome;
    }
    const discipline = disciplineOf(cell('discipline'));
    if (!discipline) {
      return {code: 'notDiscipline', cell: cell('discipline')};
    }
    const name = isSecond ? player : opponent;
    const {isScored} = outcome;
    const forfeit = outcome.myScore === 0 && outcome.oppScore === 0;
    const notes = cells[columns.notes ?? cells.length] ?? '';
    const match: MatchContent = {
      discipline,
      playedAt: date.instant,
      isSolo: keyOf(name) === 'ghost',
      venue: lineOf(cell('venue')),
      raceTo: isScored && !forfeit ? parseNumber(cell('raceTo')) : null,
      handicap: null,
      skillLevels: null,
      headStart: null,
      forfeit,
      inPoints: false,
      myScore: isSecond ? outcome.oppScore : outcome.myScore,
      oppScore: isSecond ? outcome.myScore : outcome.oppScore,
      result: isSecond === (outcome.result === 'win') ? 'loss' : 'win',
      breaks: null,
      innings: null,
      isLeague:
        'league' in columns
          ? !NO_LEAGUE.test(cell('league'))
          : answers.isLeague === true,
      notes: unguarded(answers.isExport ? notes : notes.trim()),
      racks: [],
      totals: totalsIn(cell, isSecond),
    };
    match.inPoints = answers.arePoints === true && mayBePoints(match);
    const isFrame = answers.isFrameARow && isScored && mayBeFrame(match);
    const content = isFrame ? asOneFrame(match) : match;
    const rivalName = NO_RIVAL.test(name) ? '' : name.replace(NAMESAKE, '$1');
    const nameProblem = rivalName !== '' && checkName(rivalName);
    const [field, problem] =
      Object.entries(
        nameProblem ? {name: nameProblem} : checkMatch(content),
      )[0] ?? [];
    return field && problem
      ? {code: 'invalid', field, problem}
      : {content, rivalName, hasTime: date.hasTime};
  };
}
