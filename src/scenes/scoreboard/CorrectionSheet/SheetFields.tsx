import clamp from 'lodash/clamp';
import {Fragment} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Message} from 'components/Message';
import {Section} from 'components/Section';
import {Stepper} from 'components/Stepper';
import {FULL_RACK} from 'core/entry/inningEntry';
import {COUNTERS, countersOf} from 'core/entry/rowEntry';
import type {Inning, Rack} from 'core/matches/rows';
import {SIDES} from 'core/matches/sides';
import {straightTable} from 'core/scoreboard/straightTable';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {
  RackChoices,
  TurnEndChoice,
  type RowProps,
} from 'scenes/match-draft/RowChoices';
import {RunChips} from 'scenes/match-draft/RunChips';
import {styles} from 'scenes/match-draft/styles';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';

function Counters({index, row}: RowProps) {
  const {act} = useOpenDraft();
  return COUNTERS.map(counter => (
    <Stepper
      key={counter}
      label={t(`board.${counter}`)}
      value={countersOf(row)[counter]}
      onStep={step => act({kind: 'count', index, counter, step})}
    />
  ));
}

function RackFields(props: RowProps<Rack>) {
  const {index, row, rules} = props;
  const {act} = useOpenDraft();
  return (
    <>
      {rules.scoreUnit === 'points' &&
        SIDES.map(side => (
          <Stepper
            key={side}
            label={t(`board.${side}RackPoints`)}
            value={row.points?.[side] ?? 0}
            onStep={amount => act({kind: 'addPoints', index, side, amount})}
          />
        ))}
      <RackChoices {...props} />
      <Section title={t('racks.highRun')}>
        <RunChips
          rules={rules}
          chosen={row.highRun}
          onChoose={amount => act({kind: 'run', index, amount})}
        />
      </Section>
      <Counters {...props} />
    </>
  );
}

function FrameFields(props: RowProps) {
  const {show} = useOpenDraft();
  return (
    <>
      {!props.row.winner && (
        <Message tone="info" text={t('snooker.concedeHint')} />
      )}
      <Counters {...props} />
      <Chip
        label={t('snooker.correctPoints')}
        face="boardLabel"
        onPress={() => show({view: 'form', areRowsOpen: true})}
      />
    </>
  );
}

function InningFields(props: RowProps<Inning>) {
  const {index, row} = props;
  const {act} = useOpenDraft();
  const {ballsLeft, isCurrent, isOwnToCome} = useEntry(entry => {
    const table = straightTable(entry);
    return {
      ballsLeft: table.ballsLeft,
      isCurrent: table.index === index,
      isOwnToCome: table.index === index && table.shooter !== 'me',
    };
  });
  const turns = [
    ...row.opponentTurns.map((turn, place) => ({turn, place})),
    ...(isOwnToCome
      ? []
      : [{turn: {run: row.highRun, end: row.end}, place: null}]),
  ];
  return (
    <>
      {turns.map(({turn, place}) => (
        <Fragment key={place}>
          <Stepper
            label={t(
              place === null ? 'straight.meRun' : 'straight.opponentRun',
            )}
            value={turn.run}
            onStep={step =>
              act({
                kind: 'mendTurn',
                index,
                place,
                turn: {...turn, run: turn.run + step},
              })
            }
          />
          {turn.end && <TurnEndChoice {...props} place={place} turn={turn} />}
        </Fragment>
      ))}
      {isCurrent && (
        <Stepper
          label={t('straight.ballsOnTable')}
          value={ballsLeft}
          onStep={step =>
            act({
              kind: 'ballsOnTable',
              amount: clamp(ballsLeft + step, 2, FULL_RACK),
            })
          }
        />
      )}
    </>
  );
}

/** One row's own fields, none of which needs a keyboard. */
export function SheetFields(props: RowProps & {onRemoved(): void}) {
  const {index, row, rules} = props;
  const {act} = useOpenDraft();
  return (
    <View style={styles.fields}>
      {row.kind === 'rack' && <RackFields {...props} row={row} />}
      {row.kind === 'frame' && <FrameFields {...props} />}
      {row.kind === 'inning' && <InningFields {...props} row={row} />}
      <Chip
        label={t('racks.remove', {row: rowPlace(rules, index)})}
        icon="trash-can-outline"
        color="muted"
        onPress={() => act({kind: 'removeRow', index}) && props.onRemoved()}
      />
    </View>
  );
}
