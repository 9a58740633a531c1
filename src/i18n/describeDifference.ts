import {dequal} from 'dequal';
import get from 'lodash/get';
import {timeFieldsOf} from 'core/backup/format';
import type {Copy, Difference} from 'core/backup/settle';
import type {Career, CareerList, RecordOf} from 'core/career/lists';
import type {Discipline} from 'core/matches/disciplines';
import {findById} from 'core/paging';
import {t, type TextKey} from '.';
import {formatDate, formatDateTime} from './dates';
import {disciplineName, resultText} from './describeMatch';

export const fieldName = (name: string) => t(`fields.${name}` as TextKey);

const NAMES: {
  [List in CareerList]: (
    record: RecordOf[List],
    career: Career,
  ) => (string | undefined)[];
} = {
  opponents: rival => [rival.name],
  matches: (match, {opponents}) => [
    findById(opponents, match.opponentId)?.name,
    resultText(match.result, match),
    formatDate(match.playedAt),
  ],
  drills: drill => [drill.name],
  drillSessions: (session, {drills}) => [
    findById(drills, session.drillId)?.name,
    formatDate(session.performedAt),
  ],
  leagueEvents: event => [event.title, formatDate(event.startsAt)],
};

export const recordName = <List extends CareerList>(
  list: List,
  record: RecordOf[List],
  career: Career,
) => NAMES[list](record, career).filter(Boolean).join(', ');

/** Of a list or a record, only the parts that the other copy has otherwise. */
function partsText(value: unknown, other: unknown, gap: string): string {
  if (typeof value !== 'object') {
    return typeof value === 'number' ? String(value) : fieldName(String(value));
  }
  const parts = Object.entries(value ?? {})
    .filter(
      ([name, part]) =>
        name !== 'kind' && (other ? !dequal(part, get(other, name)) : part),
    )
    .map(([name, part]) => {
      const text = partsText(part, get(other, name), ', ').toLowerCase();
      return Array.isArray(value)
        ? `${Number(name) + 1}: ${text}`
        : `${fieldName(name)} ${text}`;
    });
  return (
    parts.join(Array.isArray(value) ? gap : ', ') || t('common.notRecorded')
  );
}

/** One copy's value of a field that differs. */
export function valueText(
  {list, own, incoming}: Difference,
  field: string,
  copy: Copy,
  career: Career,
) {
  const [value, other]: unknown[] = (
    copy === 'own' ? [own, incoming] : [incoming, own]
  ).map(record => get(record, field));
  if (value === null || value === '') {
    return t('common.notRecorded');
  }
  switch (field) {
    case 'name':
    case 'title':
    case 'venue':
    case 'notes':
    case 'description':
      return String(value);
    case 'discipline':
      return disciplineName(value as Discipline);
    case 'seriesId':
      return t('fields.true');
    case 'opponentId':
      return findById(career.opponents, String(value))?.name;
    case 'loggedMatchId': {
      const match = findById(career.matches, String(value));
      return match && recordName('matches', match, career);
    }
    default:
      return timeFieldsOf(list).includes(field)
        ? formatDateTime(Number(value))
        : partsText(value, other, '\n');
  }
}
