import {parseNumber} from 'core/input/text';
import {rulesOf, type Discipline, type Game} from 'core/matches/disciplines';
import type {Targets} from 'core/matches/match';
import {targetsOf} from 'core/matches/result';
import {SKILL_TABLES, targetsByLevel} from 'core/matches/skillLevels';
import {checkTarget} from 'core/matches/validate';
import {memoByReference} from 'core/memo';
import type {MatchEntry} from './matchEntry';
import {keyOfChoice} from './opponentChoice';
import {targetTexts} from './terms';

const NO_TARGETS = {myTarget: '', oppTarget: ''};
const NO_LEVELS = {me: null, opponent: null};
const NO_HEAD_START = {isOn: false, side: 'opponent', points: ''} as const;

const plainRules = (discipline: Discipline | null) =>
  rulesOf({discipline, inPoints: false});

/** Which of an entry's races a discipline reads. */
export const raceUnitOf = (discipline: Discipline | null) =>
  plainRules(discipline).scoreUnit;

/** Once play has begun, a new discipline keeps the race. An entered race is preferred to a remembered one. */
export function keptRaceUnit({terms, discipline}: MatchEntry) {
  const kept = raceUnitOf(terms.usual.discipline);
  return (
    [kept, raceUnitOf(discipline)].find(unit =>
      Object.values(terms.races[unit]).some(said => said !== null),
    ) ?? kept
  );
}

/** Whose skill table sets the targets: the discipline's own, once a level is chosen in it. */
export const levelledDiscipline = ({terms, discipline}: MatchEntry) =>
  terms.levels[`${discipline}`] ? discipline : terms.usual.discipline;

/** The format that applies, as typed: what the player chose, and else what is remembered. */
export const formatOf = memoByReference((entry: MatchEntry) => {
  const {terms} = entry;
  const {usual} = terms;
  const race = terms.races[keptRaceUnit(entry)];
  const allowance = terms.allowances[keyOfChoice(entry.opponent)];
  const levelled = levelledDiscipline(entry);
  const table = levelled && SKILL_TABLES[levelled];
  const levels = terms.levels[`${levelled}`] ??
    (race.targets ? null : allowance?.levels) ?? {
      me: usual.ownLevel,
      opponent: null,
    };
  const byLevel =
    table && levels.me !== null && levels.opponent !== null
      ? {
          targets: targetTexts(
            targetsByLevel(table, levels.me, levels.opponent),
          ),
          inPoints: table.inPoints,
          levels: {me: levels.me, opponent: levels.opponent},
        }
      : null;
  const preset = byLevel ?? (allowance?.targets ? allowance : null);
  const isHandicap = race.isHandicap ?? preset !== null;
  const wantsPoints =
    terms.inPoints ?? (isHandicap && preset ? preset : usual).inPoints;
  const kind = terms.isForfeit ? 'forfeit' : isHandicap ? 'handicap' : 'race';
  const areOwnLevels = levelled === entry.discipline;
  return {
    kind,
    raceTo: race.raceTo ?? (wantsPoints ? usual.pointsRaceTo : usual.raceTo),
    targets: byLevel?.targets ?? race.targets ?? preset?.targets ?? NO_TARGETS,
    inPoints: wantsPoints && plainRules(entry.discipline).canScoreInPoints,
    isByLevel: byLevel !== null,
    /** As far as they are chosen in this discipline. */
    levels: areOwnLevels ? levels : NO_LEVELS,
    skillLevels:
      (kind === 'handicap' && areOwnLevels && byLevel?.levels) || null,
    breakOrder:
      terms.breakOrder ?? (isHandicap && byLevel ? 'winner' : usual.breakOrder),
    headStart: terms.headStart ?? allowance?.headStart ?? NO_HEAD_START,
  } as const;
});

export const gameOf = (entry: MatchEntry): Game => ({
  discipline: entry.discipline,
  inPoints: formatOf(entry).inPoints,
});

export const rulesFor = (entry: MatchEntry) => rulesOf(gameOf(entry));

/** The format as numbers. NaN is what cannot be read. */
export const readFormat = memoByReference((entry: MatchEntry) => {
  const {kind, raceTo, targets, skillLevels, headStart} = formatOf(entry);
  return {
    ...gameOf(entry),
    forfeit: kind === 'forfeit',
    raceTo: kind === 'race' ? parseNumber(raceTo) : null,
    handicap:
      kind === 'handicap'
        ? {
            myTarget: parseNumber(targets.myTarget) ?? NaN,
            oppTarget: parseNumber(targets.oppTarget) ?? NaN,
          }
        : null,
    skillLevels,
    headStart:
      headStart.isOn && rulesFor(entry).rowUnit === 'frame'
        ? {side: headStart.side, points: parseNumber(headStart.points) ?? NaN}
        : null,
  };
});

export function validTargets(entry: MatchEntry): Targets | null {
  const targets = targetsOf(readFormat(entry));
  return targets && !Object.values(targets).some(checkTarget) ? targets : null;
}

export const canNameResult = (entry: MatchEntry) =>
  !targetsOf(readFormat(entry));

export const isNoRace = (entry: MatchEntry) =>
  formatOf(entry).kind === 'race' && canNameResult(entry);
