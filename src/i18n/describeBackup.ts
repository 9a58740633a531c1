import {
  BACKUP_LISTS,
  MAX_BACKUP_MEGABYTES,
  type BackupList,
  type BackupFault,
  type RecordPlace,
} from 'core/backup/format';
import type {Merge} from 'core/backup/merge';
import {t} from '.';
import {describeProblem} from './describeProblem';

const LONGEST_QUOTE = 40;

const quoted = (text: string) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

const recordAt = ({list, position, id}: RecordPlace) =>
  t(id === null ? 'backup.record' : 'backup.recordWithId', {
    kind: t(`backup.${list}Kind`),
    position,
    id: quoted(id ?? ''),
  });

function cause(fault: BackupFault) {
  switch (fault.code) {
    case 'missingList':
      return t('backup.missingList', {list: fault.list});
    case 'notesTooLong':
      return t('backup.notesTooLong', {name: fault.name});
    case 'duplicateId':
      return t('backup.duplicateId', {record: recordAt(fault.place)});
    case 'missingRival':
    case 'missingDrill':
      return t(`backup.${fault.code}`, {
        record: recordAt(fault.place),
        id: quoted(fault.id),
      });
    case 'wrongShape':
      return t(fault.field ? 'backup.wrongField' : 'backup.notARecord', {
        record: recordAt(fault.place),
        field: fault.field,
      });
    case 'invalid':
      return t('backup.invalid', {
        record: recordAt(fault.place),
        field: fault.field,
        problem: describeProblem(fault.problem) ?? '',
      });
    default:
      return t(`backup.${fault.code}`, {max: MAX_BACKUP_MEGABYTES});
  }
}

export const describeBackupFault = (fault: BackupFault) =>
  `${cause(fault)} ${t('backup.nothingChanged')}`;

/** "241 matches, 93 rivals"; empty when every count is 0. */
export const recordCounts = (countOf: (list: BackupList) => number) =>
  BACKUP_LISTS.filter(list => countOf(list) > 0)
    .map(list => t(`backup.${list}`, {count: countOf(list)}))
    .join(', ');

export function describeChanges(changes: Merge['changes']) {
  const added = recordCounts(list => changes[list].added);
  const updated = recordCounts(list => changes[list].updated);
  return [
    added && t('backup.willAdd', {records: added}),
    updated && t('backup.willUpdate', {records: updated}),
    t('backup.keepsAll'),
  ]
    .filter(Boolean)
    .join(' ');
}
