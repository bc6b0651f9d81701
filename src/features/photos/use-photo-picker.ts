import { usePathname } from 'expo-router';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { PhotoSource } from '@/services/photos';
import { useServices } from '@/services/services';
import { setDeviceState } from '@/store/commands/settings';
import { useStore } from '@/store/hooks';
import { PHOTO_EDITOR_PATH_STATE } from '@/store/photo-recovery';

interface PhotoPicker {
  /** The source whose photo is being picked or downsized. */
  pendingSource: PhotoSource | null;
  isCameraDenied: boolean;
  errorMessage: string | undefined;
  pickPhoto(source: PhotoSource): Promise<void>;
  openCameraSettings(): void;
}

export function usePhotoPicker(onPicked: (fileName: string) => void): PhotoPicker {
  const { photos } = useServices();
  const store = useStore();
  const editorPath = usePathname();
  const [pendingSource, setPendingSource] = useState<PhotoSource | null>(null);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setErrorMessage(undefined);
    setPendingSource(source);
    // Not awaited: a failing save stays pending, and must not keep the picker from opening.
    void store.execute(setDeviceState, { key: PHOTO_EDITOR_PATH_STATE, value: editorPath });
    try {
      const result = await photos.pickPhoto(source);
      if (result.status === 'picked') onPicked(result.fileName);
      if (result.status === 'permissionDenied') setIsCameraDenied(true);
    } catch {
      setErrorMessage('That picture couldn’t be added. Try another one.');
    }
    setPendingSource(null);
  }

  function openCameraSettings(): void {
    // The camera button returns, so that the keeper can use a permission granted there.
    setIsCameraDenied(false);
    void Linking.openSettings();
  }

  return { pendingSource, isCameraDenied, errorMessage, pickPhoto, openCameraSettings };
}
