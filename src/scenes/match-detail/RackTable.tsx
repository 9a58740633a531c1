import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Text} from 'components/Text';
import {breakerOf, winnerOf} from 'core/matches/breaks';
import {rulesOf} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {sumRacks} from 'core/matches/rackTotals';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {rowCount, rowName, summariseRacks} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {styles} from './styles';

const RackLine = memo(({match, index}: {match: Match; index: number}) => {
  const rules = rulesOf(match);
  const racks = match.racks.slice(index, index + 1);
  const winner = rules.rowUnit !== 'inning' && winnerOf(racks[0]);
  const breaker = breakerOf(match, index);
  const summary = joinParts(
    summariseRacks(sumRacks(racks), rules),
    winner && t(`racks.${winner}Outcome`),
    breaker && t(`racks.${breaker}Broke`),
  );
  const text = summary || t('racks.nothing');
  return (
    <View
      accessible
      role="group"
      aria-label={`${rowName(rules, index)}: ${text}`}
      style={styles.line}>
      <Text face="label" color="muted" style={styles.number}>
        {index + 1}
      </Text>
      <Text color={summary ? 'text' : 'muted'} style={layout.fill}>
        {text}
      </Text>
    </View>
  );
});

/** Each line says what its figures are, so no heading can scroll away. */
export function RackTable({match}: {match: Match}) {
  const {length} = match.racks;
  const drawn = useGrowingCount(length);
  return (
    <Card title={rowCount(length, rulesOf(match))}>
      {match.racks.slice(0, drawn).map((_rack, index) => (
        <RackLine key={index} match={match} index={index} />
      ))}
    </Card>
  );
}
