import {memo} from 'react';
import {boardOf} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import {t} from 'i18n';
import {useEntry} from 'scenes/match-draft/useDraft';
import {Heading, Key, KeyRow, useIsRoomy} from '../Keys';
import {styles} from '../styles';
import {useBoard} from '../useBoard';

// One ball left has a key of its own: New rack.
const LINES = [
  [15, 14, 13, 12, 11],
  [10, 9, 8, 7, 6],
  [5, 4, 3, 2, 0],
];

const BallsLeftKey = memo(({amount}: {amount: number}) => {
  const {act} = useBoard();
  const state = useEntry(entry => {
    const {ballsLeft, run, isTurnOpen} = straightTable(entry);
    // Once the match is won, only a higher number can correct the last run.
    const isLocked =
      boardOf(entry).isOver && (amount < ballsLeft || !isTurnOpen);
    return {
      isSelected: amount === ballsLeft,
      disabled: isLocked || amount > ballsLeft + run,
    };
  });
  return (
    <Key
      label={t('straight.ballsLeft', {amount})}
      text={String(amount)}
      face="key"
      {...state}
      repeats={false}
      onPress={() => act({kind: 'ballsLeft', amount})}
    />
  );
});

export const BallsLeftKeys = () =>
  LINES.map(line => (
    <KeyRow key={line[0]}>
      {line.map(amount => (
        <BallsLeftKey key={amount} amount={amount} />
      ))}
    </KeyRow>
  ));

/** New rack and, at an opening break, what can go wrong with it. */
export function RackKeys() {
  const {act} = useBoard();
  const {isOver, isOpeningBreak, canHandBack} = useEntry(entry => ({
    isOver: boardOf(entry).isOver,
    isOpeningBreak: straightTable(entry).isOpeningBreak,
    canHandBack: straightTable(entry).canHandBack,
  }));
  return (
    <KeyRow>
      <Key
        label={`${t('straight.newRack')}: ${t('straight.newRackNote')}`}
        text={t('straight.newRack')}
        note={t('straight.newRackNote')}
        look="gold"
        style={styles.wide}
        disabled={isOver}
        onPress={() => act({kind: 'ballsLeft', amount: 1})}
      />
      {isOpeningBreak && (
        <Key
          label={t('straight.illegalBreak')}
          look="outlined"
          disabled={isOver}
          onPress={() => act({kind: 'endTurn', end: 'illegalBreak'})}
        />
      )}
      {canHandBack && (
        <Key
          label={t('straight.handBack')}
          look="outlined"
          onPress={() => act({kind: 'handBack'})}
        />
      )}
    </KeyRow>
  );
}

export function TurnEndKeys() {
  const {act} = useBoard();
  const isOver = useEntry(entry => boardOf(entry).isOver);
  return (
    <>
      {useIsRoomy() && <Heading text={t('straight.endsWith')} />}
      <KeyRow>
        {(['miss', 'safety', 'foul'] as const).map(end => (
          <Key
            key={end}
            label={t(`straight.${end}`)}
            face="key"
            look="outlined"
            disabled={isOver}
            onPress={() => act({kind: 'endTurn', end})}
          />
        ))}
      </KeyRow>
    </>
  );
}
