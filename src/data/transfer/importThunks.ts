import {
  findAdditions,
  withAdditions,
  withoutAdditions,
  type Additions,
} from 'core/import/additions';
import type {Columns} from 'core/import/columns';
import type {Answers} from 'core/import/readRow';
import {readRows, type SheetReading} from 'core/import/readRows';
import {MAX_IMPORT_BYTES, type Sheet, type SheetFile} from 'core/import/sheet';
import {asPart} from 'core/progress';
import type {AppThunk} from 'data/store';
import {runInSlices, type OnProgress} from './runInSlices';
import {storeWhole} from './thunks';

export interface ImportPreview extends SheetReading {
  added: Additions;
}

/** Null on cancel. */
export const pickSheet =
  (): AppThunk<Promise<SheetFile | null>> =>
  async (_dispatch, _getState, {files}) => {
    try {
      const file = await files.pick();
      return (
        file && {
          bytes: file.bytes,
          text: file.bytes > MAX_IMPORT_BYTES ? null : await file.readText(),
        }
      );
    } catch {
      // iOS refuses to read what is not UTF-8.
      return {bytes: 0, text: null};
    }
  };

const SHARE_OF_ROWS = 0.7;

export const previewImport =
  (
    sheet: Sheet,
    columns: Columns,
    answers: Partial<Answers>,
    onProgress: OnProgress,
  ): AppThunk<Promise<ImportPreview>> =>
  (_dispatch, getState, {clock, newId}) => {
    function* preview() {
      const reading = yield* asPart(
        readRows(sheet, columns, answers),
        0,
        SHARE_OF_ROWS,
      );
      const adding = findAdditions(
        getState().career,
        reading.matches,
        clock.now(),
        newId,
      );
      return {...reading, added: yield* asPart(adding, SHARE_OF_ROWS, 1)};
    }
    return runInSlices(preview(), onProgress);
  };

export const addImported = (added: Additions) =>
  storeWhole(({career, preferences}) => ({
    preferences,
    career: withAdditions(career, added),
  }));

export const undoImport = (added: Additions) =>
  storeWhole(({career, preferences}) => ({
    preferences,
    career: withoutAdditions(career, added),
  }));
