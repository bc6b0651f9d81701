import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { FileService } from '@/services/files';
import type { PhotoService } from '@/services/photos';

const MAX_EDGE_PIXELS = 1_280;
const JPEG_QUALITY = 0.8;

/**
 * Writes the picture at `sourceUri` to the cache as a downsized JPEG, and returns its URI.
 * Even a small picture is re-encoded, because that removes GPS tags and converts HEIC.
 */
async function encodeJpeg(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker can report a size of 0, so the size comes from the decoded, upright image.
  const sourceImage = await context.renderAsync();
  const { width, height } = sourceImage;
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const outputImage = await context.renderAsync();
  const { uri } = await outputImage.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // A 12-megapixel bitmap holds 48 MB of native memory until it is released.
  for (const nativeObject of [sourceImage, outputImage, context]) nativeObject.release();
  return uri;
}

export function createPhotoService(files: FileService): PhotoService {
  async function storePhoto({ uri }: ImagePickerAsset): Promise<string> {
    const fileName = `${randomUUID()}.jpg`;
    await files.copyFromUri(await encodeJpeg(uri), 'photos', fileName);
    return fileName;
  }

  return {
    async pickPhoto(source) {
      // The system's library picker needs no permission.
      if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
        return { status: 'permissionDenied' };
      }
      const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
      const { assets } = await launchPicker({ mediaTypes: ['images'] });
      const asset = assets?.[0];
      return asset
        ? { status: 'picked', fileName: await storePhoto(asset) }
        : { status: 'cancelled' };
    },

    async recoverPendingPhoto() {
      const result = await getPendingResultAsync();
      const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
      return asset ? storePhoto(asset) : null;
    },
  };
}
