import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {discText, RackDisc} from 'components/RackDisc';
import {Text} from 'components/Text';
import {sumRacks} from 'core/matches/rackTotals';
import type {Step} from 'core/matches/timeline';
import {rackMark} from 'features/matches/rackMark';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {outcomeText, rowPlace, rowWord} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import type {StepsProps} from './RackTable';
import {styles} from './styles';

const TALLEST_BAR = 72;
const MOST_IN_A_LINE = 11;

function describe({steps, rules}: StepsProps, title: string, hasRuns: boolean) {
  const values = steps.flatMap(({row: rack, winner}, index) => {
    const run = `${rack.highRun}${rack.breakAndRun ? ` ${t('racks.breakAndRunMark')}` : ''}`;
    const text = hasRuns
      ? (rack.highRun > 0 || rack.breakAndRun) && run
      : outcomeText(rack, winner);
    return text ? `${rowPlace(rules, index)}: ${text}` : [];
  });
  return t('common.chart', {
    title: hasRuns ? t('racks.runPer', {row: rowWord(rules)}) : title,
    values: values.join(', '),
  });
}

/** "★ break-and-run" */
const finishKey = ({row, winner}: Step) =>
  row.kind === 'rack' &&
  row.finish &&
  winner &&
  `${discText({mark: rackMark(row, winner), number: 0})} ${t(`finishes.${winner}_${row.finish}`).toLowerCase()}`;

/** Each rack's run, winner and breaker. Nothing, if no rack has one. */
export function RackByRack({steps, rules}: StepsProps) {
  const racks = steps.map(step => step.row);
  const drawn = useGrowingCount(racks.length);
  const {highRun} = sumRacks(racks);
  const hasBreaker = steps.some(step => step.breaker);
  if (highRun === 0 && !steps.some(step => step.winner)) {
    return null;
  }
  const title = t(`racks.${rules.rowUnit}ByOne`);
  const columns = Math.ceil(
    racks.length / Math.ceil(racks.length / MOST_IN_A_LINE),
  );
  const key = joinParts(
    hasBreaker && t('racks.ownBreakKey'),
    ...new Set(steps.map(finishKey)),
  );
  return (
    <Card
      title={title}
      aside={
        <Text face="gridLabel" color="muted" style={layout.shrink}>
          {key}
        </Text>
      }>
      <View
        accessible
        role="img"
        aria-label={describe({steps, rules}, title, highRun > 0)}
        style={styles.racks}>
        {steps.slice(0, drawn).map(({row: rack, winner, breaker}, index) => (
          <View
            key={index}
            style={[styles.rack, {width: `${99.9 / columns}%`}]}>
            {rack.highRun > 0 && (
              <>
                <Text face="disc">{rack.highRun}</Text>
                <View
                  style={[
                    styles.bar,
                    rack.breakAndRun && styles.goldBar,
                    {height: (TALLEST_BAR * rack.highRun) / highRun},
                  ]}
                />
              </>
            )}
            <RackDisc
              mark={rackMark(rack, winner)}
              number={index + 1}
              isOwnBreak={breaker === 'me'}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
