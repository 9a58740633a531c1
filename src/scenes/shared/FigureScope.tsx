import {View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {selectScope} from 'data/figures/selectors';
import {scopeChosen} from 'data/figures/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {t} from 'i18n';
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

export function NothingInScope() {
  const {leagueOnly} = useAppSelector(selectScope);
  return (
    <EmptyState
      icon="calendar-blank-outline"
      title={t(leagueOnly ? 'scope.noLeagueMatches' : 'scope.noMatches')}
      message={t('scope.chooseAnother')}
    />
  );
}
