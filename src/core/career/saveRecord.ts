import {dequal} from 'dequal';
import {memoByReference} from 'core/memo';
import {findById, insert, removeById, type Page, type Paged} from 'core/paging';
import {timeAfter, type Stamped, type Unstamped} from 'core/fields';
import {
  CAREER_LISTS,
  ORDERS,
  type Career,
  type CareerList,
  type RecordOf,
} from './lists';

export const lastCreatedOn = memoByReference((page: Page<Stamped>) =>
  page.reduce((last, {createdAt}) => Math.max(last, createdAt), 0),
);

export const lastCreatedIn = memoByReference((pages: Paged<Stamped>) =>
  pages.reduce((last, page) => Math.max(last, lastCreatedOn(page)), 0),
);

/** Later than every record's, so that `createdAt` is the order of logging. */
export const creationTime = (career: Career, now: number) =>
  timeAfter(
    Math.max(...CAREER_LISTS.map(list => lastCreatedIn(career[list]))),
    now,
  );

/** Adds or replaces a record and stamps it. Saving what is stored changes nothing. */
export function saveRecord<List extends CareerList>(
  career: Career,
  list: List,
  fields: Unstamped<RecordOf[List]> & {id: string},
  now: number,
): Career {
  const pages: Paged<RecordOf[List]> = career[list];
  const before = findById(pages, fields.id);
  const createdAt = before?.createdAt ?? creationTime(career, now);
  const stamped = (updatedAt: number) =>
    ({...fields, createdAt, updatedAt}) as RecordOf[List];
  if (before && dequal(before, stamped(before.updatedAt))) {
    return career;
  }
  const record = stamped(before ? timeAfter(before.updatedAt, now) : createdAt);
  const others = before ? removeById(pages, record.id) : pages;
  return {...career, [list]: insert(others, record, ORDERS[list])};
}
