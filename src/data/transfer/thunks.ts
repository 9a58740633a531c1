import moment from 'moment';
import type {Backup} from 'core/backup/format';
import {checkBackupSize} from 'core/backup/limits';
import {mergeBackup, type Merge} from 'core/backup/merge';
import type {NotesChoices} from 'core/backup/notesJoiner';
import {readBackup} from 'core/backup/read';
import type {Reading} from 'core/backup/readRecords';
import {writeBackup} from 'core/backup/write';
import {writeCsv} from 'core/csv';
import type {Match} from 'core/matches/match';
import {backupMerged} from 'data/career/slice';
import {commit} from 'data/commit';
import {reconcileReminders} from 'data/schedule/thunks';
import type {AppThunk} from 'data/store';
import {letScreenDraw, runInSlices, type OnProgress} from './runInSlices';

const fileName = (kind: string, now: number, extension: string) =>
  `billiards-${kind}-${moment(now).format('YYYY-MM-DD')}.${extension}`;

export const exportCsv =
  (opponentLabel: (match: Match) => string, onProgress: OnProgress): AppThunk =>
  async (_dispatch, getState, {files, clock, verified}) => {
    await verified;
    const rows = writeCsv(getState().career.matches, opponentLabel);
    await files.share({
      name: fileName('matches', clock.now(), 'csv'),
      mimeType: 'text/csv',
      text: await runInSlices(rows, onProgress),
    });
  };

export const saveBackup =
  (onProgress: OnProgress): AppThunk =>
  async (_dispatch, getState, {files, clock, verified}) => {
    await verified;
    const now = clock.now();
    const writing = writeBackup(getState(), now);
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

export interface RestorePreview
  extends Reading, Pick<Merge, 'added' | 'replaced' | 'clashes'> {
  changesPreferences: boolean;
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
    const reading = await runInSlices(readBackup(text, file.bytes), onProgress);
    const state = getState();
    const {added, replaced, clashes, preferences} = mergeBackup(
      state,
      reading.backup,
    );
    return {
      ...reading,
      added,
      replaced,
      clashes,
      changesPreferences: preferences !== state.preferences,
    };
  };

/**
 * Stores the merge before the app takes it, so that one the disk cannot hold
 * blocks no later save. False if it could not be stored; nothing has changed then.
 */
export const restoreBackup =
  (backup: Backup, choices?: NotesChoices): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {tryToStore}) => {
    await letScreenDraw();
    const before = getState();
    const merged = backupMerged(mergeBackup(before, backup, choices));
    if (!(await tryToStore(merged))) {
      return false;
    }
    const after = getState();
    const isCurrent =
      after.career === before.career &&
      after.preferences === before.preferences;
    await dispatch(
      commit(
        isCurrent ? merged : backupMerged(mergeBackup(after, backup, choices)),
      ),
    );
    await dispatch(reconcileReminders());
    return true;
  };

/** At launch, when no other app can still be reading an earlier export. */
export const clearOldExports =
  (): AppThunk =>
  (_dispatch, _getState, {files}) =>
    // The system empties the cache in time, and the next launch tries again.
    files.clearCopies().catch(() => {});
