import type {ReactNode} from 'react';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {useEntry} from 'scenes/match-draft/useDraft';
import {NumberKey} from './Keys';
import {useBoard} from './useBoard';

/** The player's longest run in the row being played. */
export function RunKey({picker}: {picker: ReactNode}) {
  const {open} = useBoard();
  const {run, word, canGiveRow} = useEntry(entry => {
    const board = boardOf(entry);
    return {
      run: board.current.highRun,
      word: board.rules.runWord,
      canGiveRow: board.canGiveRow,
    };
  });
  return (
    <NumberKey
      label={`${t(`board.${word}`)}: ${run}`}
      caption={t(`racks.${word}Column`)}
      number={run || '–'}
      disabled={!canGiveRow}
      onPress={() => open(picker)}
    />
  );
}
