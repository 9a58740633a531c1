import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {selectDrills} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {SessionForm} from 'scenes/shared/SessionForm';

/** Walks through the drills. Each score is stored as it is given. */
export function RoutineScene({navigation}: SceneProps<'Routine'>) {
  const {routine} = useAppSelector(selectDrills);
  const [step, setStep] = useState(0);
  const drill = routine[step];
  const onNext = () => setStep(step + 1);

  useEffect(() => {
    if (!drill) {
      navigation.goBack();
    }
  }, [drill, navigation]);

  return drill ? (
    <SessionForm
      key={drill.id}
      drill={drill}
      title={t('practice.step', {step: step + 1, total: routine.length})}
      saveLabel={t(
        routine[step + 1] ? 'practice.saveAndNext' : 'practice.saveAndFinish',
      )}
      onSaved={onNext}>
      <View>
        <Chip label={t('practice.skip')} icon="skip-next" onPress={onNext} />
      </View>
    </SessionForm>
  ) : null;
}
