import {
  BACKUP_LIMITS,
  type FileFault,
  type RecordFault,
  type RecordPlace,
} from 'core/backup/format';
import type {Merge} from 'core/backup/merge';
import type {Reading} from 'core/backup/readRecords';
import type {Difference} from 'core/backup/settle';
import {CAREER_LISTS, type CareerList} from 'core/career/lists';
import {t} from '.';
import {describeProblem} from './describeProblem';
import {formatNumber} from './numbers';

const LONGEST_QUOTE = 40;

const KNOWN_FORMS = [
  'present',
  'time',
  'string',
  'number',
  'integer',
  'boolean',
  'array',
  'object',
] as const;

export const quoted = (text: string) =>
  text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;

function fileCause(fault: FileFault) {
  switch (fault.code) {
    case 'missingList':
      return t('backup.missingList', {list: fault.list});
    case 'pastLimit':
      return t(`backup.${fault.limit}Limit`, {
        max: formatNumber(BACKUP_LIMITS[fault.limit]),
      });
    default:
      return t(`backup.${fault.code}`);
  }
}

export const describeFileFault = (fault: FileFault) =>
  `${fileCause(fault)} ${t('backup.nothingChanged')}`;

const recordAt = ({list, position, id}: RecordPlace) =>
  list === 'preferences'
    ? t('backup.preferencesRecord')
    : t(id === null ? 'backup.record' : 'backup.recordWithId', {
        kind: t(`backup.${list}Kind`),
        position,
        id: quoted(id ?? ''),
      });

function formText(expected: string) {
  const form = KNOWN_FORMS.find(known => known === expected);
  return form
    ? t(`backup.${form}Form`)
    : t('backup.oneOfForm', {values: expected});
}

function recordCause(record: string, fault: RecordFault) {
  switch (fault.code) {
    case 'missingRival':
    case 'missingDrill':
      return t(`backup.${fault.code}`, {record, id: quoted(fault.id)});
    case 'wrongShape':
      return t(fault.field ? 'backup.invalid' : 'backup.notARecord', {
        record,
        field: fault.field,
        problem: formText(fault.expected),
      });
    case 'invalid':
      return t('backup.invalid', {
        record,
        field: fault.field,
        problem: describeProblem(fault.problem) ?? '',
      });
    default:
      return t(`backup.${fault.code}`, {record, max: BACKUP_LIMITS.id});
  }
}

const withRest = (lines: string[], total: number) =>
  total > lines.length
    ? [...lines, t('backup.andMore', {count: total - lines.length})]
    : lines;

export const describeLeftOut = ({count, listed}: Reading['leftOut']) =>
  withRest(
    listed.map(({place, fault}) => recordCause(recordAt(place), fault)),
    count,
  ).join('\n');

/** "241 matches, 93 rivals"; empty when every count is 0. */
export const recordCounts = (countOf: (list: CareerList) => number) =>
  CAREER_LISTS.filter(list => countOf(list) > 0)
    .map(list => t(`backup.${list}`, {count: countOf(list)}))
    .join(', ');

const hasTwoResults = ({own, incoming, fields}: Difference) =>
  fields.includes('loggedMatchId') &&
  [own, incoming].every(
    event => 'loggedMatchId' in event && event.loggedMatchId !== null,
  );

/** Empty when the restore would change nothing. */
export function describeChanges({
  added,
  updated,
  differences,
  changesPreferences,
}: Merge) {
  const adding = recordCounts(list => added[list]);
  const updating = recordCounts(list => updated[list]);
  const joins = differences.filter(({isJoin}) => isJoin);
  const joining = recordCounts(
    list => joins.filter(join => join.list === list).length,
  );
  const doubled = added.matches && differences.filter(hasTwoResults).length;
  return [
    adding && t('backup.willAdd', {records: adding}),
    updating && t('backup.willUpdate', {records: updating}),
    joining && t('backup.willJoin', {records: joining}),
    doubled && t('backup.willDouble', {count: doubled}),
    changesPreferences && t('backup.willSetPreferences'),
  ]
    .filter(Boolean)
    .join(' ');
}
