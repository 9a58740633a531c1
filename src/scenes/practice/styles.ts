import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  list: {padding: spacing.sm},
  drill: {flexDirection: 'row', alignItems: 'center', paddingBottom: 6},
});
