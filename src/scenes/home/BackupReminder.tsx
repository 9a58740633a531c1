import {StyleSheet, View} from 'react-native';
import {Chip} from 'components/Chip';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {loggedThrough, needsBackup} from 'core/backup/coverage';
import {selectMatches} from 'data/career/selectors';
import {useAppDispatch, useAppSelector, useNow} from 'data/hooks';
import {phoneNoted} from 'data/preferences/slice';
import {t} from 'i18n';
import {useAppNavigation} from 'navigation';
import {layout} from 'theme/layout';

/** Dismissed, it comes back only for matches that are logged later. */
export function BackupReminder() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const matches = useAppSelector(selectMatches);
  const notes = useAppSelector(state => state.preferences.thisPhone);
  const now = useNow();
  return (
    needsBackup(matches, notes, now) && (
      <View style={styles.line}>
        <Text face="caption" color="muted" style={layout.fill}>
          {t('backup.needed')}
        </Text>
        <Chip
          label={t('backup.neededAction')}
          face="boardLabel"
          color="gold"
          style={styles.link}
          onPress={() => navigation.navigate('Settings')}
        />
        <IconButton
          label={t('backup.dismiss')}
          icon="close"
          color="muted"
          onPress={() =>
            dispatch(phoneNoted({dismissedThrough: loggedThrough(matches)}))
          }
        />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  link: {flexGrow: 0, borderWidth: 0},
});
