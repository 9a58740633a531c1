import {StyleSheet} from 'react-native';
import {colors, MIN_TARGET, radii} from 'theme';

export const styles = StyleSheet.create({
  rival: {flexGrow: 3},
  otherOpponents: {flexGrow: 1, maxWidth: '100%'},
  venue: {flexGrow: 9, flexBasis: 160},
  raceInput: {flexGrow: 1, paddingHorizontal: 2, textAlign: 'center'},
  typedRace: {borderColor: colors.red, backgroundColor: colors.red},
  panels: {flexDirection: 'row', gap: 6},
  stepper: {borderRadius: radii.pill, backgroundColor: colors.text},
  numeral: {
    height: 72,
    paddingHorizontal: 0,
    paddingVertical: 0,
    borderColor: colors.sunken,
    textAlign: 'center',
  },
  inlineNumeral: {flex: 1, width: MIN_TARGET},
  wideNumeral: {width: '100%'},
});
