import moment from 'moment';
import type {Backup} from 'core/backup/format';
import {mergeBackup, type Merge} from 'core/backup/merge';
import {checkBackupSize, readBackup} from 'core/backup/read';
import {writeBackup} from 'core/backup/write';
import {writeCsv} from 'core/csv';
import type {Match} from 'core/matches/match';
import {backupMerged} from 'data/career/slice';
import {commit} from 'data/device/thunks';
import {reconcileReminders} from 'data/schedule/thunks';
import type {AppThunk} from 'data/store';
import {letScreenDraw, runInSlices, type OnProgress} from './runInSlices';

const fileName = (kind: string, now: number, extension: string) =>
  `billiards-${kind}-${moment(now).format('YYYY-MM-DD')}.${extension}`;

export const exportCsv =
  (opponentLabel: (match: Match) => string, onProgress: OnProgress): AppThunk =>
  async (_dispatch, getState, {files, clock}) => {
    const rows = writeCsv(getState().career.matches, opponentLabel);
    await files.share({
      name: fileName('matches', clock.now(), 'csv'),
      mimeType: 'text/csv',
      text: await runInSlices(rows, onProgress),
    });
  };

export const saveBackup =
  (onProgress: OnProgress): AppThunk =>
  async (_dispatch, getState, {files, clock}) => {
    const now = clock.now();
    const writing = writeBackup(getState().career, now);
    const parts = await runInSlices(writing, onProgress);
    for (const [index, text] of parts.entries()) {
      const part =
        parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
      await files.share({
        name: fileName(`backup${part}`, now, 'json'),
        mimeType: 'application/json',
        text,
      });
    }
  };

export interface RestorePreview {
  backup: Backup;
  changes: Merge['changes'];
}

/** Reads a file of the player's choice and changes nothing. Null on cancel. */
export const previewRestore =
  (onProgress: OnProgress): AppThunk<Promise<RestorePreview | null>> =>
  async (_dispatch, getState, {files}) => {
    const file = await files.pick();
    if (!file) {
      return null;
    }
    checkBackupSize(file.bytes);
    onProgress(0);
    const text = await file.readText();
    const backup = await runInSlices(readBackup(text), onProgress);
    return {backup, changes: mergeBackup(getState().career, backup).changes};
  };

/** One action and so one commit: all of the backup is stored, or none. */
export const restoreBackup =
  (backup: Backup): AppThunk =>
  async (dispatch, getState) => {
    await letScreenDraw();
    const {career} = mergeBackup(getState().career, backup);
    await dispatch(commit(backupMerged(career)));
    await dispatch(reconcileReminders());
  };

/** At launch, when no other app can still be reading an earlier export. */
export const clearOldExports =
  (): AppThunk =>
  (_dispatch, _getState, {files}) =>
    // The system empties the cache in time, and the next launch tries again.
    files.clearCopies().catch(() => {});
