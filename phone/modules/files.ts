// The file, picker and share libraries, as their native sources read.
import {createHash} from 'node:crypto';
import {basename, dirname} from 'node:path/posix';
import {isIos} from '../models';
import {constants, EMITTER, refusal} from './parts';

const DOCUMENTS = isIos ? '/Documents' : 'content://downloads';

const pathOf = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri;

export class Files {
  /** Bytes by path or content URI; null is a folder. */
  entries = new Map();
  /** The document that the player names in the next dialog. Null cancels it. */
  chosen = null;

  read(uri) {
    if (!this.entries.has(pathOf(uri))) {
      throw refusal(`No such file: ${uri}`, 'ENOENT');
    }
    return this.entries.get(pathOf(uri));
  }

  /** A path needs its folder, and a content URI must have been granted. */
  write(uri, bytes) {
    this.read(uri.startsWith('content:') ? uri : dirname(pathOf(uri)));
    this.entries.set(pathOf(uri), bytes);
  }

  remove(uri) {
    this.read(uri);
    [...this.entries.keys()]
      .filter(path => `${path}/`.startsWith(`${pathOf(uri)}/`))
      .forEach(path => this.entries.delete(path));
  }

  readDocument = name => this.read(`${DOCUMENTS}/${name}`).toString();

  addDocument(name, text) {
    this.entries.set(`${DOCUMENTS}/${name}`, Buffer.from(text));
  }
}

function choose(files) {
  if (files.chosen === null) {
    throw refusal('user canceled the document picker', 'OPERATION_CANCELED');
  }
  return `${DOCUMENTS}/${files.chosen}`;
}

const picked = (files, uri) => [
  {uri, size: files.read(uri).length, type: null, nativeType: null},
];

const iosPicker = files => ({
  async pick() {
    const document = choose(files);
    const copy = `/tmp/Inbox/${basename(document)}`;
    files.entries.set(copy, files.read(document));
    return picked(files, `file://${encodeURI(copy)}`);
  },
  async writeDocuments({sourceUris}) {
    const path = choose(files);
    files.entries.set(path, files.read(sourceUris[0]));
    return [{uri: `file://${encodeURI(path)}`, error: null}];
  },
});

function androidPicker(files) {
  let source;
  return {
    pick: async () => picked(files, choose(files)),
    async saveDocument({sourceUris}) {
      [source] = sourceUris;
      return {uri: choose(files)};
    },
    // It opens the file with mode "w", which since Android 10 need not truncate.
    async writeDocuments({uri}) {
      const bytes = files.read(source);
      const old = files.entries.get(uri) ?? Buffer.alloc(0);
      files.entries.set(
        uri,
        Buffer.concat([bytes, old.subarray(bytes.length)]),
      );
      return [{uri, error: null}];
    },
  };
}

export const fileModules = files => ({
  ReactNativeFs: {
    ...EMITTER,
    ...constants({
      CachesDirectoryPath: '/cache',
      LibraryDirectoryPath: isIos ? '/Library' : undefined,
    }),
    exists: async path => files.entries.has(path),
    mkdir: async path => files.entries.set(path, null),
    copyFile: async (from, to) => files.write(to, files.read(from)),
    unlink: async path => files.remove(path),
  },
  FileAccess: {
    ...EMITTER,
    ...constants({}),
    writeFile: async (path, text) => files.write(path, Buffer.from(text)),
    // Swift refuses bytes that are not UTF-8, and Kotlin replaces them.
    readFile: async path =>
      new TextDecoder('utf-8', {fatal: isIos}).decode(files.read(path)),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(files.read(path)).digest('hex'),
    async mv(from, to) {
      if (files.entries.has(to)) {
        throw refusal(`${to} exists`);
      }
      files.write(to, files.read(from));
      files.remove(from);
    },
  },
  RNDocumentPicker: (isIos ? iosPicker : androidPicker)(files),
  RNShare: constants({}),
});
