import type {Result} from 'core/matches/match';
import {memoByReference} from 'core/memo';
import type {Paged} from 'core/paging';

export interface WinLoss {
  wins: number;
  losses: number;
}

export const NO_RESULTS: WinLoss = {wins: 0, losses: 0};

export const played = ({wins, losses}: WinLoss) => wins + losses;

export const withResult = ({wins, losses}: WinLoss, result: Result): WinLoss =>
  result === 'win' ? {wins: wins + 1, losses} : {wins, losses: losses + 1};

/** In place, for a tally that counts every match at launch. */
export const countResult = (results: WinLoss, result: Result) =>
  result === 'win' ? results.wins++ : results.losses++;

export const addResults = (first: WinLoss, second: WinLoss): WinLoss => ({
  wins: first.wins + second.wins,
  losses: first.losses + second.losses,
});

export function resultsOf(matches: readonly {result: Result}[]): WinLoss {
  let wins = 0;
  for (let index = 0; index < matches.length; index++) {
    wins += matches[index]!.result === 'win' ? 1 : 0;
  }
  return {wins, losses: matches.length - wins};
}

const resultsOnPage = memoByReference(resultsOf);

export const resultsIn = (pages: Paged<{result: Result}>) =>
  pages.map(resultsOnPage).reduce(addResults, NO_RESULTS);

/** Null when there is nothing to divide by: an unrecorded rate is not 0. */
export function ratio(part: number, whole: number, decimals: number) {
  const scale = 10 ** decimals;
  return whole === 0 ? null : Math.round((part * scale) / whole) / scale;
}

export const percent = (part: number, whole: number, decimals = 0) =>
  ratio(part * 100, whole, decimals);

export const winRate = (results: WinLoss) =>
  percent(results.wins, played(results));
