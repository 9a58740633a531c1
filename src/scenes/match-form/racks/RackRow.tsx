import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Input, NUMBER_INPUT} from 'components/Input';
import {Message} from 'components/Message';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {COUNTED_TAPS, readRack, tapCounts} from 'core/entry/rackEntry';
import {winnerOf} from 'core/matches/breaks';
import {checkRackOnce} from 'core/matches/validate';
import {rackWarnings} from 'core/matches/warnings';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {describeWarning, rowName, rowPlace} from 'i18n/describeRacks';
import {CountCell} from './CountCell';
import {RackFields, RunPanel, type RackProps} from './RackPanels';
import {styles} from './styles';
import type {PanelKind} from './useRacks';

const EDIT_MARK = {name: 'pencil-outline', color: 'muted'} as const;
const WINNER_MARKS = {
  me: {name: 'alpha-w-circle', color: 'green'},
  opponent: {name: 'alpha-l-circle', color: 'redText'},
} as const;

const TAP_ICONS = {
  safetyMade: 'check-bold',
  safetyMissed: 'close-thick',
  foul: undefined,
} as const;

interface Props extends RackProps {
  showsStar: boolean;
  isOwnBreak: boolean;
  panel: PanelKind | null;
}

export const RackRow = memo((props: Props) => {
  const {index, rack, rules, showsStar, isOwnBreak, panel, actions} = props;
  const counts = readRack(rack);
  const problems = checkRackOnce(counts);
  const row = rowName(rules, index);
  const winner = winnerOf(rack);
  const runCaption = t(`racks.${rules.runWord}Column`);

  return (
    <>
      <View style={styles.row}>
        <Touchable
          label={t('racks.edit', {row: rowPlace(rules, index)})}
          aria-expanded={panel === 'fields'}
          style={styles.number}
          onPress={() => actions.onTogglePanel(index, 'fields')}>
          <Text face="gridLabel">{index + 1}</Text>
          <Icon {...(winner ? WINNER_MARKS[winner] : EDIT_MARK)} size={14} />
        </Touchable>
        {showsStar && (
          <Touchable
            label={t('racks.breakAndRunCell', {row})}
            isSelected={rack.breakAndRun}
            style={[
              styles.cell,
              isOwnBreak && styles.ownBreak,
              rack.breakAndRun && styles.starred,
            ]}
            onPress={() => actions.onStar(index, !rack.breakAndRun)}>
            <Icon
              name={rack.breakAndRun ? 'star' : 'star-outline'}
              color={rack.breakAndRun ? 'onBright' : 'muted'}
            />
          </Touchable>
        )}
        {rules.hasLongRuns ? (
          <Input
            {...NUMBER_INPUT}
            label={t('racks.runCell', {row})}
            placeholder={runCaption}
            face={rack.highRun === '' ? 'gridLabel' : 'cell'}
            value={rack.highRun}
            isInvalid={Boolean(problems.highRun)}
            onChangeText={text => actions.onType(index, 'highRun', text)}
            style={[styles.cell, styles.cellInput]}
          />
        ) : (
          <CountCell
            label={t('racks.runCell', {row})}
            caption={runCaption}
            count={counts.highRun}
            aria-expanded={panel === 'run'}
            style={panel === 'run' && styles.openCell}
            onPress={() => actions.onTogglePanel(index, 'run')}
          />
        )}
        {COUNTED_TAPS.map(tap => (
          <CountCell
            key={tap}
            label={t(`racks.${tap}Cell`, {row})}
            caption={t(
              tap === 'foul' ? 'racks.foulColumn' : 'racks.safetyColumn',
            )}
            icon={TAP_ICONS[tap]}
            count={tapCounts(counts)[tap]}
            onPress={() => actions.onCount(index, tap)}
          />
        ))}
      </View>
      {panel === 'run' && !rules.hasLongRuns && <RunPanel {...props} />}
      {panel === 'fields' ? (
        <RackFields {...props} problems={problems} />
      ) : (
        <Message text={describeProblem(Object.values(problems)[0])} />
      )}
      {rackWarnings(counts, rules).map(warning => (
        <Message
          key={warning.code}
          tone="warning"
          text={describeWarning(warning, rules)}
        />
      ))}
    </>
  );
});
