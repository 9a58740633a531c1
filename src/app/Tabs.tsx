import {
  createNavigatorFactory,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import {useCallback, useState, type ComponentType, type ReactNode} from 'react';
import {View} from 'react-native';
import {TabBar} from 'components/TabBar';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {HomeScene} from 'scenes/home';
import {MatchesScene} from 'scenes/matches';
import {PracticeScene} from 'scenes/practice';
import {RivalsScene} from 'scenes/rivals';
import {ScheduleScene} from 'scenes/schedule';
import {layout} from 'theme/layout';
import {TabPage} from './TabPage';

const TABS = [
  {name: 'home', icon: 'home-variant', scene: HomeScene},
  {name: 'matches', icon: 'format-list-bulleted', scene: MatchesScene},
  {name: 'rivals', icon: 'sword-cross', scene: RivalsScene},
  {name: 'practice', icon: 'bullseye-arrow', scene: PracticeScene},
  {name: 'schedule', icon: 'calendar-clock', scene: ScheduleScene},
] as const;

const BUTTONS = TABS.map(({name, icon}) => ({
  name,
  icon,
  label: t(`${name}.title`),
}));

/** A tab is drawn at its first visit, and kept. */
function TabNavigator({children}: {children: ReactNode}) {
  const {state, descriptors, navigation, NavigationContent} =
    useNavigationBuilder(TabRouter, {children});
  // Searches and filters go with the data.
  const wipes = useAppSelector(({device}) => device.wipes);
  // By visited tab: how often it was tapped while open.
  const [visited, setVisited] = useState<Record<string, number>>({});
  const openName = state.routes[state.index]?.name ?? '';
  if (!(openName in visited)) {
    setVisited({...visited, [openName]: 0});
  }
  // One function for all, so that a switch redraws only its two buttons.
  const onTab = useCallback(
    (name: string) => {
      const {routes, index} = navigation.getState();
      if (name === routes[index]?.name) {
        setVisited(taps => ({...taps, [name]: (taps[name] ?? 0) + 1}));
      } else {
        navigation.navigate(name);
      }
    },
    [navigation],
  );
  return (
    <NavigationContent>
      <View key={wipes} style={layout.fill}>
        {state.routes.map(
          ({key, name}) =>
            name in visited && (
              <TabPage
                key={key}
                isOpen={name === openName}
                topRequests={visited[name] ?? 0}>
                {descriptors[key]?.render()}
              </TabPage>
            ),
        )}
      </View>
      <TabBar tabs={BUTTONS} openName={openName} onTab={onTab} />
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
