import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Banner} from 'components/Banner';
import {Message} from 'components/Message';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {spacing} from 'theme';

/** Stays above every screen until a write succeeds. */
export function WriteAlert() {
  const isFailing = useAppSelector(state => state.device.isWriteFailing);
  useEffect(() => {
    if (isFailing) {
      AccessibilityInfo.announceForAccessibility(t('recovery.writeFailing'));
    }
  }, [isFailing]);
  return (
    isFailing && (
      <View style={styles.margin}>
        <Banner tone="red">
          <Message text={t('recovery.writeFailing')} />
        </Banner>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  margin: {marginHorizontal: spacing.sm, marginTop: spacing.xs},
});
