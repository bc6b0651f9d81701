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

export function createPhotoService(files: FileService): PhotoService {
  // Every picture is re-encoded, even a small one: that removes GPS tags and converts HEIC.
  async function storePhoto({ uri, width, height }: ImagePickerAsset): Promise<string> {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > MAX_EDGE_PIXELS) {
      context.resize(width >= height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
    }
    const image = await context.renderAsync();
    const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    const fileName = `${randomUUID()}.jpg`;
    await files.copyFromUri(jpeg.uri, 'photos', fileName);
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
