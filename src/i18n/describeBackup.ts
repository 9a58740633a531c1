import {
  BACKUP_LIMITS,
  type BackedUp,
  type FileFault,
  type RecordFault,
  type RecordPlace,
} from 'core/backup/format';
import type {Merge} from 'core/backup/merge';
import type {Reading} from 'core/backup/readRecords';
import {CAREER_LISTS, type CareerList, type RecordOf} from 'core/career/lists';
import {t} from '.';
import {formatDate} from './dates';
import {resultText} from './describeMatch';
import {describeProblem} from './describeProblem';
import {formatNumber} from './numbers';

const LONGEST_QUOTE = 40;
const MOST_NAMED = 5;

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

const quoted = (text: string) =>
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

const NAMES: {[List in CareerList]: (record: RecordOf[List]) => string} = {
  opponents: rival => rival.name,
  matches: match =>
    `${resultText(match.result, match)}, ${formatDate(match.playedAt)}`,
  drills: drill => drill.name,
  drillSessions: session => formatDate(session.performedAt),
  leagueEvents: event => `${event.title}, ${formatDate(event.startsAt)}`,
};

export const describeReplaced = (replaced: Merge['replaced']) =>
  CAREER_LISTS.flatMap(<List extends CareerList>(list: List) => {
    const records: RecordOf[List][] = replaced[list];
    const lines = records
      .slice(0, MOST_NAMED)
      .map(
        record =>
          `${t(`backup.${list as CareerList}Kind`)}: ${NAMES[list](record)}`,
      );
    return withRest(lines, records.length);
  }).join('\n');

/** Empty when the restore would change nothing. */
export function describeChanges({
  added,
  replaced,
  changesPreferences,
}: Omit<Merge, keyof BackedUp>) {
  const adding = recordCounts(list => added[list]);
  const updating = recordCounts(list => replaced[list].length);
  return [
    adding && t('backup.willAdd', {records: adding}),
    updating && t('backup.willUpdate', {records: updating}),
    changesPreferences && t('backup.willSetPreferences'),
  ]
    .filter(Boolean)
    .join(' ');
}
