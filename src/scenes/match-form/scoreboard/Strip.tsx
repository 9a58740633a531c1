import {useWindowDimensions} from 'react-native';
import {DISC_SIZE, discText, RackDisc} from 'components/RackDisc';
import {Touchable} from 'components/Touchable';
import type {MatchEntry} from 'core/entry/matchEntry';
import {breakFactsOf} from 'core/entry/readEntry';
import {breakerOf} from 'core/matches/breaks';
import {boardOf} from 'core/scoreboard/board';
import {t} from 'i18n';
import {rowsWord} from 'i18n/describeRacks';
import {rackMark} from 'scenes/shared/rackMark';
import {COLUMN_WIDTH} from 'theme';
import {BreakChoice} from '../BreakChoice';
import {useEntry} from '../useEntry';
import {DISC_GAP, styles} from './styles';
import type {BoardActions} from './useScoreboard';

const MARGINS = 36;

/** The last rows that fit, ending with the one being played. */
function pickStrip(entry: MatchEntry, fitting: number) {
  const {rules, index: playing, isOver} = boardOf(entry);
  const facts = breakFactsOf(entry);
  const end = playing + Number(!isOver);
  const start = Math.max(0, end - fitting);
  const isInning = rules.rowUnit === 'inning';
  return {
    rules,
    asksBreak: playing === 0 && !isOver && rules.tracksBreaks && !facts.isSolo,
    isEmpty: playing === 0,
    discs: Array.from({length: end - start}, (_, offset) => {
      const index = start + offset;
      const rack = facts.racks[index];
      return {
        index,
        mark:
          index === playing
            ? ('current' as const)
            : isInning
              ? ('unknown' as const)
              : rackMark(rack),
        number: isInning && index < playing ? (rack?.highRun ?? 0) : index + 1,
        isOwnBreak: breakerOf(facts, index) === 'me',
      };
    }),
  };
}

export function Strip({actions}: {actions: BoardActions}) {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - MARGINS;
  const fitting = Math.floor(room / (DISC_SIZE + DISC_GAP));
  const {rules, asksBreak, isEmpty, discs} = useEntry(entry =>
    pickStrip(entry, fitting),
  );
  if (asksBreak) {
    return (
      <BreakChoice
        onFirst={side => actions.onTap({kind: 'firstBreaker', side})}
        onOrder={order => actions.onTap({kind: 'breakOrder', order})}
      />
    );
  }
  return (
    <Touchable
      label={t('board.correct', {
        rows: rowsWord(rules),
        discs: discs.map(discText).join(' '),
      })}
      style={styles.strip}
      onPress={
        rules.rowUnit === 'inning' || isEmpty
          ? actions.onRackDetails
          : () => actions.onOpen('racks')
      }>
      {discs.map(({index, ...disc}) => (
        <RackDisc key={index} {...disc} />
      ))}
    </Touchable>
  );
}
