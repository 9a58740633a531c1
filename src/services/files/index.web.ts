import type {FileService, OutgoingFile} from './contract';

let downloads: string[] = [];

async function download({name, mimeType, text}: OutgoingFile) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], {type: mimeType}));
  link.download = name;
  link.click();
  downloads.push(link.href);
}

export const files: FileService = {
  share: download,
  save: file => download(file).then(() => true),
  // A browser has no cloud backup.
  keepHistoryOutOfCloud: async () => {},

  pick: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? {bytes: file.size, readText: () => file.text()} : null);
      };
      input.click();
    }),

  async clearCopies() {
    downloads.forEach(url => URL.revokeObjectURL(url));
    downloads = [];
  },
};
