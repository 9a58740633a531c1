import {memo, useRef, type RefObject} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {
  DISC_SIZE,
  discText,
  RackDisc,
  type DiscProps,
} from 'components/RackDisc';
import {Touchable} from 'components/Touchable';
import type {MatchEntry} from 'core/entry/matchEntry';
import {playedSoFar} from 'core/entry/readEntry';
import {pointsText} from 'core/entry/rowEntry';
import {pointsOf} from 'core/matches/timeline';
import {boardOf} from 'core/scoreboard/board';
import {rackMark} from 'features/matches/rackMark';
import {t} from 'i18n';
import {rowsWord} from 'i18n/describeRacks';
import {useEntry} from 'scenes/match-draft/useDraft';
import {COLUMN_WIDTH} from 'theme';
import {CorrectionSheet} from './CorrectionSheet';
import {DISC_GAP, styles, SWITCH_WIDTH} from './styles';
import {useBoard} from './useBoard';

const MARGINS = 36;
// A pill is a disc and this much for each character of its points.
const CHARACTER_WIDTH = 9;

/** The last rows that fit, ending with the one being played. */
function lastDiscs(entry: MatchEntry, room: number) {
  const board = boardOf(entry);
  const {steps} = playedSoFar(entry).timeline;
  const discs = [];
  for (let index = board.rowCount - 1; index >= 0; index--) {
    const step = index < board.index ? steps[index] : undefined;
    const points = pointsText(step ? pointsOf(step.row) : null);
    const isCurrent = index === board.index;
    room -= DISC_SIZE + DISC_GAP + points.length * CHARACTER_WIDTH;
    if (room < 0) {
      break;
    }
    discs.unshift({
      number: index + 1,
      mark: isCurrent
        ? 'current'
        : step
          ? rackMark(step.row, step.winner)
          : 'unknown',
      points,
      isOwnBreak: board.rules.tracksBreaks
        ? (isCurrent ? board : step)?.breaker === 'me'
        : undefined,
    } as const);
  }
  return discs;
}

/** Notes in `touched` that a finger has landed on it. */
const StripDisc = memo(
  ({
    touched,
    ...disc
  }: DiscProps & {touched: RefObject<number | undefined>}) => (
    <View
      collapsable={false}
      style={[styles.disc, disc.isOwnBreak !== undefined && styles.aboveDot]}
      onStartShouldSetResponderCapture={() => {
        touched.current = disc.number - 1;
        return false;
      }}>
      <RackDisc {...disc} />
    </View>
  ),
);

/** One control, since a disc is smaller than a thumb. It opens the sheet at the disc that was touched. */
export function Strip() {
  const {open} = useBoard();
  const touched = useRef<number>(undefined);
  const room =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) -
    MARGINS -
    SWITCH_WIDTH;
  const {rules, discs} = useEntry(entry => ({
    rules: boardOf(entry).rules,
    discs: lastDiscs(entry, room),
  }));
  return (
    <Touchable
      label={t('board.correct', {
        rows: rowsWord(rules),
        discs: discs.map(discText).join(' '),
      })}
      style={styles.strip}
      onPress={() => {
        open(<CorrectionSheet first={touched.current} />);
        touched.current = undefined;
      }}>
      {discs.map(disc => (
        <StripDisc key={disc.number} {...disc} touched={touched} />
      ))}
    </Touchable>
  );
}
