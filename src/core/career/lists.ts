import type * as v from 'valibot';
import {DrillSchema, inSessionOrder, SessionSchema} from 'core/drills/drill';
import {inPlayOrder, MatchSchema} from 'core/matches/match';
import {byId, type Order, type Paged} from 'core/paging';
import {OpponentSchema} from 'core/rivals/opponent';
import {EventSchema, inStartOrder} from 'core/schedule/event';

/** Types only. Whether a value makes sense is for the forms' validators. */
export const SCHEMAS = {
  opponents: OpponentSchema,
  matches: MatchSchema,
  drills: DrillSchema,
  drillSessions: SessionSchema,
  leagueEvents: EventSchema,
};

export type CareerList = keyof typeof SCHEMAS;

export type RecordOf = {
  [List in CareerList]: v.InferOutput<(typeof SCHEMAS)[List]>;
};

/** Everything that a player has logged, each list in its order. */
export type Career = {[List in CareerList]: Paged<RecordOf[List]>};

export const CAREER_LISTS = Object.keys(SCHEMAS) as CareerList[];

export const ORDERS: {[List in CareerList]: Order<RecordOf[List]>} = {
  opponents: byId,
  matches: inPlayOrder,
  drills: byId,
  drillSessions: inSessionOrder,
  leagueEvents: inStartOrder,
};

export const buildCareer = (
  pagesOf: <List extends CareerList>(list: List) => Paged<RecordOf[List]>,
) =>
  Object.fromEntries(CAREER_LISTS.map(list => [list, pagesOf(list)])) as Career;

export const EMPTY_CAREER = buildCareer(() => []);
