import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  exists,
  LibraryDirectoryPath,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import {FileSystem} from 'react-native-file-access';
import Share from 'react-native-share';
import type {FileService, OutgoingFile} from './contract';

// Android's share provider reaches only the cache.
const FOLDER = `${CachesDirectoryPath}/transfers`;
const SLICE_LENGTH = 50_000;

async function remove(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** The fs library converts text in JavaScript, so the screen draws between slices. */
async function writeByLines(path: string, text: string) {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + SLICE_LENGTH) + 1 || text.length;
    await (start === 0 ? writeFile : appendFile)(
      path,
      text.slice(start, end),
      'utf8',
    );
    start = end;
  }
}

/** A backup is eight times a CSV's size, so native code converts it. */
async function writeToCache({name, mimeType, text}: OutgoingFile) {
  const path = `${FOLDER}/${name}`;
  await mkdir(FOLDER);
  await (mimeType === 'text/csv' ? writeByLines : FileSystem.writeFile)(
    path,
    text,
  );
  return `file://${path}`;
}

const unlessCancelled = <Answer>(dialog: Promise<Answer>) =>
  dialog.catch(error =>
    isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED
      ? null
      : Promise.reject(error),
  );

/** iOS hands over a copy of its own, which must go with ours. */
async function adoptCopy(uri: string) {
  const path = `${FOLDER}/picked`;
  await mkdir(FOLDER);
  await remove(path);
  await FileSystem.mv(uri, path);
  return path;
}

const hashOf = (uri: string) => FileSystem.hash(uri, 'SHA-256');

/** Android's picker writes over a file without truncating it. `copyFile` truncates. */
async function ensureExactCopy(source: string, copy: string) {
  const expected = await hashOf(source);
  const isExact = async () => (await hashOf(copy)) === expected;
  if (await isExact()) {
    return;
  }
  await copyFile(source, copy);
  if (!(await isExact())) {
    throw new Error('The saved file reads back differently');
  }
}

export const files: FileService = {
  async share(file) {
    // The file stays until the next launch: a receiver may read it late.
    await Share.open({
      url: await writeToCache(file),
      type: file.mimeType,
      failOnCancel: false,
    });
  },

  async save(file) {
    const source = await writeToCache(file);
    const saved = await unlessCancelled(
      saveDocuments({
        sourceUris: [source],
        fileName: file.name,
        mimeType: file.mimeType,
        copy: true,
      }),
    );
    if (!saved) {
      return false;
    }
    const [{uri, error}] = saved;
    // Android reports a failed copy in its answer, not by rejecting.
    if (error) {
      throw new Error(error);
    }
    // iOS replaces the whole file itself, where the app may not read it.
    if (Platform.OS === 'android') {
      await ensureExactCopy(source, uri);
    }
    return true;
  },

  async pick() {
    const [picked] = (await unlessCancelled(pick())) ?? [];
    if (!picked) {
      return null;
    }
    const path =
      Platform.OS === 'ios' ? await adoptCopy(picked.uri) : picked.uri;
    const bytes = picked.size ?? (await FileSystem.stat(path)).size;
    return {bytes, readText: () => FileSystem.readFile(path)};
  },

  clearCopies: () => remove(FOLDER),

  // AsyncStorage's own attempt uses a URL with no scheme. Android's manifest does this.
  async keepHistoryOutOfCloud() {
    if (Platform.OS === 'ios') {
      await mkdir(`${LibraryDirectoryPath}/Application Support`, {
        NSURLIsExcludedFromBackupKey: true,
      });
    }
  },
};
