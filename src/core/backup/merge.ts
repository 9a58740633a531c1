import {dequal} from 'dequal';
import {
  buildCareer,
  ORDERS,
  type CareerList,
  type RecordOf,
} from 'core/career/lists';
import {allItems, paginate, type Paged} from 'core/paging';
import {mergePreferences} from 'core/preferences';
import {isBackedUp, loggedThrough} from './coverage';
import type {BackedUp, Backup} from './format';
import {mergeLists} from './mergeLists';
import {settler, type CopyChoices, type Difference} from './settle';
import {indexById} from './unite';

export type Merge = ReturnType<typeof mergeBackup>;

/** Adds what is missing, settles each record that differs, and deletes nothing. */
export function mergeBackup(
  own: BackedUp,
  backup: Backup,
  choices: CopyChoices = {},
) {
  const differences: Difference[] = [];
  const lists = mergeLists(own.career, backup, settler(choices, differences));
  const added = {} as Record<CareerList, number>;
  const updated = {...added};
  const career = buildCareer(<List extends CareerList>(list: List) => {
    const pages: Paged<RecordOf[List]> = own.career[list];
    const merged: RecordOf[List][] = lists[list];
    const unmatched = indexById(merged);
    let isSame = true;
    updated[list] = allItems(pages).filter(record => {
      const version = unmatched.get(record.id);
      unmatched.delete(record.id);
      const isKept = dequal(record, version);
      isSame &&= isKept;
      return (
        !isKept && !dequal(record, {...version, updatedAt: record.updatedAt})
      );
    }).length;
    added[list] = unmatched.size;
    return isSame && added[list] === 0
      ? pages
      : paginate(merged.sort(ORDERS[list]));
  });
  const chosen = mergePreferences(own.preferences, backup.preferences);
  const {thisPhone} = chosen;
  // What came from a backup is in one.
  const preferences =
    added.matches > 0 && isBackedUp(own.career.matches, thisPhone)
      ? {
          ...chosen,
          thisPhone: {
            ...thisPhone,
            backedUpThrough: loggedThrough(career.matches),
          },
        }
      : chosen;
  return {
    career,
    preferences,
    changesPreferences: chosen !== own.preferences,
    added,
    updated,
    differences,
  };
}
