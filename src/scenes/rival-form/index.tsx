import {Field} from 'components/Field';
import {NAME_INPUT} from 'components/Input';
import {findById} from 'core/paging';
import {checkRival, type RivalEntry} from 'core/rivals/opponent';
import {selectOpponents} from 'data/career/selectors';
import {saveRival} from 'data/career/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {EntryForm} from 'scenes/shared/EntryForm';
import {fieldProps} from 'scenes/shared/EntryForm/fieldProps';
import {useFreshStamp} from 'scenes/shared/useFreshStamp';

export function RivalFormScene({route}: SceneProps<'RivalForm'>) {
  const dispatch = useAppDispatch();
  const opponents = useAppSelector(selectOpponents);
  const fresh = useFreshStamp();
  const {id = fresh.id} = route.params;
  const isNew = id === fresh.id;
  return (
    <EntryForm<RivalEntry>
      title={t(isNew ? 'rivals.add' : 'rivals.edit')}
      initial={findById(opponents, id) ?? {id, name: '', notes: ''}}
      check={entry => checkRival(entry, opponents)}
      onSave={entry => dispatch(saveRival(entry))}>
      {form => (
        <>
          <Field
            {...NAME_INPUT}
            {...fieldProps(form, 'name')}
            autoFocus={isNew}
            label={t('form.rivalName')}
          />
          <Field
            {...fieldProps(form, 'notes')}
            multiline
            label={t('rivals.notes')}
            placeholder={t('rivals.notesPlaceholder')}
          />
        </>
      )}
    </EntryForm>
  );
}
