import {memo} from 'react';
import {countersOf, type Counter} from 'core/entry/rowEntry';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {COUNTER_ICONS} from 'scenes/match-draft/RowChoices';
import {useEntry} from 'scenes/match-draft/useDraft';
import {NumberKey} from './Keys';
import {useBoard} from './useBoard';

interface Props {
  counter: Counter;
  /** By default, a tap counts one. */
  onPress?(): void;
}

/** The player's safeties or fouls in the row being played. */
export const CounterKey = memo(({counter, onPress}: Props) => {
  const {act} = useBoard();
  const {count, canCount} = useEntry(entry => {
    const {current, canGiveRow} = boardOf(entry);
    return {count: countersOf(current)[counter], canCount: canGiveRow};
  });
  return (
    <NumberKey
      repeats={!onPress}
      label={`${t(`board.${counter}`)}: ${count}`}
      caption={t(
        counter === 'foul' ? 'racks.foulColumn' : 'racks.safetyColumn',
      )}
      icon={COUNTER_ICONS[counter]}
      number={count}
      disabled={!canCount}
      onPress={onPress ?? (() => act({kind: 'count', counter, step: 1}))}
    />
  );
});
