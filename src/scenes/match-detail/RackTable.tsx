import {memo} from 'react';
import {View} from 'react-native';
import {Card} from 'components/Card';
import {useGrowingCount} from 'components/List/useGrowingCount';
import {Text} from 'components/Text';
import type {DisciplineRules} from 'core/matches/disciplines';
import type {Step} from 'core/matches/timeline';
import {t} from 'i18n';
import {runningScoreText} from 'i18n/describeMatch';
import {rowCount, rowName, stepText} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {styles} from './styles';

export interface StepsProps {
  steps: Step[];
  rules: DisciplineRules;
}

const RackLine = memo(
  ({
    step,
    rules,
    index,
  }: {
    step: Step;
    rules: DisciplineRules;
    index: number;
  }) => {
    const summary = stepText(step, rules);
    const text = summary || t('racks.nothing');
    const score = step.score ? runningScoreText(step.score) : undefined;
    return (
      <View
        accessible
        role="group"
        aria-label={`${rowName(rules, index)}: ${text}`}
        accessibilityHint={score && t('board.scoreIs', {score})}
        style={styles.line}>
        <Text face="label" color="muted" style={styles.number}>
          {index + 1}
        </Text>
        <Text color={summary ? 'text' : 'muted'} style={layout.fill}>
          {text}
        </Text>
        {score && <Text face="boardLabel">{score}</Text>}
      </View>
    );
  },
);

/** Each line says what its figures are, so no heading can scroll away. It ends with the score so far. */
export function RackTable({
  steps,
  rules,
  closingRun,
}: StepsProps & {closingRun: number}) {
  const drawn = useGrowingCount(steps.length);
  return (
    <Card title={rowCount(steps.length, rules)}>
      {steps.slice(0, drawn).map((step, index) => (
        <RackLine key={index} step={step} rules={rules} index={index} />
      ))}
      {closingRun > 0 && (
        <View style={styles.line}>
          <Text color="muted">
            {t('straight.closingRun', {run: closingRun})}
          </Text>
        </View>
      )}
    </Card>
  );
}
