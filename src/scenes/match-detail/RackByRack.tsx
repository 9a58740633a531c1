import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {RackDisc} from 'components/RackDisc';
import {Text} from 'components/Text';
import {breakerOf, winnerOf} from 'core/matches/breaks';
import {rulesOf} from 'core/matches/disciplines';
import type {Match} from 'core/matches/match';
import {sumRacks} from 'core/matches/rackTotals';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {rowPlace, rowWord} from 'i18n/describeRacks';
import {rackMark} from 'scenes/shared/rackMark';
import {styles} from './styles';

const TALLEST_BAR = 72;
const MOST_IN_A_LINE = 11;

function describe(match: Match, title: string, hasRuns: boolean) {
  const rules = rulesOf(match);
  const values = match.racks.flatMap((rack, index) => {
    const winner = winnerOf(rack);
    const run = `${rack.highRun}${rack.breakAndRun ? ` ${t('racks.breakAndRunMark')}` : ''}`;
    const text = hasRuns
      ? (rack.highRun > 0 || rack.breakAndRun) && run
      : winner && t(`racks.${winner}Outcome`);
    return text ? `${rowPlace(rules, index)}: ${text}` : [];
  });
  return t('common.chart', {
    title: hasRuns
      ? t(`racks.${rules.runWord}Per`, {row: rowWord(rules)})
      : title,
    values: values.join(', '),
  });
}

/** Each rack's run, winner and breaker. Nothing, if no rack has one. */
export function RackByRack({match}: {match: Match}) {
  const {racks} = match;
  const rules = rulesOf(match);
  const drawn = useGrowingCount(racks.length);
  const {highRun, breakAndRuns} = sumRacks(racks);
  const hasBreaker = breakerOf(match, 0) !== null;
  if (highRun === 0 && !racks.some(winnerOf)) {
    return null;
  }
  const title = t('racks.oneByOne', {
    Row: t(`racks.${rules.rowUnit}`),
    row: rowWord(rules),
  });
  const columns = Math.ceil(
    racks.length / Math.ceil(racks.length / MOST_IN_A_LINE),
  );
  const key = joinParts(
    hasBreaker && t('racks.ownBreakKey'),
    breakAndRuns > 0 && t('racks.breakAndRunKey'),
  );
  return (
    <Card
      title={title}
      aside={
        <Text face="gridLabel" color="muted">
          {key}
        </Text>
      }>
      <View
        accessible
        role="img"
        aria-label={describe(match, title, highRun > 0)}
        style={styles.racks}>
        {racks.slice(0, drawn).map((rack, index) => (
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
              mark={rackMark(rack)}
              number={index + 1}
              isOwnBreak={breakerOf(match, index) === 'me'}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}
