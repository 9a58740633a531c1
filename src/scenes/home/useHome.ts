import {overallResults} from 'core/stats/overview';
import {
  selectHasSolo,
  selectMatches,
  selectOverview,
  selectRecentForm,
} from 'data/career/selectors';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {saveChoices} from 'data/preferences/thunks';
import {useAppNavigation} from 'navigation';

export function useHome() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const overview = useAppSelector(selectOverview);
  const countsSolo = useAppSelector(state => state.preferences.countsSolo);
  return {
    overview,
    overall: overallResults(overview.byDiscipline),
    recentForm: useAppSelector(selectRecentForm),
    isEmpty: useAppSelector(selectMatches).length === 0,
    hasSolo: useAppSelector(selectHasSolo),
    countsSolo,
    onToggleSolo: () => dispatch(saveChoices({countsSolo: !countsSolo})),
    onOpenSettings: () => navigation.navigate('Settings'),
  };
}
