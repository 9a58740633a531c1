import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {RackDisc} from 'components/RackDisc';
import {Text} from 'components/Text';
import {RULES} from 'core/matches/disciplines';
import type {Step} from 'core/matches/timeline';
import {rackMark} from 'features/matches/rackMark';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {controlText, rowName, stepText} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {styles} from './styles';

const rules = RULES.snooker;

const FrameLine = memo(({step, index}: {step: Step; index: number}) => {
  const {row, winner} = step;
  if (row.kind !== 'frame') {
    return null;
  }
  const {points, runs, opponentRun} = row;
  const notes = joinParts(
    row.breakAndRun && t('racks.breakAndRunMark'),
    opponentRun > 0 && t('snooker.theirRun', {run: opponentRun}),
    controlText(row),
  );
  return (
    <View
      accessible
      role="group"
      aria-label={`${rowName(rules, index)}: ${stepText(step, rules) || t('racks.nothing')}`}
      style={[styles.line, layout.row]}>
      <RackDisc mark={rackMark(row, winner)} number={index + 1} />
      {points ? (
        <Text face="title" color="muted">
          <Text face="title" color={winner === 'me' ? 'text' : 'muted'}>
            {points.me}
          </Text>
          –
          <Text face="title" color={winner === 'me' ? 'muted' : 'text'}>
            {points.opponent}
          </Text>
        </Text>
      ) : (
        <Text face="boardLabel" color="muted">
          {rowName(rules, index)}
        </Text>
      )}
      <View style={layout.fill}>
        {runs.length > 0 && (
          <Text face="label" color="gold" style={styles.end}>
            {[...runs].sort((first, second) => second - first).join(', ')}
          </Text>
        )}
        {notes !== '' && (
          <Text face="caption" color="muted" style={styles.end}>
            {notes}
          </Text>
        )}
      </View>
    </View>
  );
});

export function FrameByFrame({steps}: {steps: Step[]}) {
  const drawn = useGrowingCount(steps.length);
  return (
    <Card title={t('racks.frameByOne')}>
      {steps.slice(0, drawn).map((step, index) => (
        <FrameLine key={index} step={step} index={index} />
      ))}
    </Card>
  );
}
