import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {Input} from 'components/Input';
import {List} from 'components/List';
import {Screen} from 'components/Screen';
import {Section} from 'components/Section';
import {MATCH_LIMITS, RESULTS} from 'core/matches/match';
import {t} from 'i18n';
import {DeleteMatchDialog} from 'scenes/shared/DeleteMatchDialog';
import {DisciplineFilter} from 'scenes/shared/DisciplineFilter';
import {LogMatchButton} from 'scenes/shared/LogMatchButton';
import {layout} from 'theme/layout';
import {styles} from './styles';
import {SwipeableMatch} from './SwipeableMatch';
import {useMatches} from './useMatches';

export function MatchesScene() {
  const view = useMatches();
  const {filter, onFilter, found, deleting, setDeleting} = view;

  const filters = (
    <View style={styles.filters}>
      <Input
        label={t('matches.search')}
        placeholder={t('matches.searchPlaceholder')}
        limit={MATCH_LIMITS.venue}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        value={filter.query}
        onChangeText={query => onFilter({query})}
      />
      <View style={layout.wrap}>
        <DisciplineFilter
          chosen={filter.discipline}
          onChoose={discipline => onFilter({discipline})}
        />
        {RESULTS.map(result => (
          <Chip
            key={result}
            label={t(`matches.${result}Filter`)}
            isSelected={filter.result === result}
            onPress={() =>
              onFilter({result: filter.result === result ? null : result})
            }
          />
        ))}
      </View>
      <Section title={t('matches.count', {count: found.length})} />
    </View>
  );

  return (
    <Screen
      title={t('matches.title')}
      footer={view.isEmpty && <LogMatchButton />}>
      <List
        items={found}
        keyOf={match => match.id}
        renderItem={match => (
          <SwipeableMatch match={match} onAskDelete={setDeleting} />
        )}
        header={view.isEmpty ? undefined : filters}
        empty={
          view.isEmpty ? (
            <EmptyState
              icon="format-list-bulleted"
              title={t('home.emptyTitle')}
              message={t('matches.emptyMessage')}
            />
          ) : (
            <EmptyState
              icon="magnify"
              title={t('matches.noneFoundTitle')}
              message={t('matches.noneFoundMessage')}>
              <Chip
                label={t('matches.clearFilters')}
                onPress={view.onClearFilter}
              />
            </EmptyState>
          )
        }
      />
      {deleting && (
        <DeleteMatchDialog match={deleting} onClose={() => setDeleting(null)} />
      )}
    </Screen>
  );
}
