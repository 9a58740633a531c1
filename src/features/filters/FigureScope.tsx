import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import type {Discipline} from 'core/matches/disciplines';
import {selectScope, selectWhyEmpty} from 'data/figures/selectors';
import {scopeChosen} from 'data/figures/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {disciplineName} from 'i18n/describeMatch';
import {layout} from 'theme/layout';
import {ScopeChips} from './ScopeChips';

/** The one scope of Home and Records. */
export function FigureScope() {
  const dispatch = useAppDispatch();
  const scope = useAppSelector(selectScope);
  return (
    <View style={layout.wrap}>
      <ScopeChips
        scope={scope}
        onChange={chosen => dispatch(scopeChosen(chosen))}
      />
    </View>
  );
}

/** Says why the scope has no matches, or none of one discipline. */
export function NothingInScope({discipline}: {discipline?: Discipline | null}) {
  const {leagueOnly} = useAppSelector(selectScope);
  const title = useAppSelector(state => {
    const scope = selectScope(state);
    return discipline
      ? t(`scope.${selectWhyEmpty(state, scope, discipline)}Empty`, {
          discipline: disciplineName(discipline),
        })
      : t(leagueOnly ? 'scope.noLeagueMatches' : 'scope.noMatches');
  });
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={title}
      message={t(leagueOnly ? 'scope.chooseAll' : 'scope.chooseAnother')}
    />
  );
}
