import {nameKey} from 'core/input/text';
import {
  bestOf,
  RULES,
  rulesOf,
  type Discipline,
} from 'core/matches/disciplines';
import type {Match, Result, Score} from 'core/matches/match';
import {totalsOf} from 'core/matches/rackTotals';
import type {LeagueEvent} from 'core/schedule/event';
import {played, winRate, type WinLoss} from 'core/stats/rates';
import {t} from '.';
import {formatDateTime} from './dates';
import {formatNumber, signed} from './numbers';

export const disciplineName = (discipline: Discipline) =>
  t(`disciplines.${discipline}`);

export const scoreText = ({myScore, oppScore}: Score) =>
  `${signed(myScore)}–${signed(oppScore)}`;

/** A dash before a minus sign is hard to read. */
export const runningScoreText = (score: Score) =>
  score.oppScore < 0
    ? t('records.fromTo', {
        from: signed(score.myScore),
        to: signed(score.oppScore),
      })
    : scoreText(score);

export const resultText = (result: Result, score: Score) =>
  t(`match.${result}Score`, {score: scoreText(score)});

export const recordText = ({wins, losses}: WinLoss) =>
  `${formatNumber(wins)}-${formatNumber(losses)}`;

export const wonLostText = ({wins, losses}: WinLoss) =>
  `${formatNumber(wins)}–${formatNumber(losses)}`;

export const percentText = (percent: number | null) =>
  percent === null ? null : `${percent}%`;

export const winRateText = (results: WinLoss) =>
  percentText(winRate(results)) ?? t('common.notRecorded');

export const joinParts = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** "5 matches · 4 won, 1 lost" */
export const tallyText = (results: WinLoss) =>
  joinParts(
    t('matches.count', {count: played(results)}),
    t('home.wonLost', {...results}),
  );

const FIXED_LABEL_KEYS = [t('match.ghost'), t('match.unknownOpponent')].map(
  nameKey,
);

/** A rival's name, marked if it could be taken for one of the two fixed labels. */
export const rivalLabel = (name: string) =>
  FIXED_LABEL_KEYS.includes(name.toLowerCase())
    ? t('match.namesake', {name})
    : name;

/** What kind of score it is, where that is not racks or frames to an even race. */
const scoreKind = (match: Match) =>
  (match.forfeit && t('match.forfeit')) ||
  (match.handicap && t('form.handicap'));

export const scoreMarks = (match: Match) =>
  joinParts(scoreKind(match), match.inPoints && t('form.pointsScore'));

/** "100–92 points", "0–0, forfeit" or "3–6, handicap" */
export function marginText(match: Match) {
  const kind = scoreKind(match);
  const unit =
    rulesOf(match).scoreUnit === 'points' && !match.forfeit
      ? ` ${t('racks.points')}`
      : '';
  return `${scoreText(match)}${unit}${kind ? `, ${kind.toLowerCase()}` : ''}`;
}

/** Looks its two fixed labels up once, because an export calls it for every match. */
export function createOpponentLabel(
  rivalNames: ReadonlyMap<string | null, string>,
) {
  const ghost = t('match.ghost');
  const unknown = t('match.unknownOpponent');
  const labels = new Map(
    Array.from(rivalNames, ([id, name]) => [id, rivalLabel(name)]),
  );
  return (match: Match) =>
    match.isSolo ? ghost : (labels.get(match.opponentId) ?? unknown);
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
export function highlightText(match: Match) {
  const {breakAndRuns, highRun = 0} = totalsOf(match) ?? {};
  const {hasLongRuns, runWord} = RULES[match.discipline];
  if (highRun > 0 && hasLongRuns) {
    return t(`match.${runWord}Highlight`, {run: highRun});
  }
  return breakAndRuns ? t('match.breakAndRunsShort', {breakAndRuns}) : false;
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
