import {StyleSheet, View} from 'react-native';
import {ResultBadge} from 'components/ResultBadge';
import type {Result} from 'core/matches/match';
import {t} from 'i18n';

/** Newest first. */
export function RecentForm({results}: {results: Result[]}) {
  const letters = results.map(result => t(`match.${result}Letter`)).join(' ');
  return (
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
  );
}

const styles = StyleSheet.create({
  results: {flexDirection: 'row', marginHorizontal: -2},
  slot: {width: '10%', paddingHorizontal: 1.5},
});
