import pick from 'lodash/pick';
import {formatOf} from 'core/entry/format';
import {isSolo} from 'core/entry/matchEntry';
import {COUNTERS} from 'core/entry/rowEntry';
import {boardOf} from 'core/scoreboard/board';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {rowName} from 'i18n/describeRacks';
import {BreakChoice} from 'scenes/match-draft/BreakChoice';
import {useEntry} from 'scenes/match-draft/useDraft';
import {BoardSwitch} from '../BoardSwitch';
import {BottomBar} from '../BottomBar';
import {CounterKey} from '../Counters';
import {Heading, KeyRow, useIsRoomy} from '../Keys';
import {RowPanels} from '../RowPanels';
import {RunKey} from '../RunKey';
import {Strip} from '../Strip';
import {BreakShotKeys, FinishKeys} from './RackKeys';
import {PointsPanels} from './PointsPanels';
import {RunPicker} from './RunPicker';
import {useGiveRack} from './useGiveRack';

function RackHeading() {
  const {rules, index, isOver, breaker, order} = useEntry(entry => ({
    ...pick(boardOf(entry), 'rules', 'index', 'isOver', 'breaker'),
    order: isSolo(entry)
      ? undefined
      : entry.firstBreaker
        ? formatOf(entry).breakOrder
        : ('unknown' as const),
  }));
  return (
    <Heading
      text={
        isOver
          ? t('board.over')
          : joinParts(
              rowName(rules, index),
              breaker
                ? t(`racks.${breaker}Broke`)
                : index > 0 &&
                    t(
                      order === 'unknown'
                        ? 'board.askFirstBreak'
                        : 'board.askLastWinner',
                    ),
            )
      }
      aside={order && t(`racks.${order}Order`)}
    />
  );
}

/** Every game that is played in racks. Its keys keep their places at the end, so nothing moves under a thumb. */
export function PoolBoard() {
  const onGive = useGiveRack();
  const isRoomy = useIsRoomy();
  const notesBreaks = useAppSelector(state => state.preferences.notesBreaks);
  const {rules, asksBreak} = useEntry(entry => {
    const board = boardOf(entry);
    return {
      rules: board.rules,
      asksBreak: board.index === 0 && !board.isOver && !isSolo(entry),
    };
  });
  const breakSwitch = rules.hasOpenBreak && <BoardSwitch name="notesBreaks" />;
  return (
    <>
      {rules.scoreUnit === 'points' ? (
        <PointsPanels />
      ) : (
        <RowPanels onGive={onGive} />
      )}
      {asksBreak ? (
        <BreakChoice>{breakSwitch}</BreakChoice>
      ) : (
        <KeyRow>
          <Strip />
          {breakSwitch}
        </KeyRow>
      )}
      {isRoomy && <RackHeading />}
      {rules.hasOpenBreak && notesBreaks && <BreakShotKeys />}
      <KeyRow>
        {COUNTERS.map(counter => (
          <CounterKey key={counter} counter={counter} />
        ))}
        <RunKey picker={<RunPicker />} />
      </KeyRow>
      {rules.hasOpenBreak && <FinishKeys />}
      <BottomBar />
    </>
  );
}
