import {dequal} from 'dequal';
import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {Message} from 'components/Message';
import {RackDisc} from 'components/RackDisc';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {warningsOf} from 'core/entry/readEntry';
import {COUNTERS, countersOf, pointsText} from 'core/entry/rowEntry';
import {checkRowOnce} from 'core/matches/checkRow';
import {pointsOf} from 'core/matches/timeline';
import {rackMark} from 'features/matches/rackMark';
import {t} from 'i18n';
import {describeProblem} from 'i18n/describeProblem';
import {
  describeWarning,
  outcomeText,
  rowName,
  rowPlace,
} from 'i18n/describeRacks';
import {
  COUNTER_ICONS,
  starAction,
  TurnEndChoice,
} from 'scenes/match-draft/RowChoices';
import {RunChips} from 'scenes/match-draft/RunChips';
import {useOpenDraft} from 'scenes/match-draft/useDraft';
import {CountCell} from './CountCell';
import {RowFields} from './RowFields';
import {RowInput, type TypedRowProps} from './RowInput';
import {styles} from './styles';

/** What is open beneath one row. */
export interface Panel {
  index: number;
  kind: 'run' | 'fields';
}

interface Props extends TypedRowProps {
  warnings: ReturnType<typeof warningsOf>;
  panel: Panel['kind'] | null;
  onPanel(panel: Panel | null): void;
}

const toggle = ({index, panel, onPanel}: Props, kind: Panel['kind']) =>
  onPanel(panel === kind ? null : {index, kind});

function RowNumber(props: Props) {
  const {index, row, rules, panel} = props;
  const mark = rackMark(row, row.winner);
  return (
    <View style={styles.numberCell}>
      <Touchable
        label={t('racks.edit', {row: rowPlace(rules, index)})}
        accessibilityHint={outcomeText(row, row.winner) ?? undefined}
        aria-expanded={panel === 'fields'}
        style={styles.number}
        onPress={() => toggle(props, 'fields')}>
        <Text face="keyLabel">{index + 1}</Text>
      </Touchable>
      <View aria-hidden style={styles.mark}>
        {mark === 'unknown' ? (
          <Icon name="pencil-outline" color="muted" size={14} />
        ) : (
          <RackDisc mark={mark} number={index + 1} />
        )}
      </View>
    </View>
  );
}

function RackCells(props: Props) {
  const {index, row, rules, breaker, panel} = props;
  const {act} = useOpenDraft();
  const name = {row: rowName(rules, index)};
  return (
    <>
      <Touchable
        label={t('racks.breakAndRunCell', name)}
        isSelected={row.breakAndRun}
        style={[
          styles.cell,
          breaker === 'me' && styles.ownBreak,
          row.breakAndRun && styles.starred,
        ]}
        onPress={() => act(starAction(index, row))}>
        <Icon
          name={row.breakAndRun ? 'star' : 'star-outline'}
          color={row.breakAndRun ? 'onBright' : 'gold'}
        />
      </Touchable>
      <CountCell
        label={t('racks.runCell', name)}
        caption={t('racks.runColumn')}
        count={row.highRun}
        aria-expanded={panel === 'run'}
        style={panel === 'run' && styles.openCell}
        onPress={() => toggle(props, 'run')}
      />
    </>
  );
}

function CounterCells({index, row, rules}: Props) {
  const {act} = useOpenDraft();
  return COUNTERS.map(counter => (
    <CountCell
      key={counter}
      label={t(`racks.${counter}Cell`, {row: rowName(rules, index)})}
      caption={t(
        counter === 'foul' ? 'racks.foulColumn' : 'racks.safetyColumn',
      )}
      icon={COUNTER_ICONS[counter]}
      count={countersOf(row)[counter]}
      style={countersOf(row)[counter] === 0 && styles.quietCell}
      onPress={() => act({kind: 'count', index, counter, step: 1})}
    />
  ));
}

function Lines(props: Props) {
  const {index, row, rules} = props;
  const name = {row: rowName(rules, index)};
  const points = (
    <RowInput
      of={props}
      field="points"
      label={t('racks.pointsCell', name)}
      placeholder={
        pointsText(pointsOf(row)) || t(`racks.${rules.runWord}Points`)
      }
      style={[styles.cell, styles.cellInput, styles.wideCell]}
    />
  );
  const run = (
    <RowInput
      of={props}
      field={row.kind === 'frame' ? 'runs' : 'highRun'}
      label={t('racks.runCell', name)}
      placeholder={t(
        row.kind === 'frame' ? 'snooker.breaksPlaceholder' : 'racks.runColumn',
      )}
      style={[
        styles.cell,
        styles.cellInput,
        row.kind === 'frame' && styles.wideCell,
      ]}
    />
  );
  const control =
    row.kind === 'inning' && row.end ? (
      <View style={styles.ends}>
        <TurnEndChoice
          {...props}
          place={null}
          turn={{run: row.highRun, end: row.end}}
        />
      </View>
    ) : (
      <CounterCells {...props} />
    );
  const [first, second] = {
    rack: [
      <>
        <RackCells {...props} />
        {control}
      </>,
      rules.scoreUnit === 'points' && points,
    ],
    frame: [
      <>
        {points}
        {run}
      </>,
      control,
    ],
    inning: [
      <>
        {run}
        {control}
      </>,
    ],
  }[row.kind];
  return (
    <>
      <View style={styles.row}>
        <RowNumber {...props} />
        {first}
      </View>
      {second && <View style={[styles.row, styles.secondLine]}>{second}</View>}
    </>
  );
}

export const RackRow = memo((props: Props) => {
  const {index, row, rules, warnings, panel, onPanel} = props;
  const {act} = useOpenDraft();
  return (
    <>
      <Lines {...props} />
      {Object.entries(checkRowOnce(row)).map(([field, problem]) => (
        <Message key={field} text={describeProblem(problem)} />
      ))}
      {warnings.map(warning => (
        <Message
          key={warning.code}
          tone="warning"
          text={describeWarning(warning, rules)}
        />
      ))}
      {panel === 'run' && row.kind === 'rack' && (
        <Revealed>
          <RunChips
            rules={rules}
            chosen={row.highRun}
            onChoose={amount => {
              onPanel(null);
              act({kind: 'run', index, amount});
            }}
          />
        </Revealed>
      )}
      {panel === 'fields' && (
        <Revealed>
          <RowFields {...props} onRemoved={() => onPanel(null)} />
        </Revealed>
      )}
    </>
  );
}, dequal);
