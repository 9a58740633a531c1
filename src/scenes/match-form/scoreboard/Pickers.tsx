import {useState} from 'react';
import {Dialog} from 'components/Dialog';
import {NumberPad} from 'components/NumberPad';
import type {Side} from 'core/matches/match';
import {boardOf} from 'core/scoreboard/board';
import type {Tap} from 'core/scoreboard/tap';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {RunChips} from '../RunChips';
import {useEntry, useOpponent} from '../useEntry';
import type {BoardActions} from './useScoreboard';

const tapAndClose = (actions: BoardActions, tap: Tap) => {
  actions.onOpen(null);
  actions.onTap(tap);
};

export function PointsPad({
  side,
  actions,
}: {
  side: Side;
  actions: BoardActions;
}) {
  const [points, setPoints] = useState(0);
  const opponent = useOpponent().name;
  return (
    <Dialog
      title={t(`board.${side}PadTitle`, {opponent})}
      actions={(['addPoints', 'takePoints'] as const).map(kind => ({
        label: t(`board.${kind}`, {points}),
        isDestructive: kind === 'takePoints',
        onPress: () => tapAndClose(actions, {kind, side, points}),
      }))}
      onCancel={() => actions.onOpen(null)}>
      <NumberPad value={points} onChange={setPoints} />
    </Dialog>
  );
}

export function RunPicker({actions}: {actions: BoardActions}) {
  const {rules, index, current} = useEntry(boardOf);
  const [typed, setTyped] = useState(0);
  const onChoose = (length: number) =>
    tapAndClose(actions, {kind: 'run', length});
  return (
    <Dialog
      title={t(`board.${rules.runWord}Title`, {row: rowPlace(rules, index)})}
      message={
        rules.hasLongRuns && current.highRun > 0
          ? t('board.soFar', {run: current.highRun})
          : undefined
      }
      actions={
        rules.hasLongRuns
          ? [
              {
                label: t('board.setRun', {run: typed}),
                onPress: () => onChoose(typed),
              },
            ]
          : []
      }
      onCancel={() => actions.onOpen(null)}>
      {rules.hasLongRuns ? (
        <NumberPad value={typed} onChange={setTyped} />
      ) : (
        <RunChips rules={rules} chosen={current.highRun} onChoose={onChoose} />
      )}
    </Dialog>
  );
}
