import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Field} from 'components/Field';
import {NUMBER_INPUT} from 'components/Input';
import {Section} from 'components/Section';
import {
  checkDrill,
  DRILL_UNITS,
  MAX_DESCRIPTION,
  newDrill,
  toDrill,
  toDrillEntry,
  type DrillEntry,
} from 'core/drills/drill';
import {MAX_NAME_LENGTH} from 'core/input/checks';
import {selectDrillProgress, selectDrills} from 'data/career/selectors';
import {saveTo} from 'data/career/thunks';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {EntryForm} from 'features/forms/EntryForm';
import {fieldProps} from 'features/forms/EntryForm/fieldProps';
import {useFreshStamp} from 'features/forms/useFreshStamp';
import {t} from 'i18n';
import {drillScoreText} from 'i18n/describeDrill';
import type {SceneProps} from 'navigation';
import {layout} from 'theme/layout';

export function DrillFormScene({route}: SceneProps<'DrillForm'>) {
  const dispatch = useAppDispatch();
  const drills = useAppSelector(selectDrills).all;
  const progress = useAppSelector(selectDrillProgress);
  const fresh = useFreshStamp();
  const existing = drills.find(({id}) => id === route.params.id);
  const unitQuestion = (entry: DrillEntry) => {
    const best = progress.get(entry.id)?.best;
    if (!existing || best === undefined || entry.unit === existing.unit) {
      return null;
    }
    return {
      title: t('practice.unitTitle'),
      message: t('practice.unitMessage', {
        from: drillScoreText(existing, best),
        to: drillScoreText(entry, best),
      }),
      confirmLabel: t('practice.unitConfirm'),
    };
  };
  return (
    <EntryForm
      saveQuestion={unitQuestion}
      title={t(existing ? 'practice.edit' : 'practice.add')}
      initial={toDrillEntry(existing ?? newDrill(fresh.id, drills))}
      check={entry => checkDrill(toDrill(entry), progress.get(entry.id)?.best)}
      onSave={entry => dispatch(saveTo('drills', toDrill(entry)))}>
      {form => (
        <>
          <Field
            {...fieldProps(form, 'name')}
            limit={MAX_NAME_LENGTH}
            autoFocus={!existing}
            label={t('practice.name')}
          />
          <Field
            {...fieldProps(form, 'description')}
            limit={MAX_DESCRIPTION}
            multiline
            label={t('practice.description')}
            placeholder={t('practice.optional')}
          />
          <Section title={t('practice.unit')}>
            <View style={layout.wrap}>
              {DRILL_UNITS.map(unit => (
                <Chip
                  key={unit}
                  label={t(`practice.${unit}`)}
                  isSelected={unit === form.values.unit}
                  onPress={() => form.onChange({unit})}
                />
              ))}
            </View>
          </Section>
          <Field
            {...NUMBER_INPUT}
            {...fieldProps(form, 'maxScore')}
            label={t('practice.maxScore')}
            placeholder={t('practice.optional')}
          />
        </>
      )}
    </EntryForm>
  );
}
