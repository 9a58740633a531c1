import range from 'lodash/range';
import {useState} from 'react';
import {View} from 'react-native';
import {Chip} from 'components/Chip';
import {NumberChips} from 'components/NumberChips';
import {NumberPad} from 'components/NumberPad';
import {Section} from 'components/Section';
import {SIDES} from 'core/matches/sides';
import {boardOf} from 'core/scoreboard/board';
import {
  FOUL_VALUES,
  MOST_REDS,
  snookerTable,
} from 'core/scoreboard/snookerTable';
import {t} from 'i18n';
import {rowPlace} from 'i18n/describeRacks';
import {useEntry, useOpponent} from 'scenes/match-draft/useDraft';
import {layout} from 'theme/layout';
import {BoardDialog} from '../BoardDialog';
import {useBoard} from '../useBoard';

export function FoulDialog() {
  const {actAndClose} = useBoard();
  return (
    <BoardDialog title={t('snooker.foulTitle')}>
      {SIDES.map(side => (
        <Section key={side} title={t(`snooker.${side}Foul`)}>
          <NumberChips
            numbers={FOUL_VALUES}
            labelOf={amount => `${t(`snooker.${side}Foul`)} ${amount}`}
            onChoose={amount => actAndClose({kind: 'foulPoints', side, amount})}
          />
        </Section>
      ))}
    </BoardDialog>
  );
}

export function RedsDialog() {
  const {actAndClose} = useBoard();
  return (
    <BoardDialog
      title={t('snooker.redsTitle')}
      message={t('snooker.redsMessage')}>
      <NumberChips
        numbers={range(MOST_REDS + 1)}
        chosen={useEntry(entry => snookerTable(entry).reds)}
        labelOf={count => t('snooker.redsLeft', {count})}
        onChoose={amount => actAndClose({kind: 'reds', amount})}
      />
    </BoardDialog>
  );
}

/** A break's total in place of its balls. */
export function WholeBreakDialog() {
  const {actAndClose} = useBoard();
  const players = {me: t('board.you'), opponent: useOpponent().name};
  const [side, setSide] = useState(
    useEntry(entry => snookerTable(entry).shooter),
  );
  const [amount, setAmount] = useState(0);
  return (
    <BoardDialog
      title={t('snooker.wholeBreakTitle')}
      actions={[
        {
          label: t('board.addPoints', {points: amount}),
          onPress: () => actAndClose({kind: 'wholeBreak', side, amount}),
        },
      ]}>
      <View style={layout.wrap}>
        {SIDES.map(own => (
          <Chip
            key={own}
            label={t('snooker.by', {player: players[own]})}
            isSelected={own === side}
            onPress={() => setSide(own)}
          />
        ))}
      </View>
      <NumberPad value={amount} onChange={setAmount} />
    </BoardDialog>
  );
}

/** One more break of the player's, where points are not counted. */
export function OwnBreakDialog() {
  const {actAndClose} = useBoard();
  const {rules, index, current} = useEntry(boardOf);
  const [amount, setAmount] = useState(0);
  const soFar = current.kind === 'frame' ? current.runs.join(', ') : '';
  return (
    <BoardDialog
      title={t('snooker.ownBreakTitle', {row: rowPlace(rules, index)})}
      message={soFar && t('snooker.soFar', {runs: soFar})}
      actions={[
        {
          label: t('snooker.setBreak', {run: amount}),
          onPress: () => actAndClose({kind: 'ownBreak', amount}),
        },
      ]}>
      <NumberPad value={amount} onChange={setAmount} />
    </BoardDialog>
  );
}
