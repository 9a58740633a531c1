// The native halves of the file, picker and share libraries, as their sources read.
// Import it before the libraries.
import {createHash} from 'node:crypto';
import {NativeModules, Platform} from 'react-native';

const isIos = Platform.OS === 'ios';
const refusal = (message, code = 'ERR') =>
  Object.assign(new Error(message), {code});
const pathOf = uri =>
  uri.startsWith('file://') ? decodeURIComponent(uri.slice(7)) : uri;

/** Where the player saves. */
export const DOCUMENTS = isIos ? '/Documents' : 'content://documents';

export const device = {
  reset() {
    Object.assign(device, {
      /** Bytes by path or content URI; null is a folder. */
      files: new Map(),
      excluded: [],
      shared: [],
      /** What the player does in the next dialog: 'cancel', 'fail', or the bytes to pick. */
      answer: null,
      tellsSize: true,
      /** What Android's document provider does when asked to truncate: 'obeys', 'ignores' or 'refuses'. */
      truncation: 'obeys',
      longestConversion: 0,
    });
  },
};

function read(uri) {
  if (isIos && pathOf(uri).startsWith(DOCUMENTS)) {
    throw refusal(`Outside the sandbox: ${uri}`);
  }
  if (!device.files.has(pathOf(uri))) {
    throw refusal(`ENOENT: ${uri}`);
  }
  return device.files.get(pathOf(uri));
}

function write(path, bytes) {
  read(path.replace(/\/[^/]+$/, ''));
  device.files.set(path, bytes);
}

/** Android's mode "w", which leaves whatever lay beyond the new bytes. */
function writeOver(uri, bytes) {
  device.files.set(
    uri,
    Buffer.concat([bytes, read(uri).subarray(bytes.length)]),
  );
}

function fromBase64(text) {
  device.longestConversion = Math.max(device.longestConversion, text.length);
  return Buffer.from(text, 'base64');
}

function showDialog() {
  if (device.answer === 'cancel') {
    throw refusal('user canceled the document picker', 'OPERATION_CANCELED');
  }
}

const events = {addListener() {}, removeListeners() {}};

NativeModules.ReactNativeFs = {
  ...events,
  getConstants: () => ({
    CachesDirectoryPath: '/cache',
    LibraryDirectoryPath: isIos ? '/Library' : undefined,
  }),
  exists: async path => device.files.has(path),
  async mkdir(path, options) {
    device.files.set(path, null);
    if (isIos && options.NSURLIsExcludedFromBackupKey) {
      device.excluded.push(path);
    }
  },
  writeFile: async (path, text) => write(path, fromBase64(text)),
  appendFile: async (path, text) =>
    write(path, Buffer.concat([read(path), fromBase64(text)])),
  // Android opens the target with "rwt".
  async copyFile(from, to) {
    read(to);
    if (device.truncation === 'refuses') {
      throw refusal('Unsupported mode: rwt', 'ENOENT');
    }
    if (device.truncation === 'obeys') {
      device.files.set(to, Buffer.alloc(0));
    }
    writeOver(to, read(from));
  },
  async unlink(path) {
    read(path);
    [...device.files.keys()]
      .filter(key => key.startsWith(path))
      .forEach(key => device.files.delete(key));
  },
};

NativeModules.FileAccess = {
  ...events,
  getConstants: () => ({}),
  writeFile: async (path, text) => write(path, Buffer.from(text)),
  // Swift refuses bytes that are not UTF-8, and Kotlin replaces them.
  readFile: async path =>
    new TextDecoder('utf-8', {fatal: isIos}).decode(read(path)),
  stat: async path => ({size: read(path).length}),
  hash: async (path, algorithm) =>
    createHash(algorithm).update(read(path)).digest('hex'),
  async mv(from, to) {
    if (device.files.has(to)) {
      throw refusal('EEXIST');
    }
    write(to, read(from));
    device.files.delete(pathOf(from));
  },
};

let exporting;

NativeModules.RNDocumentPicker = {
  async pick() {
    showDialog();
    const uri = isIos
      ? 'file:///tmp/Inbox/my%20backup.json'
      : 'content://downloads/7';
    device.files.set(pathOf(uri), device.answer);
    return [
      {
        uri,
        size: device.tellsSize ? device.answer.length : null,
        type: null,
        nativeType: null,
      },
    ];
  },
  async saveDocument({sourceUris, fileName, mimeType}) {
    if (isIos || !mimeType) {
      throw refusal('Android alone has this step, and needs a type');
    }
    showDialog();
    exporting = sourceUris[0];
    const uri = `${DOCUMENTS}/${fileName}`;
    device.files.set(uri, device.files.get(uri) ?? Buffer.alloc(0));
    return {uri};
  },
  async writeDocuments({uri, sourceUris}) {
    const source = isIos ? sourceUris[0] : exporting;
    const target = isIos ? `${DOCUMENTS}/${source.split('/').pop()}` : uri;
    showDialog();
    if (device.answer === 'fail') {
      return isIos
        ? Promise.reject(refusal('No room'))
        : [{uri: target, error: 'No data was copied'}];
    }
    if (isIos) {
      device.files.set(target, read(source));
    } else {
      writeOver(target, read(source));
    }
    return [{uri: target, error: null}];
  },
};

NativeModules.RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  // The player always closes the sheet.
  async open({url, urls = [url], type}) {
    device.shared.push({type, bytes: read(urls[0])});
    return {success: false, message: 'CANCELED'};
  },
};
