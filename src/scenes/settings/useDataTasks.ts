import {useState} from 'react';
import type {MessageProps} from 'components/Message';
import {BackupError} from 'core/backup/format';
import type {Reading} from 'core/backup/readRecords';
import type {CopyChoices} from 'core/backup/settle';
import {deleteAllData} from 'data/deleteAllData';
import {useAppDispatch} from 'data/hooks';
import {
  exportCsv,
  previewRestore,
  restoreBackup,
  saveBackup,
  shareBackup,
} from 'data/transfer/thunks';
import {useOpponentLabel} from 'features/matches/useOpponentLabel';
import {t, type TextKey} from 'i18n';
import {
  describeChanges,
  describeFileFault,
  describeLeftOut,
} from 'i18n/describeBackup';

type Outcome = MessageProps & {onRetry?(): void};

const success = (news: TextKey): Outcome => ({tone: 'success', text: t(news)});

export function useDataTasks() {
  const dispatch = useAppDispatch();
  const opponentLabel = useOpponentLabel();
  /** The share done, or null while nothing runs. */
  const [progress, setProgress] = useState<number | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);
  const [preview, setPreview] = useState<Reading | null>(null);

  /** A task resolves with its news, if it has any. */
  async function run(failure: TextKey, task: () => Promise<Outcome | void>) {
    setOutcome(null);
    try {
      setOutcome((await task()) ?? null);
    } catch (error) {
      setOutcome({
        text:
          error instanceof BackupError
            ? describeFileFault(error.fault)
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

  async function pick() {
    const picked = await dispatch(previewRestore(setProgress));
    if (!picked || picked.differences.length > 0 || describeChanges(picked)) {
      return setPreview(picked);
    }
    return picked.leftOut.count > 0
      ? {text: t('backup.onlyFaulty'), hint: describeLeftOut(picked.leftOut)}
      : success('backup.nothingNew');
  }

  const onDeleteAll = (): Promise<void> =>
    runBusy('settings.copiesRemain', async () => {
      const remains = await dispatch(deleteAllData());
      const text = remains.map(kind => t(`settings.${kind}Remain`)).join(' ');
      return text ? {text, onRetry: onDeleteAll} : success('settings.deleted');
    });

  return {
    progress,
    outcome,
    preview,
    onExport: () =>
      runBusy('settings.exportFailed', () =>
        dispatch(exportCsv(opponentLabel, setProgress)),
      ),
    onBackup: () =>
      runBusy('settings.exportFailed', async () =>
        (await dispatch(saveBackup(setProgress)))
          ? success('backup.saved')
          : undefined,
      ),
    onShareBackup: () =>
      runBusy('settings.exportFailed', () =>
        dispatch(shareBackup(setProgress)),
      ),
    // Not busy until a file is chosen: the picker may stay open for long.
    onPick: () => run('backup.unreadable', pick),
    onCancelRestore: () => setPreview(null),
    onRestore: ({backup}: Reading, choices: CopyChoices) =>
      runBusy('backup.unreadable', async () => {
        setPreview(null);
        setProgress(1);
        // The merge is one long step, so its spinner must be drawn first.
        await new Promise(requestAnimationFrame);
        const isStored = await dispatch(restoreBackup(backup, choices));
        return isStored
          ? success('backup.restored')
          : {text: t('backup.noRoom')};
      }),
    onDeleteAll,
  };
}
