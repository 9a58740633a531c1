import range from 'lodash/range';
import {useState} from 'react';
import {Chip} from 'components/Chip';
import {NumberChips} from 'components/NumberChips';
import {NumberPad} from 'components/NumberPad';
import type {Action} from 'core/draft/actions';
import {pointsText} from 'core/entry/rowEntry';
import {otherSide, type Side} from 'core/matches/sides';
import {pointsOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {useEntry, useOpponent} from 'scenes/match-draft/useDraft';
import {BoardDialog} from '../BoardDialog';
import {useBoard} from '../useBoard';

const USUAL_POINTS = range(1, 11);

interface Props {
  side: Side;
  /** Gives the rack, once the points of `side` and then of the other have been asked for. */
  giving?: Action;
}

export function PointsDialog({side: first, giving}: Props) {
  const {act, close} = useBoard();
  const opponent = useOpponent().name;
  const {rules, current} = useEntry(boardOf);
  const [side, setSide] = useState(first);
  const [typed, setTyped] = useState<number | null>(null);
  const soFar = pointsText(pointsOf(current));

  function onAdd(amount: number) {
    if (!act({kind: 'addPoints', side, amount})) {
      return;
    }
    if (!giving) {
      close();
    } else if (side === first && !soFar && amount < rules.mostRackPoints) {
      setSide(otherSide(side));
      setTyped(null);
    } else {
      close();
      act(giving);
    }
  }

  const typedActions = (points: number) => [
    {label: t('board.addPoints', {points}), onPress: () => onAdd(points)},
    ...(giving
      ? []
      : [
          {
            label: t('board.takePoints', {points}),
            isDestructive: true,
            onPress: () => onAdd(-points),
          },
        ]),
  ];

  return (
    <BoardDialog
      step={side}
      title={t(`board.${side}PadTitle`, {opponent})}
      message={soFar && t('board.rackPoints', {points: soFar})}
      actions={typed === null ? [] : typedActions(typed)}>
      {typed === null ? (
        <>
          <NumberChips
            numbers={USUAL_POINTS}
            labelOf={points => t('board.addPoints', {points})}
            onChoose={onAdd}
          />
          {giving && (
            <Chip label={t('board.noPoints')} onPress={() => onAdd(0)} />
          )}
          <Chip label={t('form.raceToOther')} onPress={() => setTyped(0)} />
        </>
      ) : (
        <NumberPad value={typed} onChange={setTyped} />
      )}
    </BoardDialog>
  );
}
