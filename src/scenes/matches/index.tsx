import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {Screen} from 'components/Screen';
import {SearchBox} from 'components/SearchBox';
import {SwipeArea} from 'components/SwipeToDelete/SwipeArea';
import {Text} from 'components/Text';
import type {Match} from 'core/matches/match';
import {monthStartingAt} from 'core/search';
import {DeleteMatchDialog} from 'features/matches/DeleteMatchDialog';
import {LogMatchButton} from 'features/matches/LogMatchButton';
import {t} from 'i18n';
import {formatFullMonth} from 'i18n/dates';
import {wonLostText} from 'i18n/describeMatch';
import {spacing} from 'theme';
import {Filters} from './Filters';
import {SwipeableMatch} from './SwipeableMatch';
import {useMatches} from './useMatches';

export function MatchesScene() {
  const view = useMatches();
  const {filter, onFilter, found, deleting, setDeleting} = view;

  const renderMatch = (match: Match, index: number) => {
    const month = monthStartingAt(found, index);
    return (
      <>
        {month && (
          <Text
            role="heading"
            face="eyebrow"
            color="muted"
            style={styles.month}>
            {formatFullMonth(month.start)} · {wonLostText(month.results)}
          </Text>
        )}
        <SwipeableMatch match={match} onAskDelete={setDeleting} />
      </>
    );
  };

  return (
    <Screen
      title={t('matches.title')}
      footer={view.isEmpty && <LogMatchButton />}>
      {!view.isEmpty && (
        <SearchBox
          label={t('matches.search')}
          placeholder={t('matches.searchPlaceholder')}
          value={filter.query}
          onChangeText={query => onFilter({query})}
        />
      )}
      <SwipeArea>
        <List
          items={found}
          subject={filter}
          keyOf={match => match.id}
          renderItem={renderMatch}
          header={view.isEmpty ? undefined : <Filters {...view} />}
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
      </SwipeArea>
      {deleting && (
        <DeleteMatchDialog match={deleting} onClose={() => setDeleting(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: {paddingTop: spacing.xxs, paddingBottom: 6},
});
