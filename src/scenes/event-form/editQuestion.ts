import {isMovedAhead, type EventEntry} from 'core/schedule/event';
import {changedFields, type EventForm} from 'core/schedule/eventForm';
import type {SaveQuestion} from 'features/forms/EntryForm/FormRoot';
import {t} from 'i18n';

/** Asks before an event loses its result, and whether the rest of its league changes too. */
export function editQuestion(
  before: EventEntry,
  typed: EventForm,
  laterCount: number,
  now: number,
): SaveQuestion<EventForm> | null {
  const parting =
    before.loggedMatchId !== null && isMovedAhead(before, typed, now)
      ? t('schedule.partsMessage')
      : '';
  if (laterCount > 0 && changedFields(before, typed).length > 0) {
    return {
      title: t('schedule.seriesTitle'),
      message:
        `${parting} ${t('schedule.laterCount', {count: laterCount})}`.trim(),
      confirmLabel: t('schedule.onlyThis'),
      variant: {label: t('schedule.withLater'), change: {includesLater: true}},
    };
  }
  return parting
    ? {
        title: t('schedule.partsTitle'),
        message: parting,
        confirmLabel: t('schedule.partsConfirm'),
      }
    : null;
}
