import type { RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { captureRef, releaseCapture, type CaptureOptions } from 'react-native-view-shot';

import type { FileService } from '@/services/files';

const CAPTURE_OPTIONS: CaptureOptions = {
  format: 'png',
  result: Platform.OS === 'web' ? 'data-uri' : 'tmpfile',
  // The default method on iOS draws a view as it is visible on screen. This one draws its layers.
  useRenderInContext: true,
};

export async function shareViewImage(
  viewRef: RefObject<View | null>,
  fileName: string,
  files: FileService,
): Promise<void> {
  const imageUri = await captureRef(viewRef, CAPTURE_OPTIONS);
  // On Android the capture can be in the external cache, which the share sheet cannot read.
  await files.copyFromUri(imageUri, 'exports', fileName);
  releaseCapture(imageUri);
  await files.shareFiles([fileName], 'image/png');
}
