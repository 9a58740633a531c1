import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  pickFile,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileService} from './contract';

// Android's share provider reaches only the cache.
const FOLDER = `${CachesDirectoryPath}/transfers`;

async function remove(path: string) {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: FileService = {
  async share({name, mimeType, text}) {
    const path = `${FOLDER}/${name}`;
    await mkdir(FOLDER);
    await writeFile(path, text, 'utf8');
    // The file stays until the next launch: a receiver may read it late.
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async pick() {
    const [picked] = await pickFile();
    if (!picked) {
      return null;
    }
    // Only copyFile takes both an Android content URI and an iOS bookmark.
    const path = `${FOLDER}/picked`;
    await mkdir(FOLDER);
    await remove(path);
    await copyFile(picked, path);
    const {size} = await stat(path);
    return {bytes: size, readText: () => readFile(path, 'utf8')};
  },

  clearCopies: () => remove(FOLDER),
};
