import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Text} from 'components/Text';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {Rack} from 'core/matches/match';
import {totalRacks} from 'core/matches/rackTotals';
import {t} from 'i18n';
import {rowCount, rowName, summariseRacks} from 'i18n/describeRacks';
import {RackColumns} from 'scenes/shared/RackColumns';
import type {RacksProps} from './RackFigures';
import {styles} from './styles';

interface LineProps {
  rack: Rack;
  index: number;
  rules: DisciplineRules;
}

const RackLine = memo(({rack, index, rules}: LineProps) => {
  const {safetiesAttempted: attempted, safetiesSuccessful: made} = rack;
  const cells = [
    [index + 1, 'muted'],
    [rack.breakAndRun && '★', 'gold'],
    [rack.highRun, 'text'],
    [attempted && `${made}/${attempted}`, 'text'],
    [rack.fouls, 'text'],
  ] as const;
  const summary = summariseRacks(totalRacks([rack])) || t('racks.nothing');
  return (
    <View
      accessible
      role="group"
      aria-label={`${rowName(rules, index)}: ${summary}`}
      style={[styles.tableRow, styles.ruled]}>
      {cells.map(([text, color], column) => (
        <Text
          key={column}
          face="cell"
          color={text ? color : 'muted'}
          style={styles.column}>
          {text || '·'}
        </Text>
      ))}
    </View>
  );
});

export function RackTable({racks, rules}: RacksProps) {
  const drawn = useGrowingCount(racks.length);
  return (
    <Card title={rowCount(racks.length, rules)} style={styles.table}>
      <RackColumns
        rules={rules}
        more={['racks.safetiesColumn', 'racks.fouls']}
        style={styles.tableRow}
      />
      {racks.slice(0, drawn).map((rack, index) => (
        <RackLine key={index} rack={rack} index={index} rules={rules} />
      ))}
    </Card>
  );
}
