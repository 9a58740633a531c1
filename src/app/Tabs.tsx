import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {ComponentType, ReactNode} from 'react';
import {View} from 'react-native';
import {SceneBoundary} from 'components/SceneBoundary';
import {TabBar} from 'components/TabBar';
import {t} from 'i18n';
import {HomeScene} from 'scenes/home';
import {MatchesScene} from 'scenes/matches';
import {PracticeScene} from 'scenes/practice';
import {RivalsScene} from 'scenes/rivals';
import {ScheduleScene} from 'scenes/schedule';
import {layout} from 'theme/layout';

const TABS = [
  {name: 'home', icon: 'home-variant', scene: HomeScene},
  {name: 'matches', icon: 'format-list-bulleted', scene: MatchesScene},
  {name: 'rivals', icon: 'sword-cross', scene: RivalsScene},
  {name: 'practice', icon: 'bullseye-arrow', scene: PracticeScene},
  {name: 'schedule', icon: 'calendar-clock', scene: ScheduleScene},
] as const;

/** Draws only the open tab, so that a save updates one screen and not five. */
function TabNavigator({children}: {children: ReactNode}) {
  const {state, descriptors, navigation, NavigationContent} =
    useNavigationBuilder(TabRouter, {children});
  const openKey = state.routes[state.index]?.key ?? '';
  return (
    <NavigationContent>
      <View style={layout.fill}>
        <SceneBoundary key={openKey}>
          {descriptors[openKey]?.render()}
        </SceneBoundary>
      </View>
      <TabBar
        tabs={TABS.map(({name, icon}, index) => ({
          icon,
          label: t(`${name}.title`),
          isOpen: index === state.index,
          onPress: () => navigation.navigate(name),
        }))}
      />
    </NavigationContent>
  );
}

const Tab: {
  Navigator: typeof TabNavigator;
  Screen: ComponentType<{name: string; component: ComponentType}>;
} = createNavigatorFactory(TabNavigator)();

export function Tabs() {
  return (
    <Tab.Navigator>
      {TABS.map(({name, scene}) => (
        <Tab.Screen key={name} name={name} component={scene} />
      ))}
    </Tab.Navigator>
  );
}
