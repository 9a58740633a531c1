import {useWindowDimensions, View} from 'react-native';
import {IconButton} from 'components/IconButton';
import {Input, NUMBER_INPUT} from 'components/Input';
import {ScorePanel} from 'components/ScorePanel';
import {stepScore, typeScore} from 'core/entry/changes';
import type {Score} from 'core/matches/match';
import {t} from 'i18n';
import {styles} from './styles';
import {useEntry, useEntryChange} from './useEntry';

// Below this width, two full-size digits do not fit between the steppers.
const ROOMY_WINDOW = 380;

interface Props {
  side: keyof Score;
  player: string;
  isLeading: boolean;
  /** Long scores take the panel's width, with the steppers beneath. */
  isWide: boolean;
}

export function ScoreStepper({side, player, isLeading, isWide}: Props) {
  const onChange = useEntryChange();
  const {value, isInvalid} = useEntry((entry, {result, [side]: problem}) => ({
    value: entry[side],
    isInvalid: Boolean(problem ?? (result && result.code !== 'winnerRequired')),
  }));
  const isRoomy = useWindowDimensions().width >= ROOMY_WINDOW;
  const fullSizeDigits = isWide ? 3 : isRoomy ? 2 : 1;
  const stepper = (step: 1 | -1) => (
    <IconButton
      repeats
      label={t(step > 0 ? `form.${side}Up` : `form.${side}Down`)}
      icon={step > 0 ? 'plus' : 'minus'}
      color="onBright"
      style={styles.stepper}
      onPress={() => onChange(stepScore(side, step))}
    />
  );
  return (
    <ScorePanel player={player} isLeading={isLeading}>
      <View style={[styles.stepperRow, isWide && styles.stepperColumn]}>
        {!isWide && stepper(-1)}
        <Input
          {...NUMBER_INPUT}
          label={t(`form.${side}`)}
          placeholder="?"
          face={value.length > fullSizeDigits ? 'tightScore' : 'score'}
          value={value}
          isInvalid={isInvalid}
          onChangeText={text => onChange(typeScore({[side]: text}))}
          style={[
            styles.numeral,
            isWide ? styles.wideNumeral : styles.inlineNumeral,
          ]}
        />
        {isWide && stepper(-1)}
        {stepper(1)}
      </View>
    </ScorePanel>
  );
}
