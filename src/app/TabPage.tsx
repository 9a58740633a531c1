import {useLayoutEffect, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Provider, useStore} from 'react-redux';
import {SceneBoundary} from 'components/SceneBoundary';
import {TopRequestsContext} from 'components/ScrollArea/useScrollToTop';
import {pausableView} from 'data/pausableView';
import type {RootState} from 'data/store';
import {colors} from 'theme';
import {hiddenPage} from './hiddenPage';

interface Props {
  isOpen: boolean;
  topRequests: number;
  children: ReactNode;
}

/** A visited tab keeps its views, filters and position, and hears of changes only while open. */
export function TabPage({isOpen, topRequests, children}: Props) {
  const store = useStore<RootState>();
  const [view] = useState(() => pausableView(store));
  useLayoutEffect(() => view.setPaused(!isOpen), [view, isOpen]);
  return (
    <View
      aria-hidden={!isOpen}
      collapsable={false}
      style={[styles.page, !isOpen && hiddenPage]}>
      <Provider store={view.store}>
        <TopRequestsContext value={topRequests}>
          <SceneBoundary>{children}</SceneBoundary>
        </TopRequestsContext>
      </Provider>
    </View>
  );
}

const styles = StyleSheet.create({
  page: {...StyleSheet.absoluteFill, backgroundColor: colors.screen},
});
