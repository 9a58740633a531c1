import {useEffect, useState} from 'react';
import {
  ActivityIndicator,
  KeyboardAvoidingView,
  StatusBar,
  StyleSheet,
} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import type {Opening} from 'data/openStore';
import {t} from 'i18n';
import {RecoveryScene} from 'scenes/recovery';
import {colors, COLUMN_WIDTH} from 'theme';
import {layout} from 'theme/layout';
import type {Launcher} from './launcher';
import {Navigator} from './Navigator';
import {WriteAlert} from './WriteAlert';

function Launch({launcher}: {launcher: Launcher}) {
  const [opening, setOpening] = useState<Opening | null>(null);
  useEffect(() => {
    if (!opening) {
      launcher.current().then(setOpening);
    }
  }, [opening, launcher]);
  const onReopen = (open?: () => Promise<Opening>) => {
    launcher.reopen(open);
    setOpening(null);
  };

  if (!opening) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.gold}
        size="large"
        style={layout.fill}
      />
    );
  }
  return opening.status === 'open' ? (
    <Provider store={opening.store}>
      <WriteAlert />
      <Navigator />
    </Provider>
  ) : (
    <RecoveryScene
      fault={opening}
      onRetry={() => onReopen()}
      onGoOn={onReopen}
    />
  );
}

/** Safe areas and the keyboard are handled here once, for every screen. */
export function App({launcher}: {launcher: Launcher}) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <SafeAreaView style={layout.fill}>
          <KeyboardAvoidingView behavior="padding" style={styles.column}>
            <Launch launcher={launcher} />
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: {flex: 1, backgroundColor: colors.screen},
  column: {flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center'},
});
