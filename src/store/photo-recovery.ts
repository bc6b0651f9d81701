import type { DeviceStateKey } from './device-state';

/** The path of the editor that last opened the camera or the photo library. */
export const PHOTO_EDITOR_PATH_STATE: DeviceStateKey<`/${string}`> = {
  rowId: 'device/photoEditorPath',
  defaultValue: '/',
};

/** The file name of a recovered picture that the keeper has neither used nor discarded. */
export const RECOVERED_PHOTO_STATE: DeviceStateKey<string | null> = {
  rowId: 'device/recoveredPhoto',
  defaultValue: null,
};
