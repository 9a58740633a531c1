import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {RunChips} from 'scenes/match-draft/RunChips';
import {useEntry} from 'scenes/match-draft/useDraft';
import {BoardDialog} from '../BoardDialog';
import {useBoard} from '../useBoard';

export function RunPicker() {
  const {actAndClose} = useBoard();
  const {rules, index, current} = useEntry(boardOf);
  return (
    <BoardDialog title={t('board.runTitle', {row: rowPlace(rules, index)})}>
      <RunChips
        rules={rules}
        chosen={current.highRun}
        onChoose={amount => actAndClose({kind: 'run', amount})}
      />
    </BoardDialog>
  );
}
