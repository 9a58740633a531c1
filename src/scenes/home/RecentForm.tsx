import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {ResultBadge} from 'components/ResultBadge';
import {Text} from 'components/Text';
import type {Result} from 'core/matches/match';
import {t} from 'i18n';

export function RecentForm({results}: {results: Result[]}) {
  const letters = results.map(result => t(`match.${result}Letter`)).join(' ');
  return (
    <Card
      title={t('home.recentForm')}
      aside={
        <Text face="caption" color="muted">
          {t('home.newestFirst')}
        </Text>
      }>
      <View
        accessible
        role="img"
        aria-label={`${t('home.recentForm')}: ${letters}`}
        style={styles.results}>
        {results.map((result, index) => (
          <View key={index} style={styles.slot}>
            <ResultBadge result={result} size="slot" />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  results: {flexDirection: 'row', marginHorizontal: -2},
  slot: {width: '10%', paddingHorizontal: 1.5},
});
