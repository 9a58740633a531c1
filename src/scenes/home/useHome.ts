import {overallResults} from 'core/stats/overview';
import {selectMatches} from 'data/career/selectors';
import {
  selectCountedMatches,
  selectHasSolo,
  selectOverview,
  selectRecentForm,
  selectScope,
  selectWinRateChange,
} from 'data/figures/selectors';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {useAppNavigation} from 'navigation';

export type HomeView = ReturnType<typeof useHome>;

export function useHome() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const scope = useAppSelector(selectScope);
  const overview = useAppSelector(state => selectOverview(state, scope));
  const countsSolo = useAppSelector(state => state.preferences.countsSolo);
  return {
    scope,
    overview,
    overall: overallResults(overview.byDiscipline),
    matches: useAppSelector(state => selectCountedMatches(state, scope)),
    change: useAppSelector(state => selectWinRateChange(state, scope)),
    recentForm: useAppSelector(state => selectRecentForm(state, scope)),
    isEmpty: useAppSelector(selectMatches).length === 0,
    hasSolo: useAppSelector(selectHasSolo),
    countsSolo,
    onToggleSolo: () => dispatch(saveChoices({countsSolo: !countsSolo})),
    onOpenSettings: () => navigation.navigate('Settings'),
  };
}
