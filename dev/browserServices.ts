import { captureRef } from 'react-native-view-shot';

import type { Files, PickedFile } from '../src/services/Files';
import type { ImageCapture } from '../src/services/ImageCapture';

function downloadUrl(url: string, name: string) {
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}

/** Stands in for the share sheet and the file picker in the browser preview. */
export function createBrowserFiles(): Files {
  return {
    shareText: async ({ name, mimeType, text }) =>
      downloadUrl(URL.createObjectURL(new Blob([text], { type: mimeType })), name),
    shareFile: async uri => downloadUrl(uri, 'splitline'),
    removeSharedFiles: async () => undefined,
    pickFile: () =>
      new Promise<PickedFile | null>(resolve => {
        const input = Object.assign(document.createElement('input'), { type: 'file' });
        input.oncancel = () => resolve(null);
        input.onchange = () => {
          const file = input.files?.[0];
          resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
        };
        input.click();
      }),
  };
}

/** A browser has no temporary files, so the image is a data URI. */
export function createBrowserImageCapture(): ImageCapture {
  return { captureView: view => captureRef(view, { format: 'png', result: 'data-uri' }) };
}
