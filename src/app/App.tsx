import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import {colors, COLUMN_WIDTH} from 'theme';
import {layout} from 'theme/layout';
import {Launch} from './Launch';
import type {Launcher} from './launcher';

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
