import {parseNumber} from 'core/input/text';
import {SessionForm} from 'features/drills/SessionForm';
import {t} from 'i18n';
import {StepButtons} from './StepButtons';
import {Summary} from './Summary';
import {useRoutine} from './useRoutine';

/** Walks through the drills. Each score is stored as it is given. */
export function RoutineScene() {
  const view = useRoutine();
  const {routine, step, onGoTo} = view;
  const drill = routine[step];
  if (!drill) {
    return <Summary {...view} />;
  }
  const {own} = view.scoresOf(drill.id);
  return (
    <SessionForm
      key={drill.id}
      drill={drill}
      session={own}
      title={t('practice.step', {step: step + 1, total: routine.length})}
      saveLabel={t(
        routine[step + 1] ? 'practice.saveAndNext' : 'practice.saveAndFinish',
      )}
      onSaving={view.onSaving}
      onSaved={() => onGoTo(step + 1)}>
      {({score}) => (
        <StepButtons
          step={step}
          hasUnsavedScore={parseNumber(score) !== (own?.score ?? null)}
          onGoTo={onGoTo}
        />
      )}
    </SessionForm>
  );
}
