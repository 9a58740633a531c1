import rangeRight from 'lodash/rangeRight';
import {useState} from 'react';
import {Chip} from 'components/Chip';
import {Sheet} from 'components/Sheet';
import {isSolo} from 'core/entry/matchEntry';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {joinParts, runningScoreText} from 'i18n/describeMatch';
import {BreakChoice} from 'scenes/match-draft/BreakChoice';
import {RefusalMessage} from 'scenes/match-draft/RefusalMessage';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {useBoard} from '../useBoard';
import {SheetRow} from './SheetRow';

/** Corrects any row, newest first, and the score follows. The row at `first` leads, with its fields open. */
export function CorrectionSheet({first}: {first?: number}) {
  const {show} = useOpenDraft();
  const {close} = useBoard();
  const [opened, setOpened] = useState(first);
  const {rules, score, rowCount, asksBreak} = useEntry(entry => ({
    ...boardOf(entry),
    asksBreak: boardOf(entry).rules.tracksBreaks && !isSolo(entry),
  }));
  return (
    <Sheet
      title={joinParts(
        t(`racks.${rules.rowUnit}Section`),
        runningScoreText(score),
      )}
      header={
        <>
          {asksBreak && <BreakChoice />}
          <RefusalMessage />
        </>
      }
      items={rangeRight(rowCount).sort(
        (one, other) => Number(other === first) - Number(one === first),
      )}
      keyOf={String}
      renderItem={index => (
        <SheetRow
          index={index}
          isOpen={index === opened}
          onToggle={() => setOpened(index === opened ? undefined : index)}
        />
      )}
      footer={
        <Chip
          label={t('board.moreInDetails')}
          face="boardLabel"
          onPress={() => show({view: 'form', areRowsOpen: true})}
        />
      }
      onClose={close}
    />
  );
}
