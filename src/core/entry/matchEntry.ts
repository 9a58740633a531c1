import {numberText} from 'core/input/text';
import type {Discipline} from 'core/matches/disciplines';
import type {Match, Result} from 'core/matches/match';
import {resultByScore, targetsOf} from 'core/matches/result';
import type {Opponent} from 'core/rivals/opponent';
import type {Habits} from './habits';
import {toRackEntry, type RackEntry} from './rackEntry';

/** A rival with no id is created when the match saves. */
export type OpponentChoice =
  {kind: 'rival'; id: string | null; name: string} | {kind: 'solo' | 'unknown'};

export const rivalChoice = ({id, name}: Opponent): OpponentChoice => ({
  kind: 'rival',
  id,
  name,
});

/** The match form as typed, right or wrong. A stored one is a draft. */
export interface MatchEntry {
  /** The match's id from the start, so that saving twice makes one match. */
  id: string;
  /** The league event that this match is the result of. */
  eventId: string | null;
  discipline: Discipline | null;
  opponent: OpponentChoice | null;
  format: 'race' | 'handicap' | 'forfeit';
  /** Empty for no race. */
  raceTo: string;
  /** A race that the player chose outlives a change of discipline. */
  isRaceChosen: boolean;
  myTarget: string;
  oppTarget: string;
  myScore: string;
  oppScore: string;
  /** The winner of a forfeit, or an override where there is no race. */
  namedResult: Result | null;
  /** Empty until the section is touched. */
  racks: readonly RackEntry[];
  /** Blank rows make up the racks played, until the player removes one. */
  racksFollowScore: boolean;
  playedAt: number;
  venue: string;
  isLeague: boolean;
  notes: string;
}

export const usualRace = (habits: Habits, discipline: Discipline | null) =>
  numberText(discipline && habits.lastRaced[discipline]?.raceTo);

export function newEntry(
  id: string,
  now: number,
  habits: Habits,
  prefilled: Partial<MatchEntry> = {},
): MatchEntry {
  const discipline = prefilled.discipline ?? habits.last?.discipline ?? null;
  return {
    id,
    eventId: null,
    opponent: null,
    format: 'race',
    raceTo: usualRace(habits, discipline),
    isRaceChosen: false,
    myTarget: '',
    oppTarget: '',
    myScore: '',
    oppScore: '',
    namedResult: null,
    racks: [],
    racksFollowScore: true,
    playedAt: now,
    venue: habits.last?.venue ?? '',
    isLeague: false,
    notes: '',
    ...prefilled,
    discipline,
  };
}

/** What "Log another" carries over. A forfeit or handicap has no race to carry. */
export const carriedOver = (match: Match): Partial<MatchEntry> => ({
  discipline: match.discipline,
  venue: match.venue,
  isLeague: match.isLeague,
  playedAt: match.playedAt,
  ...(!match.forfeit && !match.handicap && {raceTo: numberText(match.raceTo)}),
});

export function toEntry(match: Match, rivalName: string): MatchEntry {
  const {opponentId: id, handicap, forfeit} = match;
  const isOverridden =
    !targetsOf(match) && match.result !== resultByScore(match);
  return {
    id: match.id,
    eventId: null,
    discipline: match.discipline,
    opponent:
      id === null
        ? {kind: match.isSolo ? 'solo' : 'unknown'}
        : {kind: 'rival', id, name: rivalName},
    format: forfeit ? 'forfeit' : handicap ? 'handicap' : 'race',
    raceTo: numberText(match.raceTo),
    isRaceChosen: true,
    myTarget: numberText(handicap?.myTarget),
    oppTarget: numberText(handicap?.oppTarget),
    myScore: numberText(match.myScore),
    oppScore: numberText(match.oppScore),
    namedResult: forfeit || isOverridden ? match.result : null,
    racks: match.racks.map(toRackEntry),
    racksFollowScore: match.racks.length === 0,
    playedAt: match.playedAt,
    venue: match.venue,
    isLeague: match.isLeague,
    notes: match.notes,
  };
}
