import type { ImageCapture } from '../../src/services/ImageCapture';

export const FAKE_CAPTURE_URI = 'file:///cache/capture.png';

export interface FakeImageCapture extends ImageCapture {
  /** While true, every capture rejects. */
  setFailing(isFailing: boolean): void;
}

export function createFakeImageCapture(): FakeImageCapture {
  let isCaptureFailing = false;
  return {
    async captureView() {
      if (isCaptureFailing) {
        throw new Error('captureView failed: the fake is set to fail');
      }
      return FAKE_CAPTURE_URI;
    },
    setFailing(isFailing) {
      isCaptureFailing = isFailing;
    },
  };
}
