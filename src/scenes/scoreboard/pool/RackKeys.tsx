import {isSolo} from 'core/entry/matchEntry';
import {BREAK_SHOTS} from 'core/matches/rows';
import {SIDES} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {useEntry} from 'scenes/match-draft/useDraft';
import {Key, KeyRow} from '../Keys';
import {useBoard} from '../useBoard';
import {useGiveRack} from './useGiveRack';

/** A rack is "Ball made" until the player says otherwise. */
export function BreakShotKeys() {
  const {act} = useBoard();
  const onGive = useGiveRack();
  const {noted, breaker, canGiveRow} = useEntry(entry => {
    const board = boardOf(entry);
    return {
      noted: board.current.kind === 'rack' ? board.current.breakShot : null,
      breaker: board.breaker,
      canGiveRow: board.canGiveRow,
    };
  });
  return (
    <KeyRow>
      {BREAK_SHOTS.map(shot => (
        <Key
          key={shot}
          label={t(`finishes.${shot}`)}
          isSelected={canGiveRow && shot === (noted ?? 'made')}
          disabled={!canGiveRow}
          onPress={() =>
            act({kind: 'breakShot', shot: shot === 'made' ? null : shot})
          }
        />
      ))}
      <Key
        label={t('finishes.golden')}
        disabled={!canGiveRow || !breaker}
        onPress={() => breaker && onGive(breaker, 'goldenBreak')}
      />
    </KeyRow>
  );
}

/** Each player's way to clear the table, which follows from who broke. */
export function FinishKeys() {
  const onGive = useGiveRack();
  const {breaker, canGiveRow, isAlone} = useEntry(entry => ({
    breaker: boardOf(entry).breaker,
    canGiveRow: boardOf(entry).canGiveRow,
    isAlone: isSolo(entry),
  }));
  return (
    <KeyRow>
      {SIDES.filter(side => side === 'me' || !isAlone).map(side => {
        const finish = side === (breaker ?? side) ? 'breakAndRun' : 'tableRun';
        return (
          <Key
            key={side}
            label={t(`finishes.${side}_${finish}`)}
            look={side === 'me' ? 'gold' : 'outlined'}
            disabled={!canGiveRow}
            onPress={() => onGive(side, finish)}
          />
        );
      })}
    </KeyRow>
  );
}
