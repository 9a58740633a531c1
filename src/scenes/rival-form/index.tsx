import {Field} from 'components/Field';
import {NAME_INPUT} from 'components/Input';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {findById} from 'core/paging';
import {
  checkRival,
  cleanRival,
  MAX_RIVAL_NOTES,
  newRival,
  type RivalEntry,
} from 'core/rivals/opponent';
import {selectOpponents} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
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
      initial={findById(opponents, id) ?? newRival(id)}
      check={entry => checkRival(entry, opponents)}
      onSave={entry => dispatch(saveTo('opponents', cleanRival(entry)))}>
      {form => (
        <>
          <Field
            {...NAME_INPUT}
            {...fieldProps(form, 'name')}
            limit={MAX_NAME_LENGTH}
            autoFocus={isNew}
            label={t('form.rivalName')}
          />
          <Field
            {...fieldProps(form, 'notes')}
            limit={MAX_RIVAL_NOTES}
            multiline
            label={t('rivals.notes')}
            placeholder={t('rivals.notesPlaceholder')}
          />
        </>
      )}
    </EntryForm>
  );
}
