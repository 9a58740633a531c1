import {byId, type Order} from 'core/paging';
import type {Discipline} from './disciplines';

export const RESULTS = ['win', 'loss'] as const;

export type Result = (typeof RESULTS)[number];

/** The player's own play. A rack's index is its place in its match's list. */
export interface Rack {
  breakAndRun: boolean;
  highRun: number;
  safetiesAttempted: number;
  safetiesSuccessful: number;
  fouls: number;
}

export interface Targets {
  myTarget: number;
  oppTarget: number;
}

export interface Score {
  myScore: number;
  oppScore: number;
}

/** The fields that decide who won. */
export interface Scoreline extends Score {
  raceTo: number | null;
  handicap: Targets | null;
  forfeit: boolean;
}

/** Times are milliseconds since 1970, here and in every record. */
export interface Match extends Scoreline {
  id: string;
  discipline: Discipline;
  playedAt: number;
  opponentId: string | null;
  isSolo: boolean;
  venue: string;
  result: Result;
  isLeague: boolean;
  notes: string;
  createdAt: number;
  updatedAt: number;
  racks: readonly Rack[];
}

export const MATCH_LIMITS = {
  score: 9999,
  race: 999,
  rackCount: 99,
  racks: 999,
  venue: 80,
  notes: 1000,
};

export const inPlayOrder: Order<Match> = (first, second) =>
  first.playedAt - second.playedAt ||
  first.createdAt - second.createdAt ||
  byId(first, second);
