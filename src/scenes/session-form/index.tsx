import {findById} from 'core/paging';
import {selectDrill, selectSessions} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {SessionForm} from 'features/drills/SessionForm';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';

export function SessionFormScene({route}: SceneProps<'SessionForm'>) {
  const drill = useAppSelector(state =>
    selectDrill(state, route.params.drillId),
  );
  const session = findById(
    useAppSelector(selectSessions),
    route.params.sessionId ?? null,
  );
  return drill ? (
    <SessionForm
      drill={drill}
      session={session}
      title={t(session ? 'practice.editSession' : 'practice.addSession')}
    />
  ) : null;
}
