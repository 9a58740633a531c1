import {memo} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {COUNTED_TAPS, tapCounts} from 'core/entry/rackEntry';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {rowName} from 'i18n/describeRacks';
import {layout} from 'theme/layout';
import {useEntry} from '../useEntry';
import {styles} from './styles';
import type {BoardActions} from './useScoreboard';

interface CounterProps {
  kind: (typeof COUNTED_TAPS)[number] | 'run';
  actions: BoardActions;
}

const Counter = memo(({kind, actions}: CounterProps) => {
  const {count, runWord, isOver} = useEntry(entry => {
    const board = boardOf(entry);
    const counts = {...tapCounts(board.current), run: board.current.highRun};
    return {
      count: counts[kind],
      runWord: board.rules.runWord,
      isOver: board.isOver,
    };
  });
  const word = kind === 'run' ? runWord : kind;
  return (
    <Touchable
      repeats
      label={`${t(`board.${word}`)}: ${count}`}
      disabled={isOver}
      style={styles.counter}
      onPress={() =>
        kind === 'run' ? actions.onOpen('run') : actions.onTap({kind})
      }>
      <Text face="gridLabel" style={layout.centeredText}>
        {t(word === 'break' ? 'racks.breakColumn' : `board.${word}`)}
      </Text>
      <Text face="cell">{kind === 'run' ? count || '–' : count}</Text>
    </Touchable>
  );
});

function Heading() {
  const {rules, index, isOver, order} = useEntry(entry => {
    const board = boardOf(entry);
    const hasOrder =
      board.rules.tracksBreaks && entry.opponent?.kind !== 'solo';
    return {
      rules: board.rules,
      index: board.index,
      isOver: board.isOver,
      order:
        hasOrder &&
        (entry.firstBreaker ? entry.breakOrder : ('unknown' as const)),
    };
  });
  return (
    <View style={styles.heading}>
      <Text
        face="gridLabel"
        color="muted"
        numberOfLines={1}
        style={layout.fill}>
        {isOver
          ? t('board.over')
          : t('board.yourPlay', {row: rowName(rules, index)})}
      </Text>
      {order && (
        <Text face="gridLabel" color="muted">
          {t(`racks.${order}Order`)}
        </Text>
      )}
    </View>
  );
}

/** Keeps its place at the end of a match, so that nothing moves under a thumb. */
export function CurrentRack({actions}: {actions: BoardActions}) {
  const {rules, canRun} = useEntry(entry => {
    const board = boardOf(entry);
    return {
      rules: board.rules,
      canRun: board.canGiveRack && board.breaker !== 'opponent',
    };
  });
  return (
    <>
      <Heading />
      <View style={styles.row}>
        {COUNTED_TAPS.map(kind => (
          <Counter key={kind} kind={kind} actions={actions} />
        ))}
        {rules.rowUnit !== 'inning' && <Counter kind="run" actions={actions} />}
      </View>
      {rules.tracksBreaks && (
        <Chip
          label={t('board.breakAndRun')}
          icon="star"
          color="gold"
          face="cell"
          disabled={!canRun}
          style={styles.breakAndRun}
          onPress={() => actions.onTap({kind: 'breakAndRun'})}
        />
      )}
    </>
  );
}
