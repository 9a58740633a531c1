import {useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {EmptyState} from 'components/EmptyState';
import {List} from 'components/List';
import {MainButton} from 'components/MainButton';
import {Message} from 'components/Message';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {SearchBox} from 'components/SearchBox';
import {Text} from 'components/Text';
import {hasWords} from 'core/entry/habits';
import {searchWords} from 'core/input/text';
import type {Standing} from 'core/rivals/standings';
import {selectStandings} from 'data/figures/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {recordText, winRateText} from 'i18n/describeMatch';
import {useAppNavigation} from 'navigation';

export function RivalsScene() {
  const navigation = useAppNavigation();
  const standings = useAppSelector(selectStandings);
  const [query, setQuery] = useState('');
  const found = useMemo(() => {
    const words = searchWords(query);
    return standings.filter(({opponent}) => hasWords(opponent, words));
  }, [standings, query]);

  const renderRival = ({opponent, results}: Standing) => (
    <Row
      title={opponent.name}
      label={`${opponent.name}, ${recordText(results)}, ${winRateText(results)}`}
      trailing={
        <View style={styles.record}>
          <Text face="title">{recordText(results)}</Text>
          <Text face="caption" color="muted">
            {winRateText(results)}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('RivalDetail', {id: opponent.id})}
    />
  );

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
        renderItem={renderRival}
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

const styles = StyleSheet.create({record: {alignItems: 'flex-end'}});
