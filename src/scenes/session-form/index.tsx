import {selectDrill} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';
import {SessionForm} from 'scenes/shared/SessionForm';

export function SessionFormScene({route}: SceneProps<'SessionForm'>) {
  const drill = useAppSelector(state =>
    selectDrill(state, route.params.drillId),
  );
  return drill ? (
    <SessionForm drill={drill} title={t('practice.addSession')} />
  ) : null;
}
