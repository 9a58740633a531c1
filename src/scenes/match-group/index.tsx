import {useMemo} from 'react';
import {List} from 'components/List';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {allItems} from 'core/paging';
import {isInGroup} from 'core/stats/breakdown';
import {resultsOf} from 'core/stats/rates';
import {selectRivalNames} from 'data/career/selectors';
import {selectCountedMatches, selectScope} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {MatchRow} from 'features/matches/MatchRow';
import {tallyText} from 'i18n/describeMatch';
import {groupName} from 'i18n/describeScope';
import type {SceneProps} from 'navigation';

/** The matches behind one line of Home's breakdown. */
export function MatchGroupScene({navigation, route}: SceneProps<'MatchGroup'>) {
  const {group} = route.params;
  const rivalNames = useAppSelector(selectRivalNames);
  const pages = useAppSelector(state =>
    selectCountedMatches(state, selectScope(state)),
  );
  const matches = useMemo(
    () => allItems(pages).filter(isInGroup(group)).reverse(),
    [pages, group],
  );
  return (
    <Screen title={groupName(group, rivalNames)} onBack={navigation.goBack}>
      <List
        header={<Text face="label">{tallyText(resultsOf(matches))}</Text>}
        items={matches}
        keyOf={match => match.id}
        renderItem={match => (
          <MatchRow
            match={match}
            onPress={() => navigation.navigate('MatchDetail', {id: match.id})}
          />
        )}
      />
    </Screen>
  );
}
