import { captureRef } from 'react-native-view-shot';

import type { ImageCapture } from '../ImageCapture';

export function createImageCapture(): ImageCapture {
  return {
    async captureView(view) {
      // Android resolves with a file URI, and iOS with a path that has no scheme.
      const location = await captureRef(view, { format: 'png', result: 'tmpfile' });
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
