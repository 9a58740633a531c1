import {StyleSheet} from 'react-native';
import {Input, type InputProps} from 'components/Input';
import {spacing} from 'theme';

const LONGEST_QUERY = 80;

/** Sits above a list, so that it stays in view. */
export const SearchBox = (props: Omit<InputProps, 'limit'>) => (
  <Input
    limit={LONGEST_QUERY}
    autoCorrect={false}
    returnKeyType="search"
    clearButtonMode="while-editing"
    style={styles.box}
    {...props}
  />
);

const styles = StyleSheet.create({
  box: {marginHorizontal: spacing.sm, marginTop: spacing.xs},
});
