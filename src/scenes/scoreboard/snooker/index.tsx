import {boardOf} from 'core/scoreboard/board';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {useEntry} from 'scenes/match-draft/useDraft';
import {BoardSwitch} from '../BoardSwitch';
import {BottomBar} from '../BottomBar';
import {CounterKey} from '../Counters';
import {Key, KeyRow} from '../Keys';
import {RowPanels} from '../RowPanels';
import {RunKey} from '../RunKey';
import {Strip} from '../Strip';
import {useBoard} from '../useBoard';
import {BallKeys} from './BallKeys';
import {FoulDialog, OwnBreakDialog, WholeBreakDialog} from './Dialogs';
import {FramePanels} from './FramePanels';
import {TableState} from './TableState';

/** Ball by ball, or else a tap a frame. */
export function SnookerBoard() {
  const {act, open} = useBoard();
  const countsPoints = useAppSelector(state => state.preferences.countsPoints);
  const isOver = useEntry(entry => boardOf(entry).isOver);
  return (
    <>
      {countsPoints && !isOver ? (
        <FramePanels />
      ) : (
        <RowPanels onGive={side => act({kind: 'giveRow', side})} />
      )}
      {countsPoints && (
        <>
          <TableState isOver={isOver} />
          <BallKeys disabled={isOver} />
        </>
      )}
      <KeyRow>
        <CounterKey counter="safetyMade" />
        <CounterKey counter="safetyMissed" />
        <CounterKey
          counter="foul"
          onPress={countsPoints ? () => open(<FoulDialog />) : undefined}
        />
        {countsPoints ? (
          <Key
            label={t('snooker.typeBreak')}
            disabled={isOver}
            onPress={() => open(<WholeBreakDialog />)}
          />
        ) : (
          <RunKey picker={<OwnBreakDialog />} />
        )}
      </KeyRow>
      <KeyRow>
        <Strip />
        <BoardSwitch name="countsPoints" />
      </KeyRow>
      <BottomBar>
        {countsPoints && !isOver && (
          <Key
            label={t('snooker.endFrame')}
            look="gold"
            onPress={() => act({kind: 'endFrame'})}
          />
        )}
      </BottomBar>
    </>
  );
}
