import {useState} from 'react';
import {Dialog} from 'components/Dialog';
import {findById} from 'core/paging';
import {laterEvents, newEvent} from 'core/schedule/event';
import {checkEventForm, type EventForm} from 'core/schedule/eventForm';
import {selectEvents} from 'data/career/selectors';
import {currentTime} from 'data/device/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {deleteEvents, saveEvent} from 'data/schedule/thunks';
import {EntryForm} from 'features/forms/EntryForm';
import {RecordActions} from 'features/forms/RecordActions';
import {useFreshStamp} from 'features/forms/useFreshStamp';
import {useLeaveWhenGone} from 'features/forms/useLeaveWhenGone';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {EventFields} from './EventFields';
import {editQuestion} from './editQuestion';

export function EventFormScene({route}: SceneProps<'EventForm'>) {
  const dispatch = useAppDispatch();
  const events = useAppSelector(selectEvents);
  const fresh = useFreshStamp();
  const [isDeleting, setDeleting] = useState(false);
  const {id} = route.params;
  const isNew = id === undefined;
  const event = isNew ? newEvent(fresh.id, fresh.now) : findById(events, id);
  useLeaveWhenGone(event);
  if (!event) {
    return null;
  }

  const laterIds = laterEvents(events, event).map(later => later.id);
  const deletion = (label: string, others: string[]) => ({
    label,
    isDestructive: true,
    onPress: () => dispatch(deleteEvents([event.id, ...others])),
  });
  return (
    <>
      <EntryForm<EventForm>
        title={t(isNew ? 'schedule.add' : 'schedule.edit')}
        initial={{...event, weeks: null, includesLater: false}}
        check={checkEventForm}
        saveQuestion={typed =>
          editQuestion(event, typed, laterIds.length, dispatch(currentTime()))
        }
        onSave={entry => dispatch(saveEvent(entry))}
        actions={
          !isNew && <RecordActions onDelete={() => setDeleting(true)} />
        }>
        {form => <EventFields form={form} isNew={isNew} />}
      </EntryForm>
      {isDeleting && (
        <Dialog
          title={t('schedule.deleteTitle')}
          message={`${t('schedule.deleteMessage')} ${t('schedule.laterCount', {count: laterIds.length})}`.trim()}
          actions={[
            deletion(t('schedule.deleteConfirm'), []),
            ...(laterIds.length > 0
              ? [deletion(t('schedule.withLater'), laterIds)]
              : []),
          ]}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  );
}
