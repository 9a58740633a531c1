import {
  DarkTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useRef, type ReactNode} from 'react';
import {SceneBoundary} from 'components/SceneBoundary';
import {tick} from 'data/device/thunks';
import {discardedDraftForgotten} from 'data/drafts/slice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectIsUnlocked} from 'data/subscription/thunks';
import {PaywallScene} from 'features/subscription/Paywall';
import type {Routes} from 'navigation';
import {BreaksScene} from 'scenes/breaks';
import {DrillDetailScene} from 'scenes/drill-detail';
import {DrillFormScene} from 'scenes/drill-form';
import {EventFormScene} from 'scenes/event-form';
import {ImportScene} from 'scenes/import';
import {LegalScene} from 'scenes/legal';
import {MatchDetailScene} from 'scenes/match-detail';
import {MatchFormScene} from 'scenes/match-form';
import {MatchGroupScene} from 'scenes/match-group';
import {RecordsScene} from 'scenes/records';
import {RivalDetailScene} from 'scenes/rival-detail';
import {RivalFormScene} from 'scenes/rival-form';
import {RoutineScene} from 'scenes/routine';
import {SessionFormScene} from 'scenes/session-form';
import {SettingsScene} from 'scenes/settings';
import {colors} from 'theme';
import {Tabs} from './Tabs';
import {useLifecycle} from './useLifecycle';

const Stack = createNativeStackNavigator<Routes>();

interface SceneFrame {
  children: ReactNode;
  navigation: {canGoBack(): boolean; goBack(): void};
}

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.screen},
};

const withBoundary = ({children, navigation}: SceneFrame) => (
  <SceneBoundary
    onBack={navigation.canGoBack() ? navigation.goBack : undefined}>
    {children}
  </SceneBoundary>
);

/** The gate: without an entitlement, the other routes do not exist. */
export function Navigator() {
  useLifecycle();
  const dispatch = useAppDispatch();
  const isUnlocked = useAppSelector(selectIsUnlocked);
  const lastScreen = useRef<string>(undefined);
  const onStateChange = (state: NavigationState | undefined) => {
    dispatch(tick());
    // The offer to undo a discard lasts for the screen that follows its form.
    if (lastScreen.current !== 'MatchForm') {
      dispatch(discardedDraftForgotten());
    }
    lastScreen.current = state?.routes[state.index]?.name;
  };
  return (
    <NavigationContainer
      theme={THEME}
      documentTitle={{enabled: false}}
      onStateChange={onStateChange}>
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenLayout={withBoundary}>
        {isUnlocked ? (
          <Stack.Group>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="MatchForm" component={MatchFormScene} />
            <Stack.Screen name="MatchDetail" component={MatchDetailScene} />
            <Stack.Screen name="MatchGroup" component={MatchGroupScene} />
            <Stack.Screen name="Records" component={RecordsScene} />
            <Stack.Screen name="Breaks" component={BreaksScene} />
            <Stack.Screen name="RivalDetail" component={RivalDetailScene} />
            <Stack.Screen name="RivalForm" component={RivalFormScene} />
            <Stack.Screen name="DrillDetail" component={DrillDetailScene} />
            <Stack.Screen name="DrillForm" component={DrillFormScene} />
            <Stack.Screen name="SessionForm" component={SessionFormScene} />
            <Stack.Screen name="Routine" component={RoutineScene} />
            <Stack.Screen name="EventForm" component={EventFormScene} />
            <Stack.Screen name="Import" component={ImportScene} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="Paywall" component={PaywallScene} />
        )}
        <Stack.Group navigationKey={isUnlocked ? 'unlocked' : 'locked'}>
          <Stack.Screen name="Settings" component={SettingsScene} />
          <Stack.Screen name="Legal" component={LegalScene} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
