import moment from 'moment';
import {loggedThrough} from 'core/backup/coverage';
import type {BackedUp, Backup} from 'core/backup/format';
import {checkBackupSize} from 'core/backup/limits';
import {mergeBackup, type Merge} from 'core/backup/merge';
import {readBackup} from 'core/backup/read';
import type {Reading} from 'core/backup/readRecords';
import type {CopyChoices} from 'core/backup/settle';
import {writeBackup} from 'core/backup/write';
import {writeCsv} from 'core/csv';
import type {Match} from 'core/matches/match';
import {backupMerged} from 'data/career/slice';
import {commit} from 'data/commit';
import {phoneNoted} from 'data/preferences/slice';
import {reconcileReminders} from 'data/schedule/thunks';
import type {AppThunk} from 'data/store';
import type {OutgoingFile} from 'services/files/contract';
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

const backupFiles =
  (onProgress: OnProgress): AppThunk<Promise<OutgoingFile[]>> =>
  async (_dispatch, getState, {clock, verified}) => {
    await verified;
    const now = clock.now();
    const parts = await runInSlices(writeBackup(getState(), now), onProgress);
    return parts.map((text, index) => {
      const part =
        parts.length > 1 ? `-part-${index + 1}-of-${parts.length}` : '';
      return {
        name: fileName(`backup${part}`, now, 'json'),
        mimeType: 'application/json',
        text,
      };
    });
  };

/** False if the player cancels before every part is saved. */
export const saveBackup =
  (onProgress: OnProgress): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {files, clock}) => {
    const backedUpThrough = loggedThrough(getState().career.matches);
    for (const file of await dispatch(backupFiles(onProgress))) {
      if (!(await files.save(file))) {
        return false;
      }
    }
    dispatch(phoneNoted({lastBackupAt: clock.now(), backedUpThrough}));
    return true;
  };

/** A share sheet does not say whether anything arrived, so this counts as no backup. */
export const shareBackup =
  (onProgress: OnProgress): AppThunk =>
  async (dispatch, _getState, {files}) => {
    for (const file of await dispatch(backupFiles(onProgress))) {
      await files.share(file);
    }
  };

/** Reads a file of the player's choice and changes nothing. Null on cancel. */
export const previewRestore =
  (onProgress: OnProgress): AppThunk<Promise<(Reading & Merge) | null>> =>
  async (_dispatch, getState, {files}) => {
    const file = await files.pick();
    if (!file) {
      return null;
    }
    checkBackupSize(file.bytes);
    onProgress(0);
    const text = await file.readText();
    const reading = await runInSlices(readBackup(text, file.bytes), onProgress);
    return {...reading, ...mergeBackup(getState(), reading.backup)};
  };

/**
 * Stores a large change before the app takes it, so that one the disk cannot hold
 * blocks no later save. False if it could not be stored; nothing has changed then.
 */
export const storeWhole =
  (change: (own: BackedUp) => BackedUp): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, {tryToWrite}) => {
    await letScreenDraw();
    const before = getState();
    const merged = backupMerged(change(before));
    if (!(await tryToWrite(merged))) {
      return false;
    }
    const after = getState();
    const isCurrent =
      after.career === before.career &&
      after.preferences === before.preferences;
    await dispatch(commit(isCurrent ? merged : backupMerged(change(after))));
    await dispatch(reconcileReminders());
    return true;
  };

export const restoreBackup = (backup: Backup, choices?: CopyChoices) =>
  storeWhole(own => mergeBackup(own, backup, choices));

/** At launch, when no other app can still be reading an earlier export. */
export const keepFilesPrivate =
  (): AppThunk<Promise<unknown>> =>
  (_dispatch, _getState, {files}) =>
    // The next launch tries again.
    Promise.allSettled([files.clearCopies(), files.keepHistoryOutOfCloud()]);
