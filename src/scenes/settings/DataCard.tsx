import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from 'components/Card';
import {Chip} from 'components/Chip';
import {Figure} from 'components/Figure';
import {Hint} from 'components/Hint';
import {Icon} from 'components/Icon';
import {Message} from 'components/Message';
import {Progress} from 'components/Progress';
import {Row} from 'components/Row';
import {Revealed} from 'components/ScrollArea/Revealed';
import {Text} from 'components/Text';
import {selectMatches} from 'data/career/selectors';
import {useAppSelector} from 'data/hooks';
import {t} from 'i18n';
import {formatDate} from 'i18n/dates';
import {useStartImport} from 'scenes/import/useStartImport';
import {spacing} from 'theme';
import {DeleteAllDialog} from './DeleteAllDialog';
import {RestoreDialog} from './RestoreDialog';
import {useDataTasks} from './useDataTasks';

export function DataCard() {
  const tasks = useDataTasks();
  const {progress, outcome, preview} = tasks;
  const hasMatches = useAppSelector(selectMatches).length > 0;
  const {lastBackupAt} = useAppSelector(state => state.preferences.thisPhone);
  const [isDeleting, setDeleting] = useState(false);
  const onImport = useStartImport();
  const rows = [
    {
      title: 'settings.exportCsv',
      hint: hasMatches ? 'settings.exportHint' : 'settings.exportEmptyHint',
      icon: 'file-delimited-outline',
      onPress: hasMatches ? tasks.onExport : undefined,
    },
    {
      title: 'importing.title',
      hint: 'importing.hint',
      icon: 'file-import-outline',
      onPress: onImport,
    },
    {
      title: 'backup.save',
      hint: 'backup.saveHint',
      icon: 'content-save-outline',
      onPress: tasks.onBackup,
    },
    {
      title: 'backup.share',
      hint: 'backup.shareHint',
      icon: 'share-variant-outline',
      onPress: tasks.onShareBackup,
    },
    {
      title: 'backup.restore',
      hint: 'backup.restoreHint',
      icon: 'backup-restore',
      onPress: tasks.onPick,
    },
    {
      title: 'settings.deleteAll',
      hint: 'settings.deleteHint',
      icon: 'trash-can-outline',
      onPress: () => setDeleting(true),
    },
  ] as const;

  return (
    <Card title={t('settings.data')}>
      <Text color="muted">{t('settings.dataNote')}</Text>
      <Figure
        variant="line"
        label={t('backup.last')}
        value={
          lastBackupAt === null ? t('backup.never') : formatDate(lastBackupAt)
        }
      />
      <View>
        {rows.map(({title, hint, icon, onPress}) => (
          <View key={title}>
            <Row
              isInCard
              title={t(title)}
              leading={
                <Icon
                  name={icon}
                  color={title === 'settings.deleteAll' ? 'redText' : 'text'}
                />
              }
              disabled={!onPress || progress !== null}
              onPress={onPress}
            />
            <Hint text={t(hint)} style={styles.hint} />
          </View>
        ))}
      </View>
      {progress !== null && (
        <Revealed>
          <Progress share={progress} />
        </Revealed>
      )}
      {outcome && (
        <Revealed>
          <Message isOutcome {...outcome} />
          {outcome.onRetry && (
            <Chip label={t('common.tryAgain')} onPress={outcome.onRetry} />
          )}
        </Revealed>
      )}
      {preview && (
        <RestoreDialog
          reading={preview}
          onRestore={tasks.onRestore}
          onCancel={tasks.onCancelRestore}
        />
      )}
      {isDeleting && (
        <DeleteAllDialog
          onConfirm={tasks.onDeleteAll}
          onClose={() => setDeleting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  hint: {
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    marginLeft: spacing.xl,
  },
});
