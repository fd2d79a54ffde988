import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '../Files';

export function createFiles(): Files {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  const shareFile = (uri: string, mimeType: string) => shareAsync(uri, { mimeType });

  return {
    shareFile,
    async shareText({ name, mimeType, text }) {
      const file = new File(exportDirectory, name);
      file.create({ intermediates: true, overwrite: true });
      file.write(text);
      await shareFile(file.uri, mimeType);
    },
    async pickFile() {
      // No MIME filter: Android providers label JSON files inconsistently.
      const { result: file } = await File.pickFileAsync();
      return file && { sizeBytes: file.size, readText: () => file.text() };
    },
    async removeSharedFiles() {
      if (exportDirectory.exists) {
        exportDirectory.delete();
      }
    },
  };
}
