import {bestOf, RULES, type Discipline} from 'core/matches/disciplines';
import type {Match, Result, Score} from 'core/matches/match';
import {totalRacks} from 'core/matches/rackTotals';
import type {LeagueEvent} from 'core/schedule/event';
import {winRate, type WinLoss} from 'core/stats/rates';
import {t} from '.';
import {formatDateTime} from './dates';

export const disciplineName = (discipline: Discipline) =>
  t(`disciplines.${discipline}`);

export const scoreText = ({myScore, oppScore}: Score) =>
  `${myScore}–${oppScore}`;

export const resultText = (result: Result, score: Score) =>
  t(`match.${result}Score`, {score: scoreText(score)});

export const recordText = ({wins, losses}: WinLoss) => `${wins}-${losses}`;

export const percentText = (percent: number | null) =>
  percent === null ? null : `${percent}%`;

export const winRateText = (results: WinLoss) =>
  percentText(winRate(results)) ?? t('common.notRecorded');

export const joinParts = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** Looks its two fixed labels up once, because an export calls it for every match. */
export function createOpponentLabel(
  rivalNames: ReadonlyMap<string | null, string>,
) {
  const ghost = t('match.ghost');
  const unknown = t('match.unknownOpponent');
  return (match: Match) =>
    match.isSolo ? ghost : (rivalNames.get(match.opponentId) ?? unknown);
}

export const raceText = (discipline: Discipline | null, raceTo: number) =>
  discipline && RULES[discipline].raceStyle === 'bestOf'
    ? t('match.bestOf', {frames: bestOf(raceTo)})
    : t('match.raceTo', {raceTo});

export function formatText({discipline, raceTo, handicap, forfeit}: Match) {
  if (forfeit) {
    return t('match.forfeit');
  }
  if (handicap) {
    return t('match.handicapOf', {...handicap});
  }
  return raceTo === null ? t('match.noRace') : raceText(discipline, raceTo);
}

/** "2 B&R" or "Break 52", for a match's row. */
export function highlightText({discipline, racks}: Match) {
  const {breakAndRuns, highRun} = totalRacks(racks);
  const {runStep, runUnit} = RULES[discipline];
  if (highRun > 0 && runStep > 1) {
    return t(`match.${runUnit}Highlight`, {run: highRun});
  }
  return breakAndRuns > 0 && t('match.breakAndRunsShort', {breakAndRuns});
}

export const eventDetails = ({startsAt, venue, discipline}: LeagueEvent) =>
  joinParts(
    formatDateTime(startsAt),
    venue,
    discipline && disciplineName(discipline),
  );

/** A reminder gives the date and time, because it may arrive late. */
export const describeEvent = (event: LeagueEvent) => ({
  title: event.title,
  body: eventDetails(event),
});
