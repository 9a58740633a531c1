import {memo, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {cardStyles} from 'components/Card';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {MainButton} from 'components/MainButton';
import {Message} from 'components/Message';
import {Screen} from 'components/Screen';
import {SearchBox} from 'components/SearchBox';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {searchRivals} from 'core/rivals/search';
import type {Standing} from 'core/stats/standings';
import {selectStandings} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {recordText, winRateText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

const RivalRow = memo(({opponent, results}: Standing) => {
  const navigation = useAppNavigation();
  const [record, rate] = [recordText(results), winRateText(results)];
  return (
    <Touchable
      label={`${opponent.name}, ${record}, ${rate}`}
      style={[cardStyles.card, layout.row]}
      onPress={() => navigation.navigate('RivalDetail', {id: opponent.id})}>
      <Text face="strong" numberOfLines={2} style={layout.fill}>
        {opponent.name}
      </Text>
      <Text face="title">{record}</Text>
      <Text face="boardLabel" color="muted" style={styles.rate}>
        {rate}
      </Text>
    </Touchable>
  );
});

export function RivalsScene() {
  const navigation = useAppNavigation();
  const standings = useAppSelector(selectStandings);
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const byRival = new Map(standings.map(own => [own.opponent, own]));
    return searchRivals([...byRival.keys()], query).map(rival =>
      byRival.get(rival)!,
    );
  }, [standings, query]);

  return (
    <Screen
      title={t('rivals.title')}
      footer={
        <MainButton
          label={t('rivals.add')}
          icon="plus"
          onPress={() => navigation.navigate('RivalForm', {})}
        />
      }>
      {standings.length > 0 && (
        <SearchBox
          label={t('form.findRival')}
          placeholder={t('form.findRival')}
          value={query}
          onChangeText={setQuery}
        />
      )}
      <List
        items={found}
        subject={query}
        keyOf={({opponent}) => opponent.id}
        renderItem={standing => <RivalRow {...standing} />}
        empty={
          standings.length > 0 ? (
            <Message tone="info" text={t('rivals.noneFound')} />
          ) : (
            <EmptyState
              icon="sword-cross"
              title={t('rivals.emptyTitle')}
              message={t('rivals.emptyMessage')}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({rate: {minWidth: 44, textAlign: 'right'}});
