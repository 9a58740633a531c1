import {useState} from 'react';
import {View} from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import {Disclosure} from 'components/Disclosure';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {MainButton} from 'components/MainButton';
import {Row} from 'components/Row';
import {Screen} from 'components/Screen';
import {t} from 'i18n';
import {DrillRow} from './DrillRow';
import {styles} from './styles';
import {usePractice} from './usePractice';

export function PracticeScene() {
  const {routine, archived, rowOf, onMove, onAdd, onStart} = usePractice();
  const [showsArchive, setShowsArchive] = useState(false);
  const add = {label: t('practice.add'), icon: 'plus', onPress: onAdd} as const;
  const hasRoutine = routine.length > 0;

  return (
    <Screen
      title={t('practice.title')}
      actions={hasRoutine && <IconButton {...add} />}
      footer={
        hasRoutine ? (
          <MainButton
            label={t('practice.startRoutine')}
            icon="play"
            onPress={onStart}
          />
        ) : (
          <MainButton {...add} />
        )
      }>
      <ReorderableList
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
          archived.length > 0 ? (
            <View style={styles.archive}>
              <Disclosure
                title={t('practice.archived')}
                summary={String(archived.length)}
                isOpen={showsArchive}
                onToggle={() => setShowsArchive(!showsArchive)}
              />
              {showsArchive &&
                archived.map(drill => <Row key={drill.id} {...rowOf(drill)} />)}
            </View>
          ) : null
        }
      />
    </Screen>
  );
}
