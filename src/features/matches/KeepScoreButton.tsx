import {StyleSheet} from 'react-native';
import {Chip} from 'components/Chip';
import {t} from 'i18n';
import {colors, radii} from 'theme';

/** Stands beside a screen's main button. */
export const KeepScoreButton = ({onPress}: {onPress(): void}) => (
  <Chip
    label={t('board.open')}
    face="boardLabel"
    style={styles.button}
    onPress={onPress}
  />
);

const styles = StyleSheet.create({
  button: {
    flexGrow: 0,
    flexBasis: '35%',
    borderRadius: radii.xl,
    borderColor: colors.text,
  },
});
