import {Field} from 'components/Field';
import {NAME_INPUT} from 'components/Input';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {findById} from 'core/paging';
import {
  checkRival,
  cleanRival,
  findByName,
  MAX_RIVAL_NOTES,
  newRival,
  type RivalEntry,
} from 'core/rivals/opponent';
import {selectOpponents} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {EntryForm} from 'features/forms/EntryForm';
import {fieldProps} from 'features/forms/EntryForm/fieldProps';
import {useFreshStamp} from 'features/forms/useFreshStamp';
import {useLeaveWhenGone} from 'features/forms/useLeaveWhenGone';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {MergeOffer} from './MergeOffer';

export function RivalFormScene({navigation, route}: SceneProps<'RivalForm'>) {
  const dispatch = useAppDispatch();
  const opponents = useAppSelector(selectOpponents);
  const fresh = useFreshStamp();
  const {id = fresh.id, startsInNotes} = route.params;
  const isNew = id === fresh.id;
  const rival = isNew ? newRival(id) : findById(opponents, id);
  useLeaveWhenGone(rival);

  const mergeOffer = (entry: RivalEntry) => {
    const namesake = findByName(opponents, entry.name);
    return (
      rival &&
      !isNew &&
      namesake &&
      namesake.id !== id && (
        <MergeOffer from={{...entry, name: rival.name}} into={namesake} />
      )
    );
  };

  return rival ? (
    <EntryForm<RivalEntry>
      title={t(isNew ? 'rivals.add' : 'rivals.edit')}
      initial={rival}
      check={entry => checkRival(entry, opponents)}
      onSave={entry => dispatch(saveTo('opponents', cleanRival(entry)))}
      onSaved={
        isNew ? () => navigation.replace('RivalDetail', {id}) : undefined
      }>
      {form => (
        <>
          <Field
            {...NAME_INPUT}
            {...fieldProps(form, 'name')}
            limit={MAX_NAME_LENGTH}
            autoFocus={isNew}
            label={t('form.rivalName')}
          />
          {mergeOffer(form.values)}
          <Field
            {...fieldProps(form, 'notes')}
            limit={MAX_RIVAL_NOTES}
            multiline
            autoFocus={startsInNotes}
            label={t('rivals.notes')}
            placeholder={t('rivals.notesPlaceholder')}
          />
        </>
      )}
    </EntryForm>
  ) : null;
}
