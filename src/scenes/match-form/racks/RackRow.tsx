import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Text} from 'components/Text';
import {Touchable, type TouchableProps} from 'components/Touchable';
import {readRack} from 'core/entry/rackEntry';
import {checkRack} from 'core/matches/validate';
import {rackWarnings} from 'core/matches/warnings';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {describeWarning, rowName, rowPlace} from 'i18n/describeRacks';
import {RackFields, RunChips, type RackProps} from './RackPanels';
import {styles} from './styles';
import type {PanelKind} from './useRacks';

interface Props extends RackProps {
  panel: PanelKind | null;
}

function CountCell({
  count,
  label,
  style,
  ...rest
}: TouchableProps & {count: number}) {
  const hasCount = count > 0;
  return (
    <Touchable
      label={hasCount ? `${label}: ${count}` : label}
      style={[styles.cell, style]}
      {...rest}>
      <Text face="cell" color={hasCount ? 'text' : 'muted'}>
        {hasCount ? count : '·'}
      </Text>
    </Touchable>
  );
}

export const RackRow = memo((props: Props) => {
  const {index, rack, rules, panel, actions} = props;
  const counts = readRack(rack);
  const problems = checkRack(counts);
  const row = rowName(rules, index);
  const tallies = [
    ['safetyMade', counts.safetiesSuccessful],
    ['safetyMissed', counts.safetiesAttempted - counts.safetiesSuccessful],
    ['foul', counts.fouls],
  ] as const;

  return (
    <>
      <View style={styles.row}>
        <Touchable
          label={t('racks.edit', {row: rowPlace(rules, index)})}
          aria-expanded={panel === 'fields'}
          style={styles.number}
          onPress={() => actions.onTogglePanel(index, 'fields')}>
          <Text face="gridLabel" color={panel ? 'text' : 'muted'}>
            {index + 1}
          </Text>
          <Icon name="pencil-outline" color="muted" size={14} />
        </Touchable>
        <Touchable
          label={t('racks.breakAndRunCell', {row})}
          isSelected={rack.breakAndRun}
          style={[styles.cell, rack.breakAndRun && styles.starred]}
          onPress={() => actions.onTap(index, 'breakAndRun')}>
          <Icon
            name={rack.breakAndRun ? 'star' : 'star-outline'}
            color={rack.breakAndRun ? 'onBright' : 'muted'}
          />
        </Touchable>
        {rules.runStep === 1 ? (
          <CountCell
            label={t('racks.runCell', {row})}
            count={counts.highRun}
            aria-expanded={panel === 'run'}
            style={panel === 'run' && styles.openCell}
            onPress={() => actions.onTogglePanel(index, 'run')}
          />
        ) : (
          <Input
            {...NUMBER_INPUT}
            label={t('racks.runCell', {row})}
            placeholder="·"
            face="cell"
            value={rack.highRun}
            isInvalid={Boolean(problems.highRun)}
            onChangeText={text => actions.onType(index, 'highRun', text)}
            style={[styles.cell, styles.cellInput]}
          />
        )}
        {tallies.map(([tap, count]) => (
          <CountCell
            key={tap}
            label={t(`racks.${tap}Cell`, {row})}
            count={count}
            onPress={() => actions.onTap(index, tap)}
          />
        ))}
      </View>
      {panel === 'run' && rules.runStep === 1 && <RunChips {...props} />}
      {panel === 'fields' ? (
        <RackFields {...props} problems={problems} />
      ) : (
        <Message text={describeProblem(Object.values(problems)[0])} />
      )}
      {rackWarnings(counts, rules).map(warning => (
        <Message
          key={warning.code}
          tone="warning"
          text={describeWarning(warning)}
        />
      ))}
    </>
  );
});
