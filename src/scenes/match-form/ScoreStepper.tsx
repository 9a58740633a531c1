import {useWindowDimensions} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Input, NUMBER_INPUT} from 'components/Input';
import {ScorePanel} from 'components/ScorePanel';
import {shownScore} from 'core/entry/score';
import type {Score} from 'core/matches/match';
import {t} from 'i18n';
import {useEntry, useOpenDraft} from 'scenes/match-draft/useDraft';
import {COLUMN_WIDTH, MIN_TARGET} from 'theme';
import {sizeToFit} from 'theme/numerals';
import {SCORE_SIZE} from 'theme/typography';
import {styles} from './styles';

// What margins and borders take from a panel's half of the column.
const MARGINS = 31;

interface Props {
  side: keyof Score;
  player: string;
  isLeading: boolean;
  /** Long scores take the panel's width, with the steppers beneath. */
  isWide: boolean;
}

export function ScoreStepper({side, player, isLeading, isWide}: Props) {
  const {act} = useOpenDraft();
  const {value, isInvalid} = useEntry((entry, {result, [side]: problem}) => ({
    value: shownScore(entry)[side],
    isInvalid: Boolean(problem ?? (result && result.code !== 'winnerRequired')),
  }));
  const half = Math.min(useWindowDimensions().width, COLUMN_WIDTH) / 2;
  const room = half - MARGINS - (isWide ? 0 : 2 * MIN_TARGET);
  const fontSize = Math.min(SCORE_SIZE, sizeToFit(value.length, room));
  const stepper = (step: 1 | -1) => (
    <IconButton
      repeats
      label={t(step > 0 ? `form.${side}Up` : `form.${side}Down`)}
      icon={step > 0 ? 'plus' : 'minus'}
      color="onBright"
      style={styles.stepper}
      onPress={() => act({kind: 'stepScore', field: side, step})}
    />
  );
  return (
    <ScorePanel player={player} outline={isLeading ? 'text' : undefined}>
      {!isWide && stepper(-1)}
      <Input
        {...NUMBER_INPUT}
        label={t(`form.${side}`)}
        placeholder="0"
        face="score"
        value={value}
        isInvalid={isInvalid}
        onChangeText={text => act({kind: 'typeScore', field: side, text})}
        style={[
          styles.numeral,
          isWide ? styles.wideNumeral : styles.inlineNumeral,
          {fontSize},
        ]}
      />
      {isWide && stepper(-1)}
      {stepper(1)}
    </ScorePanel>
  );
}
