import type { View } from 'react-native';

export interface ImageCapture {
  /** Draws a mounted view into a temporary PNG file and returns the file's URI. */
  captureView(view: View): Promise<string>;
}
