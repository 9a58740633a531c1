import {useMemo} from 'react';
import {List} from 'components/List';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {runsFrom} from 'core/records/runs';
import {selectCountedMatches, selectScope} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {RunRow} from 'features/figures/RunRow';
import {t} from 'i18n';
import type {SceneProps} from 'navigation';

/** Every break from one length up, in the scope of Records. */
export function BreaksScene({navigation, route}: SceneProps<'Breaks'>) {
  const {discipline, least} = route.params;
  const matches = useAppSelector(state =>
    selectCountedMatches(state, selectScope(state)),
  );
  const runs = useMemo(
    () =>
      runsFrom(matches, discipline, least).map((run, place) => ({run, place})),
    [matches, discipline, least],
  );
  return (
    <Screen
      title={t('records.milestone', {length: least})}
      onBack={navigation.goBack}>
      <List
        items={runs}
        keyOf={({place}) => String(place)}
        renderItem={({run}) => <RunRow run={run} />}
        empty={<Message tone="info" text={t('snooker.noBreaks', {least})} />}
      />
    </Screen>
  );
}
