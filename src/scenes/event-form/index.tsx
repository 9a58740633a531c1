import {useState} from 'react';
import {Dialog} from 'components/Dialog';
import {findById} from 'core/paging';
import {newEvent} from 'core/schedule/event';
import {checkEventForm, type EventForm} from 'core/schedule/eventForm';
import {selectEvents} from 'data/career/selectors';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {deleteEvent, saveEvent} from 'data/schedule/thunks';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {EntryForm} from 'scenes/shared/EntryForm';
import {RecordActions} from 'scenes/shared/RecordActions';
import {useFreshStamp} from 'scenes/shared/useFreshStamp';
import {useLeaveWhenGone} from 'scenes/shared/useLeaveWhenGone';
import {EventFields} from './EventFields';

export function EventFormScene({route}: SceneProps<'EventForm'>) {
  const dispatch = useAppDispatch();
  const events = useAppSelector(selectEvents);
  const fresh = useFreshStamp();
  const [isDeleting, setDeleting] = useState(false);
  const {id} = route.params;
  const isNew = id === undefined;
  const event = isNew ? newEvent(fresh.id, fresh.now) : findById(events, id);
  useLeaveWhenGone(event);

  return event ? (
    <>
      <EntryForm<EventForm>
        title={t(isNew ? 'schedule.add' : 'schedule.edit')}
        initial={{...event, weeks: null}}
        check={checkEventForm}
        onSave={entry => dispatch(saveEvent(entry))}
        actions={
          !isNew && <RecordActions onDelete={() => setDeleting(true)} />
        }>
        {form => <EventFields form={form} isNew={isNew} />}
      </EntryForm>
      {isDeleting && (
        <Dialog
          title={t('schedule.deleteTitle')}
          message={t('schedule.deleteMessage')}
          actions={[
            {
              label: t('schedule.deleteConfirm'),
              isDestructive: true,
              onPress: () => dispatch(deleteEvent(event.id)),
            },
          ]}
          onCancel={() => setDeleting(false)}
        />
      )}
    </>
  ) : null;
}
