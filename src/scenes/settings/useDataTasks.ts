import {useState} from 'react';
import type {MessageProps} from 'components/Message';
import {BackupError} from 'core/backup/format';
import {deleteAllData} from 'data/career/thunks';
import {useAppDispatch} from 'data/hooks';
import {
  exportCsv,
  previewRestore,
  restoreBackup,
  saveBackup,
  type RestorePreview,
} from 'data/transfer/thunks';
import {t, type TextKey} from 'i18n';
import {describeBackupFault} from 'i18n/describeBackup';
import {useOpponentLabel} from 'scenes/shared/useOpponentLabel';

export function useDataTasks() {
  const dispatch = useAppDispatch();
  const opponentLabel = useOpponentLabel();
  /** The share done, or null while nothing runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<MessageProps | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  /** A task resolves with its good news, if it has any. */
  async function run(failure: TextKey, task: () => Promise<TextKey | void>) {
    setOutcome(null);
    try {
      const news = await task();
      setOutcome(news ? {tone: 'success', text: t(news)} : null);
    } catch (error) {
      setOutcome({
        text:
          error instanceof BackupError
            ? describeBackupFault(error.fault)
            : t(failure),
      });
    } finally {
      setProgress(null);
    }
  }

  const runBusy: typeof run = (failure, task) => {
    setProgress(0);
    return run(failure, task);
  };

  return {
    progress,
    outcome,
    preview,
    onExport: () =>
      runBusy('settings.exportFailed', () =>
        dispatch(exportCsv(opponentLabel, setProgress)),
      ),
    onBackup: () =>
      runBusy('settings.exportFailed', () => dispatch(saveBackup(setProgress))),
    // Not busy until a file is chosen: the picker may stay open for long.
    onPick: () =>
      run('backup.unreadable', async () => {
        const picked = await dispatch(previewRestore(setProgress));
        const changes = Object.values(picked?.changes ?? {});
        if (
          picked &&
          changes.every(({added, updated}) => added + updated === 0)
        ) {
          return 'backup.nothingNew';
        }
        setPreview(picked);
      }),
    onCancelRestore: () => setPreview(null),
    onRestore: ({backup}: RestorePreview) =>
      runBusy('backup.unreadable', async () => {
        setPreview(null);
        setProgress(1);
        // The merge is one long step, so its spinner must be drawn first.
        await new Promise(requestAnimationFrame);
        await dispatch(restoreBackup(backup));
        return 'backup.restored';
      }),
    onDeleteAll: () =>
      runBusy('settings.deleteFailed', async () => {
        await dispatch(deleteAllData());
        return 'settings.deleted';
      }),
  };
}
