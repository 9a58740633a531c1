import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import {colors, radii} from 'theme';

/** Stands beside a screen's main button. */
export const SideButton = (props: {label: string; onPress(): void}) => (
  <Chip {...props} face="boardLabel" style={styles.button} />
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 0,
    flexBasis: '35%',
    borderRadius: radii.xl,
    borderColor: colors.text,
  },
});
