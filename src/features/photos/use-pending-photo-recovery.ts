import { useServices } from '@/services/services';
import { setDeviceState } from '@/store/commands/settings';
import { useStore } from '@/store/hooks';
import { PHOTO_EDITOR_PATH_STATE, RECOVERED_PHOTO_STATE } from '@/store/photo-recovery';
import { useConfirmation } from '@/ui/confirmation/confirmation-provider';
import { useToast } from '@/ui/toast';

import { useForegroundEffect } from '../common/use-foreground-effect';
import { useOpenScreen } from '../common/use-open-screen';

const REOPEN_CONFIRMATION = {
  title: 'Your photo is safe',
  message: 'Your phone closed the app before the photo was added. It will wait until you add it.',
  confirmLabel: 'Add it now',
  cancelLabel: 'Later',
};

/**
 * Android can kill the process while the camera is open. This stores the photo on the next launch and
 * offers to reopen its editor. Every `PhotoField` offers the photo until it is used or discarded.
 */
export function usePendingPhotoRecovery(): void {
  const { photos } = useServices();
  const store = useStore();
  const openScreen = useOpenScreen();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();

  async function recoverPhoto(): Promise<void> {
    const fileName = await photos.recoverPendingPhoto();
    if (fileName === null) return;
    await store.execute(setDeviceState, { key: RECOVERED_PHOTO_STATE, value: fileName });
    if (await requestConfirmation(REOPEN_CONFIRMATION)) {
      openScreen(store.getDeviceState(PHOTO_EDITOR_PATH_STATE));
    }
  }

  useForegroundEffect(() =>
    recoverPhoto().catch(() =>
      showToast({ message: 'Your last photo couldn’t be kept. Please take it again.' }),
    ),
  );
}
