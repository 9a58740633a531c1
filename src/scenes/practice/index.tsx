import {useRef, useState} from 'react';
import type {FlatList} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {Chip} from 'components/Chip';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {MainButton} from 'components/MainButton';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {SideButton} from 'components/SideButton';
import {useScrollToTop} from 'components/ScrollArea/useScrollToTop';
import {Sheet} from 'components/Sheet';
import type {Drill} from 'core/drills/drill';
import {t} from 'i18n';
import {DrillRow} from './DrillRow';
import {StarterDrills} from './StarterDrills';
import {styles} from './styles';
import {usePractice} from './usePractice';

export function PracticeScene() {
  const {
    routine,
    archived,
    rowOf,
    onMove,
    onAdd,
    canResume,
    onStart,
    onStartOver,
  } = usePractice();
  const [showsArchive, setShowsArchive] = useState(false);
  const list = useRef<FlatList<Drill>>(null);
  useScrollToTop(() => list.current?.scrollToOffset({offset: 0}));
  const add = {label: t('practice.add'), icon: 'plus', onPress: onAdd} as const;
  const hasRoutine = routine.length > 0;

  return (
    <Screen
      title={t('practice.title')}
      actions={hasRoutine && <IconButton {...add} />}
      footer={
        hasRoutine ? (
          <>
            {canResume && (
              <SideButton
                label={t('practice.startOver')}
                onPress={onStartOver}
              />
            )}
            <MainButton
              label={t(
                canResume ? 'practice.resumeRoutine' : 'practice.startRoutine',
              )}
              icon="play"
              onPress={onStart}
            />
          </>
        ) : (
          <MainButton {...add} />
        )
      }>
      <ReorderableList
        ref={list}
        data={routine}
        keyExtractor={drill => drill.id}
        renderItem={({item, index}) => (
          <DrillRow
            {...rowOf(item)}
            onMove={places => onMove(index, index + places)}
          />
        )}
        onReorder={({from, to}) => onMove(from, to)}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState
            icon="bullseye-arrow"
            title={t('practice.emptyTitle')}
            message={t('practice.emptyMessage')}
          />
        }
        ListFooterComponent={
          <>
            {archived.length > 0 && (
              <Chip
                label={t('practice.archivedCount', {count: archived.length})}
                icon="archive-outline"
                color="muted"
                onPress={() => setShowsArchive(true)}
              />
            )}
            <StarterDrills />
          </>
        }
      />
      {showsArchive && (
        <Sheet
          title={t('practice.archived')}
          items={archived}
          keyOf={drill => drill.id}
          renderItem={drill => (
            <Row
              {...rowOf(drill)}
              onPress={() => {
                setShowsArchive(false);
                rowOf(drill).onPress();
              }}
            />
          )}
          onClose={() => setShowsArchive(false)}
        />
      )}
    </Screen>
  );
}
