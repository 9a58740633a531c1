import pick from 'lodash/pick';
import {isSolo} from 'core/entry/matchEntry';
import {boardOf} from 'core/scoreboard/board';
import {straightTable} from 'core/scoreboard/straightTable';
import {t} from 'i18n';
import {joinParts} from 'i18n/describeMatch';
import {rowName} from 'i18n/describeRacks';
import {FirstBreakerChoice} from 'scenes/match-draft/BreakChoice';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {BottomBar} from '../BottomBar';
import {CorrectionSheet} from '../CorrectionSheet';
import {Heading, Key} from '../Keys';
import {Panels} from '../Panels';
import {useMatchPanels} from '../RowPanels';
import {styles} from '../styles';
import {useBoard} from '../useBoard';
import {BallsLeftKeys, RackKeys, TurnEndKeys} from './TableKeys';

function TablePanels() {
  const {score, isOver, panelOf} = useMatchPanels();
  const {shooter, run, fouls, bestRuns} = useEntry(straightTable);
  return (
    <Panels
      score={score}
      panelOf={side => ({
        ...panelOf(side),
        caption: joinParts(
          fouls[side] > 0
            ? t('straight.onFouls', {count: fouls[side]})
            : bestRuns[side] > 0 &&
                t('straight.bestRun', {run: bestRuns[side]}),
          panelOf(side).caption,
        ),
        pill:
          !isOver &&
          side === shooter &&
          (run > 0 ? t('match.runHighlight', {run}) : t('board.atTable')),
      })}
    />
  );
}

function InningHeading() {
  const {rules, index, isOver} = useEntry(entry =>
    pick(boardOf(entry), 'rules', 'index', 'isOver'),
  );
  return (
    <Heading
      text={
        isOver
          ? t('board.over')
          : joinParts(rowName(rules, index), t('straight.heading'))
      }
    />
  );
}

/** The player says how many balls are left and how the turn ended, and the board counts. */
export function StraightPoolBoard() {
  const {read} = useOpenDraft();
  const {open} = useBoard();
  const asksBreak = useEntry(entry => {
    const {hasBegun, isTurnOpen} = straightTable(entry);
    return !hasBegun && !isTurnOpen && !isSolo(entry);
  });
  return (
    <>
      <TablePanels />
      {asksBreak ? <FirstBreakerChoice /> : <InningHeading />}
      <BallsLeftKeys />
      <RackKeys />
      <TurnEndKeys />
      <BottomBar>
        <Key
          label={t('straight.correct')}
          text={t('straight.correctShort')}
          style={styles.narrow}
          onPress={() =>
            open(<CorrectionSheet first={boardOf(read().entry).rowCount - 1} />)
          }
        />
      </BottomBar>
    </>
  );
}
